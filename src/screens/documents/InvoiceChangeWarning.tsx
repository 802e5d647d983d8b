import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { getBilledRange } from '@/domain/documents/invoice';
import type { InvoiceChange } from '@/domain/documents/invoiceChange';
import { useLocalization } from '@/locales/LocalizationContext';

import type { UpdateChoices } from './useExportChoices';
import { useOpenInvoice } from './useOpenInvoice';

interface InvoiceChangeWarningProps {
  change: InvoiceChange;
  onChange: UpdateChoices;
}

/** Offers a revision or, when none of the invoice's entries remain, opens it for removal. */
export function InvoiceChangeWarning({
  change: { invoice, billedMinutes, currentMinutes, excludedSiteIds },
  onChange,
}: InvoiceChangeWarningProps): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const openInvoice = useOpenInvoice();
  const { id, number } = invoice;
  const reviseAction = {
    label: t('documents.invoice.correct'),
    onPress: () =>
      onChange({ range: getBilledRange(invoice), excludedSiteIds, revisedInvoiceId: id }),
  };
  const openAction = {
    label: t('documents.invoice.open', { number }),
    onPress: () => openInvoice(invoice),
  };
  return (
    <Banner
      tone="warning"
      title={t('documents.invoice.changedTitle', { number })}
      body={t('documents.invoice.changedBody', {
        billed: formatMinutes(billedMinutes),
        current: formatMinutes(currentMinutes),
      })}
      action={currentMinutes > 0 ? reviseAction : openAction}
    />
  );
}
