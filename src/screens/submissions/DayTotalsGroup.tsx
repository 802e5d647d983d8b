import type { ReactElement } from 'react';

import { DayRow, ListGroup } from '@/components';
import type { DayTotal } from '@/domain/crew/submission';

export function DayTotalsGroup({
  days,
  footnote,
}: {
  days: DayTotal[];
  footnote?: string;
}): ReactElement {
  const maxMinutes = Math.max(...days.map((day) => day.minutes));
  return (
    <ListGroup footnote={footnote}>
      {days.map((day) => (
        <DayRow key={day.date} {...day} maxMinutes={maxMinutes} />
      ))}
    </ListGroup>
  );
}
