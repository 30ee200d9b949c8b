import {posix} from 'node:path';
import {paths} from '../../../src/domain/paths';
import type {Driver} from '../../../src/domain/people';
import {SECOND} from '../../../src/domain/time';
import type {SessionState} from '../../../src/services/session/types';
import {createManualClock} from '../../support/manualClock';
import {NINE_AM} from '../../support/morning';
import {createPhone} from '../../support/phone';
import {overWire} from '../../support/phone/wire';
import type {Model} from '../model/model';
import {seatOf, type Ending} from '../model/seat';
import {trapDisk} from './disk';
import type {Project} from './project';
import {createRadio} from './radio';
import {createStreams} from './streams';
import type {Traffic} from './traffic';

interface Surroundings {
  project: Project;
  traffic: Traffic;
  model: Model;
}

function newRun() {
  let end = () => {};
  const killed = new Promise<'killed'>(resolve => {
    end = () => resolve('killed');
  });
  return {alive: true, killed, end};
}

/** A phone in a driver's hand. It tells the model all that can be seen of it from outside. */
export async function createHandset(
  name: string,
  firstHolder: Driver,
  {project, traffic, model}: Surroundings,
) {
  const {report} = model;
  let holder = firstHolder;
  const phone = await createPhone({
    project,
    clock: createManualClock(NINE_AM),
    listeners: ({documentsFor}) =>
      createStreams(traffic, query =>
        overWire(
          forward => forward(),
          () => documentsFor(holder.id).query(query),
        ),
      ),
  });
  let run = newRun();
  let expired = false;
  const seat = () => seatOf(name, holder.id);
  const isOpen = () =>
    run.alive && phone.session.state.get().phase === 'signedIn';

  function kill() {
    phone.kill();
    run.alive = false;
    run.end();
    model.closed(seat());
  }

  function follow(state: SessionState) {
    if (state.phase === 'signedIn') {
      return model.opened(seat(), state.workspace);
    }
    if (state.phase === 'signedOut' && state.ended && model.isOpen(seat())) {
      if (expired) {
        report.faults.push('session expiry');
      } else {
        report.violate('signed out without cause', seat());
      }
    }
    model.closed(seat());
  }
  phone.session.state.subscribe(follow);

  const diskTraps = trapDisk(phone.disk, report, kill);
  const senders = new WeakMap<object, string>();
  const radio = createRadio({
    phone,
    traffic,
    report,
    kill,
    run: () => run,
    onSent(writes) {
      senders.set(writes, seat());
      // A launch starts its queue just before it shows its first screen.
      queueMicrotask(() => model.sharing.sent(seat(), writes));
    },
    async onAccepted(writes) {
      await model.accepted(senders.get(writes), writes);
      writes.forEach(({path}) => traffic.changes.emit(posix.dirname(path)));
      // Closing a stop can complete its route.
      if (writes.some(({fields}) => fields.completedAt)) {
        traffic.changes.emit(paths.routes);
      }
    },
  });

  /** Only a full disk, or a session that has just ended, is a reason to refuse what a driver does. */
  async function attempt(work: () => Promise<unknown>): Promise<Ending> {
    const faultsBefore = report.faults.length;
    const refused = (error: unknown) =>
      !isOpen() ||
      phone.disk.full ||
      report.faults.includes('full disk', faultsBefore)
        ? ('refused' as const)
        : Promise.reject(error);
    return Promise.race([
      run.killed,
      work().then(() => 'saved' as const, refused),
    ]);
  }

  /** Lets a launch, a sign-out or a lock finish, and Auth answer. Those use real files and sockets. */
  async function settle() {
    await traffic.react();
    // A blank address takes its turn behind the session's work, and then does nothing.
    await Promise.race([run.killed, phone.session.requestCode('')]);
  }

  async function launch() {
    run = newRun();
    await attempt(() => {
      const started = overWire(radio.authWire, phone.restart);
      phone.session.state.subscribe(follow);
      return started;
    });
  }

  /** Does what the holder would to get to Today: launch, find signal, sign in, make room. Traps may interrupt each. */
  async function open() {
    await settle();
    for (let tries = 0; !isOpen(); tries++) {
      if (tries > 20) {
        throw new Error(`${name} stays ${phone.session.state.get().phase}`);
      }
      phone.disk.full &&= tries < 2;
      if (run.alive && phone.session.state.get().phase === 'signedOut') {
        radio.cover('online');
        expired = false;
        await attempt(() => phone.enterCode(holder));
      } else {
        await launch();
      }
      await settle();
    }
    return phone.workspace;
  }

  /** Never discards. Resolves whether the driver is out. */
  async function signOut() {
    let left = true;
    const leaving = attempt(async () => {
      left = await phone.session.signOut({discard: false});
    });
    await traffic.carry();
    await phone.clock.advance(5 * SECOND);
    await leaving;
    return left;
  }

  return {
    name,
    phone,
    radio,
    diskTraps,
    seat,
    isOpen,
    attempt,
    settle,
    open,
    holder: () => holder,
    expire() {
      expired = true;
      phone.expireSession();
    },
    /** The app may have yet to find out. */
    isExpired: () => expired,
    /** Passes the phone on if its driver can sign out, or has been signed out. Resolves whether it did. */
    async handTo(driver: Driver) {
      await settle();
      if (isOpen() && !(await signOut())) {
        return false;
      }
      if (!run.alive || phone.session.state.get().phase !== 'signedOut') {
        return false;
      }
      holder = driver;
      await open();
      return true;
    },
  };
}

export type Handset = Awaited<ReturnType<typeof createHandset>>;
