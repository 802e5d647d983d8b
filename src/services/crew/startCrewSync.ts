import { isWaiting } from '@/domain/crew/queue';
import type { Push } from '@/ports/crew';
import type { Unsubscribe } from '@/utils/emitter';

import { runBackgroundTask } from '../backgroundTask';
import type { AppContext } from '../context';
import { getAccount } from './session';
import { requestSync } from './syncCrew';

/** Keeps `push` registered exactly while the app is signed in, in the foreground and online. */
function startPushRegistration(context: AppContext, push: Push): void {
  let registration: { userId: string; unregister: Unsubscribe } | null = null;

  async function updateRegistration(): Promise<void> {
    const account = context.appState.isForeground() ? getAccount(context) : null;
    const userId = account && (await context.network.isOnline()) ? account.userId : undefined;
    if (userId === registration?.userId) return;
    registration?.unregister();
    registration = null;
    if (!userId) return;
    const token = await context.tokenStorage.readToken();
    if (token) registration = { userId, unregister: push.register(token) };
  }

  function requestUpdate(): void {
    void runBackgroundTask(context, 'updatePushRegistration', updateRegistration);
  }

  context.changes.subscribe(requestUpdate);
  context.appState.onChange(requestUpdate);
  context.network.onOnlineChange(requestUpdate);
  requestUpdate();
}

/** Syncs on every push message, and on every foreground and reconnection in case push is down. */
export function startCrewSync(context: AppContext): void {
  const { crewServer, appState, network, submissionQueue } = context;
  if (!crewServer) return;
  startPushRegistration(context, crewServer.push);
  crewServer.push.onReceive(() => requestSync(context));
  appState.onChange((isForeground) => {
    if (isForeground) requestSync(context);
  });

  // A process that a geofence started uses the network only for the queue.
  function syncIfNeeded(): void {
    if (appState.isForeground() || submissionQueue.get().some(isWaiting)) requestSync(context);
  }

  network.onOnlineChange((isOnline) => {
    if (isOnline) syncIfNeeded();
  });
  syncIfNeeded();
}
