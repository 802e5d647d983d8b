import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, DateRangeSheet, Row } from '@/components';
import { isSameYear } from '@/domain/dates';
import type { EntryFilter } from '@/domain/entryList';
import { getPayPeriod, getPreviousPayPeriod, MAX_CUSTOM_PERIOD_DAYS } from '@/domain/payPeriod';
import type { Site } from '@/domain/site';
import { useSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import { spacing } from '@/theme';

import { SitePickerSheet } from '../sites/SitePickerSheet';

interface EntryFiltersProps {
  filter: EntryFilter;
  /** The site that `filter` selects. */
  site: Site | null;
  onChange: (changes: EntryFilter) => void;
}

export function EntryFilters({
  filter: { siteId, range },
  site,
  onChange,
}: EntryFiltersProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const settings = useSettings();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'site' | 'range' | null>(null);
  const currentPeriod = getPayPeriod(settings, today);
  const hasSiteFilter = siteId !== undefined;
  const rangeStyle = range && isSameYear(range.end, today) ? 'monthDay' : 'monthDayYear';

  return (
    <>
      <Row wrap style={styles.row}>
        <Chip
          dropdown
          icon="location-outline"
          label={hasSiteFilter ? getSiteName(site, t) : t('entries.list.allSites')}
          onPress={() => setOpenSheet('site')}
          onClear={hasSiteFilter ? () => onChange({ siteId: undefined }) : undefined}
        />
        <Chip
          dropdown
          icon="calendar-outline"
          label={range ? formatDateRange(range, rangeStyle) : t('entries.list.allDates')}
          onPress={() => setOpenSheet('range')}
          onClear={range && (() => onChange({ range: undefined }))}
        />
      </Row>
      <SitePickerSheet
        visible={openSheet === 'site'}
        title={t('entries.list.filterBySite')}
        nullOption="allSites"
        canCreate={false}
        selectedSiteId={hasSiteFilter ? (siteId ?? undefined) : null}
        onSelect={(selectedSite) => onChange({ siteId: selectedSite?.id })}
        onClose={() => setOpenSheet(null)}
      />
      <DateRangeSheet
        visible={openSheet === 'range'}
        title={t('entries.list.filterByDate')}
        today={today}
        value={range ?? null}
        // The subtitle totals the whole range, so its length bounds that query.
        maxDayCount={MAX_CUSTOM_PERIOD_DAYS}
        presets={[
          { label: t('entries.list.thisPeriod'), range: currentPeriod },
          {
            label: t('entries.list.lastPeriod'),
            range: getPreviousPayPeriod(settings, currentPeriod),
          },
        ]}
        onSelect={(selectedRange) => onChange({ range: selectedRange })}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, paddingHorizontal: spacing.lg },
});
