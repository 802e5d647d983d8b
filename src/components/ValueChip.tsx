import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ValueChipProps {
  /** The field's name, read by screen readers before the value. */
  label: string;
  value: string;
  onPress: () => void;
  /** Marks the value as invalid. Show the reason in text near the chip. */
  invalid?: boolean;
  disabled?: boolean;
}

/** A date, a time or another value that opens a picker. */
export function ValueChip({
  label,
  value,
  onPress,
  invalid = false,
  disabled = false,
}: ValueChipProps): ReactElement {
  const { colors } = useTheme();
  const enabledTone = invalid ? 'danger' : 'default';
  return (
    <Touchable
      aria-label={`${label}, ${value}`}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View
        style={[
          styles.surface,
          { backgroundColor: colors.fill, borderColor: invalid ? colors.danger : colors.border },
        ]}
      >
        <Text
          weight="semibold"
          align="center"
          tone={disabled ? 'secondary' : enabledTone}
          style={styles.value}
        >
          {value}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, justifyContent: 'center' },
  surface: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  value: { fontSize: 15 },
});
