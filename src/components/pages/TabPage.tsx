import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { type PageContentProps, PageFrame } from './PageFrame';

export interface TabPageProps extends PageContentProps {
  title: string;
  subtitle?: string;
  /** Shown to the right of the title, usually an IconButton. */
  action?: ReactNode;
}

/** The layout of a tab's screen. */
export function TabPage({ title, subtitle, action, ...contentProps }: TabPageProps): ReactElement {
  const header = (
    <Row style={styles.header}>
      <Stack flex gap="none">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {action}
    </Row>
  );
  return <PageFrame {...contentProps} header={header} />;
}

const styles = StyleSheet.create({
  header: {
    marginLeft: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
