import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { blendColors, radius, spacing, type Spacing, type Tone, useTheme } from '@/theme';

import { GradientFill } from './GradientFill';
import { Touchable } from './Touchable';

const HERO_PADDING = 20;

export interface CardProps extends Omit<ViewProps, 'hitSlop'> {
  /** Tints the card with a diagonal gradient. */
  tone?: Tone;
  /** The screen's main card, with a larger radius and padding. */
  hero?: boolean;
  padding?: Spacing;
  gap?: Spacing;
  /** Makes the whole card one control. It must then contain no other control. */
  onPress?: () => void;
}

export function Card({
  tone,
  hero = false,
  padding,
  gap = 'md',
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  const { colors, shadows, getCardGradient } = useTheme();
  const borderRadius = hero ? radius.hero : radius.card;
  const defaultPadding = hero ? HERO_PADDING : spacing.lg;
  // Flattened, or in a browser the inline `padding` overrides a one-sided padding in `style`.
  const cardStyle = StyleSheet.flatten([
    {
      borderRadius,
      gap: spacing[gap],
      padding: padding ? spacing[padding] : defaultPadding,
      backgroundColor: colors.card,
      boxShadow: shadows.card,
    },
    tone && { borderWidth: 1, borderColor: blendColors(colors[tone], colors.card, 0.18) },
    style,
  ]);
  const background = tone && (
    <GradientFill diagonal colors={getCardGradient(colors[tone])} borderRadius={borderRadius - 1} />
  );

  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle}>
      {background}
      {children}
    </Touchable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {background}
      {children}
    </View>
  );
}
