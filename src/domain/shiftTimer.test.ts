import { buildBreak, buildRunningEntry, parseTime } from '@test/builders';

import { MINUTE_MS } from './dates';
import { getWorkedMs } from './entry';
import { getMinuteTick, splitTimer, sumFinishedBreakMinutes } from './shiftTimer';

const OPEN_BREAK = buildBreak('14:00', '14:00', { end: null });

describe('splitTimer', () => {
  it.each([
    [-500, 0, '00'],
    [59_999, 0, '59'],
    [12_248_000, 204, '08'],
  ])('splits %d ms into %d minutes and %s seconds', (durationMs, minutes, secondsText) => {
    expect(splitTimer(durationMs)).toEqual({ minutes, secondsText });
  });
});

describe('getMinuteTick', () => {
  it('advances with the worked minute, not with the wall clock minute', () => {
    const entry = buildRunningEntry('7:00:40');

    expect(getMinuteTick(entry, parseTime('7:02:39'))).toBe(parseTime('7:01:40'));
    expect(getMinuteTick(entry, parseTime('7:02:40'))).toBe(parseTime('7:02:40'));
  });

  it('stays constant during an unpaid break', () => {
    const entry = buildRunningEntry('7:00:40', { breaks: [OPEN_BREAK] });

    expect(getMinuteTick(entry, parseTime('14:20:10'))).toBe(OPEN_BREAK.start);
  });

  it('preserves the worked minutes just after a break', () => {
    const entry = buildRunningEntry('7:00', { breaks: [buildBreak('8:00:45', '8:30')] });

    const tick = getMinuteTick(entry, parseTime('8:30:05'));

    expect(Math.floor(getWorkedMs(entry, tick) / MINUTE_MS)).toBe(60);
  });
});

describe('sumFinishedBreakMinutes', () => {
  it('truncates each end to the minute and ignores an open break', () => {
    const breaks = [buildBreak('12:00:50', '12:30:10'), OPEN_BREAK];

    expect(sumFinishedBreakMinutes(buildRunningEntry('7:00', { breaks }))).toBe(30);
  });
});
