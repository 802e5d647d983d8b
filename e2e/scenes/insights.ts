import { addDays } from '@/domain/dates';
import { SITE_COLORS } from '@/domain/site';
import { SAMPLE_SITES } from '@dev/sampleData';
import { buildEntry, buildRunningEntry, buildSite } from '@test/builders';
import { buildPlannedShift } from '@test/plannedShifts';

import type { Scenes } from './scene';
import { pickChipValue } from '../entryEditor';
import { pressRow } from '../pro';
import { draftWorkweek, openPlannedShift, openSchedule, WEDNESDAY_SHIFT } from '../schedule';
import { getHoursChart, openStatistics, selectYear } from '../statistics';

const { maple, harbor, cedar } = SAMPLE_SITES;
const longNameSite = buildSite({
  name: 'Riverside Medical Center East Wing Parking Structure Phase 2',
  color: SITE_COLORS[4],
  rateCents: 6250,
});

const PLANNED_SHIFTS = [
  buildPlannedShift(maple.id, '2027-01-08 7:30', '11:30'),
  buildPlannedShift(cedar.id, '2027-01-08 12:15', '15:30', { remindMinBefore: null }),
  buildPlannedShift(maple.id, '2027-01-11 7:00', '15:30'),
  buildPlannedShift(maple.id, '2027-01-12 7:00', '15:30'),
  WEDNESDAY_SHIFT,
  buildPlannedShift(cedar.id, '2027-01-19 8:00', '14:00'),
];

const OVERNIGHT_SCHEDULE = {
  sites: [longNameSite],
  plannedShifts: [buildPlannedShift(longNameSite.id, '2027-01-08 22:00', '2027-01-09 6:30')],
  permissions: { notifications: 'blocked' as const },
};

/** Four days a week of varying length, with two weeks off. */
function buildYearOfEntries() {
  return Array.from({ length: 52 }, (_, weekIndex) => weekIndex)
    .filter((weekIndex) => ![27, 28].includes(weekIndex))
    .flatMap((weekIndex) =>
      [maple, maple, harbor, longNameSite].map((site, dayIndex) => {
        const date = addDays('2026-01-12', 7 * weekIndex + dayIndex);
        const endHour = 14 + ((weekIndex * weekIndex + dayIndex * weekIndex) % 7);
        return buildEntry(`${date} 7:00`, `${endHour}:00`, { siteId: site.id });
      }),
    );
}

export const insightsScenes: Scenes = {
  'statistics-weeks': (app) => openStatistics(app, { hasSampleData: true }),
  'statistics-year': async (app) => {
    await openStatistics(app, {
      sites: [maple, harbor, longNameSite],
      entries: buildYearOfEntries(),
      settings: { defaultRateCents: 4800, weeklyOtHours: 40 },
    });
    await selectYear(app);
    await getHoursChart(app).click({ position: { x: 110, y: 100 } });
  },
  'statistics-empty': (app) => openStatistics(app, { sites: [maple] }),
  'statistics-first-week-no-rate': (app) =>
    openStatistics(app, {
      sites: [maple],
      entries: [
        buildEntry('7:00', '15:30', { siteId: maple.id }),
        buildRunningEntry('2027-01-08 6:00', { siteId: maple.id }),
      ],
    }),
  'statistics-partly-rated': async (app) => {
    await openStatistics(app, {
      sites: [maple, harbor, longNameSite],
      entries: buildYearOfEntries().slice(-16),
    });
    await app.page.getByRole('radio').first().click();
    await app.getText(longNameSite.name).scrollIntoViewIfNeeded();
  },
  'schedule-planned': (app) => openSchedule(app, { plannedShifts: PLANNED_SHIFTS }),
  'schedule-upcoming': async (app) => {
    await openSchedule(app, { plannedShifts: PLANNED_SHIFTS });
    await app
      .getButton(/^Cedar Deck,/)
      .last()
      .scrollIntoViewIfNeeded();
  },
  'schedule-empty': (app) => openSchedule(app),
  'schedule-no-sites': (app) =>
    openSchedule(app, { sites: [], entries: [buildEntry('7:00', '15:30')] }),
  'schedule-notifications-off': (app) => openSchedule(app, OVERNIGHT_SCHEDULE),
  'schedule-next-on-today': async (app) => {
    await openSchedule(app, { plannedShifts: [WEDNESDAY_SHIFT] });
    await app.pressButton(app.t('common.back'));
    await app.getButton(app.t('statistics.title')).scrollIntoViewIfNeeded();
  },
  'schedule-editor-week': async (app) => {
    await openSchedule(app);
    await draftWorkweek(app);
  },
  'schedule-editor-copy-overlap': async (app) => {
    await openSchedule(app, { plannedShifts: [WEDNESDAY_SHIFT] });
    await draftWorkweek(app);
  },
  'schedule-editor-overlap': async (app) => {
    await openSchedule(app, { plannedShifts: PLANNED_SHIFTS });
    await openPlannedShift(app, maple.name);
    await pickChipValue(app, app.t('schedule.editor.end'), { time: '13:00' });
    await app.getText(app.t('schedule.violations.overlap')).waitFor();
  },
  'schedule-editor-overnight': async (app) => {
    await openSchedule(app, OVERNIGHT_SCHEDULE);
    await openPlannedShift(app, longNameSite.name);
  },
  'schedule-editor-reminder': async (app) => {
    await openSchedule(app);
    await app.pressButton(app.t('schedule.plan'));
    await pressRow(app, app.t('schedule.editor.reminder'));
    await app.getText(app.t('schedule.editor.noReminder')).waitFor();
  },
};
