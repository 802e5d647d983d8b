import type { AppContext } from '../context';
import { syncDeviceState } from './syncDeviceState';

export function startDeviceSync(context: AppContext): void {
  context.changes.subscribe(() => void syncDeviceState(context));
  context.appState.onChange((isForeground) => {
    if (isForeground) void syncDeviceState(context);
  });
  void syncDeviceState(context);
}
