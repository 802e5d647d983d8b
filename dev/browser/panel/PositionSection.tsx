import { isPointWithinRadius } from 'geolib';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { canMonitorRegions } from '@/domain/permissions';
import type { Site } from '@/domain/site';
import { useCell } from '@dev/useCell';

import { device } from '../browserApp';
import { previewControls } from '../previewControls';

interface PositionSectionProps {
  sites: Site[];
  onMove: () => void;
}

export function PositionSection({ sites, onMove }: PositionSectionProps): ReactElement {
  const position = useCell(device.location.position);
  const isMonitoring = canMonitorRegions(useCell(device.permissions.status));
  return (
    <ListGroup
      title="Position"
      footnote={isMonitoring ? undefined : 'The app will not notice: a location permission is off.'}
    >
      {sites.length === 0 && <ListRow title="Add a jobsite to arrive at" titleTone="secondary" />}
      {sites.map((site) => {
        const isInside = isPointWithinRadius(position, site, site.radiusM);
        return (
          <ListRow
            key={site.id}
            icon={isInside ? 'walk' : 'location'}
            iconColor={site.color}
            title={`${isInside ? 'Leave' : 'Arrive at'} ${site.name}`}
            subtitle={
              isInside
                ? 'The phone is here now. The notification follows 3 min after leaving.'
                : undefined
            }
            onPress={() => {
              void (isInside ? previewControls.leaveSites() : previewControls.moveTo(site));
              onMove();
            }}
          />
        );
      })}
    </ListGroup>
  );
}
