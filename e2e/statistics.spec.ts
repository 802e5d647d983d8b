import { SAMPLE_SITES } from '@dev/sampleData';
import { buildEntry } from '@test/builders';

import { expect, test } from './fixtures';
import { getHoursChart, openStatistics, selectYear } from './statistics';

const { maple, harbor } = SAMPLE_SITES;
const HISTORY = {
  sites: [maple, harbor],
  entries: [
    buildEntry('2026-12-21 7:00', '13:00', { siteId: maple.id }),
    buildEntry('2026-12-28 7:00', '17:00', { siteId: maple.id }),
    buildEntry('2027-01-04 7:00', '8:00', { siteId: harbor.id }),
  ],
  settings: { workweekStartDay: 1, defaultRateCents: 3000, dailyOtHours: 8 },
};

test('shows the average of the finished weeks and the total earnings', async ({ app }) => {
  await openStatistics(app, HISTORY);

  await expect(app.getText('8:00')).toBeVisible();
  await expect(app.getText('The average covers 2 finished weeks.')).toBeVisible();
  await expect(app.getText('$540.00')).toBeVisible();
});

test('a tap on a bar selects its week in both charts', async ({ app, page }) => {
  await openStatistics(app, HISTORY);
  const chart = getHoursChart(app);
  const { width } = (await chart.boundingBox())!;

  await chart.click({ position: { x: (width * 6.5) / 8, y: 100 } });

  await expect(chart).toHaveAttribute('aria-valuetext', 'Dec 28 – Jan 3: 10:00');
  await expect(page.getByRole('slider', { name: 'Earnings per week' })).toContainText('$330.00');
});

test('a drag and the arrows select one of 52 weeks', async ({ app, page }) => {
  await openStatistics(app, HISTORY);
  await selectYear(app);
  const chart = getHoursChart(app);
  await chart.hover();
  const { x, y, width, height } = (await chart.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + (width * 50.5) / 52, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(chart).toHaveAttribute('aria-valuetext', 'Dec 28 – Jan 3: 10:00');

  await app.pressButton('Previous week');
  await expect(chart).toHaveAttribute('aria-valuetext', 'Dec 21 – 27, 2026: 6:00');
});

test("a site's total opens its entries", async ({ app }) => {
  await openStatistics(app, HISTORY);

  await app.pressButton('Maple Remodel, 16 h');

  await expect(app.getText(/16:00 in 2 entries/)).toBeVisible();
});
