import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {z} from 'zod';
import {paths} from '../../src/domain/paths';
import type {ReviewFlag} from '../../src/domain/review';
import {calendarDate} from '../../src/domain/time';
import {getOrganization} from '../accounts/organizations';
import type {Desk} from '../core/desk';
import {parseInput} from '../core/refusal';
import type {ProofKey} from './fetchProof';

const dateRange = z
  .strictObject({
    from: calendarDate,
    to: calendarDate,
    pageSize: z.int().positive().default(1000),
  })
  .refine(({from, to}) => from <= to, {
    path: ['to'],
    error: 'Must not be before the first date',
  });
type DateRange = z.output<typeof dateRange>;

const DOUBTFUL_DATE: ReviewFlag[] = ['clock_wrong', 'malformed'];
const LISTED = ['driverId', 'record.localDate'];

function keyOf(stored: DocumentSnapshot): ProofKey {
  return {driverId: stored.get('driverId'), completionId: stored.id};
}

/** Proof for these days' stops that a phone dated outside them. No export would find it otherwise. */
async function misdated(
  {db, orgId}: Desk,
  {from, to}: DateRange,
): Promise<ProofKey[]> {
  const {docs} = await db
    .collection(paths.reviews)
    .where('orgId', '==', orgId)
    .where('flags', 'array-contains-any', DOUBTFUL_DATE)
    .where('stopDate', '>=', from)
    .where('stopDate', '<=', to)
    .get();
  const refs = docs.map(review =>
    db.doc(
      paths.own(
        review.get('driverId'),
        'completions',
        review.get('completionId'),
      ),
    ),
  );
  const doubtful =
    refs.length > 0 ? await db.getAll(...refs, {fieldMask: LISTED}) : [];
  const isListed = (date: string): boolean => date >= from && date <= to;
  return doubtful
    .filter(
      stored => stored.exists && !isListed(stored.get('record.localDate')),
    )
    .map(keyOf);
}

/** Names every completion signed from one date to another, both included, a page at a time and by date. */
export async function* listProofs(
  desk: Desk,
  input: z.input<typeof dateRange>,
): AsyncGenerator<ProofKey[]> {
  const range = parseInput(dateRange, input);
  await getOrganization(desk, desk.orgId);
  const signed = desk.db
    .collectionGroup('completions')
    .where('orgId', '==', desk.orgId)
    .where('record.localDate', '>=', range.from)
    .where('record.localDate', '<=', range.to)
    .orderBy('record.localDate')
    .select(...LISTED)
    .limit(range.pageSize);

  let page = await signed.get();
  while (page.size === range.pageSize) {
    yield page.docs.map(keyOf);
    page = await signed.startAfter(page.docs.at(-1)).get();
  }
  yield [...page.docs.map(keyOf), ...(await misdated(desk, range))];
}
