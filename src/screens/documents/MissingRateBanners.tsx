import type { ReactElement } from 'react';

import { Banner } from '@/components';
import type { SiteTotal } from '@/domain/periodTotals';
import type { Site } from '@/domain/site';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';

import { StoredRateSheet } from '../pay/StoredRateSheet';
import { useSheetRequest } from '../today/useSheetRequest';

export function MissingRateBanners({ siteTotals }: { siteTotals: SiteTotal[] }): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const rateSheet = useSheetRequest<Site | null>();
  return (
    <>
      {siteTotals.map(({ site, minutes }) => (
        <Banner
          key={site?.id}
          tone="danger"
          title={t('documents.invoice.unratedTitle')}
          body={t('documents.invoice.unratedBody', {
            duration: formatMinutes(minutes),
            site: getSiteName(site, t),
          })}
          action={{ label: t('pay.rates.setRate'), onPress: () => rateSheet.open(site) }}
        />
      ))}
      {rateSheet.request && (
        <StoredRateSheet
          visible={rateSheet.isVisible}
          site={rateSheet.request}
          onClose={rateSheet.close}
        />
      )}
    </>
  );
}
