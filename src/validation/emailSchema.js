import {z} from 'zod';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** A required email address, trimmed and in lower case, as the server stores it. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, {error: 'Enter an email address', abort: true})
  .max(MAX_EMAIL_LENGTH, {
    error: `Use at most ${MAX_EMAIL_LENGTH} characters`,
    abort: true,
  })
  .regex(EMAIL_PATTERN, 'Enter an email like name@company.com');
