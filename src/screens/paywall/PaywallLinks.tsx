import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { type ButtonAction, Row, Text, Touchable } from '@/components';
import type { Checkout } from '@/hooks/billing';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing, useTheme } from '@/theme';

interface TextLinkProps extends ButtonAction {
  disabled?: boolean;
}

function TextLink({ label, onPress, loading, disabled }: TextLinkProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      {loading && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
      <Text variant="caption" weight="semibold" tone={disabled ? 'secondary' : 'primary'}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Terms and Privacy, preceded by Restore Purchases when `checkout` is given. */
export function PaywallLinks({ checkout }: { checkout?: Checkout }): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  // At large text sizes the links' own padding is no wider than a space between words.
  const columnGap = fontScale > 1 ? spacing.lg : 0;
  return (
    <Row wrap gap="none" justify="space-evenly" style={{ columnGap }}>
      {checkout && (
        <TextLink
          label={t('billing.restore')}
          loading={checkout.isRestoring}
          disabled={checkout.isRestoring || checkout.isPurchasing}
          onPress={checkout.restorePurchases}
        />
      )}
      <TextLink label={t('billing.termsLink')} onPress={() => navigation.navigate('Terms')} />
      <TextLink label={t('billing.privacyLink')} onPress={() => navigation.navigate('Privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
});
