import type { TimesheetRequest } from '@/domain/documents/documentRequest';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { type EarningsTotals, type PricedEntry, sumEarnings } from '@/domain/earnings';
import { getWorkedMinutes } from '@/domain/entry';
import type { Settings } from '@/domain/settings';
import type { Localization } from '@/locales/localization';
import { sumBy } from '@/utils/collections';
import { html } from '@/utils/html';

import { type Block, renderField, renderLines } from './blocks';
import { renderPagedDocument } from './page';
import { estimateTextHeight } from './pageMetrics';
import { createTimesheetRowGroups, createTimesheetTable } from './timesheetRows';

const SUMMARY_HEIGHT_PX = 78;
const SIGNATURES_HEIGHT_PX = 92;

function renderSummary(
  totals: EarningsTotals,
  earnings: string | null,
  { t }: Localization,
): Block {
  const { minutes, regularMinutes, overtimeMinutes } = totals;
  const fields = [
    renderField('total-hours emphasis', t('documents.pdf.totalHours'), formatDuration(minutes)),
    renderField('decimal-hours', t('documents.pdf.decimalHours'), formatDecimalHours(minutes)),
    renderField('regular-hours', t('documents.pdf.regular'), formatDuration(regularMinutes)),
    renderField('overtime-hours', t('documents.pdf.overtime'), formatDuration(overtimeMinutes)),
    earnings && renderField('earnings', t('pay.earnings.amount'), earnings),
  ];
  return { height: SUMMARY_HEIGHT_PX, markup: html`<dl class="summary">${fields}</dl>` };
}

function renderClosing(footnotes: string, widthPx: number, { t }: Localization): Block {
  return {
    height: SIGNATURES_HEIGHT_PX + estimateTextHeight(footnotes, widthPx),
    markup: html`<div class="muted">${renderLines(footnotes)}</div>
      <div class="signatures">
        <p>${t('documents.pdf.workerSignature')}</p>
        <p>${t('documents.pdf.date')}</p>
        <p>${t('documents.pdf.approverSignature')}</p>
        <p>${t('documents.pdf.date')}</p>
      </div>`,
  };
}

export function renderTimesheet(
  entries: PricedEntry[],
  { range, includesEarnings }: TimesheetRequest,
  settings: Settings,
  localization: Localization,
): string {
  const { t, formatDateRange, formatMoney } = localization;
  const table = createTimesheetTable(localization);
  const totals = sumEarnings(entries);
  const { amountCents, unratedMinutes } = totals;
  const earnings =
    includesEarnings && amountCents !== null ? formatMoney(amountCents, settings.currency) : null;
  const workedMinutes = sumBy(entries, getWorkedMinutes);
  // The rounding rule is not named: a submitted entry keeps the rule under which it was sent.
  const footnotes = [
    entries.some((entry) => entry.minutes !== getWorkedMinutes(entry)) &&
      t('documents.pdf.rounded', { duration: formatDuration(workedMinutes) }),
    earnings !== null &&
      unratedMinutes > 0 &&
      t('documents.pdf.unrated', { duration: formatDuration(unratedMinutes) }),
  ];
  return renderPagedDocument(
    {
      branding: settings,
      title: t('documents.formats.timesheet'),
      subtitle: formatDateRange(range, 'monthDayYear'),
      opening: renderSummary(totals, earnings, localization),
      table,
      rowGroups: createTimesheetRowGroups(entries, localization),
      closing: renderClosing(footnotes.filter(Boolean).join('\n'), table.widthPx, localization),
    },
    localization,
  );
}
