import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Sheet } from '@/components';
import type { Localization } from '@/locales/localization';
import { useLocalization } from '@/locales/LocalizationContext';
import type { DateTimePickerProps } from '@/ports/nativeViews';
import { useTheme } from '@/theme';

import { fromPickerDate, PICKER_TIME_ZONE, toPickerDate, toPickerMaximum } from './pickerTime';

/** Returns undefined for the phone's own locale, which also carries its 12- or 24-hour setting. */
function getLocaleOverride({ language, device }: Localization): string | undefined {
  if (device.languageCodes[0] === language) return undefined;
  const identifier = device.regionCode ? `${language}_${device.regionCode}` : language;
  return `${identifier}@hours=${device.uses24HourClock ? 'h23' : 'h12'}`;
}

export function IosDateTimePicker({
  mode,
  title,
  initialValue,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const localization = useLocalization();
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(initialValue);
  const [outcome, setOutcome] = useState<'confirmed' | 'cancelled' | null>(null);

  // The caller unmounts the picker from its callbacks, so they wait for the closing animation.
  return (
    <Sheet
      visible={outcome === null}
      title={title}
      onClose={() => setOutcome((current) => current ?? 'cancelled')}
      onClosed={() => (outcome === 'confirmed' ? onConfirm(value) : onCancel())}
      footer={
        <Button label={localization.t('common.done')} onPress={() => setOutcome('confirmed')} />
      }
    >
      <NativeDateTimePicker
        accessibilityLabel={title}
        display="spinner"
        mode={mode}
        value={toPickerDate(value)}
        maximumDate={mode === 'time' ? undefined : toPickerMaximum(maximumDate)}
        timeZoneName={PICKER_TIME_ZONE}
        locale={getLocaleOverride(localization)}
        themeVariant={isDark ? 'dark' : 'light'}
        textColor={colors.text}
        style={styles.picker}
        onValueChange={(_event, date) => setValue(fromPickerDate(date))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
