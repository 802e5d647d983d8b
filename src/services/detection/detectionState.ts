import type { Timestamp } from '@/domain/dates';
import type { Notice } from '@/domain/shiftOutcome';
import { createEmitter, type Emitter } from '@/utils/emitter';

/** In-memory state of one process. Whatever must survive a restart is in the database. */
export interface DetectionState {
  deviceSync: {
    /** When the app last came to the foreground or regained permission to monitor regions. */
    resumedAt: Timestamp | null;
    /** Set when the system may have dropped the regions, until they are registered again. */
    isRegistrationDue: boolean;
    /** Set when the phone has left the refresh region, until the regions are selected again. */
    isPositionStale: boolean;
    /** The checksum of the sites from which the regions were last selected. */
    sitesChecksum: string | null;
    /** The tasks that are queued but have not started, by name. */
    waitingTasks: Map<string, Promise<void>>;
    latestSync: Promise<unknown>;
  };
  notices: {
    pending: { notice: Notice; expiresAt: Timestamp } | null;
    published: Emitter;
    /** The notification or entry of the last tap outside the app that was saved. */
    lastSavedTargetId: string | null;
  };
}

export function createDetectionState(): DetectionState {
  return {
    deviceSync: {
      resumedAt: null,
      isRegistrationDue: false,
      isPositionStale: false,
      sitesChecksum: null,
      waitingTasks: new Map(),
      latestSync: Promise.resolve(),
    },
    notices: { pending: null, published: createEmitter(), lastSavedTargetId: null },
  };
}
