import {lastSignature} from '../../domain/draft/signing';
import type {Draft} from '../../domain/draft/types';
import {createSignal, type Signal} from '../../lib/signal';
import type {Database, Transaction} from '../database/database';
import {deleteMedia, insertMedia, type NewMedia} from './mediaRows';
import type {OpenDraft} from './types';

type Revision = (draft: Draft) => Draft;

/** Drafts live in memory, so that typing never waits and a full disk loses nothing, and are written behind. */
export interface DraftStore {
  byStop: Signal<Record<string, OpenDraft>>;
  find(stopId: string): Draft | undefined;
  /** In memory only, until its first change. */
  hold(draft: Draft): void;
  setImporting(stopId: string, count: number): void;
  revise(stopId: string, revision: Revision): Promise<void>;
  /** The draft shows the file only once it is stored. */
  attach(stopId: string, media: NewMedia, revision: Revision): Promise<void>;
  /** Forgets the draft and leaves its media. */
  release(tx: Transaction, draft: Draft): Promise<void>;
  /** Deletes the drafts that match, with their media. */
  discard(tx: Transaction, matches: (draft: Draft) => boolean): Promise<void>;
}

function opened(draft: Draft): OpenDraft {
  return {draft, unsaved: false, importing: 0};
}

function mediaIdsOf(draft: Draft): string[] {
  const kept = lastSignature(draft);
  return [...draft.photos, ...(kept ? [kept.file] : [])].map(file => file.id);
}

export async function loadDraftStore(database: Database): Promise<DraftStore> {
  const rows = await database.all<{body: string}>('SELECT body FROM drafts');
  const stored = rows.map((row): Draft => JSON.parse(row.body));
  const byStop = createSignal(
    Object.fromEntries(
      stored.map(draft => [draft.visit.stop.id, opened(draft)]),
    ),
  );
  const onDisk = new WeakSet(stored);
  const find = (stopId: string): Draft | undefined =>
    byStop.get()[stopId]?.draft;

  function update(
    stopId: string,
    change: (entry: OpenDraft) => Partial<OpenDraft>,
  ): void {
    const entry = byStop.get()[stopId];
    if (entry) {
      byStop.set({...byStop.get(), [stopId]: {...entry, ...change(entry)}});
    }
  }

  async function write(tx: Transaction, draft: Draft): Promise<void> {
    await tx.run('REPLACE INTO drafts (id, body) VALUES (?, ?)', [
      draft.id,
      JSON.stringify(draft),
    ]);
    await deleteMedia(tx, draft.id, mediaIdsOf(draft));
    tx.afterCommit(() => {
      onDisk.add(draft);
      if (byStop.get()[draft.visit.stop.id]?.unsaved) {
        update(draft.visit.stop.id, () => ({unsaved: false}));
      }
    });
  }

  async function release(tx: Transaction, draft: Draft): Promise<void> {
    await tx.run('DELETE FROM drafts WHERE id = ?', [draft.id]);
    tx.afterCommit(() =>
      byStop.set(
        Object.fromEntries(
          Object.entries(byStop.get()).filter(
            ([, entry]) => entry.draft.id !== draft.id,
          ),
        ),
      ),
    );
  }

  return {
    byStop,
    find,
    release,
    hold(draft) {
      const stopId = draft.visit.stop.id;
      if (draft !== find(stopId)) {
        byStop.set({
          ...byStop.get(),
          [stopId]: {...(byStop.get()[stopId] ?? opened(draft)), draft},
        });
      }
    },
    setImporting: (stopId, importing) => update(stopId, () => ({importing})),
    async revise(stopId, revision) {
      update(stopId, ({draft}) => ({draft: revision(draft)}));
      try {
        await database.transaction(async tx => {
          // A burst of keystrokes is written once, by the first transaction to get its turn.
          const latest = find(stopId);
          if (latest && !onDisk.has(latest)) {
            await write(tx, latest);
          }
        });
      } catch (error) {
        update(stopId, () => ({unsaved: true}));
        throw error;
      }
    },
    attach: (stopId, media, revision) =>
      database.transaction(async tx => {
        const latest = find(stopId);
        if (latest) {
          await insertMedia(tx, latest.id, stopId, media);
          await write(tx, revision(latest));
          // Revised afresh, to keep whatever was typed during the commit.
          tx.afterCommit(() =>
            update(stopId, ({draft}) => ({draft: revision(draft)})),
          );
        }
      }),
    async discard(tx, matches) {
      for (const {draft} of Object.values(byStop.get())) {
        if (matches(draft)) {
          await deleteMedia(tx, draft.id);
          await release(tx, draft);
        }
      }
    },
  };
}
