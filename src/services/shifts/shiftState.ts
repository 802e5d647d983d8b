import { findRunningEntry } from '@/db/entries';
import type { TimeEntry } from '@/domain/entry';
import { AppError } from '@/locales/errorMessage';
import type { Localization } from '@/locales/localization';

import type { AppContext } from '../context';

export class ShiftStateError extends AppError {
  constructor(readonly state: 'alreadyRunning' | 'notRunning' | 'alreadyOnBreak' | 'notOnBreak') {
    super(`Clock action is not valid in state ${state}`);
  }

  getUserMessage({ t }: Localization): string {
    return t(`shifts.errors.${this.state}`);
  }
}

/** @throws ShiftStateError when no entry is running. */
export function getRunningEntry({ db }: AppContext): TimeEntry {
  const entry = findRunningEntry(db);
  if (!entry) throw new ShiftStateError('notRunning');
  return entry;
}
