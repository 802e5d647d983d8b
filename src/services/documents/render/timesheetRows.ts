import { MINUTE_MS, toLocalDate } from '@/domain/dates';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { type PricedEntry, sumEarnings } from '@/domain/earnings';
import { getEndTime, getUnpaidBreakMinutes } from '@/domain/entry';
import { formatEntryTimes } from '@/locales/entryText';
import type { Localization } from '@/locales/localization';
import { groupBy, sumBy } from '@/utils/collections';

import type { Table, TableRow } from './blocks';
import { getContentSize, getPageLayout } from './pageMetrics';

type ColumnKey = 'date' | 'site' | 'times' | 'break' | 'overtime' | 'hours' | 'decimal';
type Row = TableRow<ColumnKey>;

export function createTimesheetTable({ t, device }: Localization): Table<ColumnKey> {
  return {
    widthPx: getContentSize(getPageLayout(device)).width,
    columns: [
      { key: 'date', label: t('documents.pdf.date'), widthRatio: 0.15 },
      { key: 'site', label: t('documents.pdf.site'), widthRatio: 0.245 },
      { key: 'times', label: t('documents.pdf.times'), widthRatio: 0.225 },
      { key: 'break', label: t('documents.pdf.unpaidBreak'), widthRatio: 0.1, isNumeric: true },
      { key: 'hours', label: t('documents.pdf.hours'), widthRatio: 0.09, isNumeric: true },
      { key: 'decimal', label: t('documents.pdf.decimal'), widthRatio: 0.09, isNumeric: true },
      {
        key: 'overtime',
        label: t('documents.pdf.includedOvertime'),
        widthRatio: 0.1,
        isNumeric: true,
      },
    ],
  };
}

function formatOptionalDuration(minutes: number): string {
  return minutes === 0 ? '' : formatDuration(minutes);
}

function createDurationCells(entries: PricedEntry[]): Row['cells'] {
  const { minutes, overtimeMinutes } = sumEarnings(entries);
  return {
    break: formatOptionalDuration(sumBy(entries, getUnpaidBreakMinutes)),
    hours: formatDuration(minutes),
    decimal: formatDecimalHours(minutes),
    overtime: formatOptionalDuration(overtimeMinutes),
  };
}

// The recipient has no use for the "(deleted site)" suffix of `getSiteName`.
function getPrintedSiteName(entry: PricedEntry | undefined, { t }: Localization): string {
  return entry?.site?.name ?? t('common.noSite');
}

function createEntryRow(entry: PricedEntry, localization: Localization): Row {
  const { t, formatDate, formatMinutes } = localization;
  const times = formatEntryTimes(entry, localization);
  const endsNextDay = toLocalDate(getEndTime(entry)) > entry.date;
  const paidBreakMs = sumBy(entry.breaks, (item) =>
    item.unpaid ? 0 : (item.end ?? entry.end) - item.start,
  );
  const paidBreakText =
    paidBreakMs > 0 &&
    t('documents.pdf.paidBreak', { duration: formatMinutes(paidBreakMs / MINUTE_MS) });
  return {
    kind: 'item',
    note: [paidBreakText, entry.note].filter(Boolean).join('\n'),
    cells: {
      date: formatDate(entry.date, 'short'),
      site: getPrintedSiteName(entry, localization),
      times: endsNextDay ? t('documents.pdf.nextDay', { times }) : times,
      ...createDurationCells([entry]),
    },
  };
}

function createDayRows(entries: PricedEntry[], localization: Localization): Row[] {
  const rows = entries.map((entry) => createEntryRow(entry, localization));
  if (rows.length === 1) return rows;
  const cells = { site: localization.t('documents.pdf.dayTotal'), ...createDurationCells(entries) };
  return [...rows, { kind: 'subtotal', cells }];
}

function createSiteTotalRows(entries: PricedEntry[], localization: Localization): Row[] {
  const entriesBySite = [...groupBy(entries, (entry) => entry.siteId).values()];
  if (entriesBySite.length < 2) return [];
  return entriesBySite.map((siteEntries) => ({
    kind: 'site-total',
    cells: {
      date: localization.t('documents.pdf.siteTotal'),
      site: getPrintedSiteName(siteEntries[0], localization),
      ...createDurationCells(siteEntries),
    },
  }));
}

/** Returns one group of rows per day, then the totals. */
export function createTimesheetRowGroups(
  entries: PricedEntry[],
  localization: Localization,
): Row[][] {
  const entriesByDate = [...groupBy(entries, (entry) => entry.date).values()];
  const groups = [
    ...entriesByDate.map((dayEntries) => createDayRows(dayEntries, localization)),
    createSiteTotalRows(entries, localization),
  ].filter((rows) => rows.length > 0);
  const cells = { date: localization.t('documents.total'), ...createDurationCells(entries) };
  groups.at(-1)?.push({ kind: 'total', cells });
  return groups;
}
