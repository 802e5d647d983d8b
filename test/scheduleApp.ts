import { upsertPlannedShift } from '@/db/plannedShifts';
import type { PlannedShift } from '@/domain/schedule/plannedShift';
import { commitChange } from '@/services/commitChange';

import { grantPro } from './pro';
import { createTestApp, type TestApp } from './testApp';

/** Creates a Pro app at Monday 6:00 with `shifts` and two sites, whose ids are maple and harbor. */
export async function createScheduleApp(...shifts: PlannedShift[]): Promise<TestApp> {
  const app = await createTestApp();
  app.addSite({ id: 'maple', name: 'Maple Remodel' });
  app.addSite({ id: 'harbor', name: 'Harbor Lofts', lat: 45.6 });
  commitChange(app.context, (db) => shifts.forEach((shift) => upsertPlannedShift(db, shift)));
  await grantPro(app);
  return app;
}
