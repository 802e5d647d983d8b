import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/domain/dates';
import type { Prompt } from '@/domain/detection/prompt';
import { findEntryViolation } from '@/domain/entryValidation';
import type { Notice, UndoToken } from '@/domain/shiftOutcome';
import { AppError } from '@/locales/errorMessage';
import {
  assertSaved,
  createScenario,
  NEIGHBOR,
  type Scenario,
  SITE_A,
  SITE_B,
} from '@test/detectionScenario';
import { grantPro } from '@test/pro';

import { commitChange, StorageWriteError } from '../commitChange';
import { resetPresence } from './presence';
import { confirmPrompt, dismissPrompt } from './promptActions';
import { listPrompts } from './prompts';
import { endBreak, startBreak } from '../shifts/breaks';
import {
  changeShiftSite,
  correctStart,
  discardShift,
  endShift,
  startShift,
  switchSite,
} from '../shifts/clockActions';
import { undoShiftChange } from '../shifts/undo';

interface StepInput {
  app: Scenario;
  siteId: string;
  promptId: string;
  durationMs: number;
  undoTokens: UndoToken[];
}

const DEVICE_STEPS = {
  enter: ({ app, siteId }) => app.device.deliverRegionEvent({ regionId: siteId, kind: 'enter' }),
  exit: ({ app, siteId }) => app.device.deliverRegionEvent({ regionId: siteId, kind: 'exit' }),
  joinWifi: ({ app }) => app.device.network.wifiSsid.set(SITE_A.wifiSsids[0]!),
  loseWifi: ({ app }) => app.device.network.wifiSsid.set(null),
  restart: ({ app }) => app.restart(),
  openApp: ({ app }) => app.restart({ isForeground: true }),
  rewindClock: ({ app, durationMs }) => app.device.clock.advance(-2 * durationMs),
  resetSite: ({ app, siteId }) =>
    commitChange(app.context, () => resetPresence(app.context, siteId)),
} satisfies Record<string, (input: StepInput) => unknown>;

const TAP_STEPS = {
  confirm: ({ app, promptId }) => confirmPrompt(app.context, { promptId }),
  dismiss: ({ app, promptId }) => dismissPrompt(app.context, { promptId }),
  clockIn: ({ app, siteId }) => startShift(app.context, { siteId }),
  clockInWithoutSite: ({ app }) => startShift(app.context, { siteId: null }),
  clockOut: ({ app }) => endShift(app.context),
  switchSite: ({ app, siteId }) => switchSite(app.context, { siteId }),
  changeSite: ({ app, siteId }) => changeShiftSite(app.context, { siteId }),
  correctStart: ({ app, durationMs }) =>
    correctStart(app.context, { start: app.context.clock.now() - 2 * durationMs }),
  discard: ({ app }) => discardShift(app.context),
  startBreak: ({ app }) => startBreak(app.context),
  endBreak: ({ app }) => endBreak(app.context),
  undo({ app, undoTokens }) {
    const token = undoTokens.pop();
    if (token) undoShiftChange(app.context, token);
  },
} satisfies Record<string, (input: StepInput) => Notice | void>;

const stepArbitrary = fc.record({
  name: fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom('enter', 'exit', 'enter', 'exit', 'confirm') },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(DEVICE_STEPS)) },
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(TAP_STEPS)) },
  ),
  siteId: fc.constantFrom(SITE_A.id, SITE_A.id, SITE_B.id, NEIGHBOR.id),
  promptIndex: fc.nat(5),
  // One range for each scale of the rules: jitter, visits and absences, expiry.
  durationMs: fc.oneof(
    { weight: 4, arbitrary: fc.nat(4 * MINUTE_MS) },
    { weight: 5, arbitrary: fc.nat(HOUR_MS) },
    { weight: 1, arbitrary: fc.nat(26 * HOUR_MS) },
  ),
});

function applyTap(name: keyof typeof TAP_STEPS, input: StepInput) {
  try {
    const outcome = TAP_STEPS[name](input);
    if (outcome?.status === 'saved') input.undoTokens.push(outcome.undo);
  } catch (error) {
    // A refusal is a valid result. StorageWriteError would mean that a constraint had to step in.
    if (!(error instanceof AppError) || error instanceof StorageWriteError) throw error;
  }
}

function expectValidEntries(app: Scenario) {
  const entries = app.listEntries();
  expect(entries.filter((entry) => entry.end === null).length).toBeLessThanOrEqual(1);
  expect(entries.flatMap((entry) => findEntryViolation(entry, entries, Infinity) ?? [])).toEqual(
    [],
  );
}

function expectConfirmable(app: Scenario, prompt: Prompt) {
  const times = prompt.unknownTimes.length > 0 ? prompt.times : undefined;
  for (const countDrive of prompt.kind === 'switch' ? [false, true] : [false]) {
    const outcome = confirmPrompt(app.context, { promptId: prompt.id, times, countDrive });
    expect(listPrompts(app.context).map(({ id }) => id)).not.toContain(prompt.id);
    undoShiftChange(app.context, assertSaved(outcome).undo);
  }
}

it('keeps entries valid, records only on a tap, and shows only confirmable prompts', async () => {
  const seenKinds = new Set<string>();
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const app = await createScenario();
    await grantPro(app);
    const undoTokens: UndoToken[] = [];
    for (const { name, siteId, promptIndex, durationMs } of steps) {
      app.device.clock.advance(durationMs);
      const prompts = listPrompts(app.context);
      const promptId = prompts[promptIndex % prompts.length]?.id ?? 'none';
      const input = { app, siteId, promptId, durationMs, undoTokens };
      if (name in TAP_STEPS) {
        applyTap(name as keyof typeof TAP_STEPS, input);
      } else {
        const previousEntries = app.listEntries();
        await DEVICE_STEPS[name as keyof typeof DEVICE_STEPS](input);
        await app.waitUntilIdle();
        expect(app.listEntries()).toEqual(previousEntries);
      }

      expectValidEntries(app);
      for (const prompt of listPrompts(app.context)) {
        seenKinds.add(prompt.kind);
        expectConfirmable(app, prompt);
      }
      await app.waitUntilIdle();
    }
    expect(app.loggedErrors).toEqual([]);
    app.close();
  });
  await fc.assert(property, { seed: 20270104, numRuns: 20 });

  expect([...seenKinds].sort()).toEqual(['absence', 'arrival', 'departure', 'switch', 'visit']);
});
