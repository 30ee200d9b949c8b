import {isWrite, type Disk} from '../../support/phone/process';
import type {Report} from '../report';

export interface DiskTrap {
  effect: 'killBeforeCommit' | 'killAfterCommit' | 'fill' | 'failCommit';
  /** How many fitting statements it lets by first. */
  skip: number;
}

function fits({effect}: DiskTrap, sql: string, moment: string) {
  return (
    (effect === 'fill' ? isWrite(sql) : sql === 'COMMIT') &&
    moment === (effect === 'killAfterCommit' ? 'after' : 'before')
  );
}

/** Returns the list of traps, which spring in turn. A disk that fills does so in mid-transaction, and stays full. */
export function trapDisk(disk: Disk, report: Report, kill: () => void) {
  const traps: DiskTrap[] = [];
  disk.onStatement = (sql, moment) => {
    const [trap] = traps;
    if (!trap || disk.full || !fits(trap, sql, moment) || trap.skip-- > 0) {
      return;
    }
    traps.shift();
    if (trap.effect === 'fill') {
      report.faults.push('full disk');
      disk.full = true;
    } else if (trap.effect === 'failCommit') {
      report.faults.push('full disk');
      throw new Error('database or disk is full');
    } else {
      report.faults.push('kill at a commit');
      kill();
    }
  };
  return traps;
}
