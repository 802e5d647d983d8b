import type { Site } from '@/domain/site';
import type { SiteFormValues } from '@/domain/siteForm';
import {
  getSiteFormValues,
  isDetectionInUse,
  listClientNames,
  listSiteOptions,
  listSites,
  listSiteSummaries,
  type SiteOption,
  type SiteSummary,
} from '@/services/sites/siteQueries';
import {
  createDefaultSite,
  type DefaultSiteInput,
  deleteSite,
  saveSite,
  type SaveSiteInput,
  type SaveSiteResult,
} from '@/services/sites/siteWrites';

import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';
import { useToday } from './time';

export type { SaveSiteResult, SiteOption, SiteSummary };

/** The sites that are not deleted, by name. */
export function useSites(): Site[] {
  return useLocalQuery(['sites', 'list'], listSites);
}

export function useSiteSummaries(): SiteSummary[] {
  const today = useToday();
  return useLocalQuery(['sites', 'summaries', today], (context) =>
    listSiteSummaries(context, today),
  );
}

/** The sites in the order of a picker, so the first is the most likely choice. */
export function useSiteOptions(): SiteOption[] {
  return useLocalQuery(['sites', 'options'], listSiteOptions);
}

export function useIsDetectionInUse(): boolean {
  return useLocalQuery(['sites', 'isDetectionInUse'], isDetectionInUse);
}

export function useClientNames(): string[] {
  return useLocalQuery(['sites', 'clientNames'], listClientNames);
}

export function useSiteFormValues(siteId: string | null): SiteFormValues | null {
  return useLocalQuery(['sites', 'formValues', siteId], (context) =>
    getSiteFormValues(context, siteId),
  );
}

export function useSaveSite(): ServiceMutation<SaveSiteInput, SaveSiteResult> {
  return useServiceMutation(saveSite, { showsErrorInline: true });
}

export function useCreateDefaultSite(): ServiceMutation<DefaultSiteInput, SaveSiteResult> {
  return useServiceMutation(createDefaultSite, { showsErrorInline: true });
}

export function useDeleteSite(): ServiceMutation<string> {
  return useServiceMutation(deleteSite);
}
