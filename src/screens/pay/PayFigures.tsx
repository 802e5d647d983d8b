import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ColorDot, Row, Stack, type StackProps, Text, type TextTone } from '@/components';
import { formatDuration } from '@/domain/duration';
import type { EarningsTotals } from '@/domain/earnings';
import { useMoneyFormatter } from '@/hooks/earnings';
import { useLocalization } from '@/locales/LocalizationContext';

/** Above this font scale the figures wrap, so all of them align to the left. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

interface FigureProps {
  label: string;
  value: string;
  align: StackProps['align'];
  tone?: TextTone;
  legendColor?: string;
}

interface PayFiguresProps extends Pick<
  EarningsTotals,
  'regularMinutes' | 'overtimeMinutes' | 'amountCents'
> {
  /** Makes the labels the legend of a chart. */
  legendColors?: { regular: string; overtime: string };
}

function Figure({ label, value, align, tone, legendColor }: FigureProps): ReactElement {
  return (
    <Stack accessible gap="none" align={align} style={styles.figure}>
      <Row gap="xs">
        {legendColor && <ColorDot color={legendColor} />}
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      </Row>
      <Text tabular variant="headline" tone={tone}>
        {value}
      </Text>
    </Stack>
  );
}

export function PayFigures({
  regularMinutes,
  overtimeMinutes,
  amountCents,
  legendColors,
}: PayFiguresProps): ReactElement {
  const { t } = useLocalization();
  const formatCents = useMoneyFormatter();
  const isSingleRow = useWindowDimensions().fontScale <= MAX_SINGLE_ROW_FONT_SCALE;
  return (
    <Row wrap justify="space-between">
      <Figure
        align="flex-start"
        label={t('pay.earnings.regular')}
        value={formatDuration(regularMinutes)}
        legendColor={legendColors?.regular}
      />
      <Figure
        align={isSingleRow ? 'center' : 'flex-start'}
        label={t('pay.earnings.overtime')}
        value={formatDuration(overtimeMinutes)}
        legendColor={legendColors?.overtime}
      />
      <Figure
        align={isSingleRow ? 'flex-end' : 'flex-start'}
        label={t('pay.earnings.amount')}
        value={amountCents === null ? t('pay.rates.setRate') : formatCents(amountCents)}
        tone={amountCents === null ? 'primary' : 'default'}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps a figure at its edge when large text wraps it onto a row of its own.
  figure: { flexGrow: 1 },
});
