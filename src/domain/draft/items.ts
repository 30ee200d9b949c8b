import type {RecordedItem} from '../completion';
import type {StopItem} from '../stop';
import {checkSerial} from './serial';
import {tidyLine} from '../tidy';
import type {Draft, FormChange, ItemAnswer} from './types';

export const NO_ANSWER: ItemAnswer = {
  quantity: null,
  shortReason: null,
  shortNote: '',
  serial: null,
  condition: null,
};

export function answerFor({form}: Draft, item: StopItem): ItemAnswer {
  return {...NO_ANSWER, ...form.items[item.id]};
}

export function unansweredItems(draft: Draft): StopItem[] {
  return draft.visit.stop.items.filter(
    item => answerFor(draft, item).quantity === null,
  );
}

/** The driver has said of every item that it did not change hands. */
export function isNothingDone(draft: Draft): boolean {
  return draft.visit.stop.items.every(
    item => answerFor(draft, item).quantity === 0,
  );
}

/** A typed count, or `null` unless it is a whole number within the order. */
export function readQuantity(typed: string, item: StopItem): number | null {
  return /^\s*\d+\s*$/.test(typed) && Number(typed) <= item.quantity
    ? Number(typed)
    : null;
}

/** Checks off every unanswered item in full. A shortfall already entered stays. */
export function checkAll(draft: Draft): FormChange {
  return {
    items: Object.fromEntries(
      unansweredItems(draft).map(({id, quantity}) => [id, {quantity}]),
    ),
  };
}

/** An item as the proof states it. Answers that no longer apply are left out. */
export function recordItem(draft: Draft, item: StopItem): RecordedItem {
  const answer = answerFor(draft, item);
  const actualQuantity = answer.quantity ?? 0;
  const changedHands = actualQuantity > 0;
  const shortReason =
    actualQuantity < item.quantity ? answer.shortReason : null;
  const expectedSerial = changedHands ? item.serial : null;
  return {
    ...item,
    actualQuantity,
    shortReason,
    shortNote: (shortReason === 'other' && tidyLine(answer.shortNote)) || null,
    actualSerial: expectedSerial === null ? null : answer.serial,
    serialCheck:
      expectedSerial === null
        ? null
        : checkSerial(expectedSerial, answer.serial),
    condition:
      changedHands && draft.visit.stop.taskType === 'pickup'
        ? answer.condition
        : null,
  };
}
