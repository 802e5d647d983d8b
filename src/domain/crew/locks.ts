import type { LocalDate } from '../dates';

export interface SubmissionOwner {
  userId: string;
  email: string;
}

/** The local entries that one submission has locked. */
export interface SubmissionLock {
  submissionId: string;
  firstDate: LocalDate;
  lastDate: LocalDate;
  totalMinutes: number;
  /** Null when the entries came from a backup and no account has claimed them yet. */
  owner: SubmissionOwner | null;
}
