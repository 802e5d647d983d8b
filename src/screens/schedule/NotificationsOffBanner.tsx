import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useFixPermissionProblem, usePermissionProblems } from '@/hooks/permissions';
import { useLocalization } from '@/locales/LocalizationContext';

/** Renders nothing when notifications are allowed. Shift reminders need no location access. */
export function NotificationsOffBanner(): ReactElement | null {
  const { t } = useLocalization();
  const problems = usePermissionProblems();
  const fixProblem = useFixPermissionProblem();
  if (!problems.includes('notificationsOff')) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off"
      title={t('schedule.notificationsOff.title')}
      action={{
        label: t('schedule.notificationsOff.action'),
        onPress: () => fixProblem.mutate('notificationsOff'),
      }}
    />
  );
}
