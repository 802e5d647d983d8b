import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/locales/LocalizationContext';
import { radius, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Highlights the chip. True by default when it can be cleared. */
  active?: boolean;
  /** Shows a down arrow, for a chip that opens a list of options. */
  dropdown?: boolean;
  /** Shows a clear button. Pass it only while the filter is set. */
  onClear?: () => void;
  'aria-label'?: string;
}

/** A filter or a shortcut. */
export function Chip({
  label,
  onPress,
  icon,
  onClear,
  active = Boolean(onClear),
  dropdown,
  'aria-label': ariaLabel = label,
}: ChipProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const tone = active ? 'primary' : 'default';

  return (
    <Row gap="none" style={styles.chip}>
      <View
        style={[
          styles.surface,
          { backgroundColor: colors.card, borderColor: active ? colors.primary : colors.border },
        ]}
      />
      <Touchable
        aria-label={ariaLabel}
        onPress={() => onPress()}
        style={[styles.button, onClear && styles.buttonBeforeClear]}
      >
        {icon && <Icon name={icon} tone={tone} size={16} />}
        <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1}>
          {label}
        </Text>
        {dropdown && !onClear && <Icon name="chevron-down" tone={tone} size={16} />}
      </Touchable>
      {onClear && (
        <Touchable
          aria-label={t('components.clearFilter', { label })}
          onPress={() => onClear()}
          style={styles.clearButton}
        >
          <Icon name="close" tone={tone} size={18} />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1, alignSelf: 'flex-start', maxWidth: '100%' },
  // The visible surface is smaller than the touch targets above it.
  surface: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radius.chip,
  },
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  buttonBeforeClear: { paddingRight: 0 },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
