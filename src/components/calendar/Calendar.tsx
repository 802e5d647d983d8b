import type { ReactElement } from 'react';
import { Calendar as MonthGrid } from 'react-native-calendars';

import { useLocalization } from '@/locales/LocalizationContext';
import { sizes, spacing } from '@/theme';

import { Card } from '../Card';
import { CalendarContext, type CalendarProps, toSelectedRange } from './CalendarContext';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
// Room for the header and six weeks, so that the arrows do not move between months in a sheet.
const GRID_STYLE = { minHeight: 7 * sizes.touchTarget + spacing.xxl };

/** One month on a card. */
export function Calendar(props: CalendarProps): ReactElement {
  const { today, selection, onSelectDate, onMonthChange } = props;
  const { device } = useLocalization();
  return (
    <CalendarContext value={props}>
      <Card padding="sm">
        <MonthGrid
          style={GRID_STYLE}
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
