import type {SignInRefusal} from '../../domain/signIn';
import type {Signal} from '../../lib/signal';
import type {Workspace} from '../workspace/types';

export type SessionEnd = 'expired' | 'disabled';

export type SessionState =
  | {phase: 'starting'}
  /** `ended` says why, when the driver did not sign out. Their unsent work is kept. */
  | {phase: 'signedOut'; ended: SessionEnd | null}
  | {phase: 'signedIn'; workspace: Workspace}
  /** The keychain or the database would not open. Nothing was deleted: `start` tries again. */
  | {phase: 'unavailable'};

/** `storage` means that the phone could not save the session. */
export type SignInProblem = SignInRefusal | {reason: 'unreachable' | 'storage'};

export interface Session {
  state: Signal<SessionState>;
  /** Opens the last driver's database without waiting for the network. Never rejects. */
  start(): Promise<void>;
  /** Both take text as typed, and resolve `null` on success. */
  requestCode(email: string): Promise<SignInProblem | null>;
  submitCode(email: string, code: string): Promise<SignInProblem | null>;
  /**
   * Stops tracking and wipes the driver's tokens, database, key and temporary files. While work is
   * unsent it does nothing and resolves false, unless the driver chose to `discard` it.
   */
  signOut(options: {discard: boolean}): Promise<boolean>;
  /** Closes the database and leaves the driver signed in for the next `start`. */
  stop(): Promise<void>;
}
