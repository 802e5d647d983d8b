import type { ReactElement } from 'react';

import { Row, Text } from '@/components';
import type { WeekTotals } from '@/domain/statistics';
import { useLocalization } from '@/locales/LocalizationContext';

import { hasNarrowColumns, MAX_CHART_FONT_SCALE } from './chartGeometry';

const DATE_TICK_POSITIONS = [0, 1];
const MONTH_TICK_POSITIONS = [0, 0.25, 0.5, 0.75, 1];

/** Labels the first and last week with their dates, or a long range with evenly spaced months. */
export function WeekAxis({ weeks }: { weeks: WeekTotals[] }): ReactElement {
  const { formatDate } = useLocalization();
  const showsMonths = hasNarrowColumns(weeks.length);
  const tickDates = (showsMonths ? MONTH_TICK_POSITIONS : DATE_TICK_POSITIONS).flatMap(
    (position) => weeks[Math.round(position * (weeks.length - 1))]?.range.start ?? [],
  );
  return (
    <Row justify="space-between">
      {tickDates.map((date) => (
        <Text
          key={date}
          variant="badge"
          weight="regular"
          tone="secondary"
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        >
          {formatDate(date, showsMonths ? 'month' : 'monthDay')}
        </Text>
      ))}
    </Row>
  );
}
