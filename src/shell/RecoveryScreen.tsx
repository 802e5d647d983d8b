import { getLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, Text } from '@/components';
import { resolveLanguage } from '@/domain/locale';
import { createTranslate } from '@/locales/translate';
import { spacing, ThemeProvider, useTheme } from '@/theme';

interface RecoveryScreenProps {
  failure: 'startup' | 'render';
  error: unknown;
  onRetry: () => void;
}

function RecoveryContent({ failure, error, onRetry }: RecoveryScreenProps): ReactElement {
  const { colors } = useTheme();
  const languageCodes = getLocales().flatMap((locale) => locale.languageCode ?? []);
  const t = createTranslate(resolveLanguage('system', { languageCodes }));
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        icon="construct"
        tone="warning"
        title={t(`errors.recovery.${failure}Title`)}
        message={t(`errors.recovery.${failure}Body`)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
      <Text variant="caption" tone="secondary" align="center" numberOfLines={6} selectable>
        {t('errors.recovery.details', { message: String(error) })}
      </Text>
    </ScrollView>
  );
}

/** Follows the phone's theme and language, because the settings may be what failed to load. */
export function RecoveryScreen(props: RecoveryScreenProps): ReactElement {
  return (
    <ThemeProvider appearance="system">
      <RecoveryContent {...props} />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xxl,
  },
});
