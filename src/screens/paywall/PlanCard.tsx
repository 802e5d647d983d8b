import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Icon, Row, Stack, Text } from '@/components';
import type { Product } from '@/domain/billing';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing, useTheme } from '@/theme';

export const PLAN_CARD_HEIGHT = 77;

interface PlanCardProps {
  product: Product;
  savingsPercent: number | null;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  product,
  savingsPercent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { period, displayPrice, trial } = product;
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      tone={isSelected ? 'primary' : undefined}
      onPress={onSelect}
      style={[styles.card, { borderColor: isSelected ? colors.primary : colors.card }]}
    >
      <Row gap="md">
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? 'primary' : 'secondary'}
          size={26}
        />
        <Stack flex gap="none">
          <Row wrap style={styles.name}>
            <Text variant="headline">{t(`billing.${period}.name`)}</Text>
            {savingsPercent !== null && (
              <Badge tone="success" label={t('billing.savings', { percent: savingsPercent })} />
            )}
          </Row>
          {trial && (
            <Text variant="caption" tone="secondary">
              {t(`billing.trial.${trial.unit}`, { count: trial.count })}
            </Text>
          )}
        </Stack>
        <Stack gap="none" align="flex-end" style={styles.price}>
          <Text variant="headline">{displayPrice}</Text>
          <Text variant="caption" tone="secondary">
            {t(`billing.${period}.interval`)}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PLAN_CARD_HEIGHT,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
  },
  name: { rowGap: 0 },
  price: { maxWidth: '45%' },
});
