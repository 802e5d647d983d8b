import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { playHaptic, StackPage, useToast } from '@/components';
import { type Checkout, useCheckout, useProducts } from '@/hooks/billing';
import { useIsPro } from '@/hooks/pro';
import { useLocalization } from '@/locales/LocalizationContext';

import { CheckoutActions } from './CheckoutActions';
import { PlanList } from './PlanList';
import { ProFeatures, ProHeading } from './ProOverview';

/** Window heights at the default text size. */
const MIN_HEIGHT_FOR_HEADING = 780;
const MIN_HEIGHT_FOR_FOOTER = 560;

/** Closes the paywall once Pro is active, whether by purchase, restore or a store event. */
function useCloseOnActivation({ outcome, isPurchasing, isRestoring }: Checkout): void {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isActivated = useIsPro() && isFocused && !isPurchasing && !isRestoring;

  const closePaywall = useEffectEvent(() => {
    const cause = outcome === 'restored' || outcome === 'alreadySubscribed' ? outcome : 'purchased';
    void playHaptic('success');
    navigation.goBack();
    showToast({ message: t(`billing.activated.${cause}`) });
  });
  useEffect(() => {
    if (isActivated) closePaywall();
  }, [isActivated]);
}

export function OfferPage(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();
  const products = useProducts();
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<string>();
  useCloseOnActivation(checkout);

  const product = products.data?.find(({ id }) => id === selectedId) ?? products.data?.[0];
  const plans = <PlanList products={products} selectedId={product?.id} onSelect={setSelectedId} />;
  const actions = (
    <CheckoutActions
      checkout={checkout}
      product={product}
      onRetry={products.isError ? products.refetch : undefined}
    />
  );

  if (height / fontScale >= MIN_HEIGHT_FOR_HEADING) {
    return (
      <StackPage onClose={navigation.goBack} footer={actions}>
        <ProHeading title={t('billing.headline')} />
        <ProFeatures />
        {plans}
      </StackPage>
    );
  }

  // On a short screen the plans come first, so that both prices are visible with the button.
  const hasFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER;
  return (
    <StackPage
      title={t('billing.productName')}
      onClose={navigation.goBack}
      footer={hasFooter && actions}
    >
      {plans}
      <ProFeatures />
      {!hasFooter && actions}
    </StackPage>
  );
}
