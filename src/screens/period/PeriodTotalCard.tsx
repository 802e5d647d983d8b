import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '@/components';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

interface PeriodTotalCardProps {
  minutes: number;
  children: ReactNode;
}

export function PeriodTotalCard({ minutes, children }: PeriodTotalCardProps): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const title = t('period.sheet.total');
  const hours = formatDecimalHours(minutes);
  return (
    <Card tone="primary" gap="sm" style={styles.card}>
      <Row
        accessible
        wrap
        role="group"
        aria-label={[title, formatMinutes(minutes), t('common.hours', { hours })].join(', ')}
        align="baseline"
      >
        <Text weight="semibold" style={styles.title}>
          {title}
        </Text>
        <Text tabular variant="figure">
          {formatDuration(minutes)}
        </Text>
        <Text tabular variant="caption" tone="secondary">
          {hours}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  title: { flexGrow: 1 },
});
