import { html } from '@/utils/html';

/** The preview is one continuous page. At a phone's width, each table row becomes a stack. */
export const PREVIEW_STYLES = html`<style>
  @media screen {
    body {
      padding: 16px;
    }
    .page-header {
      display: none;
    }
  }
  @media screen and (max-width: 640px) {
    body {
      font-size: 14px;
      line-height: 20px;
    }
    h2,
    .summary dt {
      font-size: 12px;
    }
    .letterhead {
      flex-direction: column-reverse;
      gap: 12px;
    }
    .business img {
      max-width: 72px;
    }
    .title {
      max-width: none;
      text-align: left;
    }
    .summary {
      display: grid;
      grid-template-columns: 1fr 1fr;
      column-gap: 12px;
      padding: 12px;
    }
    table,
    tbody {
      display: block;
    }
    thead,
    .empty,
    .subtotal .date {
      display: none;
    }
    tbody {
      padding: 10px var(--cell-padding);
    }
    tr {
      display: grid;
      grid-template-columns: 1fr auto;
      column-gap: 12px;
    }
    tbody tr td {
      --cell-padding: 0;
      grid-column: 1;
    }
    td.numeric {
      text-align: left;
    }
    td.date {
      font-weight: 700;
    }
    td.times,
    td.break,
    td.overtime,
    td.quantity,
    td.rate,
    td.decimal {
      color: var(--muted);
    }
    td.break::before,
    td.overtime::before,
    td.quantity::before,
    td.rate::before {
      content: attr(data-label) ': ';
    }
    td.hours,
    td.amount {
      grid-area: 1 / 2;
      font-weight: 700;
      text-align: right;
    }
    td.decimal {
      grid-area: 2 / 2;
      text-align: right;
    }
    .payment {
      flex-direction: column;
      align-items: stretch;
      gap: 16px;
    }
    .amounts {
      width: auto;
    }
    .signatures {
      grid-template-columns: 5fr 2fr;
    }
  }
</style>`;
