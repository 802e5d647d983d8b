import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components';
import type { TimeEntry } from '@/domain/entry';
import { sumFinishedBreakMinutes } from '@/domain/shiftTimer';
import { useShiftEarnings } from '@/hooks/earnings';
import { useClockLocalization, useMinuteTick } from '@/hooks/today';
import { useIsNarrowWindow } from '@/hooks/windowSize';
import { spacing } from '@/theme';

interface ShiftSummaryProps {
  entry: TimeEntry;
  onCorrectStart: () => void;
}

/** The start, breaks and earnings of the running `entry`. The whole line is the start's button. */
export function ShiftSummary({ entry, onCorrectStart }: ShiftSummaryProps): ReactElement {
  const { t, formatClockTime, formatMinutes } = useClockLocalization();
  const isNarrow = useIsNarrowWindow();
  const amount = useShiftEarnings(useMinuteTick(entry));
  const breakMinutes = sumFinishedBreakMinutes(entry);

  const details: string[] = [];
  if (breakMinutes > 0) {
    details.push(t('today.running.breakTotal', { duration: formatMinutes(breakMinutes) }));
  }
  if (amount !== null) details.push(t('today.running.earned', { amount }));
  const separator = isNarrow ? '\n' : ' · ';
  const firstSeparator = details.length > 1 ? '\n' : separator;

  return (
    <Touchable
      accessibilityHint={t('today.running.startHint')}
      style={styles.button}
      onPress={onCorrectStart}
    >
      <Text variant="caption" tone="secondary" align="center" style={styles.text}>
        {t('today.running.started')}{' '}
        <Text tone="primary" weight="semibold">
          {formatClockTime(entry.start)}
        </Text>
        {details.length > 0 && firstSeparator + details.join(separator)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', marginTop: -spacing.md, paddingVertical: spacing.sm },
  text: { fontSize: 15, lineHeight: 21 },
});
