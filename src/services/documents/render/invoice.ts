import type { Branding } from '@/domain/documents/branding';
import {
  calculateInvoiceTotals,
  getBilledRange,
  getDueDate,
  type InvoiceContent,
  type InvoiceLine,
} from '@/domain/documents/invoice';
import { formatDuration } from '@/domain/duration';
import { describeTerms, formatFactor } from '@/locales/invoiceText';
import type { Localization } from '@/locales/localization';
import { groupBy } from '@/utils/collections';
import { html } from '@/utils/html';

import { type Block, renderField, renderLines, type Table, type TableRow } from './blocks';
import { renderPagedDocument } from './page';
import { estimateTextHeight, getContentSize, getPageLayout } from './pageMetrics';

/** The opening without the bill-to details. */
const OPENING_HEIGHT_PX = 130;
const AMOUNTS_HEIGHT_PX = 160;
/** The payment box without the payment instructions. */
const INSTRUCTIONS_HEIGHT_PX = 92;
const INSTRUCTIONS_WIDTH_PX = 340;

type ColumnKey = 'date' | 'description' | 'quantity' | 'rate' | 'amount';

function createTable({ t, device }: Localization): Table<ColumnKey> {
  return {
    widthPx: getContentSize(getPageLayout(device)).width,
    columns: [
      { key: 'date', label: t('documents.pdf.date'), widthRatio: 0.15 },
      { key: 'description', label: t('documents.pdf.description'), widthRatio: 0.41 },
      { key: 'quantity', label: t('documents.pdf.hours'), widthRatio: 0.08, isNumeric: true },
      { key: 'rate', label: t('documents.pdf.rate'), widthRatio: 0.19, isNumeric: true },
      { key: 'amount', label: t('documents.pdf.amount'), widthRatio: 0.17, isNumeric: true },
    ],
  };
}

// Hours are h:mm, because rounded decimal hours times the rate would not equal the amount.
function createLineRow(
  line: InvoiceLine,
  currency: string,
  localization: Localization,
): TableRow<ColumnKey> {
  const { t, formatDate, formatMoney } = localization;
  const { otMultiplier } = line;
  const rate = formatMoney(line.rateCents, currency);
  const kindLabel = t(otMultiplier === null ? 'documents.pdf.regular' : 'documents.pdf.overtime');
  return {
    kind: 'item',
    note: line.note,
    cells: {
      date: formatDate(line.date, 'monthDayYear'),
      description: `${line.siteName} · ${kindLabel}`,
      quantity: formatDuration(line.minutes),
      rate: otMultiplier === null ? rate : `${rate} × ${formatFactor(otMultiplier, localization)}`,
      amount: formatMoney(line.amountCents, currency),
    },
  };
}

function renderOpening(
  invoice: InvoiceContent,
  widthPx: number,
  localization: Localization,
): Block {
  const { t, formatDate, formatDateRange, formatMoney } = localization;
  const workDates = formatDateRange(getBilledRange(invoice), 'monthDayYear');
  const issueDate = formatDate(invoice.issueDate, 'monthDayYear');
  const dueDate = formatDate(getDueDate(invoice), 'monthDayYear');
  const total = formatMoney(calculateInvoiceTotals(invoice).totalCents, invoice.currency);
  return {
    height: OPENING_HEIGHT_PX + estimateTextHeight(invoice.billTo, widthPx),
    markup: html`<div class="bill-to">
        <h2>${t('documents.pdf.billTo')}</h2>
        <p class="client-name">${invoice.clientName}</p>
        ${renderLines(invoice.billTo)}
      </div>
      <dl class="summary">
        ${renderField('work-dates', t('documents.pdf.workDates'), workDates)}
        ${renderField('issue-date', t('documents.details.issueDate'), issueDate)}
        ${renderField('due-date', t('documents.pdf.dueDate'), dueDate)}
        ${renderField('emphasis', t('documents.pdf.amountDue'), total)}
      </dl>`,
  };
}

function renderClosing(invoice: InvoiceContent, localization: Localization): Block {
  const { t, formatMoney } = localization;
  const { currency, taxPercent, paymentInstructions, number } = invoice;
  const { minutes, overtimeMinutes, subtotalCents, taxCents, totalCents } =
    calculateInvoiceTotals(invoice);
  const taxLabel = t('documents.pdf.tax', { percent: formatFactor(taxPercent ?? 0, localization) });
  const terms = describeTerms(invoice.termDays, t);
  const fields = [
    renderField('total-hours', t('documents.pdf.totalHours'), formatDuration(minutes)),
    overtimeMinutes > 0 &&
      renderField(
        'overtime-hours',
        t('documents.pdf.includedOvertime'),
        formatDuration(overtimeMinutes),
      ),
    renderField('net-amount', t('documents.pdf.subtotal'), formatMoney(subtotalCents, currency)),
    taxPercent !== null && renderField('tax', taxLabel, formatMoney(taxCents, currency)),
    renderField('amount-due', t('documents.pdf.amountDue'), formatMoney(totalCents, currency)),
  ];
  const instructionsHeight = estimateTextHeight(paymentInstructions, INSTRUCTIONS_WIDTH_PX);
  return {
    height: Math.max(AMOUNTS_HEIGHT_PX, INSTRUCTIONS_HEIGHT_PX + instructionsHeight),
    markup: html`<div class="payment">
      <dl class="amounts">${fields}</dl>
      <div class="instructions">
        <h2>${t('documents.pdf.payment')}</h2>
        ${renderLines(paymentInstructions)}
        <p class="muted">${t('documents.pdf.paymentReference', { terms, number })}</p>
      </div>
    </div>`,
  };
}

export function renderInvoice(
  invoice: InvoiceContent,
  branding: Branding,
  localization: Localization,
): string {
  const table = createTable(localization);
  const linesByEntry = [...groupBy(invoice.lines, (line) => line.entryId).values()];
  return renderPagedDocument(
    {
      branding,
      title: localization.t('documents.formats.invoice'),
      subtitle: invoice.number,
      opening: renderOpening(invoice, table.widthPx, localization),
      table,
      rowGroups: linesByEntry.map((lines) =>
        lines.map((line) => createLineRow(line, invoice.currency, localization)),
      ),
      closing: renderClosing(invoice, localization),
    },
    localization,
  );
}
