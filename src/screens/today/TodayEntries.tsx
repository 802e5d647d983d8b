import type { ReactElement } from 'react';

import { ListGroup } from '@/components';
import type { TodayOverview } from '@/hooks/today';
import { useLocalization } from '@/locales/LocalizationContext';

import { EntryRow } from '../entries/EntryRow';

export function TodayEntries({ overview }: { overview: TodayOverview }): ReactElement | null {
  const { date, todayEntries } = overview;
  const { t, formatDate } = useLocalization();
  if (todayEntries.length === 0) return null;

  const overnightEntry = todayEntries.find((entry) => entry.date !== date);
  const footnote =
    overnightEntry &&
    t('today.entries.earlierStart', { date: formatDate(overnightEntry.date, 'heading') });
  return (
    <ListGroup title={t('today.entries.title')} footnote={footnote}>
      {todayEntries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </ListGroup>
  );
}
