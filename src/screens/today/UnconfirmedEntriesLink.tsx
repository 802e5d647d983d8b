import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import type { TodayOverview } from '@/hooks/today';
import { useLocalization } from '@/locales/LocalizationContext';
import type { TabScreenProps } from '@/navigation/routes';

/** Links to the entries that the totals leave out. Renders nothing if there are none. */
export function UnconfirmedEntriesLink({
  overview,
}: {
  overview: TodayOverview;
}): ReactElement | null {
  const { t } = useLocalization();
  const navigation = useNavigation<TabScreenProps<'Today'>['navigation']>();
  const entries = overview.periodEntries.filter((entry) => entry.status === 'unconfirmed');
  const [firstEntry] = entries;
  if (!firstEntry) return null;

  return (
    <ListGroup>
      <ListRow
        icon="alert-circle"
        tone="warning"
        title={t('today.entries.unconfirmed', { count: entries.length })}
        subtitle={t('today.entries.unconfirmedBody')}
        onPress={() =>
          entries.length === 1
            ? navigation.navigate('EntryEditor', { entryId: firstEntry.id })
            : navigation.navigate('Entries', { range: overview.period })
        }
      />
    </ListGroup>
  );
}
