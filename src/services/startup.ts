import { migrateDatabase } from '@/db/migrate';
import type { AppDependencies } from '@/ports/dependencies';
import { createEmitter } from '@/utils/emitter';
import { createTaskQueue } from '@/utils/taskQueue';

import { loadBillingState } from './billing/billingState';
import { startBilling } from './billing/startBilling';
import type { AppContext, LoadAppContext } from './context';
import { loadCrewState } from './crew/crewState';
import { startCrewSync } from './crew/startCrewSync';
import { createDetectionState } from './detection/detectionState';
import { startDeviceSync } from './device/startDeviceSync';
import { loadSettingsStore } from './settings';

/** Migrates the database, loads the stores and starts the listeners that live with the process. */
async function startApp(dependencies: AppDependencies): Promise<AppContext> {
  await migrateDatabase(dependencies.db);
  const base = { ...dependencies, changes: createEmitter(), tasks: createTaskQueue() };
  const context: AppContext = {
    ...base,
    ...createDetectionState(),
    ...(await loadBillingState(base)),
    ...(await loadCrewState(base)),
    settings: await loadSettingsStore(base, dependencies.getDeviceLocale()),
  };
  startDeviceSync(context);
  startBilling(context);
  startCrewSync(context);
  return context;
}

/**
 * Returns a loader that starts the app once for the screens and the background tasks together.
 * A failed start is not cached, so the next call retries it.
 */
export function createContextLoader(
  createDependencies: () => Promise<AppDependencies>,
): LoadAppContext {
  let pendingContext: Promise<AppContext> | null = null;
  return () => {
    pendingContext ??= createDependencies()
      .then(startApp)
      .catch((error: unknown) => {
        pendingContext = null;
        throw error;
      });
    return pendingContext;
  };
}
