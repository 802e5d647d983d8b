import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, ListGroup, SwitchRow } from '@/components';
import { getBilledRange } from '@/domain/documents/invoice';
import type { InvoicePlan } from '@/hooks/documents';
import { useLocalization } from '@/locales/LocalizationContext';

import type { UpdateChoices } from './useExportChoices';

const MAX_LISTED_INVOICES = 3;

interface OverlapWarningProps {
  plan: InvoicePlan;
  includesInvoicedEntries: boolean;
  onChange: UpdateChoices;
}

export function OverlapWarning({
  plan: { overlappingInvoices, invoicedMinutes },
  includesInvoicedEntries,
  onChange,
}: OverlapWarningProps): ReactElement | null {
  const { t, formatDateRange, formatMinutes } = useLocalization();
  const navigation = useNavigation();
  const [invoice] = overlappingInvoices;
  if (!invoice) return null;

  const sentences = overlappingInvoices.slice(0, MAX_LISTED_INVOICES).map((item) =>
    t('documents.invoice.overlapItem', {
      number: item.number,
      dates: formatDateRange(getBilledRange(item)),
    }),
  );
  const unlistedCount = overlappingInvoices.length - sentences.length;
  if (unlistedCount > 0)
    sentences.push(t('documents.invoice.overlapMore', { count: unlistedCount }));

  return (
    <>
      <Banner
        tone="warning"
        title={t('documents.invoice.overlapTitle')}
        body={sentences.join(' ')}
        action={{
          label: t('documents.invoice.open', { number: invoice.number }),
          onPress: () =>
            navigation.navigate('ExportPreview', {
              request: { format: 'invoice', invoice },
              invoiceId: invoice.id,
            }),
        }}
      />
      {invoicedMinutes > 0 && (
        <ListGroup>
          <SwitchRow
            title={t('documents.invoice.billAgain')}
            subtitle={t(
              includesInvoicedEntries
                ? 'documents.invoice.billAgainOn'
                : 'documents.invoice.billAgainOff',
              { duration: formatMinutes(invoicedMinutes) },
            )}
            value={includesInvoicedEntries}
            onValueChange={(value) => onChange({ includesInvoicedEntries: value })}
          />
        </ListGroup>
      )}
    </>
  );
}
