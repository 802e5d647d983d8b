import type { ReactElement } from 'react';

import { IconButton, ListRow, Row } from '@/components';
import type { Timestamp, ZonedTime } from '@/domain/dates';
import type { UnrecordedVisit } from '@/domain/detection/prompt';
import { useClock } from '@/hooks/time';
import { useClockLocalization } from '@/hooks/today';

interface UnrecordedVisitRowProps {
  visit: UnrecordedVisit;
  onAdd: () => void;
  onDismiss: () => void;
}

export function UnrecordedVisitRow({
  visit,
  onAdd,
  onDismiss,
}: UnrecordedVisitRowProps): ReactElement {
  const { t, formatDate, formatTimeRange, formatClockTime } = useClockLocalization();
  const { getUtcOffsetMinutes } = useClock();
  const toPhoneTime = (at: Timestamp): ZonedTime => ({
    at,
    offsetMinutes: getUtcOffsetMinutes(at),
  });
  const date = formatDate(visit.date, 'short');
  const times = formatTimeRange(toPhoneTime(visit.times.start), toPhoneTime(visit.times.end));
  const description = [visit.site.name, date, times].join(', ');
  const lines = [date, times];
  if (visit.unknownTimes.length > 0) lines.push(t('period.visits.estimated'));
  else if (visit.times.shiftEnd !== undefined) {
    lines.push(t('period.visits.endsShift', { time: formatClockTime(visit.times.shiftEnd) }));
  }
  return (
    <ListRow
      stripeColor={visit.site.color}
      title={visit.site.name}
      subtitle={lines.join('\n')}
      trailing={
        <Row gap="none">
          <IconButton
            icon="close"
            tone="neutral"
            label={t('period.visits.dismiss', { visit: description })}
            onPress={onDismiss}
          />
          <IconButton
            icon="add"
            tone="success"
            label={t('period.visits.add', { visit: description })}
            onPress={onAdd}
          />
        </Row>
      }
    />
  );
}
