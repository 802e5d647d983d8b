import type { AppState } from '@/ports/appState';

import { createMemoryCell } from './stateCell';

export interface FakeAppState extends AppState {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(startsInForeground: boolean): FakeAppState {
  const cell = createMemoryCell(startsInForeground);
  return { isForeground: cell.get, onChange: cell.subscribe, setForeground: cell.set };
}
