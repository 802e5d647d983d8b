import type { IconName } from '@/components';
import { MINUTE_MS, type Timestamp } from '@/domain/dates';
import { getStoredDurationMs } from '@/domain/detection/endTime';
import type { Prompt, PromptTimeField, PromptTimes } from '@/domain/detection/prompt';
import type { Site } from '@/domain/site';
import type { ClockLocalization } from '@/hooks/today';
import type { Messages } from '@/locales/en';
import { getSiteName } from '@/locales/siteName';
import type { Translate } from '@/locales/translate';
import type { Tone } from '@/theme';

import type { TimeRequestField } from './TimeEditorSheet';

type FieldLabelKey = keyof Messages['today']['timeEditor']['fields'];

export const PROMPT_STYLES: Record<Prompt['kind'], { icon: IconName; tone: Tone }> = {
  arrival: { icon: 'location', tone: 'success' },
  departure: { icon: 'walk', tone: 'danger' },
  switch: { icon: 'swap-horizontal', tone: 'primary' },
  visit: { icon: 'hammer', tone: 'primary' },
  absence: { icon: 'cafe', tone: 'warning' },
};

/** The editable times of each kind of prompt, in chronological order. */
const TIME_FIELDS: Record<Prompt['kind'], [PromptTimeField, FieldLabelKey][]> = {
  arrival: [['start', 'start']],
  departure: [['shiftEnd', 'end']],
  switch: [
    ['shiftEnd', 'shiftEnd'],
    ['start', 'nextStart'],
  ],
  visit: [
    ['shiftEnd', 'shiftEnd'],
    ['start', 'start'],
    ['end', 'end'],
  ],
  absence: [
    ['shiftEnd', 'left'],
    ['start', 'back'],
  ],
};

/** The filled button is tapped by habit, so it goes to a prompt about the current shift if any. */
export function findPrimaryPrompt(prompts: Prompt[]): Prompt | undefined {
  return prompts.find(({ kind }) => kind !== 'absence' && kind !== 'visit') ?? prompts[0];
}

export function listTimeFields(prompt: Prompt, t: Translate): TimeRequestField[] {
  const times: PromptTimes = prompt.times;
  return TIME_FIELDS[prompt.kind].flatMap(([name, labelKey]) => {
    const at = times[name];
    return at === undefined ? [] : { name, at, label: t(`today.timeEditor.fields.${labelKey}`) };
  });
}

/** Counts the whole minutes from `start` to `end` as they would be stored, and at least 0. */
export function countMinutes(start: Timestamp, end: Timestamp): number {
  return Math.max(0, getStoredDurationMs(start, end) / MINUTE_MS);
}

function describeAge({ raisedAt }: Prompt, { t, now, formatMinutes }: ClockLocalization): string {
  const minutes = countMinutes(raisedAt, now);
  if (minutes === 0) return t('today.prompts.justNow');
  return t('today.prompts.ago', { duration: formatMinutes(minutes) });
}

/** `runningSite` is the site of the running entry, which `prompt.times.shiftEnd` would end. */
export function describePrompt(
  prompt: Prompt,
  runningSite: Site | null,
  localization: ClockLocalization,
): { title: string; caption: string } {
  const { t, formatClockDate, formatClockRange, formatMinutes } = localization;
  const [unknownField] = prompt.unknownTimes;
  if (unknownField) {
    const isOtherSite = unknownField === 'shiftEnd' && prompt.kind !== 'departure';
    const departedSite = isOtherSite ? runningSite : prompt.site;
    return {
      title: t('today.prompts.unknownEnd.title'),
      caption: departedSite
        ? t('today.prompts.unknownEnd.caption', { site: getSiteName(departedSite, t) })
        : t('today.prompts.unknownEnd.captionWithoutSite'),
    };
  }

  const site = prompt.site.name;
  const age = describeAge(prompt, localization);
  switch (prompt.kind) {
    case 'arrival':
    case 'departure':
      return { title: t(`today.prompts.${prompt.kind}.title`, { site }), caption: age };
    case 'switch': {
      const titleKey = prompt.site.id === runningSite?.id ? 'sameSiteTitle' : 'title';
      return { title: t(`today.prompts.switch.${titleKey}`, { site }), caption: age };
    }
    case 'visit': {
      const { start, end } = prompt.times;
      const duration = formatMinutes(countMinutes(start, end));
      return {
        title: t('today.prompts.visit.title', { site, times: formatClockRange(start, end) }),
        caption: `${formatClockDate(start)} · ${duration}`,
      };
    }
    case 'absence': {
      const times = formatClockRange(prompt.times.shiftEnd, prompt.times.start);
      return {
        title: t('today.prompts.absence.title', { times }),
        caption: t('today.prompts.absence.caption'),
      };
    }
  }
}

/** Returns the label of the button that records `prompt.times`. */
export function getConfirmLabel(
  { kind, site, times }: Prompt,
  runningSite: Site | null,
  localization: ClockLocalization,
): string {
  const { t, formatClockTime, formatClockRange, formatMinutes } = localization;
  switch (kind) {
    case 'arrival':
      return t('today.prompts.clockInAt', { time: formatClockTime(times.start) });
    case 'departure':
      return t('today.prompts.clockOutAt', { time: formatClockTime(times.shiftEnd) });
    case 'switch': {
      const labelKey = site.id === runningSite?.id ? 'clockInAt' : 'switch.confirm';
      return t(`today.prompts.${labelKey}`, { time: formatClockTime(times.start) });
    }
    case 'visit':
      return t('today.prompts.visit.confirm', { times: formatClockRange(times.start, times.end) });
    case 'absence': {
      const duration = formatMinutes(countMinutes(times.shiftEnd, times.start));
      return t('today.prompts.absence.confirm', { duration });
    }
  }
}
