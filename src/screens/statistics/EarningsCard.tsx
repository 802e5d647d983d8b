import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, Card, Text } from '@/components';
import { formatDuration } from '@/domain/duration';
import { useMoneyFormatter } from '@/hooks/earnings';
import type { Statistics } from '@/hooks/statistics';
import { useLocalization } from '@/locales/LocalizationContext';

import { CardHeading } from './CardHeading';
import { EarningsPlot } from './EarningsPlot';
import type { WeekSelection } from './useWeekSelection';
import { WeekChart } from './WeekChart';

const PLOT_HEIGHT = 96;

interface EarningsCardProps {
  statistics: Statistics;
  selection: WeekSelection;
}

export function EarningsCard({ statistics, selection }: EarningsCardProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const formatCents = useMoneyFormatter();
  const { weeks, totals } = statistics;
  const setRateButton = (
    <Button
      variant="tinted"
      icon="cash"
      label={t('pay.rates.setRate')}
      onPress={() => navigation.navigate('Rates')}
    />
  );

  if (totals.amountCents === null) {
    return (
      <Card>
        <CardHeading title={t('statistics.earnings.title')} />
        <Text>{t('statistics.earnings.noRateBody')}</Text>
        {setRateButton}
      </Card>
    );
  }

  return (
    <Card>
      <CardHeading
        title={t('statistics.earnings.title')}
        summary={{
          figure: formatCents(totals.amountCents),
          caption: t('statistics.earnings.total'),
        }}
      />
      <WeekChart
        label={t('statistics.earnings.chart')}
        tone="success"
        height={PLOT_HEIGHT}
        weeks={weeks}
        selection={selection}
        formatValue={({ amountCents }) =>
          amountCents === null ? t('statistics.earnings.noRate') : formatCents(amountCents)
        }
        renderPlot={(size) => (
          <EarningsPlot
            {...size}
            values={weeks.map((week) => week.amountCents ?? 0)}
            selectedIndex={selection.index}
          />
        )}
      />
      {totals.unratedMinutes > 0 && (
        <>
          <Text variant="caption" weight="medium" tone="warning">
            {t('statistics.earnings.unrated', { duration: formatDuration(totals.unratedMinutes) })}
          </Text>
          {setRateButton}
        </>
      )}
    </Card>
  );
}
