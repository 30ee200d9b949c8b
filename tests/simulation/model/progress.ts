import {isAhead, type StopStatus} from '../../../src/domain/stop';
import type {Write} from '../../../src/services/ports/backend';
import type {Report} from '../report';
import type {Board} from './board';
import type {Ending, Seat} from './seat';

/** A tap that starts a route or moves a stop on, at the epoch that the driver saw. */
export interface Move {
  path: string;
  epoch: number;
  status: StopStatus | 'in_progress';
}

interface Step extends Move {
  seat: Seat;
  ending?: Ending;
  arrived?: boolean;
  /** It has accounted for a toast. */
  blamed?: boolean;
  /** A toast has shown since the tap, or the app has closed and may have taken one with it. */
  told?: boolean;
}

function reaches(status: string, step: Step) {
  return step.status === 'in_progress'
    ? status === 'in_progress' || status === 'completed'
    : status !== 'cancelled' && !isAhead(step.status, status as StopStatus);
}

/** Follows each step until it leaves its queue. By then it has arrived, or has a reason not to. */
export function createProgress(board: Board, report: Report) {
  const queued = new Set<Step>();
  const stepsOf = (seat: Seat) =>
    [...queued].filter(step => step.seat === seat && step.ending !== 'refused');
  const isOvertaken = (step: Step) => board.wasOvertaken(step.path, step.epoch);
  const isRedundant = (step: Step) =>
    board
      .statesOf(step.path)
      .some(row => row.epoch === step.epoch && reaches(row.status, step));

  return {
    async tap(seat: Seat, moves: Move[], save: () => Promise<Ending>) {
      const steps: Step[] = moves.map(move => ({...move, seat}));
      steps.forEach(step => queued.add(step));
      const ending = await save();
      steps.forEach(step => (step.ending = ending));
      if (ending === 'saved') {
        report.work.push('stop step');
      }
    },
    accepted(seat: Seat, writes: Write[]) {
      for (const {path, fields} of writes) {
        const carried = stepsOf(seat).filter(
          step =>
            step.path === path &&
            step.epoch === fields.epoch &&
            reaches(fields.status as string, step),
        );
        carried.forEach(step => (step.arrived = true));
      }
    },
    toast(seat: Seat) {
      const steps = stepsOf(seat);
      const cause = steps.find(
        step => !step.arrived && !step.blamed && isOvertaken(step),
      );
      if (cause) {
        cause.blamed = true;
      } else {
        report.violate('false conflict', {seat, steps});
      }
      steps.forEach(step => (step.told = true));
    },
    closed: (seat: Seat) => stepsOf(seat).forEach(step => (step.told = true)),
    /** The seat's queue holds no more progress. */
    drained(seat: Seat) {
      for (const step of stepsOf(seat)) {
        queued.delete(step);
        if (step.ending === 'saved' && !isRedundant(step)) {
          if (!isOvertaken(step)) {
            report.violate('lost', step);
          } else if (!step.told) {
            report.violate('silent conflict', step);
          }
        }
      }
    },
  };
}
