import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/locales/LocalizationContext';
import { sizes, spacing } from '@/theme';

import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { type PageContentProps, PageFrame } from './PageFrame';

export interface StackPageProps extends PageContentProps {
  /** Omit only when the content has a heading of its own. */
  title?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Shown to the right of the title, usually an IconButton. */
  action?: ReactNode;
}

/** The layout of a pushed screen (`onBack`) or a full-screen modal (`onClose`). */
export function StackPage({
  title,
  onBack,
  onClose,
  action,
  ...contentProps
}: StackPageProps): ReactElement {
  const { t } = useLocalization();
  const header = (
    <Row style={styles.header}>
      <Row style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />}
        {onClose && <IconButton icon="close" label={t('common.close')} onPress={onClose} />}
      </Row>
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="headline" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      <Row gap="none" style={styles.side}>
        {action}
      </Row>
    </Row>
  );
  return <PageFrame {...contentProps} header={header} />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  title: { flex: 1 },
});
