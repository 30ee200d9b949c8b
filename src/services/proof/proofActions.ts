import type {Completion} from '../../domain/completion';
import type {MediaKind} from '../../domain/media';
import {paths} from '../../domain/paths';
import type {Events} from '../../lib/signal';
import type {Transaction} from '../database/database';
import type {Core} from '../workspace/types';
import {localUriOf, readForUpload} from './mediaRows';

interface Upload {
  completionId: string;
  stopId: string;
  kind: MediaKind;
}

interface Unsent {
  state: 'waiting' | 'failed';
  uploads: number;
}

interface ProofActions {
  /** Queues an upload for each file, and the completion behind them. */
  queue(tx: Transaction, completion: Completion): Promise<void>;
  /** By completion id. */
  unsent(): Map<string, Unsent>;
  changes: Events<unknown>[];
}

function mediaIdsOf({signature, photos}: Completion): string[] {
  return [signature, ...photos].map(file => file.id);
}

/** Neither kind has a `diagnose`, so the queue never drops one. */
export function defineProofActions({
  identity,
  ports,
  database,
  documents,
  queue,
}: Core): ProofActions {
  // Files queued since launch and not yet tried. Any other may be partly on the server.
  const untried = new Set<string>();
  const store = ports.createMediaStore({
    identity,
    documents,
    clock: ports.clock,
    open: async localUri => ({
      ...(await readForUpload(database, localUri)),
      begun: !untried.delete(localUri),
    }),
  });
  const pathOf = ({id}: {id: string}): string =>
    paths.own(identity.driverId, 'completions', id);

  const uploads = queue.define<Upload>({
    type: 'media',
    lane: ({id}) => `media:${id}`,
    stopId: ({payload}) => payload.stopId,
    async transfer({id, payload}) {
      await store.upload(localUriOf(id), payload.kind);
    },
  });

  const completions = queue.define<Completion>({
    type: 'completion',
    lane: ({id}) => `completion:${id}`,
    stopId: ({payload}) => payload.stopId,
    after: ({payload}) => mediaIdsOf(payload),
    lookups: ({payload}) => [paths.stop(payload.stopId)],
    evidence: pathOf,
    writes: ({payload: {id, ...fields}}) => [
      {
        path: pathOf({id}),
        mode: 'set',
        fields: {...fields, sentAt: ports.clock.now()},
        stamp: ['receivedAt'],
      },
    ],
  });

  return {
    changes: [uploads.waiting, completions.waiting],
    async queue(tx, completion) {
      for (const id of mediaIdsOf(completion)) {
        const kind = id === completion.signature.id ? 'signature' : 'photo';
        untried.add(localUriOf(id));
        await uploads.add(
          tx,
          {completionId: completion.id, stopId: completion.stopId, kind},
          id,
        );
      }
      await completions.add(tx, completion, completion.id);
    },
    unsent() {
      const unsent = new Map<string, Unsent>(
        completions.waiting
          .get()
          .map(({id, state}) => [
            id,
            {state: state === 'failed' ? state : 'waiting', uploads: 0},
          ]),
      );
      for (const {payload, state} of uploads.waiting.get()) {
        const proof = unsent.get(payload.completionId);
        if (proof) {
          proof.uploads += 1;
          proof.state = state === 'failed' ? state : proof.state;
        }
      }
      return unsent;
    },
  };
}
