import { type ReactElement, useState } from 'react';

import { Button, EmptyState, IconButton, StackPage } from '@/components';
import type { LocalDate } from '@/domain/dates';
import { useSites } from '@/hooks/sites';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { ShiftAgenda } from './ShiftAgenda';
import { ShiftCalendar } from './ShiftCalendar';

export function ScheduleScreen({ navigation }: StackScreenProps<'Schedule'>): ReactElement {
  const { t } = useLocalization();
  const today = useToday();
  const hasSites = useSites().length > 0;
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [calendarKey, setCalendarKey] = useState(0);
  const date = selectedDate ?? today;

  function showToday(): void {
    setSelectedDate(null);
    // Calendar owns its visible month, and takes it from the selection when it mounts.
    setCalendarKey(calendarKey + 1);
  }

  if (!hasSites) {
    return (
      <StackPage title={t('schedule.title')} onBack={navigation.goBack}>
        <EmptyState
          icon="calendar-number"
          title={t('schedule.noSites.title')}
          message={t('schedule.noSites.body')}
          action={{
            icon: 'add',
            label: t('schedule.noSites.action'),
            onPress: () => navigation.navigate('SiteEditor'),
          }}
        />
      </StackPage>
    );
  }

  return (
    <StackPage
      title={t('schedule.title')}
      onBack={navigation.goBack}
      action={
        <IconButton icon="today-outline" label={t('schedule.showToday')} onPress={showToday} />
      }
      footer={
        <Button
          icon="add"
          label={t('schedule.plan')}
          onPress={() => navigation.navigate('PlannedShiftEditor', { date })}
        />
      }
    >
      <ShiftCalendar key={calendarKey} selectedDate={date} onSelectDate={setSelectedDate} />
      <ShiftAgenda date={date} />
    </StackPage>
  );
}
