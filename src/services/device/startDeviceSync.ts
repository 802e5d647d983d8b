import type { AppContext } from '../context';
import { runDeviceTask } from './deviceTask';
import { syncDeviceState } from './syncDeviceState';
import { checkWifi } from '../detection/wifi';

function handleForeground(context: AppContext): void {
  context.deviceSync.resumedAt = context.clock.now();
  // Android drops regions without notice, for example when location is switched off.
  context.deviceSync.isRegistrationDue = true;
  void syncDeviceState(context);
  void runDeviceTask(context, 'checkWifi', () => checkWifi(context, { isLiveChange: false }));
}

/** Keeps the device in sync for the life of the process. */
export function startDeviceSync(context: AppContext): void {
  context.changes.subscribe(() => void syncDeviceState(context));
  context.appState.onChange((isForeground) => {
    if (isForeground) handleForeground(context);
  });
  context.network.onWifiChange(() => {
    void runDeviceTask(context, 'checkWifiChange', () =>
      checkWifi(context, { isLiveChange: true }),
    );
  });

  if (context.appState.isForeground()) handleForeground(context);
  else void syncDeviceState(context);
}
