import { indexById } from '@/utils/collections';

import type { Timestamp } from '../dates';
import type { Site } from '../site';
import { JITTER_MS, LONG_SHIFT_MS, MAX_DELIVERY_DELAY_MS, PRESENCE_TTL_MS } from './constants';
import { type DetectionEvent, isDetectable } from './detectionEvent';
import { getDurationMs, getGap, type Interval, isOpen } from '../interval';
import { areDistant } from './regions';

export interface Absence extends Interval {
  exit: DetectionEvent;
}

/** A period that the phone spent at one site. */
export interface Visit extends Interval {
  site: Site;
  /** More than one after visits have merged. */
  enters: [DetectionEvent, ...DetectionEvent[]];
  /** Null while the visit is open, and when its exit was never delivered. */
  exit: DetectionEvent | null;
  /** False when `end` is only the latest time at which the phone can have left. */
  isEndKnown: boolean;
  absences: Absence[];
}

function openVisit(site: Site, enter: DetectionEvent): Visit {
  return {
    site,
    start: enter.at,
    end: Infinity,
    enters: [enter],
    exit: null,
    isEndKnown: false,
    absences: [],
  };
}

function closeWithoutExit(visit: Visit, latestEnd: Timestamp): Visit {
  return { ...visit, end: Math.min(latestEnd, visit.start + PRESENCE_TTL_MS) };
}

function closeWithExit(visit: Visit, exit: DetectionEvent): Visit {
  if (visit.exit !== null || exit.at - visit.end > MAX_DELIVERY_DELAY_MS) return visit;
  const isEndKnown = exit.isTimeKnown && exit.at - visit.start < PRESENCE_TTL_MS;
  return { ...visit, end: Math.min(visit.end, exit.at), exit, isEndKnown };
}

/**
 * Pairs `events`, which are in time order, into visits in order of `start`. A visit whose exit was
 * lost ends when the phone enters the same site again or a distant one, or when presence expires.
 */
export function pairEvents(events: DetectionEvent[], sites: Site[], now: Timestamp): Visit[] {
  const sitesById = indexById(sites.filter(isDetectable));
  const earlierVisits: Visit[] = [];
  const latestVisits = new Map<Site, Visit>();
  for (const event of events) {
    const site = sitesById.get(event.siteId);
    if (!site || event.at > now) continue;
    if (event.kind === 'exit') {
      const visit = latestVisits.get(site);
      if (visit) latestVisits.set(site, closeWithExit(visit, event));
      continue;
    }
    for (const visit of latestVisits.values()) {
      if (isOpen(visit) && (visit.site === site || areDistant(visit.site, site))) {
        latestVisits.set(visit.site, closeWithoutExit(visit, event.at));
      }
    }
    const previousVisit = latestVisits.get(site);
    if (previousVisit) earlierVisits.push(previousVisit);
    latestVisits.set(site, openVisit(site, event));
  }
  const isStale = (visit: Visit): boolean => isOpen(visit) && now - visit.start >= PRESENCE_TTL_MS;
  return [...earlierVisits, ...latestVisits.values()]
    .map((visit) => (isStale(visit) ? closeWithoutExit(visit, now) : visit))
    .sort((a, b) => a.start - b.start);
}

function joinVisits(earlier: Visit, later: Visit): Visit {
  const absence = earlier.exit ? [{ ...getGap(earlier, later), exit: earlier.exit }] : [];
  return {
    ...later,
    start: earlier.start,
    enters: [...earlier.enters, ...later.enters],
    absences: [...earlier.absences, ...absence, ...later.absences],
  };
}

/** A gap with an unknown start may have lasted all night, unless both visits fit in one shift. */
function isGapBounded(earlier: Visit, later: Visit): boolean {
  return earlier.isEndKnown || later.start - earlier.start < LONG_SHIFT_MS;
}

/** Joins each visit to the previous one at its site where `shouldMerge` holds. Keeps the order. */
export function mergeVisits(
  visits: Visit[],
  shouldMerge: (earlier: Visit, later: Visit) => boolean,
): Visit[] {
  const mergedVisits: Visit[] = [];
  const lastIndexes = new Map<Site, number>();
  for (const visit of visits) {
    const lastIndex = lastIndexes.get(visit.site) ?? -1;
    const earlier = mergedVisits[lastIndex];
    if (earlier && isGapBounded(earlier, visit) && shouldMerge(earlier, visit)) {
      mergedVisits[lastIndex] = joinVisits(earlier, visit);
    } else {
      lastIndexes.set(visit.site, mergedVisits.length);
      mergedVisits.push(visit);
    }
  }
  return mergedVisits;
}

export function isJitter(interval: Interval): boolean {
  return getDurationMs(interval) < JITTER_MS;
}

export function mergeJitterGaps(visits: Visit[]): Visit[] {
  return mergeVisits(visits, (earlier, later) => isJitter(getGap(earlier, later)));
}

/** Whether `visit` ended only because its presence expired. */
export function isEndedByExpiry(visit: Visit): boolean {
  return visit.exit === null && getDurationMs(visit) === PRESENCE_TTL_MS;
}

/** Whether the site's region changed during `visit` and the phone was outside the new one. */
function isInvalidated(visit: Visit): boolean {
  return visit.exit?.signal === 'reset';
}

export function isDismissed(visit: Visit): boolean {
  return isInvalidated(visit) || visit.enters.some((enter) => enter.handled);
}

export function listEnterIds(visit: Visit): string[] {
  return visit.enters.map((enter) => enter.id);
}
