import type { ReactElement } from 'react';

import { getStatusTone } from '@/adapters/surfaces/surfacePalette';
import { Badge, Card, ColorDot, Row, SectionHeading, Stack, Text } from '@/components';
import type { SurfaceContent, SurfaceDuration } from '@/ports/shiftSurfaces';

import type { FakeDevice } from '../fakes/device';
import { useCell } from '../useCell';

function DurationColumn({ duration }: { duration: SurfaceDuration }): ReactElement {
  return (
    <Stack flex gap="none">
      <Text variant="caption" weight="semibold" tone="secondary">
        {duration.label}
      </Text>
      <Text variant="figure" tabular>
        {duration.text}
      </Text>
      <Text variant="caption" tone={duration.timerStart === null ? 'secondary' : 'success'}>
        {duration.timerStart === null ? 'Fixed' : 'Ticking'}
      </Text>
    </Stack>
  );
}

function ContentCard({ content }: { content: SurfaceContent }): ReactElement {
  const { shift } = content;
  return (
    <Card gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="caption" tone="secondary">
          {content.dateText}, {content.asOfText}
        </Text>
        <Badge label={content.statusText} tone={getStatusTone(shift)} />
      </Row>
      <Row gap="md">
        <DurationColumn duration={content.todayTotal} />
        {shift && <DurationColumn duration={shift.duration} />}
      </Row>
      <Row gap="sm">
        {shift?.siteColor && <ColorDot color={shift.siteColor} />}
        <Stack flex>
          <Text variant="caption" weight="medium">
            {shift ? `${shift.siteName} · ${content.detailText}` : content.detailText}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

/** Shows the last snapshot that was passed to the shift surfaces. */
export function SnapshotSection({ device }: { device: FakeDevice }): ReactElement | null {
  const snapshot = useCell(device.shiftSurfaces[0].snapshot);
  if (snapshot === null) return null;
  return (
    <Stack gap="sm">
      <SectionHeading title="Widgets and Lock Screen" />
      <ContentCard content={snapshot.current} />
      <SectionHeading title="Widgets after midnight" />
      <ContentCard content={snapshot.afterMidnight} />
    </Stack>
  );
}
