import {newId} from '../../src/lib/newId';
import type {TemporaryFiles} from '../../src/services/ports/storage';

export interface MemoryFiles extends TemporaryFiles {
  /** Returns the new file's URI. */
  add(data: Uint8Array): string;
  /** The URIs of the files that have not been deleted. */
  list(): string[];
}

export function createMemoryFiles(): MemoryFiles {
  const files = new Map<string, Uint8Array>();
  return {
    add(data) {
      const uri = `temporary:${newId()}`;
      files.set(uri, data);
      return uri;
    },
    list: () => [...files.keys()],
    async read(uri) {
      const data = files.get(uri);
      if (!data) {
        throw new Error(`No such file: ${uri}`);
      }
      return data;
    },
    async remove(uri) {
      files.delete(uri);
    },
    sweep: async () => files.clear(),
  };
}
