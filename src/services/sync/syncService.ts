import type {Signal} from '../../lib/signal';
import type {ActionType} from './action';

export interface FailedAction {
  id: string;
  type: ActionType;
  stopId: string | null;
}

export interface SyncStatus {
  /** False when there is no network, or the server does not answer. */
  online: boolean;
  sending: boolean;
  /** Everything unsent, uploads and failed actions included. */
  pending: number;
  pendingByType: Partial<Record<ActionType, number>>;
  failed: FailedAction[];
  lastSyncedAt: number | null;
}

export interface SyncService {
  status: Signal<SyncStatus>;
  /** Skips every backoff, retries what failed and refreshes. Resolves when nothing more can be sent; never rejects. */
  syncNow(): Promise<void>;
  retry(actionId: string): Promise<void>;
}
