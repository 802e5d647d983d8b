import { type ReactElement, useRef } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import {
  Banner,
  Button,
  Card,
  IconButton,
  playHaptic,
  StackPage,
  TextField,
  useConfirm,
  useToast,
} from '@/components';
import { MINUTE_MS } from '@/domain/dates';
import { getWorkedMs, MAX_NOTE_LENGTH, type TimeEntry } from '@/domain/entry';
import type { DraftStatus } from '@/domain/entryDraft';
import type { WithSite } from '@/domain/site';
import { useDiscardGuard } from '@/hooks/discardGuard';
import {
  type InitialEntryDraft,
  useDeleteEntry,
  useDraftPreview,
  useRestoreEntry,
  useSaveEntry,
} from '@/hooks/entries';
import { useNow } from '@/hooks/time';
import { describeEntry } from '@/locales/entryText';
import { useLocalization } from '@/locales/LocalizationContext';

import { BreaksSection } from './BreaksSection';
import { DraftProblemBanner } from './DraftProblemBanner';
import { DurationTiles } from './DurationTiles';
import { EntryFields } from './EntryFields';
import { useEntryForm } from './useEntryForm';

interface EntryFormProps {
  initial: InitialEntryDraft;
  /** Null for a new entry, and for one that was deleted while the form was open. */
  storedEntry: WithSite<TimeEntry> | null;
  onClose: () => void;
}

export function EntryForm({ initial, storedEntry, onClose }: EntryFormProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { showToast } = useToast();
  const confirm = useConfirm();
  const now = useNow(MINUTE_MS);
  const { form, baseDraft, draft, setDraft, isDirty, hasStoredEntryChanged } = useEntryForm(
    initial.draft,
    storedEntry,
  );
  const note = useController({ control: form.control, name: 'note' });
  const noteInputRef = useRef<TextInput>(null);
  const { entry, problem } = useDraftPreview(initial.id, draft);
  const closeWithoutAsking = useDiscardGuard(isDirty);
  const saveEntry = useSaveEntry();
  const deleteEntry = useDeleteEntry();
  const restoreEntry = useRestoreEntry();
  // The form's own write must not be reported as a change from elsewhere while the screen closes.
  const isClosing = [saveEntry, deleteEntry].some((write) => write.isPending || write.isSuccess);
  const isRunning = draft.end === null;
  const needsConfirmation = !isRunning && storedEntry?.status !== 'confirmed';

  function saveDraft(status: DraftStatus, message: string): void {
    if (isClosing) return;
    function finishSaving(): void {
      void playHaptic('success');
      closeWithoutAsking();
      showToast({ message });
    }
    void form.handleSubmit(
      (values) =>
        saveEntry.mutate(
          { id: initial.id, baseDraft, draft: values, status },
          { onSuccess: finishSaving },
        ),
      () => noteInputRef.current?.focus(),
    )();
  }

  function finishDeleting(deletedEntry: TimeEntry | null): void {
    closeWithoutAsking();
    if (!deletedEntry) return;
    showToast({
      message: t('entries.editor.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreEntry.mutate(deletedEntry) },
    });
  }

  async function confirmDeletion(target: WithSite<TimeEntry>): Promise<void> {
    const isConfirmed = await confirm({
      title: t('entries.editor.deleteTitle'),
      message: t('entries.editor.deleteBody', { entry: describeEntry(target, localization) }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteEntry.mutate(target.id, { onSuccess: finishDeleting });
  }

  return (
    <StackPage
      title={t(initial.isNew ? 'entries.editor.newTitle' : 'entries.editor.editTitle')}
      onClose={onClose}
      action={
        storedEntry && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('entries.editor.delete')}
            onPress={() => void confirmDeletion(storedEntry)}
          />
        )
      }
      footer={
        <Button
          size={needsConfirmation ? 'large' : 'medium'}
          label={t(needsConfirmation ? 'entries.editor.confirm' : 'entries.editor.saveChanges')}
          disabled={problem !== null}
          onPress={() =>
            saveDraft(
              'confirmed',
              t(needsConfirmation ? 'entries.editor.confirmed' : 'entries.editor.saved'),
            )
          }
        />
      }
    >
      {!isClosing && hasStoredEntryChanged && storedEntry && (
        <Banner title={t('entries.editor.changedTitle')} body={t('entries.editor.changedBody')} />
      )}
      {!isClosing && !initial.isNew && !storedEntry && (
        <Banner
          tone="warning"
          title={t('entries.editor.deletedElsewhereTitle')}
          body={t('entries.editor.deletedElsewhereBody')}
        />
      )}
      <DurationTiles workedMinutes={Math.floor(getWorkedMs(entry, now) / MINUTE_MS)} />
      <EntryFields
        draft={draft}
        site={entry.site}
        status={storedEntry?.status}
        violation={problem?.violation}
        onChange={setDraft}
      />
      {problem && <DraftProblemBanner problem={problem} date={entry.date} onFix={setDraft} />}
      <BreaksSection
        draft={draft}
        violation={problem?.violation}
        onChange={(breaks) => setDraft({ ...draft, breaks })}
      />
      <Card>
        <TextField
          multiline
          ref={noteInputRef}
          label={t('entries.editor.note')}
          placeholder={t('entries.editor.notePlaceholder')}
          value={draft.note}
          onChangeText={note.field.onChange}
          error={
            note.fieldState.error &&
            t('entries.editor.noteTooLong', {
              max: MAX_NOTE_LENGTH,
              length: draft.note.trim().length,
            })
          }
        />
      </Card>
      {!isRunning && (
        <Button
          variant="plain"
          label={t('entries.editor.saveForLater')}
          disabled={problem !== null}
          onPress={() => saveDraft('unconfirmed', t('entries.editor.savedForLater'))}
        />
      )}
    </StackPage>
  );
}
