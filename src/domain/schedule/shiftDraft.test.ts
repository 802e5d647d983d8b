import { buildShiftDraft } from '@test/plannedShifts';

import { changeStartMinute, listDraftDates, listRemainingWorkdays } from './shiftDraft';

describe('changeStartMinute on a draft from 7:00 to 15:00', () => {
  it.each([
    ['keeps the end for a start before it', 9, 15],
    ['keeps the duration for a start at the end', 15, 23],
    ['keeps the duration across midnight for a start after the end', 22, 6],
  ])('%s', (_name, startHour, expectedEndHour) => {
    expect(changeStartMinute(buildShiftDraft(), startHour * 60).endMinute).toBe(
      expectedEndHour * 60,
    );
  });
});

it('lists copies in date order, within the six days after the shift', () => {
  const draft = buildShiftDraft({ date: '2027-01-07', copyWeekdays: [1, 4, 5] });
  expect(listDraftDates(draft)).toEqual(['2027-01-07', '2027-01-08', '2027-01-11']);
});

it.each([
  ['Monday', '2027-01-04', [2, 3, 4, 5]],
  ['Friday', '2027-01-08', []],
  ['Saturday', '2027-01-09', [1, 2, 3, 4, 5]],
  ['Sunday', '2027-01-10', [1, 2, 3, 4, 5]],
])('lists the workdays that remain after %s', (_name, date, expected) => {
  expect(listRemainingWorkdays(date)).toEqual(expected);
});
