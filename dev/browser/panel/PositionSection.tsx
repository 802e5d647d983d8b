import { isPointWithinRadius } from 'geolib';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { JITTER_MS } from '@/domain/detection/constants';
import { canMonitorRegions } from '@/domain/permissions';
import type { Site } from '@/domain/site';
import { useCell } from '@dev/useCell';

import { device } from '../browserApp';
import { previewControls } from '../previewControls';

interface PositionSectionProps {
  sites: Site[];
  onMove: () => void;
}

/** Advances the clock too, because a departure is notified only after `JITTER_MS`. */
async function leaveAndAdvanceClock(): Promise<void> {
  await previewControls.leaveSites();
  await previewControls.advanceClock(JITTER_MS);
}

export function PositionSection({ sites, onMove }: PositionSectionProps): ReactElement {
  const position = useCell(device.location.position);
  const isMonitoring = canMonitorRegions(useCell(device.permissions.status));
  const insideSites = sites.filter((site) => isPointWithinRadius(position, site, site.radiusM));
  return (
    <ListGroup
      title="Position"
      footnote={isMonitoring ? undefined : 'The app will not notice: a location permission is off.'}
    >
      {sites.length === 0 && <ListRow title="Add a jobsite to arrive at" titleTone="secondary" />}
      {sites.map((site) => {
        const isInside = insideSites.includes(site);
        return (
          <ListRow
            key={site.id}
            icon={isInside ? 'car' : 'location'}
            iconColor={site.color}
            title={`${isInside ? 'Leave' : 'Arrive at'} ${site.name}`}
            subtitle={isInside ? 'Skips 3 min ahead, to the reminder' : undefined}
            chevron={false}
            onPress={() => {
              void (isInside ? leaveAndAdvanceClock() : previewControls.moveTo(site));
              onMove();
            }}
          />
        );
      })}
      {insideSites.length > 0 && (
        <ListRow
          icon="walk"
          tone="neutral"
          title="Step outside"
          subtitle="A quick return counts as GPS noise"
          chevron={false}
          onPress={() => void previewControls.leaveSites()}
        />
      )}
    </ListGroup>
  );
}
