import { expect, test } from './fixtures';
import {
  buildExpectedEntry,
  enterSite,
  exitSites,
  exitSitesUnobserved,
  HARBOR,
  MAPLE,
  openWithSites,
  seedShift,
  setClock,
} from './today';

test('Confirm on an arrival notification starts an entry at the arrival time', async ({ app }) => {
  await app.open({ sites: [MAPLE] });
  await enterSite(app, MAPLE, '7:02');
  await setClock(app, '7:20');
  await expect(app.getNotification()).toContainText('Clock in at Maple Remodel?');

  await app.pressButton('Confirm');

  await expect(app.getText(/^Clocked in at 7:02/)).toBeVisible();
  expect(await app.listEntries()).toMatchObject([buildExpectedEntry(MAPLE, '7:02')]);
});

test.describe('after an arrival at 7:02', () => {
  test.beforeEach(async ({ app }) => {
    await openWithSites(app);
    await enterSite(app, MAPLE, '7:02');
    await setClock(app, '7:20');
  });

  test('one tap on the card starts the entry without a dialog', async ({ app, page }) => {
    await expect(app.getText('Arrived at Maple Remodel — confirm clock-in?')).toBeVisible();

    await app.pressButton(/^Clock in at 7:02/);

    await expect(page.getByRole('timer')).toHaveText('0:18:00');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('Undo removes the entry and restores the card', async ({ app }) => {
    await app.pressButton(/^Clock in at 7:02/);
    await app.pressButton('Undo');

    await expect(app.getButton(/^Clock in at 7:02/)).toBeVisible();
    expect(await app.listEntries()).toEqual([]);
  });

  test('Change time records the picked time', async ({ app }) => {
    await app.pressButton('Change time');
    await app.pressButton(/, 7:02/);
    await app.pickDateTime({ time: '6:45' });
    await app.pressButton(/^Clock in at 6:45/);

    await expect.poll(() => app.listEntries()).toMatchObject([buildExpectedEntry(MAPLE, '6:45')]);
  });

  test('dismissing the card records nothing', async ({ app }) => {
    await app.pressButton('Not working');

    await expect(app.getButton('Clock In')).toBeVisible();
    expect(await app.listEntries()).toEqual([]);
  });

  test('the card survives a failed write and can be confirmed afterwards', async ({
    app,
    page,
  }) => {
    await app.setDiskFull(true);
    await app.pressButton(/^Clock in at 7:02/);
    await expect(page.getByRole('alert')).toContainText('storage may be full');
    expect(await app.listEntries()).toEqual([]);

    await app.setDiskFull(false);
    await app.pressButton(/^Clock in at 7:02/);

    await expect.poll(() => app.listEntries()).toMatchObject([buildExpectedEntry(MAPLE, '7:02')]);
  });

  test('the visit card saves the whole visit', async ({ app }) => {
    await exitSites(app, '15:30');

    await app.pressButton(/^Save 7:02.*3:30/);

    await expect
      .poll(() => app.listEntries())
      .toMatchObject([buildExpectedEntry(MAPLE, '7:02', '15:30')]);
  });
});

test.describe('on the clock since 7:02', () => {
  test.beforeEach(async ({ app }) => {
    await openWithSites(app);
    await seedShift(app);
  });

  test('the departure card ends the entry at the exit', async ({ app }) => {
    await exitSites(app, '15:32');
    await setClock(app, '15:41');

    await app.pressButton(/^Clock out at 3:32/);

    await expect
      .poll(() => app.listEntries())
      .toMatchObject([buildExpectedEntry(MAPLE, '7:02', '15:32')]);
  });

  for (const [button, expectedEnd] of [
    [/^Switch at 11:20/, '11:00'],
    [/^Count the drive/, '11:20'],
  ] as const) {
    test(`the switch card can end the entry at ${expectedEnd}`, async ({ app }) => {
      await exitSites(app, '11:00');
      await enterSite(app, HARBOR, '11:20');

      await app.pressButton(button);

      await expect
        .poll(() => app.listEntries())
        .toMatchObject([
          buildExpectedEntry(MAPLE, '7:02', expectedEnd),
          buildExpectedEntry(HARBOR, '11:20'),
        ]);
    });
  }

  test('the absence card splits the entry', async ({ app }) => {
    await exitSites(app, '11:00');
    await enterSite(app, MAPLE, '11:40');

    await app.pressButton('Leave it out (40 min)');

    await expect
      .poll(() => app.listEntries())
      .toMatchObject([
        buildExpectedEntry(MAPLE, '7:02', '11:00'),
        buildExpectedEntry(MAPLE, '11:40'),
      ]);
  });

  test('an unobserved exit asks for the end', async ({ app }) => {
    await exitSitesUnobserved(app, '18:20');
    await expect(app.getText('When did you finish?')).toBeVisible();

    await app.pressButton('Choose the time');
    await app.pressButton(/, 6:20/);
    await app.pickDateTime({ time: '15:30' });
    await app.pressButton(/^Clock out at 3:30/);

    await expect
      .poll(() => app.listEntries())
      .toMatchObject([buildExpectedEntry(MAPLE, '7:02', '15:30')]);
  });

  test('the suggested end of an unobserved exit takes one tap', async ({ app }) => {
    await exitSitesUnobserved(app, '15:35');

    await app.pressButton(/^Use 3:35/);

    await expect
      .poll(() => app.listEntries())
      .toMatchObject([buildExpectedEntry(MAPLE, '7:02', '15:35')]);
  });
});
