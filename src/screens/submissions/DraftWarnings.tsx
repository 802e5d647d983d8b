import type { ReactElement } from 'react';

import { Banner } from '@/components';
import type { SubmissionDraft } from '@/domain/crew/draft';
import { getPeriod } from '@/domain/crew/submission';
import { formatDuration } from '@/domain/duration';
import { useUnrecordedVisits } from '@/hooks/prompts';
import { useLocalization } from '@/locales/LocalizationContext';

export function DraftWarnings({ draft }: { draft: SubmissionDraft }): ReactElement {
  const { t, formatDate, formatDateRange } = useLocalization();
  const visitCount = useUnrecordedVisits(draft.range).length;

  if (draft.blockingRecord) {
    const period = formatDateRange(getPeriod(draft.blockingRecord));
    return (
      <Banner
        tone="warning"
        icon="hourglass"
        title={t('submissions.submit.blocked', { period })}
        body={t('submissions.submit.blockedBody')}
      />
    );
  }
  if (draft.identicalRecord) {
    return (
      <Banner
        title={t('submissions.submit.identical')}
        body={t('submissions.submit.identicalBody')}
      />
    );
  }
  return (
    <>
      {draft.unlinkedMinutes > 0 && (
        <Banner
          tone="danger"
          title={t('submissions.submit.unlinked', { hours: formatDuration(draft.unlinkedMinutes) })}
          body={t('submissions.submit.unlinkedBody')}
        />
      )}
      {draft.duplicateMinutes > 0 && (
        <Banner
          title={t('submissions.submit.duplicate', {
            hours: formatDuration(draft.duplicateMinutes),
          })}
          body={t('submissions.submit.duplicateBody')}
        />
      )}
      {draft.isAdditional && draft.unlinkedMinutes === 0 && (
        <Banner
          icon="add-circle"
          title={t('submissions.additional')}
          body={t('submissions.submit.additionalBody')}
        />
      )}
      {!draft.hasPeriodEnded && (
        <Banner
          tone="warning"
          icon="calendar"
          title={t('submissions.submit.notEnded')}
          body={t('submissions.submit.notEndedBody', {
            date: formatDate(draft.range.end, 'short'),
          })}
        />
      )}
      {visitCount > 0 && (
        <Banner
          tone="warning"
          icon="location"
          title={t('submissions.submit.visits', { count: visitCount })}
          body={t('submissions.submit.visitsBody')}
        />
      )}
      {draft.excludedEntryCount > 0 && (
        <Banner
          tone="warning"
          title={t('submissions.submit.excluded', { count: draft.excludedEntryCount })}
          body={t('submissions.submit.excludedBody')}
        />
      )}
    </>
  );
}
