import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { TimeEntry } from '@/domain/entry';
import {
  areDraftsEqual,
  type EntryDraft,
  entryDraftSchema,
  mergeDrafts,
  toEntryDraft,
} from '@/domain/entryDraft';

interface EntryFormState {
  form: UseFormReturn<EntryDraft>;
  /** The stored values that the form's values were edited from. */
  baseDraft: EntryDraft;
  /** The user's edits, merged with what is stored now. */
  draft: EntryDraft;
  setDraft: (draft: EntryDraft) => void;
  isDirty: boolean;
  hasStoredEntryChanged: boolean;
}

/** Holds the editor's values. A field that the user has not edited follows `storedEntry`. */
export function useEntryForm(
  initialDraft: EntryDraft,
  storedEntry: TimeEntry | null,
): EntryFormState {
  const form = useForm({
    defaultValues: initialDraft,
    resolver: zodResolver(entryDraftSchema),
    mode: 'onChange',
  });
  const formValues = useWatch({ control: form.control, compute: (values: EntryDraft) => values });
  const [baseDraft, setBaseDraft] = useState(initialDraft);
  const storedDraft = storedEntry ? toEntryDraft(storedEntry) : baseDraft;
  const draft = mergeDrafts(baseDraft, formValues, storedDraft);

  function setDraft(nextDraft: EntryDraft): void {
    setBaseDraft(storedDraft);
    form.reset(nextDraft, { keepErrors: true });
  }

  return {
    form,
    baseDraft,
    draft,
    setDraft,
    isDirty: !areDraftsEqual(draft, storedDraft),
    hasStoredEntryChanged: !areDraftsEqual(initialDraft, storedDraft),
  };
}
