import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Columns, StatTile } from '@/components';
import { getLiveTotalMinutes } from '@/domain/countedTime';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { useSettings } from '@/hooks/settings';
import { type TodayOverview, useMinuteTick } from '@/hooks/today';
import { useLocalization } from '@/locales/LocalizationContext';
import type { TabScreenProps } from '@/navigation/routes';

export function TotalTiles({ overview }: { overview: TodayOverview }): ReactElement {
  const { date, period, periodEntries, runningEntry } = overview;
  const { t, formatDateRange } = useLocalization();
  const navigation = useNavigation<TabScreenProps<'Today'>['navigation']>();
  const settings = useSettings();
  const now = useMinuteTick(runningEntry);
  const dateEntries = periodEntries.filter((entry) => entry.date === date);
  const todayMinutes = getLiveTotalMinutes(dateEntries, settings, now);

  return (
    <Columns>
      <StatTile
        tone="info"
        icon="sunny"
        label={t('common.tabs.today')}
        value={formatDuration(todayMinutes)}
        caption={t('common.hours', { hours: formatDecimalHours(todayMinutes) })}
        onPress={() => navigation.navigate('Entries', { range: { start: date, end: date } })}
      />
      <StatTile
        icon="calendar"
        label={t('common.tabs.payPeriod')}
        value={formatDuration(getLiveTotalMinutes(periodEntries, settings, now))}
        caption={formatDateRange(period)}
        onPress={() => navigation.navigate('PayPeriod', { date })}
      />
    </Columns>
  );
}
