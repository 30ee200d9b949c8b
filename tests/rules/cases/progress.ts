import {routeStatus} from '../../../src/domain/route';
import {
  failReason,
  isAhead,
  NO_PROGRESS,
  stopStatus,
} from '../../../src/domain/stop';
import {
  allows,
  but,
  named,
  refuses,
  set,
  together,
  update,
  type Case,
  type Doc,
  type Fields,
} from '../support/case';
import {
  completion,
  PROGRESS,
  SERVER_TIME,
  TRIP_START,
} from '../support/phoneDocs';
import {
  EARLIER,
  NOON,
  reassignedStop,
  route,
  stop,
} from '../support/serverDocs';

const {en_route: enRoute, arrived, completed, failed} = PROGRESS;

/** Every progress field as it stands at that status, so that only the move itself can be at fault. */
const AT = Object.fromEntries(
  Object.entries({...PROGRESS, pending: {}, cancelled: {arrivedAt: NOON}}).map(
    ([status, fields]) => [
      status,
      {...NO_PROGRESS, ...fields, status, updatedAt: SERVER_TIME},
    ],
  ),
);

const moves = stopStatus.options.flatMap(from =>
  stopStatus.options.map(to =>
    (isAhead(to, from) && to !== 'cancelled' ? allows : refuses)(
      `a stop's status to go from ${from} to ${to}`,
      update(stop, AT[to]),
      [but(stop, AT[from]), completion],
    ),
  ),
);

const BAD_STEPS: Record<string, Fields> = {
  'progress from an earlier epoch': {...arrived, epoch: 0},
  'progress that raises the epoch': {...arrived, epoch: 2},
  "progress with updatedAt at the phone's time": {...arrived, updatedAt: NOON},
  'en route with an arrivedAt': {...enRoute, arrivedAt: NOON},
  'arrived without an arrivedAt': {...arrived, arrivedAt: null},
  'arrived with a completedAt': {...arrived, completedAt: NOON},
  'arrived with a completionId': {...arrived, completionId: 'proof-1'},
  'arrived with a failReason': {...arrived, failReason: 'refused'},
  'arrived with a failNote': {...arrived, failNote: 'Locked gate'},
  'completed without an arrivedAt': {...completed, arrivedAt: null},
  'completed without a completedAt': {...completed, completedAt: null},
  'completed without a completionId': {...completed, completionId: null},
  'completed before its completion has arrived': {
    ...completed,
    completionId: 'proof-2',
  },
  'failed without an arrivedAt': {...failed, arrivedAt: null},
  'failed without a completedAt': {...failed, completedAt: null},
  'failed without a failReason': {...failed, failReason: null},
  'failed with an unknown failReason': {...failed, failReason: 'rain'},
  'failed for another reason, without a failNote': {
    ...failed,
    failReason: 'other',
  },
};

const BAD_STARTS: Record<string, Fields> = {
  'from an earlier epoch': {epoch: 0},
  'without a startedAt': {startedAt: null},
  "with updatedAt at the phone's time": {updatedAt: NOON},
  'that sets the status completed': {status: 'completed'},
  'that sets the status cancelled': {status: 'cancelled'},
};

function officeFields(doc: Doc, step: Fields): Case[] {
  return [...Object.keys(doc.fields), 'extra']
    .filter(field => !(field in step))
    .map(field =>
      refuses(
        `progress on ${doc.path} that also changes ${field}`,
        update(doc, {...step, [field]: 'mine'}),
        [doc],
      ),
    );
}

export const progress: Case[] = [
  ...moves,
  ...Object.entries(BAD_STEPS).map(([what, step]) =>
    refuses(what, update(stop, step), [stop, completion]),
  ),
  ...failReason.options.map(reason =>
    allows(
      `failed as ${reason}`,
      update(stop, {...failed, failReason: reason, failNote: 'Locked gate'}),
      [stop],
    ),
  ),
  ...officeFields(stop, AT.arrived),
  allows(
    'completed in one batch with its completion',
    together(set(completion), update(stop, completed)),
    [stop],
  ),
  refuses("completed with another stop's completion", update(stop, completed), [
    stop,
    but(completion, {stopId: 'stop-2'}),
  ]),
  refuses(
    'completed with the completion of an earlier epoch',
    update(stop, completed),
    [stop, but(completion, {epoch: 0})],
  ),
  refuses(
    'completed with a number for its completionId',
    update(stop, {...completed, completionId: 5}),
    [stop, named(completion, '5')],
  ),
  refuses(
    'a change to arrivedAt once it is set',
    update(stop, {...failed, arrivedAt: EARLIER}),
    [but(stop, arrived)],
  ),
  refuses(
    'progress by a former holder, even at the new epoch',
    update(stop, {...arrived, epoch: 2}),
    [reassignedStop],
  ),

  ...Object.entries(BAD_STARTS).map(([what, change]) =>
    refuses(`a trip start ${what}`, update(route, {...TRIP_START, ...change}), [
      route,
    ]),
  ),
  ...routeStatus
    .exclude(['assigned'])
    .options.map(status =>
      refuses(
        `a trip start when the status is ${status}`,
        update(route, TRIP_START),
        [but(route, {status})],
      ),
    ),
  ...officeFields(route, TRIP_START),
];
