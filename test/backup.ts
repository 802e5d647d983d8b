import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from '@/domain/backup/backupSchema';
import { createDefaultSettings } from '@/domain/settings';
import type { PickedFile } from '@/ports/files';

import { parseTime, US_LOCALE } from './builders';

export function buildBackup(overrides: Partial<Backup> = {}): Backup {
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: parseTime('18:00'),
    settings: createDefaultSettings(US_LOCALE),
    sites: [],
    entries: [],
    plannedShifts: [],
    invoices: [],
    ...overrides,
  };
}

export function buildPickedFile(text: string, overrides: Partial<PickedFile> = {}): PickedFile {
  return { name: 'backup.json', sizeBytes: text.length, readText: async () => text, ...overrides };
}
