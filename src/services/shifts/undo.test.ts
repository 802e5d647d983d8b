import type { Notice } from '@/domain/shiftOutcome';
import { parseTime } from '@test/builders';
import {
  assertSaved,
  createScenario,
  type Scenario,
  SITE_A,
  SITE_B,
} from '@test/detectionScenario';
import { grantPro } from '@test/pro';

import { StorageWriteError } from '../commitChange';
import { startBreak } from './breaks';
import {
  changeShiftSite,
  correctStart,
  discardShift,
  endShift,
  startShift,
  switchSite,
} from './clockActions';
import { UndoConflictError, undoShiftChange } from './undo';
import { confirmPrompt, dismissPrompt } from '../detection/promptActions';

let app: Scenario;
beforeEach(async () => {
  app = await createScenario();
});

const confirmPromptByPrefix = (prefix: string) =>
  confirmPrompt(app.context, { promptId: app.getPromptId(prefix) });
const dismissPromptByPrefix = (prefix: string) =>
  dismissPrompt(app.context, { promptId: app.getPromptId(prefix) });

function readState() {
  const entries = app.listEntries().map((entry) => ({ ...entry, updatedAt: 0 }));
  return { entries, prompts: app.formatPrompts() };
}

async function arrangeArrival() {
  await app.enterSite(SITE_A, '7:02');
  app.setTime('7:20');
}

async function arrangeShiftWithPrompts() {
  await grantPro(app);
  await app.clockInOnArrival(SITE_A, '7:02');
  await app.exitSite(SITE_A, '9:00');
  await app.enterSite(SITE_A, '9:30');
  await app.exitSite(SITE_A, '11:00');
  await app.enterSite(SITE_B, '11:20');
}

async function arrangeFinishedVisit() {
  await arrangeShiftWithPrompts();
  await app.exitSite(SITE_B, '15:30');
}

const ACTIONS: [string, () => Promise<void>, () => Notice][] = [
  ['clock in', arrangeArrival, () => startShift(app.context, { siteId: null })],
  ['confirm arrival', arrangeArrival, () => confirmPromptByPrefix('arrival')],
  ['dismiss arrival', arrangeArrival, () => dismissPromptByPrefix('arrival')],
  ['clock out', arrangeShiftWithPrompts, () => endShift(app.context)],
  ['switch site', arrangeShiftWithPrompts, () => switchSite(app.context, { siteId: 'B' })],
  ['change site', arrangeShiftWithPrompts, () => changeShiftSite(app.context, { siteId: 'B' })],
  [
    'correct start',
    arrangeShiftWithPrompts,
    () => correctStart(app.context, { start: parseTime('6:30') }),
  ],
  ['discard', arrangeShiftWithPrompts, () => discardShift(app.context)],
  ['start break', arrangeShiftWithPrompts, () => startBreak(app.context)],
  ['confirm switch', arrangeShiftWithPrompts, () => confirmPromptByPrefix('switch')],
  ['leave out absence', arrangeShiftWithPrompts, () => confirmPromptByPrefix('absence')],
  ['dismiss absence', arrangeShiftWithPrompts, () => dismissPromptByPrefix('absence')],
  ['confirm departure', arrangeFinishedVisit, () => confirmPromptByPrefix('departure')],
  ['dismiss departure', arrangeFinishedVisit, () => dismissPromptByPrefix('departure')],
  ['confirm visit', arrangeFinishedVisit, () => confirmPromptByPrefix('visit')],
];

describe.each(ACTIONS)('%s', (_name, arrange, act) => {
  beforeEach(arrange);

  it('is reversed by Undo, prompts included', () => {
    const initialState = readState();
    const { undo } = assertSaved(act());
    expect(readState()).not.toEqual(initialState);

    undoShiftChange(app.context, undo);
    expect(readState()).toEqual(initialState);
  });

  it('changes nothing when the disk fills up at any of its statements', () => {
    const initialState = readState();
    let remainingWriteCount = 0;
    app.disk.onDatabaseWrite(() => app.disk.isFull.set(--remainingWriteCount === 0));

    for (let writeLimit = 0; ; writeLimit += 1) {
      remainingWriteCount = writeLimit;
      app.disk.isFull.set(writeLimit === 0);
      try {
        act();
        expect(writeLimit).toBeGreaterThan(0);
        return;
      } catch (error) {
        expect(error).toBeInstanceOf(StorageWriteError);
        expect(readState()).toEqual(initialState);
      }
    }
  });
});

describe('Undo', () => {
  const clockIn = async (time: string) =>
    (await app.runAt(time, () => startShift(app.context, { siteId: 'A' }))).undo;
  const clockOut = async (time: string) =>
    assertSaved(await app.runAt(time, () => endShift(app.context))).undo;

  it('refuses when the entry has changed since', async () => {
    const token = await clockIn('7:00');
    await clockOut('15:00');

    expect(() => undoShiftChange(app.context, token)).toThrow(UndoConflictError);
    expect(app.formatEntries()).toEqual(['A 7:00-15:00']);
  });

  it('refuses to resume a shift once another has started', async () => {
    await clockIn('7:00');
    const token = await clockOut('11:00');
    await clockIn('11:00');

    expect(() => undoShiftChange(app.context, token)).toThrow(UndoConflictError);
    expect(app.formatEntries()).toEqual(['A 7:00-11:00', 'A 11:00-']);
  });

  it('refuses to run twice', async () => {
    await clockIn('7:00');
    const token = discardShift(app.context).undo;
    undoShiftChange(app.context, token);
    await clockOut('15:00');

    expect(() => undoShiftChange(app.context, token)).toThrow(UndoConflictError);
  });

  it('reverses several actions in reverse order', async () => {
    const tokens = [await clockIn('7:00'), await clockOut('15:00')];
    tokens.reverse().forEach((token) => undoShiftChange(app.context, token));

    expect(app.listEntries()).toEqual([]);
  });
});
