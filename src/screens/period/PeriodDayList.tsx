import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { DayRow, ListGroupItem, SectionHeading, Stack, usePageListProps } from '@/components';
import { sumMinutes } from '@/domain/countedTime';
import type { LocalDate } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import type { PeriodDay } from '@/domain/periodTotals';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing, useTheme } from '@/theme';
import { groupBy } from '@/utils/collections';

/** A full bar is at least 8 hours, so that a lone short day does not look like a full one. */
const MIN_FULL_BAR_MINUTES = 480;
/** In a longer period a day number alone is ambiguous, so the days are grouped by month. */
const MAX_UNGROUPED_DAY_COUNT = 31;

interface PeriodDayListProps {
  days: PeriodDay[];
  onSelectDate: (date: LocalDate) => void;
  header: ReactNode;
  /** Follows the days, or precedes them in a period that is too long to scroll past. */
  summary: ReactNode;
}

export function PeriodDayList({
  days,
  onSelectDate,
  header,
  summary,
}: PeriodDayListProps): ReactElement {
  const { formatDate } = useLocalization();
  const { colors } = useTheme();
  const listProps = usePageListProps({ hasFooter: true });
  const maxMinutes = Math.max(MIN_FULL_BAR_MINUTES, ...days.map((day) => day.minutes));
  const isGrouped = days.length > MAX_UNGROUPED_DAY_COUNT;
  const daysByMonth = groupBy(days, ({ date }) => (isGrouped ? `${date.slice(0, 7)}-01` : null));
  const sections = [...daysByMonth].map(([month, data]) => ({ month, data }));

  return (
    <SectionList
      {...listProps}
      stickySectionHeadersEnabled={isGrouped}
      sections={sections}
      keyExtractor={(day) => day.date}
      initialNumToRender={18}
      windowSize={9}
      ListHeaderComponent={
        <Stack>
          {header}
          {isGrouped && summary}
          {/* An empty last child adds a gap below the header only when the header has content. */}
          <Stack />
        </Stack>
      }
      ListFooterComponent={isGrouped ? null : <Stack>{summary}</Stack>}
      renderSectionHeader={({ section: { month, data } }) =>
        month ? (
          <Stack style={{ backgroundColor: colors.background }}>
            <SectionHeading
              title={formatDate(month, 'monthYear')}
              value={formatDuration(sumMinutes(data))}
            />
          </Stack>
        ) : null
      }
      renderSectionFooter={() => <Stack style={styles.sectionGap} />}
      renderItem={({ item, index, section }) => (
        <ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
          <DayRow
            date={item.date}
            minutes={item.minutes}
            maxMinutes={maxMinutes}
            segments={item.siteTotals.map(({ site, minutes }) => ({
              value: minutes,
              color: site?.color ?? colors.neutral,
            }))}
            onPress={() => onSelectDate(item.date)}
          />
        </ListGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionGap: { height: spacing.md },
});
