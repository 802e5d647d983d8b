import type { ReactElement } from 'react';

import { ListRow } from '@/components';
import type { Settings } from '@/domain/settings';
import type { Site } from '@/domain/site';
import { useLocalization } from '@/locales/LocalizationContext';

interface SiteRateRowProps {
  site: Site;
  settings: Settings;
  onPress: () => void;
}

export function SiteRateRow({ site, settings, onPress }: SiteRateRowProps): ReactElement {
  const { t, formatMoney } = useLocalization();
  const rateCents = site.rateCents ?? settings.defaultRateCents;
  const sourceKey = site.rateCents === null ? 'pay.rates.defaultRate' : 'pay.rates.ownRate';
  return (
    <ListRow
      stripeColor={site.color}
      title={site.name}
      subtitle={t(rateCents === null ? 'pay.rates.noRate' : sourceKey)}
      figure={rateCents === null ? undefined : formatMoney(rateCents, settings.currency)}
      onPress={onPress}
    />
  );
}
