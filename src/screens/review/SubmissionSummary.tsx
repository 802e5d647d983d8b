import type { ReactElement } from 'react';

import { Banner, Card, Row, Stack, Text } from '@/components';
import type { ReviewDetail, ReviewSubmission } from '@/domain/crew/review';
import { fillMissingDays, getPeriod } from '@/domain/crew/submission';
import { toLocalDate, type ZonedTime } from '@/domain/dates';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { useClock, useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import type { Clock } from '@/ports/clock';

import { AdditionalHoursNotice } from './AdditionalHoursNotice';
import { CommentBox } from '../submissions/CommentBox';
import { DayTotalsGroup } from '../submissions/DayTotalsGroup';
import { StatusBadge, useStatusAppearance } from '../submissions/StatusBadge';

function parseServerTime(isoTime: string, clock: Clock): ZonedTime {
  const at = Date.parse(isoTime);
  return { at, offsetMinutes: clock.getUtcOffsetMinutes(at) };
}

function TotalCard({ submission }: { submission: ReviewSubmission }): ReactElement {
  const { t, formatDate, formatDateRange, formatTime } = useLocalization();
  const today = useToday();
  const sentTime = parseServerTime(submission.submittedAt, useClock());
  const sentDate = toLocalDate(sentTime);
  return (
    <Card hero tone="primary" gap="sm">
      <Row wrap justify="space-between">
        <Text variant="headline">{formatDateRange(getPeriod(submission), 'monthDayYear')}</Text>
        <StatusBadge status={submission.status} />
      </Row>
      <Stack gap="none">
        <Text variant="timer" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {formatDuration(submission.totalMinutes)}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {t(sentDate === today ? 'review.detail.sentToday' : 'review.detail.sentOn', {
            hours: formatDecimalHours(submission.totalMinutes),
            date: formatDate(sentDate, 'monthDay'),
            time: formatTime(sentTime),
          })}
        </Text>
      </Stack>
    </Card>
  );
}

function DecisionBanner({ submission }: { submission: ReviewSubmission }): ReactElement | null {
  const { t, formatDate } = useLocalization();
  const clock = useClock();
  const { status, decidedAt, reviewerName, comment } = submission;
  const { label, tone, icon } = useStatusAppearance(status);
  if (status === 'pending' || !decidedAt) return null;
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={reviewerName ? t(`review.detail.${status}By`, { name: reviewerName }) : label}
      body={formatDate(toLocalDate(parseServerTime(decidedAt, clock)), 'shortWithYear')}
    >
      {comment ? <CommentBox comment={comment} /> : null}
    </Banner>
  );
}

export function SubmissionSummary({ submission }: { submission: ReviewDetail }): ReactElement {
  const { t } = useLocalization();
  return (
    <>
      <TotalCard submission={submission} />
      <DecisionBanner submission={submission} />
      {submission.status === 'pending' && !submission.canDecide && (
        <Banner title={t('review.detail.ownHours')} />
      )}
      {submission.isAdditional && <AdditionalHoursNotice submission={submission} />}
      <DayTotalsGroup
        days={fillMissingDays(submission.days, getPeriod(submission))}
        footnote={t('review.detail.sentBy', { email: submission.memberEmail })}
      />
    </>
  );
}
