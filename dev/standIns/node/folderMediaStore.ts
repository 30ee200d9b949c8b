import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import type {
  MediaStore,
  MediaStoreContext,
} from '../../../src/services/ports/media';

/** Keeps uploads in a temporary folder, which must exist, and answers with file URLs. */
export function createFolderMediaStore(
  {open}: Pick<MediaStoreContext, 'open'>,
  folder: string,
): MediaStore {
  return {
    async upload(localUri, kind) {
      const {id, data} = await open(localUri);
      const file = path.join(
        folder,
        `${id}.${kind === 'signature' ? 'png' : 'jpg'}`,
      );
      await writeFile(file, data);
      return {id, remoteUrl: pathToFileURL(file).href};
    },
  };
}
