import { type ReactElement, useRef, useState } from 'react';

import { DateRangeSheet, ListRow } from '@/components';
import { MAX_PAYROLL_DAY_COUNT } from '@/domain/crew/review';
import type { DateRange } from '@/domain/dates';
import { getPayPeriod, getPreviousPayPeriod } from '@/domain/payPeriod';
import { useExportApprovedHours } from '@/hooks/review';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

export function PayrollExportRow(): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const today = useToday();
  const settings = useSettings();
  const exportHours = useExportApprovedHours();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedRange = useRef<DateRange | null>(null);
  const currentPeriod = getPayPeriod(settings, today);
  const periods = { previousPeriod: getPreviousPayPeriod(settings, currentPeriod), currentPeriod };
  // Labels state their dates, because this phone's pay period may differ from the crew's.
  const presets = (['previousPeriod', 'currentPeriod'] as const).map((name) => ({
    label: t(`review.payroll.${name}`, { period: formatDateRange(periods[name]) }),
    range: periods[name],
  }));

  function exportSelectedRange(): void {
    if (selectedRange.current) exportHours.run(selectedRange.current);
    selectedRange.current = null;
  }

  return (
    <>
      <ListRow
        icon="download"
        tone="success"
        title={t('review.payroll.action')}
        subtitle={t(exportHours.isPending ? 'review.payroll.exporting' : 'review.payroll.hint')}
        disabled={exportHours.isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <DateRangeSheet
        visible={isSheetVisible}
        title={t('review.payroll.sheetTitle')}
        today={today}
        value={null}
        maxDayCount={MAX_PAYROLL_DAY_COUNT}
        presets={presets}
        onSelect={(range) => (selectedRange.current = range)}
        onClose={() => setIsSheetVisible(false)}
        onClosed={exportSelectedRange}
      />
    </>
  );
}
