import { parseTime } from '@test/builders';
import { createScenario, type Scenario, SITE_A, SITE_B } from '@test/detectionScenario';

import { InvalidEntryError } from '../entryWrites';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});
afterEach(() => expect(app.loggedErrors).toEqual([]));

describe('departure prompt', () => {
  beforeEach(() => app.clockInOnArrival(SITE_A, '7:02'));

  it('shows at once and notifies 3 minutes later', async () => {
    await app.exitSite(SITE_A, '15:32');
    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:32']);

    app.setTime('15:34:59');
    expect(app.listPresentedTitles()).toEqual([]);
    app.setTime('15:35');
    expect(app.listPresentedTitles()).toEqual(['Clock out of A?']);
  });

  it('stays while the shift runs, and ends the entry at the exit time', async () => {
    await app.exitSite(SITE_A, '15:32');
    await app.confirmPrompt('departure', '2027-01-09 9:00');

    expect(app.formatEntries()).toEqual(['A 7:02-15:32']);
  });

  it('is not raised by an exit within 3 minutes of the first enter', async () => {
    await app.exitSite(SITE_A, '7:04');
    expect(app.formatPrompts()).toEqual([]);

    app.setTime('7:30');
    expect(app.formatPrompts()).toEqual([]);
    expect(app.listPresentedTitles()).toEqual([]);
  });

  it('is cancelled without an alert by a re-entry within 3 minutes', async () => {
    await app.exitSite(SITE_A, '10:00:00');
    await app.enterSite(SITE_A, '10:00:25');
    app.setTime('10:30');

    expect(app.formatPrompts()).toEqual([]);
    expect(app.listAlerts()).toEqual(['Clock in at A?']);
    expect(app.formatEntries()).toEqual(['A 7:02-']);
  });

  it('uses the last exit after jitter', async () => {
    await app.exitSite(SITE_A, '15:29');
    await app.enterSite(SITE_A, '15:30');
    await app.exitSite(SITE_A, '15:31');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:31']);
  });

  it('keeps its time and its notification when the phone passes the site again', async () => {
    await app.exitSite(SITE_A, '15:30');
    await app.enterSite(SITE_A, '17:10');
    await app.exitSite(SITE_A, '17:14');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
    expect(app.listPresentedTitles()).toEqual(['Clock out of A?']);
    expect(app.listAlerts()).toEqual(['Clock in at A?', 'Clock out of A?']);
  });

  it('rejects a chosen time before the start and changes nothing', async () => {
    await app.exitSite(SITE_A, '15:30');
    const times = { shiftEnd: parseTime('6:00') };

    await expect(app.confirmPrompt('departure', '15:40', { times })).rejects.toThrow(
      InvalidEntryError,
    );
    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });

  it.each(['11:40', '13:30'])(
    'is raised again after a dismissal, a return at %s and a second exit',
    async (returnTime) => {
      await app.exitSite(SITE_A, '11:00');
      await app.dismissPrompt('departure', '11:05');
      await app.enterSite(SITE_A, returnTime);
      expect(app.formatPrompts()).toEqual([]);

      await app.exitSite(SITE_A, '15:30');
      expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
    },
  );
});

describe('absence', () => {
  async function leaveAndReturn(exitTime: string, returnTime: string) {
    await app.exitSite(SITE_A, exitTime);
    await app.enterSite(SITE_A, returnTime);
  }

  it('withdraws the departure and shows a card without a notification', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await leaveAndReturn('11:00', '11:40');

    expect(app.formatPrompts()).toEqual(['absence A shiftEnd=11:00 start=11:40']);
    expect(app.listPresentedTitles()).toEqual([]);
    expect(app.formatEntries()).toEqual(['A 7:02-']);
  });

  it('splits the entry when it is left out', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await leaveAndReturn('11:00', '11:40');
    await app.confirmPrompt('absence', '12:00');

    expect(app.formatEntries()).toEqual(['A 7:02-11:00', 'A 11:40-']);
    expect(app.formatPrompts()).toEqual([]);
  });

  it('can be left out while the final departure is pending', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await leaveAndReturn('11:00', '11:40');
    await app.exitSite(SITE_A, '15:30');
    await app.confirmPrompt('absence', '16:00');
    await app.confirmPrompt('departure', '16:00');

    expect(app.formatEntries()).toEqual(['A 7:02-11:00', 'A 11:40-15:30']);
  });

  it('stays in the entry when its card is dismissed', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await leaveAndReturn('11:00', '11:40');
    await app.dismissPrompt('absence', '12:00');
    await app.exitSite(SITE_A, '15:30');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });

  it('gets no card when it is under 10 minutes', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await leaveAndReturn('11:00', '11:09');

    expect(app.formatPrompts()).toEqual([]);
  });

  it('leaves an unanswered arrival as one prompt with one arrival alert', async () => {
    await app.enterSite(SITE_A, '7:02');
    await leaveAndReturn('11:00', '11:40');

    expect(app.formatPrompts()).toEqual(['arrival A start=7:02']);
    expect(app.listAlerts().filter((title) => title === 'Clock in at A?')).toHaveLength(1);
  });

  it('merges a stop of 5 minutes into the visit before it', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await leaveAndReturn('14:30', '15:25');
    await app.exitSite(SITE_A, '15:30');

    expect(app.formatPrompts()).toEqual([
      'absence A shiftEnd=14:30 start=15:25',
      'departure A shiftEnd=15:30',
    ]);
  });

  it('does not make a visit out of two short stops', async () => {
    await app.enterSite(SITE_A, '7:00');
    await leaveAndReturn('7:06', '8:00');
    await app.exitSite(SITE_A, '8:06');

    expect(app.formatPrompts()).toEqual([]);
  });

  it('does not merge visits once it reaches 2 hours', async () => {
    await app.enterSite(SITE_A, '7:02');
    await leaveAndReturn('11:00', '13:00');

    expect(app.formatPrompts()).toEqual(['visit A start=7:02 end=11:00', 'arrival A start=13:00']);
  });

  it('does not merge visits across a confirmed departure', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.exitSite(SITE_A, '11:00');
    await app.confirmPrompt('departure', '11:05');
    await app.enterSite(SITE_A, '11:40');

    expect(app.formatPrompts()).toEqual(['arrival A start=11:40']);
  });

  it('never records a visit elsewhere at the site of the shift', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.exitSite(SITE_A, '11:00');
    await app.enterSite(SITE_B, '11:15');
    await app.exitSite(SITE_B, '12:15');
    await app.enterSite(SITE_A, '12:30');
    await app.confirmPrompt('switch A', '12:35', { countDrive: true });
    await app.confirmPrompt('visit B', '12:35');

    expect(app.formatEntries()).toEqual(['A 7:02-11:00', 'B 11:15-12:15', 'A 12:30-']);
  });
});
