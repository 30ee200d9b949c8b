import {Timestamp, type DocumentSnapshot} from 'firebase-admin/firestore';
import {z} from 'zod';
import {id} from '../../src/domain/fields';
import {paths} from '../../src/domain/paths';
import type {Review} from '../../src/domain/review';
import {audited, requireOwn, type Desk} from '../core/desk';
import {parseInput, Refusal} from '../core/refusal';
import {
  filesClaimedBy,
  readFile,
  type Evidence,
  type ProofFile,
} from './evidence';
import {reviewCompletion} from './review';

const proofKey = z.strictObject({driverId: id, completionId: id});
export type ProofKey = z.infer<typeof proofKey>;

const fileKey = proofKey.extend({fileId: id});

export interface Proof extends Omit<Evidence, 'integrity'> {
  review: Review;
  /** A malformed completion as JSON, so that nothing the phone sent is out of reach. Otherwise `null`. */
  unreadable: string | null;
}

/** Nobody sees a proof before the audit log says so. */
async function open(
  desk: Desk,
  operation: string,
  key: ProofKey,
): Promise<DocumentSnapshot> {
  const stored = await desk.db
    .doc(paths.own(key.driverId, 'completions', key.completionId))
    .get();
  requireOwn(desk, stored, 'completion');
  await audited(desk, operation, key, async () => key);
  return stored;
}

function asJson(stored: DocumentSnapshot): string {
  return JSON.stringify(
    stored.data(),
    (_name, value) => (value instanceof Timestamp ? value.toMillis() : value),
    2,
  );
}

/** Checks the stored bytes again on every call, and records what it finds in the review. */
export async function fetchProof(desk: Desk, input: ProofKey): Promise<Proof> {
  const stored = await open(desk, 'fetchProof', parseInput(proofKey, input));
  const {completion, files, review} = await reviewCompletion(desk, stored);
  return {
    completion,
    files,
    review,
    unreadable: completion ? null : asJson(stored),
  };
}

export async function fetchProofFile(
  desk: Desk,
  input: z.infer<typeof fileKey>,
): Promise<ProofFile> {
  const key = parseInput(fileKey, input);
  const stored = await open(desk, 'fetchProofFile', key);
  const file = filesClaimedBy(stored).find(
    claimed => claimed.id === key.fileId,
  );
  if (!file) {
    throw new Refusal(
      'not-found',
      `This completion has no file "${key.fileId}".`,
    );
  }
  return readFile(desk, key.driverId, file);
}
