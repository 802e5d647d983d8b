import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Row, Text } from '@/components';
import type { ZonedTime } from '@/domain/dates';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { DateTimeChip, type DateTimeChipProps, type DateTimePart } from './DateTimeChip';

/** In a narrower window a label and two chips fit on one line only without the weekday. */
const MIN_WIDTH_FOR_WEEKDAY = 360;

export interface DateTimeFieldProps extends Omit<
  DateTimeChipProps,
  'mode' | 'onChange' | 'omitsWeekday'
> {
  onChange: (value: ZonedTime, changedPart: DateTimePart) => void;
}

/** A ListGroup row with a date chip and a time chip. */
export function DateTimeField({
  label,
  value,
  onChange,
  invalid,
  maximumDate,
}: DateTimeFieldProps): ReactElement {
  const { t } = useLocalization();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <Text weight="medium" style={styles.label}>
        {label}
      </Text>
      <Row wrap justify="flex-end" style={styles.chips}>
        <DateTimeChip
          mode="date"
          label={t('entries.dateTimeField.date', { label })}
          value={value}
          maximumDate={maximumDate}
          omitsWeekday={width / fontScale < MIN_WIDTH_FOR_WEEKDAY}
          onChange={(time) => onChange(time, 'date')}
        />
        <DateTimeChip
          mode="time"
          label={t('entries.dateTimeField.time', { label })}
          value={value}
          invalid={invalid}
          onChange={(time) => onChange(time, 'time')}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  // The minimum width makes the rows of a start and an end wrap alike.
  label: { flexGrow: 1, minWidth: 48, paddingVertical: spacing.xs },
  chips: { flexShrink: 1, rowGap: 0 },
});
