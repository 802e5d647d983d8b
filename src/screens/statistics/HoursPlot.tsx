import type { ReactElement } from 'react';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { blendColors, filledGradients, fontFamilies, typography, useTheme } from '@/theme';

import { createYScale, hasNarrowColumns, type PlotProps } from './chartGeometry';

const LABEL_HEIGHT = 22;
const LABEL_GAP = 6;
const BAR_WIDTH_RATIO = 0.76;
const MAX_BAR_RADIUS = 8;
/** Keeps a week without hours visible. */
const MIN_BAR_HEIGHT = 2;

interface HoursPlotProps extends PlotProps {
  averageMinutes: number | undefined;
}

/** Draws `values`, in minutes, as bars. Wide bars have labels; narrow ones, a line at the average. */
export function HoursPlot({
  width,
  height,
  values,
  selectedIndex,
  averageMinutes,
}: HoursPlotProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isNarrow = hasNarrowColumns(values.length);
  const scaleY = createYScale(values, isNarrow ? LABEL_GAP : LABEL_HEIGHT, height);
  const columnWidth = width / values.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;
  const barRadius = Math.min(barWidth / 2, MAX_BAR_RADIUS);
  const barColor = blendColors(filledGradients.primary[0], colors.card, isDark ? 0.8 : 0.6);

  return (
    <Svg width={width} height={height}>
      {values.map((value, index) => {
        const isSelected = index === selectedIndex;
        const x = (index + 0.5) * columnWidth;
        const top = Math.min(scaleY(value), height - MIN_BAR_HEIGHT);
        return (
          <G key={index}>
            {isNarrow && isSelected && (
              <Line x1={x} x2={x} y1={0} y2={top} stroke={colors.primary} />
            )}
            {/* The bar extends below the viewport, which clips its bottom corners square. */}
            <Rect
              x={x - barWidth / 2}
              y={top}
              width={barWidth}
              height={height - top + barRadius}
              rx={barRadius}
              fill={isSelected ? colors.primary : barColor}
            />
            {!isNarrow && value > 0 && (
              <SvgText
                x={x}
                y={top - LABEL_GAP}
                textAnchor="middle"
                fontSize={typography.badge.fontSize}
                fontFamily={isSelected ? fontFamilies.semibold : fontFamilies.regular}
                fill={isSelected ? colors.text : colors.secondaryText}
              >
                {value < 60 ? '<1' : String(Math.round(value / 60))}
              </SvgText>
            )}
          </G>
        );
      })}
      {isNarrow && averageMinutes !== undefined && (
        <Line
          x1={0}
          x2={width}
          y1={scaleY(averageMinutes)}
          y2={scaleY(averageMinutes)}
          stroke={colors.text}
          strokeDasharray="3 4"
        />
      )}
    </Svg>
  );
}
