import {readCode} from './readCode';

test.each([
  ['a typed digit', '04', '041', '041'],
  ['a deleted digit', '041', '04', '04'],
  ['a typed letter', '04', '04x', '04'],
  ['a code with spaces', '', ' 041 923\n', '041923'],
  ['a code with a dash', '', '041-923', '041923'],
  ['full-width digits', '', '０４１９２３', '041923'],
  ['a code pasted after two typed digits', '77', '77041923', '041923'],
  ['a code pasted after an old one', '777777', '777777041923', '041923'],
  ['a code in a sentence', '', 'Use 041923. It lasts 10 minutes.', '041923'],
  ['one code given twice', '', '041923 is yours. Enter 041923.', '041923'],
])('reads %s', (_, shown, typed, digits) => {
  expect(readCode(shown, typed)).toBe(digits);
});

test.each(['0419237', '041923 or 555111', '608-555-0142'])(
  'does not spend a guess on “%s”',
  typed => {
    expect(readCode('', typed)).toBeNull();
  },
);
