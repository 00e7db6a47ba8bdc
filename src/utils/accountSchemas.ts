import { z } from 'zod';

const MAX_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;

// Messages are error codes. The server decides what a valid address is; this catches slips.
export const emailSchema = z
  .string()
  .trim()
  .min(1, 'email_required')
  .regex(/^\S+@\S+$/, 'email_invalid');

export const currentPasswordSchema = z.string().min(1, 'password_required');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'string_too_long');

/** The name of a person, a project or a workspace. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'name_missing')
  .max(MAX_NAME_LENGTH, 'name_over_limit');
