import { countUserRecords, readUserRecords } from '@/db/userRecords';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from '@/domain/backup/backupSchema';
import type { RecordCounts } from '@/domain/backup/recordCounts';

import type { AppContext } from '../context';
import { getToday } from '../time';

export function getRecordCounts({ db }: AppContext): RecordCounts {
  return countUserRecords(db);
}

/** Never includes the session token, the Pro entitlement or detection events. */
export function createBackup({ db, clock, settings }: AppContext): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: clock.now(),
    settings: settings.get(),
    ...readUserRecords(db),
  };
}

export function shareBackup(context: AppContext): Promise<void> {
  return context.sharing.shareTextFile({
    fileName: `${BACKUP_FORMAT}-${getToday(context.clock)}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(createBackup(context)),
  });
}
