import { getWorkedMinutes, isFinished } from '@/domain/entry';
import { buildEntry, parseTime } from '@test/builders';
import { createScenario, type Scenario, SITE_A, SITE_B } from '@test/detectionScenario';
import { expirePro, grantPro } from '@test/pro';

import { ProRequiredError } from '../billing/entitlement';
import { InvalidEntryError } from '../entryWrites';
import { endBreak, startBreak } from './breaks';
import {
  changeShiftSite,
  correctStart,
  discardShift,
  endShift,
  startShift,
  switchSite,
} from './clockActions';
import { ShiftStateError } from './shiftState';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});

const clockIn = (time: string, siteId: string | null = 'A') =>
  app.runAt(time, () => startShift(app.context, { siteId }));
const clockOut = (time: string) => app.runAt(time, () => endShift(app.context));

describe('clocking in and out', () => {
  it.each(['A', null])('records a confirmed entry in whole minutes at site %s', async (siteId) => {
    await clockIn('7:00:40', siteId);
    await clockOut('7:02:40');

    expect(app.listEntries()).toMatchObject([
      { siteId, start: parseTime('7:00'), end: parseTime('7:02'), status: 'confirmed' },
    ]);
  });

  it('works without any permission', async () => {
    app.device.permissions.update({ foregroundLocation: 'blocked', notifications: 'blocked' });
    await clockIn('7:00');
    await clockOut('15:00');

    expect(app.formatEntries()).toEqual(['A 7:00-15:00']);
    expect(app.loggedErrors).toEqual([]);
  });

  it('refuses a clock-in while a shift runs', async () => {
    await clockIn('7:00');

    await expect(clockIn('8:00', 'B')).rejects.toThrow(ShiftStateError);
  });

  it('refuses a second clock-out', async () => {
    await clockIn('7:00');
    await clockOut('15:00');

    await expect(clockOut('15:01')).rejects.toThrow(ShiftStateError);
  });

  it.each(['7:00:50', '6:30'])('offers to discard a shift from 7:00 ended at %s', async (time) => {
    await clockIn('7:00:10');

    expect(await clockOut(time)).toEqual({ status: 'tooShort' });
    expect(app.formatEntries()).toEqual(['A 7:00-']);
  });

  it('accepts a shift of exactly 24 hours', async () => {
    await clockIn('7:00');

    expect(await clockOut('2027-01-05 7:00:59')).toMatchObject({ status: 'saved' });
  });

  it('asks for the end after 24 hours and offers the recorded exit', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.exitSite(SITE_A, '16:30');

    expect(await clockOut('2027-01-06 9:00')).toEqual({
      status: 'needsEndTime',
      suggestedEnd: parseTime('16:30'),
    });
  });

  it('offers a valid end after 24 hours when no exit was recorded', async () => {
    await clockIn('7:00');
    const suggestedEnd = parseTime('15:00');
    expect(await clockOut('2027-01-06 9:00')).toEqual({ status: 'needsEndTime', suggestedEnd });

    endShift(app.context, { end: suggestedEnd });
    expect(app.formatEntries()).toEqual(['A 7:00-15:00']);
  });

  it('does not bring the arrival prompt back after a discard', async () => {
    await app.enterSite(SITE_A, '7:02');
    await clockIn('7:05');
    discardShift(app.context);

    expect(app.listEntries()).toEqual([]);
    expect(app.formatPrompts()).toEqual([]);
  });
});

describe('changing a running shift', () => {
  beforeEach(() => clockIn('7:00'));

  it('switches site without a gap', async () => {
    await app.runAt('11:00:30', () => switchSite(app.context, { siteId: 'B' }));

    expect(app.formatEntries()).toEqual(['A 7:00-11:00', 'B 11:00-']);
  });

  it('replaces the entry on a switch in the minute of the clock-in', async () => {
    await app.runAt('7:00:30', () => switchSite(app.context, { siteId: 'B' }));

    expect(app.formatEntries()).toEqual(['B 7:00-']);
  });

  it('asks for the end on a switch after 24 hours', () => {
    app.setTime('2027-01-05 8:00');
    expect(switchSite(app.context, { siteId: 'B' }).status).toBe('needsEndTime');

    switchSite(app.context, { siteId: 'B', end: parseTime('16:00') });
    expect(app.formatEntries()).toEqual(['A 7:00-16:00', 'B 2027-01-05 8:00-']);
  });

  it('moves the whole entry to another site', async () => {
    await app.runAt('9:00', () => changeShiftSite(app.context, { siteId: 'B' }));

    expect(app.formatEntries()).toEqual(['B 7:00-']);
  });

  it('moves the date with a start that is corrected across midnight', () => {
    correctStart(app.context, { start: parseTime('2027-01-03 23:30') });

    expect(app.listEntries()).toMatchObject([{ date: '2027-01-03' }]);
  });

  it.each(['5:30', '7:01'])('refuses the overlapping or future start %s', (start) => {
    app.addEntries(buildEntry('4:00', '6:00'));

    expect(() => correctStart(app.context, { start: parseTime(start) })).toThrow(InvalidEntryError);
  });
});

describe('breaks', () => {
  const beginBreak = (time: string) => app.runAt(time, () => startBreak(app.context));
  const finishBreak = (time: string) => app.runAt(time, () => endBreak(app.context));
  const listWorkedMinutes = () => app.listEntries().filter(isFinished).map(getWorkedMinutes);

  beforeEach(async () => {
    await grantPro(app);
    await app.clockInOnArrival(SITE_A, '7:00');
  });

  it('need Pro to start', async () => {
    await expirePro(app);

    await expect(beginBreak('12:00')).rejects.toThrow(ProRequiredError);
  });

  it('can be ended, and are deducted, after Pro lapses', async () => {
    await beginBreak('12:00');
    await expirePro(app);
    await finishBreak('12:30');
    await clockOut('15:00');

    expect(listWorkedMinutes()).toEqual([450]);
  });

  it('are clipped when the shift ends during one', async () => {
    await beginBreak('12:00');
    await clockOut('12:20');

    expect(app.listEntries()[0]?.breaks).toMatchObject([{ end: parseTime('12:20') }]);
  });

  it('are dropped when the shift ends at a time before them', async () => {
    await app.exitSite(SITE_A, '11:00');
    await beginBreak('12:00');
    await app.confirmPrompt('departure', '12:20');

    expect(app.listEntries()).toMatchObject([{ end: parseTime('11:00'), breaks: [] }]);
  });

  it('are clipped to a corrected start', async () => {
    await beginBreak('7:10');
    await finishBreak('7:40');
    correctStart(app.context, { start: parseTime('7:30') });

    expect(app.listEntries()[0]?.breaks).toMatchObject([{ start: parseTime('7:30') }]);
  });

  it('move to the new entry when a switch is confirmed after them', async () => {
    await app.exitSite(SITE_A, '11:00');
    await app.enterSite(SITE_B, '11:20');
    await beginBreak('12:00');
    await finishBreak('12:30');
    await app.confirmPrompt('switch', '13:00');
    await clockOut('13:20');

    expect(listWorkedMinutes()).toEqual([240, 90]);
  });

  it('account for an absence, which then gets no card', async () => {
    await beginBreak('12:00');
    await app.exitSite(SITE_A, '12:02');
    await app.enterSite(SITE_A, '12:28');

    expect(app.formatPrompts()).toEqual([]);
  });
});
