import type { Branding } from '@/domain/documents/branding';
import { sumBy } from '@/utils/collections';
import { html, type Html } from '@/utils/html';

import { CELL_PADDING_PX, estimateTextHeight, splitLines } from './pageMetrics';

const LOGO_HEIGHT_PX = 64;
/** The width that remains beside the widest logo and the title. */
const BUSINESS_WIDTH_PX = 300;
const BUSINESS_NAME_SCALE = 1.5;
const LETTERHEAD_SPACING_PX = 40;
const ROW_SPACING_PX = 2 * CELL_PADDING_PX + 1;

/** Markup with its estimated printed height in CSS pixels. */
export interface Block {
  markup: Html;
  height: number;
}

export interface Column<Key extends string> {
  /** Also the class name of the column's cells. */
  key: Key;
  label: string;
  /** The fraction of the table's width. */
  widthRatio: number;
  isNumeric?: boolean;
}

export interface Table<Key extends string> {
  columns: Column<Key>[];
  widthPx: number;
}

export interface TableRow<Key extends string> {
  kind: 'item' | 'subtotal' | 'site-total' | 'total';
  cells: Partial<Record<Key, string>>;
  /** Printed below the cells, from the second column on. */
  note?: string | null;
}

export function renderLines(text: string | null): Html[] {
  return splitLines(text).map((line) => html`<p>${line}</p>`);
}

/** Joins `blocks` into one that is not split across pages. */
export function joinBlocks(blocks: Block[]): Block {
  return {
    markup: html`${blocks.map((block) => block.markup)}`,
    height: sumBy(blocks, (block) => block.height),
  };
}

/** Renders one term of a `dl`. `name` is its class name. */
export function renderField(name: string, label: string, value: string): Html {
  return html`<div class="${name}">
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}

export function renderLetterhead(branding: Branding, title: string, subtitle: string): Block {
  const { logoUri, businessName, businessContact } = branding;
  const textHeight =
    BUSINESS_NAME_SCALE *
      estimateTextHeight(businessName, BUSINESS_WIDTH_PX / BUSINESS_NAME_SCALE) +
    estimateTextHeight(businessContact, BUSINESS_WIDTH_PX);
  return {
    height: Math.max(LOGO_HEIGHT_PX, textHeight) + LETTERHEAD_SPACING_PX,
    markup: html`<div class="letterhead">
      <div class="business">
        ${logoUri && html`<img src="${logoUri}" alt="" />`}
        <div>
          ${businessName && html`<p class="business-name">${businessName}</p>`}
          <div class="muted">${renderLines(businessContact)}</div>
        </div>
      </div>
      <div class="title">
        <h1>${title}</h1>
        <p>${subtitle}</p>
      </div>
    </div>`,
  };
}

export function renderTableHead({ columns }: Table<string>): Html {
  const cells = columns.map(
    ({ label, widthRatio, isNumeric }) =>
      html`<th
        scope="col"
        class="${isNumeric ? 'numeric' : ''}"
        style="width: ${(widthRatio * 100).toFixed(1)}%"
      >
        ${label}
      </th>`,
  );
  return html`<thead>
    <tr>
      ${cells}
    </tr>
  </thead>`;
}

function renderCell({ key, label, isNumeric }: Column<string>, text = ''): Html {
  const classNames = [key, isNumeric && 'numeric', text === '' && 'empty'].filter(Boolean);
  return html`<td class="${classNames.join(' ')}" data-label="${label}">${text}</td>`;
}

export function renderTableRow<Key extends string>(
  { columns, widthPx }: Table<Key>,
  { kind, cells, note = null }: TableRow<Key>,
): Block {
  const getTextWidth = (widthRatio: number): number => widthPx * widthRatio - 2 * CELL_PADDING_PX;
  const cellHeights = columns.map(({ key, widthRatio }) =>
    estimateTextHeight(cells[key] ?? null, getTextWidth(widthRatio)),
  );
  const noteHeight = estimateTextHeight(note, getTextWidth(1 - (columns[0]?.widthRatio ?? 0)));
  const noteRow =
    noteHeight > 0 &&
    html`<tr>
      <td class="empty"></td>
      <td class="note" colspan="${columns.length - 1}">${renderLines(note)}</td>
    </tr>`;
  return {
    height: Math.max(...cellHeights) + noteHeight + ROW_SPACING_PX,
    markup: html`<tbody class="${kind}">
      <tr>
        ${columns.map((column) => renderCell(column, cells[column.key]))}
      </tr>
      ${noteRow}
    </tbody>`,
  };
}
