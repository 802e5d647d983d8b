import type { ReactElement } from 'react';

import {
  ListGroup,
  ListRow,
  OptionRow,
  SegmentedControl,
  Stack,
  StackPage,
  SwitchRow,
  Text,
} from '@/components';
import { DOCUMENT_FORMATS } from '@/domain/documents/documentRequest';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { DateRangeRow } from './DateRangeRow';
import { EntryExportFooter, EntryExportSelection } from './EntryExport';
import { InvoiceFooter, InvoiceSelection } from './InvoiceSelection';
import { NoClientsState } from './NoClientsState';
import { useExportChoices } from './useExportChoices';

export function ExportScreen({ navigation, route }: StackScreenProps<'Export'>): ReactElement {
  const { t } = useLocalization();
  const { businessName } = useSettings();
  const { choices, updateChoices, clients, range, entryRequest, invoiceOptions } = useExportChoices(
    route.params?.range,
  );
  const { format } = choices;
  const hasOptions = entryRequest !== null || invoiceOptions !== null;
  const footer = entryRequest ? (
    <EntryExportFooter request={entryRequest} />
  ) : (
    invoiceOptions && <InvoiceFooter options={invoiceOptions} />
  );

  return (
    <StackPage title={t('documents.title')} onBack={navigation.goBack} footer={footer}>
      <Stack gap="sm">
        <SegmentedControl
          label={t('documents.options.format')}
          options={DOCUMENT_FORMATS.map((value) => ({
            value,
            label: t(`documents.formats.${value}`),
          }))}
          value={format}
          onChange={(value) => updateChoices({ format: value })}
        />
        <Text variant="caption" tone="secondary" align="center">
          {t(`documents.formatHints.${format}`)}
        </Text>
      </Stack>
      {hasOptions ? (
        <ListGroup>
          {invoiceOptions && (
            <OptionRow
              icon="briefcase"
              title={t('documents.options.client')}
              options={clients.map(({ name }) => ({ value: name, label: name }))}
              value={invoiceOptions.clientName}
              onSelect={(clientName) =>
                updateChoices({ clientName, range: null, revisedInvoiceId: null })
              }
            />
          )}
          <DateRangeRow range={range} onChange={(value) => updateChoices({ range: value })} />
        </ListGroup>
      ) : (
        <NoClientsState />
      )}
      {entryRequest && <EntryExportSelection request={entryRequest} onChange={updateChoices} />}
      {invoiceOptions && <InvoiceSelection options={invoiceOptions} onChange={updateChoices} />}
      {hasOptions && (
        <ListGroup title={t('documents.options.content')}>
          <SwitchRow
            icon="document-text"
            tone="warning"
            title={t('documents.options.notes')}
            value={choices.includesNotes}
            onValueChange={(includesNotes) => updateChoices({ includesNotes })}
          />
          {format === 'timesheet' && (
            <SwitchRow
              icon="cash"
              tone="success"
              title={t('documents.options.earnings')}
              value={choices.includesEarnings}
              onValueChange={(includesEarnings) => updateChoices({ includesEarnings })}
            />
          )}
          {format !== 'csv' && (
            <ListRow
              icon="business"
              tone="info"
              title={t('settings.branding')}
              subtitle={businessName ?? t('documents.options.addBranding')}
              onPress={() => navigation.navigate('Branding')}
            />
          )}
        </ListGroup>
      )}
      {format === 'invoice' && (
        <ListGroup>
          <ListRow
            icon="receipt"
            title={t('documents.history.title')}
            onPress={() => navigation.navigate('InvoiceHistory')}
          />
        </ListGroup>
      )}
    </StackPage>
  );
}
