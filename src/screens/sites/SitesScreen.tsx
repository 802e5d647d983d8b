import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState, IconButton, TabPage, usePageListProps } from '@/components';
import { getDetectionStatus } from '@/domain/site';
import { matchesSiteSearch, MIN_SEARCHABLE_SITE_COUNT } from '@/domain/siteNames';
import { usePermissionProblems, usePermissionStatus } from '@/hooks/permissions';
import { useSiteSummaries } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';
import type { TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { SiteCard } from './SiteCard';
import { SiteSearchField } from './SiteSearchField';
import { RemindersOffCard } from '../permissions/RemindersOffCard';

export function SitesScreen({ navigation }: TabScreenProps<'Sites'>): ReactElement {
  const { t } = useLocalization();
  const listProps = usePageListProps();
  const summaries = useSiteSummaries();
  const isStatusKnown = usePermissionStatus().data !== undefined;
  const hasPermissions = usePermissionProblems().length === 0;
  const [query, setQuery] = useState('');

  function openEditor(siteId?: string): void {
    navigation.navigate('SiteEditor', { siteId });
  }

  if (summaries.length === 0) {
    return (
      <TabPage title={t('common.tabs.sites')}>
        <EmptyState
          icon="location"
          title={t('sites.list.emptyTitle')}
          message={t('sites.list.emptyBody')}
          action={{ label: t('sites.list.add'), icon: 'add', size: 'large', onPress: openEditor }}
        />
      </TabPage>
    );
  }

  const enabledCount = summaries.filter(({ site }) => site.detectEnabled).length;
  const isSearchable = summaries.length >= MIN_SEARCHABLE_SITE_COUNT || query !== '';
  const matches = summaries.filter(({ site }) => matchesSiteSearch(site, query));
  const hasHeader = isSearchable || (enabledCount > 0 && !hasPermissions);

  return (
    <TabPage
      scrollable={false}
      title={t('common.tabs.sites')}
      subtitle={t('sites.list.subtitle', {
        activeCount: hasPermissions ? enabledCount : 0,
        siteCount: summaries.length,
      })}
      action={
        <IconButton variant="filled" icon="add" label={t('sites.list.add')} onPress={openEditor} />
      }
    >
      <FlatList
        {...listProps}
        data={matches}
        keyExtractor={({ site }) => site.id}
        ListHeaderComponentStyle={hasHeader && styles.header}
        ListHeaderComponent={
          <>
            <RemindersOffCard />
            {isSearchable && (
              <SiteSearchField query={query} onChange={setQuery} hasMatches={matches.length > 0} />
            )}
          </>
        }
        renderItem={({ item }) => (
          <SiteCard
            {...item}
            status={isStatusKnown ? getDetectionStatus(item.site, hasPermissions) : null}
            onPress={() => openEditor(item.site.id)}
          />
        )}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
