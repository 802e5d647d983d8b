import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, Text } from '@/components';
import { countDaysBetween, toLocalDate } from '@/domain/dates';
import type { TodayOverview } from '@/hooks/today';
import type { Localization } from '@/locales/localization';
import { useLocalization } from '@/locales/LocalizationContext';

/** After this many days, a weekday no longer identifies a date. */
const MAX_WEEKDAY_AGE_DAYS = 6;

interface OffClockStatusProps {
  overview: TodayOverview;
  variant: 'heading' | 'headline';
}

function describeLatestEnd({ latestEnd, date }: TodayOverview, localization: Localization): string {
  const { t, formatDate, formatTime } = localization;
  if (!latestEnd) return t('today.offClock.noHistory');
  const endDate = toLocalDate(latestEnd);
  if (countDaysBetween(endDate, date) > MAX_WEEKDAY_AGE_DAYS) {
    return t('today.offClock.since', { time: formatDate(endDate, 'monthDayYear') });
  }
  const weekday = endDate === date ? '' : `${formatDate(endDate, 'weekday')} `;
  return t('today.offClock.since', { time: weekday + formatTime(latestEnd) });
}

export function OffClockStatus({ overview, variant }: OffClockStatusProps): ReactElement {
  const localization = useLocalization();
  return (
    <Stack gap="none" justify="center" style={styles.status}>
      <Text role="heading" variant={variant}>
        {localization.t('today.offClock.title')}
      </Text>
      <Text variant="caption" tone="secondary">
        {describeLatestEnd(overview, localization)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, flexShrink: 1 },
});
