import { replaceUserRecords } from '@/db/userRecords';
import { type Backup, MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES } from '@/domain/backup/backupSchema';
import { type BackupProblem, parseBackup } from '@/domain/backup/parseBackup';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import { runBackgroundTask } from '../backgroundTask';
import { commitChange } from '../commitChange';
import type { AppContext } from '../context';
import { reconcileCrewAfterRestore } from '../crew/localData';
import { updateSettings } from '../settings';

export class InvalidBackupError extends AppError {
  constructor(
    readonly problem: BackupProblem,
    options?: ErrorOptions,
  ) {
    super(`Backup file rejected: ${JSON.stringify(problem)}`, options);
  }

  getUserMessage({ t }: Localization): string {
    const { code, path = '' } = this.problem;
    return t(`backup.problems.${code}`, { path, megabytes: MAX_BACKUP_MEGABYTES });
  }
}

export class SettingsNotRestoredError extends AppError {
  constructor(cause: unknown) {
    super('The database was restored, but writing the settings failed', { cause });
  }

  getUserMessage({ t }: Localization): string {
    return t('backup.settingsNotRestored');
  }
}

/**
 * Lets the user pick a file and validates it without changing anything. Null means cancelled.
 *
 * @throws InvalidBackupError
 */
export async function pickBackup(context: AppContext): Promise<Backup | null> {
  const file = await context.filePicker.pickFile();
  if (file === null) return null;
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new InvalidBackupError({ code: 'tooLarge' });
  const text = await file.readText().catch((cause: unknown) => {
    throw new InvalidBackupError({ code: 'unreadable' }, { cause });
  });
  const result = parseBackup(text);
  if ('problem' in result) throw new InvalidBackupError(result.problem);
  return result.backup;
}

/** Replaces the database in one transaction, then the settings. */
export async function restoreBackup(context: AppContext, backup: Backup): Promise<void> {
  commitChange(context, (db) => replaceUserRecords(db, backup));
  try {
    await updateSettings(context, backup.settings);
  } catch (error) {
    throw new SettingsNotRestoredError(error);
  } finally {
    // The next sync repeats this, so its failure is not a failure of the restore.
    await runBackgroundTask(context, 'reconcileCrew', () => reconcileCrewAfterRestore(context));
  }
}
