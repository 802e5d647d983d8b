import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import type { DateRange } from '@/domain/dates';
import type { SiteTotal } from '@/domain/periodTotals';
import type { Site } from '@/domain/site';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import type { StackScreenProps } from '@/navigation/routes';

interface UnassignedTimeLinksProps {
  siteTotals: SiteTotal[];
  range: DateRange;
}

/** Lists the time that belongs to no client, with a link to where it can be assigned. */
export function UnassignedTimeLinks({
  siteTotals,
  range,
}: UnassignedTimeLinksProps): ReactElement | null {
  const { t, formatMinutes } = useLocalization();
  const navigation = useNavigation<StackScreenProps<'Export'>['navigation']>();
  if (siteTotals.length === 0) return null;

  function openAssignment(site: Site | null): void {
    if (site?.deletedAt === null) navigation.navigate('SiteEditor', { siteId: site.id });
    else
      navigation.popTo('Tabs', { screen: 'Entries', params: { range, siteId: site?.id ?? null } });
  }

  return (
    <ListGroup title={t('documents.invoice.unassigned')}>
      {siteTotals.map(({ site, minutes }) => {
        const messageKey = site
          ? 'documents.invoice.withoutClient'
          : 'documents.invoice.withoutSite';
        return (
          <ListRow
            key={site?.id ?? 'noSite'}
            icon="warning"
            tone="warning"
            title={t(messageKey, { duration: formatMinutes(minutes), site: getSiteName(site, t) })}
            subtitle={t(`${messageKey}Hint`)}
            onPress={() => openAssignment(site)}
          />
        );
      })}
    </ListGroup>
  );
}
