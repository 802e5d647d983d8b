import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, FieldError, playHaptic, Row, Stack } from '@/components';
import { MINUTE_MS, type Timestamp, truncateToMinute, type ZonedTime } from '@/domain/dates';
import { resolveNearestTime } from '@/domain/nearestTime';
import { useClock, useNow, useToday } from '@/hooks/time';
import { useIsNarrowWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import type { DateTimePart } from '../entries/DateTimeChip';
import { DateTimeField } from '../entries/DateTimeField';

const STEP_MINUTES = [-15, -5, 5, 15];

interface TimeStepperFieldProps {
  label: string;
  value: Timestamp;
  error: string | undefined;
  onChange: (value: Timestamp) => void;
}

/** A date and time with step buttons, which are easier than the system picker to use in gloves. */
export function TimeStepperField({
  label,
  value,
  error,
  onChange,
}: TimeStepperFieldProps): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const { getUtcOffsetMinutes } = useClock();
  const now = useNow(MINUTE_MS);
  const today = useToday();
  const isNarrow = useIsNarrowWindow();

  function applyPickedTime(picked: ZonedTime, part: DateTimePart): void {
    const time = part === 'time' ? resolveNearestTime(picked, value, getUtcOffsetMinutes) : picked;
    onChange(time.at);
  }

  function renderStep(minutes: number): ReactElement {
    const steppedValue = truncateToMinute(value) + minutes * MINUTE_MS;
    const duration = formatMinutes(Math.abs(minutes));
    const stepText = isNarrow ? Math.abs(minutes) : duration;
    const direction = minutes < 0 ? 'earlier' : 'later';
    return (
      <Button
        key={minutes}
        variant="tinted"
        size="small"
        label={minutes < 0 ? `−${stepText}` : `+${stepText}`}
        aria-label={t(`today.timeEditor.${direction}`, { label, duration })}
        disabled={minutes > 0 && steppedValue > now}
        style={styles.step}
        onPress={() => {
          void playHaptic('selection');
          onChange(steppedValue);
        }}
      />
    );
  }

  return (
    <Card padding="none" gap="xs" style={styles.card}>
      <DateTimeField
        label={label}
        value={{ at: value, offsetMinutes: getUtcOffsetMinutes(value) }}
        maximumDate={today}
        invalid={error !== undefined}
        onChange={applyPickedTime}
      />
      <Stack style={styles.footer}>
        <FieldError message={error} />
        <Row>{STEP_MINUTES.map(renderStep)}</Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  step: { flex: 1, paddingHorizontal: 0 },
});
