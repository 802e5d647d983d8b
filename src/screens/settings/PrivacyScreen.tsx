import type { ReactElement } from 'react';

import { Card, EmptyState, IconTile, Row, Stack, StackPage, Text } from '@/components';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

const TOPICS = [
  { key: 'local', icon: 'phone-portrait', tone: 'info' },
  { key: 'location', icon: 'shield-checkmark', tone: 'success' },
  { key: 'crew', icon: 'people', tone: 'primary' },
  { key: 'map', icon: 'map', tone: 'info' },
  { key: 'tracking', icon: 'eye-off', tone: 'warning' },
  { key: 'deletion', icon: 'trash', tone: 'danger' },
] as const;

export function PrivacyScreen({ navigation }: StackScreenProps<'Privacy'>): ReactElement {
  const { t } = useLocalization();
  return (
    <StackPage title={t('settings.privacy.title')} onBack={navigation.goBack}>
      <EmptyState
        icon="lock-closed"
        tone="success"
        title={t('settings.privacy.heading')}
        message={t('settings.privacy.intro')}
      />
      {TOPICS.map(({ key, icon, tone }) => (
        <Card key={key} gap="sm">
          <Row gap="md">
            <IconTile icon={icon} tone={tone} />
            <Stack flex>
              <Text variant="headline" role="heading">
                {t(`settings.privacy.${key}.title`)}
              </Text>
            </Stack>
          </Row>
          <Text tone="secondary">{t(`settings.privacy.${key}.body`)}</Text>
        </Card>
      ))}
    </StackPage>
  );
}
