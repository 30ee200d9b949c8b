import {
  allows,
  but,
  named,
  refuses,
  set,
  together,
  update,
  type Case,
  type Change,
  type Doc,
} from '../support/case';
import * as phone from '../support/phoneDocs';
import {route, stop, thread} from '../support/serverDocs';

type Commit = {commit: Change[]};

/** Rules may look up 20 documents in a batch, and the driver's is always one. */
const LOOKUPS = 19;

function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({length: count}, (_, index) => make(index));
}

const stops = times(50, index => named(stop, `stop-${index}`));
const given = [route, thread, ...stops];

function about(doc: Doc, index: number): Doc {
  return but(named(doc, `for-${index}`), {stopId: `stop-${index}`});
}

function receipts(count: number): Commit {
  return set(...times(count, index => named(phone.receipt, `action-${index}`)));
}

/** One lookup each: the stop. */
function notes(count: number): Commit {
  return set(...times(count, index => about(phone.note, index)));
}

/** Four actions each, with the three steps merged, and two lookups: the stop and its completion. */
function deliveries(count: number): Commit {
  return together(
    ...times(count, index =>
      together(
        set(about(phone.completion, index)),
        update(stops[index], {
          ...phone.PROGRESS.completed,
          completionId: `for-${index}`,
        }),
      ),
    ),
  );
}

/** Looks up 9 stops, 8 completions, the thread and the consent. */
const mixed = together(
  update(route, phone.TRIP_START),
  deliveries(8),
  notes(9),
  set(...times(5, index => named(phone.translatedMessage, `message-${index}`))),
  set(phone.readMarker),
  set(phone.sharingPeriod, phone.consent),
  set(phone.pingBatch, phone.position),
  receipts(50),
);

export const batches: Case[] = [
  allows(
    `50 mixed actions and their receipts over ${LOOKUPS} looked-up documents`,
    mixed,
    given,
  ),
  allows(
    'arrivals at 50 stops, which look nothing up',
    together(
      ...stops.map(each => update(each, phone.PROGRESS.arrived)),
      receipts(50),
    ),
    given,
  ),
  allows(`notes on ${LOOKUPS} stops`, notes(LOOKUPS), given),
  refuses(`notes on ${LOOKUPS + 1} stops`, notes(LOOKUPS + 1), given),
  refuses(
    'a whole batch that repeats one receipt',
    together(notes(2), receipts(2)),
    [...given, named(phone.receipt, 'action-1')],
  ),
];
