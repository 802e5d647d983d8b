import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, ProBadge, Row, Text, Touchable } from '@/components';
import type { DateRange } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import { useEarnings } from '@/hooks/earnings';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { PayFigures } from './PayFigures';

/** The regular hours, overtime and earnings of `range`, as a row for the enclosing card. */
export function PeriodEarnings({ range }: { range: DateRange }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const totals = useEarnings(range);

  if (!totals) {
    return (
      <Touchable style={styles.control} onPress={() => navigation.navigate('Paywall')}>
        <Row wrap justify="space-between">
          <Text weight="medium" tone="secondary">
            {t('pay.earnings.locked')}
          </Text>
          <ProBadge />
        </Row>
      </Touchable>
    );
  }

  const { unratedMinutes, amountCents } = totals;
  const figures = <PayFigures {...totals} />;
  if (amountCents !== null && unratedMinutes === 0) return figures;

  return (
    <Touchable style={styles.control} onPress={() => navigation.navigate('Rates')}>
      {figures}
      {amountCents !== null && (
        <Row gap="xs">
          <Icon name="warning" tone="warning" size={14} />
          <Text variant="caption" weight="medium" tone="warning">
            {t('pay.earnings.unrated', { duration: formatDuration(unratedMinutes) })}{' '}
            <Text weight="semibold" tone="primary">
              {t('pay.rates.setRate')}
            </Text>
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center', gap: spacing.sm, marginVertical: -spacing.xs },
});
