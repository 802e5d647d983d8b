import { buildSite } from '@test/builders';

import { matchesSiteSearch, selectClientSuggestions } from './siteNames';

describe('matchesSiteSearch', () => {
  const site = buildSite({ name: 'Peña Kitchen', clientName: 'O’Brien & Sons' });

  it.each(['', 'PENA', 'kitchen peña', " o'brien  kit", 'obrien'])('matches %j', (query) => {
    expect(matchesSiteSearch(site, query)).toBe(true);
  });

  it.each(['deck', 'pena deck', 'kitchenobrien', '.*'])('does not match %j', (query) => {
    expect(matchesSiteSearch(site, query)).toBe(false);
  });
});

describe('selectClientSuggestions', () => {
  const clientNames = ['Northside Builders', 'Bayview Properties'];

  it('returns every client for an empty query', () => {
    expect(selectClientSuggestions(clientNames, '')).toEqual(clientNames);
  });

  it.each(['nor', 'North Side Builders', 'northside builders, LLC'])(
    'suggests the existing client for %j',
    (query) => {
      expect(selectClientSuggestions(clientNames, query)).toEqual(['Northside Builders']);
    },
  );
});
