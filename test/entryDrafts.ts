import { type EntryDraft, toEntryDraft } from '@/domain/entryDraft';
import type { TimeContext } from '@/domain/entryTimeEdits';
import { createOffsetLookup } from '@/domain/timeZone';

import { buildEntry, parseTime, TEST_TIME_ZONE } from './builders';

export const getTestOffset = createOffsetLookup(TEST_TIME_ZONE);

export function buildTimeContext(now: string): TimeContext {
  return { now: parseTime(now), getOffset: getTestOffset };
}

export function buildDraft(
  start: string,
  end: string,
  overrides: Partial<EntryDraft> = {},
): EntryDraft {
  return { ...toEntryDraft(buildEntry(start, end)), ...overrides };
}
