import { HOUR_MS, MINUTE_MS, SECOND_MS, type Timestamp, toLocalDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';
import { getMinuteTick } from '@/domain/shiftTimer';
import type { Site } from '@/domain/site';
import type { Localization } from '@/locales/localization';
import { useLocalization } from '@/locales/LocalizationContext';
import { formatClockRange, formatClockTime } from '@/services/shifts/timeText';
import { toZonedTime } from '@/services/time';
import {
  findSelectableSite,
  getTodayOverview,
  type TodayOverview,
} from '@/services/today/todayOverview';

import { useAppContext } from './appContext';
import { useLocalQuery } from './localData';
import { useClockValue, useNow, useToday } from './time';

export type { TodayOverview };

export interface ClockLocalization extends Localization {
  /** The current time, truncated to the minute. */
  now: Timestamp;
  /** `3:30 PM`, or `Thu 3:30 PM` on another date than today. */
  formatClockTime(at: Timestamp): string;
  /** `Fri, Jan 8` */
  formatClockDate(at: Timestamp): string;
  /** `7:02 AM – 3:30 PM`, which can wrap only after the dash. */
  formatClockRange(start: Timestamp, end: Timestamp): string;
}

export function useTodayOverview(): TodayOverview {
  return useLocalQuery(['todayOverview', useToday()], getTodayOverview);
}

export function useSelectableSite(siteId: string | null): Site | null {
  return useLocalQuery(['selectableSite', siteId], (context) =>
    findSelectableSite(context, siteId),
  );
}

/** Returns a time that changes when the timer of `runningEntry` reaches a new minute. */
export function useMinuteTick(runningEntry: TimeEntry | null): Timestamp {
  const intervalMs = runningEntry ? SECOND_MS : HOUR_MS;
  return useClockValue(intervalMs, (clock) => {
    const now = Math.floor(clock.now() / intervalMs) * intervalMs;
    return runningEntry ? getMinuteTick(runningEntry, now) : now;
  });
}

/** Extends the localization with formatters for instants in the phone's time zone. */
export function useClockLocalization(): ClockLocalization {
  const context = useAppContext();
  const localization = useLocalization();
  const now = useNow(MINUTE_MS);
  return {
    ...localization,
    now,
    formatClockTime: (at) => formatClockTime(context, at, now),
    formatClockDate: (at) =>
      localization.formatDate(toLocalDate(toZonedTime(context.clock, at)), 'short'),
    formatClockRange: (start, end) => formatClockRange(context, start, end),
  };
}
