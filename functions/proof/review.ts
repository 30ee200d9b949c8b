import type {
  DocumentReference,
  DocumentSnapshot,
} from 'firebase-admin/firestore';
import {paths} from '../../src/domain/paths';
import {reviewFlag, reviewSchema, type Review} from '../../src/domain/review';
import {toStored} from '../../src/domain/time';
import {isSame} from '../core/digest';
import {parseDocument, type Server} from '../core/server';
import {serverStopSchema, type ServerStop} from '../dispatch/serverStop';
import {completionIn, readEvidence, type Evidence} from './evidence';
import {examine, hasStopChanged, type Findings} from './findings';

function reviewRef({db}: Server, stored: DocumentSnapshot): DocumentReference {
  return db.doc(paths.review(stored.get('driverId'), stored.id));
}

function reviewIn(snapshot: DocumentSnapshot): Review | undefined {
  return reviewSchema.optional().parse(snapshot.data());
}

function withFindings(review: Review, findings: Findings): Review {
  const flags = reviewFlag.options.filter(
    flag => findings[flag] ?? review.flags.includes(flag),
  );
  return {...review, flags, flagged: flags.length > 0};
}

async function firstReview(
  server: Server,
  stored: DocumentSnapshot,
  {completion}: Evidence,
): Promise<Review> {
  const stopId: string = stored.get('stopId');
  const planned = await server.db.doc(paths.stop(stopId)).get();
  const stop = planned.exists ? parseDocument(serverStopSchema, planned) : null;
  const blank = {
    orgId: stored.get('orgId'),
    driverId: stored.get('driverId'),
    completionId: stored.id,
    stopId,
    stopDate: stop?.date ?? null,
    flags: [],
    flagged: false,
    damagedMediaIds: [],
    reviewedAt: server.now(),
  };
  return withFindings(
    blank,
    completion
      ? examine(completion, stop, planned.createTime?.toMillis() ?? 0)
      : {},
  );
}

/**
 * Checks the stored bytes and brings the review up to date. The visit itself is judged only once, so
 * that a later edit of a reopened stop casts no doubt on its earlier proof.
 */
export async function reviewCompletion(
  server: Server,
  stored: DocumentSnapshot,
  known: Findings = {},
): Promise<Evidence & {review: Review}> {
  const ref = reviewRef(server, stored);
  const [evidence, earlier] = await Promise.all([
    readEvidence(server, stored),
    ref.get().then(reviewIn),
  ]);
  const damagedMediaIds = evidence.files
    .filter(file => !file.intact)
    .map(file => file.id);
  const amended = (review: Review): Review =>
    withFindings(
      {...review, damagedMediaIds},
      {...evidence.integrity, ...known},
    );
  if (earlier && isSame(earlier, amended(earlier))) {
    return {...evidence, review: earlier};
  }

  const start = earlier ?? (await firstReview(server, stored, evidence));
  const review = await server.db.runTransaction(async transaction => {
    const latest = {
      ...amended(reviewIn(await transaction.get(ref)) ?? start),
      reviewedAt: server.now(),
    };
    transaction.set(ref, toStored(latest));
    return latest;
  });
  return {...evidence, review};
}

/**
 * Proof travels ahead of its status change, so dispatch can still act between the two. When a visit
 * ends, this flags each of its completions that no longer fits `stop`, the stop as it was left.
 */
export async function reviewEndedVisit(
  server: Server,
  stop: ServerStop,
  epoch: number,
): Promise<void> {
  const {docs} = await server.db
    .collectionGroup('completions')
    .where('orgId', '==', stop.orgId)
    .where('stopId', '==', stop.id)
    .get();
  const overtaken = docs.filter(stored => {
    const completion = completionIn(stored);
    return completion?.epoch === epoch && hasStopChanged(completion, stop);
  });
  await Promise.all(
    overtaken.map(stored =>
      reviewCompletion(server, stored, {stop_changed: true}),
    ),
  );
}
