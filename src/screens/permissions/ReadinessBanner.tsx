import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { listPermissionProblems, type PermissionStatus } from '@/domain/permissions';
import { useIsDetectionInUse } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';

/** States whether reminders can work now. */
export function ReadinessBanner({ status }: { status: PermissionStatus }): ReactElement {
  const { t } = useLocalization();
  const isDetectionInUse = useIsDetectionInUse();
  const problemCount = listPermissionProblems(status).length;
  if (problemCount > 0) {
    return (
      <Banner
        tone="warning"
        title={t('permissions.remindersOff')}
        body={t('permissions.summary.blockedBody', { count: problemCount })}
      />
    );
  }

  const key = isDetectionInUse ? 'ready' : 'noSites';
  return (
    <Banner
      tone={isDetectionInUse ? 'success' : 'info'}
      title={t(`permissions.summary.${key}Title`)}
      body={t(`permissions.summary.${key}Body`)}
    />
  );
}
