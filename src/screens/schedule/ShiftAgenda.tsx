import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { sumMinutes } from '@/domain/countedTime';
import type { LocalDate } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import { useCalendarShifts, useUpcomingShifts } from '@/hooks/schedule';
import { useLocalization } from '@/locales/LocalizationContext';

import { NotificationsOffBanner } from './NotificationsOffBanner';
import { PlannedShiftRow } from './PlannedShiftRow';

/** The shifts on `date`, then the upcoming shifts after it. */
export function ShiftAgenda({ date }: { date: LocalDate }): ReactElement {
  const { t, formatDate } = useLocalization();
  const dayShifts = useCalendarShifts({ start: date, end: date });
  const upcomingShifts = useUpcomingShifts(date);
  const listedShifts = [...dayShifts, ...upcomingShifts];

  return (
    <>
      {listedShifts.some((shift) => shift.remindMinBefore !== null) && <NotificationsOffBanner />}
      <ListGroup
        title={formatDate(date, 'heading')}
        value={dayShifts.length > 1 ? formatDuration(sumMinutes(dayShifts)) : undefined}
      >
        {dayShifts.map((shift) => (
          <PlannedShiftRow key={shift.id} shift={shift} />
        ))}
        {dayShifts.length === 0 && (
          <ListRow
            icon="calendar-clear"
            tone="neutral"
            title={t('schedule.nothingPlanned')}
            subtitle={listedShifts.length === 0 ? t('schedule.emptyHint') : undefined}
          />
        )}
      </ListGroup>
      {upcomingShifts.length > 0 && (
        <ListGroup title={t('schedule.comingUp')}>
          {upcomingShifts.map((shift) => (
            <PlannedShiftRow key={shift.id} showsDate shift={shift} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
