import type { ReactElement } from 'react';

import { useLocalization } from '@/locales/LocalizationContext';

import { Badge } from './Badge';

/** Marks a control that is locked without Pro. */
export function ProBadge(): ReactElement {
  const { t } = useLocalization();
  return <Badge tone="primary" icon="lock-closed" label={t('billing.pro')} />;
}
