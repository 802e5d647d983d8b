import type { NotificationRequest } from '@/ports/notifications';

import type { AppContext } from '../context';
import { listLongShiftReminders } from './longShiftReminder';
import { configureNotifications } from './messageNotification';
import { listPromptNotifications } from './promptNotifications';
import { reconcileNotifications } from './reconcileNotifications';
import { listPlannedShiftReminders } from '../schedule/reminders';

/** Each source lists the notifications that should now be scheduled or presented. */
const NOTIFICATION_SOURCES: ((context: AppContext) => NotificationRequest[])[] = [
  listPromptNotifications,
  listLongShiftReminders,
  listPlannedShiftReminders,
];

export async function syncNotifications(context: AppContext): Promise<void> {
  await configureNotifications(context);
  // Posting without permission would use up a notification's one alert on nobody.
  const isPermitted = (await context.permissions.getStatus()).notifications === 'granted';
  const sources = isPermitted ? NOTIFICATION_SOURCES : [];
  await reconcileNotifications(
    context,
    sources.flatMap((listRequests) => listRequests(context)),
  );
}
