import type {Write} from '../../../src/services/ports/backend';
import type {Workspace} from '../../../src/services/workspace/types';
import type {Office} from '../../support/office';
import type {Report} from '../report';
import {createBoard} from './board';
import {createProgress} from './progress';
import {createProofs} from './proofs';
import {driverOf, type Seat} from './seat';
import {createSharing} from './sharing';
import {createTexts} from './texts';

/** Two different actions can write the same values to these. */
const REPEATABLE = /^positions\/|\/readMarkers\//;

/**
 * What should be true, worked out from what the drivers tapped, what they were shown, and what the
 * server accepted. It never looks inside a phone's database.
 */
export async function createModel(office: Office, report: Report) {
  const board = await createBoard(office, report);
  const progress = createProgress(board, report);
  const sharing = createSharing(report);
  const seats = new Set<Seat>();
  const open = new Map<Seat, Workspace>();
  const besideAnother = new WeakSet<Workspace>();
  const applied = new Set<string>();

  function checkOnce(seat: Seat, {path, fields}: Write) {
    const write = JSON.stringify([seat, path, {...fields, data: undefined}]);
    if (applied.has(write) && !REPEATABLE.test(path)) {
      report.violate('doubled', write);
    }
    applied.add(write);
  }

  /** Counts once for each launch or sign-in that writes while its driver's earlier phone is open. */
  function countSecondPhone(seat: Seat) {
    const workspace = open.get(seat);
    const first = [...open.keys()].find(
      other => driverOf(other) === driverOf(seat),
    );
    if (workspace && first !== seat && !besideAnother.has(workspace)) {
      besideAnother.add(workspace);
      report.faults.push('second phone');
    }
  }

  return {
    report,
    board,
    progress,
    sharing,
    proofs: createProofs(office, report),
    notes: createTexts('note', report),
    messages: createTexts('message', report),
    /** All that have been signed in today. */
    seats,
    isOpen: (seat: Seat) => open.has(seat),
    opened(seat: Seat, workspace: Workspace) {
      seats.add(seat);
      open.set(seat, workspace);
      workspace.conflicts.subscribe(() => progress.toast(seat));
      if (workspace.tracking.state.get().status === 'on') {
        sharing.resume(seat);
      }
    },
    closed(seat: Seat) {
      open.delete(seat);
      progress.closed(seat);
      sharing.pause(seat);
    },
    async accepted(seat: Seat, writes: Write[]) {
      writes.forEach(write => checkOnce(seat, write));
      countSecondPhone(seat);
      progress.accepted(seat, writes);
      sharing.accepted(seat, writes);
      await board.accepted(writes);
    },
    /** Looks at each open app, between commands. */
    glance() {
      for (const [seat, {sync, day}] of open) {
        const {stop_status, route_start} = sync.status.get().pendingByType;
        if (!stop_status && !route_start) {
          progress.drained(seat);
        }
        const {routes, stops} = day.state.get();
        [...routes, ...Object.values(stops)]
          .filter(({driverId}) => driverId !== driverOf(seat))
          .forEach(({id}) =>
            report.violate('another driver’s data', {seat, id}),
          );
      }
    },
  };
}

export type Model = Awaited<ReturnType<typeof createModel>>;
