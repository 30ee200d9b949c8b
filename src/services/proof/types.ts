import type {Completion} from '../../domain/completion';
import type {Draft, FormChange} from '../../domain/draft/types';
import type {Language} from '../../domain/fields';
import type {MediaKind, MediaRef, PhotoOrigin} from '../../domain/media';
import type {Signal} from '../../lib/signal';

export interface OpenDraft {
  draft: Draft;
  /** The last change could not be stored, as on a full disk. It is still in `draft`. */
  unsaved: boolean;
  /** Photos that are chosen and still being compressed. */
  importing: number;
}

export interface SignedDraft {
  stopId: string;
  recipientName: string;
  signedAt: number;
}

export interface ProofProgress {
  completionId: string;
  /** `failed` has used up its attempts, and waits for Retry. */
  state: 'waiting' | 'failed' | 'received';
  /** The signature and the photos. */
  files: number;
  filesSent: number;
}

export interface ProofState {
  /** By stop id. */
  drafts: Record<string, OpenDraft>;
  /** Signed and not submitted: unsent work, though not in the queue. */
  signedDrafts: SignedDraft[];
  /** Each stop's latest proof, by stop id. An entry that did not change keeps its identity. */
  progress: Record<string, ProofProgress>;
}

/** Why a photo was not added. The others chosen with it were. */
export type PhotoProblem =
  'denied' | 'unavailable' | 'unreadable' | 'tooLarge' | 'tooMany';

/** A signature pad's content. */
export interface Ink {
  /** A PNG, black on white. */
  pngBase64: string;
  strokes: {x: number; y: number}[][];
}

/** Each change resolves once it is saved on the phone, and rejects if it could not be. None waits for the network. */
export interface ProofService {
  state: Signal<ProofState>;
  /** Gives an arrived stop a draft, unless it has one. */
  begin(stopId: string, language: Language): void;
  /** Shows in `state` at once, and stays there even if it cannot be stored. */
  edit(stopId: string, change: FormChange): Promise<void>;
  /** Freezes what the signer saw. Resolves false, and saves nothing, when the ink is blank. */
  sign(stopId: string, ink: Ink): Promise<boolean>;
  /** The signer's Clear, which is final. */
  eraseSignature(stopId: string): Promise<void>;
  /** The driver's Clear, which can be undone. */
  clearSignature(stopId: string): Promise<void>;
  /** Undoes whatever cleared the signature. */
  restoreSignature(stopId: string): Promise<void>;
  /** Saves the draft, then opens the camera or the gallery. */
  addPhotos(stopId: string, origin: PhotoOrigin): Promise<PhotoProblem | null>;
  removePhoto(stopId: string, photoId: string): Promise<void>;
  /** The stop whose camera or gallery was open when the app was last killed. It answers once. */
  takeInterrupted(): string | null;
  /** Queues the media, the completion and the status change together. A second call does nothing. */
  submit(stopId: string): Promise<void>;
  discard(stopId: string): Promise<void>;
  /** From the phone, or else from the server. */
  loadCompletion(completionId: string): Promise<Completion>;
  /** A `data:` URI, from the phone or else from the server. */
  loadImage(file: MediaRef, kind: MediaKind): Promise<string>;
  /** A `data:` URI, or `null` for a photo that is not on this phone. */
  loadThumbnail(photoId: string): Promise<string | null>;
}
