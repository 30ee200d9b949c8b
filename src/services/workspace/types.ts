import type {Language} from '../../domain/fields';
import type {Driver, Identity, Organization} from '../../domain/people';
import type {Events, Signal, Unsubscribe} from '../../lib/signal';
import type {Database, Transaction} from '../database/database';
import type {DayService, NoteService} from '../day/types';
import type {MessageService} from '../messages/types';
import type {Ports} from '../ports';
import type {Documents, Query, Snapshot} from '../ports/backend';
import type {ProofService} from '../proof/types';
import type {ActionRegistry} from '../sync/action';
import type {SyncService} from '../sync/syncService';
import type {TrackingService} from '../tracking/types';

export interface Profile {
  driver: Driver;
  organization: Organization;
}

export interface Preferences {
  /** `null` follows the driver's locale. */
  language: Language | null;
  appearance: 'system' | 'light' | 'dark';
}

/** Text that a driver is still typing, kept across a restart. Saving `''` forgets it. */
export interface TypedText {
  load(key: string): Promise<string>;
  save(key: string, text: string): Promise<void>;
}

/** What every feature's service is built on. */
export interface Core {
  identity: Identity;
  ports: Ports;
  database: Database;
  profile: Signal<Profile>;
  queue: ActionRegistry;
  /** Every request has a deadline, and its outcome feeds `online`. */
  documents: Documents;
  online: Signal<boolean>;
  /**
   * Keeps a listener alive while online, reattaching after a failure, a resume or a lost network.
   * `query` is asked again each time. Snapshots are handled one at a time.
   */
  watch(
    query: () => Query,
    onSnapshot: (snapshot: Snapshot) => Promise<void>,
  ): Unsubscribe;
  /** Runs at launch, on resume, when the network returns, on a push and on "Sync now". It may reject. */
  onCatchUp(task: () => Promise<unknown>): void;
  /** Runs when the account is disabled: delete whatever is cached, and keep what is unsent. */
  onPurge(task: (tx: Transaction) => Promise<void>): void;
  /** Runs before the database closes, at sign-out or expiry: stop timers, subscriptions and tasks. */
  onClose(task: () => void | Promise<void>): void;
}

/** One signed-in driver's services. */
export interface Workspace {
  identity: Identity;
  profile: Signal<Profile>;
  preferences: Signal<Preferences>;
  setPreferences(change: Partial<Preferences>): Promise<void>;
  typedText: TypedText;
  /** A change was dropped because dispatch changed its stop. */
  conflicts: Events<void>;
  sync: SyncService;
  day: DayService;
  notes: NoteService;
  proof: ProofService;
  messages: MessageService;
  tracking: TrackingService;
}
