import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addDays, getWeekday } from '@/domain/dates';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { MAX_CALENDAR_FONT_SCALE, useCalendarProps } from './CalendarContext';

interface CalendarHeaderProps {
  month: { toString(format: string): string };
  addMonth: (monthCount: number) => void;
}

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactElement {
  const { t, device, formatDate } = useLocalization();
  const { today, minDate, maxDate } = useCalendarProps();
  const yearMonth = month.toString('yyyy-MM');
  const weekStart = addDays(today, device.firstWeekday - getWeekday(today));
  const weekDates = Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));

  return (
    <>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('components.calendar.previousMonth')}
          disabled={minDate !== undefined && yearMonth <= minDate.slice(0, 7)}
          onPress={() => addMonth(-1)}
        />
        <Text role="heading" variant="headline" align="center" style={styles.column}>
          {formatDate(`${yearMonth}-01`, 'monthYear')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('components.calendar.nextMonth')}
          disabled={maxDate !== undefined && yearMonth >= maxDate.slice(0, 7)}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row aria-hidden gap="none" style={styles.weekdays}>
        {weekDates.map((date) => (
          <Text
            key={date}
            variant="badge"
            tone="secondary"
            align="center"
            maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
            style={styles.column}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  weekdays: { paddingVertical: spacing.sm },
});
