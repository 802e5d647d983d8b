import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Card, Divider, IconTile, Row, Stack, Text } from '@/components';
import type { BrandingFormValues } from '@/domain/documents/branding';
import { useLocalization } from '@/locales/LocalizationContext';
import { lightTheme, radius } from '@/theme';

const LOGO_SIZE = 64;

export function LetterheadPreview({
  businessName,
  businessContact,
  logoUri,
}: Partial<BrandingFormValues>): ReactElement {
  const { t } = useLocalization();
  return (
    <Card hero tone="primary" gap="md">
      <Row gap="md" align="flex-start">
        {logoUri ? (
          <Image
            accessibilityLabel={t('branding.logo')}
            source={{ uri: logoUri }}
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile icon="business" size={LOGO_SIZE} />
        )}
        <Stack flex gap="xs">
          <Text variant="heading">{businessName?.trim() || t('branding.sampleName')}</Text>
          <Text variant="caption" tone="secondary" numberOfLines={6}>
            {businessContact?.trim() || t('branding.sampleContact')}
          </Text>
        </Stack>
      </Row>
      <Divider />
      <Text variant="caption" tone="secondary">
        {t('branding.preview')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: radius.chip,
    // A transparent logo is printed on white, whatever the theme.
    backgroundColor: lightTheme.colors.card,
  },
});
