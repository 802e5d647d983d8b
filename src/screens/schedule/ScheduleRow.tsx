import type { ReactElement } from 'react';

import { ListRow, ProBadge } from '@/components';
import { useProGate } from '@/hooks/pro';
import { useLocalization } from '@/locales/LocalizationContext';

/** Today's link to the Schedule screen. */
export function ScheduleRow(): ReactElement {
  const { t } = useLocalization();
  const { isPro, navigateWithPro } = useProGate();
  return (
    <ListRow
      icon="calendar-number"
      tone="warning"
      title={t('today.links.schedule')}
      trailing={!isPro && <ProBadge />}
      onPress={() => navigateWithPro('Schedule')}
    />
  );
}
