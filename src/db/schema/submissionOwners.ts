import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The account behind each `entries.submissionId`. It is written in the transaction that locks the
 * entries, so it survives a lost queue. Backups leave it out, because they hold no account data.
 */
export const submissionOwners = sqliteTable('submission_owners', {
  submissionId: text('submission_id').primaryKey(),
  userId: text('user_id').notNull(),
  email: text('email').notNull(),
});
