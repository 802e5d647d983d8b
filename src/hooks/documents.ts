import type { DateRange } from '@/domain/dates';
import type { DocumentRequest, ExportOptions } from '@/domain/documents/documentRequest';
import type { BilledWork, Invoice } from '@/domain/documents/invoice';
import type { InvoiceFormValues } from '@/domain/documents/invoiceForm';
import {
  type DocumentPreview,
  previewDocument,
  shareDocument,
} from '@/services/documents/documents';
import {
  type ExportSummary,
  getExportSummary,
  type UncountedTime,
} from '@/services/documents/exportSummary';
import {
  type ClientOption,
  getInvoicePlan,
  type InvoiceOptions,
  type InvoicePlan,
  listClientOptions,
} from '@/services/documents/invoicePlan';
import { deleteInvoice, getInvoiceFormValues, listInvoices } from '@/services/documents/invoices';
import { pickLogo } from '@/services/documents/logo';

import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';

export type { ClientOption, InvoiceOptions, InvoicePlan, UncountedTime };

export function useExportSummary(options: ExportOptions): ExportSummary {
  return useLocalQuery(['exportSummary', options], (context) => getExportSummary(context, options));
}

export function useClientOptions(range: DateRange): ClientOption[] {
  return useLocalQuery(['clientOptions', range], (context) => listClientOptions(context, range));
}

export function useInvoicePlan(options: InvoiceOptions): InvoicePlan {
  return useLocalQuery(['invoicePlan', options], (context) => getInvoicePlan(context, options));
}

export function useInvoices(): Invoice[] {
  return useLocalQuery(['invoices'], listInvoices);
}

export function useInvoiceFormValues(work: BilledWork): InvoiceFormValues {
  return useLocalQuery(['invoiceFormValues', work], (context) =>
    getInvoiceFormValues(context, work),
  );
}

export function useDocumentPreview(request: DocumentRequest): DocumentPreview {
  return useLocalQuery(['documentPreview', request], (context) =>
    previewDocument(context, request),
  );
}

export function useShareDocument(): ServiceMutation<DocumentRequest> {
  return useServiceMutation(shareDocument);
}

export function useDeleteInvoice(): ServiceMutation<string> {
  return useServiceMutation(deleteInvoice);
}

export function usePickLogo(): ServiceMutation<void, string | null> {
  return useServiceMutation(pickLogo, { showsErrorInline: true });
}
