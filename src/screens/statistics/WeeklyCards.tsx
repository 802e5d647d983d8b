import type { ReactElement } from 'react';

import type { Statistics } from '@/hooks/statistics';

import { EarningsCard } from './EarningsCard';
import { HoursCard } from './HoursCard';
import { useWeekSelection } from './useWeekSelection';

/** Owns the selection that both charts share, so that a drag does not re-render the site list. */
export function WeeklyCards({ statistics }: { statistics: Statistics }): ReactElement {
  const selection = useWeekSelection(statistics.weeks);
  return (
    <>
      <HoursCard statistics={statistics} selection={selection} />
      <EarningsCard statistics={statistics} selection={selection} />
    </>
  );
}
