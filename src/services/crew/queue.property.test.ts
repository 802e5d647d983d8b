import fc from 'fast-check';

import { listLocks } from '@/db/submissionLocks';
import { isUndecided } from '@/domain/crew/history';
import { AppError } from '@/locales/errorMessage';
import { buildEntry } from '@test/builders';
import { createMemberApp, type CrewApp, MEMBER_EMAIL, OTHER_EMAIL } from '@test/crewApp';

import { signOut } from './account';
import { listHistory } from './history';
import { withdrawSubmission } from './withdrawSubmission';

function decidePending(app: CrewApp, decision: 'approve' | 'reject') {
  const pending = app.api.listSubmissions().find(({ status }) => status === 'pending');
  if (pending) app.api.decideSubmission(pending.id, { decision, comment: 'Comment' });
}

async function switchAccount(app: CrewApp, email: string) {
  await signOut(app.context);
  await app.signInAs(email);
}

const ACTIONS: Record<string, (app: CrewApp) => unknown> = {
  addEntryAndSubmit(app) {
    const minute = app.listEntries().length;
    app.addEntries(buildEntry(`2027-01-05 7:${minute}`, `7:${minute + 1}`));
    return app.submitPeriod();
  },
  submit: (app) => app.submitPeriod(),
  withdraw(app) {
    const record = listHistory(app.context).find(isUndecided);
    return record && withdrawSubmission(app.context, record.id);
  },
  approve: (app) => decidePending(app, 'approve'),
  reject: (app) => decidePending(app, 'reject'),
  goOffline: (app) => app.setOnline(false),
  goOnline: (app) => app.setOnline(true),
  dropRequest: (app) => app.api.failNext('createSubmission', { kind: 'timeout' }),
  dropResponse: (app) => app.api.dropNextResponse('createSubmission'),
  dropWithdrawalResponse: (app) => app.api.dropNextResponse('withdrawSubmission'),
  loseQueue: (app) => app.context.submissionQueue.update(() => []),
  revokeTokens: (app) => app.api.revokeTokens(),
  restart: (app) => app.restart(),
  useFirstAccount: (app) => switchAccount(app, MEMBER_EMAIL),
  useSecondAccount: (app) => switchAccount(app, OTHER_EMAIL),
};

async function runActions(app: CrewApp, names: string[]) {
  for (const name of names) {
    try {
      await ACTIONS[name]!(app);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
    }
    await app.waitUntilIdle();
  }
}

it('locks exactly the minutes that the server holds, after any sequence of faults', async () => {
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), {
    minLength: 15,
    maxLength: 30,
  });
  await fc.assert(
    fc.asyncProperty(actionNames, async (names) => {
      const app = await createMemberApp();
      await runActions(app, names);
      await runActions(app, ['goOnline', 'useFirstAccount', 'useSecondAccount', 'useFirstAccount']);

      const lockedMinutes = listLocks(app.context.db, null).map(
        (lock) => [lock.submissionId, lock.totalMinutes] as const,
      );
      const serverMinutes = app.api
        .listSubmissions()
        .filter(({ status }) => status !== 'rejected')
        .map(({ id, totalMinutes }) => [id, totalMinutes] as const);
      expect(new Map(lockedMinutes)).toEqual(new Map(serverMinutes));
      expect(app.loggedErrors).toEqual([]);
      app.close();
    }),
    { seed: 20270104, numRuns: 15 },
  );
});
