import { runBackgroundTask } from '../backgroundTask';
import type { AppContext } from '../context';
import { getShiftSnapshot } from './shiftSnapshot';

export async function syncShiftSurfaces(context: AppContext): Promise<void> {
  const snapshot = getShiftSnapshot(context);
  await Promise.all(
    context.shiftSurfaces.map((surface) =>
      runBackgroundTask(context, surface.name, () => surface.update(snapshot)),
    ),
  );
}
