import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Banner, Button, StackPage } from '@/components';
import {
  findRevisedInvoice,
  type InvoiceDetails,
  MAX_INVOICE_NUMBER_LENGTH,
} from '@/domain/documents/invoice';
import { createInvoiceFormSchema, type InvoiceFormValues } from '@/domain/documents/invoiceForm';
import { useDiscardGuard } from '@/hooks/discardGuard';
import { useInvoiceFormValues, useInvoices } from '@/hooks/documents';
import { useSettings } from '@/hooks/settings';
import { describeDuplicateNumber } from '@/locales/invoiceText';
import { useLocalization } from '@/locales/LocalizationContext';
import { describeNumberInputError } from '@/locales/numberInputText';
import type { StackScreenProps } from '@/navigation/routes';

import { InvoiceFields } from './InvoiceFields';

export function InvoiceDetailsScreen({
  navigation,
  route,
}: StackScreenProps<'InvoiceDetails'>): ReactElement {
  const { work } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const { businessName, businessContact } = useSettings();
  const invoices = useInvoices();
  const storedValues = useInvoiceFormValues(work);
  const schema = createInvoiceFormSchema(invoices, work, {
    invalidNumber: t('documents.details.invalidNumber', { maxLength: MAX_INVOICE_NUMBER_LENGTH }),
    describeDuplicate: (invoice) => describeDuplicateNumber(invoice, localization),
    describeTaxError: (error) => describeNumberInputError(error, t),
  });
  const { control, handleSubmit } = useForm<InvoiceFormValues, unknown, InvoiceDetails>({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues: storedValues,
  });
  const values = useWatch({ control });

  // Sharing from the next screen stores the details, so `formState.isDirty` would be outdated.
  const serializeDetails = (input: unknown): string => JSON.stringify(schema.safeParse(input).data);
  useDiscardGuard(serializeDetails(values) !== serializeDetails(storedValues));

  function openPreview(details: InvoiceDetails): void {
    navigation.navigate('ExportPreview', {
      request: { format: 'invoice', invoice: { ...work, ...details } },
    });
  }

  return (
    <StackPage
      title={t('documents.details.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="eye-outline"
          label={t('documents.preview.title')}
          onPress={handleSubmit(openPreview)}
        />
      }
    >
      {!(businessName && businessContact) && (
        <Banner
          tone="warning"
          title={t('documents.details.noBrandingTitle')}
          body={t('documents.details.noBrandingBody')}
          action={{ label: t('common.add'), onPress: () => navigation.navigate('Branding') }}
        />
      )}
      <InvoiceFields
        control={control}
        clientName={work.clientName}
        revisedNumber={findRevisedInvoice(invoices, work)?.number}
      />
    </StackPage>
  );
}
