import type { Settings } from '@/domain/settings';
import type { AppDependencies } from '@/ports/dependencies';
import type { Emitter } from '@/utils/emitter';
import type { TaskQueue } from '@/utils/taskQueue';

import type { BillingState } from './billing/billingState';
import type { CrewState } from './crew/crewState';
import type { DetectionState } from './detection/detectionState';
import type { PersistedStore } from './persistedStore';

/** The first argument of every service: the dependencies and the state of one process. */
export interface AppContext extends AppDependencies, DetectionState, BillingState, CrewState {
  settings: PersistedStore<Settings>;
  /** Emits after each committed change to the database or to a persisted store. */
  changes: Emitter;
  tasks: TaskQueue;
}

export type LoadAppContext = () => Promise<AppContext>;
