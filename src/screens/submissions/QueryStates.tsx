import type { ReactElement } from 'react';

import { Banner, ErrorState } from '@/components';
import { useManualRefresh } from '@/hooks/serverData';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';

interface FailedQueryProps {
  query: { error: unknown; refetch: () => Promise<unknown> };
}

/** Replaces content that could not be loaded. */
export function QueryErrorState({ query }: FailedQueryProps): ReactElement {
  const localization = useLocalization();
  const { refreshing, onRefresh } = useManualRefresh(query.refetch);
  return (
    <ErrorState
      title={localization.t('submissions.loadFailed')}
      message={getErrorMessage(query.error, localization)}
      retrying={refreshing}
      onRetry={onRefresh}
    />
  );
}

/** Goes above content that was loaded earlier and could not be refreshed. */
export function StaleDataBanner({ query }: FailedQueryProps): ReactElement {
  const localization = useLocalization();
  const { refreshing, onRefresh } = useManualRefresh(query.refetch);
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline"
      title={localization.t('submissions.refreshFailed')}
      body={getErrorMessage(query.error, localization)}
      action={{ label: localization.t('common.retry'), loading: refreshing, onPress: onRefresh }}
    />
  );
}
