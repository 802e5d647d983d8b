import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Stack, Text } from '@/components';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { useIsShortWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

interface TotalsCardProps {
  label: string;
  minutes: number;
  /** Formatted money. Without it, the duration is the main figure. */
  amount?: string | null;
  /** Shows a warning, because the details may be scrolled out of view. */
  omitsTime?: boolean;
}

export function TotalsCard({ label, minutes, amount, omitsTime }: TotalsCardProps): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const isCompact = useIsShortWindow();
  const duration = formatDuration(minutes);
  const decimalHours = t('common.hours', { hours: formatDecimalHours(minutes) });
  return (
    <Card tone="primary" gap="xs" style={styles.card}>
      <Row
        accessible
        wrap
        role="group"
        aria-label={[label, formatMinutes(minutes), amount].filter(Boolean).join(', ')}
        justify="space-between"
        style={styles.row}
      >
        <Stack gap="none">
          <Text weight="semibold">{label}</Text>
          {!isCompact && (
            <Text tabular variant="caption" tone="secondary">
              {amount ? `${duration} · ${decimalHours}` : decimalHours}
            </Text>
          )}
        </Stack>
        <Text tabular variant={amount || isCompact ? 'heading' : 'figure'}>
          {amount ?? duration}
        </Text>
      </Row>
      {omitsTime && (
        <Row gap="xs">
          <Icon name="warning" tone="warning" size={14} />
          <Text variant="caption" weight="medium" tone="warning">
            {t('documents.options.omitsTime')}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { rowGap: 0 },
});
