import type {SignInRefusal} from '../../src/domain/signIn';
import {Refusal} from '../core/refusal';

const REFUSALS: Record<SignInRefusal['reason'], [Refusal['code'], string]> = {
  invalid_email: ['invalid-argument', 'That is not an email address.'],
  invalid_code: ['invalid-argument', 'A code has six digits.'],
  no_account: [
    'not-found',
    'No active driver account. Contact your dispatch office.',
  ],
  resend_too_soon: ['resource-exhausted', 'A code was just sent.'],
  address_limit: [
    'resource-exhausted',
    'Too many codes were sent to this address.',
  ],
  caller_limit: [
    'resource-exhausted',
    'Too many codes were requested from this network.',
  ],
  mail_failed: ['unavailable', 'The code could not be sent.'],
  wrong_code: ['permission-denied', 'That code is wrong.'],
  code_expired: [
    'failed-precondition',
    'That code has expired or was already used.',
  ],
  too_many_guesses: [
    'resource-exhausted',
    'Too many wrong codes. Ask for a new one.',
  ],
};

/** The app words the refusal from its details, in the driver's language. */
export function refuse(details: SignInRefusal): never {
  throw new Refusal(...REFUSALS[details.reason], details);
}
