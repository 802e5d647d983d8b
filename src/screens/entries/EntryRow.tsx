import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineList, PressableRow, Row, Text } from '@/components';
import { getRoundedMinutes } from '@/domain/countedTime';
import { MINUTE_MS, SECOND_MS, toLocalDate } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import {
  getEndTime,
  getUnpaidBreakMinutes,
  getWorkedMs,
  isFinished,
  type TimeEntry,
} from '@/domain/entry';
import type { WithSite } from '@/domain/site';
import { useSettings } from '@/hooks/settings';
import { useNow } from '@/hooks/time';
import { formatEntryTimes } from '@/locales/entryText';
import type { Localization } from '@/locales/localization';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import { radius, spacing, useTheme } from '@/theme';

import { EntryStatusBadge } from './EntryStatusBadge';

function listCaptions(entry: TimeEntry, localization: Localization): string[] {
  const { t, formatMinutes } = localization;
  const times = formatEntryTimes(entry, localization);
  if (!isFinished(entry)) return [times];
  const endsNextDay = toLocalDate(getEndTime(entry)) > entry.date;
  const timesText = endsNextDay ? t('entries.row.nextDay', { times }) : times;
  const breakMinutes = getUnpaidBreakMinutes(entry);
  if (breakMinutes === 0) return [timesText];
  return [timesText, t('entries.row.break', { duration: formatMinutes(breakMinutes) })];
}

/** A component of its own, so that only a running entry's row subscribes to the clock. */
function RunningDuration({ entry }: { entry: TimeEntry }): string {
  const now = useNow(SECOND_MS);
  return formatDuration(Math.floor(getWorkedMs(entry, now) / MINUTE_MS));
}

/** A list row that shows an entry's rounded duration and opens the Entry Editor. */
export function EntryRow({ entry }: { entry: WithSite<TimeEntry> }): ReactElement {
  const localization = useLocalization();
  const navigation = useNavigation();
  const settings = useSettings();
  const { colors } = useTheme();
  return (
    <PressableRow onPress={() => navigation.navigate('EntryEditor', { entryId: entry.id })}>
      <Row gap="md" style={styles.row}>
        <View style={[styles.stripe, { backgroundColor: entry.site?.color ?? colors.neutral }]} />
        <View style={styles.labels}>
          {/* Truncation would remove the suffix that marks a deleted site. */}
          <Text weight="semibold" numberOfLines={entry.site?.deletedAt ? undefined : 2}>
            {getSiteName(entry.site, localization.t)}
          </Text>
          <Row wrap style={styles.details}>
            <InlineList items={listCaptions(entry, localization)} />
            {entry.status !== 'confirmed' && <EntryStatusBadge status={entry.status} />}
          </Row>
        </View>
        <Text
          tabular
          variant="headline"
          tone={entry.status === 'unconfirmed' ? 'secondary' : 'default'}
        >
          {isFinished(entry) ? (
            formatDuration(getRoundedMinutes(entry, settings))
          ) : (
            <RunningDuration entry={entry} />
          )}
        </Text>
      </Row>
    </PressableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  stripe: { alignSelf: 'stretch', width: 4, borderRadius: radius.pill },
  labels: { flex: 1 },
  details: { rowGap: spacing.xs },
});
