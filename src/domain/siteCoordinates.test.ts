import fc from 'fast-check';

import { formatCoordinate, parseCoordinateFields, parseCoordinateInput } from './siteCoordinates';

function expectPair(lat: number, lng: number) {
  return {
    kind: 'pair',
    coordinates: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) },
  };
}

describe('parseCoordinateInput', () => {
  it.each([
    ['45.5231', 'lat', 45.5231],
    ['  +45.5231\n', 'lat', 45.5231],
    ['45,5231', 'lat', 45.5231],
    ['45.5231,', 'lat', 45.5231],
    ['.5', 'lat', 0.5],
    ['45.52° N', 'lat', 45.52],
    ['33.87ºs', 'lat', -33.87],
    ['S 33.87', 'lat', -33.87],
    [`45°31'23.2"N`, 'lat', 45.5231],
    ['45° 31′ 23.2″ N', 'lat', 45.5231],
    ['45°31’23,2”', 'lat', 45.5231],
    [`45°31'23.2''`, 'lat', 45.5231],
    ['45 31 23.2', 'lat', 45.5231],
    ['45:31:23.2', 'lat', 45.5231],
    ['N 45° 31.386', 'lat', 45.5231],
    ['90', 'lat', 90],
    ['-122.6765', 'lng', -122.6765],
    ['\u2212122.6765', 'lng', -122.6765],
    ['– 122,6765', 'lng', -122.6765],
    ['\u202A-122.6765\u202C', 'lng', -122.6765],
    ['122.6765 W', 'lng', -122.6765],
    ['-122.6765 W', 'lng', -122.6765],
    ['122,6765° O', 'lng', -122.6765],
    [`-0°30'`, 'lng', -0.5],
    ['-180', 'lng', -180],
  ] as const)('parses %j as a %s of %d', (text, axis, degrees) => {
    expect(parseCoordinateInput(text, axis)).toEqual({
      kind: 'single',
      degrees: expect.closeTo(degrees, 4),
    });
  });

  it.each([
    '45.5231, -122.6765',
    '45.5231,-122.6765',
    '45.5231 -122.6765',
    '45.5231\t\u2212122.6765',
    '(45.5231, -122.6765)',
    '45,5231, -122,6765',
    '45,5231,-122,6765',
    '45,5231; -122,6765',
    '45.52310° N, 122.67650° W',
    '122.6765 W 45.5231 N',
    'N45.5231 W122.6765',
    `45°31'23.2"N 122°40'35.4"W`,
    '45 31 23.2 -122 40 35.4',
    'N 45° 31.386 W 122° 40.590',
    'https://maps.google.com/?q=45.5231,-122.6765',
    'https://maps.apple.com/place?name=Job&coordinate=45.5231%2C-122.6765',
    'geo:45.5231,-122.6765',
    'geo:0,0?q=45.5231,-122.6765',
  ])('parses %j as a pair in either field', (text) => {
    expect(parseCoordinateInput(text, 'lat')).toEqual(expectPair(45.5231, -122.6765));
    expect(parseCoordinateInput(text, 'lng')).toEqual(expectPair(45.5231, -122.6765));
  });

  it.each(['45.0 9.19', '45,0 9,19', '45,0,9,19'])('parses the unsigned pair %j', (text) => {
    expect(parseCoordinateInput(text, 'lat')).toEqual(expectPair(45, 9.19));
  });

  it.each([
    [' ', 'lat', 'coordinateMissing'],
    ['-', 'lat', 'coordinateUnreadable'],
    ['12 Maple Street', 'lat', 'coordinateUnreadable'],
    ['45.52.31', 'lat', 'coordinateUnreadable'],
    ['4e1', 'lng', 'coordinateUnreadable'],
    ['N 45 S', 'lat', 'coordinateUnreadable'],
    ['45 31.386', 'lat', 'coordinateAmbiguous'],
    ['https://maps.app.goo.gl/abc', 'lat', 'linkWithoutCoordinates'],
    ['-45.52 N', 'lat', 'signAndHemisphere'],
    [`45°60'`, 'lat', 'minutesOutOfRange'],
    [`45°31'75"`, 'lat', 'minutesOutOfRange'],
    ['90.0001', 'lat', 'latOutOfRange'],
    ['-122.6765, 45.5231', 'lng', 'latOutOfRange'],
    ['-180.1', 'lng', 'lngOutOfRange'],
    ['45.52 W', 'lat', 'latWrongHemisphere'],
    ['45.52 N', 'lng', 'lngWrongHemisphere'],
    ['45.52 N, 12.1 S', 'lat', 'lngWrongHemisphere'],
  ] as const)('rejects %j in the %s field with %s', (text, axis, code) => {
    expect(parseCoordinateInput(text, axis)).toEqual({ kind: 'error', code });
  });

  it('rejects oversized text', () => {
    expect(parseCoordinateInput('1 '.repeat(500_000), 'lat')).toEqual({
      kind: 'error',
      code: 'coordinateUnreadable',
    });
  });

  it('round-trips any formatted pair with any decimal mark and separator', () => {
    fc.assert(
      fc.property(
        fc.double({ min: -90, max: 90, noNaN: true }),
        fc.double({ min: -180, max: 180, noNaN: true }),
        fc.constantFrom('.', ','),
        fc.constantFrom(',', ', ', ' ', ';', ' / '),
        (lat, lng, decimalMark, separator) => {
          const text = [lat, lng]
            .map((degrees) => formatCoordinate(degrees).replace('.', decimalMark))
            .join(separator);
          expect(parseCoordinateInput(text, 'lat')).toEqual(expectPair(lat, lng));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('parseCoordinateFields', () => {
  it('combines two single values', () => {
    expect(parseCoordinateFields({ lat: '45,5', lng: '122.5 W' }).coordinates).toEqual({
      lat: 45.5,
      lng: -122.5,
    });
  });

  it('overrides an invalid field with a pair in the other field', () => {
    expect(parseCoordinateFields({ lat: 'x', lng: '45.5, -122.5' })).toEqual({
      coordinates: { lat: 45.5, lng: -122.5 },
      errors: [],
    });
  });

  it('reports an error for each invalid field', () => {
    expect(parseCoordinateFields({ lat: '91', lng: '' })).toEqual({
      coordinates: null,
      errors: [
        { axis: 'lat', code: 'latOutOfRange' },
        { axis: 'lng', code: 'coordinateMissing' },
      ],
    });
  });
});
