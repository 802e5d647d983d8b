import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components';
import type { ZonedTime } from '@/domain/dates';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { DateTimeChip, type DateTimeChipProps, type DateTimePart } from './DateTimeChip';

export interface DateTimeFieldProps extends Omit<DateTimeChipProps, 'mode' | 'onChange'> {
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
  label: { flexGrow: 1, paddingVertical: spacing.xs },
  chips: { flexShrink: 1, rowGap: 0 },
});
