import type { ReactElement } from 'react';

import { Button, Card, Icon, IconTile, Row, Stack, Text } from '@/components';
import { useMoneyFormatter } from '@/hooks/earnings';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';

export function DefaultRateCard({ onEdit }: { onEdit: () => void }): ReactElement {
  const { t } = useLocalization();
  const { defaultRateCents } = useSettings();
  const formatCents = useMoneyFormatter();

  if (defaultRateCents === null) {
    return (
      <Card hero tone="success" gap="lg">
        <Stack gap="sm" align="center">
          <IconTile icon="cash" tone="success" variant="filled" size={56} />
          <Text variant="heading" align="center">
            {t('pay.rates.emptyTitle')}
          </Text>
          <Text tone="secondary" align="center">
            {t('pay.rates.emptyBody')}
          </Text>
        </Stack>
        <Button label={t('pay.rates.setDefault')} onPress={onEdit} />
      </Card>
    );
  }

  return (
    <Card hero tone="success" onPress={onEdit}>
      <Row>
        <Stack flex gap="xs">
          <Row>
            <Icon name="cash" tone="success" size={16} />
            <Text variant="caption" weight="semibold" tone="success">
              {t('pay.rates.defaultRate')}
            </Text>
          </Row>
          <Row wrap align="baseline">
            <Text variant="title">{formatCents(defaultRateCents)}</Text>
            <Text tone="secondary">{t('pay.rates.perHour')}</Text>
          </Row>
          <Text variant="caption" tone="secondary">
            {t('pay.rates.defaultRateBody')}
          </Text>
        </Stack>
        <IconTile icon="pencil" tone="success" size={40} />
      </Row>
    </Card>
  );
}
