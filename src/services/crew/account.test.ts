import { listLocks } from '@/db/submissionLocks';
import { buildEntry } from '@test/builders';
import { createCrewApp, createMemberApp, MEMBER_EMAIL, OTHER_EMAIL } from '@test/crewApp';
import { SIGN_IN_CODE } from '@test/fakeApi';
import { createTestApp } from '@test/testApp';

import { updateSettings } from '../settings';
import { deleteAccount, requestSignInCode, setDisplayName, signIn, signOut } from './account';
import { CrewUnavailableError } from './callApi';
import { clearCrewData } from './localData';
import { expireSession, getAccount } from './session';

const PREVIOUS_WEEK = { start: '2026-12-28', end: '2027-01-03' };

describe('session', () => {
  it('stores the token outside the key-value storage', async () => {
    const app = await createMemberApp();

    const token = await app.device.tokenStorage.readToken();

    expect(token).toEqual(expect.any(String));
    expect(await app.disk.storage.getItem('account.v1')).not.toContain(token);
  });

  it('stays signed out after a wrong code', async () => {
    const app = await createCrewApp();

    await expect(
      signIn(app.context, { email: MEMBER_EMAIL, code: '000000' }),
    ).rejects.toMatchObject({ failure: { code: 'invalid_code' } });

    expect(getAccount(app.context)).toBeNull();
  });

  it('is unavailable without a server', async () => {
    const { context } = await createTestApp();

    await expect(requestSignInCode(context, MEMBER_EMAIL)).rejects.toThrow(CrewUnavailableError);
  });

  it('expires when the token is missing', async () => {
    const app = await createMemberApp();
    await app.device.tokenStorage.deleteToken();

    await app.syncCrew();

    expect(app.context.accountStore.get()).toEqual({ session: null, expiredEmail: MEMBER_EMAIL });
  });

  it('survives a token read error', async () => {
    const app = await createMemberApp();
    jest
      .spyOn(app.device.tokenStorage, 'readToken')
      .mockRejectedValue(new Error('Keychain locked'));

    await app.syncCrew();

    expect(getAccount(app.context)?.email).toBe(MEMBER_EMAIL);
  });

  it('ignores a 401 for a token that was replaced during the request', async () => {
    const app = await createMemberApp();
    app.api.interceptNext('getAccount', async (handle) => {
      await signOut(app.context);
      await signIn(app.context, { email: MEMBER_EMAIL, code: SIGN_IN_CODE });
      return handle();
    });

    await app.syncCrew();

    expect(getAccount(app.context)?.email).toBe(MEMBER_EMAIL);
  });

  it("never caches one account's late response for the next account", async () => {
    const app = await createMemberApp();
    await app.submitPeriod();
    const observedStatuses: string[] = [];
    app.api.interceptNext('lookUpSubmissions', async (handle) => {
      const response = await handle();
      await signOut(app.context);
      await signIn(app.context, { email: OTHER_EMAIL, code: SIGN_IN_CODE });
      app.context.changes.subscribe(() => observedStatuses.push(...app.listRecordStatuses()));
      return response;
    });

    await app.syncCrew();

    expect(getAccount(app.context)?.email).toBe(OTHER_EMAIL);
    expect(observedStatuses).toEqual([]);
  });

  it('does not overwrite a rename with an older response', async () => {
    const app = await createMemberApp();
    app.api.interceptNext('getAccount', async (handle) => {
      const response = await handle();
      await setDisplayName(app.context, 'Ana Rivera');
      app.api.failNext('getAccount', { kind: 'unreachable' });
      return response;
    });

    await app.syncCrew();

    expect(getAccount(app.context)?.displayName).toBe('Ana Rivera');
  });

  it('sends a language change once', async () => {
    const app = await createMemberApp();
    await updateSettings(app.context, { language: 'es' });

    await app.syncCrew();
    await app.syncCrew();

    expect(app.api.calls.filter((call) => call.name === 'updateAccount')).toMatchObject([
      { args: [{ language: 'es' }] },
    ]);
  });
});

describe('signOut', () => {
  it('deletes the token and the cache when the server is unreachable', async () => {
    const app = await createMemberApp();
    await app.submitPeriod();
    app.api.failNext('signOut', { kind: 'unreachable' });

    await signOut(app.context);

    expect(await app.device.tokenStorage.readToken()).toBeNull();
    expect(app.listRecordStatuses()).toEqual([]);
    expect(app.listEntryStatuses()).toEqual(['submitted']);
  });
});

describe('deleteAccount', () => {
  it('returns approved and queued entries to confirmed, and signs out', async () => {
    const app = await createMemberApp();
    app.addEntries(buildEntry('2026-12-29 7:00', '15:00'));
    app.api.decideSubmission(await app.submitPeriod(PREVIOUS_WEEK), { decision: 'approve' });
    await app.syncCrew();
    app.api.failNext('createSubmission', { kind: 'timeout' });
    await app.submitPeriod();
    expect(app.listEntryStatuses()).toEqual(['approved', 'submitted']);

    await deleteAccount(app.context);

    expect(app.listEntryStatuses()).toEqual(['confirmed', 'confirmed']);
    expect(app.context.submissionQueue.get()).toEqual([]);
    expect(getAccount(app.context)).toBeNull();
  });

  it('completes when the revoked token expires the session first', async () => {
    const app = await createMemberApp();
    await app.submitPeriod();
    app.api.interceptNext('deleteAccount', async (handle) => {
      await handle();
      await expireSession(app.context, getAccount(app.context)!);
    });

    await deleteAccount(app.context);

    expect(app.listEntryStatuses()).toEqual(['confirmed']);
    expect(app.context.accountStore.get().expiredEmail).toBeNull();
  });

  it("keeps another account's locks", async () => {
    const app = await createMemberApp();
    await app.submitPeriod();
    await signOut(app.context);
    await app.signInAs(OTHER_EMAIL);

    await deleteAccount(app.context);

    expect(app.listEntryStatuses()).toEqual(['submitted']);
  });

  it('changes nothing when the request fails', async () => {
    const app = await createMemberApp();
    await app.submitPeriod();
    app.api.failNext('deleteAccount', { kind: 'timeout' });

    await expect(deleteAccount(app.context)).rejects.toThrow('timeout');

    expect(getAccount(app.context)).not.toBeNull();
    expect(app.listEntryStatuses()).toEqual(['submitted']);
  });
});

describe('clearCrewData', () => {
  it('leaves no account data on the phone', async () => {
    const app = await createMemberApp();
    await app.setOnline(false);
    await app.submitPeriod();

    await clearCrewData(app.context);
    await app.restart();

    expect(app.context.accountStore.get()).toEqual({ session: null, expiredEmail: null });
    expect(app.context.submissionQueue.get()).toEqual([]);
    expect(await app.device.tokenStorage.readToken()).toBeNull();
    expect(listLocks(app.context.db, null)).toMatchObject([{ owner: null }]);
  });
});
