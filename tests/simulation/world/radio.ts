import {CodedError} from '../../../src/lib/codedError';
import type {Write} from '../../../src/services/ports/backend';
import type {Phone} from '../../support/phone';
import type {Request} from '../../support/phone/link';
import {overWire, PORTALS, type Wire} from '../../support/phone/wire';
import type {Report} from '../report';
import type {Fate, Traffic} from './traffic';

export type Coverage = 'online' | 'offline' | 'silent' | keyof typeof PORTALS;

export interface Trap {
  fate: Fate;
  on: 'commit' | 'read';
}

interface Parts {
  phone: Phone;
  traffic: Traffic;
  report: Report;
  /** The present run of the app. */
  run(): {alive: boolean};
  kill(): void;
  onSent(writes: Write[]): void;
  onAccepted(writes: Write[]): Promise<void>;
}

const broken = () => new TypeError('Network request failed');

const whole = async (reply: Response) =>
  new Response(await reply.text(), {status: reply.status});

/** One phone's way into the traffic: its coverage, and the traps that wait for its next requests. */
export function createRadio(parts: Parts) {
  const {phone, traffic, report} = parts;
  const traps: Trap[] = [];
  let spell = {coverage: 'online' as Coverage, requestsBefore: 0};

  function post(request: Request): Wire {
    const [run, sentIn] = [parts.run(), spell];
    const writes = request.op === 'commit' ? request.writes : null;
    return forward =>
      new Promise((resolve, reject) =>
        traffic.post({
          async forward() {
            const reply = await forward().then(whole);
            if (writes && reply.ok) {
              await parts.onAccepted(writes);
            }
            return reply;
          },
          answer: reply =>
            sentIn === spell ? resolve(reply) : reject(broken()),
          reset: () => reject(broken()),
          kill: parts.kill,
          isAwaited: () => run.alive && sentIn === spell,
          takeFate() {
            const kind = writes ? 'commit' : 'read';
            const index = traps.findIndex(({on}) => on === kind);
            return index < 0 ? undefined : traps.splice(index, 1)[0].fate;
          },
        }),
      );
  }

  /** Auth times its requests by the real clock, so they cannot wait in the traffic. */
  const authWire: Wire = forward => {
    if (spell.coverage !== 'online') {
      return PORTALS[spell.coverage]?.() ?? Promise.reject(broken());
    }
    const reply = forward().then(whole);
    traffic.giveWayTo(reply);
    return reply;
  };

  phone.intercept((request, send) => {
    const portal = PORTALS[spell.coverage];
    if (request.op === 'listen') {
      return portal
        ? Promise.reject(new CodedError('unavailable', 'Not a stream'))
        : send();
    }
    if (request.op === 'commit') {
      parts.onSent(request.writes);
    }
    const isAuth = request.op === 'signIn' || request.op === 'verify';
    return overWire(isAuth ? authWire : (portal ?? post(request)), send);
  });

  return {
    traps,
    authWire,
    cover(coverage: Coverage) {
      const ended = spell;
      if (coverage === ended.coverage) {
        return;
      }
      if (phone.requests.length > ended.requestsBefore) {
        if (ended.coverage === 'silent') {
          report.faults.push('silent connection');
        } else if (ended.coverage in PORTALS) {
          report.faults.push('captive portal');
        }
      }
      spell = {coverage, requestsBefore: phone.requests.length};
      if (coverage in PORTALS) {
        // Joining another network ends the open streams.
        phone.setNetwork('offline');
      }
      phone.setNetwork(
        coverage === 'offline' || coverage === 'silent' ? coverage : 'online',
      );
    },
  };
}
