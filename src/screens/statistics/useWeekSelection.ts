import { useState } from 'react';

import { playHaptic } from '@/components';
import type { LocalDate } from '@/domain/dates';
import type { WeekTotals } from '@/domain/statistics';

export interface WeekSelection {
  index: number;
  /** An index beyond either end selects the week at that end. */
  selectIndex: (index: number) => void;
}

/** Holds the week that the charts highlight: the current one, unless another in `weeks` is chosen. */
export function useWeekSelection(weeks: WeekTotals[]): WeekSelection {
  const [selectedStart, setSelectedStart] = useState<LocalDate>();
  const lastIndex = weeks.length - 1;
  const matchIndex = weeks.findIndex((week) => week.range.start === selectedStart);
  const index = matchIndex === -1 ? lastIndex : matchIndex;

  function selectIndex(requestedIndex: number): void {
    const nextIndex = Math.min(Math.max(requestedIndex, 0), lastIndex);
    if (nextIndex === index) return;
    void playHaptic('selection');
    setSelectedStart(weeks[nextIndex]?.range.start);
  }

  return { index, selectIndex };
}
