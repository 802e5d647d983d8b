import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { getBilledRange } from '@/domain/documents/invoice';
import type { InvoiceOptions, InvoicePlan } from '@/hooks/documents';
import { useLocalization } from '@/locales/LocalizationContext';

import type { UpdateChoices } from './useExportChoices';

interface UnbilledTimeWarningsProps extends Pick<InvoiceOptions, 'range'> {
  plan: InvoicePlan;
  onChange: UpdateChoices;
}

export function UnbilledTimeWarnings({
  plan: { earlierTime, addedTime },
  range,
  onChange,
}: UnbilledTimeWarningsProps): ReactElement {
  const { t, formatDate, formatMinutes } = useLocalization();
  return (
    <>
      {earlierTime && (
        <Banner
          tone="warning"
          title={t('documents.invoice.earlierTitle')}
          body={t('documents.invoice.earlierBody', {
            duration: formatMinutes(earlierTime.minutes),
            date: formatDate(earlierTime.start, 'monthDayYear'),
          })}
          action={{
            label: t('documents.invoice.includeEarlier'),
            onPress: () => onChange({ range: { ...range, start: earlierTime.start } }),
          }}
        />
      )}
      {addedTime && (
        <Banner
          tone="warning"
          title={t('documents.invoice.addedTitle', { number: addedTime.invoice.number })}
          body={t('documents.invoice.addedBody', { duration: formatMinutes(addedTime.minutes) })}
          action={{
            label: t('documents.invoice.correct'),
            onPress: () =>
              onChange({
                range: getBilledRange(addedTime.invoice),
                excludedSiteIds: addedTime.excludedSiteIds,
                includesInvoicedEntries: true,
              }),
          }}
        />
      )}
    </>
  );
}
