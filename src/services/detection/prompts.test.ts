import { insertEvent } from '@/db/detectionEvents';
import { listDates } from '@/domain/dates';
import { buildEntry, parseTime } from '@test/builders';
import { createScenario, SITE_A } from '@test/detectionScenario';

import { loadDetectionInput } from './prompts';

it('loads only recent events, with their entries and sites, whatever history is stored', async () => {
  const app = await createScenario();
  const dates = listDates({ start: '2026-11-25', end: '2027-01-01' });
  app.addEntries(...dates.map((date) => buildEntry(`${date} 7:00`, '15:00', { siteId: 'B' })));
  for (const date of dates) {
    insertEvent(app.context.db, {
      id: date,
      siteId: 'B',
      kind: 'enter',
      signal: 'geofence',
      at: parseTime(`${date} 7:00`),
      isTimeKnown: true,
      handled: false,
    });
  }
  await app.enterSite(SITE_A, '7:02');

  expect(loadDetectionInput(app.context)).toMatchObject({
    events: [{ siteId: 'A' }],
    entries: [],
    sites: [{ id: 'A' }],
  });
});
