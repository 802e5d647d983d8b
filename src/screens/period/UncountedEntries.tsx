import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import type { PeriodSheet } from '@/hooks/period';
import { useLocalization } from '@/locales/LocalizationContext';

interface UncountedEntriesProps {
  sheet: Pick<PeriodSheet, 'runningEntry' | 'unconfirmedEntries'>;
}

/** Links to the entries that a total leaves out. */
export function UncountedEntries({ sheet }: UncountedEntriesProps): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { runningEntry, unconfirmedEntries } = sheet;
  const [firstUnconfirmedEntry] = unconfirmedEntries;
  if (!runningEntry && !firstUnconfirmedEntry) return null;
  return (
    <ListGroup>
      {runningEntry && (
        <ListRow
          icon="time"
          tone="success"
          title={t('period.sheet.runningLeftOut')}
          onPress={() => navigation.navigate('EntryEditor', { entryId: runningEntry.id })}
        />
      )}
      {firstUnconfirmedEntry && (
        <ListRow
          icon="alert-circle"
          tone="warning"
          title={t('period.sheet.unconfirmedLeftOut', { count: unconfirmedEntries.length })}
          onPress={() => navigation.navigate('EntryEditor', { entryId: firstUnconfirmedEntry.id })}
        />
      )}
    </ListGroup>
  );
}
