import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ValueChip } from '@/components';
import {
  type LocalDate,
  toWallTime,
  type WallTime,
  type ZonedTime,
  isSameYear,
} from '@/domain/dates';
import { setWallTime } from '@/domain/timeEditing';
import { useNativeViews } from '@/hooks/appContext';
import { useClock, useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

export type DateTimePart = 'date' | 'time';

export interface DateTimeChipProps {
  mode: DateTimePart;
  /** The picker's title, also read by screen readers. */
  label: string;
  value: ZonedTime;
  /** Called only when the user picks a different value. */
  onChange: (value: ZonedTime) => void;
  invalid?: boolean;
  maximumDate?: LocalDate;
  omitsWeekday?: boolean;
}

/** Shows the date or the time of day of `value`, and changes it with the system picker. */
export function DateTimeChip({
  mode,
  label,
  value,
  onChange,
  invalid,
  maximumDate,
  omitsWeekday = false,
}: DateTimeChipProps): ReactElement {
  const { formatDate, formatTime } = useLocalization();
  const { DateTimePicker } = useNativeViews();
  const clock = useClock();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const wallTime = toWallTime(value);
  const currentYearStyle = omitsWeekday ? 'monthDay' : 'short';
  const dateStyle = isSameYear(wallTime.date, today) ? currentYearStyle : 'monthDayYear';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmValue({ date, minuteOfDay }: WallTime): void {
    setIsPickerOpen(false);
    const pickedWallTime = mode === 'date' ? { ...wallTime, date } : { ...wallTime, minuteOfDay };
    const pickedValue = setWallTime(value, pickedWallTime, clock.getUtcOffsetMinutes);
    if (pickedValue.at !== value.at) onChange(pickedValue);
  }

  return (
    <>
      <ValueChip
        label={label}
        value={mode === 'date' ? formatDate(wallTime.date, dateStyle) : formatTime(value)}
        invalid={invalid}
        onPress={openPicker}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={mode}
          title={label}
          initialValue={wallTime}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
