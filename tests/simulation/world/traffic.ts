import {setImmediate as nextTurn} from 'node:timers/promises';
import {PORTALS} from '../../support/phone/wire';
import type {Fault, Report} from '../report';

/** One HTTP request that has left a phone. */
export interface Packet {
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

interface Means {
  fire(fault: Fault): void;
  /** Holds something back until a later command, or the end of the day, lets it go. */
  later(straggler: () => Promise<unknown>): void;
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

/** The SDK reads a reply in one turn of the event loop, and the app has acted on it by the next. */
export const react = () => nextTurn().then(() => nextTurn());

/** Requests wait here until a command carries them, one at a time, so the seed decides what overtakes what. */
export function createTraffic(report: Report) {
  const waiting: Packet[] = [];
  const stragglers: (() => Promise<unknown>)[] = [];
  const means: Means = {
    fire: fault => report.faults.push(fault),
    later: straggler => stragglers.push(straggler),
  };
  const take = <T>(list: T[], choice: number) =>
    list.splice(choice % list.length, 1)[0];

  return {
    post: (packet: Packet) => waiting.push(packet),
    isIdle: () => waiting.length === 0,
    /** With `choice` 0, the oldest goes first. */
    async carry(count = Infinity, choice = 0) {
      await react();
      for (let done = 0; done < count && waiting.length > 0; done++) {
        const packet = take(waiting, choice);
        const fate = packet.isAwaited() && packet.takeFate();
        await (fate
          ? FATES[fate](packet, means)
          : packet.forward().then(packet.answer));
        await react();
      }
    },
    async release(count = Infinity, choice = 0) {
      for (let done = 0; done < count && stragglers.length > 0; done++) {
        await take(stragglers, choice)();
        await react();
      }
    },
  };
}

export type Traffic = ReturnType<typeof createTraffic>;
