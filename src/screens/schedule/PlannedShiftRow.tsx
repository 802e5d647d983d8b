import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableRow, Row, Stack, Text } from '@/components';
import { toLocalDate } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import type { CalendarShift } from '@/domain/schedule/calendarShift';
import { useLocalization } from '@/locales/LocalizationContext';
import { describePlannedShift } from '@/locales/plannedShiftText';
import { radius, spacing } from '@/theme';

interface PlannedShiftRowProps {
  shift: CalendarShift;
  showsDate?: boolean;
}

export function PlannedShiftRow({ shift, showsDate = false }: PlannedShiftRowProps): ReactElement {
  const localization = useLocalization();
  const { t, formatDate, formatMinutes, formatTimeRange } = localization;
  const navigation = useNavigation();
  const { site, date, times, remindMinBefore } = shift;
  const timeRange = formatTimeRange(times.start, times.end);
  const endsNextDay = toLocalDate(times.end) > date;
  const reminderText =
    remindMinBefore !== null &&
    t('schedule.hasReminder', { duration: formatMinutes(remindMinBefore) });
  const labelParts = [describePlannedShift(shift, localization), reminderText];

  return (
    <PressableRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('PlannedShiftEditor', { plannedShiftId: shift.id })}
    >
      <Row gap="md" style={styles.row}>
        <View style={[styles.stripe, { backgroundColor: site.color }]} />
        <Stack flex gap="none">
          {showsDate && (
            <Text variant="badge" tone="primary">
              {formatDate(date, 'short')}
            </Text>
          )}
          <Text weight="semibold" numberOfLines={2}>
            {site.name}
          </Text>
          <Text variant="caption" tone="secondary">
            {endsNextDay ? t('schedule.nextDay', { times: timeRange }) : timeRange}
          </Text>
        </Stack>
        <Stack gap="none" align="flex-end">
          <Text tabular variant="headline">
            {formatDuration(shift.minutes)}
          </Text>
          {remindMinBefore !== null && (
            <Row gap="xs">
              <Icon name="notifications" tone="secondary" size={12} />
              <Text variant="badge" weight="regular" tone="secondary">
                {formatMinutes(remindMinBefore)}
              </Text>
            </Row>
          )}
        </Stack>
      </Row>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  stripe: { alignSelf: 'stretch', width: 4, borderRadius: radius.pill },
});
