import { html } from '@/utils/html';

import { CELL_PADDING_PX, FONT_SIZE_PX, LINE_HEIGHT_PX } from './pageMetrics';

/** The height estimates beside each block's markup depend on these sizes. */
export const BASE_STYLES = html`<style>
  :root {
    --text: #111827;
    --muted: #5b6472;
    --accent: #4338ca;
    --border: #dfe2ec;
    --fill: #f4f5fa;
    --cell-padding: ${CELL_PADDING_PX}px;
    color-scheme: only light;
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: #fff;
    color: var(--text);
    font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
    font-size: ${FONT_SIZE_PX}px;
    line-height: ${LINE_HEIGHT_PX}px;
    font-variant-numeric: tabular-nums;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: 100%;
  }
  h1 {
    color: var(--accent);
    font-size: 26px;
    line-height: 32px;
    letter-spacing: -0.5px;
  }
  h2,
  th,
  .summary dt {
    color: var(--muted);
    font-size: 11px;
    font-weight: 700;
  }
  .muted,
  .note,
  .page-header {
    color: var(--muted);
  }
  .letterhead {
    display: flex;
    justify-content: space-between;
    gap: 24px;
    margin-bottom: 20px;
    padding-bottom: 18px;
    border-bottom: 2px solid var(--accent);
  }
  .business {
    display: flex;
    align-items: flex-start;
    gap: 14px;
  }
  .business img {
    flex: none;
    max-width: 128px;
    max-height: 64px;
  }
  .business-name {
    font-size: 17px;
    line-height: 24px;
    font-weight: 700;
  }
  .title {
    flex: none;
    max-width: 220px;
    text-align: right;
  }
  .title p,
  .client-name {
    font-size: 14px;
    line-height: 20px;
    font-weight: 700;
  }
  .page-header {
    display: flex;
    justify-content: space-between;
    gap: 24px;
    margin-bottom: 12px;
    white-space: nowrap;
  }
  .page-header :first-child {
    overflow: hidden;
    text-overflow: ellipsis;
  }
  .bill-to {
    margin-bottom: 16px;
  }
  .summary {
    display: flex;
    flex-wrap: wrap;
    justify-content: space-between;
    gap: 10px 20px;
    margin-bottom: 14px;
    padding: 12px 16px;
    border-radius: 8px;
    background: var(--fill);
  }
  .summary dd {
    font-size: 14px;
    line-height: 22px;
    font-weight: 700;
  }
  .summary .emphasis dd {
    color: var(--accent);
    font-size: 18px;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th {
    padding: var(--cell-padding);
    border-bottom: 1px solid var(--text);
    text-align: left;
    vertical-align: bottom;
  }
  td {
    padding: 0 var(--cell-padding);
    vertical-align: top;
  }
  tr:first-child td {
    padding-top: var(--cell-padding);
  }
  tr:last-child td {
    padding-bottom: var(--cell-padding);
  }
  tbody {
    border-bottom: 1px solid var(--border);
    break-inside: avoid;
  }
  .numeric {
    text-align: right;
  }
  .subtotal {
    background: var(--fill);
    font-weight: 700;
  }
  .total {
    border-top: 2px solid var(--text);
    border-bottom: 0;
    font-weight: 700;
  }
  tbody:not(.site-total) + .site-total {
    border-top: 2px solid var(--text);
  }
  .closing {
    padding-top: 16px;
    break-inside: avoid;
  }
  .payment {
    display: flex;
    flex-direction: row-reverse;
    justify-content: space-between;
    align-items: flex-start;
    gap: 32px;
  }
  .instructions {
    flex: 1;
    padding: 12px 16px;
    border: 1px solid var(--border);
    border-radius: 8px;
  }
  .amounts {
    flex: none;
    width: 280px;
  }
  .amounts div {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding: 4px var(--cell-padding);
  }
  .amounts .amount-due {
    margin-top: 6px;
    padding-top: 10px;
    border-top: 2px solid var(--text);
    font-size: 16px;
    line-height: 22px;
    font-weight: 700;
  }
  .signatures {
    display: grid;
    grid-template-columns: 5fr 2fr 5fr 2fr;
    gap: 0 16px;
  }
  .signatures p {
    margin-top: 52px;
    padding-top: 4px;
    border-top: 1px solid var(--text);
    color: var(--muted);
  }
</style>`;
