import {
  CANNULA,
  filledDraft,
  OXYGEN,
  PHOTO,
  signed,
  visitWith,
} from '../../../tests/support/drafts';
import {hashCompletion} from '../completion';
import {followVisit, sealDraft, standingOf} from './draft';
import {unansweredItems} from './items';

const STAMP = {
  orgId: 'org',
  driverId: 'driver',
  capturedAt: 3,
  lat: null,
  lng: null,
};
const LARGER_ORDER = {items: [OXYGEN, {...CANNULA, quantity: 6}]};

test("the patient's name does not stay under someone else's signature", () => {
  expect(filledDraft({signer: {role: 'family'}}).form.signer.name).toBe('');
});

describe('when dispatch edits the order', () => {
  test('an unsigned draft asks again about the changed item alone', () => {
    const followed = followVisit(filledDraft(), visitWith(LARGER_ORDER));
    expect(unansweredItems(followed)).toEqual([{...CANNULA, quantity: 6}]);
  });

  test('a signed draft keeps what was signed', () => {
    const draft = signed(filledDraft());
    expect(followVisit(draft, visitWith(LARGER_ORDER))).toBe(draft);
  });
});

test.each([
  [{sequence: 9}, 'current'],
  [{items: [CANNULA, OXYGEN]}, 'current'],
  [LARGER_ORDER, 'edited'],
  [{status: 'cancelled' as const}, 'withdrawn'],
  [{epoch: 1}, 'withdrawn'],
  [undefined, 'withdrawn'],
])('a draft knows how it stands to its stop (%#)', (changes, standing) => {
  expect(standingOf(filledDraft(), changes && visitWith(changes).stop)).toBe(
    standing,
  );
});

describe('sealing', () => {
  const draft = {
    ...signed(filledDraft({note: ' Side ramp\n'}, {epoch: 2})),
    photos: [PHOTO],
  };
  const completion = sealDraft(draft, STAMP);

  test('freezes what the signer saw, at the epoch it was signed in', () => {
    expect(completion).toMatchObject({
      id: 'draft',
      epoch: 2,
      record: draft.signature?.record,
      note: 'Side ramp',
    });
    expect(hashCompletion(completion)).toBe(completion.sha256);
  });

  test.each([
    {record: {...completion.record, localDate: '2027-01-08'}},
    {signature: {...completion.signature, sha256: 'b'.repeat(64)}},
    {photos: [{...PHOTO, sha256: 'b'.repeat(64)}]},
    {photos: [{...PHOTO, origin: 'gallery' as const}]},
    {note: null},
  ])('the hash covers the record, the media and the note (%#)', change => {
    expect(hashCompletion({...completion, ...change})).not.toBe(
      completion.sha256,
    );
  });

  test('drops half an emoji, which the server cannot store, and keeps a whole one', () => {
    const typed = 'Ruth 🙂\ud83d';
    const {note, record} = sealDraft(
      signed(filledDraft({note: typed, signer: {name: typed}})),
      STAMP,
    );
    expect([note, record.signer.name]).toEqual(['Ruth 🙂', 'Ruth 🙂']);
  });

  test('refuses an unfinished form', () => {
    expect(() => sealDraft(filledDraft(), STAMP)).toThrow('not finished');
    expect(() =>
      sealDraft(signed(filledDraft({}, {photoRequired: true})), STAMP),
    ).toThrow('not finished');
  });
});
