import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { addDays } from '@/domain/dates';
import type { ShiftDraft } from '@/domain/schedule/shiftDraft';
import { parseTime, TEST_DATE } from '@test/builders';
import { buildPlannedShift, buildShiftDraft } from '@test/plannedShifts';
import { expirePro, grantPro } from '@test/pro';
import { createScheduleApp } from '@test/scheduleApp';
import { createTestApp, type TestApp } from '@test/testApp';

import { listPlannedShiftReminders } from './reminders';
import { deletePlannedShifts, savePlannedShifts } from './shiftChanges';
import { endShift, startShift } from '../shifts/clockActions';
import { deleteSite } from '../sites/siteWrites';

const shift = buildPlannedShift('maple', '7:00', '15:00');

async function listReminders(app: TestApp, state: 'scheduled' | 'presented' | 'history') {
  await app.waitUntilIdle();
  return app.device.notifications[state].get().filter(({ id }) => id.startsWith('plannedShift:'));
}

function editShift(app: TestApp, overrides: Partial<ShiftDraft>) {
  savePlannedShifts(app.context, { id: shift.id, draft: buildShiftDraft(overrides) });
  return app.waitUntilIdle();
}

it('schedules a reminder with clock times at the lead time', async () => {
  const app = await createScheduleApp(shift);

  expect(await listReminders(app, 'scheduled')).toMatchObject([
    {
      deliverAt: parseTime('6:30'),
      title: expect.stringMatching(/^Maple Remodel at 7:00\sAM$/),
      body: expect.stringMatching(/Mon, Jan 4, 7:00\sAM\s– 3:00\sPM$/),
    },
  ]);
});

it('reschedules the reminder of an edited shift', async () => {
  const app = await createScheduleApp(shift);
  await editShift(app, { startMinute: 9 * 60, remindMinBefore: 60 });

  expect(await listReminders(app, 'scheduled')).toMatchObject([{ deliverAt: parseTime('8:00') }]);
});

it.each<[string, (app: TestApp) => unknown]>([
  ['the reminder is turned off', (app) => editShift(app, { remindMinBefore: null })],
  ['the shift is deleted', (app) => deletePlannedShifts(app.context, [shift.id])],
  ['the site is deleted', (app) => deleteSite(app.context, 'maple')],
  ['Pro lapses', expirePro],
  ['the user clocks in at the site', (app) => startShift(app.context, { siteId: 'maple' })],
])('cancels the reminder when %s', async (_name, applyChange) => {
  const app = await createScheduleApp(shift);
  expect(await listReminders(app, 'scheduled')).toHaveLength(1);

  await applyChange(app);

  expect(await listReminders(app, 'scheduled')).toEqual([]);
});

it('schedules the reminder again when Pro returns', async () => {
  const app = await createScheduleApp(shift);
  await expirePro(app);
  await grantPro(app);

  expect(await listReminders(app, 'scheduled')).toHaveLength(1);
});

it.each(['harbor', null])('keeps the reminder while clocked in at site %s', async (siteId) => {
  const app = await createScheduleApp(shift);
  startShift(app.context, { siteId });

  expect(await listReminders(app, 'scheduled')).toHaveLength(1);
});

it("keeps tomorrow's reminder while clocked in at the same site", async () => {
  const app = await createScheduleApp(buildPlannedShift('maple', '2027-01-05 7:00', '15:00'));
  startShift(app.context, { siteId: 'maple' });

  expect(await listReminders(app, 'scheduled')).toHaveLength(1);
});

it('does not deliver a suppressed reminder on a clock-out during the shift', async () => {
  const app = await createScheduleApp(shift);
  startShift(app.context, { siteId: 'maple' });
  await app.waitUntilIdle();
  app.setTime('11:00');
  endShift(app.context);

  expect(await listReminders(app, 'history')).toEqual([]);
});

it('alerts once across a restart and an edit of the end', async () => {
  const app = await createScheduleApp(shift);
  app.setTime('6:35');
  await app.restart();
  await editShift(app, { endMinute: 16 * 60 });

  expect(await listReminders(app, 'history')).toHaveLength(1);
  expect(await listReminders(app, 'presented')).toHaveLength(1);
});

it('alerts again for a shift that was postponed after its reminder', async () => {
  const app = await createScheduleApp(shift);
  app.setTime('6:35');
  await editShift(app, { startMinute: 9 * 60 });
  app.setTime('8:30');

  expect(await listReminders(app, 'history')).toHaveLength(2);
});

it('schedules the 50 earliest reminders and adds later ones as those pass', async () => {
  const dates = Array.from({ length: 60 }, (_, index) => addDays(TEST_DATE, index));
  const app = await createScheduleApp(
    ...dates.map((date) => buildPlannedShift('maple', `${date} 7:00`, '15:00')),
  );
  const expected = dates.map((date) => ({ deliverAt: parseTime(`${date} 6:30`) }));
  expect(await listReminders(app, 'scheduled')).toMatchObject(expected.slice(0, 50));

  app.setTime('18:00');
  await app.restart();

  expect(await listReminders(app, 'scheduled')).toMatchObject(expected.slice(1, 51));
});

it('runs one query that neither scans nor sorts', async () => {
  const sqlite = new (await initSqlJs()).Database();
  const queries: string[] = [];
  const db = drizzle(sqlite, { logger: { logQuery: (query) => queries.push(query) } });
  const app = await createTestApp({ overrideDependencies: () => ({ db }) });
  await grantPro(app);
  queries.length = 0;

  listPlannedShiftReminders(app.context);

  expect(queries).toHaveLength(1);
  const plan = sqlite.exec(`explain query plan ${queries[0]}`)[0]!.values.join('\n');
  expect(plan).toContain('planned_shifts_reminder_time');
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});
