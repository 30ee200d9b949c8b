import {
  filledDraft,
  PHOTO,
  signed,
  signedForm,
} from '../../../tests/support/drafts';
import {editDraft} from './draft';
import {
  addSignature,
  eraseSignature,
  isBlank,
  lastSignature,
  restoreSignature,
} from './signing';
import type {FormChange} from './types';

const draft = signed(filledDraft({}, {taskType: 'fitting'}));

test.each<FormChange>([
  {items: {cannula: {quantity: 3}}},
  {items: {cannula: {quantity: null}}},
  {items: {oxygen: {serial: 'OC5-20931'}}},
  {instructed: ['use']},
  {signer: {name: 'Ruth E.'}},
  {signer: {role: 'family'}},
  {language: 'es'},
])('changing what the signer saw clears the signature: %j', change => {
  expect(draft.signature).not.toBeNull();
  expect(editDraft(draft, change).signature).toBeNull();
});

test('photos, the note and a stray space keep the signature', () => {
  const edited = editDraft(
    {...draft, photos: [PHOTO]},
    {note: 'Side ramp', signer: {name: 'Ruth  Ellison '}},
  );
  expect(edited.signature).toBe(draft.signature);
});

test('Undo brings back the signature with its answers, and keeps the newer note', () => {
  const slipped = editDraft(draft, {
    items: {cannula: {quantity: 3}},
    note: 'Side ramp',
  });
  expect(restoreSignature(slipped)).toEqual({
    ...draft,
    form: {...draft.form, note: 'Side ramp'},
  });
});

test('a signature that the signer erased cannot be brought back', () => {
  expect(lastSignature(restoreSignature(eraseSignature(draft)))).toBeNull();
});

test('a signature never lands on a form that changed while it was being stored', () => {
  const seen = filledDraft();
  const late = addSignature(
    editDraft(seen, {items: {cannula: {quantity: 1}}}),
    signedForm(seen),
  );
  expect(late.signature).toBeNull();
  expect(restoreSignature(late)).toEqual(signed(seen));
});

test.each([
  ['no stroke', [], true],
  ['a dot', [[{x: 5, y: 5}]], true],
  [
    'a smudge',
    [
      [
        {x: 5, y: 5},
        {x: 9, y: 11},
      ],
    ],
    true,
  ],
  ['two dots far apart', [[{x: 5, y: 5}], [{x: 200, y: 90}]], true],
  [
    'a short line',
    [
      [
        {x: 5, y: 5},
        {x: 6, y: 25},
      ],
    ],
    false,
  ],
])('whether %s is blank', (_, strokes, blank) => {
  expect(isBlank(strokes)).toBe(blank);
});
