import type {Ping} from '../../../src/domain/location';
import {paths} from '../../../src/domain/paths';
import type {Write} from '../../../src/services/ports/backend';
import type {Report} from '../report';
import {driverOf, type Ending, type Seat} from './seat';

/** One stretch of consent. It is paused while the app is closed, and by an "off" that may not have been saved. */
interface Period {
  paused: boolean;
}

const pingsIn = (writes: Write[]) =>
  writes.flatMap(({fields}) => fields.pings ?? fields.ping ?? []) as Ping[];

/** What each driver agreed to, and when. Each fix has a latitude of its own, by which its ping is known. */
export function createSharing(report: Report) {
  const periods = new Map<Seat, Period>();
  const fixes = new Map<number, Period | undefined>();
  const consents = new Map<string, unknown>();
  const running = (seat: Seat) =>
    periods.get(seat)?.paused ? undefined : periods.get(seat);

  return {
    async begin(seat: Seat, agree: () => Promise<Ending>) {
      const earlier = periods.get(seat);
      periods.set(seat, {paused: false});
      if ((await agree()) !== 'saved') {
        periods.set(seat, earlier ?? {paused: true});
      }
    },
    end: (seat: Seat) => periods.delete(seat),
    pause: (seat: Seat) => Object.assign(running(seat) ?? {}, {paused: true}),
    /** The app has opened with its switch on. */
    resume(seat: Seat) {
      if (periods.has(seat)) {
        periods.get(seat).paused = false;
      } else {
        report.violate('ping without consent', `${seat} turned itself on`);
      }
    },
    nextFix(seat: Seat) {
      const lat = 40 + fixes.size / 1000;
      fixes.set(lat, running(seat));
      return {lat, lng: -89};
    },
    /** A ping may leave only during the period in which it was taken. */
    sent(seat: Seat, writes: Write[]) {
      pingsIn(writes)
        .filter(({lat}) => !running(seat) || fixes.get(lat) !== running(seat))
        .forEach(ping => report.violate('ping without consent', {seat, ping}));
    },
    /** One that left in time may still arrive after the "off". */
    accepted(seat: Seat, writes: Write[]) {
      const consent = paths.consent(driverOf(seat));
      writes
        .filter(({path}) => path === consent)
        .forEach(({fields}) => consents.set(consent, fields.enabled));
      if (pingsIn(writes).length > 0 && !consents.get(consent)) {
        report.violate('ping without consent', {seat, accepted: writes});
      }
    },
    check(held: Ping[]) {
      if (new Set(held.map(({lat}) => lat)).size < held.length) {
        report.violate('doubled', held);
      }
      held.forEach(() => report.work.push('ping'));
    },
  };
}
