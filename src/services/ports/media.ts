import type {MediaKind, PhotoOrigin} from '../../domain/media';
import type {Identity} from '../../domain/people';
import type {Documents} from './backend';
import type {Clock} from './device';

/** A temporary file. */
export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoSource {
  /** Temporary files' URIs: none if the driver backed out, `denied` if the system refused. */
  pick(origin: PhotoOrigin, limit: number): Promise<string[] | 'denied'>;
  /** Writes an upright JPEG with no metadata. Never enlarges. `quality` runs from 0 to 100. */
  resize(uri: string, longEdge: number, quality: number): Promise<ImageFile>;
}

export interface MediaStore {
  /** Safe to repeat: the same `localUri` always ends as the same single file. */
  upload(
    localUri: string,
    kind: MediaKind,
  ): Promise<{id: string; remoteUrl: string}>;
}

export interface LocalMedia {
  id: string;
  stopId: string;
  sha256: string;
  data: Uint8Array;
  /** Whether an earlier upload began, so that the store may hold some of it already. */
  begun: boolean;
}

/** What a `MediaStore` is built from, once a driver's database is open. */
export interface MediaStoreContext {
  identity: Identity;
  documents: Documents;
  clock: Clock;
  open(localUri: string): Promise<LocalMedia>;
}
