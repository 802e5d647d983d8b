import { toMajorUnits } from '@/domain/currency';
import { type DateRange, type LocalDate, MINUTE_MS, type ZonedTime } from '@/domain/dates';
import type { DeviceLocale } from '@/domain/locale';
import { memoize } from '@/utils/memoize';

import type { Translate } from './translate';

const FEET_PER_METER = 3.28084;

const DATE_STYLES = {
  /** Friday, January 8 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Friday, Jan 8 */
  heading: { weekday: 'long', month: 'short', day: 'numeric' },
  /** Fri, Jan 8 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Fri, Jan 8, 2027 */
  shortWithYear: { weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 8 */
  monthDay: { month: 'short', day: 'numeric' },
  /** Jan 8, 2027 */
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Fri */
  weekday: { weekday: 'short' },
  /** Friday */
  weekdayLong: { weekday: 'long' },
  /** 8 */
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  formatDate(date: LocalDate, style: DateStyle): string;
  /** `Jan 4 – 10` or `Dec 28 – Jan 3`; with the style `monthDayYear`, `Jan 4 – 10, 2027`. */
  formatDateRange(range: DateRange, style?: 'monthDay' | 'monthDayYear'): string;
  /** `3:32 PM`, with no-break spaces. */
  formatTime(time: ZonedTime): string;
  /** `7:02 AM – 3:32 PM`, which can wrap only after the dash. */
  formatTimeRange(start: ZonedTime, end: ZonedTime): string;
  /** A duration with units and no-break spaces, for use in a sentence: `45 min`, `2 h 5 min`. */
  formatMinutes(minutes: number): string;
  formatMoney(cents: number, currency: string): string;
  /** Meters, or feet to the nearest 10, by the phone's measurement system. */
  formatDistance(meters: number): string;
}

/** Replaces each space with a no-break space, except the one after the dash of a range. */
export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0').replace('–\u00A0', '– ');
}

export function createFormatters(
  localeTag: string,
  device: DeviceLocale,
  t: Translate,
): Formatters {
  // Values are shifted by their own offset and printed in UTC, so the runtime's zone has no effect.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(localeTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const timeFormat = new Intl.DateTimeFormat(localeTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: device.uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const getMoneyFormat = memoize(
    (currency: string) => new Intl.NumberFormat(localeTag, { style: 'currency', currency }),
  );

  function formatDate(date: LocalDate, style: DateStyle): string {
    return getDateFormat(style).format(Date.parse(date));
  }

  // Hermes has no Intl.DateTimeFormat.prototype.formatRange.
  function formatDateRange({ start, end }: DateRange, style: DateStyle = 'monthDay'): string {
    const endText = formatDate(end, style);
    if (start === end) return endText;
    if (start.slice(0, 4) !== end.slice(0, 4)) return `${formatDate(start, style)} – ${endText}`;
    if (start.slice(0, 7) !== end.slice(0, 7)) {
      return `${formatDate(start, 'monthDay')} – ${endText}`;
    }
    return endText.replace(/\b\d{1,2}\b/, (endDay) => `${formatDate(start, 'day')} – ${endDay}`);
  }

  function formatTime({ at, offsetMinutes }: ZonedTime): string {
    return preventLineBreaks(timeFormat.format(at + offsetMinutes * MINUTE_MS));
  }

  function formatTimeRange(start: ZonedTime, end: ZonedTime): string {
    return preventLineBreaks(`${formatTime(start)} – ${formatTime(end)}`);
  }

  function formatMinutes(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return preventLineBreaks(t('formats.minutes', { minutes }));
    const messageKey = minutes === 0 ? 'formats.hours' : 'formats.hoursAndMinutes';
    return preventLineBreaks(t(messageKey, { hours, minutes }));
  }

  function formatMoney(cents: number, currency: string): string {
    return getMoneyFormat(currency).format(toMajorUnits(cents, currency));
  }

  function formatDistance(meters: number): string {
    return device.usesMetricSystem
      ? t('formats.meters', { value: meters })
      : t('formats.feet', { value: Math.round((meters * FEET_PER_METER) / 10) * 10 });
  }

  return {
    formatDate,
    formatDateRange,
    formatTime,
    formatTimeRange,
    formatMinutes,
    formatMoney,
    formatDistance,
  };
}
