import fc from 'fast-check';

import { addDays, type DateRange, MINUTE_MS } from '@/domain/dates';
import { ROUNDING_INCREMENTS, ROUNDING_MODES } from '@/domain/rounding';
import { sumBy } from '@/utils/collections';
import { buildEntry } from '@test/builders';
import {
  CLIENT_NAME,
  createDocumentApp,
  draftInvoice,
  getRevisionOptions,
  shareCsv,
  shareInvoice,
  shareTimesheet,
} from '@test/documents';
import type { TestApp } from '@test/testApp';

import { getEarnings } from '../pay/earnings';
import { getPeriodSheet } from '../period/periodSheet';
import { getStatistics } from '../statistics/statistics';

// Parsing 48 HTML documents can exceed the default timeout on a loaded machine.
jest.setTimeout(180_000);

/** Starts in the middle of most workweeks, and follows a week of entries that count toward overtime. */
const RANGE = { start: '2027-01-06', end: '2027-01-20' };

const shiftArbitrary = fc.record({
  dayOffset: fc.integer({ min: -7, max: 16 }),
  startHour: fc.constantFrom(6, 18),
  minutes: fc.integer({ min: 1, max: 720 }),
  breakPercent: fc.integer({ min: 0, max: 20 }),
  isBreakUnpaid: fc.boolean(),
  hasSiteRate: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  settings: fc.record({
    roundingMinutes: fc.constantFrom(...ROUNDING_INCREMENTS),
    roundingMode: fc.constantFrom(...ROUNDING_MODES),
    dailyOtHours: fc.constantFrom(null, 7.6, 8),
    weeklyOtHours: fc.constantFrom(null, 12, 40),
    otMultiplier: fc.constantFrom(1.333, 1.5, 2),
    workweekStartDay: fc.integer({ min: 0, max: 6 }),
    defaultRateCents: fc.integer({ min: 725, max: 25_000 }),
  }),
  siteRateCents: fc.integer({ min: 725, max: 25_000 }),
  shifts: fc.uniqueArray(shiftArbitrary, {
    selector: (shift) => `${shift.dayOffset} ${shift.startHour}`,
    minLength: 10,
    maxLength: 40,
    size: 'max',
  }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function createScenarioApp({ settings, siteRateCents, shifts }: Scenario) {
  const { app, siteId } = await createDocumentApp(settings);
  const ratedSite = app.addSite({
    clientName: CLIENT_NAME,
    rateCents: siteRateCents,
    pastRates: [{ rateCents: 3225, replacedOn: '2027-01-12' }],
  });
  const entries = shifts.map((shift) => {
    const startText = `${addDays(RANGE.start, shift.dayOffset)} ${shift.startHour}:00`;
    const entry = buildEntry(startText, startText);
    const { id, start } = entry;
    const breakMs = Math.floor((shift.minutes * shift.breakPercent) / 100) * MINUTE_MS;
    return {
      ...entry,
      end: start + shift.minutes * MINUTE_MS,
      siteId: shift.hasSiteRate ? ratedSite.id : siteId,
      breaks: breakMs > 0 ? [{ id, start, end: start + breakMs, unpaid: shift.isBreakUnpaid }] : [],
    };
  });
  app.addEntries(...entries);
  return app;
}

function sumDurations(texts: string[]) {
  return sumBy(texts, (text) => {
    const [hours = 0, minutes = 0] = text.split(':').map(Number);
    return hours * 60 + minutes;
  });
}

function sumCents(texts: string[]) {
  return sumBy(texts, (text) => Number(text.replace(/\D/g, '')));
}

function readSheetTotals({ context }: TestApp, range: DateRange) {
  const { overtimeMinutes, amountCents } = getEarnings(context, range)!;
  return { minutes: getPeriodSheet(context, range).totalMinutes, overtimeMinutes, amountCents };
}

/** Parses each shared file's totals, both as printed and as the sum of its rows. */
async function readDocumentTotals(app: TestApp, range: DateRange) {
  const { rows } = await shareCsv(app, { range });
  const timesheet = await shareTimesheet(app, { range });
  const invoice = await shareInvoice(app, draftInvoice(app, { range, ...getRevisionOptions(app) }));
  const readTotals = ({ readTexts }: typeof invoice, selectors: [string, string, string]) => ({
    minutes: sumDurations(readTexts(selectors[0])),
    overtimeMinutes: sumDurations(readTexts(selectors[1])),
    amountCents: sumCents(readTexts(selectors[2])),
  });
  return {
    csvRows: {
      minutes: sumBy(rows, (row) => Number(row['Rounded minutes'])),
      overtimeMinutes: sumBy(rows, (row) => Number(row['Overtime minutes'])),
      amountCents: sumCents(rows.map((row) => row.Amount!)),
    },
    timesheetRows: readTotals(timesheet, ['.item .hours', '.item .overtime', '.earnings dd']),
    timesheetTotalRow: readTotals(timesheet, ['.total .hours', '.total .overtime', '.earnings dd']),
    timesheetSummary: readTotals(timesheet, [
      '.total-hours dd',
      '.overtime-hours dd',
      '.earnings dd',
    ]),
    invoiceRows: readTotals(invoice, ['.item .quantity', '.overtime-hours dd', '.item .amount']),
    invoiceSummary: readTotals(invoice, [
      '.total-hours dd',
      '.overtime-hours dd',
      '.amount-due dd',
    ]),
  };
}

it('the sheet, statistics and every document have equal minutes, overtime and cents', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const app = await createScenarioApp(scenario);
    const statistics = getStatistics(app.context, 4);
    expect(statistics.totals).toMatchObject(readSheetTotals(app, statistics.range));

    for (const range of [statistics.range, RANGE]) {
      const expected = readSheetTotals(app, range);
      fc.pre(expected.minutes > 0);
      for (const [source, totals] of Object.entries(await readDocumentTotals(app, range))) {
        expect({ source, ...totals }).toEqual({ source, ...expected });
      }
    }
  });

  await fc.assert(property, { seed: 20270108, numRuns: 12 });
});
