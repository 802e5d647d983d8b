import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const JOIN_CODE_LENGTH = 8;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAX_COMMENT_LENGTH = 1000;

/** Drops the spaces and dashes that people type, and that keyboards substitute. */
export function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase();
}

// Each error is a message key, which the field translates.

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, 'account.errors.email')
    .regex(/^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/, 'account.errors.email'),
});

export const signInCodeFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeCode)
    .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'account.errors.signInCode'),
});

export const displayNameFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, 'account.errors.nameRequired')
    .max(MAX_DISPLAY_NAME_LENGTH, 'account.errors.nameTooLong'),
});

export const joinFormSchema = z.object({
  code: z.string().overwrite(normalizeCode).length(JOIN_CODE_LENGTH, 'account.errors.joinCode'),
});

export const rejectionFormSchema = z.object({
  comment: z
    .string()
    .trim()
    .min(1, 'review.errors.commentRequired')
    .max(MAX_COMMENT_LENGTH, 'review.errors.commentTooLong'),
});
