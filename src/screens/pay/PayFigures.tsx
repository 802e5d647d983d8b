import type { ReactElement } from 'react';

import { Row, Stack, type StackProps, Text, type TextTone } from '@/components';
import { formatDuration } from '@/domain/duration';
import type { EarningsTotals } from '@/domain/earnings';
import { useMoneyFormatter } from '@/hooks/earnings';
import { useLocalization } from '@/locales/LocalizationContext';

interface FigureProps {
  label: string;
  value: string;
  align: StackProps['align'];
  tone?: TextTone;
}

type PayFiguresProps = Pick<EarningsTotals, 'regularMinutes' | 'overtimeMinutes' | 'amountCents'>;

function Figure({ label, value, align, tone }: FigureProps): ReactElement {
  return (
    <Stack accessible gap="none" align={align}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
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
}: PayFiguresProps): ReactElement {
  const { t } = useLocalization();
  const formatCents = useMoneyFormatter();
  return (
    <Row wrap justify="space-between">
      <Figure
        align="flex-start"
        label={t('pay.earnings.regular')}
        value={formatDuration(regularMinutes)}
      />
      <Figure
        align="center"
        label={t('pay.earnings.overtime')}
        value={formatDuration(overtimeMinutes)}
      />
      <Figure
        align="flex-end"
        label={t('pay.earnings.amount')}
        value={amountCents === null ? t('pay.rates.setRate') : formatCents(amountCents)}
        tone={amountCents === null ? 'primary' : 'default'}
      />
    </Row>
  );
}
