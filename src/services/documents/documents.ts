import {
  applyExportOptions,
  type CsvRequest,
  type DocumentRequest,
  type ExportOptions,
  includesAmounts,
  type InvoiceRequest,
  type TimesheetRequest,
} from '@/domain/documents/documentRequest';
import { calculateInvoiceTotals } from '@/domain/documents/invoice';
import { type PricedEntry, sumEarnings } from '@/domain/earnings';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import { assertPro } from '../billing/entitlement';
import type { AppContext } from '../context';
import { getLocalization } from '../localization';
import { recordInvoice } from './invoices';
import { listPricedEntries } from '../pay/pricedEntries';
import { renderCsv, renderCsvPreview } from './render/csv';
import { renderInvoice } from './render/invoice';
import { getPageLayout } from './render/pageMetrics';
import { renderTimesheet } from './render/timesheet';

/** Keeps a name of several parts under the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_PART_LENGTH = 32;
/** Matches spaces, ASCII punctuation and emoji, and keeps accented and non-Latin letters. */
const FILE_NAME_SEPARATOR_PATTERN = /[^a-z\d\u00C0-\uD7FF]+/gi;

export interface DocumentPreview {
  fileName: string;
  /** For a PDF, the markup that is printed. */
  html: string;
  minutes: number;
  /** Null when the document states no amount. */
  amount: { cents: number; currency: string } | null;
}

export class ShareFailedError extends AppError {
  constructor(cause: unknown) {
    super(`Writing or sharing the document failed: ${String(cause)}`, { cause });
  }

  getUserMessage({ t }: Localization): string {
    return t('documents.preview.shareFailed');
  }
}

function formatFileName(parts: (string | null)[], extension: string): string {
  const safeParts = parts.map((part) =>
    (part ?? '')
      .normalize()
      .replace(FILE_NAME_SEPARATOR_PATTERN, '-')
      .slice(0, MAX_FILE_NAME_PART_LENGTH)
      .replace(/^-|-$/g, ''),
  );
  return `${safeParts.filter(Boolean).join('_')}.${extension}`;
}

function getFileName(context: AppContext, request: DocumentRequest): string {
  const title = getLocalization(context).t(`documents.fileNames.${request.format}`);
  const parts =
    request.format === 'invoice'
      ? [request.invoice.number, request.invoice.clientName]
      : [context.settings.get().businessName, request.range.start, request.range.end];
  return formatFileName([title, ...parts], request.format === 'csv' ? 'csv' : 'pdf');
}

function listExportedEntries(context: AppContext, options: ExportOptions): PricedEntry[] {
  return applyExportOptions(listPricedEntries(context, options.range), options);
}

function previewInvoice(context: AppContext, request: InvoiceRequest): DocumentPreview {
  const { invoice } = request;
  const { minutes, totalCents } = calculateInvoiceTotals(invoice);
  return {
    fileName: getFileName(context, request),
    html: renderInvoice(invoice, context.settings.get(), getLocalization(context)),
    minutes,
    amount: { cents: totalCents, currency: invoice.currency },
  };
}

function previewEntries(
  context: AppContext,
  request: TimesheetRequest | CsvRequest,
): DocumentPreview {
  const settings = context.settings.get();
  const { currency } = settings;
  const fileName = getFileName(context, request);
  const entries = listExportedEntries(context, request);
  const { minutes, amountCents } = sumEarnings(entries);
  return {
    fileName,
    html:
      request.format === 'csv'
        ? renderCsvPreview(entries, currency, fileName)
        : renderTimesheet(entries, request, settings, getLocalization(context)),
    minutes,
    amount:
      includesAmounts(request) && amountCents !== null ? { cents: amountCents, currency } : null,
  };
}

/** Renders a document without recording anything. */
export function previewDocument(context: AppContext, request: DocumentRequest): DocumentPreview {
  return request.format === 'invoice'
    ? previewInvoice(context, request)
    : previewEntries(context, request);
}

function openShareSheet(context: AppContext, request: DocumentRequest): Promise<void> {
  if (request.format === 'csv') {
    return context.sharing.shareTextFile({
      fileName: getFileName(context, request),
      mimeType: 'text/csv',
      text: renderCsv(listExportedEntries(context, request), context.settings.get().currency),
    });
  }
  const { fileName, html } = previewDocument(context, request);
  return context.sharing.sharePdf({
    fileName,
    html,
    page: getPageLayout(context.getDeviceLocale()),
  });
}

/**
 * Opens the share sheet. An invoice is recorded first, because the process can be terminated while
 * another app sends the file.
 *
 * @throws ProRequiredError, DuplicateInvoiceNumberError, StorageWriteError or ShareFailedError
 */
export async function shareDocument(context: AppContext, request: DocumentRequest): Promise<void> {
  assertPro(context);
  const revertRecord =
    request.format === 'invoice' ? recordInvoice(context, request.invoice) : null;
  try {
    await openShareSheet(context, request);
  } catch (error) {
    revertRecord?.();
    throw new ShareFailedError(error);
  }
}
