import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '@/components';
import { SECOND_MS } from '@/domain/dates';
import { formatDuration } from '@/domain/duration';
import { type Break, getWorkedMs, type TimeEntry } from '@/domain/entry';
import { findOpenBreak } from '@/domain/runningEntry';
import { splitTimer } from '@/domain/shiftTimer';
import { useNow } from '@/hooks/time';
import { useClockLocalization } from '@/hooks/today';
import { useLocalization } from '@/locales/LocalizationContext';
import { radius, spacing, useTheme } from '@/theme';

/** The worked time of the running `entry`. Each tick renders only this component. */
export function ShiftTimer({ entry }: { entry: TimeEntry }): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const { minutes, secondsText } = splitTimer(getWorkedMs(entry, useNow(SECOND_MS)));
  const label = t('today.running.timerLabel', { duration: formatMinutes(minutes) });
  return (
    <View accessible role="timer" aria-label={label}>
      <Text
        variant="timer"
        align="center"
        tone={findOpenBreak(entry) ? 'secondary' : 'default'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatDuration(minutes)}
        <Text variant="timerSeconds" tone="secondary">
          :{secondsText}
        </Text>
      </Text>
    </View>
  );
}

export function BreakTimer({ openBreak }: { openBreak: Break }): ReactElement {
  const { t, formatClockTime, formatMinutes } = useClockLocalization();
  const { colors } = useTheme();
  const { minutes, secondsText } = splitTimer(useNow(SECOND_MS) - openBreak.start);
  const label = t('today.running.breakSince', { time: formatClockTime(openBreak.start) });
  return (
    <Row
      accessible
      role="timer"
      aria-label={[t('today.running.onBreak'), label, formatMinutes(minutes)].join(', ')}
      style={[styles.breakTimer, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Icon name="cafe" tone="warning" size={18} />
      <Text variant="caption" style={styles.breakLabel}>
        {label}
      </Text>
      <Text tabular variant="headline" tone="warning">
        {formatDuration(minutes)}:{secondsText}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  breakTimer: { padding: spacing.md, borderWidth: 1, borderRadius: radius.button },
  breakLabel: { flex: 1 },
});
