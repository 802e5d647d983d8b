import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button, Card, HeroRings, ListGroup, ListRow, Stack, Text } from '@/components';
import { useIsCrewMember } from '@/hooks/account';
import { useLocalization } from '@/locales/LocalizationContext';

/** Below this window height the illustration shrinks, so that both buttons stay in view. */
const MIN_REGULAR_HEIGHT = 720;

export function FirstLaunch({ onClockIn }: { onClockIn: () => void }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isCrewMember = useIsCrewMember();
  const { height } = useWindowDimensions();
  return (
    <>
      <Card hero tone="primary">
        <HeroRings icon="location" size={height < MIN_REGULAR_HEIGHT ? 112 : 160} />
        <Stack gap="sm">
          <Text role="heading" variant="heading" align="center">
            {t('sites.list.emptyTitle')}
          </Text>
          <Text tone="secondary" align="center">
            {t('sites.list.emptyBody')}
          </Text>
        </Stack>
        <Button
          size="large"
          icon="add"
          label={t('sites.list.add')}
          onPress={() => navigation.navigate('SiteEditor')}
        />
        <Button
          variant="tinted"
          tone="neutral"
          label={t('today.firstLaunch.clockIn')}
          onPress={onClockIn}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon="phone-portrait"
          tone="info"
          title={t('today.firstLaunch.noAccountTitle')}
          subtitle={t('today.firstLaunch.noAccountBody')}
        />
        <ListRow
          icon="shield-checkmark"
          tone="success"
          title={t('today.firstLaunch.noTrailTitle')}
          subtitle={t('today.firstLaunch.noTrailBody')}
        />
        {!isCrewMember && (
          <ListRow
            icon="people"
            title={t('today.firstLaunch.crewCode')}
            onPress={() => navigation.navigate('JoinOrganization')}
          />
        )}
        <ListRow
          icon="archive"
          tone="warning"
          title={t('today.firstLaunch.restoreBackup')}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListGroup>
    </>
  );
}
