import type { Backup, RecordCounts } from '@/domain/backup/backupSchema';
import { getRecordCounts, shareBackup } from '@/services/backup/backup';
import { pickBackup, restoreBackup } from '@/services/backup/restore';
import { deleteLocalData } from '@/services/deleteLocalData';

import { type ServiceMutation, useLocalQuery, useServiceMutation } from './localData';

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
  return useServiceMutation(restoreBackup, { showsErrorInline: true });
}

export function useDeleteLocalData(): ServiceMutation {
  return useServiceMutation(deleteLocalData);
}
