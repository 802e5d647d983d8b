import { addDays } from '@/domain/dates';
import { buildEntry } from '@test/builders';

import {
  createCrew,
  createEmail,
  deactivatePlan,
  getRow,
  openFromSettings,
  openSignedIn,
  openSubmitSheet,
  ORG_NAME,
  postWeek,
  pressSheetButton,
  readSignInCode,
  submitCurrentPeriod,
} from './crew';
import { SERVER_PORT } from './environment';
import { expect, test } from './fixtures';
import { type OpenOptions, PreviewApp } from './previewApp';

/** The server's default `limit`. */
const PAGE_SIZE = 25;

const WORKED_WEEK: OpenOptions = {
  settings: { periodType: 'weekly', periodAnchor: '2027-01-04' },
  entries: [buildEntry('7:00', '15:00'), buildEntry('2027-01-05 7:00', '14:30')],
};

async function expectEntryStatus(app: PreviewApp, status: string) {
  await expect.poll(() => app.listEntries()).toMatchObject([{ status }, { status }]);
}

test('a new member signs in, sets a name and joins with a crew code', async ({ app, page }) => {
  const { joinCode } = await createCrew();
  const email = createEmail();
  await app.open();
  await getRow(app, 'I have a crew code').click();

  await page.getByRole('textbox', { name: 'Email' }).fill(` ${email.toUpperCase()}`);
  await app.pressButton('Email me a code');
  await expect(app.getButton('Send a new code in 30 s')).toBeDisabled();
  await app.advanceMinutes(1);
  await app.pressButton('Send a new code');
  await expect(app.getText('New code sent')).toBeVisible();
  const code = await readSignInCode(email);
  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(app.getText(/That code isn't right/)).toBeVisible();
  await page.getByLabel('6-digit code').fill(code);

  await page.getByLabel('Your name').fill('Ana Rivera');
  await app.pressButton('Continue');
  await page.getByRole('textbox', { name: 'Crew code' }).fill('0000-0000');
  await app.pressButton('Join');
  await expect(app.getText('Code not found')).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Crew code' })
    .fill(joinCode.toLowerCase().replace('-', ' '));
  await app.pressButton('Join');

  await expect(app.getText(`You joined ${ORG_NAME}`)).toBeVisible();
});

test('a rejection unlocks the entries, and a resubmission is approved', async ({
  app,
  browser,
}) => {
  const { member, reviewer } = await createCrew();
  const reviewerContext = await browser.newContext();
  const reviewerApp = new PreviewApp(await reviewerContext.newPage());
  await openSignedIn(reviewerApp, reviewer);
  await openFromSettings(reviewerApp, 'review');
  await expect(reviewerApp.getText("You're all caught up")).toBeVisible();
  await openSignedIn(app, member, WORKED_WEEK);

  await submitCurrentPeriod(app, '15:30');
  await expectEntryStatus(app, 'submitted');
  await getRow(reviewerApp, 'Ana Rivera.*15:30').click();
  await reviewerApp.pressButton('Reject');
  await reviewerApp.pressButton('Reject and send comment');
  await expect(reviewerApp.getText('Say what needs fixing.')).toBeVisible();
  await reviewerApp.page.getByLabel('What needs fixing?').fill('Tuesday ended at noon.');
  await reviewerApp.pressButton('Reject and send comment');

  await getRow(app, 'Rejected.*Tuesday ended at noon').click();
  await expectEntryStatus(app, 'confirmed');
  await app.pressButton('Fix this period');
  await submitCurrentPeriod(app, '15:30');
  await getRow(reviewerApp, 'Ana Rivera.*15:30').click();
  await reviewerApp.pressButton('Approve');

  await expect(getRow(app, '^Approved')).toBeVisible();
  await expectEntryStatus(app, 'approved');
  await expect(reviewerApp.getText("You're all caught up")).toBeVisible();
  await reviewerContext.close();
});

test('an offline submission survives a restart and is sent on reconnection', async ({ app }) => {
  const { member, reviewer } = await createCrew();
  await openSignedIn(app, member, WORKED_WEEK);
  await app.setOnline(false);

  await submitCurrentPeriod(app, '15:30');
  await expect(getRow(app, '^Waiting for connection')).toBeVisible();
  await app.reload();
  await getRow(app, '1 unsent submission').click();
  await expect(app.getText('Waiting for connection')).toBeVisible();
  expect((await reviewer.api.listReviewQueue(null)).items).toEqual([]);
  await app.setOnline(true);

  await expect(app.getText('Pending')).toBeVisible();
  expect((await reviewer.api.listReviewQueue(null)).items).toMatchObject([{ totalMinutes: 930 }]);
});

test('a submission whose response is lost is stored once', async ({ app, page }) => {
  const { member } = await createCrew();
  await openSignedIn(app, member, WORKED_WEEK);
  let postCount = 0;
  await page.route('**/submissions', async (route) => {
    if (route.request().method() !== 'POST' || ++postCount > 1) return route.continue();
    await route.fetch();
    await route.abort();
  });

  await submitCurrentPeriod(app, '15:30');

  await expect(getRow(app, '^Pending')).toBeVisible();
  expect(postCount).toBe(2);
  expect((await member.api.listSubmissions(null)).items).toHaveLength(1);
});

test("a refused submission unlocks the entries and shows the server's message", async ({ app }) => {
  const crew = await createCrew();
  await openSignedIn(app, crew.member, WORKED_WEEK);
  await app.setOnline(false);
  await submitCurrentPeriod(app, '15:30');

  await deactivatePlan(crew);
  await app.setOnline(true);

  await expect(getRow(app, "^Not sent.*plan isn't active")).toBeVisible();
  await expectEntryStatus(app, 'confirmed');
});

test('withdrawing a pending submission unlocks the entries', async ({ app }) => {
  const { member, reviewer } = await createCrew();
  await openSignedIn(app, member, WORKED_WEEK);
  await submitCurrentPeriod(app, '15:30');

  await getRow(app, '^Pending').click();
  await getRow(app, '15:30 hours.*Pending').click();
  await app.pressButton('Withdraw submission');
  await app.pressButton('Withdraw');

  await expect(app.getButton('Open pay period')).toBeVisible();
  await expectEntryStatus(app, 'confirmed');
  expect((await reviewer.api.listReviewQueue(null)).items).toEqual([]);
});

test('hours added to a pending period are resubmitted with the earlier ones', async ({ app }) => {
  const { member } = await createCrew();
  await openSignedIn(app, member, WORKED_WEEK);
  await submitCurrentPeriod(app, '15:30');
  await app.seedData({ entries: [buildEntry('2027-01-06 7:00', '9:00')] });
  await expect(getRow(app, '^Pending.*2:00 not submitted')).toBeVisible();

  await openSubmitSheet(app);
  await app.pressButton('Withdraw the earlier one');
  await app.pressButton('Withdraw');
  await app.pressButton('Submit 17:30 hours');

  await expect
    .poll(() => member.api.listSubmissions(null))
    .toMatchObject({ items: [{ totalMinutes: 1050 }] });
});

test('deleting the account removes server data and keeps local entries', async ({ app }) => {
  const { member, reviewer } = await createCrew();
  await openSignedIn(app, member, WORKED_WEEK);
  await submitCurrentPeriod(app, '15:30');
  await expect(getRow(app, '^Pending')).toBeVisible();

  await app.openTab('settings');
  await app.pressButton('Delete account');
  await pressSheetButton(app, 'Delete account');

  await expect(getRow(app, 'Account.*Not signed in')).toBeVisible();
  await expect(getRow(app, 'Submissions')).toBeHidden();
  await expectEntryStatus(app, 'confirmed');
  expect((await reviewer.api.listReviewQueue(null)).items).toEqual([]);
  await expect(member.api.getAccount()).rejects.toThrow('unauthenticated');
});

test('a revoked token signs the user out', async ({ app, page }) => {
  const { member } = await createCrew();
  await openSignedIn(app, member, WORKED_WEEK);

  await member.api.signOut();

  await getRow(app, '^You were signed out').click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(member.email);
});

test('a signed-out app makes no request', async ({ app, page }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  await app.open({ hasSampleData: true });
  await app.setOnline(false);
  await app.setOnline(true);
  await app.reload();
  await app.openTab('payPeriod');
  await openFromSettings(app, 'account');
  await expect(app.getButton('Email me a code')).toBeVisible();

  expect(urls.filter((url) => url.includes(`:${SERVER_PORT}/`))).toEqual([]);
});

test('submissions beyond the cached page load on request', async ({ app, page }) => {
  const { member } = await createCrew();
  for (let weekIndex = 0; weekIndex <= PAGE_SIZE; weekIndex++) {
    await postWeek(member, addDays('2026-01-05', weekIndex * 7), [weekIndex === 0 ? 3 : 8]);
  }
  // Tall enough for the virtualized list to render every row without scrolling.
  await page.setViewportSize({ width: 390, height: 1600 });
  await openSignedIn(app, member);
  await openFromSettings(app, 'submissions');
  await expect(getRow(app, '8:00 hours')).toHaveCount(PAGE_SIZE);

  await app.pressButton('Show older');

  await expect(getRow(app, '2026.*3:00 hours')).toBeVisible();
});
