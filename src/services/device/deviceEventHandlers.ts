import type { DeviceEventHandlers } from '@/ports/deviceEvents';

import type { LoadAppContext } from '../context';
import { getShiftSnapshot } from '../surfaces/shiftSnapshot';

export function createDeviceEventHandlers(loadContext: LoadAppContext): DeviceEventHandlers {
  return {
    onRegionEvent: async () => {},
    onNotificationResponse: async () => {},
    onClockShortcut: async () => {},
    loadShiftSnapshot: async () => getShiftSnapshot(await loadContext()),
  };
}
