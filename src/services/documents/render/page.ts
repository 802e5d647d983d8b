import type { Branding } from '@/domain/documents/branding';
import type { Language } from '@/domain/locale';
import type { Localization } from '@/locales/localization';
import { html, type Html } from '@/utils/html';

import {
  type Block,
  joinBlocks,
  renderLetterhead,
  renderTableHead,
  renderTableRow,
  type Table,
  type TableRow,
} from './blocks';
import { getContentSize, getPageLayout } from './pageMetrics';
import { paginateRows } from './pagination';
import { PREVIEW_STYLES } from './previewStyles';
import { BASE_STYLES } from './styles';

/** Allows for labels of two lines. */
const TABLE_HEAD_HEIGHT_PX = 45;
const PAGE_HEADER_HEIGHT_PX = 28;
const MAX_GROUP_HEIGHT_PX = 240;

interface HtmlDocument {
  language: Language;
  title: string;
  styles: Html;
  body: Html | Html[];
}

export interface PagedDocument {
  branding: Branding;
  title: string;
  subtitle: string;
  opening: Block;
  table: Table<string>;
  /** Each group stays on one page, unless it is taller than `MAX_GROUP_HEIGHT_PX`. */
  rowGroups: TableRow<string>[][];
  closing: Block;
}

export function renderHtmlDocument({ language, title, styles, body }: HtmlDocument): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${BASE_STYLES} ${styles}
      </head>
      <body>
        ${body}
      </body>
    </html>`.toString();
}

/**
 * Renders one table per page. WebKit neither repeats a table's header nor keeps its rows whole
 * when it prints, so the page breaks are calculated here.
 */
export function renderPagedDocument(
  { branding, title, subtitle, opening, table, rowGroups, closing }: PagedDocument,
  { t, language, device }: Localization,
): string {
  const layout = getPageLayout(device);
  const { width, height } = getContentSize(layout);
  const firstHeader = joinBlocks([renderLetterhead(branding, title, subtitle), opening]);
  const fullTitle = [title, subtitle, branding.businessName].filter(Boolean).join(' · ');
  const rows = rowGroups.flatMap((group) => {
    const blocks = group.map((row) => renderTableRow(table, row));
    const joinedBlock = joinBlocks(blocks);
    return joinedBlock.height > MAX_GROUP_HEIGHT_PX ? blocks : [joinedBlock];
  });
  const pages = paginateRows(rows, {
    firstPage: height - firstHeader.height - TABLE_HEAD_HEIGHT_PX,
    laterPage: height - PAGE_HEADER_HEIGHT_PX - TABLE_HEAD_HEIGHT_PX,
    closing: closing.height,
  });

  function renderPage(pageRows: Block[], index: number): Html {
    const pageLabel = t('documents.pdf.page', { page: index + 1, pageCount: pages.length });
    const header =
      index === 0
        ? firstHeader.markup
        : html`<div class="page-header">
            <p>${fullTitle}</p>
            <p>${pageLabel}</p>
          </div>`;
    const pageTable =
      pageRows.length > 0 &&
      html`<table>
        ${renderTableHead(table)} ${pageRows.map((row) => row.markup)}
      </table>`;
    return html`<div class="page">
      ${header} ${pageTable}
      ${index === pages.length - 1 && html`<div class="closing">${closing.markup}</div>`}
    </div>`;
  }

  const styles = html`<style>
      @page {
        size: ${layout.width}pt ${layout.height}pt;
        margin: ${layout.margin}pt;
      }
      @media print {
        body {
          width: ${width}px;
        }
        .page + .page {
          break-before: page;
        }
      }
    </style>
    ${PREVIEW_STYLES}`;
  return renderHtmlDocument({ language, title: fullTitle, styles, body: pages.map(renderPage) });
}
