import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '@/ports/appState';
import { createEmitter } from '@/utils/emitter';

export function createAppState(): AppState {
  const changes = createEmitter<boolean>();
  // iOS starts a process as `inactive` when the user opens the app, and as `background` otherwise.
  let isForeground = ['active', 'inactive'].includes(NativeAppState.currentState);

  NativeAppState.addEventListener('change', (state) => {
    // iOS is `inactive` under a system dialog or Control Center, while the app is still on screen.
    if (state !== 'active' && state !== 'background') return;
    if (isForeground === (state === 'active')) return;
    isForeground = state === 'active';
    changes.emit(isForeground);
  });

  return { isForeground: () => isForeground, onChange: changes.subscribe };
}
