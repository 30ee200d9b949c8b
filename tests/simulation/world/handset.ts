import type {Driver} from '../../../src/domain/people';
import {SECOND} from '../../../src/domain/time';
import type {SessionState} from '../../../src/services/session/types';
import {createPhone} from '../../support/phone';
import {overWire} from '../../support/phone/wire';
import type {Model} from '../model/model';
import {seatOf, type Ending} from '../model/seat';
import {trapDisk} from './disk';
import type {Project} from './project';
import {createRadio} from './radio';
import type {Traffic} from './traffic';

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
  {project, traffic, model}: {project: Project; traffic: Traffic; model: Model},
) {
  const {report} = model;
  const phone = await createPhone({project});
  let run = newRun();
  let holder = firstHolder;
  let expiring = false;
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
    model.closed(seat());
    if (state.phase === 'signedOut') {
      if (expiring && state.ended) {
        report.faults.push('session expiry');
      }
      expiring = false;
    }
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
    onAccepted: writes => model.accepted(senders.get(writes), writes),
  });

  /** Only a full disk is a reason to refuse what a driver does. */
  async function attempt(work: () => Promise<unknown>): Promise<Ending> {
    const faultsBefore = report.faults.length;
    const refused = (error: unknown) =>
      phone.disk.full || report.faults.includes('full disk', faultsBefore)
        ? ('refused' as const)
        : Promise.reject(error);
    return Promise.race([
      run.killed,
      work().then(() => 'saved' as const, refused),
    ]);
  }

  /** Lets a launch, a sign-out or a lock finish, and Auth answer. Those use real files and sockets. */
  async function settle() {
    await radio.authAnswered();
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
      expiring = true;
      phone.expireSession();
    },
    /** The session has expired, and the app has yet to find out. */
    isExpiring: () => expiring,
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
