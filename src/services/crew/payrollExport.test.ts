import { randomUUID } from 'node:crypto';

import { createCrewApp, type CrewApp, MEMBER_EMAIL } from '@test/crewApp';
import { JOIN_CODE, SIGN_IN_CODE } from '@test/fakeApi';
import { FAKE_PAGE_SIZE } from '@test/fakeApiSubmissions';

import { exportApprovedHours, NoApprovedHoursError } from './payrollExport';

const DATES = ['2027-01-04', '2027-01-05', '2027-01-06'];
const RANGE = { start: '2027-01-04', end: '2027-01-07' };

async function createReviewerApp(memberNames: string[]) {
  const app = await createCrewApp();
  await app.signInAs(MEMBER_EMAIL);
  for (const [index, displayName] of memberNames.entries()) {
    const { token } = await app.api
      .createClient({ token: null, language: 'en' })
      .verifyCode(`member${index}@example.com`, SIGN_IN_CODE);
    const client = app.api.createClient({ token, language: 'en' });
    await client.updateAccount({ displayName });
    await client.joinOrganization(JOIN_CODE);
    const { id } = await client.createSubmission({
      id: randomUUID(),
      orgId: 'northside',
      periodStart: RANGE.start,
      periodEnd: RANGE.end,
      days: DATES.map((date) => ({ date, minutes: 500 })),
      totalMinutes: 1500,
    });
    app.api.decideSubmission(id, { decision: 'approve' });
  }
  return app;
}

async function exportLines(app: CrewApp) {
  await exportApprovedHours(app.context, RANGE);
  const item = app.device.sharing.lastItem.get();
  return item?.kind === 'textFile' ? item.text.trim().split('\r\n') : [];
}

describe('exportApprovedHours', () => {
  it('computes the total from minutes, not from rounded day hours', async () => {
    const app = await createReviewerApp(['Ana Rivera']);

    expect(await exportLines(app)).toEqual([
      `Name,Email,From,To,Total (h:mm),Total hours,Total minutes,${DATES.join()},2027-01-07`,
      'Ana Rivera,member0@example.com,2027-01-04,2027-01-07,25:00,25.00,1500,8.33,8.33,8.33,0.00',
    ]);
  });

  it('sorts members by name across pages', async () => {
    const app = await createReviewerApp([...Array(FAKE_PAGE_SIZE).fill('Zoe'), 'Álvaro']);

    const [, ...rows] = await exportLines(app);

    expect(rows).toHaveLength(FAKE_PAGE_SIZE + 1);
    expect(rows[0]).toMatch(/^Álvaro,/);
  });

  it('escapes a name that a spreadsheet would evaluate', async () => {
    const app = await createReviewerApp(['=1+1']);

    expect((await exportLines(app))[1]).toMatch(/^"'=1\+1",/);
  });

  it('rejects a range without approved hours', async () => {
    const app = await createReviewerApp([]);

    await expect(exportApprovedHours(app.context, RANGE)).rejects.toThrow(NoApprovedHoursError);
  });
});
