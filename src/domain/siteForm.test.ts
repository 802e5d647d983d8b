import { buildSite } from '@test/builders';

import { siteFormSchema, type SiteFormValues, toSiteFormValues } from './siteForm';

function parseForm(overrides: Partial<SiteFormValues>) {
  return siteFormSchema.safeParse({ ...toSiteFormValues(buildSite()), ...overrides });
}

describe('siteFormSchema', () => {
  it('normalizes whitespace in names', () => {
    const result = parseForm({
      name: ' Maple \n Remodel ',
      clientName: 'Northside\u00A0 Builders',
    });

    expect(result.data).toMatchObject({ name: 'Maple Remodel', clientName: 'Northside Builders' });
  });

  it('converts a blank client name to null', () => {
    expect(parseForm({ clientName: '  ' }).data?.clientName).toBeNull();
  });

  it('applies the length limit after trimming', () => {
    expect(parseForm({ name: ` ${'a'.repeat(60)} ` }).success).toBe(true);
  });

  it('accepts a coordinate pair in one field', () => {
    const result = parseForm({ pin: { lat: '', lng: '45.5231, -122.6765' } });

    expect(result.data).toMatchObject({ lat: 45.5231, lng: -122.6765 });
  });

  it.each<[string, Partial<SiteFormValues>]>([
    ['nameMissing', { name: ' ' }],
    ['nameTooLong', { name: 'a'.repeat(61) }],
    ['nameTooLong', { clientName: 'a'.repeat(61) }],
    ['pinMissing', { pin: { lat: '', lng: ' ' } }],
    ['coordinateMissing', { pin: { lat: '45.5', lng: '' } }],
    ['ssidMissing', { wifiSsids: [' '] }],
    ['ssidTooLong', { wifiSsids: ['a'.repeat(33)] }],
    ['ssidDuplicate', { wifiSsids: ['Guest', 'Guest '] }],
    ['ssidLimit', { wifiSsids: [...'abcdefghijk'] }],
  ])('reports %s for %j', (code, overrides) => {
    expect(parseForm(overrides).error?.issues).toMatchObject([
      { message: code, path: expect.arrayContaining(Object.keys(overrides)) },
    ]);
  });

  it.each([49, 1001, 150.5])('rejects a radius of %d m', (radiusM) => {
    expect(parseForm({ radiusM }).success).toBe(false);
  });
});
