import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '@/theme';

export interface BarSegment {
  value: number;
  /** The primary color by default. */
  color?: string;
}

export interface StackedBarProps {
  segments: readonly BarSegment[];
  /** The value of a full bar. By default the segments fill it. */
  maxValue?: number;
}

/** Hidden from screen readers: show the values as text beside it. */
export function StackedBar({ segments, maxValue = 0 }: StackedBarProps): ReactElement {
  const { colors } = useTheme();
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const total = visibleSegments.reduce((sum, { value }) => sum + value, 0);
  const filledPercent = total >= maxValue ? 100 : (total / maxValue) * 100;

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.fill }]}>
      <View style={[styles.segments, { width: `${filledPercent}%` }]}>
        {visibleSegments.map(({ value, color = colors.primary }, index) => (
          <View key={index} style={{ flex: value / total, backgroundColor: color }} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.pill },
  segments: { flexDirection: 'row', gap: 2, height: 8 },
});
