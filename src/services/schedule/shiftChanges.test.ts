import { listShiftsStartingFrom } from '@/db/plannedShifts';
import type { ShiftDraft } from '@/domain/schedule/shiftDraft';
import { parseTime } from '@test/builders';
import { buildPlannedShift, buildShiftDraft } from '@test/plannedShifts';
import { expirePro } from '@test/pro';
import { createScheduleApp } from '@test/scheduleApp';
import type { TestApp } from '@test/testApp';

import { deletePlannedShifts, restorePlannedShifts, savePlannedShifts } from './shiftChanges';
import { findDraftViolation, InvalidPlannedShiftError } from './shiftValidation';
import { ProRequiredError } from '../billing/entitlement';
import { deleteSite } from '../sites/siteWrites';

function saveDraft(app: TestApp, overrides: Partial<ShiftDraft> = {}) {
  return savePlannedShifts(app.context, { id: 'shift', draft: buildShiftDraft(overrides) });
}

function findViolation(app: TestApp, overrides: Partial<ShiftDraft> = {}) {
  return findDraftViolation(app.context, { id: 'shift', draft: buildShiftDraft(overrides) });
}

function listShifts(app: TestApp) {
  return listShiftsStartingFrom(app.context.db, 0, 100);
}

describe('savePlannedShifts', () => {
  it('keeps the wall-clock time of copies across daylight saving', async () => {
    const app = await createScheduleApp();
    saveDraft(app, { date: '2027-03-12', copyWeekdays: [1] });

    expect(listShifts(app)).toMatchObject([
      { start: parseTime('2027-03-12 7:00'), end: parseTime('2027-03-12 15:00') },
      { start: parseTime('2027-03-15 7:00'), end: parseTime('2027-03-15 15:00') },
    ]);
  });

  it('puts an end before the start on the next day', async () => {
    const app = await createScheduleApp();
    saveDraft(app, { startMinute: 22 * 60, endMinute: 6 * 60 });

    expect(listShifts(app)).toMatchObject([{ end: parseTime('2027-01-05 6:00') }]);
  });

  it('lets a copy take the time that the edited shift frees', async () => {
    const app = await createScheduleApp();
    saveDraft(app, { date: '2027-01-05' });
    saveDraft(app, { date: '2027-01-04', copyWeekdays: [2] });

    expect(listShifts(app)).toMatchObject([
      { id: 'shift', start: parseTime('7:00') },
      { start: parseTime('2027-01-05 7:00') },
    ]);
  });

  it('stores nothing when one copy overlaps', async () => {
    const app = await createScheduleApp(buildPlannedShift('harbor', '2027-01-06 9:00', '11:00'));

    expect(() => saveDraft(app, { copyWeekdays: [2, 3] })).toThrow(InvalidPlannedShiftError);
    expect(listShifts(app)).toHaveLength(1);
  });

  it('requires Pro', async () => {
    const app = await createScheduleApp();
    await expirePro(app);

    expect(() => saveDraft(app)).toThrow(ProRequiredError);
  });
});

describe('findDraftViolation for 7:00 to 15:00', () => {
  it.each([
    ['6:00', '7:01', 'overlap'],
    ['14:59', '16:00', 'overlap'],
    ['9:00', '10:00', 'overlap'],
    ['6:00', '16:00', 'overlap'],
    ['2027-01-03 22:00', '2027-01-04 8:00', 'overlap'],
    ['6:00', '7:00', undefined],
    ['15:00', '16:00', undefined],
  ])('beside a shift from %s to %s returns %s', async (start, end, expectedCode) => {
    const app = await createScheduleApp(buildPlannedShift('harbor', start, end));
    expect(findViolation(app)?.code).toBe(expectedCode);
  });

  it('identifies the overlapping copy and the conflicting shift', async () => {
    const app = await createScheduleApp(buildPlannedShift('harbor', '2027-01-06 9:00', '11:00'));

    expect(findViolation(app, { copyWeekdays: [2, 3] })).toMatchObject({
      date: '2027-01-06',
      conflictingShift: { site: { name: 'Harbor Lofts' } },
    });
  });

  it('ignores the shifts of a deleted site', async () => {
    const app = await createScheduleApp(buildPlannedShift('harbor', '7:00', '15:00'));
    deleteSite(app.context, 'harbor');

    expect(findViolation(app)).toBeNull();
  });

  it.each<[string, Partial<ShiftDraft>]>([
    ['endNotAfterStart', { endMinute: 7 * 60 }],
    // The clocks go back that night, so 23:30 on the clock lasts 24:30.
    ['tooLong', { date: '2027-11-06', endMinute: 6 * 60 + 30 }],
    ['alreadyEnded', { date: '2027-01-03' }],
    ['siteDeleted', { siteId: 'unknown' }],
  ])('returns %s for %j', async (expectedCode, overrides) => {
    expect(findViolation(await createScheduleApp(), overrides)?.code).toBe(expectedCode);
  });

  it('accepts an edit of a shift that has ended', async () => {
    const app = await createScheduleApp();
    saveDraft(app);
    app.setTime('18:00');

    expect(findViolation(app, { siteId: 'harbor' })).toBeNull();
  });
});

describe('restorePlannedShifts', () => {
  const shift = buildPlannedShift('harbor', '7:00', '15:00');

  it('undoes a deletion', async () => {
    const app = await createScheduleApp(shift);
    const deletedShifts = deletePlannedShifts(app.context, [shift.id]);
    expect(listShifts(app)).toEqual([]);

    restorePlannedShifts(app.context, deletedShifts);

    expect(listShifts(app)).toMatchObject([shift]);
  });

  it('rejects a shift whose time was taken since', async () => {
    const app = await createScheduleApp(shift);
    const deletedShifts = deletePlannedShifts(app.context, [shift.id]);
    saveDraft(app);

    expect(() => restorePlannedShifts(app.context, deletedShifts)).toThrow(
      InvalidPlannedShiftError,
    );
  });
});
