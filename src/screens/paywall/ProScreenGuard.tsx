import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState, StackPage } from '@/components';
import { useIsPro } from '@/hooks/pro';
import { useLocalization } from '@/locales/LocalizationContext';

/** Hides a Pro screen when the subscription ends while it is open. */
export function ProScreenGuard({ children }: { children: ReactElement }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  if (useIsPro()) return children;
  return (
    <StackPage title={t('billing.productName')} onBack={navigation.goBack}>
      <EmptyState
        icon="lock-closed"
        title={t('billing.locked.title')}
        message={t('billing.locked.body')}
        action={{
          label: t('billing.locked.action'),
          onPress: () => navigation.navigate('Paywall'),
        }}
      />
    </StackPage>
  );
}
