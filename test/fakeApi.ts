import { randomUUID } from 'node:crypto';

import type { ApiClient, ApiClientOptions } from '@/api/apiClient';
import { ApiError, type ApiFailure, type ErrorCode } from '@/api/apiFailure';
import type { Account } from '@/domain/crew/account';
import type { ReviewDecision, ReviewSubmission } from '@/domain/crew/review';

import { createFakeSubmissionStore, createRefusal } from './fakeApiSubmissions';

export const SIGN_IN_CODE = '482913';
export const JOIN_CODE = 'K7QM4TXD';

const NO_MEMBERSHIP = { orgId: null, orgName: null, role: null, planStatus: null };
const MEMBERSHIP = {
  orgId: 'northside',
  orgName: 'Northside Builders',
  role: 'member',
  planStatus: 'active',
} as const;

type CallName = keyof ApiClient;

/** Runs in place of a call. `callHandler` performs the server's side of it. */
type Interceptor = (callHandler: () => Promise<unknown>) => Promise<unknown>;

/** An in-memory fake of the server, with one organization. */
export interface FakeApi {
  createClient(options: ApiClientOptions): ApiClient;
  calls: { name: CallName; args: unknown[] }[];
  accountsByEmail: Map<string, Account>;
  listSubmissions(): ReviewSubmission[];
  decideSubmission(id: string, decision: ReviewDecision): void;
  revokeTokens(): void;
  interceptNext(name: CallName, interceptor: Interceptor): void;
  failNext(name: CallName, failure: ApiFailure): void;
  refuseNext(name: CallName, code: ErrorCode): void;
  /** The server handles the next call, but the client times out. */
  dropNextResponse(name: CallName): void;
}

export function createFakeApi(): FakeApi {
  const accountsByEmail = new Map<string, Account>();
  const accountsByToken = new Map<string | null, Account>();
  const interceptors = new Map<CallName, Interceptor>();
  const store = createFakeSubmissionStore();
  const calls: FakeApi['calls'] = [];
  let logo = new Blob();

  function createHandlers(token: string | null): ApiClient {
    function getCaller(): Account {
      const account = accountsByToken.get(token);
      if (account && accountsByEmail.get(account.email) === account) return account;
      throw new ApiError({ kind: 'unauthenticated' });
    }

    function updateCaller(changes: Partial<Account>): Account {
      return { ...Object.assign(getCaller(), changes) };
    }

    return {
      ...store.createHandlers(getCaller),
      requestCode: async () => {},
      async verifyCode(email, code) {
        if (code !== SIGN_IN_CODE) throw createRefusal('invalid_code');
        const account = accountsByEmail.get(email) ?? {
          ...NO_MEMBERSHIP,
          userId: randomUUID(),
          email,
          displayName: '',
          logoVersion: null,
          joinCode: null,
        };
        const newToken = randomUUID();
        accountsByEmail.set(email, account);
        accountsByToken.set(newToken, account);
        return { token: newToken, account: { ...account } };
      },
      signOut: async () => void accountsByToken.delete(token),
      getAccount: async () => ({ ...getCaller() }),
      updateAccount: async (changes) => updateCaller(changes),
      async deleteAccount() {
        store.deleteAll(getCaller());
        accountsByEmail.delete(getCaller().email);
      },
      async joinOrganization(code) {
        if (code !== JOIN_CODE) throw createRefusal('join_code_not_found');
        return updateCaller(MEMBERSHIP);
      },
      async leaveOrganization() {
        store.removePending(getCaller());
        return updateCaller(NO_MEMBERSHIP);
      },
      getLogo: () => logo.arrayBuffer(),
      async uploadLogo(image) {
        logo = image;
        const logoVersion = randomUUID();
        updateCaller({ logoVersion });
        return { logoVersion };
      },
      deleteLogo: async () => void updateCaller({ logoVersion: null }),
    };
  }

  function createClient({ token }: ApiClientOptions): ApiClient {
    return new Proxy(createHandlers(token), {
      get:
        (handlers, name: CallName) =>
        (...args: unknown[]) => {
          calls.push({ name, args });
          const callHandler = () => Reflect.apply(handlers[name], undefined, args);
          const interceptor = interceptors.get(name);
          interceptors.delete(name);
          return interceptor ? interceptor(callHandler) : callHandler();
        },
    });
  }

  return {
    createClient,
    calls,
    accountsByEmail,
    listSubmissions: store.listAll,
    decideSubmission: store.decideSubmission,
    revokeTokens: () => accountsByToken.clear(),
    interceptNext: (name, interceptor) => interceptors.set(name, interceptor),
    failNext: (name, failure) =>
      interceptors.set(name, () => Promise.reject(new ApiError(failure))),
    refuseNext: (name, code) => interceptors.set(name, () => Promise.reject(createRefusal(code))),
    dropNextResponse: (name) =>
      interceptors.set(name, async (callHandler) => {
        await Promise.allSettled([callHandler()]);
        throw new ApiError({ kind: 'timeout' });
      }),
  };
}
