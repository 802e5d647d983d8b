import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { useTheme } from '@/theme';

import { createYScale, type PlotProps } from './chartGeometry';

const MARKER_RADIUS = 5;
const LINE_WIDTH = 2.5;
/** Keeps the marker inside the viewport at every edge. */
const INSET = MARKER_RADIUS + LINE_WIDTH;

function serializePoints(points: { x: number; y: number }[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

/** Draws `values` as a line. The last segment is dashed, because that week is unfinished. */
export function EarningsPlot({ width, height, values, selectedIndex }: PlotProps): ReactElement {
  const { colors } = useTheme();
  const baseline = height - INSET;
  const scaleY = createYScale(values, INSET, baseline);
  const step = (width - 2 * INSET) / (values.length - 1);
  const points = values.map((value, index) => ({ x: INSET + index * step, y: scaleY(value) }));
  const areaPoints = [{ x: INSET, y: baseline }, ...points, { x: width - INSET, y: baseline }];
  const marker = points[selectedIndex];

  return (
    <Svg width={width} height={height}>
      <Polygon points={serializePoints(areaPoints)} fill={colors.success} fillOpacity={0.13} />
      <G
        fill="none"
        stroke={colors.success}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Polyline points={serializePoints(points.slice(0, -1))} />
        <Polyline points={serializePoints(points.slice(-2))} strokeDasharray="2 6" />
      </G>
      {marker && (
        <G>
          <Line
            x1={marker.x}
            x2={marker.x}
            y1={0}
            y2={baseline}
            stroke={colors.success}
            strokeOpacity={0.4}
          />
          <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.success} />
        </G>
      )}
    </Svg>
  );
}
