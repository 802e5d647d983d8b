import type { ReactElement } from 'react';

import { ListGroup, ListRow, Text } from '@/components';
import {
  getNextPayPeriod,
  getPayPeriod,
  getPreviousPayPeriod,
  type PayPeriodRule,
} from '@/domain/payPeriod';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

/** The previous, current and next period that `rule` results in. */
export function PeriodPreview({ rule }: { rule: PayPeriodRule }): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const currentPeriod = getPayPeriod(rule, useToday());
  const periods = [
    ['previous', getPreviousPayPeriod(rule, currentPeriod)],
    ['current', currentPeriod],
    ['next', getNextPayPeriod(rule, currentPeriod)],
  ] as const;
  return (
    <ListGroup title={t('period.settings.preview')}>
      {periods.map(([name, range]) => (
        <ListRow
          key={name}
          title={t(`period.settings.${name}`)}
          trailing={
            <Text
              variant="caption"
              weight={name === 'current' ? 'semibold' : 'regular'}
              tone={name === 'current' ? 'primary' : 'secondary'}
            >
              {formatDateRange(range, 'monthDayYear')}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
