import { useConfirm, useToast } from '@/components';
import type { TimeEntry } from '@/domain/entry';
import type { WithSite } from '@/domain/site';
import { useDeleteEntry, useRestoreEntry } from '@/hooks/entries';
import { describeEntry } from '@/locales/entryText';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';

interface EntryDeletion {
  /** Asks for confirmation, deletes `entry` and offers Undo. */
  requestDeletion: (entry: WithSite<TimeEntry>) => Promise<void>;
  /** True from the confirmation on, unless the write fails. */
  isDeleting: boolean;
}

export function useEntryDeletion(onDeleted: () => void): EntryDeletion {
  const localization = useLocalization();
  const { t } = localization;
  const { showToast } = useToast();
  const confirm = useConfirm();
  const deleteEntry = useDeleteEntry();
  const restoreEntry = useRestoreEntry();

  async function undoDeletion(entry: TimeEntry): Promise<void> {
    try {
      await restoreEntry.mutateAsync(entry);
    } catch (error) {
      // `entry` is the only copy, so Retry must not time out as a toast would.
      const shouldRetry = await confirm({
        title: t('entries.editor.undoFailed'),
        message: getErrorMessage(error, localization),
        confirmLabel: t('common.retry'),
      });
      if (shouldRetry) await undoDeletion(entry);
    }
  }

  function handleDeleted(deletedEntry: TimeEntry | null): void {
    onDeleted();
    if (!deletedEntry) return;
    showToast({
      message: t('entries.editor.deleted'),
      action: { label: t('common.undo'), onPress: () => void undoDeletion(deletedEntry) },
    });
  }

  async function requestDeletion(entry: WithSite<TimeEntry>): Promise<void> {
    const isConfirmed = await confirm({
      title: t('entries.editor.deleteTitle'),
      message: t('entries.editor.deleteBody', { entry: describeEntry(entry, localization) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteEntry.mutate(entry.id, { onSuccess: handleDeleted });
  }

  return { requestDeletion, isDeleting: deleteEntry.isPending || deleteEntry.isSuccess };
}
