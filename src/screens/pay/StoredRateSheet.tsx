import type { ReactElement } from 'react';

import { useToast } from '@/components';
import type { RateChange } from '@/domain/rates';
import type { Site } from '@/domain/site';
import { useChangeDefaultRate, useChangeSiteRate } from '@/hooks/rates';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';

import { RateSheet } from './RateSheet';

export interface StoredRateSheetProps {
  visible: boolean;
  /** Null edits the default rate. */
  site: Site | null;
  onClose: () => void;
}

/** Edits a rate and stores it at once. */
export function StoredRateSheet({ visible, site, onClose }: StoredRateSheetProps): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const { defaultRateCents } = useSettings();
  const changeDefaultRate = useChangeDefaultRate();
  const changeSiteRate = useChangeSiteRate();

  function onSuccess(): void {
    onClose();
    showToast({ message: t('pay.rates.saved') });
  }

  function saveRate(change: RateChange): void {
    if (site) changeSiteRate.mutate({ ...change, siteId: site.id }, { onSuccess });
    else changeDefaultRate.mutate(change, { onSuccess });
  }

  return (
    <RateSheet
      visible={visible}
      title={site ? site.name : t('pay.rates.defaultRate')}
      owner={site ? 'site' : 'default'}
      storedRateCents={site ? site.rateCents : defaultRateCents}
      submitLabel={t('pay.rates.save')}
      isSaving={changeDefaultRate.isPending || changeSiteRate.isPending}
      onSubmit={saveRate}
      onClose={onClose}
    />
  );
}
