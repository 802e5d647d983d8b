import { findActiveSite, listActiveSites, listAllSites, upsertSite } from '@/db/sites';
import { getClientKey } from '@/domain/client';
import { chooseSiteColor, type Coordinates, type Site } from '@/domain/site';
import { areCoordinatesEqual, formatCoordinates } from '@/domain/siteCoordinates';
import { createSiteFormValues, siteFormSchema, type SiteInput } from '@/domain/siteForm';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { resetPresence } from '../detection/presence';
import { writeSiteRate } from '../pay/rates';
import { isExplainerDue } from '../permissions/requests';

export class DeletedSiteError extends AppError {
  constructor(siteId: string) {
    super(`Site ${siteId} is deleted or does not exist`);
  }

  getUserMessage({ t }: Localization): string {
    return t('sites.errors.siteDeleted');
  }
}

export interface SaveSiteInput extends SiteInput {
  /** Null creates a site. */
  siteId: string | null;
}

export interface DefaultSiteInput {
  name: string;
  pin: Coordinates;
}

export interface SaveSiteResult {
  site: Site;
  /** Whether the permission explainer should follow. */
  needsExplainer: boolean;
}

function getActiveSite({ db }: AppContext, siteId: string): Site {
  const site = findActiveSite(db, siteId);
  if (!site) throw new DeletedSiteError(siteId);
  return site;
}

function hasSameDetection(first: Site, second: Site): boolean {
  return (
    areCoordinatesEqual(first, second) &&
    first.radiusM === second.radiusM &&
    first.detectEnabled === second.detectEnabled
  );
}

/**
 * Keeps one spelling per client and returns it. A site that joins a client adopts the client's
 * spelling; a site that corrects its own client's spelling corrects it on every site.
 */
function unifyClientName({ db }: AppContext, siteId: string | null, clientName: string): string {
  const clientKey = getClientKey(clientName);
  const clientSites = listAllSites(db).filter(
    (site) => site.clientName !== null && getClientKey(site.clientName) === clientKey,
  );
  if (!clientSites.some((site) => site.id === siteId)) {
    return clientSites[0]?.clientName ?? clientName;
  }
  for (const site of clientSites) {
    if (site.clientName !== clientName) upsertSite(db, { ...site, clientName });
  }
  return clientName;
}

function writeSite(context: AppContext, { siteId, rateChange, ...fields }: SaveSiteInput): Site {
  const storedSite = siteId === null ? null : getActiveSite(context, siteId);
  const site: Site = {
    ...fields,
    id: storedSite?.id ?? context.createId(),
    clientName: fields.clientName && unifyClientName(context, siteId, fields.clientName),
    rateCents: storedSite?.rateCents ?? null,
    pastRates: storedSite?.pastRates ?? [],
    createdAt: storedSite?.createdAt ?? context.clock.now(),
    deletedAt: null,
  };
  upsertSite(context.db, site);
  if (storedSite && !hasSameDetection(storedSite, site)) resetPresence(context, site.id);
  if (!rateChange) return site;
  writeSiteRate(context, site.id, rateChange);
  return getActiveSite(context, site.id);
}

/** @throws DeletedSiteError, ProRequiredError or StorageWriteError */
export async function saveSite(context: AppContext, input: SaveSiteInput): Promise<SaveSiteResult> {
  const needsExplainer = input.detectEnabled && (await isExplainerDue(context));
  return { needsExplainer, site: commitChange(context, () => writeSite(context, input)) };
}

/**
 * Creates a site from a name and a pin, with the default for every other field.
 *
 * @throws StorageWriteError
 */
export function createDefaultSite(
  context: AppContext,
  { name, pin }: DefaultSiteInput,
): Promise<SaveSiteResult> {
  const defaults = createSiteFormValues(chooseSiteColor(listActiveSites(context.db)));
  const input = siteFormSchema.parse({ ...defaults, name, pin: formatCoordinates(pin) });
  return saveSite(context, { ...input, siteId: null });
}

/**
 * Marks a site as deleted. Its entries are kept, and a running entry there keeps running.
 *
 * @throws DeletedSiteError or StorageWriteError
 */
export function deleteSite(context: AppContext, siteId: string): void {
  commitChange(context, (db) => {
    upsertSite(db, { ...getActiveSite(context, siteId), deletedAt: context.clock.now() });
    resetPresence(context, siteId);
  });
}
