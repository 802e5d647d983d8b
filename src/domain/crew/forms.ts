import { z } from 'zod';

const JOIN_CODE_LENGTH = 8;
const MAX_EMAIL_LENGTH = 254;
const MAX_DISPLAY_NAME_LENGTH = 60;
const MAX_COMMENT_LENGTH = 1000;

/** Drops the spaces and dashes that people type, and that keyboards substitute. */
function normalizeCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^a-z\d]/gi, '')
    .toUpperCase();
}

/** Messaging apps copy a whole message, and an invitation ends with a colon and the code. */
function stripInvitationText(text: string): string {
  return text.slice(text.lastIndexOf(':') + 1);
}

// Each error is a message key, which the field translates.

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'account.errors.email')
  .regex(/^[^\s@.,]+(\.[^\s@.,]+)*@[^\s@.,]+(\.[^\s@.,]+)+$/, 'account.errors.email');

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeCode)
  .regex(/^\d{6}$/, 'account.errors.signInCode');

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'account.errors.nameRequired')
  .max(MAX_DISPLAY_NAME_LENGTH, 'account.errors.nameTooLong');

export const joinCodeSchema = z
  .string()
  .overwrite(stripInvitationText)
  .overwrite(normalizeCode)
  .length(JOIN_CODE_LENGTH, 'account.errors.joinCode');

export const rejectionCommentSchema = z
  .string()
  .trim()
  .min(1, 'review.errors.commentRequired')
  .max(MAX_COMMENT_LENGTH, 'review.errors.commentTooLong');
