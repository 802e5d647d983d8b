import { type ReactElement, useState } from 'react';

import { EmptyState, SegmentedControl, StackPage } from '@/components';
import { STATISTICS_WEEK_COUNTS, WEEKS_PER_YEAR } from '@/domain/statistics';
import { useStatistics } from '@/hooks/statistics';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { SiteHoursCard } from './SiteHoursCard';
import { WeeklyCards } from './WeeklyCards';
import { UncountedEntries } from '../period/UncountedEntries';

const DEFAULT_WEEK_COUNT = 8;

export function StatisticsScreen({ navigation }: StackScreenProps<'Statistics'>): ReactElement {
  const { t } = useLocalization();
  const [weekCount, setWeekCount] = useState(DEFAULT_WEEK_COUNT);
  const statistics = useStatistics(weekCount);
  const { range, totals, siteTotals, hasEarlierEntry } = statistics;
  const rangeOptions = STATISTICS_WEEK_COUNTS.map((value) => ({
    value,
    label:
      value === WEEKS_PER_YEAR
        ? t('statistics.range.year')
        : t('statistics.range.weeks', { weekCount: value }),
  }));

  function showEntries(siteId: string | null): void {
    navigation.popTo('Tabs', { screen: 'Entries', params: { range, siteId } });
  }

  return (
    <StackPage title={t('statistics.title')} onBack={navigation.goBack}>
      <SegmentedControl
        label={t('statistics.range.label')}
        options={rangeOptions}
        value={weekCount}
        onChange={setWeekCount}
      />
      <UncountedEntries sheet={statistics} />
      {totals.minutes > 0 ? (
        <>
          <WeeklyCards statistics={statistics} />
          <SiteHoursCard siteTotals={siteTotals} onSelectSite={showEntries} />
        </>
      ) : (
        <EmptyState
          icon="bar-chart"
          title={t(hasEarlierEntry ? 'statistics.empty.rangeTitle' : 'statistics.empty.title')}
          message={t('statistics.empty.body')}
          action={{
            icon: 'add',
            label: t('statistics.empty.action'),
            onPress: () => navigation.navigate('EntryEditor'),
          }}
        />
      )}
    </StackPage>
  );
}
