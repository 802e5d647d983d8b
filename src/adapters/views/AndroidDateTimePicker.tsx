import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';

import type { WallTime } from '@/domain/dates';
import { useLocalization } from '@/locales/LocalizationContext';
import type { DateTimePickerProps } from '@/ports/nativeViews';

import { logError } from '../logError';
import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate, toPickerMaximum } from './pickerTime';

interface Dialog {
  mode: 'date' | 'time';
  value: WallTime;
}

/** Android has no combined picker, so `dateTime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker({
  mode,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const { device } = useLocalization();
  const [dialog, setDialog] = useState<Dialog>({
    mode: mode === 'time' ? 'time' : 'date',
    value: initialValue,
  });

  const handleResult = useEffectEvent((value: WallTime | null) => {
    if (value === null) onCancel();
    else if (mode === 'dateTime' && dialog.mode === 'date') setDialog({ mode: 'time', value });
    else onConfirm(value);
  });

  const openDialog = useEffectEvent((onResult: (value: WallTime | null) => void) => {
    DateTimePickerAndroid.open({
      mode: dialog.mode,
      value: toPickerDate(dialog.value),
      maximumDate: toPickerMaximum(maximumDate),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: device.uses24HourClock,
      onValueChange: (_event, date) => onResult(fromPickerDate(date)),
      onDismiss: () => onResult(null),
      onError(error) {
        logError(`Opening the ${dialog.mode} dialog failed`, error);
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
      if (isOpen) void DateTimePickerAndroid.dismiss(dialog.mode);
      isOpen = false;
    };
  }, [dialog]);

  return null;
}
