import type { AppContext } from '../context';
import { getLocalization } from '../localization';

/** The one notification that is not derived from the database. A new message replaces the last. */
export const MESSAGE_NOTIFICATION_ID = 'message';

export function configureNotifications(context: AppContext): Promise<void> {
  const { t } = getLocalization(context);
  return context.notifications.configure({
    channelName: t('notifications.channelName'),
    confirm: t('notifications.confirm'),
    countDrive: t('notifications.countDrive'),
  });
}

export async function postMessageNotification(
  context: AppContext,
  text: { title: string; body: string },
): Promise<void> {
  await configureNotifications(context);
  await context.notifications.schedule({
    ...text,
    id: MESSAGE_NOTIFICATION_ID,
    category: 'reminder',
    deliverAt: null,
  });
}

export function sendTestReminder(context: AppContext): Promise<void> {
  const { t } = getLocalization(context);
  return postMessageNotification(context, {
    title: t('notifications.test.title'),
    body: t('notifications.test.body'),
  });
}
