import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Button } from '@/components';
import {
  type CsvRequest,
  includesAmounts,
  type TimesheetRequest,
} from '@/domain/documents/documentRequest';
import { useExportSummary } from '@/hooks/documents';
import { useLocalization } from '@/locales/LocalizationContext';

import { SiteChecklist } from './SiteChecklist';
import { TotalsCard } from './TotalsCard';
import { UncountedTimeLinks } from './UncountedTimeLinks';
import type { UpdateChoices } from './useExportChoices';

interface EntryExportProps {
  request: TimesheetRequest | CsvRequest;
}

/** The sites of a timesheet or CSV file, and the time that it leaves out. */
export function EntryExportSelection({
  request,
  onChange,
}: EntryExportProps & { onChange: UpdateChoices }): ReactElement {
  const { t, formatMinutes } = useLocalization();
  const navigation = useNavigation();
  const { siteTotals, totals, uncountedTime } = useExportSummary(request);
  return (
    <>
      {siteTotals.length === 0 ? (
        <Banner
          icon="calendar-clear"
          title={t('documents.options.emptyTitle')}
          body={t('documents.options.emptyBody')}
        />
      ) : (
        <SiteChecklist
          siteTotals={siteTotals}
          excludedSiteIds={request.excludedSiteIds}
          onChange={onChange}
        />
      )}
      <UncountedTimeLinks time={uncountedTime} />
      {includesAmounts(request) && totals.unratedMinutes > 0 && (
        <Banner
          tone="warning"
          title={t('documents.pdf.unrated', { duration: formatMinutes(totals.unratedMinutes) })}
          action={{ label: t('pay.rates.setRate'), onPress: () => navigation.navigate('Rates') }}
        />
      )}
    </>
  );
}

export function EntryExportFooter({ request }: EntryExportProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { entryCount, totals, omitsTime } = useExportSummary(request);
  return (
    <>
      <TotalsCard label={t('documents.total')} minutes={totals.minutes} omitsTime={omitsTime} />
      <Button
        icon="eye-outline"
        label={t('documents.preview.title')}
        disabled={entryCount === 0}
        onPress={() => navigation.navigate('ExportPreview', { request })}
      />
    </>
  );
}
