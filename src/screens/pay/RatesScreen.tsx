import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import {
  ListGroup,
  ListGroupItem,
  ListRow,
  SectionHeading,
  Stack,
  StackPage,
  usePageListProps,
} from '@/components';
import { useSettings } from '@/hooks/settings';
import { useSites } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { CurrencyRow } from './CurrencyRow';
import { DefaultRateCard } from './DefaultRateCard';
import { SiteRateRow } from './SiteRateRow';
import { StoredRateSheet } from './StoredRateSheet';

export function RatesScreen({ navigation }: StackScreenProps<'Rates'>): ReactElement {
  const { t } = useLocalization();
  const listProps = usePageListProps();
  const settings = useSettings();
  const sites = useSites();
  // Two states, so that the sheet keeps its content while it closes.
  const [editedSiteId, setEditedSiteId] = useState<string | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function editRate(siteId: string | null): void {
    setEditedSiteId(siteId);
    setIsSheetOpen(true);
  }

  return (
    <StackPage title={t('pay.rates.title')} onBack={navigation.goBack} scrollable={false}>
      <FlatList
        {...listProps}
        data={sites}
        ListHeaderComponent={
          <Stack>
            <DefaultRateCard onEdit={() => editRate(null)} />
            <ListGroup>
              <CurrencyRow />
            </ListGroup>
            <SectionHeading
              title={t('pay.rates.sites')}
              value={sites.length > 0 ? t('pay.rateSheet.rate') : undefined}
            />
          </Stack>
        }
        ListEmptyComponent={
          <ListGroup>
            <ListRow
              icon="add"
              title={t('pay.rates.noSites')}
              subtitle={t('pay.rates.noSitesBody')}
              onPress={() => navigation.navigate('SiteEditor')}
            />
          </ListGroup>
        }
        renderItem={({ item: site, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === sites.length - 1}>
            <SiteRateRow site={site} settings={settings} onPress={() => editRate(site.id)} />
          </ListGroupItem>
        )}
      />
      <StoredRateSheet
        visible={isSheetOpen}
        site={sites.find((site) => site.id === editedSiteId) ?? null}
        onClose={() => setIsSheetOpen(false)}
      />
    </StackPage>
  );
}
