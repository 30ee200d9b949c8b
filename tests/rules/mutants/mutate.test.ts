import {allows, refuses, set} from '../support/case';
import {note, receipt} from '../support/phoneDocs';
import {mutate} from './mutate';
import {trialsFor, trialsOf} from './trials';

const SOURCE = `service cloud.firestore {
  // Don't allow a && b here.
  function isOwner() {
    return uid == 'a && b';
  }
  match /drivers/{driverId} {
    match /notes/{noteId} {
      allow create: if isOwner() && (done ? has(a && b) : (x == null || x > 0));
    }
    allow read: if isOwner();
  }
}`;

const mutants = mutate(SOURCE);

test('removes each requirement, branch and alternative once', () => {
  expect(
    mutants.map(({line, removed, allowsMore}) => [line, removed, allowsMore]),
  ).toEqual([
    [4, "uid == 'a && b'", true],
    [8, 'isOwner()', true],
    [8, 'has(a && b)', true],
    [8, 'x == null', false],
    [8, 'x > 0', false],
    [8, 'x == null', true],
    [8, 'x > 0', true],
    [10, 'isOwner()', true],
  ]);
});

test('changes nothing but the one condition', () => {
  expect(mutants[3].rules).toBe(SOURCE.replace('x == null', 'false'));
});

test('traces a function to the requests that call it', () => {
  expect([...mutants[0].reach]).toEqual([
    'notes create',
    'drivers get',
    'drivers list',
  ]);
});

test('fails on a rule that it cannot read, and never skips it', () => {
  expect(() => mutate(SOURCE.replace('read: if', 'read:if'))).toThrow(
    'could not be read',
  );
});

test('picks only the cases that a mutant can change', () => {
  const trials = [
    refuses('a new note', set(note)),
    allows('a new note', set(note)),
    refuses('an edit', set(note), [note]),
    refuses('a receipt', set(receipt)),
  ].flatMap(trialsOf);
  expect(trialsFor(mutants[2], trials)).toEqual([trials[0]]);
  expect(trialsFor(mutants[3], trials)).toEqual([trials[1]]);
});
