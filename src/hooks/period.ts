import type { DateRange } from '@/domain/dates';
import { getPeriodSheet, type PeriodSheet } from '@/services/period/periodSheet';

import { useLocalQuery } from './localData';

export type { PeriodSheet };

export function usePeriodSheet(range: DateRange): PeriodSheet {
  return useLocalQuery(['periodSheet', range], (context) => getPeriodSheet(context, range));
}
