import { type CSSProperties, type ReactElement, useState } from 'react';

import { Button, Sheet } from '@/components';
import { formatDuration } from '@/domain/duration';
import { useLocalization } from '@/locales/LocalizationContext';
import type { DateTimePickerProps } from '@/ports/nativeViews';
import { fontFamilies, radius, spacing, useTheme } from '@/theme';

/** Stands in for the system picker with the browser's date and time inputs. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, initialValue, maximumDate = '9999-12-31', onConfirm, onCancel } = props;
  const { t } = useLocalization();
  const { colors } = useTheme();
  const [date, setDate] = useState(initialValue.date);
  const [time, setTime] = useState(formatDuration(initialValue.minuteOfDay).padStart(5, '0'));

  function confirmValue(): void {
    const [hours = 0, minutes = 0] = time.split(':').map(Number);
    onConfirm({ date, minuteOfDay: hours * 60 + minutes });
  }

  const inputStyle: CSSProperties = {
    padding: spacing.lg,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.button,
    background: colors.card,
    color: colors.text,
    font: `28px ${fontFamilies.medium}`,
  };
  const isValid = date !== '' && date <= maximumDate && time !== '';
  return (
    <Sheet
      visible
      title={title}
      onClose={onCancel}
      footer={
        <Button
          testID="picker-done"
          variant="filled"
          label={t('common.done')}
          disabled={!isValid}
          onPress={confirmValue}
        />
      }
    >
      {mode !== 'time' && (
        <input
          type="date"
          aria-label="Date"
          style={inputStyle}
          max={maximumDate}
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label="Time"
          style={inputStyle}
          value={time}
          onChange={(event) => setTime(event.target.value)}
        />
      )}
    </Sheet>
  );
}
