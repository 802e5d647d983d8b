import type { Account } from '@/domain/crew/account';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { type Session, SIGNED_OUT_STATE } from './crewState';

export function getSession(context: AppContext): Session | null {
  return context.accountStore.get().session;
}

export function getAccount(context: AppContext): Account | null {
  return getSession(context)?.account ?? null;
}

export function isSignedInAs(context: AppContext, { userId }: Account): boolean {
  return getAccount(context)?.userId === userId;
}

export async function startSession(
  context: AppContext,
  account: Account,
  token: string,
): Promise<void> {
  await context.tokenStorage.writeToken(token);
  const session: Session = {
    account,
    mailLanguage: getLocalization(context).language,
    submissionPage: null,
    pendingReviewCount: 0,
    dismissedRejectionIds: [],
    hasVerifiedLocks: false,
  };
  await context.accountStore.update(() => ({ session, expiredEmail: null }));
}

/** Has no effect once `account` is signed out, so a late response cannot reach the next account. */
export function updateSession(
  context: AppContext,
  account: Account,
  getChanges: (session: Session) => Partial<Session>,
): Promise<void> {
  return context.accountStore.update((state) =>
    state.session?.account.userId === account.userId
      ? { ...state, session: { ...state.session, ...getChanges(state.session) } }
      : state,
  );
}

/** Signs `account` out because its token is invalid. Its queue items wait for its next sign-in. */
export function expireSession(context: AppContext, account: Account): Promise<void> {
  return context.accountStore.update((state) =>
    state.session?.account.userId === account.userId
      ? { session: null, expiredEmail: account.email }
      : state,
  );
}

export async function endSession(context: AppContext): Promise<void> {
  await context.accountStore.update(() => SIGNED_OUT_STATE);
  await context.tokenStorage.deleteToken();
}
