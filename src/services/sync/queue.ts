import {groupBy} from '../../lib/groupBy';
import {newId} from '../../lib/newId';
import {
  createEmitter,
  createSignal,
  type Emitter,
  type Signal,
  type WritableSignal,
} from '../../lib/signal';
import type {Reader, Transaction} from '../database/database';
import type {Clock} from '../ports/device';
import type {
  ActionKind,
  ActionRegistry,
  ActionType,
  Outbox,
  QueuedAction,
} from './action';

type Standing = Pick<QueuedAction, 'attempts' | 'lastError' | 'state'>;

/** The `actions` table, and a copy in memory that changes only when a transaction has committed. */
export interface Queue extends ActionRegistry {
  /** Oldest first. */
  actions: Signal<readonly QueuedAction[]>;
  countByType(): Partial<Record<ActionType, number>>;
  kindOf(action: Pick<QueuedAction, 'type'>): ActionKind;
  /** Dequeues actions that the server holds, and lets each kind fold them into its rows. */
  confirm(tx: Transaction, ids: string[]): Promise<void>;
  remove(tx: Transaction, ids: string[]): Promise<void>;
  update(tx: Transaction, id: string, standing: Standing): Promise<void>;
}

interface Definition {
  kind: ActionKind;
  waiting: WritableSignal<readonly QueuedAction[]>;
  turnover: Emitter<readonly QueuedAction[]>;
}

type Edit = (actions: readonly QueuedAction[]) => QueuedAction[];

export async function loadQueue(reader: Reader, clock: Clock): Promise<Queue> {
  const rows = await reader.all<QueuedAction<string>>(
    'SELECT * FROM actions ORDER BY createdAt',
  );
  const actions = createSignal<readonly QueuedAction[]>(
    rows.map(row => ({...row, payload: JSON.parse(row.payload)})),
  );
  const definitions = new Map<ActionType, Definition>();
  let lastCreatedAt = rows.at(-1)?.createdAt ?? 0;

  function definitionOf(type: ActionType): Definition {
    const definition = definitions.get(type);
    if (!definition) {
      throw new Error(`Nothing sends actions of type ${type}`);
    }
    return definition;
  }

  function find(ids: string[]): QueuedAction[] {
    const wanted = new Set(ids);
    return actions.get().filter(action => wanted.has(action.id));
  }

  function publish(touched: QueuedAction[], edit: Edit): void {
    for (const [type, group] of groupBy(touched, action => action.type)) {
      const {waiting, turnover} = definitionOf(type);
      waiting.set(edit(waiting.get()));
      turnover.emit(group);
    }
    actions.set(edit(actions.get()));
  }

  async function add(
    tx: Transaction,
    type: ActionType,
    payload: unknown,
    id: string,
  ): Promise<void> {
    lastCreatedAt = Math.max(clock.now(), lastCreatedAt + 1);
    const action: QueuedAction = {
      id,
      type,
      payload,
      createdAt: lastCreatedAt,
      attempts: 0,
      lastError: null,
      state: 'pending',
    };
    await tx.run(
      'INSERT INTO actions (id, type, payload, createdAt) VALUES (?, ?, ?, ?)',
      [id, type, JSON.stringify(payload), action.createdAt],
    );
    tx.afterCommit(() => publish([action], list => list.concat(action)));
  }

  async function remove(tx: Transaction, ids: string[]): Promise<void> {
    if (ids.length > 0) {
      const gone = new Set(ids);
      await tx.run(
        'DELETE FROM actions WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids)],
      );
      tx.afterCommit(() =>
        publish(find(ids), list => list.filter(action => !gone.has(action.id))),
      );
    }
  }

  return {
    actions,
    remove,
    kindOf: ({type}) => definitionOf(type).kind,
    countByType: () =>
      Object.fromEntries(
        [...definitions]
          .map(([type, {waiting}]) => [type, waiting.get().length])
          .filter(([, count]) => count !== 0),
      ),
    define<Payload>(kind: ActionKind<Payload>) {
      const waiting = createSignal<readonly QueuedAction[]>(
        actions.get().filter(({type}) => type === kind.type),
      );
      const turnover = createEmitter<readonly QueuedAction[]>();
      definitions.set(kind.type, {kind, waiting, turnover});
      const outbox: Outbox<unknown> = {
        waiting,
        turnover,
        add: (tx, payload, id = newId()) => add(tx, kind.type, payload, id),
        withdraw: remove,
      };
      // Only this outbox adds actions of its type, so they all carry its payload.
      return outbox as Outbox<Payload>;
    },
    async confirm(tx, ids) {
      for (const [type, group] of groupBy(find(ids), action => action.type)) {
        await definitionOf(type).kind.confirm?.(tx, group);
      }
      await remove(tx, ids);
    },
    async update(tx, id, {attempts, lastError, state}) {
      await tx.run(
        'UPDATE actions SET attempts = ?, lastError = ?, state = ? WHERE id = ?',
        [attempts, lastError, state, id],
      );
      tx.afterCommit(() =>
        publish(find([id]), list =>
          list.map(action =>
            action.id === id ? {...action, attempts, lastError, state} : action,
          ),
        ),
      );
    },
  };
}
