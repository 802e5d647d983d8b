import { type ReactElement, useState } from 'react';

import { Button } from '@/components';
import { type CrewMember, isCrewMember } from '@/domain/crew/account';
import type { DateRange } from '@/domain/dates';
import { useAccount } from '@/hooks/account';
import { useSubmissionDraft } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';

import { SubmitSheet } from './SubmitSheet';

function MemberSubmitButton({
  member,
  range,
}: {
  member: CrewMember;
  range: DateRange;
}): ReactElement {
  const { t } = useLocalization();
  const draft = useSubmissionDraft(range);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        icon="paper-plane"
        label={t('submissions.submit.action')}
        disabled={draft.totalMinutes === 0}
        onPress={() => setIsSheetVisible(true)}
      />
      <SubmitSheet
        visible={isSheetVisible}
        member={member}
        draft={draft}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Renders nothing unless the user belongs to an organization. */
export function SubmitPeriodButton({ range }: { range: DateRange }): ReactElement | null {
  const account = useAccount();
  return isCrewMember(account) ? <MemberSubmitButton member={account} range={range} /> : null;
}
