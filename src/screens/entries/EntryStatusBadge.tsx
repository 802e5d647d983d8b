import type { ReactElement } from 'react';

import { Badge, type BadgeProps } from '@/components';
import type { EntryStatus } from '@/domain/entry';
import { useLocalization } from '@/locales/LocalizationContext';

const BADGE_STYLES: Record<EntryStatus, Omit<BadgeProps, 'label'>> = {
  running: { tone: 'success', icon: 'ellipse' },
  unconfirmed: { tone: 'warning', icon: 'alert-circle' },
  confirmed: { tone: 'success', icon: 'checkmark' },
  submitted: { tone: 'info', icon: 'lock-closed' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
};

export function EntryStatusBadge({ status }: { status: EntryStatus }): ReactElement {
  const { t } = useLocalization();
  return <Badge {...BADGE_STYLES[status]} label={t(`entries.statuses.${status}`)} />;
}
