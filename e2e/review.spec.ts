import {
  createCrew,
  getRow,
  openFromSettings,
  openSignedIn,
  ORG_NAME,
  postWeek,
  storeSession,
} from './crew';
import { expect, test } from './fixtures';

test('approving a date that has approved hours shows both amounts and asks first', async ({
  app,
}) => {
  const { member, reviewer } = await createCrew();
  const approvedId = await postWeek(member, '2027-01-04', [8, 7.75]);
  await reviewer.api.decideSubmission(approvedId, { decision: 'approve' });
  await postWeek(member, '2027-01-04', [0, 8, 4]);
  await openSignedIn(app, reviewer);
  await openFromSettings(app, 'review');

  await getRow(app, 'Ana Rivera.*Additional hours').click();
  await expect(app.getText('7:45 hours are already approved on these days')).toBeVisible();
  await expect(app.getText('7:45 approved + 8:00 new')).toBeVisible();
  await app.pressButton('Approve');
  await app.pressButton('Approve 12:00 more');

  await expect(app.getText("You're all caught up")).toBeVisible();
});

test("the next account never sees the previous account's review queue", async ({ app, page }) => {
  const { member, reviewer } = await createCrew();
  await postWeek(member, '2027-01-04', [8]);
  await openSignedIn(app, reviewer);
  await openFromSettings(app, 'review');
  await expect(getRow(app, 'Ana Rivera')).toBeVisible();
  await reviewer.api.signOut();
  await expect(app.getText('For reviewers only')).toBeVisible();

  await page.route('**/review/queue', (route) => route.abort());
  await storeSession(app, (await createCrew('Bayview Roofing')).reviewer);

  await expect(app.getButton('Retry')).toBeVisible();
  await expect(getRow(app, 'Ana Rivera')).toBeHidden();
});

test('a reviewer exports approved hours as CSV', async ({ app }) => {
  const { member, reviewer } = await createCrew();
  const id = await postWeek(member, '2026-12-28', [8, 7.75]);
  await reviewer.api.decideSubmission(id, { decision: 'approve' });
  await openSignedIn(app, reviewer, {
    settings: { periodType: 'weekly', periodAnchor: '2027-01-04' },
  });
  await openFromSettings(app, 'review');

  await getRow(app, 'Export approved hours').click();
  await app.pressButton(/^Last period: Dec 28/);

  expect(await app.readSharedItem()).toMatchObject({
    fileName: 'approved-hours_2026-12-28_2027-01-03.csv',
    text: expect.stringContaining(
      `${member.email},2026-12-28,2027-01-03,15:45,15.75,945,8.00,7.75`,
    ),
  });
});

test("an uploaded logo appears on the organization's card", async ({ app, page }) => {
  const { member, reviewer } = await createCrew();
  await openSignedIn(app, reviewer);
  await openFromSettings(app, 'review');

  const fileChooser = page.waitForEvent('filechooser');
  await getRow(app, 'Add a logo').click();
  await (await fileChooser).setFiles('assets/icon.png');

  await expect(page.getByRole('img', { name: `${ORG_NAME} logo` })).toBeVisible();
  expect((await member.api.getLogo()).byteLength).toBeGreaterThan(0);
});
