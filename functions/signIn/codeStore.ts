import {createHmac, randomInt, timingSafeEqual} from 'node:crypto';
import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {
  CODE_GUESSES,
  CODE_LENGTH,
  CODE_LIFETIME,
  RESEND_AFTER,
  type SignInRefusal,
} from '../../src/domain/signIn';
import {HOUR} from '../../src/domain/time';
import {secondsUntil} from '../core/rateLimit';
import type {Server} from '../core/server';
import {serverPaths} from '../core/serverPaths';
import {refuse} from './refuse';

/** Unused codes that one address may be sent in any hour. */
export const CODES_PER_HOUR = 5;

export interface CodeKeeper extends Server {
  /** A million codes are quickly tried against a plain hash, so hashes are keyed with this secret. */
  codeKey: string;
}

const issuedSchema = z.object({
  hash: z.string(),
  guessesLeft: z.int(),
  /** When each of the last hour's codes was made. Only the last one works. */
  sent: z.array(z.int()),
  /** The rate counter that its request was charged to. */
  counter: z.string(),
});
type Issued = z.infer<typeof issuedSchema>;

export function keyedHash({codeKey}: CodeKeeper, ...parts: string[]): string {
  return createHmac('sha256', codeKey)
    .update(JSON.stringify(parts))
    .digest('hex');
}

function codeRef(keeper: CodeKeeper, email: string): DocumentReference {
  return keeper.db.doc(serverPaths.signInCode(keyedHash(keeper, email)));
}

async function read(
  transaction: Transaction,
  ref: DocumentReference,
): Promise<Issued | undefined> {
  return issuedSchema.optional().parse((await transaction.get(ref)).data());
}

/** Replaces the address's code. If it cannot be delivered, `withdraw` brings back the one before. */
export async function issueCode(
  keeper: CodeKeeper,
  email: string,
  counter: string,
): Promise<{code: string; withdraw(): Promise<void>}> {
  const ref = codeRef(keeper, email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const hash = keyedHash(keeper, email, code);

  const earlier = await keeper.db.runTransaction(async transaction => {
    const before = await read(transaction, ref);
    const now = keeper.now();
    const sent = before?.sent.filter(at => at + HOUR > now) ?? [];
    if (sent.length >= CODES_PER_HOUR) {
      refuse({
        reason: 'address_limit',
        retryAfterSeconds: secondsUntil(Math.min(...sent) + HOUR, now),
      });
    }
    const resendAt = Math.max(...sent) + RESEND_AFTER;
    if (now < resendAt) {
      refuse({
        reason: 'resend_too_soon',
        retryAfterSeconds: secondsUntil(resendAt, now),
      });
    }
    transaction.set(ref, {
      hash,
      guessesLeft: CODE_GUESSES,
      sent: [...sent, now],
      counter,
      expiresAt: new Date(now + HOUR),
    });
    return before;
  });

  const withdraw = (): Promise<void> =>
    keeper.db.runTransaction(async transaction => {
      const current = await read(transaction, ref);
      // A code that someone guessed at still counts, or a mail outage would allow endless guesses.
      if (current?.hash !== hash || current.guessesLeft < CODE_GUESSES) {
        return;
      }
      if (earlier) {
        transaction.update(ref, earlier);
      } else {
        transaction.delete(ref);
      }
    });
  return {code, withdraw};
}

/** Uses up the code, or one of its guesses. Resolves to the counter that its request was charged to. */
export async function redeemCode(
  keeper: CodeKeeper,
  email: string,
  code: string,
): Promise<string> {
  const ref = codeRef(keeper, email);
  // A refusal is returned and not thrown, because throwing would roll back the spent guess.
  const outcome = await keeper.db.runTransaction(
    async (transaction): Promise<Issued | SignInRefusal> => {
      const issued = await read(transaction, ref);
      if (!issued || keeper.now() >= Math.max(...issued.sent) + CODE_LIFETIME) {
        return {reason: 'code_expired'};
      }
      if (issued.guessesLeft === 0) {
        return {reason: 'too_many_guesses'};
      }
      if (
        timingSafeEqual(
          Buffer.from(issued.hash),
          Buffer.from(keyedHash(keeper, email, code)),
        )
      ) {
        transaction.delete(ref);
        return issued;
      }
      const guessesLeft = issued.guessesLeft - 1;
      transaction.update(ref, {guessesLeft});
      return guessesLeft === 0
        ? {reason: 'too_many_guesses'}
        : {reason: 'wrong_code', guessesLeft};
    },
  );
  return 'reason' in outcome ? refuse(outcome) : outcome.counter;
}
