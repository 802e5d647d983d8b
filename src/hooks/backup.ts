import type { Backup } from '@/domain/backup/backupSchema';
import type { RecordCounts } from '@/domain/backup/recordCounts';
import { getRecordCounts, shareBackup } from '@/services/backup/backup';
import { pickBackup, restoreBackup } from '@/services/backup/restore';
import { deleteLocalData } from '@/services/deleteLocalData';

import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';

/** A restore blocks the JavaScript thread, so it starts after its spinner has been rendered. */
const RESTORE_DELAY_MS = 50;

export function useRecordCounts(): RecordCounts {
  return useLocalQuery(['recordCounts'], getRecordCounts);
}

export function useShareBackup(): ServiceMutation {
  return useServiceMutation(shareBackup);
}

export function usePickBackup(): ServiceMutation<void, Backup | null> {
  return useServiceMutation(pickBackup, { showsErrorInline: true });
}

export function useRestoreBackup(): ServiceMutation<Backup> {
  return useServiceMutation(
    async (context, backup: Backup) => {
      await new Promise((resolve) => setTimeout(resolve, RESTORE_DELAY_MS));
      await restoreBackup(context, backup);
    },
    { showsErrorInline: true },
  );
}

export function useDeleteLocalData(): ServiceMutation {
  return useServiceMutation(deleteLocalData);
}
