import type { ReactElement } from 'react';

import { Card, Divider, IconButton, Row, Stack, Text } from '@/components';
import { formatDuration } from '@/domain/duration';
import type { Statistics } from '@/hooks/statistics';
import { useLocalization } from '@/locales/LocalizationContext';

import { CardHeading } from './CardHeading';
import { hasNarrowColumns } from './chartGeometry';
import { HoursPlot } from './HoursPlot';
import type { WeekSelection } from './useWeekSelection';
import { WeekChart } from './WeekChart';

const PLOT_HEIGHT = 132;

interface HoursCardProps {
  statistics: Statistics;
  selection: WeekSelection;
}

export function HoursCard({ statistics, selection }: HoursCardProps): ReactElement {
  const { t } = useLocalization();
  const { weeks, totals, average } = statistics;
  const summary = {
    figure: formatDuration((average ?? totals).minutes),
    caption: t(average ? 'statistics.hours.average' : 'statistics.hours.soFar'),
  };

  function renderTotal(label: string, minutes: number): ReactElement {
    return (
      <Text variant="caption" tone="secondary">
        {label}{' '}
        <Text weight="semibold" tone="default">
          {formatDuration(minutes)}
        </Text>
      </Text>
    );
  }

  return (
    <Card>
      <Row justify="space-between">
        <CardHeading title={t('statistics.hours.title')} summary={summary} />
        {hasNarrowColumns(weeks.length) && (
          <Row gap="none">
            <IconButton
              icon="chevron-back"
              label={t('statistics.previousWeek')}
              disabled={selection.index === 0}
              onPress={() => selection.selectIndex(selection.index - 1)}
            />
            <IconButton
              icon="chevron-forward"
              label={t('statistics.nextWeek')}
              disabled={selection.index === weeks.length - 1}
              onPress={() => selection.selectIndex(selection.index + 1)}
            />
          </Row>
        )}
      </Row>
      <WeekChart
        label={t('statistics.hours.title')}
        tone="primary"
        height={PLOT_HEIGHT}
        weeks={weeks}
        selection={selection}
        formatValue={(week) => formatDuration(week.minutes)}
        renderPlot={(size) => (
          <HoursPlot
            {...size}
            values={weeks.map((week) => week.minutes)}
            selectedIndex={selection.index}
            averageMinutes={average?.minutes}
          />
        )}
      />
      <Divider />
      <Stack gap="xs">
        <Row wrap justify="space-between">
          {renderTotal(t('statistics.hours.total'), totals.minutes)}
          {totals.overtimeMinutes > 0 &&
            renderTotal(t('statistics.hours.overtime'), totals.overtimeMinutes)}
        </Row>
        <Text variant="badge" weight="regular" tone="secondary">
          {average
            ? t('statistics.hours.averageBasis', { count: average.weekCount })
            : t('statistics.hours.noAverage')}
        </Text>
      </Stack>
    </Card>
  );
}
