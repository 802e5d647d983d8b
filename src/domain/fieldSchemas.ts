import { z } from 'zod';

export const idSchema = z.string().min(1).max(64);

/** Limited to four-digit years, which is what a `LocalDate` can represent. */
export const timestampSchema = z.int().min(Date.parse('0001-01-01')).max(Date.parse('9999-01-01'));
