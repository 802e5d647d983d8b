import { describeNextShift } from '@/locales/plannedShiftText';
import { parseTime, TEST_DATE } from '@test/builders';
import { buildPlannedShift } from '@test/plannedShifts';
import { expirePro } from '@test/pro';
import { createScheduleApp } from '@test/scheduleApp';

import { findNextShift, listCalendarShifts, listUpcomingShifts } from './scheduleQueries';
import { getLocalization } from '../localization';

it('lists an overnight shift only on the date that it starts', async () => {
  const app = await createScheduleApp(buildPlannedShift('maple', '22:00', '2027-01-05 6:00'));
  const countShifts = (date: string) =>
    listCalendarShifts(app.context, { start: date, end: date }).length;

  expect(['2027-01-04', '2027-01-05'].map(countShifts)).toEqual([1, 0]);
});

it.each([
  ['2027-01-01', ['7:00', '2027-01-05 0:00']],
  ['2027-01-04', ['2027-01-05 0:00']],
])('lists as upcoming the shifts after %s that have not started', async (date, expectedStarts) => {
  const app = await createScheduleApp(
    buildPlannedShift('maple', '5:00', '7:00'),
    buildPlannedShift('maple', '7:00', '9:00'),
    buildPlannedShift('maple', '2027-01-05 0:00', '4:00'),
  );

  expect(listUpcomingShifts(app.context, date)).toMatchObject(
    expectedStarts.map((start) => ({ start: parseTime(start) })),
  );
});

it.each([
  ['2027-01-04', /^Next: Today 7:00\sAM$/],
  ['2027-01-10', /^Next: Sun 7:00\sAM$/],
  ['2027-01-11', /^Next: Jan 11$/],
])('describes a next shift on %s as %s', async (date, expectedText) => {
  const { context } = await createScheduleApp(buildPlannedShift('maple', `${date} 7:00`, '15:00'));
  const text = describeNextShift(findNextShift(context)!, TEST_DATE, getLocalization(context));

  expect(text).toMatch(expectedText);
});

it('hides the next shift without Pro', async () => {
  const app = await createScheduleApp(buildPlannedShift('maple', '7:00', '15:00'));
  await expirePro(app);

  expect(findNextShift(app.context)).toBeNull();
});
