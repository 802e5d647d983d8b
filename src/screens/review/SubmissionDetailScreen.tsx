import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { EmptyState, Skeleton, StackPage } from '@/components';
import type { CrewMember } from '@/domain/crew/account';
import { useReviewSubmission } from '@/hooks/review';
import { useManualRefresh } from '@/hooks/serverData';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';
import { radius } from '@/theme';

import { DecisionButtons } from './DecisionButtons';
import { RejectionSheet } from './RejectionSheet';
import { ReviewerGate } from './ReviewerGate';
import { SubmissionSummary } from './SubmissionSummary';
import { QueryErrorState, StaleDataBanner } from '../submissions/QueryStates';

const TOTAL_CARD_HEIGHT = 172;
const WEEK_ROWS_HEIGHT = 342;

interface SubmissionDetailProps {
  reviewer: CrewMember;
  submissionId: string;
}

function SubmissionDetail({ reviewer, submissionId }: SubmissionDetailProps): ReactElement {
  const { t } = useLocalization();
  const navigation = useNavigation();
  const query = useReviewSubmission(reviewer, submissionId);
  const manualRefresh = useManualRefresh(query.refetch);
  const [isRejecting, setIsRejecting] = useState(false);
  const submission = query.data;

  // The user may have left the screen while a slow request was running.
  function closeIfFocused(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <StackPage
      {...manualRefresh}
      title={submission?.memberName ?? t('review.detail.title')}
      onBack={navigation.goBack}
      footer={
        submission?.canDecide && (
          <DecisionButtons
            submission={submission}
            onApproved={closeIfFocused}
            onStartRejection={() => setIsRejecting(true)}
          />
        )
      }
    >
      {query.isPending && (
        <>
          <Skeleton height={TOTAL_CARD_HEIGHT} borderRadius={radius.hero} />
          <Skeleton height={WEEK_ROWS_HEIGHT} />
        </>
      )}
      {query.isLoadingError && <QueryErrorState query={query} />}
      {query.isRefetchError && <StaleDataBanner query={query} />}
      {submission === null && (
        <EmptyState
          icon="arrow-undo"
          tone="neutral"
          title={t('review.detail.missingTitle')}
          message={t('review.detail.missingMessage')}
          action={{ label: t('review.detail.backToQueue'), onPress: navigation.goBack }}
        />
      )}
      {submission && (
        <>
          <SubmissionSummary submission={submission} />
          <RejectionSheet
            visible={isRejecting}
            submission={submission}
            onClose={() => setIsRejecting(false)}
          />
        </>
      )}
    </StackPage>
  );
}

export function SubmissionDetailScreen({
  route,
}: StackScreenProps<'SubmissionDetail'>): ReactElement {
  return (
    <ReviewerGate>
      {(reviewer) => (
        <SubmissionDetail reviewer={reviewer} submissionId={route.params.submissionId} />
      )}
    </ReviewerGate>
  );
}
