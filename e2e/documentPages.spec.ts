import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { selectCountedEntries } from '@/domain/countedTime';
import { addDays } from '@/domain/dates';
import { createInvoiceLines } from '@/domain/documents/billedWork';
import { MAX_INVOICE_NUMBER_LENGTH, MAX_INVOICE_TEXT_LENGTH } from '@/domain/documents/invoice';
import { priceEntries, toPayRule } from '@/domain/earnings';
import { MAX_NOTE_LENGTH } from '@/domain/entry';
import type { Language } from '@/domain/locale';
import {
  createDefaultSettings,
  MAX_BUSINESS_CONTACT_LENGTH,
  MAX_BUSINESS_NAME_LENGTH,
  type Settings,
} from '@/domain/settings';
import { MAX_NAME_LENGTH } from '@/domain/site';
import { createLocalization } from '@/locales/localization';
import { renderInvoice } from '@/services/documents/render/invoice';
import { getContentSize, getPageLayout } from '@/services/documents/render/pageMetrics';
import { renderTimesheet } from '@/services/documents/render/timesheet';
import { buildBreak, buildEntry, buildSite, TEST_DATE, US_LOCALE } from '@test/builders';

import { LOGO_PATH } from './documents';

const SETTINGS: Settings = {
  ...createDefaultSettings(US_LOCALE),
  roundingMinutes: 5,
  defaultRateCents: 6250,
  dailyOtHours: 8,
  businessName: 'Rivera Carpentry',
  businessContact: '418 Alder Street, Portland, OR 97204\n(503) 555-0142\nalex@example.com',
  logoUri: `data:image/png;base64,${readFileSync(LOGO_PATH, 'base64')}`,
};
const SITES = [
  'Maple Remodel',
  'Peña, "Lot 4" <b>',
  'Harbor Lofts',
  'Willamette River Water Treatment Plant, East Pump Station 14',
].map((name) => buildSite({ name }));
const NOTES = [
  'Set the ledger board and hangers',
  null,
  null,
  '=2 doors\nHung and trimmed',
  null,
  'REPLACED WATER-DAMAGED SUBFLOOR. '.repeat(12),
];

interface PrintCase {
  entryCount: number;
  language: Language;
  regionCode: string;
  /** Repeated to fill the text fields to their maximum length. */
  fillPattern?: string;
}

const LETTER = { language: 'en', regionCode: 'US' } as const;
const A4 = { language: 'es', regionCode: 'ES' } as const;
const PRINT_CASES: Record<string, PrintCase> = {
  '1 entry on Letter': { ...LETTER, entryCount: 1 },
  '200 entries on Letter': { ...LETTER, entryCount: 200 },
  '1 entry on A4 in Spanish': { ...A4, entryCount: 1 },
  '200 entries on A4 in Spanish': { ...A4, entryCount: 200 },
  'a line break after every letter': { ...LETTER, entryCount: 3, fillPattern: 'W\n' },
  'wide letters without spaces': { ...LETTER, entryCount: 3, fillPattern: 'W' },
  'words of half a line': { ...LETTER, entryCount: 3, fillPattern: `${'W'.repeat(27)} ` },
};

function fillText(pattern: string, length: number) {
  return pattern.repeat(length).slice(0, length);
}

function createEntries(entryCount: number, fillPattern?: string) {
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const date = addDays(TEST_DATE, Math.floor((index * 2) / 3));
    const note = fillPattern ? fillText(fillPattern, MAX_NOTE_LENGTH) : (NOTES[index % 17] ?? null);
    const fields = { siteId: SITES[index % SITES.length]!.id, note };
    const breaks = [buildBreak(`${date} 10:00`, `${date} 10:30`)];
    return index % 3 === 1
      ? buildEntry(`${date} 13:00`, '17:10', fields)
      : buildEntry(`${date} 6:32`, '12:50', { ...fields, breaks });
  });
  const countedEntries = selectCountedEntries(entries, SETTINGS).map((entry) => ({
    ...entry,
    site: fillPattern
      ? buildSite({ name: fillText('W', MAX_NAME_LENGTH) })
      : SITES.find((site) => site.id === entry.siteId)!,
  }));
  return priceEntries(countedEntries, toPayRule(SETTINGS));
}

function renderDocuments({ entryCount, language, regionCode, fillPattern }: PrintCase) {
  const localization = createLocalization(language, { ...US_LOCALE, regionCode });
  const entries = createEntries(entryCount, fillPattern);
  const settings = fillPattern
    ? {
        ...SETTINGS,
        businessName: fillText('W', MAX_BUSINESS_NAME_LENGTH),
        businessContact: fillText(fillPattern, MAX_BUSINESS_CONTACT_LENGTH),
      }
    : SETTINGS;
  const range = { start: TEST_DATE, end: entries.at(-1)!.date };
  const options = { range, excludedSiteIds: [], includesNotes: true, includesEarnings: true };
  const invoice = {
    number: 'INV-0009',
    clientName: 'Northside Builders',
    periodStart: range.start,
    periodEnd: range.end,
    currency: SETTINGS.currency,
    lines: createInvoiceLines(entries, SETTINGS.otMultiplier)!,
    issueDate: range.end,
    termDays: 30,
    billTo: 'Dana Kim, PO 4471\n200 Harbor Way, Portland, OR 97209',
    taxPercent: 8.875,
    paymentInstructions: 'Checks payable to Rivera Carpentry.\nBank transfers to alex@example.com.',
    ...(fillPattern && {
      number: fillText('W', MAX_INVOICE_NUMBER_LENGTH),
      clientName: fillText('W', MAX_NAME_LENGTH),
      billTo: fillText(fillPattern, MAX_INVOICE_TEXT_LENGTH),
      paymentInstructions: fillText(fillPattern, MAX_INVOICE_TEXT_LENGTH),
    }),
  };
  return {
    timesheet: renderTimesheet(
      entries,
      { ...options, format: 'timesheet' },
      settings,
      localization,
    ),
    invoice: renderInvoice(invoice, settings, localization),
  };
}

for (const [name, printCase] of Object.entries(PRINT_CASES)) {
  test(`no page overflows with ${name}`, async ({ page }, testInfo) => {
    const maxHeight = getContentSize(getPageLayout(printCase)).height;
    await page.emulateMedia({ media: 'print' });

    for (const [format, html] of Object.entries(renderDocuments(printCase))) {
      await page.setContent(html);
      const path = testInfo.outputPath(`${format}.pdf`);
      const pdf = await page.pdf({ path, preferCSSPageSize: true });
      const pageHeights = await page
        .locator('.page')
        .evaluateAll((pages) => pages.map((element) => element.clientHeight));

      expect(Math.max(...pageHeights)).toBeLessThanOrEqual(maxHeight);
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pageHeights.length);
    }
  });
}
