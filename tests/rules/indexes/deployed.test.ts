import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT} from '../../../dev/stack/lifetime';
import deployed from '../../../firestore.indexes.json';
import {assertIndexed} from '../../support/indexes';
import {access, STORED} from '../cases/access';
import {dayOf} from '../cases/reads';
import {collectionOf} from '../support/case';
import {IN_ORG} from '../support/cast';
import {findQueries} from './findQueries';

function read(folder: string, pattern: RegExp): string[] {
  return readdirSync(path.join(ROOT, folder), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(file => pattern.test(file) && !/node_modules|\.test\./.test(file))
    .map(file => readFileSync(path.join(ROOT, folder, file), 'utf8'));
}

function examplesIn(page: string): string {
  return [...page.matchAll(/```[jt]s\n([^]*?)```/g)]
    .map(([, code]) => code)
    .join('\n');
}

function expectExempt(collection: string, field: string): void {
  for (const group of [false, true]) {
    for (const direction of ['asc', 'desc'] as const) {
      expect(() =>
        assertIndexed({collection, group, orderBy: [[field, direction]]}),
      ).toThrow('has no index');
    }
  }
}

test.each([
  ['the server', () => read('functions', /\.ts$/)],
  ["the docs' examples", () => read('docs', /\.md$/).map(examplesIn)],
])('every query of %s has an index', (_source, load) => {
  const queries = load().flatMap(findQueries);
  expect(queries).not.toEqual([]);
  queries.forEach(query => assertIndexed(query));
});

test.each(['routes', 'stops'])("a driver's day of %s has an index", name => {
  expect(() => assertIndexed(dayOf(name))).not.toThrow();
});

test('each list that is open to dispatch has an index on orgId', () => {
  const lists = access.flatMap(({request, allowed}) =>
    'list' in request && allowed.dispatch ? [request.list] : [],
  );
  expect(lists).not.toEqual([]);
  lists.forEach(list => assertIndexed({...list, where: [IN_ORG]}));
});

describe('an index that grows at one end caps its writes', () => {
  const RISING = /At$|^window|[dD]ate$/;
  const BUSIEST = ['pingBatches', 'positions', 'receipts'];
  const FLEET_WIDE = ['routes', 'stops', 'reviews', 'consents'];

  test.each([...BUSIEST, ...FLEET_WIDE])(
    'no time in %s is indexed alone',
    name => {
      const times = STORED.filter(doc => collectionOf(doc) === name)
        .flatMap(doc => Object.keys(doc.fields))
        .filter(field => RISING.test(field));
      expect(times).not.toEqual([]);
      times.forEach(field => expectExempt(name, field));
    },
  );

  test('no composite index starts with a time, or covers the busiest collections', () => {
    expect(
      deployed.indexes.filter(
        ({collectionGroup, fields}) =>
          RISING.test(fields[0].fieldPath) || BUSIEST.includes(collectionGroup),
      ),
    ).toEqual([]);
  });
});

test.each([
  ['chunks', 'data'],
  ['completions', 'record.items'],
  ['completions', 'photos'],
  ['stops', 'items'],
  ['messages', 'text'],
  ['pingBatches', 'pings'],
  ['positions', 'ping.recordedAt'],
  ['audit', 'result'],
])('%s are not indexed by %s', expectExempt);

test('positions, pings, counters and sign-in codes expire, and nothing else does', () => {
  const expiring = deployed.fieldOverrides
    .filter(each => each.ttl)
    .map(each => `${each.collectionGroup}.${each.fieldPath}`);
  expect(expiring).toEqual([
    'positions.expiresAt',
    'pingBatches.expiresAt',
    'counters.expiresAt',
    'signInCodes.expiresAt',
  ]);
});
