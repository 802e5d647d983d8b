import { useState } from 'react';

import type { DateRange } from '@/domain/dates';
import type {
  CsvRequest,
  DocumentFormat,
  TimesheetRequest,
} from '@/domain/documents/documentRequest';
import { getPayPeriod } from '@/domain/payPeriod';
import { type ClientOption, type InvoiceOptions, useClientOptions } from '@/hooks/documents';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/time';

/** `range` and `clientName` are null until the user overrides their defaults. */
export interface ExportChoices {
  format: DocumentFormat;
  range: DateRange | null;
  clientName: string | null;
  excludedSiteIds: (string | null)[];
  includesNotes: boolean;
  includesEarnings: boolean;
  revisedInvoiceId: string | null;
}

export type UpdateChoices = (changes: Partial<ExportChoices>) => void;

interface ExportChoicesState {
  choices: ExportChoices;
  updateChoices: UpdateChoices;
  clients: ClientOption[];
  range: DateRange;
  /** Null for an invoice. */
  entryRequest: TimesheetRequest | CsvRequest | null;
  /** Null for the other formats, and while no site has a client. */
  invoiceOptions: InvoiceOptions | null;
}

const INITIAL_CHOICES: ExportChoices = {
  format: 'timesheet',
  range: null,
  clientName: null,
  excludedSiteIds: [],
  includesNotes: true,
  // Whoever signs a timesheet is not always meant to know the worker's pay.
  includesEarnings: false,
  revisedInvoiceId: null,
};

export function useExportChoices(initialRange: DateRange | undefined): ExportChoicesState {
  const currentPeriod = getPayPeriod(useSettings(), useToday());
  const baseRange = initialRange ?? currentPeriod;
  const clients = useClientOptions(baseRange);
  // The client is fixed on mount, because editing an entry can reorder `clients`.
  const [choices, setChoices] = useState({
    ...INITIAL_CHOICES,
    clientName: clients[0]?.name ?? null,
  });

  const { format, excludedSiteIds, includesNotes, includesEarnings, revisedInvoiceId } = choices;
  const client =
    format === 'invoice'
      ? (clients.find(({ name }) => name === choices.clientName) ?? clients[0])
      : undefined;
  const range = choices.range ?? client?.defaultRange ?? baseRange;
  const options = { range, excludedSiteIds, includesNotes };
  return {
    choices,
    updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
    clients,
    range,
    entryRequest: format === 'invoice' ? null : { ...options, format, includesEarnings },
    invoiceOptions: client ? { ...options, clientName: client.name, revisedInvoiceId } : null,
  };
}
