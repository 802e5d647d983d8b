import type { ReactElement, ReactNode } from 'react';

import { useLocalization } from '@/locales/LocalizationContext';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

export interface ErrorStateProps {
  title?: string;
  /** The cause of the failure. */
  message: string;
  onRetry?: () => void;
  retrying?: boolean;
  children?: ReactNode;
}

export function ErrorState({
  title,
  message,
  onRetry,
  retrying,
  children,
}: ErrorStateProps): ReactElement {
  const { t } = useLocalization();
  useAnnouncement(message);
  return (
    <EmptyState
      icon="alert"
      tone="danger"
      title={title ?? t('components.errorTitle')}
      message={message}
      action={
        onRetry && {
          label: t('common.retry'),
          icon: 'refresh',
          variant: 'tinted',
          loading: retrying,
          onPress: onRetry,
        }
      }
    >
      {children}
    </EmptyState>
  );
}
