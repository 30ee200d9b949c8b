import {setImmediate as nextTurn} from 'node:timers/promises';
import {createEmitter} from '../../../src/lib/signal';
import {PORTALS} from '../../support/phone/wire';
import type {Fault, Report} from '../report';

/** One HTTP request that has left a phone. */
interface Packet {
  /** Takes it to the server, and brings back the whole reply. */
  forward(): Promise<Response>;
  answer(reply: Response): void;
  /** Breaks the connection. */
  reset(): void;
  /** Kills the app that sent it. */
  kill(): void;
  /** False once that app is dead, or its phone has left the network. */
  isAwaited(): boolean;
  /** Springs the first trap that is set for it. */
  takeFate(): Fate | undefined;
}

type Step = () => Promise<unknown>;

interface Means {
  fire(fault: Fault): void;
  /** Holds something back until a later command, or the end of the day, lets it go. */
  later(straggler: Step): void;
}

const portal =
  (kind: keyof typeof PORTALS) =>
  async (packet: Packet, {fire}: Means) => {
    packet.answer(await PORTALS[kind]());
    fire('captive portal');
  };

export const FATES = {
  async lostRequest(packet, {fire}) {
    packet.reset();
    fire('lost request');
  },
  async lostReply(packet, {fire}) {
    await packet.forward();
    packet.reset();
    fire('lost reply');
  },
  async lateRequest(packet, {fire, later}) {
    packet.reset();
    later(() => packet.forward().then(() => fire('late request')));
  },
  async lateReply(packet, {fire, later}) {
    const reply = await packet.forward();
    later(async () => packet.answer(reply));
    fire('late reply');
  },
  async lateDuplicate(packet, {fire, later}) {
    packet.answer(await packet.forward());
    later(() => packet.forward().then(() => fire('late duplicate')));
  },
  async silenceBefore(_packet, {fire}) {
    fire('silent connection');
  },
  async silenceAfter(packet, {fire}) {
    await packet.forward();
    fire('silent connection');
  },
  async killBefore(packet, {fire}) {
    packet.kill();
    fire('kill at a send');
  },
  async killDuring(packet, {fire, later}) {
    packet.kill();
    later(packet.forward);
    fire('kill at a send');
  },
  async killAfter(packet, {fire}) {
    packet.kill();
    await packet.forward();
    fire('kill at a send');
  },
  htmlPortal: portal('html'),
  jsonPortal: portal('json'),
  blankPortal: portal('blank'),
} satisfies Record<string, (packet: Packet, means: Means) => Promise<void>>;

export type Fate = keyof typeof FATES;

/** Requests wait here until a command carries them, one at a time, so the seed decides what overtakes what. */
export function createTraffic(report: Report) {
  const waiting: Step[] = [];
  const stragglers: Step[] = [];
  const unqueued: Promise<unknown>[] = [];
  const means: Means = {
    fire: fault => report.faults.push(fault),
    later: straggler => stragglers.push(straggler),
  };

  /** The SDK reads a reply in one turn of the event loop, and the app has acted on it by the next. */
  async function react() {
    do {
      await Promise.allSettled(unqueued.splice(0));
      await nextTurn();
      await nextTurn();
    } while (unqueued.length > 0);
  }

  /** With `choice` 0, the oldest goes first. */
  async function run(steps: Step[], count = Infinity, choice = 0) {
    await react();
    for (let done = 0; done < count && steps.length > 0; done++) {
      await steps.splice(choice % steps.length, 1)[0]();
      await react();
    }
  }

  function carryOne(packet: Packet) {
    const fate = packet.isAwaited() && packet.takeFate();
    return fate
      ? FATES[fate](packet, means)
      : packet.forward().then(packet.answer);
  }

  return {
    react,
    /** Names each collection on the server that may have changed. */
    changes: createEmitter<string>(),
    post: (packet: Packet) => waiting.push(() => carryOne(packet)),
    inTurn: (step: Step) => waiting.push(step),
    /** For a request that cannot wait its turn. Everything else waits for it. */
    giveWayTo: (request: Promise<unknown>) => unqueued.push(request),
    isIdle: () => waiting.length === 0,
    carry: (count?: number, choice?: number) => run(waiting, count, choice),
    release: (count?: number, choice?: number) =>
      run(stragglers, count, choice),
  };
}

export type Traffic = ReturnType<typeof createTraffic>;
