import { upsertPlannedShift } from '@/db/plannedShifts';
import { findSite, upsertSite } from '@/db/sites';
import {
  addDays,
  getWeekday,
  type LocalDate,
  resolveWallTime,
  type ZonedTime,
} from '@/domain/dates';
import { createRunningEntry, type FinishedEntry, finishEntry } from '@/domain/entry';
import type { PlannedShift } from '@/domain/schedule/plannedShift';
import { DEFAULT_RADIUS_M, type Site, SITE_COLORS } from '@/domain/site';
import { commitChange } from '@/services/commitChange';
import type { AppContext } from '@/services/context';
import { validateEntry, writeEntry } from '@/services/entryWrites';
import { findShiftViolation } from '@/services/schedule/shiftValidation';
import { updateSettings } from '@/services/settings';
import { getToday } from '@/services/time';

const HISTORY_DAY_COUNT = 60;
const PLANNED_DAY_COUNT = 7;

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
    pastRates: [],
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
  if (weekday === 5) return [{ site: maple, startHour: 7, endHour: 9 + ((daysAgo * 2) % 9) }];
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

/** The shifts have no reminders, so that moving the preview's clock raises no notification. */
function addPlannedShifts(context: AppContext): void {
  for (let daysAhead = 1; daysAhead <= PLANNED_DAY_COUNT; daysAhead++) {
    const date = addDays(getToday(context.clock), daysAhead);
    for (const sampleShift of SHIFTS_BY_WEEKDAY[getWeekday(date)] ?? []) {
      const { id, start, end } = createEntry(context, date, sampleShift);
      const siteId = sampleShift.site.id;
      const shift: PlannedShift = { id, siteId, start, end, remindMinBefore: null };
      if (findShiftViolation(context, shift) === null) upsertPlannedShift(context.db, shift);
    }
  }
}

/** Adds four sites, pay settings, past entries and a planned week, around any existing records. */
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
    addPlannedShifts(context);
  });
  await updateSettings(context, {
    defaultRateCents: 3000,
    dailyOtHours: 8,
    businessName: 'Rivera Carpentry',
    businessContact: '418 Alder Street, Portland, OR 97204\n(503) 555-0142\nalex@example.com',
  });
}
