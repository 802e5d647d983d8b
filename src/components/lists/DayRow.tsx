import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LocalDate } from '@/domain/dates';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { useLocalization } from '@/locales/LocalizationContext';
import { sizes, spacing } from '@/theme';

import { Row } from '../Row';
import { type BarSegment, StackedBar } from '../StackedBar';
import { Text } from '../Text';
import { PressableRow } from './PressableRow';

const COLUMN_WIDTHS = { label: 60, duration: 50, decimal: 42 };
/** Above this text scale the columns need the whole width, and the bar moves below them. */
const MAX_INLINE_BAR_FONT_SCALE = 1.25;

export interface DayRowProps {
  date: LocalDate;
  minutes: number;
  /** The minutes of a full bar, usually the longest day of the list. */
  maxMinutes: number;
  /** Minutes per site. By default the bar has one color. */
  segments?: readonly BarSegment[];
  onPress?: () => void;
}

/** One day of a timesheet: its date, a bar, `h:mm` and decimal hours. */
export function DayRow({
  date,
  minutes,
  maxMinutes,
  segments = [{ value: minutes }],
  onPress,
}: DayRowProps): ReactElement {
  const { t, formatDate, formatMinutes } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const isBarInline = fontScale <= MAX_INLINE_BAR_FONT_SCALE;
  const columnScale = Math.min(fontScale, MAX_INLINE_BAR_FONT_SCALE);
  const tone = minutes > 0 ? 'default' : 'secondary';
  const hours = formatDecimalHours(minutes);
  const label = [
    formatDate(date, 'long'),
    formatMinutes(minutes),
    t('common.hours', { hours }),
  ].join(', ');
  const bar = <StackedBar segments={segments} maxValue={maxMinutes} />;

  const content = (
    <View style={styles.row}>
      <Row>
        <Text
          weight="medium"
          tone={tone}
          style={{ minWidth: COLUMN_WIDTHS.label * columnScale }}
        >{`${formatDate(date, 'weekday')} ${formatDate(date, 'day')}`}</Text>
        <View style={styles.bar}>{isBarInline && bar}</View>
        <Text
          tabular
          weight={minutes > 0 ? 'semibold' : 'regular'}
          tone={tone}
          style={[styles.number, { minWidth: COLUMN_WIDTHS.duration * columnScale }]}
        >
          {formatDuration(minutes)}
        </Text>
        <Text
          tabular
          variant="caption"
          tone="secondary"
          style={[styles.number, { minWidth: COLUMN_WIDTHS.decimal * columnScale }]}
        >
          {hours}
        </Text>
      </Row>
      {!isBarInline && bar}
    </View>
  );

  return onPress ? (
    <PressableRow aria-label={label} onPress={() => onPress()}>
      {content}
    </PressableRow>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bar: { flex: 1 },
  number: { flexShrink: 0, textAlign: 'right' },
});
