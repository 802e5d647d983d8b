import type { ReactElement } from 'react';

import { IconButton, ListRow, Row } from '@/components';
import type { Timestamp, ZonedTime } from '@/domain/dates';
import type { UnrecordedVisit } from '@/domain/detection/prompt';
import { useClock } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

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
  const { t, formatDate, formatTimeRange } = useLocalization();
  const { getUtcOffsetMinutes } = useClock();
  const toPhoneTime = (at: Timestamp): ZonedTime => ({
    at,
    offsetMinutes: getUtcOffsetMinutes(at),
  });
  const date = formatDate(visit.date, 'short');
  const times = formatTimeRange(toPhoneTime(visit.times.start), toPhoneTime(visit.times.end));
  const description = [visit.site.name, date, times].join(', ');
  return (
    <ListRow
      stripeColor={visit.site.color}
      title={visit.site.name}
      subtitle={`${date}\n${times}`}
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
