import type { ReactElement } from 'react';

import { Sheet } from '@/components';
import { useCell } from '@dev/useCell';

import { device } from './browserApp';
import { PermissionSwitches } from './panel/PermissionSwitches';
import { previewControls } from './previewControls';

/** The app learns of changes made here only when the sheet closes, as with the real settings app. */
export function FakeSystemSettings(): ReactElement {
  const isOpen = useCell(device.permissions.isSettingsOpen);

  function returnToApp(): void {
    device.permissions.isSettingsOpen.set(false);
    previewControls.reopenApp();
  }

  return (
    <Sheet visible={isOpen} title="System settings" onClose={returnToApp}>
      <PermissionSwitches onChange={device.permissions.update} />
    </Sheet>
  );
}
