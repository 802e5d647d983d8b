import type { ReactElement } from 'react';

import { Columns, Skeleton, StatTile } from '@/components';
import type { ReviewTotals } from '@/domain/crew/review';
import { formatDecimalHours, formatDuration } from '@/domain/duration';
import { useLocalization } from '@/locales/LocalizationContext';

const TILE_HEIGHT = 110;

/** Shows skeletons until `totals` has loaded. */
export function QueueTotals({ totals }: { totals: ReviewTotals | undefined }): ReactElement {
  const { t } = useLocalization();
  if (!totals) {
    return (
      <Columns>
        <Skeleton height={TILE_HEIGHT} />
        <Skeleton height={TILE_HEIGHT} />
      </Columns>
    );
  }
  return (
    <Columns>
      <StatTile
        icon="file-tray-full"
        tone={totals.pendingCount > 0 ? 'warning' : 'success'}
        label={t('review.toReview')}
        value={String(totals.pendingCount)}
        caption={
          totals.memberCount > 0
            ? t('review.memberCount', { count: totals.memberCount })
            : t('review.noMembersWaiting')
        }
      />
      <StatTile
        icon="time"
        tone="primary"
        label={t('review.hours')}
        value={formatDuration(totals.totalMinutes)}
        caption={t('common.hours', { hours: formatDecimalHours(totals.totalMinutes) })}
      />
    </Columns>
  );
}
