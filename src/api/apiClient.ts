import type { Account } from '@/domain/crew/account';
import type {
  MemberApprovedHours,
  ReviewDecision,
  ReviewDetail,
  ReviewQueuePage,
  ReviewSubmission,
} from '@/domain/crew/review';
import type { LookupResult, Page, Submission, SubmissionBody } from '@/domain/crew/submission';
import type { DateRange } from '@/domain/dates';
import type { Language } from '@/domain/locale';

export const MAX_LOOKUP_IDS = 500;

export interface ApiClientOptions {
  /** Null for the two sign-in calls. */
  token: string | null;
  /** The language of error messages and sign-in emails. */
  language: Language;
}

/** The server's calls, made as one user. Each rejects with an `ApiError`. */
export interface ApiClient {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<{ token: string; account: Account }>;
  signOut(): Promise<void>;

  getAccount(): Promise<Account>;
  updateAccount(changes: { displayName?: string; language?: Language }): Promise<Account>;
  deleteAccount(): Promise<void>;

  joinOrganization(code: string): Promise<Account>;
  leaveOrganization(): Promise<Account>;
  /** Returns the bytes of a PNG. */
  getLogo(): Promise<ArrayBuffer>;
  uploadLogo(image: Blob): Promise<{ logoVersion: string }>;
  deleteLogo(): Promise<void>;

  /** Idempotent: a repeated `body` returns the stored submission with its current status. */
  createSubmission(body: SubmissionBody): Promise<Submission>;
  listSubmissions(cursor: string | null): Promise<Page<Submission>>;
  /** Takes at most `MAX_LOOKUP_IDS` ids. */
  lookUpSubmissions(ids: string[]): Promise<{ items: LookupResult[] }>;
  /** Also succeeds for an id that has not arrived yet, which the server then refuses. */
  withdrawSubmission(id: string): Promise<void>;

  listReviewQueue(cursor: string | null, limit?: number): Promise<ReviewQueuePage>;
  listReviewHistory(cursor: string | null): Promise<Page<ReviewSubmission>>;
  listApprovedHours(range: DateRange, cursor: string | null): Promise<Page<MemberApprovedHours>>;
  getReviewSubmission(id: string): Promise<ReviewDetail>;
  decideSubmission(id: string, decision: ReviewDecision): Promise<ReviewSubmission>;
}
