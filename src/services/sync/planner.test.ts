import {nextBatch, nextTransfers} from './planner';

const kind = {
  lane: ({id, payload}) => payload.lane ?? id,
  after: ({payload}) => payload.after ?? [],
  lookups: ({payload}) => payload.lookups ?? [],
};

function backlog(payloads) {
  return {
    actions: Object.entries(payloads).map(([id, payload]) => ({
      id,
      payload,
      state: payload.state ?? 'pending',
    })),
    kindOf: ({payload}) =>
      payload.transfer ? {...kind, transfer: jest.fn()} : kind,
    isHeld: ({payload}) => payload.held ?? false,
    companyLimit: ({payload}) => payload.limit ?? Infinity,
  };
}

const idsOf = parcels => parcels.map(({action}) => action.id);
const batchOf = payloads => idsOf(nextBatch(backlog(payloads)));

test('a batch takes the oldest fifty', () => {
  expect(batchOf(Array(70).fill({}))).toEqual(
    Array.from({length: 50}, (_, index) => String(index)),
  );
});

test('a batch stops at the documents that the rules may read, and still takes what needs no more', () => {
  const notes = Array.from({length: 20}, (_, index) => ({
    lookups: [`stops/${index}`],
  }));

  expect(batchOf([...notes, {lookups: ['stops/0']}]).slice(-2)).toEqual([
    '18',
    '20',
  ]);
});

test.each([{held: true}, {state: 'failed'}])(
  'an action that is %j holds back its own lane only',
  waiting => {
    expect(
      batchOf({
        first: {lane: 'a', ...waiting},
        second: {lane: 'a'},
        other: {lane: 'b'},
      }),
    ).toEqual(['other']);
  },
);

test('proof waits for its uploads and the status for its proof, while a message passes them', () => {
  const rest = {
    proof: {after: ['photo']},
    status: {after: ['proof']},
    message: {},
  };

  expect(batchOf({photo: {transfer: true}, ...rest})).toEqual(['message']);
  expect(batchOf(rest)).toEqual(['proof', 'status', 'message']);
});

test('an action from a refused batch travels in smaller company', () => {
  expect(batchOf({a: {limit: 2}, b: {}, c: {}})).toEqual(['a', 'b']);
  expect(batchOf({a: {}, b: {limit: 1}, c: {}})).toEqual(['a', 'c']);
});

test('uploads start oldest first, as many as there is room for', () => {
  const upload = {transfer: true};

  expect(
    idsOf(
      nextTransfers(
        backlog({
          a: {...upload, held: true},
          b: upload,
          note: {},
          c: upload,
          d: upload,
        }),
        2,
      ),
    ),
  ).toEqual(['b', 'c']);
});
