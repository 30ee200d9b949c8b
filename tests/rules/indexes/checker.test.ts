import {
  assertIndexed,
  type Filter,
  type IndexFile,
  type QueryShape,
} from '../../support/indexes';

const up = fieldPath => ({fieldPath, order: 'ASCENDING'});
const down = fieldPath => ({fieldPath, order: 'DESCENDING'});
const index = (queryScope, ...fields) => ({
  collectionGroup: 'books',
  queryScope,
  fields,
});
const is = (...fields: string[]): Filter[] =>
  fields.map(field => [field, '==']);

const FILE: IndexFile = {
  indexes: [
    index('COLLECTION', up('author'), up('year')),
    index('COLLECTION', up('genre'), up('year')),
    index('COLLECTION', up('author'), up('genre'), down('price')),
    index(
      'COLLECTION',
      {fieldPath: 'tags', arrayConfig: 'CONTAINS'},
      up('year'),
    ),
    index('COLLECTION_GROUP', up('author'), up('title')),
  ],
  fieldOverrides: [
    {collectionGroup: 'books', fieldPath: 'cover', indexes: []},
    {collectionGroup: 'loans', fieldPath: '*', indexes: []},
    {
      collectionGroup: 'loans',
      fieldPath: 'due',
      indexes: [{order: 'DESCENDING', queryScope: 'COLLECTION'}],
    },
  ],
};

const RECENT: Filter = ['year', '>='];

const SERVED: Record<string, Partial<QueryShape>> = {
  'a whole collection that has no indexes': {collection: 'loans'},
  'a document by name': {collection: 'loans', where: is('__name__')},
  'a range and a sort on one field': {
    where: [RECENT],
    orderBy: [['year', 'desc']],
  },
  'equalities, by merging single fields': {
    where: [...is('title'), ['price', 'in']],
  },
  'an equality and a range': {where: [...is('author'), RECENT]},
  'equalities in any order': {
    where: is('genre', 'author'),
    orderBy: [['price', 'desc']],
  },
  'two composite indexes merged': {where: [...is('author', 'genre'), RECENT]},
  'a search in an array': {where: [['tags', 'array-contains-any'], RECENT]},
  'alternatives that each have an index': {
    where: is('author'),
    anyOf: [RECENT, ...is('genre')],
  },
  'a group with its own index': {group: true, where: is('author', 'title')},
  'a field let back in after its collection is exempted': {
    collection: 'members/m1/loans',
    orderBy: [
      ['due', 'desc'],
      ['__name__', 'desc'],
    ],
  },
};

const UNSERVED: Record<string, Partial<QueryShape>> = {
  'an equality and a range with no composite index': {
    where: [...is('title'), RECENT],
  },
  'a sort against the direction of the index': {
    where: is('author'),
    orderBy: [['year', 'desc']],
  },
  'an index with a column too many': {
    where: is('author'),
    orderBy: [['price', 'desc']],
  },
  'a sort on two fields': {
    orderBy: [
      ['title', 'asc'],
      ['year', 'asc'],
    ],
  },
  'ranges on two fields': {where: [['price', '<'], RECENT]},
  'a tie-break against the direction of the sort': {
    orderBy: [
      ['year', 'asc'],
      ['__name__', 'desc'],
    ],
  },
  'an equality on a column that indexes an array': {
    where: [...is('tags'), RECENT],
  },
  "an alternative that lacks the other's range field": {
    where: is('author'),
    anyOf: [RECENT, ...is('title')],
  },
  'a group, by an automatic index': {group: true, where: is('author')},
  "a collection, by a group's index": {
    where: is('author'),
    orderBy: [['title', 'asc']],
  },
  'a field inside an exempt map': {where: is('cover.colour')},
  'a field of an exempt collection': {collection: 'loans', where: is('bookId')},
  'a bare range, by a descending index': {
    collection: 'loans',
    where: [['due', '<']],
  },
};

test.each(Object.entries(SERVED))('accepts %s', (_what, query) => {
  expect(() =>
    assertIndexed({collection: 'books', ...query}, FILE),
  ).not.toThrow();
});

test.each(Object.entries(UNSERVED))('refuses %s', (_what, query) => {
  expect(() => assertIndexed({collection: 'books', ...query}, FILE)).toThrow(
    'has no index for',
  );
});
