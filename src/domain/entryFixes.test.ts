import fc from 'fast-check';

import {
  buildBreak,
  buildEntry,
  buildRunningEntry,
  parseTime,
  parseZonedTime,
} from '@test/builders';
import { buildDraft, buildTimeContext } from '@test/entryDrafts';

import type { TimeEntry } from './entry';
import { applyEntryDraft, type EntryDraft } from './entryDraft';
import { listInvalidFields, suggestEntryFix } from './entryFixes';
import { findEntryViolation } from './entryValidation';

const timeContext = buildTimeContext('2027-01-06 12:00:30');

function findViolation(draft: EntryDraft, entries: TimeEntry[]) {
  return findEntryViolation(applyEntryDraft('draft', null, draft), entries, timeContext.now);
}

function findFix(draft: EntryDraft, entries: TimeEntry[] = []) {
  return suggestEntryFix(draft, findViolation(draft, entries)!, entries, timeContext);
}

describe('an overlap with 8:00 to 12:00', () => {
  const entries = [buildEntry('8:00', '12:00')];

  it.each([
    ['11:00', '13:00', '12:00', '13:00', 'startTime', ['start']],
    ['6:00', '9:00', '6:00', '8:00', 'endTime', ['end']],
    ['7:00', '15:00', '12:00', '15:00', 'startTime', ['start', 'end']],
    ['10:30', '11:30', '12:00', '13:00', 'interval', ['start', 'end']],
    ['8:30', '9:30', '7:00', '8:00', 'interval', ['start', 'end']],
  ])('changes %s–%s to %s–%s', (start, end, expectedStart, expectedEnd, kind, invalidFields) => {
    const draft = buildDraft(start, end);

    expect(findFix(draft, entries)).toMatchObject({
      kind,
      draft: buildDraft(expectedStart, expectedEnd),
    });
    expect(listInvalidFields(draft, findViolation(draft, entries)!)).toEqual(invalidFields);
  });

  it('starts a running entry after the last finished entry', () => {
    const draft = buildDraft('7:00', '8:00', { end: null });

    expect(findFix(draft, [...entries, buildEntry('13:00', '14:00')])?.draft).toEqual({
      ...draft,
      start: parseZonedTime('14:00'),
    });
  });
});

it('ends an entry at the minute in which the running entry started', () => {
  expect(findFix(buildDraft('6:00', '9:00'), [buildRunningEntry('7:02:30')])?.draft.end).toEqual(
    parseZonedTime('7:02'),
  );
});

it('resolves every overlap with one fix', () => {
  const intervals = fc
    .tuple(fc.integer({ min: 0, max: 1400 }), fc.integer({ min: 1, max: 500 }))
    .map(([start, length]) => [`0:${start}`, `0:${start + length}`] as const);
  const property = fc.property(
    intervals,
    fc.array(intervals, { minLength: 1, maxLength: 5 }),
    (interval, storedIntervals) => {
      const draft = buildDraft(...interval);
      const entries = storedIntervals.map((stored) => buildEntry(...stored));
      fc.pre(findViolation(draft, entries) !== null);

      expect(findViolation(findFix(draft, entries)!.draft, entries)).toBeNull();
    },
  );
  fc.assert(property, { seed: 20270104, numRuns: 200 });
});

describe('invalid times', () => {
  it.each([
    ['an end before the start', '22:00', '6:00', '22:00', '2027-01-05 6:00'],
    ['an entry over 24 hours', '8:00', '2027-01-05 16:00', '8:00', '16:00'],
    ['an end later today', '2027-01-06 8:00', '16:00', '2027-01-06 8:00', '12:00'],
    ['a start later today', '2027-01-06 22:00', '6:00', '2027-01-05 22:00', '2027-01-06 6:00'],
  ])('corrects %s', (_name, start, end, expectedStart, expectedEnd) => {
    expect(findFix(buildDraft(start, end))?.draft).toEqual(buildDraft(expectedStart, expectedEnd));
  });

  it('offers no end in the future', () => {
    expect(findFix(buildDraft('2027-01-06 8:00', '7:00'))).toBeNull();
  });
});

describe('breaks outside the entry', () => {
  it('clips one that is partly outside and drops one that is fully outside', () => {
    const breaks = [buildBreak('12:00', '12:30'), buildBreak('14:00', '14:15')];

    expect(findFix(buildDraft('8:00', '12:10', { breaks }))?.draft.breaks).toEqual([
      { ...breaks[0], end: parseTime('12:10') },
    ]);
  });

  it('keeps the open break of a running entry open', () => {
    const breaks = [buildBreak('12:00', '12:00', { end: null })];

    expect(findFix(buildDraft('12:10', '13:00', { end: null, breaks }))?.draft.breaks).toEqual([
      { ...breaks[0], start: parseTime('12:10') },
    ]);
  });
});
