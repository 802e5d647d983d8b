import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  type ButtonAction,
  Card,
  HeroRings,
  type IconName,
  Stack,
  StackPage,
  Text,
} from '@/components';
import { useIsShortWindow } from '@/hooks/windowSize';
import { fontFamilies, spacing, typography } from '@/theme';

/** For a field that takes a short code. */
export const CODE_INPUT_STYLE = {
  fontFamily: fontFamilies.semibold,
  fontSize: typography.heading.fontSize,
  letterSpacing: 4,
  textAlign: 'center',
} as const;

interface FormStepProps {
  title: string;
  icon: IconName;
  heading: string;
  message: string;
  submitAction: ButtonAction;
  /** The step's field. */
  children: ReactNode;
  footnote?: string;
  secondaryActions?: ReactNode;
  onBack?: () => void;
}

/** A page that asks one question on the way to joining a crew. */
export function FormStep({
  title,
  icon,
  heading,
  message,
  submitAction,
  children,
  footnote,
  secondaryActions,
  onBack,
}: FormStepProps): ReactElement {
  const navigation = useNavigation();
  // In a short window the keyboard leaves room for the question and its field only.
  const hasIcon = !useIsShortWindow();
  return (
    <StackPage
      title={title}
      onBack={onBack ?? navigation.goBack}
      footer={<Button {...submitAction} />}
    >
      <Card hero tone="primary" gap="lg">
        {hasIcon && <HeroRings icon={icon} size={132} />}
        <Stack gap="xs">
          <Text role="heading" variant="heading" align="center">
            {heading}
          </Text>
          <Text tone="secondary" align="center">
            {message}
          </Text>
        </Stack>
        {children}
      </Card>
      {footnote ? (
        <Text variant="caption" tone="secondary" align="center" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
      {secondaryActions ? <Stack gap="none">{secondaryActions}</Stack> : null}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.lg },
});
