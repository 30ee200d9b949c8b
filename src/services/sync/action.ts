import type {Events, Signal} from '../../lib/signal';
import type {Transaction} from '../database/database';
import type {Write} from '../ports/backend';

export type ActionType =
  | 'route_start'
  | 'stop_status'
  | 'note'
  | 'media'
  | 'completion'
  | 'message'
  | 'message_edit'
  | 'read_marker'
  | 'consent'
  | 'ping_batch';

/** What the app queues by itself. Losing one at sign-out loses none of the driver's work. */
export function isHousekeeping(type: ActionType): boolean {
  return type === 'read_marker' || type === 'consent' || type === 'ping_batch';
}

/** A saved change that the server has not confirmed. It is deleted once it is done. */
export interface QueuedAction<Payload = unknown> {
  id: string;
  type: ActionType;
  payload: Payload;
  /** Rises with every action, whatever the clock does. */
  createdAt: number;
  attempts: number;
  /** An error code, never content. */
  lastError: string | null;
  state: 'pending' | 'failed';
}

/** Why the server refused an action that it does not hold. */
export type Finding =
  /** Dispatch changed the stop or route: drop the action and tell the driver. */
  | 'conflict'
  /** The server is already past it: drop it silently. */
  | 'superseded'
  /** Keep it, back off, and in the end show it as failed. */
  | 'unexplained';

interface KindBase<Payload> {
  type: ActionType;
  /** Actions in one lane reach the server in order, and a waiting one holds back the rest. */
  lane(action: QueuedAction<Payload>): string;
  /** Ids of earlier actions, in other lanes, that must arrive before this one or with it. */
  after?(action: QueuedAction<Payload>): string[];
  /** The stop to name when the action is listed as failed. */
  stopId?(action: QueuedAction<Payload>): string;
  /** Folds confirmed actions, oldest first, into the local rows, in the transaction that dequeues them. */
  confirm?(tx: Transaction, actions: QueuedAction<Payload>[]): Promise<void>;
}

/** Small writes, which travel together in batches. Writes to one path in a batch are merged, later over earlier. */
export interface BatchedKind<Payload> extends KindBase<Payload> {
  writes(action: QueuedAction<Payload>): Write[];
  /** The documents, besides the driver's, that the rules read to allow the writes. A batch may read 20. */
  lookups?(action: QueuedAction<Payload>): string[];
  /** A create-only document among `writes` that proves it arrived. Without one, a receipt is written. */
  evidence?(action: QueuedAction<Payload>): string;
  /** Asked when the action alone was refused, the session is good, and it has not arrived before. */
  diagnose?(action: QueuedAction<Payload>): Promise<Finding>;
}

/** Large transfers, which travel beside the batches and never hold them up. */
export interface TransferKind<Payload> extends KindBase<Payload> {
  /** Must be safe to repeat. */
  transfer(action: QueuedAction<Payload>): Promise<void>;
}

export type ActionKind<Payload = unknown> =
  BatchedKind<Payload> | TransferKind<Payload>;

/** The queue, as one kind of action sees it. */
export interface Outbox<Payload> {
  /** Oldest first. Lay these over the server's rows. It changes only when this kind's actions do. */
  waiting: Signal<readonly QueuedAction<Payload>[]>;
  /** The actions that have just joined, changed in or left `waiting`. */
  turnover: Events<readonly QueuedAction<Payload>[]>;
  /** Queues an action with the change that `tx` holds. The id defaults to a new one. */
  add(tx: Transaction, payload: Payload, id?: string): Promise<void>;
  /** Takes actions back. One already on its way may still arrive. */
  withdraw(tx: Transaction, ids: string[]): Promise<void>;
}

export interface ActionRegistry {
  /** Call once for each type, while the workspace opens. */
  define<Payload>(kind: ActionKind<Payload>): Outbox<Payload>;
}
