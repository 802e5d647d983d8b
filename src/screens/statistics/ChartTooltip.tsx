import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components';
import { radius, spacing, type Tone, useTheme } from '@/theme';

interface ChartTooltipProps {
  title: string;
  value: string;
  tone: Tone;
  /** From 0 at the left edge to 1 at the right edge. */
  position: number;
}

/** Stands above the plot, where a thumb does not cover it. */
export function ChartTooltip({ title, value, tone, position }: ChartTooltipProps): ReactElement {
  const { colors, getTint } = useTheme();
  // Splitting the free space by `position` keeps the tooltip over that point without measuring it.
  return (
    <Row gap="none">
      <View style={{ flexGrow: position }} />
      <Row wrap style={[styles.tooltip, { backgroundColor: getTint(colors[tone]) }]}>
        <Text variant="caption">{title}</Text>
        <Text tabular variant="caption" weight="semibold" tone={tone}>
          {value}
        </Text>
      </Row>
      <View style={{ flexGrow: 1 - position }} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    flexShrink: 1,
    rowGap: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
});
