import {
  codeAttemptSchema,
  codeRequestSchema,
  grantSchema,
  signInRefusalSchema,
} from '../../domain/signIn';
import {SECOND} from '../../domain/time';
import {withDeadline} from '../../lib/deadline';
import {errorCode, refusalOf} from '../firebase/errors';
import type {Ports} from '../ports';
import type {Profile} from '../workspace/types';
import type {SignInProblem} from './types';

/** Long enough for a cold function and a slow mail server. */
const DEADLINE = 30 * SECOND;

interface SignInCalls {
  requestCode(email: string): Promise<SignInProblem | null>;
  /** Trades the code for tokens. */
  redeemCode(email: string, code: string): Promise<SignInProblem | Profile>;
}

function problemOf(error: unknown): SignInProblem {
  return (
    refusalOf(error, signInRefusalSchema) ?? {
      reason:
        errorCode(error) === 'auth/user-disabled'
          ? 'no_account'
          : 'unreachable',
    }
  );
}

export function createSignInCalls({backend, clock}: Ports): SignInCalls {
  const inTime = <T>(request: Promise<T>): Promise<T> =>
    withDeadline(clock, DEADLINE, request);
  // The server spends a code as it answers. If the network fails at the next step, the same code resumes there.
  let unused: {attempt: string; grant: unknown} | null = null;

  async function redeem(input: object): Promise<Profile> {
    const attempt = JSON.stringify(input);
    if (unused?.attempt !== attempt) {
      unused = {
        attempt,
        grant: await inTime(backend.call('verifySignInCode', input)),
      };
    }
    const {token, ...profile} = grantSchema.parse(unused.grant);
    await inTime(backend.auth.signIn(token));
    unused = null;
    return profile;
  }

  return {
    async requestCode(email) {
      const {data} = codeRequestSchema.safeParse({email});
      return data
        ? inTime(backend.call('requestSignInCode', data)).then(
            () => null,
            problemOf,
          )
        : {reason: 'invalid_email'};
    },
    async redeemCode(email, code) {
      const {data, error} = codeAttemptSchema.safeParse({email, code});
      return data
        ? redeem(data).catch(problemOf)
        : {
            reason:
              error.issues[0]?.path[0] === 'email'
                ? 'invalid_email'
                : 'invalid_code',
          };
    },
  };
}
