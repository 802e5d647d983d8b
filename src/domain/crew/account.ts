import { z } from 'zod';

export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** Empty until the user sets it. */
  displayName: z.string(),
  orgId: z.string().nullable(),
  orgName: z.string().nullable(),
  role: z.enum(['member', 'reviewer']).nullable(),
  planStatus: z.enum(['active', 'inactive']).nullable(),
  logoVersion: z.string().nullable(),
  /** The server sends it to reviewers only. */
  joinCode: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;

/** An account that belongs to an organization, in either role. */
export interface CrewMember extends Account {
  orgId: string;
  orgName: string;
}

export function isCrewMember(account: Account | null): account is CrewMember {
  return account !== null && account.orgId !== null;
}

export function canReview(account: Account | null): boolean {
  return account?.role === 'reviewer' && account.planStatus === 'active';
}
