import type { Database } from '@/db/database';
import type { DeviceLocale } from '@/domain/locale';

import type { AppState } from './appState';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CrewDependencies } from './crew';
import type { FilePicker } from './files';
import type { Geofencing } from './geofencing';
import type { KeyValueStorage } from './keyValueStorage';
import type { Location } from './location';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { Sharing } from './sharing';
import type { ShiftSurface } from './shiftSurfaces';

/** The implementations of all ports, injected by an entry point. */
export interface AppDependencies extends CrewDependencies {
  db: Database;
  storage: KeyValueStorage;
  clock: Clock;
  appState: AppState;
  permissions: Permissions;
  location: Location;
  geofencing: Geofencing;
  network: Network;
  notifications: Notifications;
  shiftSurfaces: ShiftSurface[];
  filePicker: FilePicker;
  sharing: Sharing;
  billing: Billing;
  /** Returns a random UUID. */
  createId(): string;
  getDeviceLocale(): DeviceLocale;
  /** Records a failure of background work that has no screen to show it on. */
  logError(message: string, error: unknown): void;
}
