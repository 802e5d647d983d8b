import fc from 'fast-check';

import { addDays } from '@/domain/dates';
import type { Invoice } from '@/domain/documents/invoice';
import { ROUNDING_INCREMENTS } from '@/domain/rounding';
import { normalizeName } from '@/domain/siteNames';
import { buildBackup, buildPickedFile } from '@test/backup';
import { buildBreak, buildEntry, buildRunningEntry, buildSite, TEST_DATE } from '@test/builders';
import { buildPlannedShift } from '@test/plannedShifts';
import { grantPro } from '@test/pro';
import { createTestApp, type TestApp } from '@test/testApp';

import { shareBackup } from './backup';
import { pickBackup, restoreBackup } from './restore';

const text = fc
  .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
  .map(normalizeName)
  .filter(Boolean);
const rateCents = fc.option(fc.integer({ min: 1, max: 100_000 }));
const pastRates = rateCents.map((cents) => [{ rateCents: cents, replacedOn: TEST_DATE }]);

const siteFields = fc.record({
  name: text,
  lat: fc.double({ min: 1, max: 90, noNaN: true }),
  wifiSsids: fc.array(text, { maxLength: 3 }),
  clientName: fc.option(text),
  deletedAt: fc.option(fc.nat()),
  rateCents,
  pastRates,
});

const entryFields = fc.record({
  note: fc.option(text),
  hasBreak: fc.boolean(),
  statusFields: fc.oneof(
    fc.record({ status: fc.constantFrom('confirmed', 'unconfirmed') }),
    fc.record({
      status: fc.constantFrom('submitted', 'approved'),
      submissionId: fc.uuid(),
      submittedMinutes: fc.nat(600),
    }),
  ),
});

function buildInvoice(number: string): Invoice {
  const line = { entryId: 'entry', date: TEST_DATE, siteName: 'Maple Remodel', note: null };
  return {
    id: `invoice ${number}`,
    number,
    clientName: 'Northside Builders',
    periodStart: TEST_DATE,
    periodEnd: TEST_DATE,
    currency: 'USD',
    lines: [{ ...line, minutes: 60, rateCents: 3000, otMultiplier: null, amountCents: 3000 }],
    issueDate: TEST_DATE,
    termDays: 14,
    billTo: '',
    taxPercent: 8.875,
    paymentInstructions: '',
    createdAt: 0,
    deletedAt: null,
  };
}

const backups = fc
  .record({
    site: siteFields.map(buildSite),
    entries: fc.array(entryFields, { maxLength: 20 }),
    invoiceNumbers: fc.uniqueArray(text, { maxLength: 3 }),
    settings: fc.record({
      roundingMinutes: fc.constantFrom(...ROUNDING_INCREMENTS),
      businessName: fc.option(text),
      defaultRateCents: rateCents,
      pastDefaultRates: pastRates,
    }),
  })
  .map(({ site, entries, invoiceNumbers, settings }) => {
    const finishedEntries = entries.map(({ hasBreak, statusFields, ...fields }, index) => {
      const date = addDays(TEST_DATE, index - entries.length);
      const breaks = hasBreak ? [buildBreak(`${date} 12:00`, `${date} 12:30`)] : [];
      return buildEntry(`${date} 7:00`, '15:07', {
        ...fields,
        ...statusFields,
        breaks,
        siteId: site.id,
      });
    });
    return buildBackup({
      settings: { ...buildBackup().settings, ...settings },
      sites: [site],
      entries: [...finishedEntries, buildRunningEntry('7:02:41')],
      plannedShifts: [buildPlannedShift(site.id, '2027-01-05 7:00', '15:00')],
      invoices: invoiceNumbers.map(buildInvoice),
    });
  });

async function readSharedBackup(app: TestApp) {
  await shareBackup(app.context);
  return (app.device.sharing.lastItem.get() as { text: string }).text;
}

describe('shareBackup', () => {
  it('writes a file that parses to exactly the restored data', async () => {
    const app = await createTestApp({ time: '18:00' });

    await fc.assert(
      fc.asyncProperty(backups, async (backup) => {
        await restoreBackup(app.context, backup);
        app.device.filePicker.file.set(buildPickedFile(await readSharedBackup(app)));

        expect(await pickBackup(app.context)).toEqual(backup);
      }),
      { seed: 20270108, numRuns: 40 },
    );
  });

  it('writes the same file with and without a token and an entitlement', async () => {
    const app = await createTestApp();
    const anonymousBackup = await readSharedBackup(app);

    await grantPro(app);
    await app.device.tokenStorage.writeToken('session-token');

    expect(await readSharedBackup(app)).toBe(anonymousBackup);
  });
});
