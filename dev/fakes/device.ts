import type { Timestamp } from '@/domain/dates';
import type { ClockShortcut, DeviceEventHandlers } from '@/ports/deviceEvents';
import type { RegionEvent } from '@/ports/geofencing';
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue';

import { createFakeAppState, type FakeAppState } from './appState';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeClock, type FakeClock } from './clock';
import { createFakeCrewDependencies, type FakeCrewDependencies } from './crew';
import { createFakeFilePicker, type FakeFilePicker } from './filePicker';
import { createFakeGeofencing, type FakeGeofencing } from './geofencing';
import { createFakeLocation, type FakeLocation } from './location';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakeSharing, type FakeSharing } from './sharing';
import { createFakeShiftSurface, type FakeShiftSurface } from './shiftSurface';
import type { SyncStorage } from './stateCell';

/** A simulated phone: a fake for each port, with controls for tests and the dev panel. */
export interface FakeDevice extends FakeCrewDependencies {
  clock: FakeClock;
  appState: FakeAppState;
  permissions: FakePermissions;
  location: FakeLocation;
  geofencing: FakeGeofencing;
  network: FakeNetwork;
  notifications: FakeNotifications;
  shiftSurfaces: [FakeShiftSurface];
  filePicker: FakeFilePicker;
  sharing: FakeSharing;
  billing: FakeBilling;
  /** Delivers `event` whatever the position, as a replay or a false reading does. */
  deliverRegionEvent(event: RegionEvent): void;
  deliverClockShortcut(shortcut: ClockShortcut): void;
  /** The delivered events that the app is still handling. */
  deliveries: TaskQueue;
}

export interface FakeDeviceOptions {
  storage: SyncStorage;
  handlers: DeviceEventHandlers;
  timeZone: string;
  isForeground: boolean;
  readBaseTime(): Timestamp;
  logError(message: string, error: unknown): void;
}

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const { storage, handlers } = options;
  const deliveries = createTaskQueue();
  const clock = createFakeClock(storage, options.readBaseTime, options.timeZone);
  const permissions = createFakePermissions(storage);
  const location = createFakeLocation(storage, permissions);
  const network = createFakeNetwork(storage);

  function enqueueDelivery(callHandler: () => Promise<void>): void {
    deliveries
      .enqueue('deviceEvents', callHandler)
      .catch((error: unknown) => options.logError('Device event handler failed', error));
  }

  function deliverRegionEvent(event: RegionEvent): void {
    enqueueDelivery(() => handlers.onRegionEvent(event));
  }

  return {
    ...createFakeCrewDependencies(storage),
    clock,
    permissions,
    location,
    network,
    appState: createFakeAppState(options.isForeground),
    geofencing: createFakeGeofencing(storage, { location, permissions }, deliverRegionEvent),
    notifications: createFakeNotifications(storage, { clock, permissions }, (response) =>
      enqueueDelivery(() => handlers.onNotificationResponse(response)),
    ),
    shiftSurfaces: [createFakeShiftSurface()],
    filePicker: createFakeFilePicker(),
    sharing: createFakeSharing(),
    billing: createFakeBilling(storage, { clock, network }),
    deliverRegionEvent,
    deliverClockShortcut: (shortcut) => enqueueDelivery(() => handlers.onClockShortcut(shortcut)),
    deliveries,
  };
}
