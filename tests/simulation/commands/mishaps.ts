import fc from 'fast-check';
import {DAY, HOUR, MINUTE, SECOND} from '../../../src/domain/time';
import type {DiskTrap} from '../world/disk';
import type {Coverage, Trap} from '../world/radio';
import {FATES, type Fate} from '../world/traffic';
import {choice, command, inApp, onPhone} from './command';

const fates = Object.keys(FATES) as Fate[];

const trap: fc.Arbitrary<Trap> = fc.oneof(
  fc.record({on: fc.constant('commit'), fate: fc.constantFrom(...fates)}),
  // These leave the phone and the server with different ideas of what happened.
  fc.record({
    on: fc.constant('commit'),
    fate: fc.constantFrom('lostReply', 'lateRequest', 'lateDuplicate'),
  }),
  fc.record({
    on: fc.constant('read'),
    fate: fc.constantFrom(
      ...fates.filter(
        fate => !/^late(Request|Duplicate)|^kill(During|After)/.test(fate),
      ),
      'lateReply',
    ),
  }),
);

export const trapRequests = onPhone(
  'trap requests',
  {traps: fc.array(trap, {minLength: 1, maxLength: 4})},
  ({traps}, {handset}) => handset.radio.traps.push(...traps),
);

export const trapDisk = onPhone(
  'trap disk',
  {
    effect: fc.constantFrom<DiskTrap['effect']>(
      'killBeforeCommit',
      'killAfterCommit',
      'fill',
      'failCommit',
    ),
    skip: fc.nat(7),
  },
  ({effect, skip}, {handset}) => handset.diskTraps.push({effect, skip}),
);

export const loseCoverage = onPhone(
  'lose coverage',
  {
    to: fc.constantFrom<Coverage>(
      'offline',
      'offline',
      'silent',
      'silent',
      'html',
      'json',
      'blank',
    ),
  },
  ({to}, {handset}) => handset.radio.cover(to),
);

export const recover = command('recover', {}, (_args, _model, world) =>
  world.recover(),
);

export const jumpClock = inApp(
  'jump clock',
  {by: fc.constantFrom(MINUTE, HOUR, 2 * DAY), way: fc.constantFrom(1, -1)},
  ({by, way}, _workspace, {handset, model}) => {
    handset.phone.clock.jump(by * way);
    model.report.faults.push('clock jump');
  },
);

export const expireSession = inApp(
  'expire session',
  {},
  (_args, _workspace, {handset}) => handset.expire(),
);

/** After an expiry the phone changes hands with the first driver's work still on it. */
export const changeDriver = inApp(
  'change driver',
  {afterExpiry: fc.boolean()},
  async ({afterExpiry}, {sync}, {handset, model, world}) => {
    if (afterExpiry) {
      handset.expire();
      handset.radio.cover('online');
      sync.syncNow();
      await world.flow();
    }
    const other = world.drivers.find(driver => driver !== handset.holder());
    if (await handset.handTo(other)) {
      model.report.faults.push('second driver');
    }
  },
);

export const syncNow = inApp('sync now', {}, (_args, {sync}) => {
  sync.syncNow();
});

export const carrySome = command(
  'carry',
  {count: fc.integer({min: 1, max: 6}), order: choice},
  ({count, order}, _model, {traffic}) => traffic.carry(count, order),
);

export const releaseLate = command(
  'release',
  {count: fc.integer({min: 1, max: 3}), order: choice},
  ({count, order}, _model, {traffic}) => traffic.release(count, order),
);

export const wait = command(
  'wait',
  {ms: fc.constantFrom(SECOND, 6 * SECOND, 35 * SECOND, 3 * MINUTE)},
  async ({ms}, _model, world) => {
    await world.flow();
    await world.wait(ms);
  },
);
