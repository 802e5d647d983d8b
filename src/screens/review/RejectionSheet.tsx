import type { ReactElement } from 'react';

import { Button, FormTextField, Sheet, useToast } from '@/components';
import { rejectionCommentSchema } from '@/domain/crew/forms';
import type { ReviewSubmission } from '@/domain/crew/review';
import { useDiscardGuard } from '@/hooks/discardGuard';
import { useRejectSubmission } from '@/hooks/review';
import { useSingleFieldForm } from '@/hooks/singleFieldForm';
import { useLocalization } from '@/locales/LocalizationContext';

interface RejectionSheetProps {
  visible: boolean;
  submission: ReviewSubmission;
  onClose: () => void;
}

/** Closing the sheet keeps the typed comment. A successful rejection also closes the screen. */
export function RejectionSheet({
  visible,
  submission,
  onClose,
}: RejectionSheetProps): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const name = submission.memberName;
  const reject = useRejectSubmission(submission.id);
  const form = useSingleFieldForm({
    schema: rejectionCommentSchema,
    mutation: reject,
    submitLabel: t('review.reject.confirm'),
    onSuccess: onClose,
  });
  const closeScreen = useDiscardGuard(form.isDirty && submission.canDecide);

  function finishRejection(): void {
    if (!reject.isSuccess) return;
    showToast({ message: t('review.reject.done', { name }) });
    closeScreen();
  }

  return (
    <Sheet
      visible={visible}
      title={t('review.reject.title')}
      footer={<Button {...form.submitAction} tone="danger" />}
      onClose={onClose}
      onClosed={finishRejection}
    >
      <FormTextField
        {...form.fieldProps}
        autoFocus
        multiline
        label={t('review.reject.comment')}
        hint={t('review.reject.hint', { name })}
        onSubmitEditing={undefined}
      />
    </Sheet>
  );
}
