import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField, ListGroup, ListRow, OptionSheet, SwitchRow } from '@/components';
import { addDays } from '@/domain/dates';
import { MAX_NUMBER_INPUT_LENGTH } from '@/domain/numberInput';
import { resolveWorkweekStartDay } from '@/domain/overtime';
import type { OvertimeFormValues, OvertimeSettings } from '@/domain/payForms';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

const REFERENCE_SUNDAY = '2024-01-07';

interface FormProps {
  control: Control<OvertimeFormValues, unknown, OvertimeSettings>;
}

interface NumberRowProps extends FormProps {
  name: FieldPath<OvertimeFormValues>;
  label: string;
  suffix: string;
}

export function NumberRow(props: NumberRowProps): ReactElement {
  return (
    <FormTextField
      {...props}
      selectTextOnFocus
      inputMode="decimal"
      maxLength={MAX_NUMBER_INPUT_LENGTH}
      style={styles.field}
    />
  );
}

export function ThresholdGroup({
  control,
  name,
}: FormProps & { name: 'dailyOtHours' | 'weeklyOtHours' }): ReactElement {
  const { t } = useLocalization();
  const {
    field: { value: isEnabled, onChange },
  } = useController({ control, name: `${name}.isEnabled` });
  return (
    <ListGroup>
      <SwitchRow
        icon={name === 'dailyOtHours' ? 'sunny' : 'calendar'}
        tone="warning"
        title={t(`pay.overtime.${name}.title`)}
        value={isEnabled}
        onValueChange={onChange}
      />
      {isEnabled && (
        <NumberRow
          control={control}
          name={`${name}.hours`}
          label={t(`pay.overtime.${name}.field`)}
          suffix={t(`pay.overtime.${name}.unit`)}
        />
      )}
    </ListGroup>
  );
}

export function WorkweekRow({ control }: FormProps): ReactElement {
  const { t, formatDate, device } = useLocalization();
  const settings = useSettings();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'workweekStartDay' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const getDayName = (weekday: number): string =>
    formatDate(addDays(REFERENCE_SUNDAY, weekday), 'weekdayLong');
  const automaticDay = resolveWorkweekStartDay({ ...settings, workweekStartDay: null });
  const weekdays = Array.from({ length: 7 }, (_, index) => (device.firstWeekday + index) % 7);
  const options = [
    {
      value: null,
      label: t('pay.overtime.automatic'),
      subtitle: t('pay.overtime.automaticBody', { day: getDayName(automaticDay) }),
    },
    ...weekdays.map((weekday) => ({ value: weekday, label: getDayName(weekday) })),
  ];

  return (
    <>
      <ListRow
        icon="today"
        tone="info"
        title={t('pay.overtime.workweek')}
        value={getDayName(value ?? automaticDay)}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<number | null>
        visible={isSheetOpen}
        title={t('pay.overtime.workweek')}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { padding: spacing.lg, paddingTop: spacing.md },
});
