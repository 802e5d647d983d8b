import { type Timestamp, toWallTime } from '@/domain/dates';
import type { Confirmation } from '@/domain/detection/answers';
import type { Prompt, PromptTimeField, PromptTimes } from '@/domain/detection/prompt';
import type { Notice, SavedOutcome } from '@/domain/shiftOutcome';
import type { Site } from '@/domain/site';
import type { NotificationResponse } from '@/ports/notifications';
import { confirmPrompt, dismissPrompt } from '@/services/detection/promptActions';
import { listPrompts } from '@/services/detection/prompts';
import { subscribeToNotices } from '@/services/device/notices';
import { toZonedTime } from '@/services/time';
import { INITIAL_POSITION } from '@dev/fakes/location';

import { buildSite, TEST_DATE } from './builders';
import { createTestApp, type TestAppOptions } from './testApp';

export const SITE_A = buildSite({ id: 'A', name: 'A', lat: 45.55, wifiSsids: ["Joe's Trailer"] });
export const SITE_B = buildSite({ id: 'B', name: 'B', lat: 45.6 });
/** Its region overlaps that of SITE_A. */
export const NEIGHBOR = buildSite({ id: 'N', name: 'N', lat: 45.552 });

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

export function assertSaved(outcome: Notice): SavedOutcome {
  if (outcome.status !== 'saved') throw new Error(`Expected status saved, got ${outcome.status}`);
  return outcome;
}

/** A test app with three sites, and steps that each move the clock and wait for the result. */
export async function createScenario(options?: TestAppOptions) {
  const app = await createTestApp(options);
  [SITE_A, SITE_B, NEIGHBOR].forEach((site) => app.addSite(site));
  await app.waitUntilIdle();

  async function runAt<Result>(time: string, action: () => Result): Promise<Result> {
    app.setTime(time);
    const result = action();
    await app.waitUntilIdle();
    return result;
  }

  function crossBoundary(kind: 'enter' | 'exit', site: Site, time: string) {
    app.device.location.position.set(kind === 'enter' ? site : INITIAL_POSITION);
    return runAt(time, () => app.device.deliverRegionEvent({ regionId: site.id, kind }));
  }

  function formatTime(at: Timestamp): string {
    const { date, minuteOfDay } = toWallTime(toZonedTime(app.context.clock, at));
    const time = `${Math.floor(minuteOfDay / 60)}:${String(minuteOfDay % 60).padStart(2, '0')}`;
    return date === TEST_DATE ? time : `${date} ${time}`;
  }

  /** `switch B shiftEnd=11:00 start=11:20`. A question mark follows an unknown time. */
  function formatPrompt({ kind, site, times, unknownTimes }: Prompt): string {
    const fields = Object.entries(times as PromptTimes).map(
      ([field, at]) =>
        `${field}=${formatTime(at)}${unknownTimes.includes(field as PromptTimeField) ? '?' : ''}`,
    );
    return [kind, site.name, ...fields].join(' ');
  }

  /** Finds the prompt whose `formatPrompt` text starts with `prefix`. */
  function getPromptId(prefix: string): string {
    const prompts = listPrompts(app.context);
    const prompt = prompts.find((item) => formatPrompt(item).startsWith(prefix));
    if (!prompt) throw new Error(`No prompt "${prefix}" in [${prompts.map(formatPrompt)}]`);
    return prompt.id;
  }

  function confirmPromptAt(prefix: string, time: string, choices: Partial<Confirmation> = {}) {
    return runAt(time, () =>
      confirmPrompt(app.context, { promptId: getPromptId(prefix), ...choices }),
    );
  }

  return Object.assign(app, {
    runAt,
    formatPrompt,
    getPromptId,
    confirmPrompt: confirmPromptAt,
    enterSite: (site: Site, time: string) => crossBoundary('enter', site, time),
    exitSite: (site: Site, time: string) => crossBoundary('exit', site, time),
    setWifi: (ssid: string | null, time: string) =>
      runAt(time, () => app.device.network.wifiSsid.set(ssid)),
    openApp: (time: string) => runAt(time, () => app.device.appState.setForeground(true)),
    dismissPrompt: (prefix: string, time: string) =>
      runAt(time, () => dismissPrompt(app.context, { promptId: getPromptId(prefix) })),
    async clockInOnArrival(site: Site, time: string) {
      await crossBoundary('enter', site, time);
      return assertSaved(await confirmPromptAt(`arrival ${site.name}`, time));
    },
    tapNotification: (
      notificationId: string,
      time: string,
      action: NotificationResponse['action'] = 'confirm',
    ) => runAt(time, () => app.device.notifications.respond({ notificationId, action })),
    collectNotices() {
      const notices: Notice[] = [];
      subscribeToNotices(app.context, (notice) => notices.push(notice));
      return notices;
    },
    formatPrompts: () => listPrompts(app.context).map(formatPrompt),
    /** `A 7:02-15:30`, or `A 7:02-` while running. */
    formatEntries: () =>
      app
        .listEntries()
        .map(
          ({ siteId, start, end }) =>
            `${siteId} ${formatTime(start)}-${end ? formatTime(end) : ''}`,
        ),
    /** The titles of all notifications that have alerted the user. */
    listAlerts: () => app.device.notifications.history.get().map(getTitle),
    listPresentedTitles: () => app.device.notifications.presented.get().map(getTitle),
  });
}

function getTitle({ title }: { title: string }): string {
  // Intl puts a narrow no-break space before AM and PM.
  return title.replace(/\s/g, ' ');
}
