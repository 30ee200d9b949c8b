import {concatBytes} from '@noble/hashes/utils.js';
import {chunkSchema, hashBytes, type MediaRef} from '../../domain/media';
import {paths} from '../../domain/paths';
import type {Documents, Write} from '../ports/backend';
import type {MediaStore, MediaStoreContext} from '../ports/media';
import {isDenied} from './errors';
import {createUploadWindow} from './uploadWindow';

/** Never change this between releases: a half-sent file would be resumed at the wrong offsets. */
const CHUNK_BYTES = 96 * 1024;

/** Equal parts, since a runt would hold a place in the window and leave the link idle. */
function split(data: Uint8Array): Uint8Array[] {
  const count = Math.ceil(data.length / CHUNK_BYTES);
  const size = Math.ceil(data.length / count);
  return Array.from({length: count}, (_, index) =>
    data.subarray(index * size, (index + 1) * size),
  );
}

/**
 * Keeps each file as create-only chunks. The manifest travels with the last of them, which saves
 * a round trip: nothing refers to a file until all of it has arrived.
 */
export function createFirestoreMediaStore({
  identity,
  documents,
  clock,
  open,
}: MediaStoreContext): MediaStore {
  const window = createUploadWindow(clock);

  /** Counting tells whether a chunk is there without downloading it. */
  async function isStored(collection: string, index: number): Promise<boolean> {
    return (
      (await documents.count({
        collection,
        where: [['__name__', '==', String(index)]],
      })) > 0
    );
  }

  async function findMissing(
    collection: string,
    indexes: number[],
  ): Promise<number[]> {
    if ((await documents.count({collection})) === 0) {
      return indexes;
    }
    const stored = await Promise.all(
      indexes.map(index => isStored(collection, index)),
    );
    return indexes.filter(index => !stored[index]);
  }

  return {
    async upload(localUri, kind) {
      const {id, stopId, sha256, data, begun} = await open(localUri);
      const path = paths.own(identity.driverId, 'media', id);
      const collection = paths.chunks(identity.driverId, id);
      const parts = split(data);
      const manifest: Write = {
        path,
        mode: 'set',
        fields: {
          ...identity,
          stopId,
          kind,
          bytes: data.length,
          sha256,
          chunks: parts.length,
        },
        stamp: ['receivedAt'],
      };

      async function send(index: number): Promise<void> {
        const chunk: Write = {
          path: `${collection}/${index}`,
          mode: 'set',
          fields: {...identity, stopId, data: parts[index]},
          stamp: [],
        };
        try {
          await documents.commit(
            index === parts.length - 1 ? [chunk, manifest] : [chunk],
          );
        } catch (error) {
          // An earlier try that arrived late makes this one a refused overwrite.
          if (!isDenied(error) || !(await isStored(collection, index))) {
            throw error;
          }
        }
      }

      const all = [...parts.keys()];
      const missing = begun ? await findMissing(collection, all) : all;
      await window.sendAll(missing.map(index => () => send(index)));
      return {id, remoteUrl: `firestore:${path}`};
    },
  };
}

export async function downloadMedia(
  documents: Documents,
  driverId: string,
  file: MediaRef,
): Promise<Uint8Array> {
  const chunks = await documents.query({
    collection: paths.chunks(driverId, file.id),
  });
  const inOrder = chunks.sort((a, b) => Number(a.id) - Number(b.id));
  const data = concatBytes(
    ...inOrder.map(chunk => chunkSchema.parse(chunk).data),
  );
  if (hashBytes(data) !== file.sha256) {
    throw new Error('The stored file does not match its hash');
  }
  return data;
}
