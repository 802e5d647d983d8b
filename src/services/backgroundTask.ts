import type { AppContext } from './context';

/** Runs `task` after earlier tasks of the same `name`. A failure is logged and never thrown. */
export function runBackgroundTask(
  context: AppContext,
  name: string,
  task: () => Promise<void>,
): Promise<void> {
  return context.tasks
    .enqueue(name, task)
    .catch((error: unknown) => context.logError(`Task ${name} failed`, error));
}
