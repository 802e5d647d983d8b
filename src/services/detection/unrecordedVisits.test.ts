import { buildEntry, TEST_DATE } from '@test/builders';
import { assertSaved, createScenario, type Scenario, SITE_A } from '@test/detectionScenario';

import { commitChange } from '../commitChange';
import { removeEntry } from '../entryWrites';
import { markVisitsHandled } from './handledVisits';
import {
  addUnrecordedVisit,
  dismissUnrecordedVisit,
  listUnrecordedVisits,
} from './unrecordedVisits';
import { undoShiftChange } from '../shifts/undo';

const WEEK = { start: TEST_DATE, end: '2027-01-10' };

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});
afterEach(() => expect(app.loggedErrors).toEqual([]));

const listVisits = () => listUnrecordedVisits(app.context, WEEK);

describe('unrecorded visit', () => {
  beforeEach(async () => {
    await app.enterSite(SITE_A, '7:02');
    await app.exitSite(SITE_A, '15:30');
    app.setTime('2027-01-20 9:00');
  });

  it('outlives its prompt, which expires 12 hours after the exit', () => {
    app.setTime('2027-01-05 3:29');
    expect(app.formatPrompts()).toHaveLength(1);

    app.setTime('2027-01-05 3:30');
    expect(app.formatPrompts()).toEqual([]);
    expect(listVisits().map(app.formatPrompt)).toEqual(['visit A start=7:02 end=15:30']);
  });

  it('is listed only for a range that holds its date', () => {
    expect(listVisits()).toMatchObject([{ date: TEST_DATE }]);
    expect(listUnrecordedVisits(app.context, { ...WEEK, start: '2027-01-05' })).toEqual([]);
  });

  it('is added once, in one tap', () => {
    const promptId = listVisits()[0]!.id;

    expect(addUnrecordedVisit(app.context, { promptId }).status).toBe('saved');
    expect(addUnrecordedVisit(app.context, { promptId }).status).toBe('outdated');
    expect(app.formatEntries()).toEqual(['A 7:02-15:30']);
    expect(listVisits()).toEqual([]);
  });

  it('can be dismissed, and Undo restores it', () => {
    const outcome = dismissUnrecordedVisit(app.context, { promptId: listVisits()[0]!.id });
    expect(listVisits()).toEqual([]);

    undoShiftChange(app.context, assertSaved(outcome).undo);
    expect(listVisits()).toHaveLength(1);
  });

  it('stays handled after the entry that overlapped it is deleted', () => {
    const entry = buildEntry('8:00', '12:00', { siteId: 'A' });
    app.addEntries(entry);

    commitChange(app.context, () => {
      markVisitsHandled(app.context, entry);
      removeEntry(app.context, entry.id);
    });

    expect(listVisits()).toEqual([]);
  });
});

it('asks for the end of an unrecorded visit whose exit was lost', async () => {
  await app.enterSite(SITE_A, '7:02');
  app.setTime('2027-01-06 9:00');

  expect(listVisits().map(app.formatPrompt)).toEqual(['visit A start=7:02 end=15:02?']);
  expect(addUnrecordedVisit(app.context, { promptId: listVisits()[0]!.id }).status).toBe(
    'needsTime',
  );
});
