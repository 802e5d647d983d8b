import type { ReactElement } from 'react';
import { Calendar as MonthGrid } from 'react-native-calendars';

import { useLocalization } from '@/locales/LocalizationContext';

import { Card } from '../Card';
import { CalendarContext, type CalendarProps, toSelectedRange } from './CalendarContext';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** A month on a card. It always has six weeks, so its arrows stay in position inside a sheet. */
export function Calendar(props: CalendarProps): ReactElement {
  const { today, selection, onSelectDate, onMonthChange } = props;
  const { device } = useLocalization();
  return (
    <CalendarContext value={props}>
      <Card padding="sm">
        <MonthGrid
          showSixWeeks
          current={toSelectedRange(selection)?.start ?? today}
          firstDay={device.firstWeekday}
          theme={GRID_THEME}
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          onDayPress={({ dateString }) => onSelectDate(dateString)}
          onMonthChange={({ dateString }) => onMonthChange?.(`${dateString.slice(0, 7)}-01`)}
        />
      </Card>
    </CalendarContext>
  );
}
