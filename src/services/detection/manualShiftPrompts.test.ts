import { createScenario, type Scenario, SITE_A, SITE_B } from '@test/detectionScenario';

import { startShift } from '../shifts/clockActions';
import { deleteSite } from '../sites/siteWrites';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});
afterEach(() => expect(app.loggedErrors).toEqual([]));

const clockIn = (siteId: string | null, time: string) =>
  app.runAt(time, () => startShift(app.context, { siteId }));

describe('clock-in before the arrival', () => {
  beforeEach(() => clockIn('A', '6:30'));

  it('raises no prompt until the departure', async () => {
    await app.enterSite(SITE_A, '7:00');
    expect(app.formatPrompts()).toEqual([]);

    await app.exitSite(SITE_A, '15:30');
    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=15:30']);
  });

  it('covers a short stop at another site on the way', async () => {
    await app.enterSite(SITE_B, '6:40');
    await app.exitSite(SITE_B, '6:55');
    await app.enterSite(SITE_A, '7:10');

    expect(app.formatPrompts()).toEqual([]);
  });

  it('does not cover 2 hours at another site on the way', async () => {
    await app.enterSite(SITE_B, '7:00');
    await app.exitSite(SITE_B, '9:00');
    await app.enterSite(SITE_A, '9:30');
    await app.confirmPrompt('switch A', '9:35');
    await app.confirmPrompt('visit B', '9:35');

    expect(app.formatEntries()).toEqual(['A 6:30-7:00', 'B 7:00-9:00', 'A 9:30-']);
  });
});

describe('clock-in during a visit', () => {
  it('raises no departure for an exit in the same minute', async () => {
    await app.enterSite(SITE_A, '7:00');
    await clockIn('A', '7:30:10');
    await app.exitSite(SITE_A, '7:30:40');

    expect(app.formatPrompts()).toEqual([]);
  });

  it('is not ended by the expiry of presence from the previous evening', async () => {
    await app.enterSite(SITE_A, '17:00');
    await clockIn('A', '2027-01-05 7:00');
    await app.openApp('2027-01-05 10:00');
    expect(app.formatPrompts()).toEqual([]);

    await app.exitSite(SITE_A, '2027-01-05 15:30');
    expect(app.formatPrompts()).toEqual(['departure A shiftEnd=2027-01-05 15:30']);
  });
});

describe.each(['A', null])('shift at site %s that is worked at B', (siteId) => {
  it('raises a switch on the arrival', async () => {
    await clockIn(siteId, '6:45');
    await app.enterSite(SITE_B, '7:00');
    app.setTime('7:03');

    expect(app.formatPrompts()).toEqual(['switch B shiftEnd=7:00 start=7:00']);
    expect(app.listAlerts()).toEqual(['Switch to B?']);
  });

  it('is ended in one tap by the visit when the switch was ignored', async () => {
    await clockIn(siteId, '6:45');
    await app.enterSite(SITE_B, '7:00');
    await app.exitSite(SITE_B, '15:30');
    await app.confirmPrompt('visit', '18:00');

    expect(app.formatEntries()).toEqual([`${siteId} 6:45-7:00`, 'B 7:00-15:30']);
  });

  it('raises a departure when the switch was dismissed', async () => {
    await clockIn(siteId, '6:45');
    await app.enterSite(SITE_B, '7:00');
    await app.dismissPrompt('switch', '7:05');
    await app.exitSite(SITE_B, '15:30');
    await app.confirmPrompt('departure B', '18:00');

    expect(app.formatEntries()).toEqual([`${siteId} 6:45-15:30`]);
  });

  it.each([
    { exitTime: '7:20', expectedPrompts: [] },
    { exitTime: '15:30', expectedPrompts: ['departure B shiftEnd=15:30'] },
  ])(
    'raises $expectedPrompts when it starts inside B and the exit is at $exitTime',
    async ({ exitTime, expectedPrompts }) => {
      await app.enterSite(SITE_B, '7:00');
      await clockIn(siteId, '7:05');
      await app.exitSite(SITE_B, exitTime);

      expect(app.formatPrompts()).toEqual(expectedPrompts);
    },
  );

  it('asks for its end when the first arrival is on the next day', async () => {
    await clockIn(siteId, '6:30');
    await app.enterSite(SITE_B, '2027-01-05 7:00');

    expect(app.formatPrompts()).toEqual(['switch B shiftEnd=14:30? start=2027-01-05 7:00']);
  });
});

it('asks for the end of a shift at a deleted site on the next arrival', async () => {
  await clockIn('A', '7:00');
  await app.runAt('10:00', () => deleteSite(app.context, 'A'));
  await app.enterSite(SITE_B, '11:20');

  expect(app.formatPrompts()).toEqual(['switch B shiftEnd=11:20? start=11:20']);
});
