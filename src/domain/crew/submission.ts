import { z } from 'zod';

import { type DateRange, listDates } from '../dates';

const dayTotalSchema = z.object({ date: z.string(), minutes: z.number() });

export type DayTotal = z.infer<typeof dayTotalSchema>;

/** Everything that leaves the phone when a period is submitted. Parsing drops other fields. */
export const submissionBodySchema = z.object({
  id: z.string(),
  orgId: z.string(),
  periodStart: z.string(),
  periodEnd: z.string(),
  days: z.array(dayTotalSchema),
  totalMinutes: z.number(),
});

export type SubmissionBody = z.infer<typeof submissionBodySchema>;

/** A submission that the server has stored. Its times are ISO 8601 strings. */
export const submissionSchema = submissionBodySchema.extend({
  orgName: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
  comment: z.string().nullable(),
  /** The period overlaps an earlier approved submission. */
  isAdditional: z.boolean(),
  submittedAt: z.string(),
  decidedAt: z.string().nullable(),
});

export type Submission = z.infer<typeof submissionSchema>;

export interface LookupResult {
  id: string;
  /** `unknown` means that the id was never received, or that it belongs to another account. */
  status: Submission['status'] | 'withdrawn' | 'removed' | 'unknown';
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function getPeriod({ periodStart, periodEnd }: SubmissionBody): DateRange {
  return { start: periodStart, end: periodEnd };
}

export function doesPeriodOverlap(submission: SubmissionBody, range: DateRange): boolean {
  return submission.periodStart <= range.end && range.start <= submission.periodEnd;
}

/** Returns a total for every date of `range`, with 0 minutes where `days` has none. */
export function fillMissingDays(days: DayTotal[], range: DateRange): DayTotal[] {
  const minutesByDate = new Map(days.map((day) => [day.date, day.minutes]));
  return listDates(range).map((date) => ({ date, minutes: minutesByDate.get(date) ?? 0 }));
}

/** Both lists must be in date order. */
export function areDaysEqual(first: DayTotal[], second: DayTotal[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (day, index) => day.date === second[index]?.date && day.minutes === second[index].minutes,
    )
  );
}
