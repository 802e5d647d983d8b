import { listEntriesInDateRange } from '@/db/entries';
import { attachSites } from '@/db/sites';
import { selectCountedEntries } from '@/domain/countedTime';
import type { DateRange, LocalDate } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';
import { calculatePeriodTotals, type PeriodTotals } from '@/domain/periodTotals';

import type { AppContext } from '../context';

export interface PeriodSheet extends PeriodTotals {
  range: DateRange;
  /** The dates that have an entry, counted or not. */
  entryDates: LocalDate[];
  /** The entries of the period that the totals leave out. */
  runningEntry: TimeEntry | null;
  unconfirmedEntries: TimeEntry[];
}

export function getPeriodSheet({ db, settings }: AppContext, range: DateRange): PeriodSheet {
  const entries = listEntriesInDateRange(db, range);
  const countedEntries = attachSites(db, selectCountedEntries(entries, settings.get()));
  return {
    range,
    ...calculatePeriodTotals(range, countedEntries),
    entryDates: [...new Set(entries.map((entry) => entry.date))],
    runningEntry: entries.find((entry) => entry.status === 'running') ?? null,
    unconfirmedEntries: entries.filter((entry) => entry.status === 'unconfirmed'),
  };
}
