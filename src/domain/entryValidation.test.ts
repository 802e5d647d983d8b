import { buildBreak, buildEntry, buildRunningEntry, parseTime } from '@test/builders';

import type { TimeEntry } from './entry';
import { findEntryViolation } from './entryValidation';

const NOW = parseTime('2027-01-06 12:00:30');

function findViolationCode(entry: TimeEntry, ...otherEntries: TimeEntry[]) {
  return findEntryViolation(entry, otherEntries, NOW)?.code ?? null;
}

describe('times', () => {
  it.each([
    ['8:00', '8:01', null],
    ['8:00', '8:00', 'endNotAfterStart'],
    ['8:00', '7:59', 'endNotAfterStart'],
    ['8:00', '2027-01-05 8:00', null],
    ['8:00', '2027-01-05 8:01', 'tooLong'],
    ['2026-10-31 8:00', '2026-11-01 8:00', 'tooLong'],
    ['2026-03-07 8:00', '2026-03-08 9:00', null],
    ['2027-01-06 8:00', '12:00', null],
    ['2027-01-06 8:00', '12:01', 'endInFuture'],
    ['2027-01-06 12:01', '13:00', 'startInFuture'],
  ])('%s to %s gives %s', (start, end, expected) => {
    expect(findViolationCode(buildEntry(start, end))).toBe(expected);
  });

  it('accepts a running entry older than 24 hours', () => {
    expect(findViolationCode(buildRunningEntry('8:00'))).toBeNull();
  });
});

describe('overlap with an entry from 8:00 to 12:00', () => {
  const storedEntry = buildEntry('8:00', '12:00');

  it.each([
    ['crosses its start', '7:00', '8:01'],
    ['crosses its end', '11:59', '13:00'],
    ['is inside it', '9:00', '10:00'],
    ['contains it', '7:00', '13:00'],
    ['equals it', '8:00', '12:00'],
    ['shares its start and is shorter', '8:00', '9:00'],
    ['shares its start and is longer', '8:00', '13:00'],
    ['shares its end and is shorter', '11:00', '12:00'],
    ['shares its end and is longer', '7:00', '12:00'],
    ['reaches it from the previous day', '2027-01-03 22:00', '2027-01-04 8:30'],
  ])('rejects an entry that %s', (_name, start, end) => {
    expect(findEntryViolation(buildEntry(start, end), [storedEntry], NOW)).toEqual({
      code: 'overlap',
      conflictingEntry: storedEntry,
    });
  });

  it.each([
    ['precedes it', '6:00', '7:00'],
    ['ends at its start', '7:00', '8:00'],
    ['starts at its end', '12:00', '13:00'],
    ['follows it', '13:00', '14:00'],
  ])('accepts an entry that %s', (_name, start, end) => {
    expect(findViolationCode(buildEntry(start, end), storedEntry)).toBeNull();
  });

  it('ignores the stored version of the same entry', () => {
    expect(
      findViolationCode(buildEntry('9:00', '13:00', { id: storedEntry.id }), storedEntry),
    ).toBeNull();
  });

  it.each([
    ['7:00', 'overlap'],
    ['11:59:59', 'overlap'],
    ['12:00', null],
  ])('gives a running entry from %s the result %s', (start, expected) => {
    expect(findViolationCode(buildRunningEntry(start), storedEntry)).toBe(expected);
  });
});

describe('overlap with an entry running since 14:00:30', () => {
  it.each([
    ['13:00', '14:00', null],
    ['13:00', '14:01', 'overlap'],
    ['2027-01-05 20:00', '21:00', 'overlap'],
  ])('%s to %s gives %s', (start, end, expected) => {
    expect(findViolationCode(buildEntry(start, end), buildRunningEntry('14:00:30'))).toBe(expected);
  });
});

describe('breaks', () => {
  it.each([
    ['8:00', '8:30', null],
    ['15:30', '16:00', null],
    ['12:30', '13:00', null],
    ['7:59', '8:30', 'breakOutsideEntry'],
    ['15:30', '16:01', 'breakOutsideEntry'],
    ['10:00', '10:00', 'breakEndNotAfterStart'],
    ['12:29', '13:00', 'breaksOverlap'],
    ['11:00', '13:00', 'breaksOverlap'],
  ])('%s to %s, beside 12:00 to 12:30 in 8:00 to 16:00, gives %s', (start, end, expected) => {
    const breaks = [buildBreak('12:00', '12:30'), buildBreak(start, end)];

    expect(findViolationCode(buildEntry('8:00', '16:00', { breaks }))).toBe(expected);
  });

  it('accepts an open break in a running entry only', () => {
    const breaks = [buildBreak('12:00', '12:00', { end: null })];

    expect(findViolationCode(buildRunningEntry('8:00', { breaks }))).toBeNull();
    expect(findViolationCode(buildEntry('8:00', '16:00', { breaks }))).toBe('breakOutsideEntry');
  });

  it('rejects a break of a running entry that ends in the future', () => {
    const breaks = [buildBreak('2027-01-06 11:45', '2027-01-06 12:15')];

    expect(findViolationCode(buildRunningEntry('2027-01-06 8:00', { breaks }))).toBe(
      'breakOutsideEntry',
    );
  });
});
