import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button, IconButton, playHaptic, StackPage, useToast } from '@/components';
import type { PlannedShift } from '@/domain/schedule/plannedShift';
import { listDraftDates, type ShiftDraft, shiftDraftSchema } from '@/domain/schedule/shiftDraft';
import { useDiscardGuard } from '@/hooks/discardGuard';
import {
  type ShiftDraftInput,
  useDeletePlannedShifts,
  useRestorePlannedShifts,
  useSavePlannedShifts,
  useShiftDraftPreview,
} from '@/hooks/schedule';
import { useLocalization } from '@/locales/LocalizationContext';

import { CopyDaysField } from './CopyDaysField';
import { ReminderField } from './ReminderField';
import { ShiftFields } from './ShiftFields';
import { ViolationBanner } from './ViolationBanner';

interface PlannedShiftFormProps {
  initial: ShiftDraftInput;
  isNew: boolean;
  onClose: () => void;
}

export function PlannedShiftForm({ initial, isNew, onClose }: PlannedShiftFormProps): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const { id } = initial;
  const form = useForm({ defaultValues: initial.draft, resolver: zodResolver(shiftDraftSchema) });
  const draft = useWatch({ control: form.control, compute: (values: ShiftDraft) => values });
  const { site, violation } = useShiftDraftPreview({ id, draft });
  const closeWithoutAsking = useDiscardGuard(form.formState.isDirty);
  const saveShifts = useSavePlannedShifts();
  const deleteShifts = useDeletePlannedShifts();
  const restoreShifts = useRestorePlannedShifts();
  const isClosing = [saveShifts, deleteShifts].some((write) => write.isPending || write.isSuccess);
  // While the screen closes, the draft overlaps the copies that it has just stored.
  const visibleViolation = isClosing ? null : violation;
  const isCopyInvalid = visibleViolation !== null && visibleViolation.date !== draft.date;

  function setDraft(nextDraft: ShiftDraft): void {
    form.reset(nextDraft, { keepDefaultValues: true });
  }

  function finishSaving(shifts: PlannedShift[]): void {
    const undoSave = (): void => deleteShifts.mutate(shifts.map((shift) => shift.id));
    void playHaptic('success');
    closeWithoutAsking();
    showToast({
      message: t('schedule.editor.saved', { count: shifts.length }),
      action: isNew ? { label: t('common.undo'), onPress: undoSave } : undefined,
    });
  }

  function finishDeleting(shifts: PlannedShift[]): void {
    closeWithoutAsking();
    showToast({
      message: t('schedule.editor.deleted'),
      action: { label: t('common.undo'), onPress: () => restoreShifts.mutate(shifts) },
    });
  }

  function saveDraft(values: ShiftDraft): void {
    if (!isClosing) saveShifts.mutate({ id, draft: values }, { onSuccess: finishSaving });
  }

  function deleteShift(): void {
    if (!isClosing) deleteShifts.mutate([id], { onSuccess: finishDeleting });
  }

  const violationBanner = visibleViolation && (
    <ViolationBanner violation={visibleViolation} draft={draft} onChange={setDraft} />
  );

  return (
    <StackPage
      title={t(isNew ? 'schedule.editor.newTitle' : 'schedule.editor.editTitle')}
      onClose={onClose}
      action={
        !isNew && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('schedule.editor.delete')}
            onPress={deleteShift}
          />
        )
      }
      footer={
        <Button
          label={t('schedule.editor.save', { count: listDraftDates(draft).length })}
          disabled={visibleViolation !== null}
          onPress={() => void form.handleSubmit(saveDraft)()}
        />
      }
    >
      <ShiftFields
        draft={draft}
        site={site}
        violation={isCopyInvalid ? null : visibleViolation}
        onChange={setDraft}
      />
      {!isCopyInvalid && violationBanner}
      <CopyDaysField draft={draft} invalidDate={visibleViolation?.date} onChange={setDraft} />
      {isCopyInvalid && violationBanner}
      <ReminderField draft={draft} onChange={setDraft} />
    </StackPage>
  );
}
