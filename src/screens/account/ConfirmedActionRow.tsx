import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  type ConfirmOptions,
  ListRow,
  type ListRowProps,
  useConfirm,
  useToast,
} from '@/components';
import type { ServerAction } from '@/hooks/serverData';
import { useLocalization } from '@/locales/LocalizationContext';

interface ConfirmedActionRowProps extends Pick<
  ListRowProps,
  'title' | 'icon' | 'tone' | 'titleTone'
> {
  action: ServerAction;
  confirmation: ConfirmOptions;
  successMessage: string;
}

/** A list row that asks for confirmation, runs `action` and reports the result in a toast. */
export function ConfirmedActionRow({
  action,
  confirmation,
  successMessage,
  ...rowProps
}: ConfirmedActionRowProps): ReactElement {
  const { t } = useLocalization();
  const confirm = useConfirm();
  const { showToast } = useToast();

  async function confirmAction(): Promise<void> {
    if (await confirm(confirmation)) {
      action.run(undefined, () => showToast({ message: successMessage }));
    }
  }

  return (
    <ListRow
      {...rowProps}
      chevron={false}
      disabled={action.isPending}
      trailing={action.isPending && <ActivityIndicator aria-label={t('components.loading')} />}
      onPress={confirmAction}
    />
  );
}
