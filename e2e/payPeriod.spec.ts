import { SAMPLE_SITES } from '@dev/sampleData';
import { buildEntry, buildRunningEntry } from '@test/builders';

import { openNewEntry, setEntryTime } from './entryEditor';
import { expect, test } from './fixtures';
import type { PreviewApp } from './previewApp';
import { grantPro } from './pro';

function expectTotal(app: PreviewApp, duration: string, decimalHours: string) {
  return expect(app.page.getByRole('group', { name: /^Total,/ })).toHaveText(
    `Total${duration}${decimalHours}`,
  );
}

test('rounds 7:52 to 7:45 and 7:53 to 8:00 at the nearest 15 minutes', async ({ app, page }) => {
  await app.open({ time: '18:00', settings: { roundingMinutes: 15 } });
  await openNewEntry(app);

  await setEntryTime(app, 'end', '15:52');
  await expect(page.getByRole('group', { name: 'Worked, 7:52' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Rounded, 7:45, 7.75' })).toBeVisible();
  await setEntryTime(app, 'end', '15:53');
  await expect(page.getByRole('group', { name: 'Rounded, 8:00, 8.00' })).toBeVisible();

  await app.pressButton('Confirm entry');
  await app.openTab('payPeriod');
  await expectTotal(app, '8:00', '8.00');
});

test('applies a new rounding rule to the example and to recorded hours', async ({ app, page }) => {
  await app.open({ entries: [buildEntry('8:00', '15:52')] });
  await app.openTab('settings');
  await app.pressButton(/^Rounding/);

  await page.getByRole('radio', { name: '15 minutes' }).click();
  await expect(app.getText('Anything from 7:53 to 8:07 counts as 8:00.')).toBeVisible();
  await page.getByRole('radio', { name: 'Up' }).click();
  await expect(page.getByRole('group', { name: 'Rounded, 8:00, 8.00' })).toBeVisible();

  await app.pressButton('Back');
  await app.openTab('payPeriod');
  await expectTotal(app, '8:00', '8.00');
});

test('shifts dates, day rows and totals with previous and next', async ({ app }) => {
  const entries = [4, 5, 7].map((day) => buildEntry(`2027-01-0${day} 7:00`, '15:20'));
  await app.open({ entries: [...entries, buildEntry('2026-12-30 7:00', '11:45')] });
  await app.openTab('payPeriod');
  const dayRows = app.getButton(/^\w+day, .* hours$/);

  await app.pressButton('Previous period');
  await expect(app.getText('Dec 28, 2026 – Jan 3, 2027')).toBeVisible();
  await expect(dayRows.nth(2)).toHaveAccessibleName(
    'Wednesday, December 30, 4 h 45 min, 4.75 hours',
  );
  await expectTotal(app, '4:45', '4.75');

  await app.pressButton('Next period');
  await expect(app.getText('Jan 4 – 10, 2027')).toBeVisible();
  await expect(dayRows).toHaveText(
    [
      'Mon 4 8:20 8.33',
      'Tue 5 8:20 8.33',
      'Wed 6 0:00 0.00',
      'Thu 7 8:20 8.33',
      'Fri 8 0:00 0.00',
      'Sat 9 0:00 0.00',
      'Sun 10 0:00 0.00',
    ],
    { useInnerText: true },
  );
  await expectTotal(app, '25:00', '25.00');

  await app.pressButton('Next period');
  await app.pressButton(/Back to current period/);
  await expectTotal(app, '25:00', '25.00');
});

test('replaces the site filter when it opens the entries of a day', async ({ app }) => {
  await app.open({ hasSampleData: true });
  await app.openTab('payPeriod');
  await app.pressButton(/^Harbor Lofts/);
  await expect(app.getText('14:30 in 2 entries')).toBeVisible();

  await app.openTab('payPeriod');
  await app.pressButton(/^Wednesday, January 6/);
  await expect(app.getText('7:45 in 2 entries')).toBeVisible();
});

test('adds an entry from a day row without entries', async ({ app }) => {
  await app.open();
  await app.openTab('payPeriod');

  await app.pressButton(/^Wednesday, January 6/);
  await app.pressButton('Confirm entry');

  await expect(app.getButton('Wednesday, January 6, 8 h, 8.00 hours')).toBeVisible();
});

test('ends the running entry that a new entry overlaps', async ({ app }) => {
  await app.open({ entries: [buildRunningEntry('7:02:30')] });
  await app.openTab('payPeriod');
  await app.pressButton(/^Wednesday, January 6/);

  await app.pressButton('End that shift first');
  await app.pressButton('Set end time');
  await setEntryTime(app, 'end', '15:32');
  await app.pressButton('Confirm entry');
  await app.getText('New entry').waitFor();
  await app.pressButton('Confirm entry');

  await expectTotal(app, '16:30', '16.50');
});

test('opens Export on the displayed period', async ({ app }) => {
  await app.open({ hasSampleData: true });
  await grantPro(app);
  await app.openTab('payPeriod');
  await app.pressButton('Previous period');

  await app.pressButton('Export');

  await expect(app.getButton(/^Dates.*Dec 28, 2026 – Jan 3, 2027/)).toBeVisible();
});

test('counts an entry that was saved for later once it is confirmed', async ({ app }) => {
  await app.open({ time: '18:00' });
  await openNewEntry(app);
  await app.pressButton('Save for later');
  await app.openTab('payPeriod');
  await expectTotal(app, '0:00', '0.00');

  await app.pressButton(/1 unconfirmed entry isn't counted/);
  await app.pressButton('Confirm entry');

  await expectTotal(app, '8:00', '8.00');
});

test('saves a custom period from the calendar and repeats it', async ({ app, page }) => {
  await app.open({ hasSampleData: true });
  await app.openTab('payPeriod');
  await app.pressButton('Change pay period');
  await page.getByRole('radio', { name: 'Custom' }).click();
  await app.pressButton(/January 6\b/);
  await app.pressButton(/January 15\b/);
  await expect(app.getText('Jan 16 – 25, 2027')).toBeVisible();
  await app.pressButton('Save pay period');
  await expectTotal(app, '15:45', '15.75');

  await app.reload();
  await app.openTab('payPeriod');

  await expect(app.getText('Jan 6 – 15, 2027')).toBeVisible();
});

test('scrolls a 366-day period under a pinned total on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.open({
    entries: [buildEntry('8:00', '16:00')],
    settings: { periodType: 'custom', periodStart: '2027-01-01', periodEnd: '2028-01-01' },
  });
  await app.openTab('payPeriod');
  await app.getButton(/^Friday, January 1,/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.getButton(/^Saturday, January 1,/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });

  await expect(app.getButton(/^Thursday, December 30,/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('group', { name: /^Total,/ })).toBeInViewport({ ratio: 1 });
});

test.describe('an unrecorded visit', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ time: '6:00', sites: [SAMPLE_SITES.maple] });
    await app.setTime('7:00');
    await app.moveTo(SAMPLE_SITES.maple);
    await app.setTime('11:00');
    await app.leaveSites();
    await app.setTime('2027-01-06 9:00');
    await app.openTab('payPeriod');
  });

  test('is added with one tap', async ({ app }) => {
    await app.pressButton(/^Add visit: Maple Remodel/);

    await expectTotal(app, '4:00', '4.00');
  });

  test('is dismissed with one tap', async ({ app }) => {
    await app.pressButton(/^Dismiss visit: Maple Remodel/);

    await expect(app.getText('Unrecorded visits')).toHaveCount(0);
    await expectTotal(app, '0:00', '0.00');
  });
});
