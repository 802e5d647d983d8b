import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner, Card, Divider, IconButton, TabPage } from '@/components';
import { type DateRange, isDateInRange, type LocalDate } from '@/domain/dates';
import { getPayPeriod } from '@/domain/payPeriod';
import { usePeriodSheet } from '@/hooks/period';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { PeriodActions } from './PeriodActions';
import { PeriodDayList } from './PeriodDayList';
import { PeriodNavigator } from './PeriodNavigator';
import { PeriodTotalCard } from './PeriodTotalCard';
import { SiteTotals } from './SiteTotals';
import { UncountedEntries } from './UncountedEntries';
import { UnrecordedVisits } from './UnrecordedVisits';
import { PeriodEarnings } from '../pay/PeriodEarnings';
import { PeriodSubmissionStatus } from '../submissions/PeriodSubmissionStatus';

/** Below this window height, at the default text size, only the total and the actions are pinned. */
const MIN_REGULAR_HEIGHT = 760;

export function PayPeriodScreen({ navigation, route }: TabScreenProps<'PayPeriod'>): ReactElement {
  const { t } = useLocalization();
  const { height, fontScale } = useWindowDimensions();
  const settings = useSettings();
  const today = useToday();
  const sheet = usePeriodSheet(getPayPeriod(settings, route.params?.date ?? today));
  const { range } = sheet;
  const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;

  function showPeriod(period: DateRange): void {
    // Without a date the screen follows the current period when the next one begins.
    navigation.setParams({ date: isDateInRange(today, period) ? undefined : period.start });
  }

  function openDate(date: LocalDate): void {
    if (date <= today && !sheet.entryDates.includes(date)) {
      navigation.navigate('EntryEditor', { date });
    } else {
      navigation.navigate('Entries', { range: { start: date, end: date } });
    }
  }

  const navigator = <PeriodNavigator range={range} onChange={showPeriod} />;
  const earnings = <PeriodEarnings range={range} />;
  const submissionStatus = <PeriodSubmissionStatus range={range} />;

  return (
    <TabPage
      scrollable={false}
      title={t('common.tabs.payPeriod')}
      subtitle={t(`period.types.${settings.periodType}`)}
      action={
        <IconButton
          icon="calendar-outline"
          label={t('period.sheet.redefine')}
          onPress={() => navigation.navigate('PayPeriodSettings')}
        />
      }
      footer={
        <>
          {!isCompact && submissionStatus}
          <PeriodTotalCard minutes={sheet.totalMinutes}>
            {!isCompact && <Divider />}
            {!isCompact && earnings}
          </PeriodTotalCard>
          <PeriodActions range={range} />
        </>
      }
    >
      {!isCompact && <View style={styles.navigator}>{navigator}</View>}
      <PeriodDayList
        days={sheet.days}
        onSelectDate={openDate}
        header={
          <>
            {isCompact && navigator}
            {isCompact && submissionStatus}
            {sheet.entryDates.length === 0 && (
              <Banner
                tone="primary"
                icon="time"
                title={t('period.sheet.emptyTitle')}
                body={range.start <= today ? t('period.sheet.emptyHint') : undefined}
              />
            )}
            <UncountedEntries sheet={sheet} />
            <UnrecordedVisits range={range} />
          </>
        }
        summary={
          <>
            {isCompact && <Card>{earnings}</Card>}
            <SiteTotals
              siteTotals={sheet.siteTotals}
              onSelectSite={(siteId) => navigation.navigate('Entries', { range, siteId })}
            />
          </>
        }
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  navigator: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
