import type { Timestamp } from '@/domain/dates';

/** The buttons of each kind of notification. */
export const NOTIFICATION_ACTIONS = {
  prompt: ['confirm'],
  switchPrompt: ['confirm', 'countDrive'],
  reminder: [],
} as const;

export type NotificationCategory = keyof typeof NOTIFICATION_ACTIONS;

export interface NotificationRequest {
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  /** Null delivers the notification immediately. */
  deliverAt: Timestamp | null;
  /** Adds it to the notification center without a sound, a vibration or a banner. */
  isSilent?: boolean;
}

export interface NotificationResponse {
  notificationId: string;
  /** `open` is a tap on the notification's body. */
  action: 'open' | 'confirm' | 'countDrive';
}

/** Translated text that the system shows on the app's behalf. */
export interface NotificationLabels {
  channelName: string;
  confirm: string;
  countDrive: string;
}

export interface Notifications {
  /** Creates or renames channels and categories. Must precede `schedule`; cheap to repeat. */
  configure(labels: NotificationLabels): Promise<void>;
  /** Replaces any notification that has the same `id`. */
  schedule(request: NotificationRequest): Promise<void>;
  /** Cancels the notification if it is scheduled, and dismisses it if it was delivered. */
  remove(id: string): Promise<void>;
  /** Lists the notifications that are waiting for their `deliverAt`. */
  listScheduledIds(): Promise<string[]>;
  /** Lists the notifications from `schedule` that are in the notification center. */
  listPresentedIds(): Promise<string[]>;
}
