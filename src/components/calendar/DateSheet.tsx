import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/dates';

import { Calendar } from './Calendar';
import type { CalendarProps } from './CalendarContext';
import { Sheet } from '../overlays/Sheet';
import type { SheetProps } from '../overlays/SheetModal';

export interface DateSheetProps
  extends SheetProps, Pick<CalendarProps, 'today' | 'minDate' | 'maxDate' | 'dots'> {
  value: LocalDate | null;
  /** Followed by `onClose`. */
  onSelect: (date: LocalDate) => void;
}

/** A sheet for choosing one date. Its children precede the calendar. */
export function DateSheet({
  value,
  onSelect,
  today,
  minDate,
  maxDate,
  dots,
  children,
  ...sheetProps
}: DateSheetProps): ReactElement {
  function selectDate(date: LocalDate): void {
    onSelect(date);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <Calendar
        today={today}
        minDate={minDate}
        maxDate={maxDate}
        dots={dots}
        selection={value}
        onSelectDate={selectDate}
      />
    </Sheet>
  );
}
