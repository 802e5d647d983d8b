import { randomUUID } from 'node:crypto';

import { buildBackup } from '@test/backup';
import { buildBreak, buildEntry, buildRunningEntry, buildSite, parseTime } from '@test/builders';

import { parseBackup } from './parseBackup';

const site = buildSite();
const entry = buildEntry('7:00', '15:00', { siteId: site.id });
const approvedEntry = { ...entry, status: 'approved', submissionId: randomUUID() };
const backup = buildBackup({ sites: [site], entries: [entry] });

function parseWith(overrides: object) {
  return parseBackup(JSON.stringify({ ...backup, ...overrides }));
}

describe('parseBackup', () => {
  it('accepts a valid file', () => {
    expect(parseWith({})).toEqual({ backup });
  });

  it('accepts a file that was reformatted with indentation and CRLF', () => {
    const text = JSON.stringify(backup, null, 2).replaceAll('\n', '\r\n');

    expect(parseBackup(text)).toEqual({ backup });
  });

  it.each([
    ['empty', ' \n'],
    ['truncated', JSON.stringify(backup).slice(0, -40)],
    ['foreign', 'Date,Hours\n2027-01-04,8'],
    ['foreign', '{"version":1,"entries":[]}'],
    ['foreign', 'null'],
  ])('reports the problem %s for case %#', (code, text) => {
    expect(parseBackup(text)).toEqual({ problem: { code } });
  });

  it('reports a newer version before validating its content', () => {
    expect(parseWith({ version: 2, entries: 'new format' })).toEqual({
      problem: { code: 'newer' },
    });
  });

  it.each([
    ['sites.0.radiusM', { sites: [{ ...site, radiusM: 5 }] }],
    ['sites.0.name', { sites: [{ ...site, name: ' ' }] }],
    ['sites.0.clientName', { sites: [{ ...site, clientName: '' }] }],
    ['sites.0.wifiSsids', { sites: [{ ...site, wifiSsids: ['Guest', 'Guest'] }] }],
    ['sites.1.id', { sites: [site, site] }],
    ['entries.0.siteId', { sites: [] }],
    ['entries.0.start', { entries: [{ ...entry, start: '7:00' }] }],
    ['entries.0.end', { entries: [{ ...entry, status: 'running' }] }],
    ['entries.0.date', { entries: [{ ...entry, date: '2027-01-05' }] }],
    ['entries.0.submissionId', { entries: [{ ...entry, status: 'approved' }] }],
    ['entries.0.submittedMinutes', { entries: [{ ...entry, submittedMinutes: 900 }] }],
    ['entries.0.submittedMinutes', { entries: [{ ...approvedEntry, submittedMinutes: 1441 }] }],
    ['entries.0.fractionalMinute', { entries: [{ ...entry, end: parseTime('15:00:30') }] }],
    ['entries.0.tooLong', { entries: [buildEntry('7:00', '2027-01-05 7:01')] }],
    [
      'entries.0.breakOutsideEntry',
      { entries: [{ ...entry, breaks: [buildBreak('6:00', '7:30')] }] },
    ],
    ['entries.1.overlap', { entries: [entry, buildEntry('14:00', '16:00')] }],
    ['entries.1.overlap', { entries: [buildRunningEntry('7:00'), buildRunningEntry('9:00')] }],
    ['settings.periodEnd', { settings: { ...backup.settings, periodType: 'custom' } }],
    [
      'settings.periodEnd',
      { settings: { ...backup.settings, periodStart: '2027-01-09', periodEnd: '2027-01-04' } },
    ],
    [
      'settings.logoUri',
      { settings: { ...backup.settings, logoUri: 'https://example.com/a.png' } },
    ],
  ])('reports an invalid value at %s', (path, overrides) => {
    expect(parseWith(overrides)).toEqual({ problem: { code: 'invalid', path } });
  });
});
