import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Button } from '@/components';
import { type InvoiceOptions, useInvoicePlan } from '@/hooks/documents';
import { useMoneyFormatter } from '@/hooks/earnings';
import { useLocalization } from '@/locales/LocalizationContext';

import { InvoiceChangeWarning } from './InvoiceChangeWarning';
import { MissingRateBanners } from './MissingRateBanners';
import { OverlapWarning } from './OverlapWarning';
import { SiteChecklist } from './SiteChecklist';
import { TotalsCard } from './TotalsCard';
import { UnassignedTimeLinks } from './UnassignedTimeLinks';
import { UncountedTimeLinks } from './UncountedTimeLinks';
import type { UpdateChoices } from './useExportChoices';

interface InvoiceSelectionProps {
  options: InvoiceOptions;
  onChange: UpdateChoices;
}

/** The sites of an invoice, and the time that it leaves out. */
export function InvoiceSelection({ options, onChange }: InvoiceSelectionProps): ReactElement {
  const { t, formatDate, formatMinutes } = useLocalization();
  const plan = useInvoicePlan(options);
  const { siteTotals, overlaps, earlierTime, invoiceChange } = plan;
  const { range, excludedSiteIds } = options;
  const isEmpty =
    siteTotals.length === 0 &&
    !earlierTime &&
    !invoiceChange &&
    overlaps.every(({ minutes }) => minutes === 0);
  return (
    <>
      <MissingRateBanners siteTotals={plan.unratedSites} />
      {invoiceChange && <InvoiceChangeWarning change={invoiceChange} onChange={onChange} />}
      <OverlapWarning overlaps={overlaps} options={options} onChange={onChange} />
      {siteTotals.length > 0 && (
        <SiteChecklist
          siteTotals={siteTotals}
          excludedSiteIds={excludedSiteIds}
          onChange={onChange}
        />
      )}
      {isEmpty && (
        <Banner
          icon="calendar-clear"
          title={t('documents.invoice.emptyTitle')}
          body={t('documents.invoice.emptyBody')}
        />
      )}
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
      <UnassignedTimeLinks siteTotals={plan.unassignedSites} range={range} />
      <UncountedTimeLinks time={plan.uncountedTime} />
    </>
  );
}

export function InvoiceFooter({ options }: { options: InvoiceOptions }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const formatCents = useMoneyFormatter();
  const { work, totals, omitsTime } = useInvoicePlan(options);
  const amount = work && totals.amountCents !== null ? formatCents(totals.amountCents) : null;
  return (
    <>
      <TotalsCard
        label={t(amount ? 'documents.pdf.subtotal' : 'documents.total')}
        minutes={totals.minutes}
        amount={amount}
        omitsTime={omitsTime}
      />
      <Button
        label={t('documents.options.continue')}
        disabled={!work}
        onPress={() => work && navigation.navigate('InvoiceDetails', { work })}
      />
    </>
  );
}
