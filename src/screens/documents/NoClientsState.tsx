import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ColorDot, EmptyState, ListGroup, ListRow, Stack } from '@/components';
import { useSiteOptions } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';

const MAX_SUGGESTED_SITES = 5;

export function NoClientsState(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const siteOptions = useSiteOptions().slice(0, MAX_SUGGESTED_SITES);
  const addSiteAction = {
    label: t('documents.invoice.addSite'),
    onPress: () => navigation.navigate('SiteEditor'),
  };
  return (
    <Stack gap="none">
      <EmptyState
        icon="briefcase"
        title={t('documents.invoice.noClientsTitle')}
        message={t('documents.invoice.noClientsBody')}
        action={siteOptions.length === 0 ? addSiteAction : undefined}
      />
      {siteOptions.length > 0 && (
        <ListGroup>
          {siteOptions.map(({ site }) => (
            <ListRow
              key={site.id}
              leading={<ColorDot color={site.color} />}
              title={site.name}
              value={t('documents.invoice.addClient')}
              onPress={() => navigation.navigate('SiteEditor', { siteId: site.id })}
            />
          ))}
        </ListGroup>
      )}
    </Stack>
  );
}
