import type { ReactElement } from 'react';

import { Banner, ListGroup, SwitchRow } from '@/components';
import { getBilledRange, type Invoice } from '@/domain/documents/invoice';
import type { InvoiceOptions, InvoicePlan } from '@/hooks/documents';
import { useLocalization } from '@/locales/LocalizationContext';

import type { UpdateChoices } from './useExportChoices';
import { useOpenInvoice } from './useOpenInvoice';

const MAX_LISTED_INVOICES = 3;

interface OverlapWarningProps {
  overlaps: InvoicePlan['overlaps'];
  options: InvoiceOptions;
  onChange: UpdateChoices;
}

function OverlapBanner({ invoices }: { invoices: Invoice[] }): ReactElement | null {
  const { t, formatDateRange } = useLocalization();
  const openInvoice = useOpenInvoice();
  const [newestInvoice] = invoices;
  if (!newestInvoice) return null;

  const sentences = invoices.slice(0, MAX_LISTED_INVOICES).map((invoice) =>
    t('documents.invoice.overlapItem', {
      number: invoice.number,
      dates: formatDateRange(getBilledRange(invoice)),
    }),
  );
  const count = invoices.length - sentences.length;
  if (count > 0) sentences.push(t('documents.invoice.overlapMore', { count }));

  return (
    <Banner
      tone="warning"
      title={t('documents.invoice.overlapTitle')}
      body={sentences.join(' ')}
      action={{
        label: t('documents.invoice.open', { number: newestInvoice.number }),
        onPress: () => openInvoice(newestInvoice),
      }}
    />
  );
}

/** Names the recorded invoices that cover the selection, and offers to replace one of them. */
export function OverlapWarning({
  overlaps,
  options: { range, revisedInvoiceId },
  onChange,
}: OverlapWarningProps): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const isRevised = (invoice: Invoice): boolean => invoice.id === revisedInvoiceId;
  const retainedInvoices = overlaps
    .map(({ invoice }) => invoice)
    .filter((invoice) => !isRevised(invoice));
  const revisableOverlaps = overlaps.filter(
    ({ invoice, isRevisable }, index) =>
      isRevisable && (index < MAX_LISTED_INVOICES || isRevised(invoice)),
  );

  // The range grows to the invoice's own, so that the revision drops none of its entries.
  function reviseInvoice({ id, periodStart, periodEnd }: Invoice): void {
    const start = periodStart < range.start ? periodStart : range.start;
    const end = periodEnd > range.end ? periodEnd : range.end;
    onChange({ revisedInvoiceId: id, range: { start, end } });
  }

  return (
    <>
      <OverlapBanner invoices={retainedInvoices} />
      {revisableOverlaps.length > 0 && (
        <ListGroup>
          {revisableOverlaps.map(({ invoice, minutes }) => (
            <SwitchRow
              key={invoice.id}
              title={t('documents.invoice.replace', { number: invoice.number })}
              subtitle={t(
                isRevised(invoice) ? 'documents.invoice.replaceOn' : 'documents.invoice.replaceOff',
                { duration: formatMinutes(minutes) },
              )}
              value={isRevised(invoice)}
              onValueChange={(isOn) =>
                isOn ? reviseInvoice(invoice) : onChange({ revisedInvoiceId: null })
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
