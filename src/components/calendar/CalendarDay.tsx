import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { isDateInRange } from '@/domain/dates';
import { useLocalization } from '@/locales/LocalizationContext';
import { filledGradients, opacity, radius, useTheme } from '@/theme';

import { ColorDot } from '../ColorDot';
import { Text, type TextTone } from '../Text';
import { Touchable } from '../Touchable';
import { MAX_CALENDAR_FONT_SCALE, toSelectedRange, useCalendarProps } from './CalendarContext';

const MARKER_SIZE = 38;
const MAX_DOT_COUNT = 4;

interface CalendarDayProps {
  date?: DateData;
  /** `disabled` for a day of an adjacent month. */
  state?: string;
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({
  date: dateData,
  state,
  onPress,
}: CalendarDayProps): ReactElement | null {
  const { t, formatDate } = useLocalization();
  const { colors, getTint } = useTheme();
  const { today, selection, dots, describeDate, minDate, maxDate } = useCalendarProps();
  if (!dateData) return null;

  const date = dateData.dateString;
  const range = toSelectedRange(selection);
  const isSelected = range !== null && isDateInRange(date, range);
  const isStart = date === range?.start;
  const isEnd = date === range?.end;
  const isToday = date === today;
  const isDisabled = !isDateInRange(date, { start: minDate ?? date, end: maxDate ?? date });
  const dateText = formatDate(date, 'long');
  const labelParts = [
    isToday ? t('components.calendar.today', { date: dateText }) : dateText,
    describeDate?.(date),
    isSelected && t('components.calendar.selected'),
  ];

  function getTone(): TextTone {
    if (isStart || isEnd) return 'onFilled';
    if (isSelected || isToday) return 'primary';
    return state === 'disabled' ? 'secondary' : 'default';
  }

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress?.(dateData)}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      {isSelected && (
        <View
          style={[
            styles.band,
            {
              left: isStart ? '50%' : 0,
              right: isEnd ? '50%' : 0,
              backgroundColor: getTint(colors.primary),
            },
          ]}
        />
      )}
      <View
        collapsable={false}
        style={[
          styles.marker,
          isToday && { borderWidth: 1.5, borderColor: colors.primary },
          (isStart || isEnd) && { backgroundColor: filledGradients.primary[0] },
        ]}
      >
        <Text
          tabular
          tone={getTone()}
          weight={state === 'disabled' ? 'regular' : 'semibold'}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
        >
          {dateData.day}
        </Text>
        <View style={styles.dots}>
          {dots?.[date]?.slice(0, MAX_DOT_COUNT).map((color, index) => (
            <ColorDot key={index} color={isStart || isEnd ? colors.onFilled : color} size={5} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { alignSelf: 'stretch', alignItems: 'center', minWidth: 0 },
  disabled: { opacity: opacity.disabled },
  band: { position: 'absolute', top: 0, height: MARKER_SIZE },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  dots: { position: 'absolute', bottom: 3, flexDirection: 'row', gap: 2 },
});
