import { z } from 'zod';

import { accountSchema } from '@/domain/crew/account';
import { type QueueItem, queueItemSchema } from '@/domain/crew/queue';
import { submissionSchema } from '@/domain/crew/submission';
import { LANGUAGES } from '@/domain/locale';
import { createEmitter, type Emitter } from '@/utils/emitter';

import { loadPersistedStore, type PersistedStore, type StoreDependencies } from '../persistedStore';

/** The account and everything cached for it, in one value so that signing out drops it all. */
const sessionSchema = z.object({
  account: accountSchema,
  /** The language that this phone last requested for the account's emails. */
  mailLanguage: z.enum(LANGUAGES),
  /** The first page of the account's submissions, or null before it has loaded. */
  submissionPage: z
    .object({ items: z.array(submissionSchema), nextCursor: z.string().nullable() })
    .nullable(),
  pendingReviewCount: z.number(),
  dismissedRejectionIds: z.array(z.string()),
  /** False until the server has been asked about every lock, after a sign-in or a restore. */
  hasVerifiedLocks: z.boolean(),
});

export type Session = z.infer<typeof sessionSchema>;

const accountStateSchema = z.object({
  session: sessionSchema.nullable(),
  /** The address of a session that ended without the user signing out. */
  expiredEmail: z.string().nullable(),
});

export type AccountState = z.infer<typeof accountStateSchema>;

export const SIGNED_OUT_STATE: AccountState = { session: null, expiredEmail: null };

export interface CrewSyncState {
  /** A sync that has not started yet. Further requests share it. */
  nextRun: Promise<void> | null;
  retryCount: number;
  retryTimer?: ReturnType<typeof setTimeout>;
}

export interface CrewState {
  accountStore: PersistedStore<AccountState>;
  submissionQueue: PersistedStore<QueueItem[]>;
  crewSync: CrewSyncState;
  /** Emits when data that was fetched from the server may be out of date. */
  serverChanges: Emitter;
}

export async function loadCrewState(dependencies: StoreDependencies): Promise<CrewState> {
  // An unreadable value must not stop solo use. Signing in and syncing recovers from either loss.
  return {
    accountStore: await loadPersistedStore(dependencies, {
      key: 'account.v1',
      schema: accountStateSchema.catch(SIGNED_OUT_STATE),
      defaultValue: SIGNED_OUT_STATE,
    }),
    submissionQueue: await loadPersistedStore(dependencies, {
      key: 'submissionQueue.v1',
      schema: z.array(queueItemSchema).catch([]),
      defaultValue: [],
    }),
    crewSync: { nextRun: null, retryCount: 0 },
    serverChanges: createEmitter(),
  };
}
