import type { Site } from '@/domain/site';

import type { Translate } from './translate';

export function getSiteName(site: Site | null, t: Translate): string {
  if (site === null) return t('common.noSite');
  return site.deletedAt === null ? site.name : t('common.deletedSite', { name: site.name });
}
