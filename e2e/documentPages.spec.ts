import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { selectCountedEntries } from '@/domain/countedTime';
import { addDays } from '@/domain/dates';
import { createInvoiceLines } from '@/domain/documents/billedWork';
import { priceEntries, toPayRule } from '@/domain/earnings';
import type { Language } from '@/domain/locale';
import { createDefaultSettings, type Settings } from '@/domain/settings';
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

function createEntries(entryCount: number) {
  const entries = Array.from({ length: entryCount }, (_, index) => {
    const date = addDays(TEST_DATE, Math.floor((index * 2) / 3));
    const fields = { siteId: SITES[index % SITES.length]!.id, note: NOTES[index % 17] ?? null };
    const breaks = [buildBreak(`${date} 10:00`, `${date} 10:30`)];
    return index % 3 === 1
      ? buildEntry(`${date} 13:00`, '17:10', fields)
      : buildEntry(`${date} 6:32`, '12:50', { ...fields, breaks });
  });
  const countedEntries = selectCountedEntries(entries, SETTINGS).map((entry) => ({
    ...entry,
    site: SITES.find((site) => site.id === entry.siteId)!,
  }));
  return priceEntries(countedEntries, toPayRule(SETTINGS));
}

function renderDocuments(entryCount: number, language: Language, regionCode: string) {
  const localization = createLocalization(language, { ...US_LOCALE, regionCode });
  const entries = createEntries(entryCount);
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
  };
  return {
    timesheet: renderTimesheet(
      entries,
      { ...options, format: 'timesheet' },
      SETTINGS,
      localization,
    ),
    invoice: renderInvoice(invoice, SETTINGS, localization),
  };
}

for (const [language, regionCode] of [
  ['en', 'US'],
  ['es', 'ES'],
] as const) {
  for (const entryCount of [1, 200]) {
    test(`no page overflows with ${entryCount} entries in ${language}-${regionCode}`, async ({
      page,
    }, testInfo) => {
      const maxHeight = getContentSize(getPageLayout({ regionCode })).height;
      await page.emulateMedia({ media: 'print' });

      for (const [format, html] of Object.entries(
        renderDocuments(entryCount, language, regionCode),
      )) {
        await page.setContent(html);
        const path = testInfo.outputPath(`${format}-${language}-${entryCount}.pdf`);
        const pdf = await page.pdf({ path, preferCSSPageSize: true });
        const pageHeights = await page
          .locator('.page')
          .evaluateAll((pages) => pages.map((element) => element.clientHeight));

        expect(Math.max(...pageHeights)).toBeLessThanOrEqual(maxHeight);
        expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(pageHeights.length);
      }
    });
  }
}
