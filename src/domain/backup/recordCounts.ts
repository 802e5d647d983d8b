import type { UserRecords } from './backupSchema';

export type RecordCounts = Record<keyof UserRecords, number>;

/** Counts what the user would see after a restore, which excludes deleted records. */
export function countBackupRecords(records: UserRecords): RecordCounts {
  return {
    sites: records.sites.filter((site) => site.deletedAt === null).length,
    entries: records.entries.length,
    plannedShifts: records.plannedShifts.length,
    invoices: records.invoices.filter((invoice) => invoice.deletedAt === null).length,
  };
}

export function hasRecords(counts: RecordCounts): boolean {
  return Object.values(counts).some((count) => count > 0);
}
