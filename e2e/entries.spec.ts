import { SAMPLE_SITES } from '@dev/sampleData';
import { buildBreak, buildEntry, buildRunningEntry, parseTime } from '@test/builders';

import {
  deleteStoredEntries,
  openEntry,
  openNewEntry,
  pickChipValue,
  setEntryDate,
  setEntryTime,
} from './entryEditor';
import { expect, test } from './fixtures';
import { grantPro } from './pro';

const { harbor } = SAMPLE_SITES;
const morningEntry = buildEntry('8:00', '12:00', { siteId: harbor.id });
const morningData = { time: '18:00', sites: [harbor], entries: [morningEntry] };

test('blocks an overlap, names the other entry and offers a time that fits', async ({
  app,
  page,
}) => {
  await app.open(morningData);
  await openNewEntry(app);
  await setEntryTime(app, 'start', '11:00');
  await setEntryTime(app, 'end', '13:00');

  await expect(page.getByRole('alert')).toContainText(
    /This overlaps another entry.*Harbor Lofts, Mon 8:00\sAM\s– 12:00\sPM/,
  );
  await expect(app.getButton('Confirm entry')).toBeDisabled();
  await expect(app.getButton('Save for later')).toBeDisabled();

  await app.pressButton(/Start at 12:00\sPM instead/);
  await app.pressButton('Confirm entry');

  await expect(app.getButton(/Harbor Lofts 12:00\sPM – 1:00\sPM 1:00/)).toBeVisible();
  await expect(app.getText('5:00 this pay period')).toBeVisible();
});

test('enters an overnight shift without changing the end date', async ({ app }) => {
  await app.open({ time: '2027-01-08 18:00' });
  await openNewEntry(app);
  await setEntryDate(app, 'start', '2027-01-05');
  await setEntryTime(app, 'start', '22:00');
  await setEntryTime(app, 'end', '6:00');
  await app.pressButton('Confirm entry');

  await expect(app.getText('Tuesday, Jan 5')).toBeVisible();
  await expect(app.getButton(/10:00\sPM – 6:00\sAM \(next day\) 8:00/)).toBeVisible();
});

test('deletes an entry and restores it with Undo', async ({ app }) => {
  await app.open(morningData);
  await openEntry(app, 'Harbor Lofts');
  await app.pressButton('Delete entry');
  await app.pressButton('Delete');
  await expect(app.getText('No hours yet')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getButton(/Harbor Lofts.*4:00/)).toBeVisible();
});

test('offers Retry when Undo fails on a full disk', async ({ app }) => {
  await app.open(morningData);
  await openEntry(app, 'Harbor Lofts');
  await app.pressButton('Delete entry');
  await app.pressButton('Delete');
  await app.getButton('Undo').waitFor();
  await app.setDiskFull(true);
  await app.pressButton('Undo');
  await app.getButton('Retry').waitFor();

  await app.setDiskFull(false);
  await app.pressButton('Retry');

  await expect(app.getButton(/Harbor Lofts.*4:00/)).toBeVisible();
});

test('keeps a typed note through a failed save and a cancelled close', async ({ app, page }) => {
  await app.open(morningData);
  await openEntry(app, 'Harbor Lofts');
  await page.getByLabel('Note').pressSequentially('Hung the doors');
  await setEntryTime(app, 'end', '12:30');
  await app.setDiskFull(true);
  await app.pressButton('Save changes');
  await expect(app.getText(/couldn't be saved/)).toBeVisible();
  await app.pressButton('Close');
  await app.pressButton(app.t('common.discard.cancel'));

  await app.setDiskFull(false);
  await app.pressButton('Save changes');

  await expect
    .poll(() => app.listEntries())
    .toMatchObject([{ note: 'Hung the doors', end: parseTime('12:30') }]);
});

test('rejects an oversized note beside its field', async ({ app, page }) => {
  await app.open(morningData);
  await openEntry(app, 'Harbor Lofts');
  await page.getByLabel('Note').fill('x'.repeat(1001));
  await app.pressButton('Save changes');

  await expect(page.getByRole('alert')).toHaveText(
    'A note can have up to 1000 characters. This one has 1001.',
  );
  expect(await app.listEntries()).toEqual([morningEntry]);
});

test('keeps a clock-out that happens while the running entry is open', async ({ app, page }) => {
  await app.open({
    ...morningData,
    entries: [buildRunningEntry('8:00', { id: morningEntry.id, siteId: harbor.id })],
  });
  await openEntry(app, 'On the clock');
  await setEntryTime(app, 'start', '7:30');
  await page.getByLabel('Note').fill('Framing');

  await app.seedData({ entries: [morningEntry] });
  await expect(app.getText('This entry just changed')).toBeVisible();
  await app.pressButton('Save changes');

  await expect
    .poll(() => app.listEntries())
    .toMatchObject([{ start: parseTime('7:30'), end: parseTime('12:00'), note: 'Framing' }]);
});

test('saves an entry again after it was deleted while open', async ({ app, page }) => {
  await app.open(morningData);
  await openEntry(app, 'Harbor Lofts');
  await page.getByLabel('Note').fill('Framing');

  await deleteStoredEntries(app);
  await expect(app.getText('This entry was just deleted')).toBeVisible();
  await app.pressButton('Confirm entry');

  await expect
    .poll(() => app.listEntries())
    .toMatchObject([{ start: morningEntry.start, note: 'Framing' }]);
});

test('shows a submitted entry read-only with the way to unlock it', async ({ app, page }) => {
  await app.open(morningData);
  await openEntry(app, 'Harbor Lofts');
  await app.seedData({
    entries: [
      { ...morningEntry, status: 'submitted', submissionId: 'sent', submittedMinutes: 240 },
    ],
  });

  await expect(app.getText(/To change them, withdraw the submission/)).toBeVisible();
  await expect(app.getButton('Open Submissions')).toBeVisible();
  await expect(app.getButton(/Delete entry|Save changes|Start time/)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('deducts an unpaid break and not a paid one', async ({ app, page }) => {
  await app.open(morningData);
  await grantPro(app);
  await openEntry(app, 'Harbor Lofts');

  await app.pressButton('Add a break');
  await pickChipValue(app, 'Break 1 end', { time: '10:45' });
  await expect(page.getByRole('group', { name: 'Worked, 3:15' })).toBeVisible();
  await page.getByRole('radio', { name: 'Paid', exact: true }).click();
  await expect(page.getByRole('group', { name: 'Worked, 4:00' })).toBeVisible();
  await app.pressButton('Save changes');

  await expect
    .poll(() => app.listEntries())
    .toMatchObject([{ breaks: [{ end: parseTime('10:45'), unpaid: false }] }]);
});

test('shortens an entry through its recorded break without Pro', async ({ app }) => {
  await app.open({
    ...morningData,
    entries: [{ ...morningEntry, breaks: [buildBreak('10:00', '10:30')] }],
  });
  await openEntry(app, '3:30');

  await setEntryTime(app, 'end', '10:15');
  await app.pressButton('Trim the breaks to fit');
  await app.pressButton('Save changes');

  await expect(app.getButton(/15\smin\sbreak 2:00/)).toBeVisible();
});

test('filters by site and by date range', async ({ app, page }) => {
  await app.open({ hasSampleData: true });
  await app.openTab('entries');

  await app.pressButton('All dates');
  await app.pressButton('This period');
  await expect(app.getText('33:45 in 6 entries')).toBeVisible();

  await app.pressButton('All sites');
  await page.getByRole('dialog').getByText('Harbor Lofts').click();
  await expect(app.getText('14:30 in 2 entries')).toBeVisible();
  await expect(app.getButton(/Maple Remodel/)).toHaveCount(0);

  await app.pressButton('Clear filter: Harbor Lofts');
  await expect(app.getText('33:45 in 6 entries')).toBeVisible();
});

test('reads further pages until the oldest entry is reached', async ({ app, page }) => {
  const site = { ...harbor, id: 'deleted', name: 'Elm Garage', deletedAt: 1 };
  await app.open({
    hasSampleData: true,
    sites: [site],
    entries: [buildEntry('2025-06-02 8:00', '9:00', { siteId: site.id })],
  });
  await app.openTab('entries');
  await app.getText('Wednesday, Jan 6').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getText('Elm Garage (deleted site)')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
});
