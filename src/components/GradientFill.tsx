import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Gradient } from '@/theme';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 0.85, y: 0.85 } };

interface GradientFillProps {
  colors: Gradient;
  borderRadius: number;
  diagonal?: boolean;
}

/** The gradient background of its parent view. */
export function GradientFill({ colors, borderRadius, diagonal }: GradientFillProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      {...(diagonal && DIAGONAL)}
      style={[StyleSheet.absoluteFill, styles.gradient, { borderRadius }]}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { pointerEvents: 'none' },
});
