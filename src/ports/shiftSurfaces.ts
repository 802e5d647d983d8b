import type { Timestamp } from '@/domain/dates';

/** The URL that every surface opens. A URL only navigates: it never records time. */
export const TODAY_URL = 'jobsitetimesheet://today';

export interface SurfaceDuration {
  label: string;
  /**
   * `h:mm` at the content's `validFrom`. While `timerStart` is set it is stale a minute
   * later, so a surface shows either a native timer or this text together with `asOfText`.
   */
  text: string;
  /** The instant from which a native timer counts up, or null while the duration is constant. */
  timerStart: Timestamp | null;
}

export interface SurfaceShift {
  entryId: string;
  siteName: string;
  /** Null for a shift without a site. */
  siteColor: string | null;
  isOnBreak: boolean;
  /** The worked time, which is paused during an unpaid break. */
  duration: SurfaceDuration;
}

/** What the surfaces show from `validFrom` until the next change or midnight. */
export interface SurfaceContent {
  validFrom: Timestamp;
  shift: SurfaceShift | null;
  /** Includes the running shift only on the day that it started. */
  todayTotal: SurfaceDuration;
  /** A widget's main value: `todayTotal`, or the duration of a shift from an earlier day. */
  primaryDuration: SurfaceDuration;
  /** `On the clock`, `On break` or `Off the clock` */
  statusText: string;
  /** `Started 7:02 AM`, `Break since 12:00 PM`, or `8.25 hours` off the clock. */
  detailText: string;
  /** `Fri, Jan 8` */
  dateText: string;
  /** `as of 10:26 AM` */
  asOfText: string;
}

/** The input of every surface, translated and formatted. */
export interface ShiftSnapshot {
  current: SurfaceContent;
  /** Replaces `current` at the next midnight, unless a newer snapshot arrives first. */
  afterMidnight: SurfaceContent;
  labels: { clockIn: string; clockOut: string; channelName: string; timerExpired: string };
}

/** A system view that shows the shift: a widget, the Live Activity, quick actions. */
export interface ShiftSurface {
  name: string;
  update(snapshot: ShiftSnapshot): Promise<void>;
}
