import {z} from 'zod';
import {driverSchema, organizationSchema} from './people';
import {MINUTE, SECOND} from './time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const CODE_GUESSES = 5;
export const RESEND_AFTER = 30 * SECOND;

/** Spaces, and the invisible marks that mail apps and contact cards copy along. */
const STRAY = /[\s\u200b-\u200f\u202a-\u202e\u2060]/g;

export const emailInput = z
  .string()
  .transform(value => value.replace(STRAY, '').toLowerCase())
  .pipe(z.email().max(254));

/** The digits of a code as typed or pasted, such as `123 456` or `123-456`. */
export function codeDigits(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '');
}

/** For the `requestSignInCode` function. */
export const codeRequestSchema = z.object({email: emailInput});

/** For the `verifySignInCode` function, which answers with a grant. */
export const codeAttemptSchema = z.object({
  email: emailInput,
  code: z.string().transform(codeDigits).pipe(z.string().length(CODE_LENGTH)),
});

export const grantSchema = z.object({
  token: z.string(),
  driver: driverSchema,
  organization: organizationSchema,
});
export type Grant = z.infer<typeof grantSchema>;

/** The `details` of either function's error. */
export const signInRefusalSchema = z.object({
  reason: z.enum([
    'invalid_email',
    'invalid_code',
    'no_account',
    'resend_too_soon',
    'address_limit',
    'caller_limit',
    'mail_failed',
    'wrong_code',
    'code_expired',
    'too_many_guesses',
  ]),
  retryAfterSeconds: z.number().optional(),
  guessesLeft: z.number().optional(),
});
export type SignInRefusal = z.infer<typeof signInRefusalSchema>;
