import type { DateRange } from '../dates';
import type { InvoiceContent } from './invoice';

export const DOCUMENT_FORMATS = ['timesheet', 'invoice', 'csv'] as const;
export type DocumentFormat = (typeof DOCUMENT_FORMATS)[number];

export const MAX_EXPORT_DAYS = 366;

export interface ExportOptions {
  range: DateRange;
  /** Null stands for the entries without a site. */
  excludedSiteIds: (string | null)[];
  includesNotes: boolean;
}

export interface TimesheetRequest extends ExportOptions {
  format: 'timesheet';
  includesEarnings: boolean;
}

export interface CsvRequest extends ExportOptions {
  format: 'csv';
}

export interface InvoiceRequest {
  format: 'invoice';
  invoice: InvoiceContent;
}

export type DocumentRequest = TimesheetRequest | CsvRequest | InvoiceRequest;

/** Removes the entries at excluded sites, and the notes unless `includesNotes`. */
export function applyExportOptions<Entry extends { siteId: string | null; note: string | null }>(
  entries: Entry[],
  { excludedSiteIds, includesNotes }: ExportOptions,
): Entry[] {
  const excludedIds = new Set(excludedSiteIds);
  return entries
    .filter((entry) => !excludedIds.has(entry.siteId))
    .map((entry) => (includesNotes ? entry : { ...entry, note: null }));
}

export function includesAmounts(request: TimesheetRequest | CsvRequest): boolean {
  return request.format === 'csv' || request.includesEarnings;
}
