import { buildBackup } from '@test/backup';
import { buildSite, parseTime } from '@test/builders';

import { countBackupRecords } from './recordCounts';

it('excludes deleted sites from the counts', () => {
  const sites = [buildSite(), buildSite({ deletedAt: parseTime('6:00') })];

  expect(countBackupRecords(buildBackup({ sites })).sites).toBe(1);
});
