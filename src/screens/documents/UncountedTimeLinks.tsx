import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import type { UncountedTime } from '@/hooks/documents';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { UncountedEntries } from '../period/UncountedEntries';

export function UncountedTimeLinks({ time }: { time: UncountedTime }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation<StackScreenProps<'Export'>['navigation']>();
  const [date] = time.unrecordedVisitDates;
  return (
    <>
      <UncountedEntries sheet={time} />
      {date && (
        <ListGroup>
          <ListRow
            icon="location"
            tone="warning"
            title={t('documents.options.unrecordedVisits', {
              count: time.unrecordedVisitDates.length,
            })}
            onPress={() => navigation.popTo('Tabs', { screen: 'PayPeriod', params: { date } })}
          />
        </ListGroup>
      )}
    </>
  );
}
