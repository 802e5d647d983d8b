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
  const { t } = useLocalization();
  const today = useToday();
  const settings = useSettings();
  const exportHours = useExportApprovedHours();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedRange = useRef<DateRange | null>(null);
  const currentPeriod = getPayPeriod(settings, today);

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
        presets={[
          {
            label: t('review.payroll.previousPeriod'),
            range: getPreviousPayPeriod(settings, currentPeriod),
          },
          { label: t('review.payroll.currentPeriod'), range: currentPeriod },
        ]}
        onSelect={(range) => (selectedRange.current = range)}
        onClose={() => setIsSheetVisible(false)}
        onClosed={exportSelectedRange}
      />
    </>
  );
}
