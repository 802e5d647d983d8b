import { createContext, type ReactElement, useContext } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import {
  type Colors,
  fontFamilies,
  type FontWeight,
  maxFontScales,
  type TextVariant,
  type Tone,
  typography,
  useTheme,
} from '@/theme';

export type TextTone = Tone | 'default' | 'secondary' | 'onFilled';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Equal-width digits, for columns of numbers. On by default for the timer. */
  tabular?: boolean;
}

const ParentVariantContext = createContext<TextVariant | null>(null);

export function getTextColor(colors: Colors, tone: TextTone): string {
  if (tone === 'default') return colors.text;
  return tone === 'secondary' ? colors.secondaryText : colors[tone];
}

/** Nested in another Text, it inherits every property that it does not set. */
export function Text({
  variant,
  tone,
  weight,
  align,
  tabular = variant === 'timer',
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const parentVariant = useContext(ParentVariantContext);
  const isRoot = parentVariant === null;
  const resolvedVariant = variant ?? parentVariant ?? 'body';

  return (
    <ParentVariantContext value={resolvedVariant}>
      <NativeText
        maxFontSizeMultiplier={maxFontScales[resolvedVariant]}
        {...textProps}
        style={[
          styles.text,
          (isRoot || variant) && typography[resolvedVariant],
          (isRoot || tone) && { color: getTextColor(colors, tone ?? 'default') },
          weight && { fontFamily: fontFamilies[weight] },
          align && { textAlign: align },
          tabular && styles.tabular,
          style,
        ]}
      />
    </ParentVariantContext>
  );
}

const styles = StyleSheet.create({
  // Lets long text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
