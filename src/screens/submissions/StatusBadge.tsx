import type { ReactElement } from 'react';

import { Badge, type IconName } from '@/components';
import type { RecordStatus } from '@/domain/crew/history';
import { useIsQueueStalled } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';
import type { Tone } from '@/theme';

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_STYLES = {
  sending: { tone: 'info', icon: 'cloud-upload' },
  waiting: { tone: 'neutral', icon: 'cloud-offline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  pending: { tone: 'warning', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
} as const;

export function useStatusAppearance(status: RecordStatus): StatusAppearance {
  const { t } = useLocalization();
  const isQueueStalled = useIsQueueStalled();
  const shownStatus = status === 'waiting' && !isQueueStalled ? 'sending' : status;
  return { ...STATUS_STYLES[shownStatus], label: t(`submissions.status.${shownStatus}`) };
}

export function StatusBadge({ status }: { status: RecordStatus }): ReactElement {
  return <Badge {...useStatusAppearance(status)} />;
}
