import type { ReactElement } from 'react';

import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { Button } from '../Button';
import { Text } from '../Text';
import { SheetModal } from './SheetModal';

export interface ConfirmOptions {
  title: string;
  /** The consequence. For a destructive action, what is lost. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface ConfirmSheetProps extends ConfirmOptions {
  visible: boolean;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: ConfirmSheetProps): ReactElement {
  const { t } = useLocalization();
  return (
    <SheetModal
      visible={visible}
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        <>
          <Button
            size="large"
            tone={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="tinted"
            tone="neutral"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </>
      }
    >
      {message ? (
        <Text tone="secondary" style={{ paddingHorizontal: spacing.xs }}>
          {message}
        </Text>
      ) : null}
    </SheetModal>
  );
}
