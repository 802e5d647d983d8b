import { type ReactElement, useState } from 'react';

import { Calendar } from '@/components';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates';
import type { CalendarShift } from '@/domain/schedule/calendarShift';
import type { Site } from '@/domain/site';
import { useCalendarShifts } from '@/hooks/schedule';
import { useToday } from '@/hooks/time';
import { groupBy, indexById } from '@/utils/collections';

interface ShiftCalendarProps {
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** A month's grid has at most six weeks, the first of which contains `monthStart`. */
function getGridRange(monthStart: LocalDate): DateRange {
  return { start: addDays(monthStart, -6), end: addDays(monthStart, 6 * 7 - 1) };
}

function listDistinctSites(shifts: CalendarShift[] = []): Site[] {
  return [...indexById(shifts.map((shift) => shift.site)).values()];
}

/** A month with one dot for each site that is planned on a date. */
export function ShiftCalendar({ selectedDate, onSelectDate }: ShiftCalendarProps): ReactElement {
  const today = useToday();
  const [monthStart, setMonthStart] = useState(`${selectedDate.slice(0, 7)}-01`);
  const shiftsByDate = groupBy(useCalendarShifts(getGridRange(monthStart)), (shift) => shift.date);
  const dots = Object.fromEntries(
    [...shiftsByDate].map(([date, shifts]) => [
      date,
      listDistinctSites(shifts).map((site) => site.color),
    ]),
  );

  function describeDate(date: LocalDate): string {
    const sites = listDistinctSites(shiftsByDate.get(date));
    return sites.map((site) => site.name).join(', ');
  }

  return (
    <Calendar
      today={today}
      selection={selectedDate}
      dots={dots}
      describeDate={describeDate}
      onSelectDate={onSelectDate}
      onMonthChange={setMonthStart}
    />
  );
}
