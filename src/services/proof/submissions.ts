import stableStringify from 'fast-json-stable-stringify';
import type {Completion} from '../../domain/completion';
import {createSignal, type Signal} from '../../lib/signal';
import type {Transaction} from '../database/database';
import type {Core} from '../workspace/types';
import {deleteMedia} from './mediaRows';
import {defineProofActions} from './proofActions';
import type {ProofProgress} from './types';

interface Submission {
  id: string;
  stopId: string;
  files: number;
}

/** Submitted proof, kept on the phone to send and to show. */
export interface Submissions {
  /** By stop id. */
  progress: Signal<Record<string, ProofProgress>>;
  add(tx: Transaction, completion: Completion): Promise<void>;
  /** The stops that have proof which the server has confirmed. */
  receivedStops(): string[];
  /** Deletes the matching stops' confirmed proof. Unconfirmed proof is never deleted. */
  forget(tx: Transaction, matches: (stopId: string) => boolean): Promise<void>;
}

export async function loadSubmissions(core: Core): Promise<Submissions> {
  let held = await core.database.all<Submission>(
    'SELECT id, stopId, files FROM completions ORDER BY rowid',
  );
  const actions = defineProofActions(core);
  const progress = createSignal<Record<string, ProofProgress>>({});
  let received: Submission[] = [];

  function publish(): void {
    const unsent = actions.unsent();
    const next: Record<string, ProofProgress> = {};
    for (const {id, stopId, files} of held) {
      const {state, uploads} = unsent.get(id) ?? {
        state: 'received' as const,
        uploads: 0,
      };
      const entry = {
        completionId: id,
        state,
        files,
        filesSent: files - uploads,
      };
      const known = progress.get()[stopId];
      next[stopId] =
        known && stableStringify(known) === stableStringify(entry)
          ? known
          : entry;
    }
    received = held.filter(({id}) => !unsent.has(id));
    progress.set(next);
  }

  publish();
  actions.changes.forEach(waiting => core.onClose(waiting.subscribe(publish)));

  return {
    progress,
    async add(tx, completion) {
      const {id, stopId} = completion;
      const files = completion.photos.length + 1;
      await tx.run(
        'INSERT INTO completions (id, stopId, files, body) VALUES (?, ?, ?, ?)',
        [id, stopId, files, JSON.stringify(completion)],
      );
      await actions.queue(tx, completion);
      // After the queue's own effects, so that the proof never looks received before it looks queued.
      tx.afterCommit(() => {
        held = [...held, {id, stopId, files}];
        publish();
      });
    },
    receivedStops: () => received.map(({stopId}) => stopId),
    async forget(tx, matches) {
      const gone = received.filter(({stopId}) => matches(stopId));
      for (const {id} of gone) {
        await deleteMedia(tx, id);
        await tx.run('DELETE FROM completions WHERE id = ?', [id]);
      }
      tx.afterCommit(() => {
        held = held.filter(submission => !gone.includes(submission));
        publish();
      });
    },
  };
}
