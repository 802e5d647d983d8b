import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { filledGradients, radius, sizes, spacing, type Tone, useTheme } from '@/theme';

import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { getTextColor, Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

const SIZES = {
  small: { minHeight: sizes.touchTarget, borderRadius: radius.button, textVariant: 'body' },
  medium: { minHeight: sizes.button, borderRadius: radius.button, textVariant: 'headline' },
  large: { minHeight: sizes.largeButton, borderRadius: radius.card, textVariant: 'action' },
} as const;

type ButtonVariant = 'filled' | 'tinted' | 'plain';

/** A button that another component renders. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean;
}

export interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  tone?: Tone;
  size?: keyof typeof SIZES;
  disabled?: boolean;
  /** The alignment of a label that wraps. */
  labelAlign?: 'left' | 'center';
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function getLabelTone(variant: ButtonVariant, tone: Tone): TextTone {
  if (variant === 'filled') return 'onFilled';
  return variant === 'tinted' && tone === 'neutral' ? 'default' : tone;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  tone = 'primary',
  size = variant === 'plain' ? 'small' : 'medium',
  loading = false,
  disabled = false,
  labelAlign = 'center',
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors, getTint, getFilledShadow } = useTheme();
  const { minHeight, borderRadius, textVariant } = SIZES[size];
  const labelTone = disabled ? 'secondary' : getLabelTone(variant, tone);
  const hasGradient = variant === 'filled' && !disabled;
  const tint = tone === 'neutral' ? colors.fill : getTint(colors[tone]);

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...touchableProps}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight, borderRadius },
        variant !== 'plain' && { backgroundColor: disabled ? colors.border : tint },
        variant === 'tinted' &&
          tone === 'neutral' && { borderWidth: 1, borderColor: colors.border },
        hasGradient && { boxShadow: getFilledShadow(tone) },
        style,
      ]}
    >
      {hasGradient && <GradientFill colors={filledGradients[tone]} borderRadius={borderRadius} />}
      {loading && <ActivityIndicator aria-hidden color={getTextColor(colors, labelTone)} />}
      {icon && !loading && <Icon name={icon} tone={labelTone} size={size === 'large' ? 22 : 18} />}
      <Text variant={textVariant} weight="semibold" tone={labelTone} align={labelAlign}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
