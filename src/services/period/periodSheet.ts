import { listEntriesInDateRange } from '@/db/entries';
import { attachSites } from '@/db/sites';
import { selectCountedEntries } from '@/domain/countedTime';
import type { DateRange } from '@/domain/dates';
import type { TimeEntry } from '@/domain/entry';
import { calculatePeriodTotals, type PeriodTotals } from '@/domain/periodTotals';

import type { AppContext } from '../context';

export interface PeriodSheet extends PeriodTotals {
  range: DateRange;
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
    runningEntry: entries.find((entry) => entry.status === 'running') ?? null,
    unconfirmedEntries: entries.filter((entry) => entry.status === 'unconfirmed'),
  };
}
