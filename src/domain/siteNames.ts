import type { Site } from './site';

/** From this many sites on, lists of sites offer a search field. */
export const MIN_SEARCHABLE_SITE_COUNT = 8;

/** Trims `text` and collapses its whitespace, including pasted line breaks. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Removes letter case, accents, spacing and punctuation. */
function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\s.,'’-]/g, '');
}

function matchesSearch(text: string, query: string): boolean {
  const searchKey = toSearchKey(text);
  return query.split(/\s+/).every((word) => searchKey.includes(toSearchKey(word)));
}

/** Whether each word of `query` occurs in the site's name or its client's name. */
export function matchesSiteSearch(site: Site, query: string): boolean {
  return matchesSearch(`${site.name}|${site.clientName ?? ''}`, query);
}

/** Selects the names that complete `query`, or that `query` extends with a suffix such as "LLC". */
export function selectClientSuggestions(clientNames: string[], query: string): string[] {
  return clientNames.filter(
    (name) => matchesSearch(name, query) || toSearchKey(query).startsWith(toSearchKey(name)),
  );
}
