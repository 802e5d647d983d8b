import {
  buildBreak,
  buildEntry,
  buildRunningEntry,
  parseTime,
  parseZonedTime,
} from '@test/builders';

import { finishEntry, getUnpaidBreakMinutes, getWorkedMinutes, getWorkedMs } from './entry';

describe('worked time', () => {
  it('deducts unpaid breaks and not paid ones', () => {
    const breaks = [buildBreak('9:00', '9:15', { unpaid: false }), buildBreak('12:00', '12:30')];
    const entry = buildEntry('7:00', '15:30', { breaks });

    expect(getWorkedMinutes(entry)).toBe(480);
    expect(getUnpaidBreakMinutes(entry)).toBe(30);
  });

  it('is 7:00 for 22:00 to 6:00 when the clocks go forward', () => {
    expect(getWorkedMinutes(buildEntry('2027-03-13 22:00', '2027-03-14 6:00'))).toBe(420);
  });

  it('is 9:00 for 22:00 to 6:00 when the clocks go back', () => {
    expect(getWorkedMinutes(buildEntry('2027-11-06 22:00', '2027-11-07 6:00'))).toBe(540);
  });

  it('keeps the seconds of a running entry', () => {
    expect(getWorkedMs(buildRunningEntry('7:02:30'), parseTime('7:03:10'))).toBe(40_000);
  });

  it('does not advance during an open unpaid break', () => {
    const entry = buildRunningEntry('7:00', {
      breaks: [buildBreak('7:10', '7:10', { end: null })],
    });

    expect(getWorkedMs(entry, parseTime('7:45'))).toBe(600_000);
  });
});

describe('finishEntry', () => {
  it('truncates the entry and its breaks to whole minutes', () => {
    const running = buildRunningEntry('7:02:59', { breaks: [buildBreak('12:00:40', '12:30:10')] });

    expect(finishEntry(running, parseZonedTime('15:30:01'))).toMatchObject({
      status: 'confirmed',
      start: parseTime('7:02'),
      end: parseTime('15:30'),
      breaks: [{ start: parseTime('12:00'), end: parseTime('12:30') }],
    });
  });

  it('ends an open break with the entry', () => {
    const running = buildRunningEntry('7:00', {
      breaks: [buildBreak('12:00', '12:00', { end: null })],
    });

    expect(finishEntry(running, parseZonedTime('12:20')).breaks).toMatchObject([
      { end: parseTime('12:20') },
    ]);
  });

  it('drops a break that starts after the end', () => {
    const running = buildRunningEntry('7:00', { breaks: [buildBreak('12:00', '12:30')] });

    expect(finishEntry(running, parseZonedTime('11:00')).breaks).toEqual([]);
  });

  it('keeps the start date and both UTC offsets across midnight and daylight saving', () => {
    expect(buildEntry('2027-03-13 22:00', '2027-03-14 6:00')).toMatchObject({
      date: '2027-03-13',
      tzOffsetMin: -480,
      endTzOffsetMin: -420,
    });
  });
});
