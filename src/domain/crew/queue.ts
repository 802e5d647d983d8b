import { z } from 'zod';

import { submissionBodySchema } from './submission';

/** A submission that the server has not acknowledged. */
export const queueItemSchema = submissionBodySchema.extend({
  /** Only this account sends the item or sees it. */
  userId: z.string(),
  email: z.string(),
  entryIds: z.array(z.string()),
  /** Set before the first request. From then on, cancelling needs the server's confirmation. */
  mayBeOnServer: z.boolean(),
  /** A `failed` item is never sent again. It stays to tell the user, and locks nothing. */
  status: z.enum(['waiting', 'failed']),
  /** The server's reason, when it refused the item. */
  failureMessage: z.string().nullable(),
});

export type QueueItem = z.infer<typeof queueItemSchema>;

export function isWaiting(item: QueueItem): boolean {
  return item.status === 'waiting';
}
