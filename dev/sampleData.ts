import { findSite, upsertSite } from '@/db/sites';
import {
  addDays,
  getWeekday,
  type LocalDate,
  resolveWallTime,
  type ZonedTime,
} from '@/domain/dates';
import { createRunningEntry, type FinishedEntry, finishEntry } from '@/domain/entry';
import { DEFAULT_RADIUS_M, type Site, SITE_COLORS } from '@/domain/site';
import { commitChange } from '@/services/commitChange';
import type { AppContext } from '@/services/context';
import { validateEntry, writeEntry } from '@/services/entryWrites';
import { updateSettings } from '@/services/settings';
import { getToday } from '@/services/time';

const HISTORY_DAY_COUNT = 60;

function defineSite(index: 0 | 1 | 2 | 3, name: string, overrides: Partial<Site> = {}): Site {
  return {
    id: `00000000-0000-4000-8000-00000000000${index}`,
    name,
    color: SITE_COLORS[index],
    lat: (4554 + index * 2) / 100,
    lng: -122.65,
    radiusM: DEFAULT_RADIUS_M,
    detectEnabled: true,
    wifiSsids: [],
    clientName: null,
    rateCents: null,
    deletedAt: null,
    createdAt: 0,
    ...overrides,
  };
}

export const SAMPLE_SITES = {
  maple: defineSite(0, 'Maple Remodel', {
    clientName: 'Northside Builders',
    wifiSsids: ['Maple-Guest'],
  }),
  harbor: defineSite(1, 'Harbor Lofts', { clientName: 'Bayview Properties' }),
  cedar: defineSite(2, 'Cedar Deck'),
  oak: defineSite(3, 'Oak Street Roof', { clientName: 'Northside Builders', detectEnabled: false }),
};

interface SampleShift {
  site: Site;
  startHour: number;
  endHour: number;
  hasLunch?: boolean;
  note?: string;
}

const { maple, harbor, cedar } = SAMPLE_SITES;

const SHIFTS_BY_WEEKDAY: Record<number, SampleShift[]> = {
  1: [{ site: maple, startHour: 7, endHour: 15.5, hasLunch: true }],
  2: [{ site: harbor, startHour: 6.5, endHour: 17, hasLunch: true }],
  3: [
    { site: maple, startHour: 7, endHour: 11.25 },
    { site: cedar, startHour: 12, endHour: 15.5, note: 'Set the ledger board and hangers' },
  ],
  4: [
    { site: harbor, startHour: 7, endHour: 11.5 },
    { site: maple, startHour: 12.25, endHour: 15.75 },
  ],
};

function listShifts(date: LocalDate, daysAgo: number): SampleShift[] {
  const weekday = getWeekday(date);
  // Fridays differ in length so that weekly totals vary.
  if (weekday === 5) return [{ site: maple, startHour: 7, endHour: 9 + ((daysAgo * 5) % 9) }];
  return SHIFTS_BY_WEEKDAY[weekday] ?? [];
}

function createEntry(context: AppContext, date: LocalDate, shift: SampleShift): FinishedEntry {
  const { clock, createId } = context;
  const getTime = (hour: number): ZonedTime =>
    resolveWallTime({ date, minuteOfDay: hour * 60 }, clock.getUtcOffsetMinutes);
  const lunch = { id: createId(), start: getTime(12).at, end: getTime(12.5).at, unpaid: true };
  const entry = createRunningEntry(
    { id: createId(), siteId: shift.site.id, source: 'geofence', updatedAt: clock.now() },
    getTime(shift.startHour),
  );
  return finishEntry(
    { ...entry, note: shift.note ?? null, breaks: shift.hasLunch ? [lunch] : [] },
    getTime(shift.endHour),
  );
}

/** Adds four sites, pay settings and entries up to yesterday, around any existing entries. */
export async function loadSampleData(context: AppContext): Promise<void> {
  commitChange(context, (db) => {
    for (const site of Object.values(SAMPLE_SITES)) {
      if (!findSite(db, site.id)) upsertSite(db, site);
    }
    for (let daysAgo = 1; daysAgo <= HISTORY_DAY_COUNT; daysAgo++) {
      const date = addDays(getToday(context.clock), -daysAgo);
      for (const shift of listShifts(date, daysAgo)) {
        const entry = createEntry(context, date, shift);
        if (validateEntry(context, entry) === null) writeEntry(context, entry);
      }
    }
  });
  await updateSettings(context, {
    defaultRateCents: 3000,
    dailyOtHours: 8,
    businessName: 'Rivera Carpentry',
    businessContact: '418 Alder Street, Portland, OR 97204\n(503) 555-0142\nalex@example.com',
  });
}
