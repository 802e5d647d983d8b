import { type ReactElement, useMemo } from 'react';
import { SectionList, type SectionListRenderItemInfo } from 'react-native';

import { ListGroupItem, SectionHeading, usePageListProps } from '@/components';
import { isSameYear } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import type { TimeEntry } from '@/domain/entry';
import type { EntryDay } from '@/domain/entryList';
import type { WithSite } from '@/domain/site';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

import { EntryRow } from './EntryRow';

interface EntryListProps {
  days: EntryDay[];
  emptyState: ReactElement;
  onEndReached: () => void;
}

function renderEntry({
  item,
  index,
  section,
}: SectionListRenderItemInfo<WithSite<TimeEntry>, EntryDay>): ReactElement {
  return (
    <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
      <EntryRow entry={item} />
    </ListGroupItem>
  );
}

export function EntryList({ days, emptyState, onEndReached }: EntryListProps): ReactElement {
  const { formatDate } = useLocalization();
  const { contentContainerStyle, ...listProps } = usePageListProps();
  const today = useToday();
  const sections = useMemo(
    () => days.map((day) => ({ ...day, key: day.date, data: day.entries })),
    [days],
  );
  return (
    <SectionList
      {...listProps}
      stickySectionHeadersEnabled
      contentContainerStyle={[contentContainerStyle, { paddingTop: 0 }]}
      sections={sections}
      keyExtractor={(entry) => entry.id}
      renderItem={renderEntry}
      renderSectionHeader={({ section: { date, minutes } }) => (
        <SectionHeading
          inList
          title={formatDate(date, isSameYear(date, today) ? 'heading' : 'shortWithYear')}
          // 0:00 above a running or unconfirmed entry would contradict the row's duration.
          value={minutes > 0 ? formatDuration(minutes) : undefined}
        />
      )}
      ListEmptyComponent={emptyState}
      initialNumToRender={24}
      onEndReached={onEndReached}
    />
  );
}
