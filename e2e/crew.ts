import { randomUUID } from 'node:crypto';

import type { ApiClient } from '@/api/apiClient';
import { createHttpClient } from '@/api/httpClient';
import { sumMinutes } from '@/domain/countedTime';
import { addDays, type LocalDate } from '@/domain/dates';
import type { Session } from '@/services/crew/crewState';

import { SERVER_URL } from './environment';
import type { OpenOptions, PreviewApp } from './previewApp';
import { pressSettingsRow } from './settings';

export const ORG_NAME = 'Northside Builders';

/** An account on the real server, with a client that acts as it. */
export interface TestUser {
  email: string;
  token: string;
  api: ApiClient;
}

export interface TestCrew {
  orgId: string;
  joinCode: string;
  reviewer: TestUser;
  member: TestUser;
}

async function callDevRoute(method: string, path: string, body?: object) {
  const response = await fetch(`${SERVER_URL}/dev${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} /dev${path} returned ${response.status}`);
  return response;
}

function createApi(token: string | null) {
  return createHttpClient({ baseUrl: SERVER_URL }, { token, language: 'en' });
}

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  const response = await callDevRoute('GET', `/mail?recipient=${encodeURIComponent(email)}`);
  return (await response.json()).code;
}

export async function createUser(displayName?: string, joinCode?: string): Promise<TestUser> {
  const email = createEmail();
  await createApi(null).requestCode(email);
  const { token } = await createApi(null).verifyCode(email, await readSignInCode(email));
  const api = createApi(token);
  if (displayName) await api.updateAccount({ displayName });
  if (joinCode) await api.joinOrganization(joinCode);
  return { email, token, api };
}

/** Creates an organization of its own, so that tests can run in parallel. */
export async function createCrew(name = ORG_NAME, memberName = 'Ana Rivera'): Promise<TestCrew> {
  const body = { name, reviewerName: 'Sam Ortiz', reviewerEmail: createEmail() };
  const response = await callDevRoute('POST', '/organizations', body);
  const { orgId, joinCode, reviewerEmail: email, reviewerToken: token } = await response.json();
  const reviewer = { email, token, api: createApi(token) };
  return { orgId, joinCode, reviewer, member: await createUser(memberName, joinCode) };
}

export async function deactivatePlan({ orgId }: TestCrew) {
  await callDevRoute('PUT', `/organizations/${orgId}/plan`, { planStatus: 'inactive' });
}

/** Submits a week through the API, as another phone would. Resolves to the submission's id. */
export async function postWeek({ api }: TestUser, start: LocalDate, dayHours: number[]) {
  const days = dayHours.map((hours, index) => ({
    date: addDays(start, index),
    minutes: hours * 60,
  }));
  const { id } = await api.createSubmission({
    id: randomUUID(),
    orgId: (await api.getAccount()).orgId!,
    periodStart: start,
    periodEnd: addDays(start, 6),
    days,
    totalMinutes: sumMinutes(days),
  });
  return id;
}

/** Stores a session for `user` in the open app, skipping the sign-in screens. */
export async function storeSession(app: PreviewApp, user: TestUser) {
  const session: Session = {
    account: await user.api.getAccount(),
    mailLanguage: 'en',
    submissionPage: null,
    pendingReviewCount: 0,
    dismissedRejectionIds: [],
    hasVerifiedLocks: false,
  };
  await app.page.evaluate(
    async (state) => {
      const context = await window.previewControls.loadContext();
      await context.tokenStorage.writeToken(state.token);
      await context.accountStore.update(() => ({ session: state.session, expiredEmail: null }));
    },
    { session, token: user.token },
  );
}

export async function openSignedIn(app: PreviewApp, user: TestUser, options: OpenOptions = {}) {
  await app.open(options);
  await storeSession(app, user);
}

/** A row's accessible name also contains its subtitle and value, so `pattern` is a regex. */
export function getRow(app: PreviewApp, pattern: string) {
  return app.page.getByRole('button', { name: new RegExp(pattern) });
}

export async function openFromSettings(
  app: PreviewApp,
  namespace: 'account' | 'submissions' | 'review',
) {
  await pressSettingsRow(app, `${namespace}.title`);
}

export async function pressSheetButton(app: PreviewApp, name: string) {
  await app.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function openSubmitSheet(app: PreviewApp) {
  await app.openTab('payPeriod');
  await app.pressButton(app.t('submissions.submit.action'));
}

export async function submitCurrentPeriod(app: PreviewApp, hours: string) {
  await openSubmitSheet(app);
  await pressSheetButton(app, app.t('submissions.submit.confirm', { hours }));
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
}
