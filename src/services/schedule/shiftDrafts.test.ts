import { buildPlannedShift } from '@test/plannedShifts';
import { createScheduleApp } from '@test/scheduleApp';
import { createTestApp } from '@test/testApp';

import { createShiftDraft } from './shiftDrafts';

const mondayShift = buildPlannedShift('maple', '8:00', '12:00', { remindMinBefore: null });

it('repeats the site, times and reminder of the preceding shift', async () => {
  const app = await createScheduleApp(mondayShift);

  expect(createShiftDraft(app.context, '2027-01-06')).toEqual({
    siteId: 'maple',
    date: '2027-01-06',
    startMinute: 8 * 60,
    endMinute: 12 * 60,
    copyWeekdays: [],
    remindMinBefore: null,
  });
});

it('starts at the end of the last shift of the same date', async () => {
  const app = await createScheduleApp(mondayShift);
  expect(createShiftDraft(app.context)).toMatchObject({ startMinute: 12 * 60, endMinute: 14 * 60 });
});

it('moves to tomorrow when the shift would already have ended', async () => {
  const app = await createScheduleApp();
  app.setTime('18:00');

  expect(createShiftDraft(app.context)).toMatchObject({ date: '2027-01-05', startMinute: 7 * 60 });
});

it('returns null without a site', async () => {
  expect(createShiftDraft((await createTestApp()).context)).toBeNull();
});
