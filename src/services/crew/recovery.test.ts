import type { TimeEntry } from '@/domain/entry';
import { buildEntry } from '@test/builders';
import {
  createCrewApp,
  createMemberApp,
  type CrewApp,
  MEMBER_EMAIL,
  OTHER_EMAIL,
  WEEK,
} from '@test/crewApp';

import { signOut } from './account';
import { listDetachedLocks, releaseDetachedLock } from './detachedLocks';
import { reconcileCrewAfterRestore } from './localData';
import { releaseLocks, updateQueueItem } from './queue';
import { getSubmissionDraft } from './submitPeriod';

async function createQueuedApp() {
  const app = await createMemberApp();
  await app.setOnline(false);
  return { app, id: await app.submitPeriod() };
}

async function restoreEntries(app: CrewApp, entries: TimeEntry[]) {
  app.addEntries(...entries);
  await reconcileCrewAfterRestore(app.context);
  await app.waitUntilIdle();
}

async function restoreOnNewPhone(oldApp: CrewApp, entries = oldApp.listEntries()) {
  const app = await createCrewApp(oldApp.api);
  await restoreEntries(app, entries);
  return app;
}

function releaseFirstLock(app: CrewApp) {
  return releaseDetachedLock(app.context, app.listEntries()[0]!.submissionId!);
}

describe('after a crash', () => {
  it('locks the entries of a queued item at startup, without a connection', async () => {
    const { app, id } = await createQueuedApp();
    releaseLocks(app.context, [id]);

    await app.restart();

    expect(app.listEntries()).toMatchObject([{ status: 'submitted', submissionId: id }]);
  });

  it('does not send an item whose unlocked entries have changed', async () => {
    const { app, id } = await createQueuedApp();
    releaseLocks(app.context, [id]);
    app.addEntries(buildEntry('7:00', '12:00', { id: app.listEntries()[0]!.id }));

    await app.setOnline(true);

    expect(app.api.listSubmissions()).toEqual([]);
    expect(app.listRecordStatuses()).toEqual(['failed']);
  });

  it('unlocks the entries of an item that was marked failed', async () => {
    const { app, id } = await createQueuedApp();
    await updateQueueItem(app.context, id, { status: 'failed' });

    await app.restart({ isForeground: true });

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
  });
});

describe('after a lost queue', () => {
  async function corruptQueue(app: CrewApp) {
    await app.disk.storage.setItem('submissionQueue.v1', '{}');
    await app.restart({ isForeground: true });
  }

  it('unlocks an unsent submission and reports it as failed', async () => {
    const { app } = await createQueuedApp();
    await corruptQueue(app);

    await app.setOnline(true);

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
    expect(app.listRecordStatuses()).toEqual(['failed']);
  });

  it('keeps the lock of a submission that the server received', async () => {
    const app = await createMemberApp();
    app.api.dropNextResponse('createSubmission');
    await app.submitPeriod();

    await corruptQueue(app);

    expect(app.listEntryStatuses()).toEqual(['submitted']);
    expect(app.listRecordStatuses()).toEqual(['pending']);
  });
});

describe('after a restore', () => {
  it('applies the decision once the same account signs in', async () => {
    const oldApp = await createMemberApp();
    oldApp.api.decideSubmission(await oldApp.submitPeriod(), { decision: 'approve' });
    const app = await restoreOnNewPhone(oldApp);
    expect(listDetachedLocks(app.context, WEEK)).toHaveLength(1);

    await app.signInAs(MEMBER_EMAIL);

    expect(app.listEntryStatuses()).toEqual(['approved']);
    expect(listDetachedLocks(app.context, WEEK)).toEqual([]);
    expect(app.api.listSubmissions()).toHaveLength(1);
  });

  it('attaches approved entries to the account that is already signed in', async () => {
    const oldApp = await createMemberApp();
    oldApp.api.decideSubmission(await oldApp.submitPeriod(), { decision: 'approve' });
    await oldApp.syncCrew();
    const app = await createCrewApp(oldApp.api);
    await app.signInAs(MEMBER_EMAIL);

    await restoreEntries(app, oldApp.listEntries());

    expect(listDetachedLocks(app.context, null)).toEqual([]);
  });

  it("keeps another account's entries locked until the user releases them", async () => {
    const oldApp = await createMemberApp();
    await oldApp.submitPeriod();
    const app = await restoreOnNewPhone(oldApp);
    await app.signInAs(OTHER_EMAIL);
    expect(listDetachedLocks(app.context, WEEK)).toMatchObject([{ totalMinutes: 480 }]);

    await releaseFirstLock(app);

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
    expect(app.api.listSubmissions()).toHaveLength(1);
  });

  it('releases a lock while signed out, without a request', async () => {
    const oldApp = await createMemberApp();
    await oldApp.submitPeriod();
    const app = await restoreOnNewPhone(oldApp);
    const callCount = app.api.calls.length;

    await releaseFirstLock(app);

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
    expect(app.api.calls).toHaveLength(callCount);
  });

  it("stops the old phone's queue from sending a released submission", async () => {
    const { app: oldApp } = await createQueuedApp();
    const app = await restoreOnNewPhone(oldApp);
    await app.signInAs(MEMBER_EMAIL);
    await releaseFirstLock(app);
    app.api.decideSubmission(await app.submitPeriod(), { decision: 'approve' });

    await oldApp.setOnline(true);

    expect(app.api.listSubmissions()).toHaveLength(1);
  });

  async function restoreBackupFromBeforeApproval() {
    const oldApp = await createMemberApp();
    const unsubmittedEntries = oldApp.listEntries();
    oldApp.api.decideSubmission(await oldApp.submitPeriod(), { decision: 'approve' });
    const app = await restoreOnNewPhone(oldApp, unsubmittedEntries);
    await app.signInAs(MEMBER_EMAIL);
    return app;
  }

  it('reuses the id of an identical submission instead of duplicating it', async () => {
    const app = await restoreBackupFromBeforeApproval();

    await app.submitPeriod();

    expect(app.api.listSubmissions()).toHaveLength(1);
    expect(app.listEntryStatuses()).toEqual(['approved']);
  });

  it('omits the dates whose totals are already approved', async () => {
    const app = await restoreBackupFromBeforeApproval();
    app.addEntries(buildEntry('2027-01-09 8:00', '10:00'));
    expect(getSubmissionDraft(app.context, WEEK).duplicateMinutes).toBe(480);

    await app.submitPeriod();

    expect(app.api.listSubmissions()).toMatchObject([{ totalMinutes: 480 }, { totalMinutes: 120 }]);
  });

  it('has nothing to submit when the backup holds a subset of the submitted dates', async () => {
    const oldApp = await createMemberApp();
    const mondayEntries = oldApp.listEntries();
    oldApp.addEntries(buildEntry('2027-01-05 7:00', '14:30'));
    await oldApp.submitPeriod();
    const app = await restoreOnNewPhone(oldApp, mondayEntries);

    await app.signInAs(MEMBER_EMAIL);

    expect(getSubmissionDraft(app.context, WEEK).totalMinutes).toBe(0);
  });

  it('reports approved minutes that a different draft may duplicate', async () => {
    const app = await restoreBackupFromBeforeApproval();
    app.addEntries(buildEntry('16:00', '17:00'));

    expect(getSubmissionDraft(app.context, WEEK).unlinkedMinutes).toBe(480);
  });
});

describe('releaseDetachedLock', () => {
  it('removes the queue item, so that a later sign-in does not send it', async () => {
    const { app } = await createQueuedApp();
    await signOut(app.context);

    await releaseFirstLock(app);
    await app.setOnline(true);
    await app.signInAs(MEMBER_EMAIL);

    expect(app.api.listSubmissions()).toEqual([]);
    expect(app.listEntryStatuses()).toEqual(['confirmed']);
  });

  it("leaves the signed-in account's own locks", async () => {
    const app = await createMemberApp();
    await app.submitPeriod();

    await releaseFirstLock(app);

    expect(app.listEntryStatuses()).toEqual(['submitted']);
  });
});
