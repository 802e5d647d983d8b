import type { ReactElement } from 'react';

import { ListRow, ProBadge } from '@/components';
import { useProGate } from '@/hooks/pro';
import { useLocalization } from '@/locales/LocalizationContext';

/** Today's link to the Statistics screen. */
export function StatisticsRow(): ReactElement {
  const { t } = useLocalization();
  const { isPro, navigateWithPro } = useProGate();
  return (
    <ListRow
      icon="bar-chart"
      tone="success"
      title={t('statistics.title')}
      trailing={!isPro && <ProBadge />}
      onPress={() => navigateWithPro('Statistics')}
    />
  );
}
