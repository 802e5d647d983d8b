import { randomUUID } from 'node:crypto';

import { buildEntry } from '@test/builders';

import {
  createCrew,
  deactivatePlan,
  getRow,
  openFromSettings,
  openSignedIn,
  openSubmitSheet,
  postWeek,
  submitCurrentPeriod,
  type TestCrew,
  type TestUser,
} from '../crew';
import type { OpenOptions, PreviewApp } from '../previewApp';
import type { Scenes } from './scene';

const SAMPLE_WEEK: OpenOptions = {
  hasSampleData: true,
  settings: { periodType: 'weekly', periodAnchor: '2027-01-04' },
};
const SAMPLE_HOURS = '33:45';
const APPROVAL = { decision: 'approve' } as const;
const REJECTION = {
  decision: 'reject',
  comment: 'Thursday ended at noon. Please fix and resend.',
} as const;

async function postHistory({ reviewer: { api } }: TestCrew, user: TestUser) {
  await api.decideSubmission(await postWeek(user, '2026-12-07', [8, 9, 8, 8, 8]), APPROVAL);
  await api.decideSubmission(await postWeek(user, '2026-12-14', [10, 9, 9.25, 10, 8]), APPROVAL);
  await api.decideSubmission(await postWeek(user, '2026-12-21', [8, 8, 7, 8]), REJECTION);
  await postWeek(user, '2026-12-28', [9, 9, 10, 8]);
}

async function openHistory(app: PreviewApp) {
  const crew = await createCrew();
  await postHistory(crew, crew.member);
  await openSignedIn(app, crew.member);
  await openFromSettings(app, 'submissions');
  await app.getButton(app.t('submissions.fixPeriod')).waitFor();
}

async function openEmptyHistory(app: PreviewApp) {
  await openSignedIn(app, (await createCrew()).member);
  await openFromSettings(app, 'submissions');
}

async function submitOffline(app: PreviewApp, crew: TestCrew, user: TestUser) {
  await postHistory(crew, user);
  await openSignedIn(app, user, SAMPLE_WEEK);
  await app.getText(app.t('submissions.notices.fixHint')).waitFor();
  await app.setOnline(false);
  await submitCurrentPeriod(app, SAMPLE_HOURS);
}

/** Opens the submit sheet for a week for which the server already holds `dayHours`. */
async function openSheetAfterSubmission(app: PreviewApp, dayHours: number[], isApproved: boolean) {
  const { member, reviewer } = await createCrew();
  const id = await postWeek(member, '2027-01-04', dayHours);
  if (isApproved) await reviewer.api.decideSubmission(id, APPROVAL);
  await openSignedIn(app, member, SAMPLE_WEEK);
  await openSubmitSheet(app);
}

export const submissionScenes: Scenes = {
  async 'submit-confirmation'(app) {
    await openSignedIn(app, (await createCrew()).member, SAMPLE_WEEK);
    await openSubmitSheet(app);
    await app.getText(app.t('submissions.submit.notEnded')).waitFor();
  },
  async 'submit-blocked'(app) {
    await openSheetAfterSubmission(app, [8], false);
    await app.getText(app.t('submissions.submit.blockedBody')).waitFor();
  },
  async 'submit-omitted-duplicate'(app) {
    await openSheetAfterSubmission(app, [8], true);
    await app.getText(app.t('submissions.submit.duplicateBody')).waitFor();
  },
  async 'submit-possible-duplicate'(app) {
    await openSheetAfterSubmission(app, [6], true);
    await app.getText(app.t('submissions.submit.unlinkedBody')).waitFor();
  },
  async 'submit-identical'(app) {
    await openSheetAfterSubmission(app, [8, 10, 7.75, 8, 0, 0, 0], true);
    await app.getText(app.t('submissions.submit.identical')).waitFor();
  },
  async 'submit-period-rejected'(app) {
    const { member, reviewer } = await createCrew();
    await reviewer.api.decideSubmission(await postWeek(member, '2027-01-04', [8]), REJECTION);
    await openSignedIn(app, member, SAMPLE_WEEK);
    await app.openTab('payPeriod');
    await getRow(app, `^${app.t('submissions.status.rejected')}`).waitFor();
  },
  async 'submit-period-expired-session'(app) {
    const crew = await createCrew();
    await submitOffline(app, crew, crew.member);
    await crew.member.api.signOut();
    await app.setOnline(true);
    await getRow(app, crew.member.email).waitFor();
  },
  async 'submit-today-notices'(app) {
    const crew = await createCrew();
    await submitOffline(app, crew, crew.reviewer);
    await app.openTab('today');
    await app.getText(app.t('submissions.notices.waiting', { count: 1 })).waitFor();
  },
  'submissions-history': openHistory,
  async 'submissions-details'(app) {
    await openHistory(app);
    await getRow(app, app.t('submissions.status.pending')).click();
    await app.getButton(app.t('submissions.withdraw.submission')).waitFor();
  },
  async 'submissions-offline'(app) {
    const crew = await createCrew();
    await submitOffline(app, crew, crew.member);
    await getRow(app, `^${app.t('submissions.status.waiting')}`).click();
    await app.getText(app.t('submissions.refreshFailed')).waitFor();
  },
  async 'submissions-refused'(app) {
    const crew = await createCrew();
    await submitOffline(app, crew, crew.member);
    await deactivatePlan(crew);
    await app.setOnline(true);
    await openFromSettings(app, 'submissions');
    await app.getText(app.t('account.organization.inactiveTitle')).waitFor();
  },
  async 'submissions-empty'(app) {
    await openEmptyHistory(app);
    await app.getText(app.t('submissions.empty.title')).waitFor();
  },
  async 'submissions-loading'(app) {
    await app.page.route('**/submissions', () => {});
    await openEmptyHistory(app);
    await app.page.getByRole('progressbar').waitFor();
  },
  async 'submissions-error'(app) {
    await app.page.route('**/submissions', (route) => route.abort());
    await openEmptyHistory(app);
    await app.getButton(app.t('common.retry')).waitFor();
  },
  async 'submissions-restored-locks'(app) {
    const entries = ['2026-12-29', '2027-01-05'].map((date) =>
      buildEntry(`${date} 7:00`, '15:00', {
        status: 'submitted',
        submissionId: randomUUID(),
        submittedMinutes: 480,
      }),
    );
    await app.open({ entries, settings: SAMPLE_WEEK.settings });
    await app.openTab('payPeriod');
    await getRow(app, `^${app.t('submissions.detached.badge')}`).click();
    await app.getText(app.t('submissions.detached.title')).waitFor();
  },
};
