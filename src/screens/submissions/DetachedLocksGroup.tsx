import { type ReactElement, useState } from 'react';

import { Button, ListGroup, ListRow, useConfirm, useToast } from '@/components';
import type { SubmissionLock } from '@/domain/crew/locks';
import { formatDuration } from '@/domain/duration';
import { useDetachedLocks, useReleaseDetachedLock } from '@/hooks/submissions';
import { useLocalization } from '@/locales/LocalizationContext';

const PAGE_SIZE = 5;

function DetachedLockRow({ lock }: { lock: SubmissionLock }): ReactElement {
  const { t, formatDateRange } = useLocalization();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const release = useReleaseDetachedLock();
  const period = formatDateRange({ start: lock.firstDate, end: lock.lastDate }, 'monthDayYear');

  async function confirmRelease(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('submissions.detached.confirmTitle', { period }),
      message: t('submissions.detached.confirmMessage'),
      confirmLabel: t('submissions.detached.unlock'),
      destructive: true,
    });
    if (!isConfirmed) return;
    release.run(lock.submissionId, () => showToast({ message: t('submissions.detached.done') }));
  }

  return (
    <ListRow
      title={period}
      subtitle={t('common.hours', { hours: formatDuration(lock.totalMinutes) })}
      trailing={
        <Button
          variant="plain"
          label={t('submissions.detached.unlock')}
          aria-label={`${t('submissions.detached.unlock')} ${period}`}
          loading={release.isPending}
          onPress={confirmRelease}
        />
      }
    />
  );
}

/** Lists hours that an account other than the signed-in one has locked, each with Unlock. */
export function DetachedLocksGroup(): ReactElement | null {
  const { t } = useLocalization();
  const locks = useDetachedLocks(null);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (locks.length === 0) return null;
  return (
    <ListGroup title={t('submissions.detached.title')} footnote={t('submissions.detached.body')}>
      {locks.slice(0, visibleCount).map((lock) => (
        <DetachedLockRow key={lock.submissionId} lock={lock} />
      ))}
      {locks.length > visibleCount && (
        <Button
          variant="plain"
          label={t('submissions.showOlder')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </ListGroup>
  );
}
