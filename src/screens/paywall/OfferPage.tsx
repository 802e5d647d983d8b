import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { playHaptic, StackPage, useToast } from '@/components';
import { type Checkout, useCheckout, useProducts } from '@/hooks/billing';
import { useIsPro } from '@/hooks/pro';
import { useLocalization } from '@/locales/LocalizationContext';

import { CheckoutActions } from './CheckoutActions';
import { hasCheckoutNotice } from './CheckoutNotice';
import { PlanList } from './PlanList';
import { ProFeatures, ProHeading } from './ProOverview';

/** The safe-area height, at the default text size, at which a part fits along with both plans. */
const MIN_HEIGHTS = { icon: 760, heading: 684, footer: 540 };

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
  const insets = useSafeAreaInsets();
  const products = useProducts();
  const checkout = useCheckout();
  const [selectedId, setSelectedId] = useState<string>();
  useCloseOnActivation(checkout);

  const product = products.data?.find(({ id }) => id === selectedId) ?? products.data?.[0];
  const availableHeight = (height - insets.top - insets.bottom) / fontScale;
  const plans = <PlanList products={products} selectedId={product?.id} onSelect={setSelectedId} />;
  const actions = (
    <CheckoutActions
      checkout={checkout}
      product={product}
      onRetry={products.isError ? products.refetch : undefined}
    />
  );

  const hasFooter = availableHeight >= MIN_HEIGHTS.footer;
  // On a short screen the footer would cover a plan that follows the features.
  const arePlansFirst = availableHeight < MIN_HEIGHTS.heading;
  // A notice in the footer takes the height of the heading.
  const hasHeading = !arePlansFirst && !hasCheckoutNotice(checkout);

  return (
    <StackPage
      title={hasHeading ? undefined : t('billing.productName')}
      onClose={navigation.goBack}
      footer={hasFooter && actions}
    >
      {hasHeading && (
        <ProHeading title={t('billing.headline')} hasIcon={availableHeight >= MIN_HEIGHTS.icon} />
      )}
      {arePlansFirst && plans}
      <ProFeatures />
      {!arePlansFirst && plans}
      {!hasFooter && actions}
    </StackPage>
  );
}
