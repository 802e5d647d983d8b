import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { isSameYear } from '@/domain/dates';
import type { WeekTotals } from '@/domain/statistics';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing, type Tone } from '@/theme';

import type { PlotSize } from './chartGeometry';
import { ChartTooltip } from './ChartTooltip';
import type { WeekSelection } from './useWeekSelection';
import { WeekAxis } from './WeekAxis';

/** A drag that first travels this far sideways selects weeks; up or down, it scrolls the page. */
const DRAG_THRESHOLD = 8;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface WeekChartProps {
  /** The chart's name, read by screen readers. */
  label: string;
  tone: Tone;
  height: number;
  weeks: WeekTotals[];
  selection: WeekSelection;
  formatValue: (week: WeekTotals) => string;
  renderPlot: (size: PlotSize) => ReactElement;
}

/** A plot with its axis and tooltip. A tap, a drag or a screen reader's swipe selects a week. */
export function WeekChart({
  label,
  tone,
  height,
  weeks,
  selection: { index, selectIndex },
  formatValue,
  renderPlot,
}: WeekChartProps): ReactElement | null {
  const { t, formatDateRange } = useLocalization();
  const today = useToday();
  const [width, setWidth] = useState(0);
  const week = weeks[index];
  if (!week) return null;

  const lastIndex = weeks.length - 1;
  const dateStyle = isSameYear(week.range.end, today) ? 'monthDay' : 'monthDayYear';
  const weekText =
    index === lastIndex ? t('statistics.thisWeek') : formatDateRange(week.range, dateStyle);

  function selectColumn({ x }: { x: number }): void {
    selectIndex(Math.floor((x / width) * weeks.length));
  }

  function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
    selectIndex(nativeEvent.actionName === 'increment' ? index + 1 : index - 1);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectColumn),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectColumn),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={lastIndex}
        aria-valuenow={index}
        aria-valuetext={`${weekText}: ${formatValue(week)}`}
        onAccessibilityAction={adjustSelection}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.chart}
      >
        <ChartTooltip
          title={weekText}
          value={formatValue(week)}
          tone={tone}
          position={index / lastIndex}
        />
        <View style={{ height }}>{width > 0 && renderPlot({ width, height })}</View>
        <WeekAxis weeks={weeks} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
});
