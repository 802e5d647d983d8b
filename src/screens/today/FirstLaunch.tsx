import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, HeroRings, ListGroup, ListRow, Stack, Text } from '@/components';
import { useIsCrewMember } from '@/hooks/account';
import { useIsShortWindow } from '@/hooks/windowSize';
import { useLocalization } from '@/locales/LocalizationContext';

import { HeroCard } from './HeroCard';

export function FirstLaunch({ onClockIn }: { onClockIn: () => void }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const isCrewMember = useIsCrewMember();
  const isShort = useIsShortWindow();
  return (
    <>
      <HeroCard tone="primary">
        <HeroRings icon="location" size={isShort ? 112 : 160} />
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
      </HeroCard>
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
