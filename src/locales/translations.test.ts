import { resolveLanguage } from '@/domain/locale';

import { en } from './en';
import { es } from './es';

/** Replaces each message in a tree with the sorted names of its placeholders. */
function extractPlaceholders(node: object | string): object {
  if (typeof node === 'string') return [...new Set(node.match(/%\{\w+\}/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]),
  );
}

describe('the Spanish translation', () => {
  it('has the same placeholders as English in every message', () => {
    expect(extractPlaceholders(es)).toEqual(extractPlaceholders(en));
  });
});

describe('resolveLanguage', () => {
  it.each([
    ['system', ['es', 'en'], 'es'],
    ['system', ['fr', 'es'], 'es'],
    ['system', ['fr'], 'en'],
    ['en', ['es'], 'en'],
  ] as const)('resolves preference %s on a device with %j to %s', (preference, codes, expected) => {
    expect(resolveLanguage(preference, { languageCodes: [...codes] })).toBe(expected);
  });
});
