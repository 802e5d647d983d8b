import { buildBreak, parseTime, parseZonedTime } from '@test/builders';
import { buildDraft, buildTimeContext } from '@test/entryDrafts';

import { addDraftEnd, changeEndTime, changeStartDate } from './entryTimeEdits';

const timeContext = buildTimeContext('2027-01-08 9:00');

describe('changeEndTime', () => {
  it.each([
    ['keeps the date of a later time', '8:00', '17:00', '17:00'],
    ['moves an earlier time to the next day', '22:00', '6:00', '2027-01-05 6:00'],
    ['moves midnight to the next day', '16:00', '0:00', '2027-01-05 0:00'],
    ['does not infer a shift over 16 hours', '8:00', '4:00', '4:00'],
    ['does not infer 24 hours from equal times', '8:00', '8:00', '8:00'],
    [
      'does not infer an end in the future',
      '2027-01-07 22:00',
      '2027-01-07 10:00',
      '2027-01-07 10:00',
    ],
    ['returns to the start date from over 24 hours', '22:00', '2027-01-05 23:30', '23:30'],
  ])('%s', (_name, start, pickedEnd, expectedEnd) => {
    expect(
      changeEndTime(buildDraft(start, '23:59'), parseZonedTime(pickedEnd), timeContext),
    ).toMatchObject({
      start: parseZonedTime(start),
      end: parseZonedTime(expectedEnd),
    });
  });
});

describe('changeStartDate', () => {
  it('moves the end and the breaks by the same number of days', () => {
    const draft = buildDraft('8:00', '16:00', { breaks: [buildBreak('12:00', '12:30')] });

    expect(changeStartDate(draft, parseZonedTime('2026-10-30 8:00'), timeContext)).toMatchObject({
      end: parseZonedTime('2026-10-30 16:00'),
      breaks: [{ start: parseTime('2026-10-30 12:00'), end: parseTime('2026-10-30 12:30') }],
    });
  });

  it('keeps an overnight entry overnight', () => {
    const draft = buildDraft('22:00', '2027-01-05 6:00');

    expect(changeStartDate(draft, parseZonedTime('2027-01-05 22:00'), timeContext).end).toEqual(
      parseZonedTime('2027-01-06 6:00'),
    );
  });

  it('moves the end of a short entry across the start of daylight saving', () => {
    const draft = buildDraft('2026-03-08 8:00', '9:00');

    expect(changeStartDate(draft, parseZonedTime('2026-03-07 8:00'), timeContext).end).toEqual(
      parseZonedTime('2026-03-07 9:00'),
    );
  });

  it('keeps the end when the new date corrects an invalid duration', () => {
    const draft = buildDraft('22:00', '6:00');

    expect(changeStartDate(draft, parseZonedTime('2027-01-03 22:00'), timeContext).end).toEqual(
      draft.end,
    );
  });

  it('leaves a running entry without an end', () => {
    const draft = buildDraft('8:00', '9:00', { end: null });

    expect(changeStartDate(draft, parseZonedTime('2027-01-03 8:00'), timeContext).end).toBeNull();
  });
});

describe('addDraftEnd', () => {
  const draft = buildDraft('7:00', '8:00', { start: parseZonedTime('7:00:40'), end: null });

  it.each([
    ['the current minute within 12 hours', '16:20:30', '16:20'],
    ['8 hours after the start of a longer entry', '2027-01-06 9:00', '15:00'],
  ])('ends at %s', (_name, now, expectedEnd) => {
    expect(addDraftEnd(draft, buildTimeContext(now)).end).toEqual(parseZonedTime(expectedEnd));
  });

  it('keeps a break that is later than 8 hours after the start', () => {
    const breaks = [buildBreak('16:00', '16:30')];

    expect(addDraftEnd({ ...draft, breaks }, timeContext).breaks).toEqual(breaks);
  });

  it('ends an open break with the entry', () => {
    const breaks = [buildBreak('14:30', '14:30', { end: null })];

    expect(addDraftEnd({ ...draft, breaks }, timeContext).breaks).toMatchObject([
      { end: parseTime('15:00') },
    ]);
  });
});
