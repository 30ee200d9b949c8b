import {consentSchema} from '../../domain/location';
import {paths} from '../../domain/paths';
import {newId} from '../../lib/newId';
import {createSignal, type Signal} from '../../lib/signal';
import type {Transaction} from '../database/database';
import {loadSetting} from '../database/setting';
import type {Core} from '../workspace/types';
import type {Interruption} from './types';
import {consentWrites, type ConsentChange} from './writes';

/** Shared with the pings, so that none overtakes the consent it was taken under. */
export const SHARING_LANE = 'sharing';

interface Period {
  id: string;
  consentedAt: number;
  startedAt: number;
}

export interface Choice {
  consentedAt: number | null;
  /** `null` while sharing is off. */
  period: Period | null;
  /** Sharing is off for want of a permission. */
  blocked: boolean;
  interruption: Interruption | null;
}

export interface ConsentKeeper {
  choice: Signal<Choice>;
  note(change: Partial<Omit<Choice, 'period'>>): Promise<void>;
  /** Does nothing if `isWanted` has turned false by the time that it can be saved. */
  begin(consentedAt: number, isWanted: () => boolean): Promise<void>;
  /** Changes `choice` before it returns, and even if the save then fails. */
  end(interruption: Interruption | null): Promise<void>;
  hasUnsavedEnd(): boolean;
  /** Saves an end that could not be saved when it was made. */
  saveEnd(): Promise<void>;
  /** Ends sharing here if another phone has turned it off or taken it over. */
  checkServer(): Promise<void>;
}

const UNDECIDED: Choice = {
  consentedAt: null,
  period: null,
  blocked: false,
  interruption: null,
};

export async function loadConsent(
  core: Core,
  onEnd: (tx: Transaction) => Promise<void>,
): Promise<ConsentKeeper> {
  const {database, identity, ports} = core;
  const saved = await loadSetting(database, 'sharing', UNDECIDED);
  const choice = createSignal(saved.get());
  const outbox = core.queue.define<ConsentChange>({
    type: 'consent',
    lane: () => SHARING_LANE,
    writes: action => consentWrites(identity, action.payload),
  });
  // An end that is not on disk yet. It is laid over the saved choice, so a full disk cannot keep sharing on.
  let ending: Omit<Choice, 'consentedAt'> | null = null;

  function publish(): void {
    choice.set({...saved.get(), ...ending});
  }
  saved.subscribe(publish);

  function changeOf(
    {id, consentedAt, startedAt}: Period,
    endedAt: number | null,
  ): ConsentChange {
    const consent = {
      enabled: endedAt === null,
      periodId: id,
      consentedAt,
      lastChangedAt: endedAt ?? startedAt,
    };
    return {periodId: id, period: {startedAt, endedAt}, consent};
  }

  async function writeEnd(tx: Transaction): Promise<void> {
    const {period} = saved.get();
    const ended = choice.get();
    // An earlier transaction may have saved this end already.
    if (period && ending) {
      const unsentOn = outbox.waiting
        .get()
        .filter(action => action.payload.consent?.enabled);
      await outbox.withdraw(
        tx,
        unsentOn.map(action => action.id),
      );
      const change = changeOf(period, ports.clock.now());
      await outbox.add(
        tx,
        ended.interruption === 'other_phone'
          ? {...change, consent: null}
          : change,
      );
      await onEnd(tx);
    }
    await saved.save(tx, ended);
    if (!ended.period) {
      tx.afterCommit(() => {
        ending = null;
      });
    }
  }

  async function saveEnd(): Promise<void> {
    if (ending) {
      await database.transaction(writeEnd);
    }
  }

  function end(interruption: Interruption | null): Promise<void> {
    ending ??= {
      period: null,
      blocked: interruption === 'permission_revoked',
      interruption,
    };
    publish();
    return saveEnd();
  }

  return {
    choice,
    end,
    hasUnsavedEnd: () => ending !== null,
    saveEnd,
    note: change =>
      database.transaction(tx => saved.save(tx, {...saved.get(), ...change})),
    async begin(consentedAt, isWanted) {
      await saveEnd();
      await database.transaction(async tx => {
        if (isWanted()) {
          const period = {
            id: newId(),
            consentedAt,
            startedAt: ports.clock.now(),
          };
          await outbox.add(tx, changeOf(period, null));
          await saved.save(tx, {...UNDECIDED, consentedAt, period});
        }
      });
    },
    async checkServer() {
      const periodId = choice.get().period?.id;
      if (periodId === undefined || outbox.waiting.get().length > 0) {
        return;
      }
      const held = consentSchema
        .nullable()
        .parse(await core.documents.read(paths.consent(identity.driverId)));
      if (
        choice.get().period?.id === periodId &&
        !(held?.enabled && held.periodId === periodId)
      ) {
        await end('other_phone');
      }
    },
  };
}
