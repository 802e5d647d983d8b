import { sumBy } from '@/utils/collections';

import { addDays } from './dates';
import {
  createOvertimeSplitter,
  type DatedMinutes,
  getWorkweekStart,
  type OvertimeRule,
  type OvertimeSplit,
} from './overtime';

/** 46 hours, in which an 8-hour day and a 40-hour week each produce overtime of their own. */
const EXAMPLE_HOURS = [8, 10, 8, 10, 6, 4];
/** Any date serves, because only weekdays are shown. */
const EXAMPLE_DATE = '2024-01-01';

export interface OvertimeExample extends OvertimeSplit {
  days: (DatedMinutes & OvertimeSplit)[];
}

/** Applies `rule` to a fixed workweek. */
export function buildOvertimeExample(rule: OvertimeRule): OvertimeExample {
  const start = getWorkweekStart(EXAMPLE_DATE, rule.workweekStartDay);
  const splitDay = createOvertimeSplitter(rule);
  const days = EXAMPLE_HOURS.map((hours, index) => {
    const day = { date: addDays(start, index), minutes: hours * 60 };
    return { ...day, ...splitDay(day) };
  });
  return {
    days,
    regularMinutes: sumBy(days, (day) => day.regularMinutes),
    overtimeMinutes: sumBy(days, (day) => day.overtimeMinutes),
  };
}
