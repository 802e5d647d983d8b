import type { Timestamp } from '../dates';
import type { Site } from '../site';

export const DEVICE_SIGNALS = ['geofence', 'wifi'] as const;
export type DeviceSignal = (typeof DEVICE_SIGNALS)[number];

/** A change of the phone's presence at a site. It never holds coordinates. */
export interface DetectionEvent {
  id: string;
  siteId: string;
  kind: 'enter' | 'exit';
  /**
   * The app writes two kinds of exit itself: `reset` when a site's region changes, and `inferred`
   * in place of an exit that was never delivered.
   */
  signal: DeviceSignal | 'reset' | 'inferred';
  at: Timestamp;
  /** False when the change happened unobserved at some time before `at`. */
  isTimeKnown: boolean;
  /** On an enter event, its visit was answered. On an exit event, its departure was dismissed. */
  handled: boolean;
}

export type RecentEvent = DetectionEvent & { signal: DeviceSignal; site: Site };

export function isDetectable(site: Site): boolean {
  return site.detectEnabled && site.deletedAt === null;
}
