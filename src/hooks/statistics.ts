import { getStatistics, type Statistics } from '@/services/statistics/statistics';

import { useLocalQuery } from './localData';
import { useToday } from './time';

export type { Statistics };

export function useStatistics(weekCount: number): Statistics {
  const today = useToday();
  return useLocalQuery(['statistics', weekCount, today], (context) =>
    getStatistics(context, weekCount),
  );
}
