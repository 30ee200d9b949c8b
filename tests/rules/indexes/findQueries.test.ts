import {findQueries} from './findQueries';

const NEWEST = {
  collection: 'notes',
  group: false,
  where: [['stopId', '==']],
  orderBy: [['createdAt', 'desc']],
};

test.each([
  "db.collection('notes').where('stopId', '==', id).orderBy('createdAt', 'desc').limit(1).get()",
  "db.collection(paths.notes).where('stopId', '==', id).orderBy('createdAt', 'desc')",
  "const all = db.collection(paths.allOwn(uid, 'notes')); tx.get(all.where('stopId', '==', id).orderBy('createdAt', 'desc'))",
  "getDocs(query(collection(db, 'drivers', uid, 'notes'), where('stopId', '==', id), orderBy('createdAt', 'desc')))",
  "const ours = where('stopId', '==', id); query(collection(db, `drivers/${uid}/notes`), ours, orderBy('createdAt', 'desc'))",
])('reads %s', code => {
  expect(findQueries(code)).toEqual([NEWEST]);
});

test('tells a collection group from a collection', () => {
  expect(
    findQueries("db.collectionGroup('notes').orderBy('createdAt')"),
  ).toEqual([
    {
      collection: 'notes',
      group: true,
      where: [],
      orderBy: [['createdAt', 'asc']],
    },
  ]);
});

test('passes over reads that need no index', () => {
  expect(findQueries('db.collection(name).get(); db.doc(path).get()')).toEqual(
    [],
  );
});

test.each([
  "db.collection('notes').where(field, '==', id)",
  "db.collection(name).where('stopId', '==', id)",
  "function narrow(found) { return found.where('stopId', '==', id); }",
  "query(collection(db, 'notes'), ...filters)",
  "query(collection(db, 'notes'), or(where('a', '==', 1), where('b', '==', 2)))",
])('fails on %s, and never skips it', code => {
  expect(() => findQueries(code)).toThrow('literal names');
});
