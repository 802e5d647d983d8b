import type { ReactElement } from 'react';

import { Card, IconTile, Row, StackPage, Text } from '@/components';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

const SECTIONS = [
  { key: 'free', icon: 'time', tone: 'success' },
  { key: 'payment', icon: 'card', tone: 'primary' },
  { key: 'trial', icon: 'gift', tone: 'warning' },
  { key: 'cancellation', icon: 'arrow-undo', tone: 'info' },
  { key: 'data', icon: 'phone-portrait', tone: 'success' },
  { key: 'accuracy', icon: 'calculator', tone: 'primary' },
] as const;

export function TermsScreen({ navigation }: StackScreenProps<'Terms'>): ReactElement {
  const { t } = useLocalization();
  return (
    <StackPage title={t('billing.terms.title')} onBack={navigation.goBack}>
      {SECTIONS.map(({ key, icon, tone }) => (
        <Card key={key} gap="sm">
          <Row gap="md">
            <IconTile icon={icon} tone={tone} />
            <Text role="heading" variant="headline">
              {t(`billing.terms.${key}.title`)}
            </Text>
          </Row>
          <Text tone="secondary">{t(`billing.terms.${key}.body`)}</Text>
        </Card>
      ))}
    </StackPage>
  );
}
