import { createMemberApp } from '@test/crewApp';

import { withdrawSubmission } from './withdrawSubmission';

describe('withdrawSubmission', () => {
  it('deletes a pending submission and unlocks its entries', async () => {
    const app = await createMemberApp();

    await withdrawSubmission(app.context, await app.submitPeriod());

    expect(app.api.listSubmissions()).toEqual([]);
    expect(app.listRecordStatuses()).toEqual([]);
    expect(app.listEntryStatuses()).toEqual(['confirmed']);
  });

  it('needs no request for an item that was never attempted', async () => {
    const app = await createMemberApp();
    await app.setOnline(false);
    const callCount = app.api.calls.length;

    await withdrawSubmission(app.context, await app.submitPeriod());

    expect(app.api.calls).toHaveLength(callCount);
    expect(app.listRecordStatuses()).toEqual([]);
    expect(app.listEntryStatuses()).toEqual(['confirmed']);
  });

  it('deletes the server copy of a waiting item whose response was lost', async () => {
    const app = await createMemberApp();
    app.api.dropNextResponse('createSubmission');

    await withdrawSubmission(app.context, await app.submitPeriod());
    await app.waitUntilIdle();

    expect(app.api.listSubmissions()).toEqual([]);
  });

  it('keeps the lock when the server cannot confirm', async () => {
    const app = await createMemberApp();
    const id = await app.submitPeriod();
    app.api.failNext('withdrawSubmission', { kind: 'unreachable' });

    await expect(withdrawSubmission(app.context, id)).rejects.toThrow('unreachable');

    expect(app.listEntryStatuses()).toEqual(['submitted']);
  });

  it('unlocks at the next sync after a lost response', async () => {
    const app = await createMemberApp();
    const id = await app.submitPeriod();
    app.api.dropNextResponse('withdrawSubmission');

    await expect(withdrawSubmission(app.context, id)).rejects.toThrow('timeout');
    await app.waitUntilIdle();

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
  });

  it('applies an approval that came first', async () => {
    const app = await createMemberApp();
    const id = await app.submitPeriod();
    app.api.decideSubmission(id, { decision: 'approve' });

    await expect(withdrawSubmission(app.context, id)).rejects.toMatchObject({
      failure: { code: 'already_decided' },
    });
    await app.waitUntilIdle();

    expect(app.listEntryStatuses()).toEqual(['approved']);
  });

  it('cancels a submission whose request is in flight', async () => {
    const app = await createMemberApp();
    await app.setOnline(false);
    const id = await app.submitPeriod();
    app.api.interceptNext('createSubmission', async (handle) => {
      await withdrawSubmission(app.context, id);
      return handle();
    });

    await app.setOnline(true);

    expect(app.api.listSubmissions()).toEqual([]);
    expect(app.listRecordStatuses()).toEqual([]);
    expect(app.listEntryStatuses()).toEqual(['confirmed']);
  });
});
