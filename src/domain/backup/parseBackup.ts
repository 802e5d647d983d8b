import { type FieldPath, findInconsistency } from './backupConsistency';
import {
  type Backup,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  backupSchema,
} from './backupSchema';

export interface BackupProblem {
  code: 'empty' | 'truncated' | 'foreign' | 'newer' | 'invalid' | 'tooLarge' | 'unreadable';
  /** For `invalid`: the offending value's location, such as `entries.12.siteId`. */
  path?: string;
}

export type BackupParseResult = { backup: Backup } | { problem: BackupProblem };

function reportInvalidField(path: FieldPath): BackupParseResult {
  return { problem: { code: 'invalid', path: path.map(String).join('.') } };
}

function validateBackup(json: unknown): BackupParseResult {
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success) return { problem: { code: 'foreign' } };
  if (header.data.version > BACKUP_VERSION) return { problem: { code: 'newer' } };
  const result = backupSchema.safeParse(json);
  if (!result.success) return reportInvalidField(result.error.issues[0]?.path ?? []);
  const inconsistentPath = findInconsistency(result.data);
  return inconsistentPath ? reportInvalidField(inconsistentPath) : { backup: result.data };
}

/** Validates a whole backup file, so that a restore cannot store what the app would refuse. */
export function parseBackup(text: string): BackupParseResult {
  if (text.trim() === '') return { problem: { code: 'empty' } };
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: { code: text.includes(BACKUP_FORMAT) ? 'truncated' : 'foreign' } };
  }
  return validateBackup(json);
}
