import {DateTime} from 'luxon';
import type {RecordedItem, SignedRecord} from '../../src/domain/completion';
import type {ReviewFlag} from '../../src/domain/review';
import {proof as words} from '../../src/i18n/en/proof';

export const FLAGS: Record<ReviewFlag, string> = {
  stop_changed:
    'Stop changed: dispatch changed, moved or closed the stop before this proof arrived.',
  short: 'Short: fewer items changed hands than were ordered.',
  serial_mismatch: 'Serial mismatch: a serial number differs from the order.',
  instruction_incomplete:
    'Instruction incomplete: not every point was covered.',
  clock_wrong:
    'Clock wrong: the phone’s time cannot be relied on. Compare it with the time received.',
  media_damaged:
    'Media damaged: a stored signature or photo does not match its hash.',
  record_damaged: 'Record damaged: the stored record does not match its hash.',
  malformed:
    'Malformed: the stored record lacks the shape that the app writes.',
};

/** In UTC if the phone named a zone that does not exist. */
export function describeTime(at: number, zone: string): string {
  const local = DateTime.fromMillis(at, {zone, locale: 'en-US'});
  return (
    local.isValid
      ? local
      : DateTime.fromMillis(at, {zone: 'utc', locale: 'en-US'})
  ).toFormat('yyyy-MM-dd h:mm a (z)');
}

export function describeSigner({
  role,
  relationship,
}: SignedRecord['signer']): string {
  return words.signer.roles[role] + (relationship ? ` (${relationship})` : '');
}

export function describeSerial({
  serial,
  actualSerial,
  serialCheck,
}: RecordedItem): string {
  if (serialCheck === 'mismatch') {
    return `${actualSerial}\nMismatch. Ordered:\n${serial}`;
  }
  return serialCheck === null
    ? ''
    : `${serial}\n${serialCheck === 'matched' ? 'Matched' : 'Not checked'}`;
}

export function describeRemarks({
  quantity,
  actualQuantity,
  shortReason,
  shortNote,
  condition,
}: RecordedItem): string {
  return [
    shortReason &&
      `${quantity - actualQuantity} short: ${shortNote ?? words.shortReasons[shortReason]}`,
    condition && `Condition: ${words.conditions[condition]}`,
  ]
    .filter(Boolean)
    .join('\n');
}
