import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Card, IconTile, Row, SectionHeading, Stack, Text } from '@/components';
import type { BrandingFormValues } from '@/domain/documents/branding';
import { useLocalization } from '@/locales/LocalizationContext';
import { lightTheme, radius } from '@/theme';

const LOGO_SIZE = 56;

export function LetterheadPreview({
  businessName,
  businessContact,
  logoUri,
}: Partial<BrandingFormValues>): ReactElement {
  const { t } = useLocalization();
  return (
    <Stack gap="none">
      <SectionHeading title={t('branding.preview')} />
      <Card tone="primary">
        <Row gap="md">
          {logoUri ? (
            <Image
              accessibilityLabel={t('branding.logo')}
              source={{ uri: logoUri }}
              resizeMode="contain"
              style={styles.logo}
            />
          ) : (
            <IconTile icon="business" variant="filled" size={LOGO_SIZE} />
          )}
          <Stack flex gap="none">
            <Text variant="heading">{businessName?.trim() || t('branding.sampleName')}</Text>
            <Text variant="caption" tone="secondary" numberOfLines={6}>
              {businessContact?.trim() || t('branding.sampleContact')}
            </Text>
          </Stack>
        </Row>
      </Card>
    </Stack>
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
