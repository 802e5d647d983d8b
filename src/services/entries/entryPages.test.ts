import { addDays } from '@/domain/dates';
import type { EntryFilter } from '@/domain/entryList';
import { buildEntry, buildRunningEntry } from '@test/builders';
import { createTestApp, type TestApp } from '@test/testApp';

import { getEntryPage, getEntrySummary } from './entryPages';

let app: TestApp;

beforeEach(async () => {
  app = await createTestApp({ time: '2027-01-08 18:00' });
});

function listPages(filter: EntryFilter) {
  const pages = [getEntryPage(app.context, filter)];
  while (pages.at(-1)!.nextCursor)
    pages.push(getEntryPage(app.context, filter, pages.at(-1)!.nextCursor));
  return pages;
}

function listEntryIds(filter: EntryFilter) {
  return listPages(filter).flatMap((page) =>
    page.days.flatMap((day) => day.entries.map((entry) => entry.id)),
  );
}

describe('getEntryPage', () => {
  it('returns an empty last page without entries', () => {
    expect(getEntryPage(app.context, {})).toEqual({ days: [], nextCursor: null });
  });

  describe('with 7 entries on each of 12 days', () => {
    const entries = Array.from({ length: 84 }, (_, index) =>
      buildEntry(
        `${addDays('2026-12-20', Math.floor(index / 7))} ${index % 7}:00`,
        `${index % 7}:30`,
      ),
    );

    beforeEach(() => app.addEntries(...entries));

    it('returns every entry once, latest first', () => {
      expect(listEntryIds({})).toEqual(entries.map((entry) => entry.id).reverse());
    });

    it('completes the day at a page boundary', () => {
      const pages = listPages({});

      expect(pages.map((page) => page.days.length)).toEqual([5, 5, 2]);
      expect(pages.flatMap((page) => page.days.map((day) => day.minutes))).toEqual(
        Array(12).fill(210),
      );
    });

    it('includes both ends of a date range that spans pages', () => {
      expect(listEntryIds({ range: { start: '2026-12-21', end: '2026-12-30' } })).toEqual(
        entries
          .slice(7, 77)
          .map((entry) => entry.id)
          .reverse(),
      );
    });

    it('does not repeat an entry when a later one is added between pages', () => {
      const { nextCursor } = getEntryPage(app.context, {});
      app.addEntries(buildEntry('7:00', '8:00'));

      expect(getEntryPage(app.context, {}, nextCursor).days[0]?.date).toBe('2026-12-26');
    });
  });

  it('filters by a site, or by having none', () => {
    const site = app.addSite();
    const siteEntry = buildEntry('7:00', '8:00', { siteId: site.id });
    const otherEntry = buildEntry('9:00', '10:00');
    app.addEntries(siteEntry, otherEntry);

    expect(listEntryIds({ siteId: site.id })).toEqual([siteEntry.id]);
    expect(listEntryIds({ siteId: null })).toEqual([otherEntry.id]);
  });

  it('lists running and unconfirmed entries without adding them to the day total', () => {
    app.addEntries(
      buildEntry('7:00', '8:00'),
      buildEntry('9:00', '11:00', { status: 'unconfirmed' }),
      buildRunningEntry('12:00'),
    );

    const [day] = getEntryPage(app.context, {}).days;

    expect(day?.entries).toHaveLength(3);
    expect(day?.minutes).toBe(60);
  });
});

describe('getEntrySummary', () => {
  beforeEach(() => {
    app.addEntries(
      buildEntry('2027-01-03 7:00', '9:00'),
      buildEntry('7:00', '8:00'),
      buildEntry('9:00', '12:00', { status: 'unconfirmed' }),
    );
  });

  it('covers the current pay period without a date range', () => {
    expect(getEntrySummary(app.context, {})).toMatchObject({ minutes: 60, entryCount: 1 });
  });

  it('covers the date range of the filter', () => {
    const range = { start: '2027-01-01', end: '2027-01-04' };

    expect(getEntrySummary(app.context, { range })).toMatchObject({ minutes: 180, entryCount: 2 });
  });
});
