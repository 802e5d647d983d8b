import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, ProBadge } from '@/components';
import { useProGate } from '@/hooks/pro';
import { useLocalization } from '@/locales/LocalizationContext';

const PRO_ROWS = [
  { route: 'Rates', titleKey: 'pay.rates.title', icon: 'cash', tone: 'success' },
  { route: 'OvertimeRules', titleKey: 'pay.overtime.title', icon: 'flame', tone: 'warning' },
  { route: 'Branding', titleKey: 'settings.branding', icon: 'business', tone: 'info' },
] as const;

export function PaySection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { isPro, navigateWithPro } = useProGate();
  return (
    <ListGroup title={t('settings.sections.pay')}>
      {PRO_ROWS.map(({ route, titleKey, icon, tone }) => (
        <ListRow
          key={route}
          icon={icon}
          tone={tone}
          title={t(titleKey)}
          trailing={isPro ? undefined : <ProBadge />}
          onPress={() => navigateWithPro(route)}
        />
      ))}
      <ListRow
        icon="ribbon"
        title={t('billing.productName')}
        value={isPro ? t('settings.subscriptionActive') : undefined}
        onPress={() => navigation.navigate('Paywall')}
      />
    </ListGroup>
  );
}
