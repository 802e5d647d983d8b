import type { ReactElement } from 'react';

import { Button, Card, ListRow, playHaptic, Sheet } from '@/components';
import type { CrewMember } from '@/domain/crew/account';
import type { SubmissionDraft } from '@/domain/crew/draft';
import { formatDuration } from '@/domain/duration';
import { useSubmitPeriod } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';

import { DayTotalsGroup } from './DayTotalsGroup';
import { DraftWarnings } from './DraftWarnings';
import { WithdrawButton } from './WithdrawButton';
import { InactivePlanBanner, OrganizationLogo } from '../account/OrganizationCard';

interface SubmitSheetProps {
  visible: boolean;
  member: CrewMember;
  draft: SubmissionDraft;
  onClose: () => void;
}

/** Shows exactly what a submission will contain, and queues it. */
export function SubmitSheet({
  visible,
  member,
  draft: currentDraft,
  onClose,
}: SubmitSheetProps): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const submit = useSubmitPeriod();
  // Submitting empties the current draft, so the sheet shows the submitted one while it closes.
  const draft = submit.isPending || submit.isSuccess ? submit.variables : currentDraft;
  const hours = formatDuration(draft.totalMinutes);
  const isPlanInactive = member.planStatus === 'inactive';

  function submitDraft(): void {
    submit.mutate(draft, {
      onSuccess() {
        void playHaptic('success');
        onClose();
      },
    });
  }

  const footer = draft.blockingRecord ? (
    <WithdrawButton record={draft.blockingRecord} label={t('submissions.submit.withdrawEarlier')} />
  ) : (
    <Button
      size="large"
      icon={draft.identicalRecord ? 'link' : 'paper-plane'}
      label={t(draft.identicalRecord ? 'submissions.submit.link' : 'submissions.submit.confirm', {
        hours,
      })}
      disabled={isPlanInactive}
      loading={submit.isPending}
      onPress={submitDraft}
    />
  );

  return (
    <Sheet
      visible={visible}
      title={t('submissions.submit.title')}
      footer={footer}
      onClose={onClose}
      onClosed={submit.reset}
    >
      <Card tone="primary" padding="none">
        <ListRow
          leading={<OrganizationLogo member={member} size={40} />}
          title={member.orgName}
          subtitle={formatDateRange(draft.range, 'monthDayYear')}
          figure={hours}
        />
      </Card>
      {isPlanInactive ? <InactivePlanBanner /> : <DraftWarnings draft={draft} />}
      <DayTotalsGroup
        days={draft.days.filter((day) => day.minutes > 0)}
        footnote={t('submissions.submit.privacy', { orgName: member.orgName })}
      />
    </Sheet>
  );
}
