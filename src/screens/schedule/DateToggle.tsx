import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CALENDAR_FONT_SCALE, playHaptic, Text, Touchable } from '@/components';
import type { LocalDate } from '@/domain/dates';
import { useLocalization } from '@/locales/LocalizationContext';
import { filledGradients, radius, spacing, useTheme } from '@/theme';

interface DateToggleProps {
  date: LocalDate;
  checked: boolean;
  invalid: boolean;
  onChange: (isChecked: boolean) => void;
}

export function DateToggle({ date, checked, invalid, onChange }: DateToggleProps): ReactElement {
  const { formatDate } = useLocalization();
  const { colors } = useTheme();
  const [checkedColor] = filledGradients[invalid ? 'danger' : 'primary'];

  function toggleDate(): void {
    void playHaptic('selection');
    onChange(!checked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={formatDate(date, 'long')}
      onPress={toggleDate}
      style={styles.toggle}
    >
      <View style={[styles.surface, { backgroundColor: checked ? checkedColor : colors.fill }]}>
        <Text
          variant="badge"
          tone={checked ? 'onFilled' : 'secondary'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {formatDate(date, 'weekday')}
        </Text>
        <Text
          variant="headline"
          tone={checked ? 'onFilled' : 'default'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {formatDate(date, 'day')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flex: 1, minWidth: 0, paddingHorizontal: 3 },
  surface: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radius.chip },
});
