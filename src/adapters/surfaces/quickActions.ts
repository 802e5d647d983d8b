import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import type { AppState } from '@/ports/appState';
import type { DeviceEventHandlers } from '@/ports/deviceEvents';
import type { ShiftSnapshot, ShiftSurface } from '@/ports/shiftSurfaces';

import { logError } from '../logError';
import { consumeActionToken, getActionToken } from './quickActionToken';

function listIosActions({ current: { shift }, labels }: ShiftSnapshot): QuickActions.Action[] {
  if (shift === null) return [{ id: 'clockIn', title: labels.clockIn, icon: 'symbol:play.fill' }];
  return [
    { id: 'clockOut', title: labels.clockOut, subtitle: shift.siteName, icon: 'symbol:stop.fill' },
  ];
}

/** Android cannot update the list from the background, so it always contains both actions. */
function listAndroidActions({ labels }: ShiftSnapshot): QuickActions.Action[] {
  return [
    { id: 'clockIn', title: labels.clockIn, icon: 'shortcut_clock_in' },
    { id: 'clockOut', title: labels.clockOut, icon: 'shortcut_clock_out' },
  ];
}

export function createQuickActions(appState: AppState): ShiftSurface {
  return {
    name: 'quickActions',
    async update(snapshot) {
      // On Android `setItems` throws when the process has no activity.
      if (Platform.OS === 'android' && !appState.isForeground()) return;
      const actions =
        Platform.OS === 'ios' ? listIosActions(snapshot) : listAndroidActions(snapshot);
      const params = { token: await getActionToken() };
      await QuickActions.setItems(actions.map((action) => ({ ...action, params })));
    },
  };
}

async function dispatchAction(
  handlers: DeviceEventHandlers,
  { id, params }: QuickActions.Action,
): Promise<void> {
  if (id !== 'clockIn' && id !== 'clockOut') return;
  if (await consumeActionToken(params?.token)) await handlers.onClockShortcut({ action: id });
}

export function listenToQuickActions(handlers: DeviceEventHandlers): void {
  function handleAction(action: QuickActions.Action): void {
    dispatchAction(handlers, action).catch((error: unknown) =>
      logError(`Handling quick action ${action.id} failed`, error),
    );
  }

  QuickActions.addListener(handleAction);
  if (QuickActions.initial) handleAction(QuickActions.initial);
}
