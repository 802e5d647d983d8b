import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Card, DateSheet, FormTextField, ListGroup, ListRow, OptionRow, Text } from '@/components';
import {
  getDueDate,
  type InvoiceDetails,
  MAX_INVOICE_NUMBER_LENGTH,
  MAX_INVOICE_TEXT_LENGTH,
} from '@/domain/documents/invoice';
import { type InvoiceFormValues, TERM_DAY_OPTIONS } from '@/domain/documents/invoiceForm';
import { MAX_NUMBER_INPUT_LENGTH } from '@/domain/numberInput';
import { useToday } from '@/hooks/time';
import { describeTerms } from '@/locales/invoiceText';
import { useLocalization } from '@/locales/LocalizationContext';

type InvoiceControl = Control<InvoiceFormValues, unknown, InvoiceDetails>;

interface InvoiceFieldsProps {
  control: InvoiceControl;
  clientName: string;
  /** The number of the recorded invoice that sharing would replace. */
  revisedNumber: string | undefined;
}

function InvoiceDateRows({ control }: { control: InvoiceControl }): ReactElement {
  const { t, formatDate } = useLocalization();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { value: issueDate, onChange: setIssueDate } = useController({
    control,
    name: 'issueDate',
  }).field;
  const { value: termDays, onChange: setTermDays } = useController({
    control,
    name: 'termDays',
  }).field;
  const formatDueDate = (dayCount: number): string =>
    formatDate(getDueDate({ issueDate, termDays: dayCount }), 'monthDayYear');
  return (
    <>
      <ListGroup>
        <ListRow
          title={t('documents.details.issueDate')}
          value={formatDate(issueDate, 'monthDayYear')}
          onPress={() => setIsOpen(true)}
        />
        <OptionRow
          title={t('documents.pdf.dueDate')}
          subtitle={describeTerms(termDays, t)}
          options={TERM_DAY_OPTIONS.map((value) => ({
            value,
            label: formatDueDate(value),
            subtitle: describeTerms(value, t),
          }))}
          value={termDays}
          onSelect={setTermDays}
        />
      </ListGroup>
      <DateSheet
        visible={isOpen}
        title={t('documents.details.issueDate')}
        today={today}
        value={issueDate}
        onSelect={setIssueDate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function InvoiceFields({
  control,
  clientName,
  revisedNumber,
}: InvoiceFieldsProps): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="number"
          label={t('documents.details.number')}
          hint={revisedNumber && t('documents.details.revision', { number: revisedNumber })}
          maxLength={MAX_INVOICE_NUMBER_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
      <InvoiceDateRows control={control} />
      <Card gap="lg">
        <FormTextField
          multiline
          control={control}
          name="billTo"
          label={t('documents.details.billTo')}
          hint={t('documents.details.billToHint', { client: clientName })}
          placeholder={t('documents.details.billToPlaceholder')}
          maxLength={MAX_INVOICE_TEXT_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="taxPercent"
          label={t('documents.details.tax')}
          suffix="%"
          inputMode="decimal"
          maxLength={MAX_NUMBER_INPUT_LENGTH}
        />
        <FormTextField
          multiline
          control={control}
          name="paymentInstructions"
          label={t('documents.details.instructions')}
          placeholder={t('documents.details.instructionsPlaceholder')}
          maxLength={MAX_INVOICE_TEXT_LENGTH}
        />
      </Card>
      <Text variant="caption" tone="secondary" align="center">
        {t('documents.details.remembered')}
      </Text>
    </>
  );
}
