import { buildPlannedShift } from '@test/plannedShifts';

import { plannedShiftSchema } from './plannedShift';

it.each([
  ['6:00', false],
  ['7:00', false],
  ['7:01', true],
  ['2027-01-05 7:00', true],
  ['2027-01-05 7:01', false],
])('validates a record from 7:00 to %s as %s', (end, isValid) => {
  expect(plannedShiftSchema.safeParse(buildPlannedShift('maple', '7:00', end)).success).toBe(
    isValid,
  );
});
