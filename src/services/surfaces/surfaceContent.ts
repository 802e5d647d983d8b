import { type CountedEntry, sumMinutes } from '@/domain/countedTime';
import {
  type LocalDate,
  MINUTE_MS,
  type Timestamp,
  toLocalDate,
  type ZonedTime,
} from '@/domain/dates';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { getStartTime, getWorkedMs, type TimeEntry } from '@/domain/entry';
import { findOpenBreak } from '@/domain/runningEntry';
import type { WithSite } from '@/domain/site';
import type { Localization } from '@/locales/localization';
import { getSiteName } from '@/locales/siteName';
import type { ShiftSnapshot, SurfaceContent, SurfaceDuration } from '@/ports/shiftSurfaces';

export interface SurfaceData {
  countedEntries: CountedEntry[];
  runningEntry: WithSite<TimeEntry> | null;
}

/** Returns `countedMinutes` plus the time worked in `runningEntry` until `at`. */
function createDuration(
  label: string,
  countedMinutes: number,
  runningEntry: TimeEntry | null,
  at: Timestamp,
): SurfaceDuration {
  const totalMs = countedMinutes * MINUTE_MS + (runningEntry ? getWorkedMs(runningEntry, at) : 0);
  const isTimerRunning = runningEntry !== null && !findOpenBreak(runningEntry)?.unpaid;
  return {
    label,
    text: formatDuration(Math.floor(totalMs / MINUTE_MS)),
    timerStart: isTimerRunning ? at - totalMs : null,
  };
}

/** `7:02 AM`, or `Mon 10:00 PM` when `time` is not on `today`. */
function formatRecentTime(time: ZonedTime, today: LocalDate, localization: Localization): string {
  const date = toLocalDate(time);
  const timeText = localization.formatTime(time);
  return date === today ? timeText : `${localization.formatDate(date, 'weekday')} ${timeText}`;
}

function formatShiftDetail(entry: TimeEntry, time: ZonedTime, localization: Localization): string {
  const openBreak = findOpenBreak(entry);
  const start = openBreak ? { ...time, at: openBreak.start } : getStartTime(entry);
  return localization.t(openBreak ? 'surfaces.breakSince' : 'surfaces.started', {
    time: formatRecentTime(start, toLocalDate(time), localization),
  });
}

/** Returns the content at `time`, assuming that `data` does not change before then. */
function createSurfaceContent(
  { countedEntries, runningEntry }: SurfaceData,
  time: ZonedTime,
  localization: Localization,
): SurfaceContent {
  const { t } = localization;
  const today = toLocalDate(time);
  const countedMinutes = sumMinutes(countedEntries.filter((entry) => entry.date === today));
  const runningEntryOfToday = runningEntry?.date === today ? runningEntry : null;
  const todayTotal = createDuration(
    t('surfaces.today'),
    countedMinutes,
    runningEntryOfToday,
    time.at,
  );
  const dayContent = {
    validFrom: time.at,
    todayTotal,
    dateText: localization.formatDate(today, 'short'),
    asOfText: t('surfaces.asOf', { time: localization.formatTime(time) }),
  };

  if (runningEntry === null) {
    return {
      ...dayContent,
      shift: null,
      primaryDuration: todayTotal,
      statusText: t('surfaces.offTheClock'),
      detailText: t('common.hours', { hours: formatDecimalHours(countedMinutes) }),
    };
  }

  const isOnBreak = findOpenBreak(runningEntry) !== null;
  const duration = createDuration(t('surfaces.thisShift'), 0, runningEntry, time.at);
  return {
    ...dayContent,
    shift: {
      entryId: runningEntry.id,
      siteName: getSiteName(runningEntry.site, t),
      siteColor: runningEntry.site?.color ?? null,
      isOnBreak,
      duration,
    },
    primaryDuration: runningEntryOfToday ? todayTotal : duration,
    statusText: t(isOnBreak ? 'surfaces.onBreak' : 'surfaces.onTheClock'),
    detailText: formatShiftDetail(runningEntry, time, localization),
  };
}

export function createShiftSnapshot(
  data: SurfaceData,
  { now, midnight }: { now: ZonedTime; midnight: ZonedTime },
  localization: Localization,
): ShiftSnapshot {
  const { t } = localization;
  return {
    current: createSurfaceContent(data, now, localization),
    afterMidnight: createSurfaceContent(data, midnight, localization),
    labels: {
      clockIn: t('surfaces.clockIn'),
      clockOut: t('surfaces.clockOut'),
      channelName: t('surfaces.channelName'),
      timerExpired: t('surfaces.timerExpired'),
    },
  };
}
