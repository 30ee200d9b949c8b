import {noteSchema, type Note} from '../../domain/note';
import {paths} from '../../domain/paths';
import {chunk} from '../../lib/chunk';
import {coalesce} from '../../lib/coalesce';
import {parseEach} from '../../lib/parseEach';
import type {Transaction} from '../database/database';
import type {Core} from '../workspace/types';
import type {ServerDay} from './serverDay';

/** Firestore's limit for `in`. */
const STOPS_PER_QUERY = 30;

/** Fetches the notes that the driver wrote on another phone, or before signing out. */
export function feedNotes(
  core: Core,
  server: ServerDay,
  store: (tx: Transaction, notes: Note[]) => Promise<void>,
): void {
  const collection = paths.allOwn(core.identity.driverId, 'notes');
  let fetched = new Set<string>();

  const fetchMissing = coalesce(async () => {
    const known = fetched;
    const stopIds = [...server.stops().keys()];
    const missing = stopIds.filter(id => !known.has(id));
    if (missing.length === 0) {
      fetched = new Set(stopIds);
      return;
    }
    const answers = await Promise.all(
      chunk(missing, STOPS_PER_QUERY).map(ids =>
        core.documents.query({collection, where: [['stopId', 'in', ids]]}),
      ),
    );
    await core.database.transaction(tx =>
      store(tx, parseEach(noteSchema, answers.flat())),
    );
    // A catch-up that began meanwhile has asked for all of them again.
    fetched = fetched === known ? new Set(stopIds) : fetched;
  });

  server.saved.subscribe(() => fetchMissing().catch(() => undefined));
  core.onCatchUp(() => {
    fetched = new Set();
    return fetchMissing();
  });
}
