import fc from 'fast-check';
import type {Command} from './command';
import * as dispatch from './dispatch';
import * as mishaps from './mishaps';
import {drive, flipSharing} from './sharing';
import {submitSigned, work} from './visits';
import {message, note} from './writing';

const WEIGHTS: [fc.Arbitrary<Command>, number][] = [
  [work, 16],
  [submitSigned, 3],
  [note, 8],
  [message, 8],
  [flipSharing, 3],
  [drive, 5],
  [dispatch.cancel, 2],
  [dispatch.reopen, 7],
  [dispatch.reassign, 3],
  [dispatch.reorder, 2],
  [dispatch.writeToDriver, 1],
  [mishaps.trapRequests, 14],
  [mishaps.trapDisk, 4],
  [mishaps.loseCoverage, 2],
  [mishaps.recover, 10],
  [mishaps.jumpClock, 2],
  [mishaps.expireSession, 1],
  [mishaps.changeDriver, 1],
  [mishaps.syncNow, 2],
  [mishaps.carrySome, 10],
  [mishaps.releaseLate, 4],
  [mishaps.wait, 14],
];

const anyCommand = fc.oneof(
  ...WEIGHTS.map(([arbitrary, weight]) => ({arbitrary, weight})),
);

export const anyDay = fc.commands([anyCommand], {
  maxCommands: 300,
  size: 'max',
});
