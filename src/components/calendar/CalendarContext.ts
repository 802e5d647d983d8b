import { createContext, useContext } from 'react';

import type { DateRange, LocalDate } from '@/domain/dates';

export interface CalendarProps {
  today: LocalDate;
  /** The highlighted date or range. The calendar opens on its month. */
  selection: LocalDate | DateRange | null;
  onSelectDate: (date: LocalDate) => void;
  /** The colors of the dots below each date. */
  dots?: Readonly<Record<LocalDate, readonly string[]>>;
  /** Returns what a date's dots mean, for screen readers. */
  describeDate?: (date: LocalDate) => string | undefined;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  /** Receives the first day of the month that became visible. */
  onMonthChange?: (monthStart: LocalDate) => void;
}

/** Reaches the custom day and header, to which react-native-calendars forwards only its own props. */
export const CalendarContext = createContext<CalendarProps | null>(null);

export function useCalendarProps(): CalendarProps {
  const props = useContext(CalendarContext);
  if (!props) throw new Error('useCalendarProps was called outside Calendar');
  return props;
}

export function toSelectedRange(selection: CalendarProps['selection']): DateRange | null {
  return typeof selection === 'string' ? { start: selection, end: selection } : selection;
}

/** Seven columns leave no room for text above this scale. */
export const MAX_CALENDAR_FONT_SCALE = 1.3;
