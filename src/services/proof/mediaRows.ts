import {hashBytes, type MediaRef} from '../../domain/media';
import {newId} from '../../lib/newId';
import type {Reader, Transaction} from '../database/database';
import type {LocalMedia} from '../ports/media';

const LOCAL_SCHEME = 'media:';

/** A signature or a photo, on its way into the encrypted database. */
export interface NewMedia {
  file: MediaRef;
  data: Uint8Array;
  thumbnail: Uint8Array | null;
}

export function newMedia(
  data: Uint8Array,
  thumbnail: Uint8Array | null,
): NewMedia {
  return {
    file: {id: newId(), bytes: data.length, sha256: hashBytes(data)},
    data,
    thumbnail,
  };
}

export function localUriOf(mediaId: string): string {
  return LOCAL_SCHEME + mediaId;
}

export function insertMedia(
  tx: Transaction,
  completionId: string,
  stopId: string,
  media: NewMedia,
): Promise<void> {
  return tx.run(
    'INSERT INTO media (id, completionId, stopId, sha256, thumbnail, data) VALUES (?, ?, ?, ?, ?, ?)',
    [
      media.file.id,
      completionId,
      stopId,
      media.file.sha256,
      media.thumbnail,
      media.data,
    ],
  );
}

/** Deletes a draft's or a completion's media, apart from those in `keep`. */
export function deleteMedia(
  tx: Transaction,
  completionId: string,
  keep: string[] = [],
): Promise<void> {
  const marks = keep.map(() => '?').join();
  return tx.run(
    `DELETE FROM media WHERE completionId = ? AND id NOT IN (${marks})`,
    [completionId, ...keep],
  );
}

export async function readPicture(
  reader: Reader,
  id: string,
  size: 'data' | 'thumbnail',
): Promise<Uint8Array | null> {
  const [row] = await reader.all<{bytes: Uint8Array | null}>(
    `SELECT ${size} AS bytes FROM media WHERE id = ?`,
    [id],
  );
  return row?.bytes ?? null;
}

export async function readForUpload(
  reader: Reader,
  localUri: string,
): Promise<Omit<LocalMedia, 'begun'>> {
  const [row] = await reader.all<Omit<LocalMedia, 'begun'>>(
    'SELECT id, stopId, sha256, data FROM media WHERE id = ?',
    [localUri.slice(LOCAL_SCHEME.length)],
  );
  if (!row) {
    throw new Error('The file is not on this phone');
  }
  return row;
}
