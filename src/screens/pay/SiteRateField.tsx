import { type ReactElement, useState } from 'react';

import { ListRow, ProBadge } from '@/components';
import type { RateChange } from '@/domain/rates';
import { useProGate } from '@/hooks/pro';
import { useSiteRate } from '@/hooks/rates';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';

import { RateSheet } from './RateSheet';
import { describeSiteRate } from './rateText';

export interface SiteRateFieldProps {
  /** Null for a site that is not stored yet. */
  siteId: string | null;
  /** Null while the rate is unchanged. The enclosing form stores it with `writeSiteRate`. */
  value: RateChange | null;
  onChange: (change: RateChange) => void;
}

/** The Site Editor's row for the site's own hourly rate. */
export function SiteRateField({ siteId, value, onChange }: SiteRateFieldProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { isPro, runWithPro } = useProGate();
  const settings = useSettings();
  const storedRateCents = useSiteRate(siteId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rateCents = value ? value.rateCents : storedRateCents;

  return (
    <>
      <ListRow
        icon="cash"
        tone="success"
        title={t('pay.rates.siteRate')}
        value={isPro ? describeSiteRate(rateCents, settings, localization) : undefined}
        trailing={!isPro && <ProBadge />}
        onPress={() => runWithPro(() => setIsSheetOpen(true))}
      />
      <RateSheet
        visible={isSheetOpen && isPro}
        title={t('pay.rates.siteRateTitle')}
        owner="site"
        storedRateCents={storedRateCents}
        draft={value}
        submitLabel={t('common.done')}
        onSubmit={(change) => {
          onChange(change);
          setIsSheetOpen(false);
        }}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
