import { type ReactElement, useState } from 'react';

import { Badge, ListGroup, RadioRow, Text } from '@/components';
import type { Site } from '@/domain/site';
import { matchesSiteSearch, MIN_SEARCHABLE_SITE_COUNT } from '@/domain/siteNames';
import { type SiteOption, useSiteOptions } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';
import { groupBy } from '@/utils/collections';

import { SiteSearchField } from './SiteSearchField';

/** A sheet's content is not virtualized. Sites past this limit are reached by searching. */
const MAX_ROW_COUNT = 30;

export interface SiteOptionListProps {
  /** Null marks the `nullOption` row, and undefined marks no row. */
  selectedSiteId?: string | null;
  excludedSiteId?: string | null;
  /** Adds a row that selects null. */
  nullOption?: 'noSite' | 'allSites';
  onSelect: (site: Site | null) => void;
}

function getSectionKey({ isInside, isRecent }: SiteOption): 'inside' | 'recent' | 'other' {
  if (isInside) return 'inside';
  return isRecent ? 'recent' : 'other';
}

export function SiteOptionList({
  selectedSiteId,
  excludedSiteId,
  nullOption,
  onSelect,
}: SiteOptionListProps): ReactElement {
  const { t } = useLocalization();
  const [query, setQuery] = useState('');
  const options = useSiteOptions().filter(({ site }) => site.id !== excludedSiteId);
  const matches = options.filter(({ site }) => matchesSiteSearch(site, query));
  const sections = [...groupBy(matches.slice(0, MAX_ROW_COUNT), getSectionKey)];
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  const isSearchable = options.length >= MIN_SEARCHABLE_SITE_COUNT;
  // "No site" is the least likely choice, but below a long list nobody would find it.
  const isNullRowFirst = nullOption === 'allSites' || isSearchable;

  const nullRow = nullOption && query === '' && (
    <ListGroup>
      <RadioRow
        title={t(`sites.picker.${nullOption}`)}
        icon={nullOption === 'allSites' ? 'layers' : 'remove-circle-outline'}
        tone="neutral"
        selected={selectedSiteId === null}
        onSelect={() => onSelect(null)}
      />
    </ListGroup>
  );
  return (
    <>
      {isSearchable && (
        <SiteSearchField query={query} onChange={setQuery} hasMatches={matches.length > 0} />
      )}
      {isNullRowFirst && nullRow}
      {sections.map(([key, sectionOptions]) => (
        <ListGroup
          key={key}
          title={key !== 'inside' && sections.length > 1 ? t(`sites.picker.${key}`) : undefined}
        >
          {sectionOptions.map(({ site, isInside }) => (
            <RadioRow
              key={site.id}
              title={site.name}
              subtitle={site.clientName ?? undefined}
              icon="location"
              iconColor={site.color}
              trailing={
                isInside && (
                  <Badge tone="success" icon="navigate" label={t('sites.picker.inside')} />
                )
              }
              selected={site.id === selectedSiteId}
              onSelect={() => onSelect(site)}
            />
          ))}
        </ListGroup>
      ))}
      {!isNullRowFirst && nullRow}
      {options.length === 0 && (
        <Text variant="caption" tone="secondary" align="center">
          {t('sites.picker.empty')}
        </Text>
      )}
      {hiddenCount > 0 && (
        <Text variant="caption" tone="secondary" align="center">
          {t('sites.picker.hiddenCount', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}
