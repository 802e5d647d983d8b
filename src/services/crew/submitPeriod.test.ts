import { sumMinutes, selectCountedEntries } from '@/domain/countedTime';
import { buildEntry, buildRunningEntry } from '@test/builders';
import { createCrewApp, createMemberApp, WEEK } from '@test/crewApp';

import { commitChange, StorageWriteError } from '../commitChange';
import { LockedEntryError, removeEntry } from '../entryWrites';
import { updateSettings } from '../settings';
import { getSubmissionDraft, submitPeriod } from './submitPeriod';

describe('submitPeriod', () => {
  it('sends day totals and no other entry data', async () => {
    const app = await createMemberApp();
    const site = app.addSite({ rateCents: 4500 });
    app.addEntries(buildEntry('16:00', '17:30', { siteId: site.id, note: 'Gate code 1234' }));

    const id = await app.submitPeriod({ start: '2027-01-04', end: '2027-01-05' });

    expect(app.api.calls.find((call) => call.name === 'createSubmission')?.args).toEqual([
      {
        id,
        orgId: 'northside',
        periodStart: '2027-01-04',
        periodEnd: '2027-01-05',
        days: [
          { date: '2027-01-04', minutes: 570 },
          { date: '2027-01-05', minutes: 0 },
        ],
        totalMinutes: 570,
      },
    ]);
  });

  it('locks entries as soon as they are queued', async () => {
    const app = await createMemberApp();
    await app.setOnline(false);

    const id = await app.submitPeriod();

    const [entry] = app.listEntries();
    expect(entry).toMatchObject({ status: 'submitted', submissionId: id, submittedMinutes: 480 });
    expect(() => commitChange(app.context, () => removeEntry(app.context, entry!.id))).toThrow(
      LockedEntryError,
    );
  });

  it('leaves out unconfirmed, running and out-of-period entries', async () => {
    const app = await createMemberApp();
    app.addEntries(
      buildEntry('2027-01-03 7:00', '9:00'),
      buildEntry('2027-01-05 7:00', '9:00', { status: 'unconfirmed' }),
      buildRunningEntry('2027-01-10 23:00'),
    );
    expect(getSubmissionDraft(app.context, WEEK)).toMatchObject({
      totalMinutes: 480,
      excludedEntryCount: 2,
    });

    await app.submitPeriod();

    expect(app.listEntryStatuses()).toEqual(['confirmed', 'submitted', 'unconfirmed', 'running']);
  });

  it('keeps the submitted minutes after the rounding rule changes', async () => {
    const app = await createMemberApp({ settings: { roundingMinutes: 15, roundingMode: 'up' } });
    app.addEntries(buildEntry('16:00', '16:01'));
    await app.submitPeriod();

    await updateSettings(app.context, { roundingMinutes: 0 });

    const countedEntries = selectCountedEntries(app.listEntries(), app.context.settings.get());
    expect(sumMinutes(countedEntries)).toBe(495);
  });

  it('creates one submission for two concurrent calls', async () => {
    const app = await createMemberApp();
    const draft = getSubmissionDraft(app.context, WEEK);

    await Promise.allSettled([submitPeriod(app.context, draft), submitPeriod(app.context, draft)]);
    await app.waitUntilIdle();

    expect(app.listRecordStatuses()).toEqual(['pending']);
  });

  it('rejects a draft whose totals changed after it was shown', async () => {
    const app = await createMemberApp();
    const draft = getSubmissionDraft(app.context, WEEK);
    app.addEntries(buildEntry('16:00', '17:00'));

    await expect(submitPeriod(app.context, draft)).rejects.toMatchObject({
      reason: 'hoursChanged',
    });
  });

  it('rejects a period that overlaps a pending submission', async () => {
    const app = await createMemberApp();
    await app.submitPeriod();
    app.addEntries(buildEntry('16:00', '17:00'));

    await expect(app.submitPeriod()).rejects.toMatchObject({ reason: 'overlap' });
  });

  it('rejects a signed-out user', async () => {
    const app = await createCrewApp();
    app.addEntries(buildEntry('7:00', '15:00'));

    await expect(app.submitPeriod()).rejects.toMatchObject({ reason: 'notMember' });
  });

  it('sends only the entries added after an approval', async () => {
    const app = await createMemberApp();
    app.api.decideSubmission(await app.submitPeriod(), { decision: 'approve' });
    await app.syncCrew();
    app.addEntries(buildEntry('16:00', '17:00'));
    expect(getSubmissionDraft(app.context, WEEK).isAdditional).toBe(true);

    await app.submitPeriod();

    expect(app.api.listSubmissions().map((item) => item.totalMinutes)).toEqual([480, 60]);
    expect(app.listEntryStatuses()).toEqual(['approved', 'submitted']);
  });

  it('locks and sends nothing when the disk is full', async () => {
    const app = await createMemberApp();
    app.disk.isFull.set(true);

    await expect(app.submitPeriod()).rejects.toThrow(StorageWriteError);
    app.disk.isFull.set(false);
    await app.syncCrew();

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
    expect(app.api.listSubmissions()).toEqual([]);
  });

  it.each([
    ['2027-01-10 23:59', false],
    ['2027-01-11 0:00', true],
  ])('at %s reports hasPeriodEnded as %s', async (time, expected) => {
    const app = await createMemberApp({ time });

    expect(getSubmissionDraft(app.context, WEEK).hasPeriodEnded).toBe(expected);
  });
});
