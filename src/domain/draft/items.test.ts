import {
  CANNULA,
  emptyDraft,
  filledDraft,
  OXYGEN,
} from '../../../tests/support/drafts';
import {editDraft} from './draft';
import {checkAll, readQuantity, recordItem} from './items';

test('"Check all" leaves a shortfall that was already entered', () => {
  const draft = editDraft(emptyDraft(), {items: {cannula: {quantity: 3}}});
  expect(checkAll(draft)).toEqual({items: {oxygen: {quantity: 1}}});
});

test.each([
  [null, 'unchecked'],
  ['oc5 20931', 'matched'],
  ['OC5-77777', 'mismatch'],
])(
  'the serial %s is recorded as %s, beside the one ordered',
  (serial, serialCheck) => {
    expect(
      recordItem(filledDraft({items: {oxygen: {serial}}}), OXYGEN),
    ).toMatchObject({serial: 'OC5-20931', actualSerial: serial, serialCheck});
  },
);

test('a reason is dropped once the full quantity is delivered', () => {
  const draft = filledDraft({
    items: {cannula: {shortReason: 'other', shortNote: 'Wet box'}},
  });
  expect(recordItem(draft, CANNULA)).toMatchObject({
    actualQuantity: 4,
    shortReason: null,
    shortNote: null,
  });
});

test('an item that was not collected has no serial check and no condition', () => {
  const draft = filledDraft(
    {items: {oxygen: {quantity: 0, serial: 'OC5-20931', condition: 'good'}}},
    {taskType: 'pickup'},
  );
  expect(recordItem(draft, OXYGEN)).toMatchObject({
    actualSerial: null,
    serialCheck: null,
    condition: null,
  });
});

test.each([
  [' 03 ', 3],
  ['0', 0],
  ['4', 4],
  ['5', null],
  ['', null],
  ['1.5', null],
  ['-1', null],
])(
  'of an order of 4, the typed quantity "%s" reads as %s',
  (typed, expected) => {
    expect(readQuantity(typed, CANNULA)).toBe(expected);
  },
);
