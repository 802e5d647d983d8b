import { eq } from 'drizzle-orm';

import type { Timestamp } from '@/domain/dates';

import type { Database } from './database';
import { definePreparedQuery } from './preparedQuery';
import { notificationRecords } from './schema/detection';

/** What the app has told the system about one subject. The system forgets a swiped notification. */
export interface NotificationRecord {
  subject: string;
  /** The serialized request that was last posted. Null once it is withdrawn. */
  content: string | null;
  /** When the first alert is due. Null once the user has been alerted. */
  pendingUntil: Timestamp | null;
  updatedAt: Timestamp;
}

const getRecordsQuery = definePreparedQuery((db) =>
  db.select().from(notificationRecords).prepare(),
);

export function listNotificationRecords(db: Database): NotificationRecord[] {
  return getRecordsQuery(db).all();
}

export function saveNotificationRecord(db: Database, record: NotificationRecord): void {
  const { subject, ...fields } = record;
  db.insert(notificationRecords)
    .values(record)
    .onConflictDoUpdate({ target: notificationRecords.subject, set: fields })
    .run();
}

export function deleteNotificationRecord(db: Database, subject: string): void {
  db.delete(notificationRecords).where(eq(notificationRecords.subject, subject)).run();
}
