import { MINUTE_MS } from '@/domain/dates';
import { PROMPT_TTL_MS } from '@/domain/detection/constants';
import type { Notice } from '@/domain/shiftOutcome';
import type { Translate } from '@/locales/translate';
import type { Unsubscribe } from '@/utils/emitter';

import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { runDeviceTask } from './deviceTask';
import { postMessageNotification } from './messageNotification';

/** Covers a cold start, but keeps this morning's Undo from appearing in the afternoon. */
const SUCCESS_NOTICE_TTL_MS = MINUTE_MS;

/** Returns why the user's tap recorded nothing, or null if nothing is left for them to do. */
function describeProblem(notice: Notice, t: Translate): string | null {
  switch (notice.status) {
    case 'saved':
    case 'opened':
      return null;
    case 'outdated':
      return notice.reason === 'recorded' ? null : notice.message;
    case 'failed':
      return notice.message;
    case 'needsTime':
    case 'needsEndTime':
      return t('notifications.needsTime');
    case 'alreadyRunning':
      return t('shifts.errors.alreadyRunning');
    case 'needsSite':
    case 'tooShort':
      return t(`notifications.${notice.status}`);
  }
}

async function notifyOfPendingProblem(context: AppContext): Promise<void> {
  const { t } = getLocalization(context);
  const { pending } = context.notices;
  const body = pending && describeProblem(pending.notice, t);
  if (!body || context.appState.isForeground()) return;
  await postMessageNotification(context, { title: t('notifications.notRecorded'), body });
}

/**
 * Holds `notice` until a screen can present it, in place of any earlier one. In the background, a
 * problem is also posted as a notification. Never rejects.
 */
export function publishNotice(context: AppContext, notice: Notice): Promise<void> {
  const isProblem = describeProblem(notice, getLocalization(context).t) !== null;
  const expiresAt = context.clock.now() + (isProblem ? PROMPT_TTL_MS : SUCCESS_NOTICE_TTL_MS);
  context.notices.pending = { notice, expiresAt };
  context.notices.published.emit();
  return runDeviceTask(context, 'notifyOfPendingProblem', () => notifyOfPendingProblem(context));
}

/** Calls `listener` once for each notice, as soon as the app is in the foreground. */
export function subscribeToNotices(
  { notices, appState, clock }: AppContext,
  listener: (notice: Notice) => void,
): Unsubscribe {
  function deliverPendingNotice(): void {
    const { pending } = notices;
    if (!pending || !appState.isForeground()) return;
    notices.pending = null;
    if (clock.now() <= pending.expiresAt) listener(pending.notice);
  }

  const subscriptions = [
    notices.published.subscribe(deliverPendingNotice),
    appState.onChange(deliverPendingNotice),
  ];
  deliverPendingNotice();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
