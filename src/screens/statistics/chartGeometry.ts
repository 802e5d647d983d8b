/** Above this many weeks, a column is too narrow for a label or for a thumb. */
const MAX_WIDE_COLUMN_COUNT = 8;

/** Labels inside a chart have fixed room, so they follow the system text size only this far. */
export const MAX_CHART_FONT_SCALE = 1.3;

export interface PlotSize {
  width: number;
  height: number;
}

export interface PlotProps extends PlotSize {
  /** One per week, oldest first. */
  values: number[];
  selectedIndex: number;
}

export function hasNarrowColumns(weekCount: number): boolean {
  return weekCount > MAX_WIDE_COLUMN_COUNT;
}

/** Maps 0 to `bottom` and the largest of `values` to `top`, so heights stay in proportion. */
export function createYScale(
  values: number[],
  top: number,
  bottom: number,
): (value: number) => number {
  const maxValue = Math.max(1, ...values);
  return (value) => bottom - (value / maxValue) * (bottom - top);
}
