import { buildEntry, buildRunningEntry } from '@test/builders';

import { expect, test } from './fixtures';
import { expirePro, grantPro } from './pro';
import {
  buildExpectedEntry,
  HARBOR,
  MAPLE,
  openWithSites,
  seedShift,
  sendShortcut,
  setClock,
} from './today';

test.describe('off the clock', () => {
  test("a manual shift stores one confirmed entry and updates today's total", async ({
    app,
    page,
  }) => {
    await app.open({ sites: [MAPLE] });

    await app.pressButton('Clock In');
    await page.getByRole('radio', { name: MAPLE.name }).click();
    await app.getButton('Clock Out').waitFor();
    await app.advanceMinutes(2);
    await app.pressButton('Clock Out');

    await expect(app.getText('Off the clock')).toBeVisible();
    await expect(app.getButton('Today, 0:02, 0.03 hours')).toBeVisible();
    expect(await app.listEntries()).toMatchObject([buildExpectedEntry(MAPLE, '6:40', '6:42')]);
  });

  test('Clock In works with location permission denied', async ({ app, page }) => {
    await openWithSites(app, {
      permissions: { foregroundLocation: 'blocked', backgroundLocation: 'blocked' },
    });
    await expect(app.getText('Reminders are off')).toBeVisible();

    await app.pressButton('Clock In');
    await page.getByRole('radio', { name: MAPLE.name }).click();

    await expect.poll(() => app.listEntries()).toMatchObject([buildExpectedEntry(MAPLE, '6:40')]);
  });

  test('Clock In uses the site selected in place of the suggestion', async ({ app, page }) => {
    const previousEntry = buildEntry('7:00', '15:00', { siteId: MAPLE.id });
    await openWithSites(app, { entries: [previousEntry] });

    await app.pressButton('Maple Remodel, change jobsite');
    await page.getByRole('radio', { name: HARBOR.name }).click();
    await app.pressButton('Clock In');

    await expect
      .poll(() => app.listEntries())
      .toMatchObject([previousEntry, buildExpectedEntry(HARBOR, '6:40')]);
  });

  test('a first launch can clock in without a site', async ({ app }) => {
    await app.open();

    await app.pressButton('Clock in without a site');

    await expect.poll(() => app.listEntries()).toMatchObject([buildExpectedEntry(null, '6:40')]);
  });

  test('the totals exclude an unconfirmed entry and link to it', async ({ app }) => {
    await openWithSites(app, {
      entries: [buildEntry('2027-01-08 5:00', '6:00', { status: 'unconfirmed' })],
    });
    await expect(app.getButton('Today, 0:00, 0.00 hours')).toBeVisible();

    await app.pressButton(/1 unconfirmed entry/);
    await app.pressButton('Confirm entry');

    await expect(app.getButton('Today, 1:00, 1.00 hours')).toBeVisible();
  });

  test('the Clock In quick action opens the site picker from another tab', async ({
    app,
    page,
  }) => {
    await openWithSites(app);
    await app.openTab('sites');

    await sendShortcut(app, 'clockIn');
    await page.getByRole('radio', { name: HARBOR.name }).click();

    await expect(app.getButton('Clock Out')).toBeVisible();
    expect(await app.listEntries()).toMatchObject([buildExpectedEntry(HARBOR, '6:40')]);
  });
});

test.describe('on the clock since 7:02', () => {
  test.beforeEach(async ({ app }) => {
    await openWithSites(app);
    await seedShift(app);
    await setClock(app, '11:00');
  });

  test('the timer and the totals advance without a data change', async ({ app, page }) => {
    await expect(page.getByRole('timer')).toHaveText('3:58:00');

    await page.evaluate(() => window.previewControls.device.clock.advance(61_000));

    await expect(page.getByRole('timer')).toHaveText('3:59:01');
    await expect(app.getButton(/^Today, 3:59/)).toBeVisible();
    await expect(app.getButton(/^Pay period, 3:59/)).toBeVisible();
  });

  test('a timer tick runs no query', async ({ app, page }) => {
    await expect(app.getButton(/^Today, 3:58/)).toBeVisible();
    const spy = await page.evaluateHandle(async () => {
      const { db, tasks } = await window.previewControls.loadContext();
      await tasks.waitUntilIdle();
      const counter = { queryCount: 0 };
      db.select = new Proxy(db.select, {
        apply(...args) {
          counter.queryCount++;
          return Reflect.apply(...args);
        },
      });
      return counter;
    });

    await page.evaluate(() => window.previewControls.device.clock.advance(61_000));

    await expect(app.getButton(/^Today, 3:59/)).toBeVisible();
    expect(await spy.jsonValue()).toEqual({ queryCount: 0 });
  });

  test('Undo after Clock Out resumes the entry', async ({ app }) => {
    await app.pressButton('Clock Out');
    await app.pressButton('Undo');

    await expect(app.getText('Undone')).toBeVisible();
    expect(await app.listEntries()).toMatchObject([buildExpectedEntry(MAPLE, '7:02')]);
  });

  for (const delayMs of [0, 200]) {
    test(`a second tap ${delayMs} ms after Clock Out does not clock in`, async ({ app, page }) => {
      await app.getButton('Clock Out').click({ trial: true });

      // The page schedules both taps, so that a slow machine cannot lengthen the interval.
      await page.evaluate(async (intervalMs) => {
        function tapClockButton() {
          const buttons = [...document.querySelectorAll('button')];
          const button = buttons.find(({ textContent }) => /Clock (In|Out)$/.test(textContent));
          const { x, y, width, height } = button!.getBoundingClientRect();
          const target = document.elementFromPoint(x + width / 2, y + height / 2);
          target!.dispatchEvent(new MouseEvent('click', { bubbles: true }));
        }
        tapClockButton();
        if (intervalMs > 0) await new Promise((resolve) => setTimeout(resolve, intervalMs));
        tapClockButton();
      }, delayMs);

      await expect(app.getText(/^Clocked out at 11:00/)).toBeVisible();
      expect(await app.listEntries()).toMatchObject([buildExpectedEntry(MAPLE, '7:02', '11:00')]);
    });
  }

  test('a full disk shows an error and leaves the entry running', async ({ app, page }) => {
    await app.setDiskFull(true);

    await app.pressButton('Clock Out');

    await expect(page.getByRole('alert')).toContainText('storage may be full');
    expect(await app.listEntries()).toMatchObject([buildExpectedEntry(MAPLE, '7:02')]);
  });

  test('Switch site ends the entry and starts another', async ({ app, page }) => {
    await app.pressButton('Switch site');
    await page.getByRole('radio', { name: HARBOR.name }).click();

    await expect
      .poll(() => app.listEntries())
      .toMatchObject([
        buildExpectedEntry(MAPLE, '7:02', '11:00'),
        buildExpectedEntry(HARBOR, '11:00'),
      ]);
  });

  test('correcting the site moves the whole entry', async ({ app, page }) => {
    await app.pressButton('Maple Remodel, fix the jobsite');
    await page.getByRole('radio', { name: HARBOR.name }).click();

    await expect.poll(() => app.listEntries()).toMatchObject([buildExpectedEntry(HARBOR, '7:02')]);
  });

  test('a start that overlaps another entry is refused with its name', async ({ app, page }) => {
    await app.seedData({ entries: [buildEntry('2027-01-08 5:00', '6:55', { siteId: HARBOR.id })] });

    await app.pressButton(/^Started 7:02/);
    await app.pressButton('Start, 15 min earlier');
    await app.pressButton(/^Start at 6:47/);

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      'overlaps another entry: Harbor Lofts',
    );
    expect((await app.listEntries())[1]).toMatchObject(buildExpectedEntry(MAPLE, '7:02'));
  });

  test('the Clock In quick action asks to end the entry first', async ({ app, page }) => {
    await sendShortcut(app, 'clockIn');

    await page
      .getByRole('dialog', { name: 'End your current shift first?' })
      .getByRole('button', { name: 'Clock Out' })
      .click();
    await page.getByRole('radio', { name: HARBOR.name }).click();

    await expect
      .poll(() => app.listEntries())
      .toMatchObject([
        buildExpectedEntry(MAPLE, '7:02', '11:00'),
        buildExpectedEntry(HARBOR, '11:00'),
      ]);
  });

  test('Start Break opens the paywall without Pro', async ({ app }) => {
    await app.pressButton('Start Break, Pro');

    await expect(app.getButton(/Restore purchases/i)).toBeVisible();
    expect(await app.listEntries()).toMatchObject([{ breaks: [] }]);
  });

  test('an open break can be ended after Pro expires', async ({ app, page }) => {
    await grantPro(app);
    await app.pressButton('Start Break');
    await app.getText('On break').waitFor();
    await expirePro(app);
    await setClock(app, '11:30');

    await app.pressButton('End Break');

    await expect(app.getButton(/30\smin\sbreak/)).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText('3:58:00');
  });
});

test('a start corrected across midnight moves to the previous date', async ({ app }) => {
  await app.open({ time: '2027-01-08 0:30', entries: [buildRunningEntry('2027-01-08 0:10')] });

  await app.pressButton(/^Started 12:10/);
  await app.pressButton(/, 12:10/);
  await app.pickDateTime({ time: '23:50' });
  await app.pressButton(/^Start at Thu 11:50/);

  await expect
    .poll(() => app.listEntries())
    .toMatchObject([buildExpectedEntry(null, '2027-01-07 23:50')]);
});

test('Clock Out after 24 hours asks for the end', async ({ app }) => {
  await app.open({ entries: [buildRunningEntry('2027-01-06 7:00')] });

  await app.pressButton('Clock Out');
  await expect(app.getText('When did you finish?')).toBeVisible();
  await app.pressButton('End, 15 min later');
  await app.pressButton(/^Clock out at Wed 3:15/);

  await expect
    .poll(() => app.listEntries())
    .toMatchObject([buildExpectedEntry(null, '2027-01-06 7:00', '2027-01-06 15:15')]);
});

test('a shift of over 12 hours without detection can be ended earlier', async ({ app }) => {
  await openWithSites(app, { permissions: { foregroundLocation: 'blocked' } });
  await seedShift(app);
  await setClock(app, '21:00');

  await app.pressButton('I finished earlier');
  await app.pressButton(/^Clock out at 3:02/);

  await expect
    .poll(() => app.listEntries())
    .toMatchObject([buildExpectedEntry(MAPLE, '7:02', '15:02')]);
});

test('Clock Out in the minute of Clock In offers to discard the entry', async ({ app }) => {
  await openWithSites(app);
  await seedShift(app);

  await app.pressButton('Clock Out');
  await app.pressButton('Discard shift');

  await expect(app.getText('Shift discarded')).toBeVisible();
  expect(await app.listEntries()).toEqual([]);
});
