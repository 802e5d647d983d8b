import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type SqlValue } from 'sql.js';

import { buildEntry } from '@test/builders';
import { createTestApp } from '@test/testApp';

import { saveEntry } from './entryChanges';
import { createEntryDraft } from './entryDrafts';
import { getEntryPage, getEntrySummary } from './entryPages';
import type { AppContext } from '../context';
import { getPeriodSheet } from '../period/periodSheet';

/** Returns each plan step of the SELECT statements of `action` whose cost grows with its table. */
async function listUnboundedSteps(action: (context: AppContext) => unknown) {
  const sqlite = new (await initSqlJs()).Database();
  const statements: { query: string; params: unknown[] }[] = [];
  const db = drizzle(sqlite, {
    logger: { logQuery: (query, params) => statements.push({ query, params }) },
  });
  const app = await createTestApp({ time: '18:00', overrideDependencies: () => ({ db }) });
  app.addEntries(
    buildEntry('6:00', '7:00'),
    buildEntry('7:00', '8:00', { siteId: app.addSite({ id: 'site' }).id }),
  );
  await app.waitUntilIdle();
  statements.length = 0;

  action(app.context);

  const selects = statements.filter(({ query }) => query.startsWith('select'));
  expect(selects).not.toHaveLength(0);
  return selects.flatMap(({ query, params }) => {
    const steps = sqlite
      .exec(`explain query plan ${query}`, params as SqlValue[])[0]!
      .values.map((row) => String(row[3]));
    const stopsAtLimit =
      query.includes(' limit ') && !steps.some((step) => step.includes('TEMP B-TREE'));
    // The partial index of running entries has at most one row.
    const isUnbounded = (step: string) =>
      step.startsWith('SCAN') && !step.includes('entries_single_running');
    return stopsAtLimit ? [] : steps.filter(isUnbounded);
  });
}

it.each<[string, (context: AppContext) => unknown]>([
  ['the first page', (context) => getEntryPage(context, {})],
  ["the first page of a site's entries", (context) => getEntryPage(context, { siteId: 'site' })],
  ['the summary', (context) => getEntrySummary(context, {})],
  [
    'the period sheet',
    (context) => getPeriodSheet(context, { start: '2027-01-04', end: '2027-01-10' }),
  ],
  [
    'creating an entry',
    (context) => {
      const draft = createEntryDraft(context);
      saveEntry(context, { id: 'new', baseDraft: draft, draft, status: 'confirmed' });
    },
  ],
])('scans no table for %s', async (_name, action) => {
  expect(await listUnboundedSteps(action)).toEqual([]);
});
