import type { ApiClient } from '@/api/apiClient';
import { ApiError, type ApiFailure } from '@/api/apiFailure';
import type { Account } from '@/domain/crew/account';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { expireSession, getAccount, isSignedInAs } from './session';

export class CrewUnavailableError extends AppError {
  constructor() {
    super('crewServer is null: the build has no API address');
  }

  getUserMessage({ t }: Localization): string {
    return t('account.unavailable.title');
  }
}

export class RequestFailedError extends AppError {
  constructor(
    readonly failure: ApiFailure,
    cause?: unknown,
  ) {
    super(`Request failed with kind ${failure.kind}`, { cause });
  }

  getUserMessage({ t }: Localization): string {
    const { failure } = this;
    return 'message' in failure ? failure.message : t(`account.errors.${failure.kind}`);
  }
}

export function getApiFailure(error: unknown): ApiFailure | null {
  return error instanceof RequestFailedError ? error.failure : null;
}

export function isRetryableError(error: unknown): boolean {
  const kind = getApiFailure(error)?.kind;
  return kind === 'timeout' || kind === 'unreachable' || kind === 'temporary';
}

/** @throws RequestFailedError when signed out. */
export function requireAccount(context: AppContext): Account {
  const account = getAccount(context);
  if (!account) throw new RequestFailedError({ kind: 'unauthenticated' });
  return account;
}

type ApiCall<Result> = (client: ApiClient) => Promise<Result>;

export async function callWithToken<Result>(
  context: AppContext,
  token: string | null,
  call: ApiCall<Result>,
): Promise<Result> {
  if (!context.crewServer) throw new CrewUnavailableError();
  const { language } = getLocalization(context);
  try {
    return await call(context.crewServer.createClient({ token, language }));
  } catch (error) {
    throw error instanceof ApiError ? new RequestFailedError(error.failure, error) : error;
  }
}

/**
 * Makes one request as `account`, or none when that account is no longer signed in. A 401 signs it
 * out. So does a missing token, which a device backup does not carry to a new phone.
 *
 * @throws RequestFailedError
 */
export async function callApi<Result>(
  context: AppContext,
  account: Account,
  call: ApiCall<Result>,
): Promise<Result> {
  const token = await context.tokenStorage.readToken();
  try {
    if (token === null || !isSignedInAs(context, account)) {
      throw new RequestFailedError({ kind: 'unauthenticated' });
    }
    return await callWithToken(context, token, call);
  } catch (error) {
    const isUnauthenticated = getApiFailure(error)?.kind === 'unauthenticated';
    // A late 401 for a replaced token says nothing about the current session.
    if (isUnauthenticated && token === (await context.tokenStorage.readToken())) {
      await expireSession(context, account);
    }
    throw error;
  }
}
