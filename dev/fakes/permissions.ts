import type { PermissionName, PermissionStatus } from '@/domain/permissions';
import type { Permissions } from '@/ports/permissions';

import { createMemoryCell, createStoredCell, type StateCell, type SyncStorage } from './stateCell';

export const FRESH_INSTALL_PERMISSIONS: PermissionStatus = {
  isLocationServiceOn: true,
  isLocationPrecise: true,
  foregroundLocation: 'requestable',
  backgroundLocation: 'requestable',
  notifications: 'requestable',
};

export const GRANTED_PERMISSIONS: PermissionStatus = {
  ...FRESH_INSTALL_PERMISSIONS,
  foregroundLocation: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
};

export interface PermissionDialog {
  name: PermissionName;
  answer(isGranted: boolean): void;
}

export interface FakePermissions extends Permissions {
  status: StateCell<PermissionStatus>;
  /** The system dialog that is waiting for an answer. */
  dialog: StateCell<PermissionDialog | null>;
  isSettingsOpen: StateCell<boolean>;
  update(changes: Partial<PermissionStatus>): void;
}

export function createFakePermissions(storage: SyncStorage): FakePermissions {
  const status = createStoredCell(storage, 'permissions', FRESH_INSTALL_PERMISSIONS);
  const dialog = createMemoryCell<PermissionDialog | null>(null);
  const isSettingsOpen = createMemoryCell(false);

  function update(changes: Partial<PermissionStatus>): void {
    status.set({ ...status.get(), ...changes });
  }

  async function request(name: PermissionName): Promise<void> {
    if (status.get()[name] !== 'requestable') return;
    // Both systems refuse background location without a dialog until foreground is granted.
    if (name === 'backgroundLocation' && status.get().foregroundLocation !== 'granted') return;
    const isGranted = await new Promise<boolean>((answer) => dialog.set({ name, answer }));
    dialog.set(null);
    update({ [name]: isGranted ? 'granted' : 'blocked' });
  }

  return {
    status,
    dialog,
    isSettingsOpen,
    update,
    request,
    getStatus: async () => status.get(),
    openAppSettings: async () => isSettingsOpen.set(true),
    openLocationSettings: async () => isSettingsOpen.set(true),
  };
}
