import { toWallTime, type ZonedTime } from '@/domain/dates';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import type { PricedEntry } from '@/domain/earnings';
import { getEndTime, getStartTime, getUnpaidBreakMinutes, getWorkedMinutes } from '@/domain/entry';
import { formatMoneyInput } from '@/domain/numberInput';
import { type CsvCell, formatCsv } from '@/utils/csv';
import { html } from '@/utils/html';

import { renderHtmlDocument } from './page';

/** `2027-01-04 07:00`. Spreadsheets read this as a time, but not with a UTC offset appended. */
function formatDateTime(time: ZonedTime): string {
  const { date, minuteOfDay } = toWallTime(time);
  return `${date} ${formatDuration(minuteOfDay).padStart(5, '0')}`;
}

/** Headers and values are the same in every locale, so that an import mapping keeps working. */
const COLUMNS: Record<string, (entry: PricedEntry, currency: string) => CsvCell> = {
  Date: (entry) => entry.date,
  Client: (entry) => entry.site?.clientName ?? null,
  Site: (entry) => entry.site?.name ?? null,
  Start: (entry) => formatDateTime(getStartTime(entry)),
  End: (entry) => formatDateTime(getEndTime(entry)),
  'Unpaid break minutes': getUnpaidBreakMinutes,
  'Worked minutes': getWorkedMinutes,
  'Rounded minutes': (entry) => entry.minutes,
  'Decimal hours': (entry) => formatDecimalHours(entry.minutes),
  'Overtime minutes': (entry) => entry.overtimeMinutes,
  Rate: ({ pay }, currency) => pay && formatMoneyInput(pay.rateCents, currency),
  Amount: ({ pay }, currency) => pay && formatMoneyInput(pay.amountCents, currency),
  Currency: ({ pay }, currency) => pay && currency,
  Status: (entry) => entry.status,
  Note: (entry) => entry.note,
};

const HEADERS = Object.keys(COLUMNS);

const GRID_STYLES = html`<style>
  table {
    width: max-content;
    table-layout: auto;
    font-size: 13px;
    line-height: 18px;
  }
  th,
  td {
    --cell-padding: 10px;
    max-width: 280px;
    border: 1px solid var(--border);
  }
  th {
    position: sticky;
    top: 0;
    background: var(--fill);
    font-size: 12px;
  }
</style>`;

function createRows(entries: PricedEntry[], currency: string): CsvCell[][] {
  const cellGetters = Object.values(COLUMNS);
  return entries.map((entry) => cellGetters.map((getCell) => getCell(entry, currency)));
}

export function renderCsv(entries: PricedEntry[], currency: string): string {
  return formatCsv(HEADERS, createRows(entries, currency));
}

/** Renders the cells of the CSV file as an HTML grid. */
export function renderCsvPreview(entries: PricedEntry[], currency: string, title: string): string {
  const rows = createRows(entries, currency).map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  const body = html`<table>
    <thead>
      <tr>
        ${HEADERS.map((header) => html`<th scope="col">${header}</th>`)}
      </tr>
    </thead>
    ${rows.map(
      (row) =>
        html`<tbody>
          ${row}
        </tbody>`,
    )}
  </table>`;
  return renderHtmlDocument({ language: 'en', title, styles: GRID_STYLES, body });
}
