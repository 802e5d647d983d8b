import type { ReactElement } from 'react';

import { Banner, ListGroup, ListRow } from '@/components';
import {
  listOverlappingDays,
  type ReviewDetail,
  sumOverlappingMinutes,
} from '@/domain/crew/review';
import { formatDuration } from '@/domain/duration';
import { useLocalization } from '@/locales/LocalizationContext';

/** Lists each date that already has approved hours, with the total that an approval would give it. */
export function AdditionalHoursNotice({ submission }: { submission: ReviewDetail }): ReactElement {
  const { t, formatDate } = useLocalization();
  const overlappingDays = listOverlappingDays(submission);
  if (overlappingDays.length === 0) {
    return (
      <Banner
        icon="add-circle"
        title={t('submissions.additional')}
        body={t('review.detail.additionalBody')}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      title={t('review.overlap.title', {
        hours: formatDuration(sumOverlappingMinutes(submission)),
      })}
      body={t('review.overlap.body')}
    >
      <ListGroup>
        {overlappingDays.map(({ date, minutes, approvedMinutes }) => (
          <ListRow
            key={date}
            title={formatDate(date, 'short')}
            subtitle={t('review.overlap.day', {
              approvedHours: formatDuration(approvedMinutes),
              hours: formatDuration(minutes),
            })}
            figure={formatDuration(approvedMinutes + minutes)}
          />
        ))}
      </ListGroup>
    </Banner>
  );
}
