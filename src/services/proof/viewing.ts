import {fromByteArray} from 'base64-js';
import {completionSchema} from '../../domain/completion';
import type {MediaKind} from '../../domain/media';
import {paths} from '../../domain/paths';
import {downloadMedia} from '../firebase/mediaStore';
import type {Core} from '../workspace/types';
import {readPicture} from './mediaRows';
import type {ProofService} from './types';

const MIME_TYPES: Record<MediaKind, string> = {
  signature: 'image/png',
  photo: 'image/jpeg',
};

/** A `data:` URI reaches the screen without an unencrypted file in between. */
function toDataUri(bytes: Uint8Array, kind: MediaKind): string {
  return `data:${MIME_TYPES[kind]};base64,${fromByteArray(bytes)}`;
}

/** Proof made on another phone, or before a sign-out, is read from the server and not stored. */
export function createViewing({
  identity,
  database,
  documents,
}: Core): Pick<ProofService, 'loadCompletion' | 'loadImage' | 'loadThumbnail'> {
  return {
    async loadCompletion(id) {
      const [row] = await database.all<{body: string}>(
        'SELECT body FROM completions WHERE id = ?',
        [id],
      );
      return completionSchema.parse(
        row
          ? JSON.parse(row.body)
          : await documents.read(
              paths.own(identity.driverId, 'completions', id),
            ),
      );
    },
    async loadImage(file, kind) {
      const local = await readPicture(database, file.id, 'data');
      return toDataUri(
        local ?? (await downloadMedia(documents, identity.driverId, file)),
        kind,
      );
    },
    async loadThumbnail(id) {
      const thumbnail = await readPicture(database, id, 'thumbnail');
      return thumbnail && toDataUri(thumbnail, 'photo');
    },
  };
}
