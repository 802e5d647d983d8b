import type { ReactElement } from 'react';

import { IconTile, ListGroup, ListRow, Stack, Text } from '@/components';
import { useLocalization } from '@/locales/LocalizationContext';

const FEATURES = [
  { key: 'rates', icon: 'cash', tone: 'success' },
  { key: 'overtime', icon: 'cafe', tone: 'warning' },
  { key: 'documents', icon: 'document-text', tone: 'info' },
  { key: 'insights', icon: 'bar-chart', tone: 'primary' },
] as const;

interface ProHeadingProps {
  title: string;
  hasIcon?: boolean;
}

export function ProHeading({ title, hasIcon = true }: ProHeadingProps): ReactElement {
  const { t } = useLocalization();
  return (
    <Stack align="center">
      {hasIcon && <IconTile icon="ribbon" variant="filled" size={64} />}
      <Stack gap="none">
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text tone="secondary" align="center">
          {t('billing.productName')}
        </Text>
      </Stack>
    </Stack>
  );
}

export function ProFeatures(): ReactElement {
  const { t } = useLocalization();
  return (
    <ListGroup>
      {FEATURES.map(({ key, icon, tone }) => (
        <ListRow key={key} icon={icon} tone={tone} title={t(`billing.features.${key}`)} />
      ))}
    </ListGroup>
  );
}
