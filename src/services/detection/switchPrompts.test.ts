import { parseTime } from '@test/builders';
import { createScenario, NEIGHBOR, type Scenario, SITE_A, SITE_B } from '@test/detectionScenario';

import { endShift, startShift } from '../shifts/clockActions';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});
afterEach(() => expect(app.loggedErrors).toEqual([]));

describe('switch prompt', () => {
  beforeEach(() => app.clockInOnArrival(SITE_A, '7:02'));

  it('replaces the departure, and ends one entry and starts the next in one tap', async () => {
    await app.exitSite(SITE_A, '11:00');
    await app.enterSite(SITE_B, '11:20');
    expect(app.formatPrompts()).toEqual(['switch B shiftEnd=11:00 start=11:20']);

    app.setTime('11:23');
    expect(app.device.notifications.presented.get()).toMatchObject([
      { title: 'Switch to B?', category: 'switchPrompt' },
    ]);

    await app.tapNotification(app.getPromptId('switch'), '11:30');
    expect(app.formatEntries()).toEqual(['A 7:02-11:00', 'B 11:20-']);
  });

  it('ends the first entry at the arrival when the drive is counted', async () => {
    await app.exitSite(SITE_A, '11:00');
    await app.enterSite(SITE_B, '11:20');
    await app.tapNotification(app.getPromptId('switch'), '11:30', 'countDrive');

    expect(app.formatEntries()).toEqual(['A 7:02-11:20', 'B 11:20-']);
  });

  it.each([SITE_B, NEIGHBOR])('is the same when enter $name precedes the exit', async (site) => {
    await app.enterSite(site, '11:20:00');
    await app.exitSite(SITE_A, '11:20:05');
    expect(app.formatPrompts()).toEqual([`switch ${site.name} shiftEnd=11:20 start=11:20`]);

    app.setTime('11:30');
    expect(app.listAlerts()).toEqual(['Clock in at A?', `Switch to ${site.name}?`]);
  });

  it('gives way to the departure again after a drive past the other site', async () => {
    await app.exitSite(SITE_A, '15:30');
    await app.enterSite(SITE_B, '15:45');
    await app.exitSite(SITE_B, '15:46');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
    expect(app.listPresentedTitles()).toEqual(['Clock out of A?']);
    expect(app.listAlerts()).not.toContain('Switch to B?');
  });

  it('leaves the departure when it is dismissed', async () => {
    await app.exitSite(SITE_A, '15:30');
    await app.enterSite(SITE_B, '15:45');
    await app.dismissPrompt('switch', '15:50');

    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });

  describe('on a return to the same site', () => {
    it('continues the shift until the next exit when it is dismissed', async () => {
      await app.exitSite(SITE_A, '10:00');
      await app.enterSite(SITE_A, '12:30');
      await app.dismissPrompt('switch', '12:35');
      expect(app.formatPrompts()).toEqual([]);

      await app.exitSite(SITE_A, '16:00');
      expect(app.formatPrompts()).toEqual(['departure A shiftEnd=16:00']);
    });

    it('continues the shift when it is dismissed after a lost exit', async () => {
      await app.enterSite(SITE_B, '10:00');
      await app.exitSite(SITE_B, '10:01');
      await app.enterSite(SITE_A, '12:30');
      await app.dismissPrompt('switch', '12:35');
      await app.exitSite(SITE_A, '16:00');

      expect(app.formatPrompts()).toEqual(['departure A shiftEnd=16:00']);
    });

    it("leaves the previous day's departure when it is dismissed", async () => {
      await app.exitSite(SITE_A, '15:30');
      await app.enterSite(SITE_A, '2027-01-05 7:00');
      await app.dismissPrompt('switch', '2027-01-05 7:05');

      expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
    });
  });

  describe('after the second visit has ended unanswered', () => {
    beforeEach(async () => {
      await app.exitSite(SITE_A, '11:00');
      await app.enterSite(SITE_B, '11:20');
      await app.exitSite(SITE_B, '15:30');
    });

    it('becomes two cards in time order', () => {
      expect(app.formatPrompts()).toEqual([
        'departure A shiftEnd=11:00',
        'visit B shiftEnd=11:00 start=11:20 end=15:30',
      ]);
    });

    it.each([[['departure', 'visit']], [['visit']]])('records both from %j', async (prefixes) => {
      for (const prefix of prefixes) await app.confirmPrompt(prefix, '18:00');

      expect(app.formatEntries()).toEqual(['A 7:02-11:00', 'B 11:20-15:30']);
      expect(app.formatPrompts()).toEqual([]);
    });
  });

  describe('on the next day', () => {
    it('ends yesterday at its exit and starts today in one tap', async () => {
      await app.exitSite(SITE_A, '15:30');
      await app.enterSite(SITE_A, '2027-01-05 7:00');
      expect(app.formatPrompts()).toHaveLength(1);

      await app.confirmPrompt('switch', '2027-01-05 7:05', { countDrive: true });
      expect(app.formatEntries()).toEqual(['A 7:02-15:30', 'A 2027-01-05 7:00-']);
    });

    it('is reported as a clock-in at the same site', async () => {
      await app.exitSite(SITE_A, '15:30');
      await app.enterSite(SITE_A, '2027-01-05 7:00');

      const outcome = await app.confirmPrompt('switch', '2027-01-05 7:05');
      expect(outcome).toMatchObject({ message: expect.stringMatching(/^Clocked in at 7:00/) });
    });

    it('asks for the end if the departure was dismissed', async () => {
      await app.exitSite(SITE_A, '15:30');
      await app.dismissPrompt('departure', '15:35');
      await app.enterSite(SITE_A, '2027-01-05 7:00');

      const outcome = await app.confirmPrompt('switch A shiftEnd=15:30?', '2027-01-05 7:01');
      expect(outcome.status).toBe('needsTime');
      expect(app.formatEntries()).toEqual(['A 7:02-']);

      const times = { shiftEnd: parseTime('17:00') };
      await app.confirmPrompt('switch', '2027-01-05 7:05', { times });
      expect(app.formatEntries()).toEqual(['A 7:02-17:00', 'A 2027-01-05 7:00-']);
    });
  });

  it('counts the time since a recently dismissed departure as work', async () => {
    await app.exitSite(SITE_A, '11:00');
    await app.dismissPrompt('departure', '11:05');
    await app.enterSite(SITE_B, '11:20');

    expect(app.formatPrompts()).toEqual(['switch B shiftEnd=11:20 start=11:20']);
  });
});

describe('overlapping sites', () => {
  beforeEach(async () => {
    await app.enterSite(SITE_A, '7:00');
    await app.enterSite(NEIGHBOR, '7:00');
    app.device.notifications.history.set([]);
  });

  it('raise a card each, and confirming one withdraws the other', async () => {
    expect(app.formatPrompts()).toEqual(['arrival A start=7:00', 'arrival N start=7:00']);

    await app.confirmPrompt('arrival A', '7:05');
    expect(app.formatPrompts()).toEqual([]);
    expect(app.listPresentedTitles()).toEqual([]);
  });

  it('raise no prompt for the neighbor while the phone is at the site of the shift', async () => {
    await app.confirmPrompt('arrival A', '7:05');
    await app.exitSite(NEIGHBOR, '9:00');
    await app.enterSite(NEIGHBOR, '12:00');
    app.setTime('13:00');

    expect(app.formatPrompts()).toEqual([]);
    expect(app.listAlerts()).toEqual([]);
  });

  it('raise a departure, not a switch, when both are left within 3 minutes', async () => {
    await app.confirmPrompt('arrival A', '7:05');
    await app.exitSite(SITE_A, '15:30');
    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);

    await app.exitSite(NEIGHBOR, '15:32');
    app.setTime('15:40');
    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
    expect(app.listAlerts()).toEqual(['Clock out of A?']);
  });

  it('raise a switch when the phone stays at the neighbor', async () => {
    await app.confirmPrompt('arrival A', '7:05');
    await app.exitSite(SITE_A, '11:00');
    app.setTime('11:03');

    expect(app.formatPrompts()).toEqual(['switch N shiftEnd=11:00 start=11:00']);
    expect(app.listAlerts()).toEqual(['Switch to N?']);
  });

  it('do not offer the neighbor the time before a clock-in or after a clock-out', async () => {
    await app.runAt('7:30', () => startShift(app.context, { siteId: 'A' }));
    await app.runAt('15:00', () => endShift(app.context));
    expect(app.formatPrompts()).toEqual([]);

    await app.exitSite(SITE_A, '15:30');
    await app.exitSite(NEIGHBOR, '15:31');
    app.setTime('16:00');
    expect(app.formatPrompts()).toEqual([]);
    expect(app.listAlerts()).toEqual([]);
  });
});
