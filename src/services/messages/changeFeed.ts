import {Mutex} from 'async-mutex';
import {paths, type DriverCollection} from '../../domain/paths';
import {instant, MINUTE} from '../../domain/time';
import type {Transaction} from '../database/database';
import {loadSetting} from '../database/setting';
import type {Query, ServerDocument} from '../ports/backend';
import type {Core} from '../workspace/types';

const LATEST = 50;
const GAP_PAGE = 500;

/** The server stamps a write before it commits, so one can appear behind the newest already seen. */
const OVERLAP = MINUTE;

interface Source {
  collection: DriverCollection;
  /** The server's time of a document's last change. */
  field: string;
  /** Must be safe to repeat. `since` is how far the feed had come, or `null` the first time. */
  store(
    tx: Transaction,
    documents: ServerDocument[],
    since: number | null,
  ): Promise<void>;
}

interface ChangeFeed {
  /** Whether every change from now on will be stored. */
  started(): boolean;
  catchUp(): Promise<void>;
  watch(afterChange: () => Promise<void>): void;
}

/**
 * Follows one of the driver's collections by last change. The first time it takes only the latest
 * few; from then on it misses none, and reads at most those few again.
 */
export async function openChangeFeed(
  core: Core,
  {collection, field, store}: Source,
): Promise<ChangeFeed> {
  const cursor = await loadSetting<number | null>(
    core.database,
    `${collection}Cursor`,
    null,
  );
  const turns = new Mutex();
  const timeOf = (document: ServerDocument): number =>
    instant.parse(document[field]);

  function latest(): Query {
    return {
      collection: paths.allOwn(core.identity.driverId, collection),
      where: [
        [field, '>', new Date(Math.max(0, (cursor.get() ?? 0) - OVERLAP))],
      ],
      orderBy: [
        [field, 'desc'],
        ['__name__', 'desc'],
      ],
      limit: LATEST,
    };
  }

  /** A full page may stop short of what the phone has seen. */
  async function readBackTo(
    since: number,
    page: ServerDocument[],
    limit: number,
  ): Promise<ServerDocument[]> {
    const last = page[limit - 1];
    if (!last || timeOf(last) <= since) {
      return page;
    }
    const next = await core.documents.query({
      ...latest(),
      startAfter: [new Date(timeOf(last)), last.id],
      limit: GAP_PAGE,
    });
    return page.concat(await readBackTo(since, next, GAP_PAGE));
  }

  function absorb(page: ServerDocument[]): Promise<void> {
    return turns.runExclusive(async () => {
      const since = cursor.get();
      const documents =
        since === null ? page : await readBackTo(since, page, LATEST);
      const reached = Math.max(since ?? 0, ...page.map(timeOf));
      // All at once, or a thread could be marked read across a hole.
      await core.database.transaction(async tx => {
        await store(tx, documents, since);
        if (reached !== since) {
          await cursor.save(tx, reached);
        }
      });
    });
  }

  core.onPurge(tx => cursor.save(tx, null));
  return {
    started: () => cursor.get() !== null,
    catchUp: async () => absorb(await core.documents.query(latest())),
    watch: afterChange =>
      core.onClose(
        core.watch(latest, ({documents}) =>
          absorb(documents).then(afterChange),
        ),
      ),
  };
}
