import { readFile } from 'node:fs/promises';

import {
  createCrew,
  createUser,
  deactivatePlan,
  getRow,
  openFromSettings,
  openSignedIn,
  postWeek,
  type TestCrew,
} from '../crew';
import type { PreviewApp } from '../previewApp';
import type { Scenes } from './scene';

const WEEK_START = '2027-01-04';
const DAY_HOURS = [8, 10, 7.75, 8];

async function openQueue(app: PreviewApp, crew: TestCrew) {
  await openSignedIn(app, crew.reviewer);
  await openFromSettings(app, 'review');
}

async function openDetail(app: PreviewApp, crew: TestCrew) {
  const id = await postWeek(crew.member, WEEK_START, DAY_HOURS);
  await openQueue(app, crew);
  await getRow(app, 'Ana Rivera').click();
  await app.getButton(app.t('review.approve.action')).waitFor();
  return id;
}

async function openDetailAfterApproval(app: PreviewApp, approvedDayHours: number[]) {
  const crew = await createCrew();
  const id = await postWeek(crew.member, WEEK_START, approvedDayHours);
  await crew.reviewer.api.decideSubmission(id, { decision: 'approve' });
  await openDetail(app, crew);
}

async function openReviewed(app: PreviewApp) {
  const crew = await createCrew();
  const { api } = crew.reviewer;
  const otherMember = await createUser('Daniel Kim', crew.joinCode);
  await api.decideSubmission(await postWeek(otherMember, '2026-12-28', [8, 9, 8, 8, 9.5]), {
    decision: 'approve',
  });
  await api.decideSubmission(await postWeek(crew.member, WEEK_START, DAY_HOURS), {
    decision: 'reject',
    comment: 'Thursday ended at noon. Please fix and resend.',
  });
  await openQueue(app, crew);
  await app.getText(app.t('review.tabs.reviewed')).click();
  await getRow(app, 'Ana Rivera').waitFor();
}

export const reviewScenes: Scenes = {
  async 'review-queue'(app) {
    const crew = await createCrew();
    await postWeek(crew.member, '2026-12-28', [9, 9, 10, 8]);
    await postWeek(crew.member, WEEK_START, DAY_HOURS);
    await postWeek(await createUser('Daniel Kim', crew.joinCode), WEEK_START, [8, 9, 8, 8, 9.5]);
    await postWeek(await createUser('Mary Okafor', crew.joinCode), WEEK_START, [8, 8, 8, 8, 8]);
    await openQueue(app, crew);
    await getRow(app, 'Mary Okafor').waitFor();
  },
  async 'review-empty'(app) {
    const crew = await createCrew();
    await crew.reviewer.api.uploadLogo(new Blob([await readFile('assets/icon.png')]));
    await openQueue(app, crew);
    await app.getText(app.t('review.empty.pending.title')).waitFor();
  },
  async 'review-loading'(app) {
    await app.page.route('**/review/queue', () => {});
    await openQueue(app, await createCrew());
    await app.page.getByRole('progressbar').first().waitFor();
  },
  async 'review-error'(app) {
    await app.page.route('**/review/queue', (route) => route.abort());
    await openQueue(app, await createCrew());
    await app.getButton(app.t('common.retry')).waitFor();
  },
  async 'review-plan-inactive'(app) {
    const crew = await createCrew();
    await openQueue(app, crew);
    await deactivatePlan(crew);
    await app.page.evaluate(() => window.previewControls.reopenApp());
    await app.getText(app.t('account.organization.inactiveTitle')).waitFor();
  },
  'review-history': openReviewed,
  async 'review-export'(app) {
    await openQueue(app, await createCrew());
    await getRow(app, app.t('review.payroll.action')).click();
    await app.getText(app.t('review.payroll.sheetTitle')).waitFor();
  },
  async 'review-detail'(app) {
    await openDetail(app, await createCrew());
  },
  async 'review-detail-additional'(app) {
    await openDetailAfterApproval(app, [0, 0, 0, 0, 6]);
  },
  async 'review-detail-overlap'(app) {
    await openDetailAfterApproval(app, [8, 9.5]);
  },
  async 'review-detail-overlap-confirmation'(app) {
    await openDetailAfterApproval(app, [8, 9.5]);
    await app.pressButton(app.t('review.approve.action'));
    await app.getText(app.t('review.overlap.confirmTitle')).waitFor();
  },
  async 'review-detail-comment'(app) {
    await openDetail(app, await createCrew());
    await app.pressButton(app.t('review.reject.action'));
    await app.page.getByLabel(app.t('review.reject.comment')).fill('Thursday ended at noon.');
  },
  async 'review-detail-rejected'(app) {
    await openReviewed(app);
    await getRow(app, 'Ana Rivera').click();
    await app.getText(app.t('review.detail.rejectedBy', { name: 'Sam Ortiz' })).waitFor();
  },
  async 'review-detail-withdrawn'(app) {
    const crew = await createCrew();
    await crew.member.api.withdrawSubmission(await openDetail(app, crew));
    await app.getText(app.t('review.detail.missingTitle')).waitFor();
  },
};
