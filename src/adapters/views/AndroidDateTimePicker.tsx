import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { WallTime } from '@/domain/dates';
import { useLocalization } from '@/locales/LocalizationContext';
import type { DateTimePickerProps } from '@/ports/nativeViews';

import { logError } from '../logError';
import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate, toPickerMaximum } from './pickerTime';

export function AndroidDateTimePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { device } = useLocalization();

  const handleResult = useEffectEvent((value: WallTime | null) =>
    value === null ? onCancel() : onConfirm(value),
  );

  const openDialog = useEffectEvent((onResult: (value: WallTime | null) => void) => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(initialValue),
      maximumDate: toPickerMaximum(maximumDate),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: device.uses24HourClock,
      onValueChange: (_event, date) => onResult(fromPickerDate(date)),
      onDismiss: () => onResult(null),
      onError(error) {
        logError(`Opening the ${mode} dialog failed`, error);
        onResult(null);
      },
    });
  });

  useEffect(() => {
    let isOpen = true;
    openDialog((value) => {
      if (!isOpen) return;
      isOpen = false;
      handleResult(value);
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode]);

  return null;
}
