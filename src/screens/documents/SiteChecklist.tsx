import type { ReactElement } from 'react';

import { CheckboxRow, ColorDot, FieldError, ListGroup, Text } from '@/components';
import { formatDuration } from '@/domain/duration';
import type { SiteTotal } from '@/domain/periodTotals';
import { useLocalization } from '@/locales/LocalizationContext';
import { getSiteName } from '@/locales/siteName';
import { useTheme } from '@/theme';

import type { UpdateChoices } from './useExportChoices';

/** From this many sites on, one row selects or clears all of them. */
const MIN_SELECT_ALL_COUNT = 4;

interface SiteChecklistProps {
  siteTotals: SiteTotal[];
  excludedSiteIds: (string | null)[];
  onChange: UpdateChoices;
}

export function SiteChecklist({
  siteTotals,
  excludedSiteIds,
  onChange,
}: SiteChecklistProps): ReactElement {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const siteIds = siteTotals.map(({ site }) => site?.id ?? null);
  const isSelected = (siteId: string | null): boolean => !excludedSiteIds.includes(siteId);

  function setSelected(changedIds: (string | null)[], checked: boolean): void {
    const otherIds = excludedSiteIds.filter((siteId) => !changedIds.includes(siteId));
    onChange({ excludedSiteIds: checked ? otherIds : [...otherIds, ...changedIds] });
  }

  return (
    <>
      <ListGroup title={t('documents.options.sites')}>
        {siteIds.length >= MIN_SELECT_ALL_COUNT && (
          <CheckboxRow
            title={t('documents.options.allSites')}
            checked={siteIds.every(isSelected)}
            onChange={(checked) => setSelected(siteIds, checked)}
          />
        )}
        {siteTotals.map(({ site, minutes }) => (
          <CheckboxRow
            key={site?.id ?? 'noSite'}
            leading={<ColorDot color={site?.color ?? colors.neutral} />}
            title={getSiteName(site, t)}
            trailing={
              <Text tabular weight="semibold">
                {formatDuration(minutes)}
              </Text>
            }
            checked={isSelected(site?.id ?? null)}
            onChange={(checked) => setSelected([site?.id ?? null], checked)}
          />
        ))}
      </ListGroup>
      {!siteIds.some(isSelected) && <FieldError message={t('documents.options.noSiteSelected')} />}
    </>
  );
}
