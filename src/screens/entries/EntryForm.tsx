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
  useToast,
} from '@/components';
import { MINUTE_MS } from '@/domain/dates';
import { getWorkedMs, MAX_NOTE_LENGTH, type TimeEntry } from '@/domain/entry';
import type { DraftStatus } from '@/domain/entryDraft';
import type { WithSite } from '@/domain/site';
import { useDiscardGuard } from '@/hooks/discardGuard';
import { type InitialEntryDraft, useDraftPreview, useSaveEntry } from '@/hooks/entries';
import { useNow } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';

import { BreaksSection } from './BreaksSection';
import { DraftProblemBanner } from './DraftProblemBanner';
import { DurationTiles } from './DurationTiles';
import { EntryFields } from './EntryFields';
import { useEntryDeletion } from './useEntryDeletion';
import { useEntryForm } from './useEntryForm';

interface EntryFormProps {
  initial: InitialEntryDraft;
  /** Null for a new entry, and for one that was deleted while the form was open. */
  storedEntry: WithSite<TimeEntry> | null;
  onClose: () => void;
}

export function EntryForm({ initial, storedEntry, onClose }: EntryFormProps): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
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
  const { requestDeletion, isDeleting } = useEntryDeletion(closeWithoutAsking);
  // The form's own write must not be reported as a change from elsewhere while the screen closes.
  const isClosing = saveEntry.isPending || saveEntry.isSuccess || isDeleting;
  const isRunning = draft.end === null;
  const isEndingShift = !isRunning && storedEntry?.status === 'running';
  const needsConfirmation = !isRunning && storedEntry?.status !== 'confirmed';

  function saveDraft(status: DraftStatus): void {
    if (isClosing) return;
    const confirmedKey = needsConfirmation ? 'confirmed' : 'saved';
    const messageKey = status === 'confirmed' ? confirmedKey : 'savedForLater';
    function handleSaved(): void {
      void playHaptic('success');
      closeWithoutAsking();
      showToast({ message: t(`entries.editor.${messageKey}`) });
    }
    void form.handleSubmit(
      (values) =>
        saveEntry.mutate(
          { id: initial.id, baseDraft, draft: values, status },
          { onSuccess: handleSaved },
        ),
      () => noteInputRef.current?.focus(),
    )();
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
            onPress={() => void requestDeletion(storedEntry)}
          />
        )
      }
      footer={
        <Button
          size={needsConfirmation ? 'large' : 'medium'}
          label={t(needsConfirmation ? 'entries.editor.confirm' : 'entries.editor.saveChanges')}
          disabled={problem !== null}
          onPress={() => saveDraft('confirmed')}
        />
      }
    >
      {!isClosing && hasStoredEntryChanged && storedEntry && (
        <Banner
          announced
          title={t('entries.editor.changedTitle')}
          body={t('entries.editor.changedBody')}
        />
      )}
      {!isClosing && !initial.isNew && !storedEntry && (
        <Banner
          announced
          tone="warning"
          title={t('entries.editor.deletedElsewhereTitle')}
          body={t('entries.editor.deletedElsewhereBody')}
        />
      )}
      <DurationTiles workedMinutes={Math.floor(getWorkedMs(entry, now) / MINUTE_MS)} />
      <EntryFields
        draft={draft}
        site={entry.site}
        status={isEndingShift ? undefined : storedEntry?.status}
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
          onPress={() => saveDraft('unconfirmed')}
        />
      )}
    </StackPage>
  );
}
