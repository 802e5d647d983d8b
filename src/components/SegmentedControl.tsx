import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { playHaptic } from './haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

export interface SegmentedControlProps<Value> {
  /** The group's name, read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors, isDark, shadows, getTint } = useTheme();
  // The thumb is lighter than the track in both themes.
  const trackColor = isDark ? colors.card : colors.fill;
  const thumbColor = isDark ? getTint(colors.text) : colors.card;

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    void playHaptic('selection');
    onChange(nextValue);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: trackColor, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            {isSelected && (
              <View
                style={[styles.thumb, { backgroundColor: thumbColor, boxShadow: shadows.card }]}
              />
            )}
            <Text
              variant="caption"
              weight="semibold"
              align="center"
              tone={isSelected ? 'default' : 'secondary'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderWidth: 1, borderRadius: radius.button },
  segment: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', padding: spacing.sm },
  thumb: { position: 'absolute', inset: THUMB_INSET, borderRadius: radius.chip },
});
