import type { ReactElement } from 'react';

import { ListGroup, RadioRow, SwitchRow } from '@/components';
import type { Site } from '@/domain/site';
import { useCell } from '@dev/useCell';

import { device } from '../browserApp';

const UNLISTED_SSID = 'Site-Trailer';

export function NetworkSection({ sites }: { sites: Site[] }): ReactElement {
  const isOnline = useCell(device.network.online);
  const currentSsid = useCell(device.network.wifiSsid);
  const ssids = new Set([null, UNLISTED_SSID, ...sites.flatMap((site) => site.wifiSsids)]);
  return (
    <ListGroup title="Network">
      <SwitchRow
        title="Offline"
        value={!isOnline}
        onValueChange={(isOffline) => device.network.online.set(!isOffline)}
      />
      {[...ssids].map((ssid) => (
        <RadioRow
          key={ssid ?? ''}
          title={ssid === null ? 'No Wi-Fi' : `Join ${ssid}`}
          selected={ssid === currentSsid}
          onSelect={() => device.network.wifiSsid.set(ssid)}
        />
      ))}
    </ListGroup>
  );
}
