import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Button, Stack, StackPage } from '@/components';
import { useOpenSubscriptionPage } from '@/hooks/billing';
import { useLocalization } from '@/locales/LocalizationContext';

import { PaywallLinks } from './PaywallLinks';
import { ProFeatures, ProHeading } from './ProOverview';

export function SubscriberPage(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const openSubscriptionPage = useOpenSubscriptionPage();
  const footer = (
    <Stack gap="xs">
      <Button
        icon="open-outline"
        label={t('billing.subscribed.manage')}
        onPress={openSubscriptionPage.mutate}
      />
      <PaywallLinks />
    </Stack>
  );
  return (
    <StackPage onClose={navigation.goBack} footer={footer}>
      <ProHeading title={t('billing.subscribed.headline')} />
      <Banner
        tone="success"
        title={t('billing.subscribed.status')}
        body={t('billing.subscribed.manageBody')}
      />
      <ProFeatures />
    </StackPage>
  );
}
