import { MINUTE_MS } from '@/domain/dates';
import { getStoredDurationMs } from '@/domain/detection/endTime';
import type { SwitchPrompt, VisitPrompt } from '@/domain/detection/prompt';
import { listPromptAlerts, type NotifiablePrompt } from '@/domain/detection/promptAlerts';
import { isFinished } from '@/domain/entry';
import type { NotificationCategory, NotificationRequest } from '@/ports/notifications';

import type { AppContext } from '../context';
import { loadDetectionInput } from '../detection/prompts';
import { getLocalization } from '../localization';
import { formatClockRange, formatClockTime } from '../shifts/timeText';

type NotificationText = Pick<NotificationRequest, 'title' | 'body'>;

function describeVisit(context: AppContext, prompt: VisitPrompt): NotificationText {
  const { t, formatMinutes } = getLocalization(context);
  const { shiftEnd, start, end } = prompt.times;
  const site = prompt.site.name;
  const duration = formatMinutes(getStoredDurationMs(start, end) / MINUTE_MS);
  return {
    title: prompt.unknownTimes.includes('end')
      ? t('notifications.visit.titleWithoutEnd', { site, time: formatClockTime(context, start) })
      : t('notifications.visit.title', { site, times: formatClockRange(context, start, end) }),
    body:
      shiftEnd === undefined
        ? t('notifications.visit.body', { duration })
        : t('notifications.visit.bodyWithShiftEnd', {
            duration,
            shiftEnd: formatClockTime(context, shiftEnd, end),
          }),
  };
}

function describeSwitch(
  context: AppContext,
  { site, times }: SwitchPrompt,
  runningSiteId: string | null,
): NotificationText {
  const { t } = getLocalization(context);
  const kind = site.id === runningSiteId ? 'arrival' : 'switch';
  return {
    title: t(`notifications.${kind}.title`, { site: site.name }),
    body: t('notifications.switch.body', {
      shiftEnd: formatClockTime(context, times.shiftEnd, times.start),
      start: formatClockTime(context, times.start),
    }),
  };
}

function describePrompt(
  context: AppContext,
  prompt: NotifiablePrompt,
  runningSiteId: string | null,
): NotificationText {
  if (prompt.kind === 'visit') return describeVisit(context, prompt);
  if (prompt.kind === 'switch') return describeSwitch(context, prompt, runningSiteId);
  const { t } = getLocalization(context);
  const at = prompt.kind === 'arrival' ? prompt.times.start : prompt.times.shiftEnd;
  return {
    title: t(`notifications.${prompt.kind}.title`, { site: prompt.site.name }),
    body: t(`notifications.${prompt.kind}.body`, { time: formatClockTime(context, at) }),
  };
}

function getCategory(prompt: NotifiablePrompt): NotificationCategory {
  if (prompt.unknownTimes.length > 0) return 'reminder';
  return prompt.kind === 'switch' && prompt.canCountDrive ? 'switchPrompt' : 'prompt';
}

/** A notification has its prompt's id. One that needs a time has no Confirm button. */
export function listPromptNotifications(context: AppContext): NotificationRequest[] {
  const { t } = getLocalization(context);
  const input = loadDetectionInput(context);
  const runningSiteId = input.entries.find((entry) => !isFinished(entry))?.siteId ?? null;
  return listPromptAlerts(input).map(({ prompt, dueAt }) => {
    const { title, body } = describePrompt(context, prompt, runningSiteId);
    return {
      id: prompt.id,
      category: getCategory(prompt),
      title,
      body: prompt.unknownTimes.length > 0 ? t('notifications.needsTime') : body,
      deliverAt: dueAt,
    };
  });
}
