import {createHash} from 'node:crypto';
import type {DocumentSnapshot} from 'firebase-admin/firestore';
import {
  hashCompletion,
  receivedCompletionSchema,
  type ReceivedCompletion,
} from '../../src/domain/completion';
import {
  mediaRefSchema,
  photoOrigin,
  type MediaKind,
  type MediaRef,
  type PhotoOrigin,
} from '../../src/domain/media';
import {paths} from '../../src/domain/paths';
import {parseDocument, type Server} from '../core/server';
import type {Findings} from './findings';

/** A signature or photo, as its completion describes it. */
interface ClaimedFile extends MediaRef {
  kind: MediaKind;
  origin: PhotoOrigin | null;
}

export interface ProofFile extends ClaimedFile {
  /** Whatever the server holds, even if damaged. */
  data: Buffer;
  intact: boolean;
}

/** A stored completion and its files, checked against their hashes. */
export interface Evidence {
  /** `null` if it is malformed. */
  completion: ReceivedCompletion | null;
  /** The signature, then the photos. */
  files: ProofFile[];
  integrity: Findings;
}

/** For a function that reads files. A proof can reach 33 MB, and is held twice while its chunks are joined. */
export const HOLDS_MEDIA = {memory: '1GiB', concurrency: 8} as const;

const claim = mediaRefSchema.extend({
  origin: photoOrigin.nullable().catch(null),
});

export function completionIn(
  stored: DocumentSnapshot,
): ReceivedCompletion | null {
  return parseDocument(receivedCompletionSchema.nullable().catch(null), stored);
}

/** Reads each claim on its own, so that a malformed completion still yields its sound files. */
export function filesClaimedBy(stored: DocumentSnapshot): ClaimedFile[] {
  return [stored.get('signature'), stored.get('photos')]
    .flat()
    .flatMap((given, index) => {
      const file = claim.safeParse(given).data;
      return file ? {...file, kind: index === 0 ? 'signature' : 'photo'} : [];
    });
}

/** The completion's hash covers the claim, so the bytes are held to that and not to their manifest. */
export async function readFile(
  {db}: Server,
  driverId: string,
  file: ClaimedFile,
): Promise<ProofFile> {
  const {docs} = await db.collection(paths.chunks(driverId, file.id)).get();
  const parts = docs
    .sort((a, b) => Number(a.id) - Number(b.id))
    .map(chunk => chunk.get('data'));
  const data = Buffer.concat(parts.filter(Buffer.isBuffer));
  const intact =
    data.length === file.bytes &&
    createHash('sha256').update(data).digest('hex') === file.sha256;
  return {...file, data, intact};
}

export async function readEvidence(
  server: Server,
  stored: DocumentSnapshot,
): Promise<Evidence> {
  const completion = completionIn(stored);
  const files = await Promise.all(
    filesClaimedBy(stored).map(file =>
      readFile(server, stored.get('driverId'), file),
    ),
  );
  const integrity = {
    media_damaged: files.some(file => !file.intact),
    record_damaged:
      completion !== null && hashCompletion(completion) !== completion.sha256,
    malformed: completion === null,
  };
  return {completion, files, integrity};
}
