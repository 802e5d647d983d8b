import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Stack, Text } from '@/components';
import type { Product } from '@/domain/billing';
import type { Checkout } from '@/hooks/billing';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLinks } from './PaywallLinks';

interface CheckoutActionsProps {
  checkout: Checkout;
  /** Undefined until the prices have loaded. */
  product: Product | undefined;
  /** Set when loading the prices failed. */
  onRetry?: () => void;
}

/** Wraps between its sentences before it wraps inside one. */
function RenewalTerms({ product }: Pick<CheckoutActionsProps, 'product'>): ReactElement {
  const { t } = useLocalization();
  const priceKey = product?.trial ? 'priceAfterTrial' : 'price';
  const sentences = product
    ? [
        t(`billing.${product.period}.${priceKey}`, { price: product.displayPrice }),
        t('billing.renewal'),
      ]
    : [t('billing.staysFree')];
  return (
    <View accessible style={styles.renewalTerms}>
      {sentences.map((sentence) => (
        <Text key={sentence} variant="caption" tone="secondary" align="center">
          {sentence}
        </Text>
      ))}
    </View>
  );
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
        <RenewalTerms product={product} />
      </Stack>
      <PaywallLinks checkout={checkout} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  renewalTerms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
