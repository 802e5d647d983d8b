import type { ReactElement } from 'react';

import { Button, Stack, Text } from '@/components';
import type { Product } from '@/domain/billing';
import type { Checkout } from '@/hooks/billing';
import { useLocalization } from '@/locales/LocalizationContext';
import type { Translate } from '@/locales/translate';

import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLinks } from './PaywallLinks';

interface CheckoutActionsProps {
  checkout: Checkout;
  /** Undefined until the prices have loaded. */
  product: Product | undefined;
  /** Set when loading the prices failed. */
  onRetry?: () => void;
}

function describeRenewal({ trial, displayPrice, period }: Product, t: Translate): string {
  const params = { price: displayPrice, interval: t(`billing.${period}.interval`) };
  return t(trial ? 'billing.renewalAfterTrial' : 'billing.renewal', params);
}

export function CheckoutActions({
  checkout,
  product,
  onRetry,
}: CheckoutActionsProps): ReactElement {
  const { t } = useLocalization();
  const trial = product?.trial;
  return (
    <Stack gap="none">
      <Stack>
        <CheckoutNotice checkout={checkout} />
        {onRetry ? (
          <Button size="large" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        ) : (
          <Button
            size="large"
            label={
              trial
                ? t(`billing.startTrial.${trial.unit}`, { count: trial.count })
                : t('billing.subscribe')
            }
            loading={checkout.isPurchasing}
            disabled={!product || checkout.isRestoring || checkout.outcome === 'pending'}
            onPress={() => product && checkout.purchaseProduct(product.id)}
          />
        )}
        <Text variant="caption" tone="secondary" align="center">
          {product ? describeRenewal(product, t) : t('billing.staysFree')}
        </Text>
      </Stack>
      <PaywallLinks checkout={checkout} />
    </Stack>
  );
}
