import type { DateRange } from '@/domain/dates';
import { signIn } from '@/services/crew/account';
import { listHistory } from '@/services/crew/history';
import { joinOrganization } from '@/services/crew/organization';
import { getSubmissionDraft, submitPeriod } from '@/services/crew/submitPeriod';
import { requestSync } from '@/services/crew/syncCrew';

import { buildEntry } from './builders';
import { createFakeApi, type FakeApi, JOIN_CODE, SIGN_IN_CODE } from './fakeApi';
import { createTestApp, type TestApp, type TestAppOptions } from './testApp';

export const WEEK: DateRange = { start: '2027-01-04', end: '2027-01-10' };
export const MEMBER_EMAIL = 'ana@example.com';
export const OTHER_EMAIL = 'dan@example.com';

/** A test app that is connected to a fake API. Each action waits for the sync that follows it. */
export interface CrewApp extends TestApp {
  api: FakeApi;
  /** Signs in and joins the organization. */
  signInAs(email: string): Promise<void>;
  /** Resolves to the submission's id. */
  submitPeriod(range?: DateRange): Promise<string>;
  syncCrew(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  listEntryStatuses(): string[];
  listRecordStatuses(): string[];
}

/** Creates a signed-out app without entries, on the Monday after `WEEK`. */
export async function createCrewApp(
  api = createFakeApi(),
  options: TestAppOptions = {},
): Promise<CrewApp> {
  const app = await createTestApp({
    time: '2027-01-11 6:00',
    overrideDependencies: ({ push }) => ({ crewServer: { createClient: api.createClient, push } }),
    ...options,
  });
  return Object.assign(app, {
    api,
    async signInAs(email: string) {
      await signIn(app.context, { email, code: SIGN_IN_CODE });
      await joinOrganization(app.context, JOIN_CODE);
      await app.waitUntilIdle();
    },
    async submitPeriod(range = WEEK) {
      await submitPeriod(app.context, getSubmissionDraft(app.context, range));
      const { id } = app.context.submissionQueue.get().at(-1)!;
      await app.waitUntilIdle();
      return id;
    },
    syncCrew() {
      requestSync(app.context);
      return app.waitUntilIdle();
    },
    setOnline(isOnline: boolean) {
      app.device.network.online.set(isOnline);
      return app.waitUntilIdle();
    },
    listEntryStatuses: () => app.listEntries().map((entry) => entry.status),
    listRecordStatuses: () => listHistory(app.context).map((record) => record.status),
  });
}

/** Creates a signed-in crew member with one confirmed entry of 8:00 in `WEEK`. */
export async function createMemberApp(options: TestAppOptions = {}): Promise<CrewApp> {
  const app = await createCrewApp(createFakeApi(), options);
  await app.signInAs(MEMBER_EMAIL);
  app.addEntries(buildEntry('7:00', '15:00'));
  return app;
}
