import { randomUUID } from 'node:crypto';

import { resolveWallTime, type Timestamp, type ZonedTime } from '@/domain/dates';
import {
  type Break,
  createRunningEntry,
  type FinishedEntry,
  finishEntry,
  type TimeEntry,
} from '@/domain/entry';
import type { DeviceLocale } from '@/domain/locale';
import { DEFAULT_RADIUS_M, type Site, SITE_COLORS } from '@/domain/site';
import { createOffsetLookup } from '@/domain/timeZone';
import { memoize } from '@/utils/memoize';

export const TEST_TIME_ZONE = 'America/Los_Angeles';
/** A Monday. */
export const TEST_DATE = '2027-01-04';

export const US_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'US',
  currencyCode: 'USD',
  uses24HourClock: false,
  usesMetricSystem: false,
  firstWeekday: 0,
};

const getOffsetLookup = memoize(createOffsetLookup);

/** Parses `7:02`, `7:02:30` or `2027-01-05 7:02` in `timeZone`. The default date is TEST_DATE. */
export function parseZonedTime(text: string, timeZone: string = TEST_TIME_ZONE): ZonedTime {
  const [time = '', date = TEST_DATE] = text.split(' ').reverse();
  const [hours = 0, minutes = 0, seconds = 0] = time.split(':').map(Number);
  const wallTime = { date, minuteOfDay: hours * 60 + minutes };
  const { at, offsetMinutes } = resolveWallTime(wallTime, getOffsetLookup(timeZone));
  return { at: at + seconds * 1000, offsetMinutes };
}

export function parseTime(text: string, timeZone?: string): Timestamp {
  return parseZonedTime(text, timeZone).at;
}

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    id: randomUUID(),
    name: 'Maple Remodel',
    color: SITE_COLORS[0],
    lat: 45.55,
    lng: -122.65,
    radiusM: DEFAULT_RADIUS_M,
    detectEnabled: true,
    wifiSsids: [],
    clientName: null,
    rateCents: null,
    pastRates: [],
    deletedAt: null,
    createdAt: parseTime('2026-12-01 12:00'),
    ...overrides,
  };
}

export function buildRunningEntry(start: string, overrides: Partial<TimeEntry> = {}): TimeEntry {
  const fields = { id: randomUUID(), siteId: null, updatedAt: parseTime(start) };
  return {
    ...createRunningEntry({ ...fields, source: 'manual' }, parseZonedTime(start)),
    ...overrides,
  };
}

/** Builds a confirmed entry. An `end` without a date is on the date of `start`. */
export function buildEntry(
  start: string,
  end: string,
  overrides: Partial<FinishedEntry> = {},
): FinishedEntry {
  const entry = buildRunningEntry(start);
  const endTime = parseZonedTime(end.includes(' ') ? end : `${entry.date} ${end}`);
  return { ...finishEntry(entry, endTime), ...overrides };
}

export function buildBreak(start: string, end: string, overrides: Partial<Break> = {}): Break {
  return {
    id: randomUUID(),
    start: parseTime(start),
    end: parseTime(end),
    unpaid: true,
    ...overrides,
  };
}
