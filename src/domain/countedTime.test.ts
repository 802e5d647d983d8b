import { buildBreak, buildEntry, buildRunningEntry, parseTime } from '@test/builders';

import {
  getLiveTotalMinutes,
  getRoundedMinutes,
  selectCountedEntries,
  sumMinutes,
} from './countedTime';
import { formatDecimalHours } from './duration';

const NO_ROUNDING = { roundingMinutes: 0, roundingMode: 'nearest' } as const;
const NEAREST_15 = { roundingMinutes: 15, roundingMode: 'nearest' } as const;

it('counts finished entries that are not unconfirmed', () => {
  const statuses = ['unconfirmed', 'confirmed', 'submitted', 'approved'] as const;
  const entries = [
    buildRunningEntry('9:00'),
    ...statuses.map((status) => buildEntry('7:00', '8:00', { status })),
  ];

  expect(selectCountedEntries(entries, NO_ROUNDING).map((entry) => entry.status)).toEqual([
    'confirmed',
    'submitted',
    'approved',
  ]);
});

it('totals three days of 8:20 as 25.00 hours', () => {
  const entries = [4, 5, 6].map((day) => buildEntry(`2027-01-0${day} 7:00`, '15:20'));

  expect(formatDecimalHours(sumMinutes(selectCountedEntries(entries, NO_ROUNDING)))).toBe('25.00');
});

it('rounds each entry and not the total', () => {
  const entries = [buildEntry('7:00', '8:07'), buildEntry('9:00', '10:07')];

  expect(sumMinutes(selectCountedEntries(entries, NEAREST_15))).toBe(120);
});

it('rounds after deducting unpaid breaks', () => {
  const entry = buildEntry('7:00', '15:02', { breaks: [buildBreak('12:00', '12:10')] });

  expect(getRoundedMinutes(entry, NEAREST_15)).toBe(465);
});

it('keeps the submitted minutes when the rounding rule changes', () => {
  const entry = buildEntry('7:00', '14:52', { status: 'submitted', submittedMinutes: 472 });

  expect(getRoundedMinutes(entry, NEAREST_15)).toBe(472);
});

it('adds the running entry to the live total without rounding', () => {
  const entries = [buildEntry('7:00', '8:08'), buildRunningEntry('9:00')];

  expect(getLiveTotalMinutes(entries, NEAREST_15, parseTime('9:04:59'))).toBe(75 + 4);
});
