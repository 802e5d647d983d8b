import { buildEntry, parseTime } from '@test/builders';
import { createScenario, type Scenario, SITE_A, SITE_B } from '@test/detectionScenario';

import { listRecentEvents } from './presence';
import { confirmPrompt } from './promptActions';
import { endShift, startShift } from '../shifts/clockActions';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});
afterEach(() => expect(app.loggedErrors).toEqual([]));

describe('arrival prompt', () => {
  it('notifies at once with a Confirm action, and records nothing by itself', async () => {
    await app.enterSite(SITE_A, '7:02');

    expect(app.device.notifications.presented.get()).toMatchObject([
      { title: 'Clock in at A?', category: 'prompt' },
    ]);
    expect(app.formatPrompts()).toEqual(['arrival A start=7:02']);
    expect(app.listEntries()).toEqual([]);
  });

  it('starts the entry at the event time, not at the time of the tap', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.tapNotification(app.getPromptId('arrival'), '7:20');

    expect(app.listEntries()).toMatchObject([
      { siteId: 'A', start: parseTime('7:02'), status: 'running', source: 'geofence' },
    ]);
    expect(app.formatPrompts()).toEqual([]);
  });

  it('is withdrawn for a site that was passed, once the phone enters another', async () => {
    await app.enterSite(SITE_A, '7:00');
    await app.exitSite(SITE_A, '7:01');
    await app.enterSite(SITE_B, '7:02');

    expect(app.formatPrompts()).toEqual(['arrival B start=7:02']);
  });

  it('starts the entry at a chosen time', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.confirmPrompt('arrival', '7:20', { times: { start: parseTime('6:45') } });

    expect(app.formatEntries()).toEqual(['A 6:45-']);
  });

  it('creates one entry from a notification, a card and a cold start together', async () => {
    await app.enterSite(SITE_A, '7:02');
    const promptId = app.getPromptId('arrival');

    await app.tapNotification(promptId, '7:20');
    await app.tapNotification(promptId, '7:20');
    const cardOutcome = confirmPrompt(app.context, { promptId });
    await app.restart();
    await app.tapNotification(promptId, '7:21');

    expect(app.formatEntries()).toEqual(['A 7:02-']);
    expect(cardOutcome).toMatchObject({ status: 'outdated', reason: 'recorded' });
    expect(app.listAlerts()).toEqual(['Clock in at A?']);
  });

  it('expires after 12 hours and does not return', async () => {
    await app.enterSite(SITE_A, '7:02');

    app.setTime('19:01');
    expect(app.formatPrompts()).toHaveLength(1);
    app.setTime('19:02');
    expect(app.formatPrompts()).toEqual([]);
    app.setTime('2027-01-05 1:00');
    expect(app.formatPrompts()).toEqual([]);
  });

  it('is withdrawn by a manual clock-in, which starts now', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.runAt('7:20', () => startShift(app.context, { siteId: 'A' }));

    expect(app.formatEntries()).toEqual(['A 7:20-']);
    expect(app.formatPrompts()).toEqual([]);
    expect(app.listPresentedTitles()).toEqual([]);
  });

  it('does not follow a manual clock-out until the next real arrival', async () => {
    await app.clockInOnArrival(SITE_A, '7:02');
    await app.runAt('11:00', () => endShift(app.context));
    await app.enterSite(SITE_A, '11:10');
    await app.exitSite(SITE_A, '11:30');
    expect(app.formatPrompts()).toEqual([]);

    await app.enterSite(SITE_A, '12:00');
    expect(app.formatPrompts()).toEqual(['arrival A start=12:00']);
  });

  it('does not follow the clock-out of a shift without a site that covered the visit', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.runAt('7:20', () => startShift(app.context, { siteId: null }));
    await app.runAt('15:00', () => endShift(app.context));

    expect(app.formatPrompts()).toEqual([]);
  });

  it('offers the end of an entry that contains the arrival time', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.runAt('7:15', () => app.addEntries(buildEntry('6:00', '7:15', { siteId: 'B' })));
    await app.confirmPrompt('arrival A start=7:15', '7:15');

    expect(app.formatEntries()).toEqual(['B 6:00-7:15', 'A 7:15-']);
  });

  it('stays dismissed after the exit, and is raised again by a return', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.dismissPrompt('arrival', '7:05');
    await app.exitSite(SITE_A, '8:00');
    expect(app.formatPrompts()).toEqual([]);

    await app.enterSite(SITE_A, '8:30');
    expect(app.formatPrompts()).toEqual(['arrival A start=8:30']);
  });
});

describe('replays and jitter', () => {
  it('drops events that do not change presence, across a restart too', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.restart();
    await app.exitSite(SITE_B, '9:30');
    await app.enterSite(SITE_A, '9:30');

    expect(listRecentEvents(app.context)).toHaveLength(1);
    expect(app.formatPrompts()).toEqual(['arrival A start=7:02']);
    expect(app.listAlerts()).toEqual(['Clock in at A?']);
  });

  it('merges a gap under 3 minutes into one prompt with one alert', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.exitSite(SITE_A, '7:03');
    await app.enterSite(SITE_A, '7:04');

    expect(app.formatPrompts()).toEqual(['arrival A start=7:02']);
    expect(app.listAlerts()).toEqual(['Clock in at A?']);
    expect(app.listPresentedTitles()).toEqual(['Clock in at A?']);
  });

  it('withdraws the prompt of a drive past once 3 minutes pass without re-entry', async () => {
    await app.enterSite(SITE_A, '17:10');
    await app.exitSite(SITE_A, '17:11');

    app.setTime('17:13:59');
    expect(app.formatPrompts()).toEqual(['arrival A start=17:10']);
    app.setTime('17:14');
    expect(app.formatPrompts()).toEqual([]);
  });

  it('withdraws the notification of a drive past at the exit, the last time that it runs', async () => {
    await app.enterSite(SITE_A, '17:10');
    await app.exitSite(SITE_A, '17:11');

    expect(app.listPresentedTitles()).toEqual([]);
  });
});

describe('visit prompt', () => {
  it('replaces an unanswered arrival at the exit, and saves the entry in one tap', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.exitSite(SITE_A, '15:30');
    app.setTime('15:33');
    expect(app.listPresentedTitles()).toEqual([
      expect.stringMatching(/^Worked at A, 7:02\sAM\s– 3:30\sPM\?$/),
    ]);

    await app.tapNotification(app.getPromptId('visit'), '18:00');
    expect(app.formatEntries()).toEqual(['A 7:02-15:30']);
  });

  it('is not raised by a visit under 10 minutes', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.exitSite(SITE_A, '7:11:59');

    expect(app.formatPrompts()).toEqual([]);
  });

  it('is clipped at both ends around existing entries', async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.exitSite(SITE_A, '15:30');
    app.setTime('17:00');
    app.addEntries(buildEntry('6:00', '8:00'), buildEntry('15:00', '16:00'));

    expect(app.formatPrompts()).toEqual(['visit A start=8:00 end=15:00']);
  });

  it('is answered even when the chosen times lie outside the visit', async () => {
    await app.enterSite(SITE_A, '9:00');
    await app.exitSite(SITE_A, '10:00');
    const times = { start: parseTime('7:00'), end: parseTime('8:00') };
    await app.confirmPrompt('visit', '10:05', { times });

    expect(app.formatEntries()).toEqual(['A 7:00-8:00']);
    expect(app.formatPrompts()).toEqual([]);
  });
});
