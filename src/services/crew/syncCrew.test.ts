import type { ApiFailure } from '@/api/apiFailure';
import { buildEntry } from '@test/builders';
import { createCrewApp, createMemberApp, MEMBER_EMAIL, OTHER_EMAIL, WEEK } from '@test/crewApp';

import { signOut } from './account';
import { findDetachedItem } from './detachedLocks';
import { listHistory } from './history';
import { dismissRecord, getCrewNotices } from './notices';
import { leaveOrganization } from './organization';
import { getAccount } from './session';

const REJECTION = { decision: 'reject', comment: 'Monday ended at noon.' } as const;

describe('sending the queue', () => {
  it('waits offline and sends on reconnection', async () => {
    const app = await createMemberApp();
    await app.setOnline(false);
    await app.submitPeriod();
    expect(app.listRecordStatuses()).toEqual(['waiting']);

    await app.setOnline(true);

    expect(app.listRecordStatuses()).toEqual(['pending']);
  });

  it('keeps the queue across a restart', async () => {
    const app = await createMemberApp();
    await app.setOnline(false);
    const id = await app.submitPeriod();

    await app.restart();
    await app.setOnline(true);

    expect(app.api.listSubmissions()).toMatchObject([{ id }]);
  });

  it('resends the same id after a lost response', async () => {
    const app = await createMemberApp();
    app.api.dropNextResponse('createSubmission');
    const id = await app.submitPeriod();
    expect(app.listRecordStatuses()).toEqual(['waiting']);
    app.api.decideSubmission(id, { decision: 'approve' });

    await app.syncCrew();

    expect(app.api.listSubmissions()).toHaveLength(1);
    expect(app.listEntryStatuses()).toEqual(['approved']);
  });

  it.each<ApiFailure>([
    { kind: 'timeout' },
    { kind: 'unreachable' },
    { kind: 'temporary', message: 'Try again.', retryAfterMs: 0 },
  ])('keeps the item and its lock after a $kind failure', async (failure) => {
    const app = await createMemberApp();
    app.api.failNext('createSubmission', failure);

    await app.submitPeriod();

    expect(app.listRecordStatuses()).toEqual(['waiting']);
    expect(app.listEntryStatuses()).toEqual(['submitted']);
  });

  it('retries in the foreground once Retry-After has elapsed', async () => {
    const app = await createMemberApp({ isForeground: true });
    jest.useFakeTimers();
    try {
      const failure = { kind: 'temporary', message: 'Wait.', retryAfterMs: 30_000 } as const;
      app.api.failNext('createSubmission', failure);
      await app.submitPeriod();

      await jest.advanceTimersByTimeAsync(29_999);
      expect(app.listRecordStatuses()).toEqual(['waiting']);
      await jest.advanceTimersByTimeAsync(1);
      expect(app.listRecordStatuses()).toEqual(['pending']);
    } finally {
      jest.useRealTimers();
    }
  });

  it("unlocks the entries and keeps the server's message after a refusal", async () => {
    const app = await createMemberApp();
    app.api.refuseNext('createSubmission', 'plan_inactive');

    await app.submitPeriod();
    await app.syncCrew();

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
    expect(listHistory(app.context)).toMatchObject([
      { status: 'failed', comment: 'Message for plan_inactive' },
    ]);
  });

  it('replaces a refused item when its period is submitted again', async () => {
    const app = await createMemberApp();
    app.api.refuseNext('createSubmission', 'plan_inactive');
    await app.submitPeriod();

    await app.submitPeriod();

    expect(app.listRecordStatuses()).toEqual(['pending']);
  });

  it('after a 401 sends the item only as the account that queued it', async () => {
    const app = await createMemberApp();
    app.api.revokeTokens();
    await app.submitPeriod();
    expect(getAccount(app.context)).toBeNull();

    await app.signInAs(OTHER_EMAIL);
    expect(app.api.listSubmissions()).toEqual([]);
    expect(app.listRecordStatuses()).toEqual([]);
    expect(app.listEntryStatuses()).toEqual(['submitted']);

    await signOut(app.context);
    await app.signInAs(MEMBER_EMAIL);
    expect(app.api.listSubmissions()).toMatchObject([{ memberEmail: MEMBER_EMAIL }]);
  });
});

describe('applying decisions', () => {
  it('returns rejected entries to confirmed', async () => {
    const app = await createMemberApp();
    app.api.decideSubmission(await app.submitPeriod(), REJECTION);

    await app.syncCrew();

    expect(app.listEntries()).toMatchObject([
      { status: 'confirmed', submissionId: null, submittedMinutes: null },
    ]);
  });

  it('does not approve an unsubmitted entry on the same date', async () => {
    const app = await createMemberApp();
    app.api.decideSubmission(await app.submitPeriod(), { decision: 'approve' });
    app.addEntries(buildEntry('16:00', '17:00'));

    await app.syncCrew();

    expect(app.listEntryStatuses()).toEqual(['approved', 'confirmed']);
  });

  it('does not apply an earlier rejection to a resubmission', async () => {
    const app = await createMemberApp();
    app.api.decideSubmission(await app.submitPeriod(), REJECTION);
    await app.syncCrew();

    await app.submitPeriod();
    await app.syncCrew();

    expect(app.listEntryStatuses()).toEqual(['submitted']);
  });

  it('unlocks pending entries after leaving the organization', async () => {
    const app = await createMemberApp();
    await app.submitPeriod();

    await leaveOrganization(app.context);
    await app.waitUntilIdle();

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
  });
});

describe('sync triggers', () => {
  it('syncs on a push message', async () => {
    const app = await createMemberApp({ isForeground: true });
    app.api.decideSubmission(await app.submitPeriod(), { decision: 'approve' });

    app.device.push.deliverMessage({ type: 'ready' });
    await app.waitUntilIdle();

    expect(app.listEntryStatuses()).toEqual(['approved']);
  });

  it('polls on foreground without a push message', async () => {
    const app = await createMemberApp();
    app.api.decideSubmission(await app.submitPeriod(), { decision: 'approve' });

    app.device.appState.setForeground(true);
    await app.waitUntilIdle();

    expect(app.listEntryStatuses()).toEqual(['approved']);
  });

  it.each(['background', 'offline', 'signOut'])('unregisters push on %s', async (event) => {
    const app = await createMemberApp({ isForeground: true });
    expect(app.device.push.registeredToken.get()).toEqual(expect.any(String));

    if (event === 'background') app.device.appState.setForeground(false);
    if (event === 'offline') await app.setOnline(false);
    if (event === 'signOut') await signOut(app.context);
    await app.waitUntilIdle();

    expect(app.device.push.registeredToken.get()).toBeNull();
  });

  it('makes no request while signed out, even with a token from an earlier install', async () => {
    const app = await createCrewApp();
    await app.device.tokenStorage.writeToken('keychain-token');
    app.addEntries(buildEntry('7:00', '15:00', { status: 'submitted', submissionId: 'restored' }));

    await app.restart({ isForeground: true });
    await app.setOnline(false);
    await app.setOnline(true);

    expect(app.api.calls).toEqual([]);
    expect(app.device.push.registeredToken.get()).toBeNull();
  });
});

describe('notices', () => {
  async function createRejectedApp() {
    const app = await createMemberApp();
    app.api.decideSubmission(await app.submitPeriod(), REJECTION);
    await app.syncCrew();
    return app;
  }

  it('lists a pending submission that was removed with the membership', async () => {
    const app = await createMemberApp();
    await app.submitPeriod();

    await leaveOrganization(app.context);
    await app.syncCrew();

    expect(getCrewNotices(app.context).recordsToFix).toMatchObject([
      { totalMinutes: 480, comment: expect.stringContaining('membership ended') },
    ]);
  });

  it('reports the unsent submission of an expired session', async () => {
    const app = await createMemberApp();
    app.api.revokeTokens();

    await app.submitPeriod();

    expect(getCrewNotices(app.context)).toMatchObject({ hasSessionExpired: true, waitingCount: 1 });
    expect(findDetachedItem(app.context, WEEK)).toMatchObject({ email: MEMBER_EMAIL });
  });

  it('lists a rejection until its period is resubmitted', async () => {
    const app = await createRejectedApp();
    expect(getCrewNotices(app.context).recordsToFix).toMatchObject([
      { comment: REJECTION.comment },
    ]);

    await app.submitPeriod();

    expect(getCrewNotices(app.context).recordsToFix).toEqual([]);
  });

  it('keeps a dismissed rejection in the history only', async () => {
    const app = await createRejectedApp();

    await dismissRecord(app.context, listHistory(app.context)[0]!);

    expect(getCrewNotices(app.context).recordsToFix).toEqual([]);
    expect(app.listRecordStatuses()).toEqual(['rejected']);
  });

  it.each([
    ['member', 'active', 0],
    ['reviewer', 'inactive', 0],
    ['reviewer', 'active', 1],
  ])('counts for a %s on an %s plan %i pending reviews', async (role, planStatus, expected) => {
    const app = await createMemberApp();
    Object.assign(app.api.accountsByEmail.get(MEMBER_EMAIL)!, { role, planStatus });

    await app.submitPeriod();

    expect(getCrewNotices(app.context).pendingReviewCount).toBe(expected);
  });
});
