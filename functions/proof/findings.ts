import type {
  ReceivedCompletion,
  RecordedItem,
} from '../../src/domain/completion';
import {checkSerial} from '../../src/domain/draft/serial';
import type {ReviewFlag} from '../../src/domain/review';
import {isClosed, isSameOrder} from '../../src/domain/stop';
import {dateInZone, MINUTE} from '../../src/domain/time';
import type {ServerStop} from '../dispatch/serverStop';

/** Whether each flag applies. One that is absent was not looked at. */
export type Findings = Partial<Record<ReviewFlag, boolean>>;

const CLOCK_TOLERANCE = 5 * MINUTE;

/** A completion that closed its stop stays sound when the stop is reopened later. */
export function hasStopChanged(
  completion: ReceivedCompletion,
  stop: ServerStop,
): boolean {
  const closedIt = [stop.completionId, ...stop.earlierCompletionIds].includes(
    completion.id,
  );
  const canCloseIt = stop.epoch === completion.epoch && !isClosed(stop);
  return !(closedIt || canCloseIt) || !isSameOrder(completion.record, stop);
}

function hasOtherSerial({serial, actualSerial}: RecordedItem): boolean {
  return serial !== null && checkSerial(serial, actualSerial) === 'mismatch';
}

function isDatedRight({
  signedAt,
  timeZone,
  localDate,
}: ReceivedCompletion['record']): boolean {
  try {
    return dateInZone(signedAt, timeZone) === localDate;
  } catch {
    // No such zone, or no such time.
    return false;
  }
}

/** These moments come in a fixed order, which also exposes a clock that was put right before sending. */
function isClockWrong(
  completion: ReceivedCompletion,
  plannedAt: number,
): boolean {
  const {record, capturedAt, sentAt, receivedAt} = completion;
  const isAfter = (at: number, other: number): boolean =>
    at - other > CLOCK_TOLERANCE;
  return (
    isAfter(plannedAt, record.signedAt) ||
    isAfter(record.signedAt, capturedAt) ||
    isAfter(capturedAt, receivedAt) ||
    Math.abs(sentAt - receivedAt) > CLOCK_TOLERANCE ||
    !isDatedRight(record)
  );
}

/** What happened at the door. `plannedAt` is when the server made the stop. */
export function examine(
  completion: ReceivedCompletion,
  stop: ServerStop | null,
  plannedAt: number,
): Findings {
  const {items, instruction} = completion.record;
  return {
    stop_changed: stop === null || hasStopChanged(completion, stop),
    short: items.some(item => item.actualQuantity < item.quantity),
    serial_mismatch: items.some(hasOtherSerial),
    instruction_incomplete: instruction.some(point => !point.given),
    clock_wrong: isClockWrong(completion, plannedAt),
  };
}
