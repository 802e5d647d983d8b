import { SECOND_MS } from '@/domain/dates';
import { withTimeout } from '@/utils/timeout';

import { runBackgroundTask } from '../backgroundTask';
import type { AppContext } from '../context';

/** Below the 15 seconds that Android gives a background job. */
export const DEVICE_TASK_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Queues `task`, which must read the current state when it starts: a call joins the task of the
 * same `name` that is still waiting, so a burst of calls runs it at most twice. A task that hangs
 * delays the next one only until its timeout. Never rejects.
 */
export function runDeviceTask(
  context: AppContext,
  name: string,
  task: () => Promise<void> | void,
): Promise<void> {
  const { waitingTasks } = context.deviceSync;
  const waitingTask =
    waitingTasks.get(name) ??
    runBackgroundTask(context, name, async () => {
      waitingTasks.delete(name);
      await withTimeout(Promise.resolve(task()), DEVICE_TASK_TIMEOUT_MS);
    });
  waitingTasks.set(name, waitingTask);
  return waitingTask;
}
