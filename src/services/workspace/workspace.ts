import {SECOND} from '../../domain/time';
import {withDeadline} from '../../lib/deadline';
import type {Events} from '../../lib/signal';
import type {Database, Transaction} from '../database/database';
import {loadSetting} from '../database/setting';
import {createDayServices} from '../day/dayService';
import {createMessageService} from '../messages/messageService';
import type {Ports} from '../ports';
import {createProofService} from '../proof/proofService';
import type {SessionEnd} from '../session/types';
import {isHousekeeping} from '../sync/action';
import {loadSyncEngine} from '../sync/engine';
import {createTrackingService} from '../tracking/trackingService';
import {followProfile, loadProfile} from './profile';
import {createTypedText} from './typedText';
import type {Core, Preferences, Profile, Workspace} from './types';

/** How long a sign-out waits to tell the server that sharing has ended. */
const FAREWELL = 5 * SECOND;

/** A workspace as the session holds it. */
export interface OpenWorkspace {
  workspace: Workspace;
  /** The server no longer accepts this driver. The queue has paused. */
  ended: Events<SessionEnd>;
  /** Until this is called, nothing is sent or asked. */
  start(): void;
  hasUnsentWork(): boolean;
  /** Ends location sharing, and tries to say so to the server. Never rejects. */
  takeLeave(): Promise<void>;
  /** Deletes whatever is cached, and keeps what is unsent. */
  purge(): Promise<void>;
  close(): Promise<void>;
}

async function assemble(
  ports: Ports,
  database: Database,
  onClose: Core['onClose'],
  granted?: Profile,
): Promise<Omit<OpenWorkspace, 'close'>> {
  const profile = await loadProfile(database, granted);
  const identity = {
    orgId: profile.get().driver.orgId,
    driverId: profile.get().driver.id,
  };
  const engine = await loadSyncEngine(ports, identity, database);
  const {queue, connection, sender, watch, onCatchUp} = engine;
  onClose(engine.stop);
  followProfile(database, profile, engine);

  const purges: ((tx: Transaction) => Promise<void>)[] = [];
  const core: Core = {
    identity,
    ports,
    database,
    profile,
    queue,
    watch,
    onCatchUp,
    onClose,
    documents: connection.documents,
    online: connection.online,
    onPurge: task => purges.push(task),
  };
  const preferences = await loadSetting<Preferences>(database, 'preferences', {
    language: null,
    appearance: 'system',
  });
  const {day, notes} = await createDayServices(core);
  const tracking = await createTrackingService(core, day);
  const proof = await createProofService(
    core,
    day,
    () => tracking.state.get().position,
  );
  const messages = await createMessageService(core, day);
  // The listener may be down, and the driver must see what the stop became.
  sender.drops.subscribe(day.refresh);

  return {
    workspace: {
      identity,
      profile,
      preferences,
      day,
      notes,
      proof,
      messages,
      tracking,
      setPreferences: change =>
        database.transaction(tx =>
          preferences.save(tx, {...preferences.get(), ...change}),
        ),
      typedText: createTypedText(database),
      conflicts: sender.conflicts,
      sync: engine.service,
    },
    ended: connection.ended,
    start: engine.start,
    hasUnsentWork: () =>
      proof.state.get().signedDrafts.length > 0 ||
      queue.actions.get().some(({type}) => !isHousekeeping(type)),
    async takeLeave() {
      await Promise.allSettled([tracking.turnOff()]);
      if (queue.countByType().consent) {
        await Promise.allSettled([
          withDeadline(ports.clock, FAREWELL, sender.flush()),
        ]);
      }
    },
    purge: () =>
      database.transaction(async tx => {
        for (const purge of purges) {
          await purge(tx);
        }
      }),
  };
}

/** Takes the database over, and closes it even if opening fails. */
export async function openWorkspace(
  ports: Ports,
  database: Database,
  granted?: Profile,
): Promise<OpenWorkspace> {
  const closers: (() => void | Promise<void>)[] = [];

  async function close(): Promise<void> {
    await Promise.allSettled(closers.splice(0).map(async task => task()));
    await database.close();
  }

  try {
    return {
      ...(await assemble(ports, database, task => closers.push(task), granted)),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
