import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';
import { describeRounding } from '@/locales/roundingText';

export function HoursSection(): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const settings = useSettings();
  return (
    <ListGroup title={t('settings.sections.hours')}>
      <ListRow
        icon="sync"
        tone="info"
        title={t('settings.rounding')}
        value={describeRounding(settings, t)}
        onPress={() => navigation.navigate('RoundingSettings')}
      />
      <ListRow
        icon="calendar"
        title={t('settings.payPeriod')}
        value={t(`period.types.${settings.periodType}`)}
        onPress={() => navigation.navigate('PayPeriodSettings')}
      />
    </ListGroup>
  );
}
