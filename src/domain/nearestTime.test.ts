import { parseTime, parseZonedTime, TEST_TIME_ZONE } from '@test/builders';

import { resolveNearestTime } from './nearestTime';
import { createOffsetLookup } from './timeZone';

const getOffset = createOffsetLookup(TEST_TIME_ZONE);

describe('resolveNearestTime', () => {
  it.each([
    ['keeps the date of a small correction', '2027-01-08 7:02', '6:45', '2027-01-08'],
    ['moves back across midnight', '2027-01-08 0:10', '23:50', '2027-01-07'],
    ['moves forward across midnight', '2027-01-07 23:50', '0:10', '2027-01-08'],
    ['moves across the end of a year', '2027-01-01 1:00', '22:00', '2026-12-31'],
    ['moves across a daylight saving change', '2027-03-13 23:00', '6:00', '2027-03-14'],
    ['keeps the date when PM is picked for AM', '2027-01-08 7:02', '19:30', '2027-01-08'],
    ['keeps the date when AM is picked for PM', '2027-01-08 15:32', '3:00', '2027-01-08'],
  ])('%s', (_name, previous, pickedTime, expectedDate) => {
    const picked = parseZonedTime(`${previous.slice(0, 10)} ${pickedTime}`);

    expect(resolveNearestTime(picked, parseTime(previous), getOffset)).toEqual(
      parseZonedTime(`${expectedDate} ${pickedTime}`),
    );
  });
});
