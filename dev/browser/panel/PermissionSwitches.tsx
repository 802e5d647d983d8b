import type { ReactElement } from 'react';

import { ListGroup, SwitchRow } from '@/components';
import type { PermissionName, PermissionStatus } from '@/domain/permissions';
import { useCell } from '@dev/useCell';

import { device } from '../browserApp';

const PERMISSIONS: { name: PermissionName; title: string }[] = [
  { name: 'foregroundLocation', title: 'Location while using the app' },
  { name: 'backgroundLocation', title: 'Location always' },
  { name: 'notifications', title: 'Allow notifications' },
];

interface PermissionSwitchesProps {
  onChange: (changes: Partial<PermissionStatus>) => void;
}

export function PermissionSwitches({ onChange }: PermissionSwitchesProps): ReactElement {
  const status = useCell(device.permissions.status);
  return (
    <ListGroup title="Phone permissions">
      <SwitchRow
        title="Location services"
        value={status.isLocationServiceOn}
        onValueChange={(isLocationServiceOn) => onChange({ isLocationServiceOn })}
      />
      <SwitchRow
        title="Precise location"
        value={status.isLocationPrecise}
        onValueChange={(isLocationPrecise) => onChange({ isLocationPrecise })}
      />
      {PERMISSIONS.map(({ name, title }) => (
        <SwitchRow
          key={name}
          title={title}
          value={status[name] === 'granted'}
          onValueChange={(isGranted) => onChange({ [name]: isGranted ? 'granted' : 'blocked' })}
        />
      ))}
    </ListGroup>
  );
}
