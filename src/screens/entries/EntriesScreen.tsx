import type { ReactElement } from 'react';

import { Button, EmptyState, IconButton, TabPage } from '@/components';
import { formatDuration } from '@/domain/duration';
import type { EntryFilter } from '@/domain/entryList';
import { useEntryDays, useEntrySummary } from '@/hooks/entries';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import type { TabScreenProps } from '@/navigation/routes';

import { EntryFilters } from './EntryFilters';
import { EntryList } from './EntryList';

export function EntriesScreen({ navigation, route }: TabScreenProps<'Entries'>): ReactElement {
  const { t } = useLocalization();
  const filter: EntryFilter = route.params ?? {};
  const { days, loadNextPage } = useEntryDays(filter);
  const summary = useEntrySummary(filter);
  const today = useToday();
  const isFutureRange = filter.range !== undefined && filter.range.start > today;
  const isFiltered = filter.siteId !== undefined || filter.range !== undefined;
  const hasNoEntries = days.length === 0 && !isFiltered;
  const subtitle = t(filter.range ? 'entries.list.rangeSummary' : 'entries.list.periodSummary', {
    duration: formatDuration(summary.minutes),
    count: summary.entryCount,
  });

  function addEntry(): void {
    navigation.navigate('EntryEditor', { date: filter.range?.end, siteId: filter.siteId });
  }

  const emptyState = hasNoEntries ? (
    <EmptyState
      icon="list"
      title={t('entries.list.emptyTitle')}
      message={t('entries.list.emptyBody')}
      action={{ label: t('entries.list.addFirst'), icon: 'add', onPress: addEntry }}
    />
  ) : (
    <EmptyState
      icon="funnel"
      title={t('entries.list.noMatchTitle')}
      message={t('entries.list.noMatchBody')}
      action={
        isFutureRange
          ? undefined
          : { label: t('entries.list.addHours'), icon: 'add', onPress: addEntry }
      }
    >
      <Button
        variant="plain"
        label={t('entries.list.clearFilters')}
        onPress={() => navigation.setParams({ siteId: undefined, range: undefined })}
      />
    </EmptyState>
  );

  return (
    <TabPage
      scrollable={false}
      title={t('common.tabs.entries')}
      subtitle={subtitle}
      action={
        <IconButton
          icon="add"
          variant={days.length > 0 ? 'filled' : 'tinted'}
          label={t('entries.list.add')}
          onPress={addEntry}
        />
      }
    >
      {!hasNoEntries && (
        <EntryFilters
          filter={filter}
          site={summary.site}
          onChange={(changes) => navigation.setParams(changes)}
        />
      )}
      {/* The key scrolls the list back to the top when the filter changes. */}
      <EntryList
        key={JSON.stringify(filter)}
        days={days}
        emptyState={emptyState}
        onEndReached={loadNextPage}
      />
    </TabPage>
  );
}
