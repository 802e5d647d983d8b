import {
  deleteNotificationRecord,
  listNotificationRecords,
  type NotificationRecord,
  saveNotificationRecord,
} from '@/db/notificationRecords';
import { DAY_MS, type Timestamp } from '@/domain/dates';
import type { NotificationRequest } from '@/ports/notifications';

import type { AppContext } from '../context';
import { MESSAGE_NOTIFICATION_ID } from './messageNotification';

/** How long a withdrawn notification is remembered in case it returns. */
const RECORD_RETENTION_MS = 2 * DAY_MS;

/** The subjects of the notifications that the system holds. */
interface SystemState {
  scheduledSubjects: Set<string>;
  presentedSubjects: Set<string>;
}

/** An id is `subject` or `subject@version`. The user is alerted once per subject. */
function getSubject(notificationId: string): string {
  return notificationId.replace(/@.*/, '');
}

function hasAlerted(record: NotificationRecord, system: SystemState, now: Timestamp): boolean {
  if (record.pendingUntil === null || system.presentedSubjects.has(record.subject)) return true;
  // An inexact alarm can still be waiting after its time.
  return record.pendingUntil <= now && !system.scheduledSubjects.has(record.subject);
}

async function postNotification(
  { db, clock, notifications }: AppContext,
  request: NotificationRequest,
  record: NotificationRecord | undefined,
  system: SystemState,
): Promise<void> {
  const now = clock.now();
  const subject = getSubject(request.id);
  const content = JSON.stringify(request);
  const isSilent = record !== undefined && hasAlerted(record, system, now);
  if (record?.content === content && (isSilent || system.scheduledSubjects.has(subject))) {
    if (isSilent && record.pendingUntil !== null) {
      saveNotificationRecord(db, { ...record, pendingUntil: null });
    }
    return;
  }

  const deliverAt =
    request.deliverAt !== null && request.deliverAt > now ? request.deliverAt : null;
  const pendingUntil = isSilent ? null : deliverAt;
  // Saved first, without content: after a crash the next sync posts it again, but silently.
  saveNotificationRecord(db, { subject, content: null, pendingUntil, updatedAt: now });
  try {
    await notifications.schedule({ ...request, deliverAt, isSilent });
  } catch (error) {
    if (!isSilent) deleteNotificationRecord(db, subject);
    throw error;
  }
  saveNotificationRecord(db, { subject, content, pendingUntil, updatedAt: now });
}

function retireRecord(
  { db, clock }: AppContext,
  record: NotificationRecord,
  system: SystemState,
): void {
  const now = clock.now();
  if (!hasAlerted(record, system, now)) {
    deleteNotificationRecord(db, record.subject);
  } else if (record.content !== null) {
    saveNotificationRecord(db, { ...record, content: null, pendingUntil: null, updatedAt: now });
  } else if (now - record.updatedAt > RECORD_RETENTION_MS) {
    deleteNotificationRecord(db, record.subject);
  }
}

/**
 * Makes the system's notifications match `expectedRequests`. A request whose `deliverAt` has passed
 * is delivered at once. One that the user swiped away stays away unless its content changes, and
 * one that returns after a withdrawal is posted silently.
 */
export async function reconcileNotifications(
  context: AppContext,
  expectedRequests: NotificationRequest[],
): Promise<void> {
  const { db, notifications, appState } = context;
  const scheduledIds = await notifications.listScheduledIds();
  const presentedIds = await notifications.listPresentedIds();
  const system = {
    scheduledSubjects: new Set(scheduledIds.map(getSubject)),
    presentedSubjects: new Set(presentedIds.map(getSubject)),
  };

  const expectedIds = new Set(expectedRequests.map((request) => request.id));
  if (!appState.isForeground()) expectedIds.add(MESSAGE_NOTIFICATION_ID);
  for (const id of new Set([...scheduledIds, ...presentedIds])) {
    if (!expectedIds.has(id)) await notifications.remove(id);
  }

  const records = listNotificationRecords(db);
  const expectedSubjects = new Set([...expectedIds].map(getSubject));
  for (const record of records) {
    if (!expectedSubjects.has(record.subject)) retireRecord(context, record, system);
  }
  for (const request of expectedRequests) {
    const record = records.find(({ subject }) => subject === getSubject(request.id));
    await postNotification(context, request, record, system);
  }
}
