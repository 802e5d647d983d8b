import type { ApiClient } from '@/api/apiClient';
import { listLocks } from '@/db/submissionLocks';
import type { Account } from '@/domain/crew/account';

import type { AppContext } from '../context';
import { callApi, callWithToken, getApiFailure, requireAccount } from './callApi';
import { releaseLocks, removeQueueItems } from './queue';
import { endSession, getAccount, startSession, updateSession } from './session';
import { requestSync } from './syncCrew';

export function requestSignInCode(context: AppContext, email: string): Promise<void> {
  return callWithToken(context, null, (api) => api.requestCode(email));
}

export async function signIn(
  context: AppContext,
  { email, code }: { email: string; code: string },
): Promise<void> {
  const session = await callWithToken(context, null, (api) => api.verifyCode(email, code));
  await startSession(context, session.account, session.token);
  requestSync(context);
}

/** Starts revoking the token without waiting for the server, so that signing out works offline. */
async function startTokenRevocation(context: AppContext): Promise<void> {
  function logFailure(error: unknown): void {
    if (!getApiFailure(error)) context.logError('Token revocation failed', error);
  }

  const token = await context.tokenStorage.readToken().catch(logFailure);
  if (token) callWithToken(context, token, (api) => api.signOut()).catch(logFailure);
}

/** Keeps the account's queue items and locks for its next sign-in. */
export async function signOut(context: AppContext): Promise<void> {
  if (getAccount(context)) await startTokenRevocation(context);
  await endSession(context);
}

/** Makes a request that changes the account, and stores the fields that it returns. */
export async function changeAccount(
  context: AppContext,
  call: (api: ApiClient) => Promise<Partial<Account>>,
): Promise<void> {
  const account = requireAccount(context);
  const changes = await callApi(context, account, call);
  await updateSession(context, account, (session) => ({
    account: { ...session.account, ...changes },
  }));
  requestSync(context);
}

export function setDisplayName(context: AppContext, displayName: string): Promise<void> {
  return changeAccount(context, (api) => api.updateAccount({ displayName }));
}

/** Deletes the account on the server, then unlocks its entries, clears its queue and signs out. */
export async function deleteAccount(context: AppContext): Promise<void> {
  const account = requireAccount(context);
  await callApi(context, account, (api) => api.deleteAccount());
  await removeQueueItems(context, (item) => item.userId === account.userId);
  const submissionIds = listLocks(context.db, null)
    .filter(({ owner }) => !owner || owner.userId === account.userId)
    .map((lock) => lock.submissionId);
  releaseLocks(context, submissionIds);
  await endSession(context);
}
