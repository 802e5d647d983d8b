import { findRunningEntry } from '@/db/entries';
import { findSite } from '@/db/sites';
import type { DateRange } from '@/domain/dates';
import { type EarningsTotals, type ShiftPayBasis, sumEarnings, toPayRule } from '@/domain/earnings';
import { expandToWorkweeks } from '@/domain/overtime';

import { isPro } from '../billing/entitlement';
import type { AppContext } from '../context';
import { listPricedEntries } from './pricedEntries';

/** Returns null without Pro. */
export function getEarnings(context: AppContext, range: DateRange): EarningsTotals | null {
  return isPro(context) ? sumEarnings(listPricedEntries(context, range)) : null;
}

/** Returns null without Pro or without a running entry. */
export function getShiftPayBasis(context: AppContext): ShiftPayBasis | null {
  const entry = isPro(context) ? findRunningEntry(context.db) : null;
  if (!entry) return null;
  const rule = toPayRule(context.settings.get());
  const workweek = expandToWorkweeks({ start: entry.date, end: entry.date }, rule.workweekStartDay);
  return {
    entry: { ...entry, site: findSite(context.db, entry.siteId) },
    earlierEntries: listPricedEntries(context, workweek),
    rule,
  };
}
