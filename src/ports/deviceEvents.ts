import type { RegionEvent } from './geofencing';
import type { NotificationResponse } from './notifications';
import type { ShiftSnapshot } from './shiftSurfaces';

/** A tap on an app-icon quick action, or on the ongoing notification of the entry `entryId`. */
export type ClockShortcut = { action: 'clockIn' } | { action: 'clockOut'; entryId?: string };

/**
 * Events that can start the process, with or without a user interface. Each promise resolves when
 * its work is complete, so that a background task knows when it may end.
 */
export interface DeviceEventHandlers {
  onRegionEvent(event: RegionEvent): Promise<void>;
  onNotificationResponse(response: NotificationResponse): Promise<void>;
  onClockShortcut(shortcut: ClockShortcut): Promise<void>;
  loadShiftSnapshot(): Promise<ShiftSnapshot>;
}
