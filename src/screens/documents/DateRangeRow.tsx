import { type ReactElement, useState } from 'react';

import { DateRangeSheet, ListRow } from '@/components';
import { addDays, type DateRange, type LocalDate } from '@/domain/dates';
import { MAX_EXPORT_DAYS } from '@/domain/documents/documentRequest';
import { getPayPeriod, getPreviousPayPeriod } from '@/domain/payPeriod';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

interface DateRangeRowProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

function getMonthToDate(end: LocalDate): DateRange {
  return { start: `${end.slice(0, 7)}-01`, end };
}

function getYearToDate(end: LocalDate): DateRange {
  return { start: `${end.slice(0, 4)}-01-01`, end };
}

export function DateRangeRow({ range, onChange }: DateRangeRowProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const settings = useSettings();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const period = getPayPeriod(settings, today);
  const month = getMonthToDate(today);
  const year = getYearToDate(today);
  const presets = [
    { label: t('entries.list.thisPeriod'), range: period },
    { label: t('entries.list.lastPeriod'), range: getPreviousPayPeriod(settings, period) },
    { label: t('documents.options.thisMonth'), range: month },
    { label: t('documents.options.lastMonth'), range: getMonthToDate(addDays(month.start, -1)) },
    { label: t('documents.options.thisYear'), range: year },
    { label: t('documents.options.lastYear'), range: getYearToDate(addDays(year.start, -1)) },
  ];
  return (
    <>
      <ListRow
        icon="calendar"
        tone="info"
        title={t('documents.options.dates')}
        value={formatDateRange(range, 'monthDayYear')}
        onPress={() => setIsOpen(true)}
      />
      <DateRangeSheet
        visible={isOpen}
        title={t('documents.options.dates')}
        today={today}
        value={range}
        maxDayCount={MAX_EXPORT_DAYS}
        presets={presets}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
