import {createTimeFormat, partOfDay} from './timeFormat';

const at = (hour: number, minute = 0, day = 7) =>
  new Date(2027, 0, day, hour, minute).getTime();
const english = createTimeFormat('en', false);
const spanish = createTimeFormat('es', true);

test('a window names the half of the day once, unless it spans both', () => {
  expect(english.window(at(9), at(10))).toBe('9:00–10:00 AM');
  expect(english.window(at(10, 30), at(12))).toBe('10:30 AM–12:00 PM');
  expect(spanish.window(at(9), at(13))).toBe('09:00–13:00');
});

test('a time on another day carries its day', () => {
  expect(english.recent(at(9, 42), '2027-01-07')).toBe('9:42 AM');
  expect(english.recent(at(23, 5, 6), '2027-01-07')).toBe(
    'Wed, Jan 6, 11:05 PM',
  );
});

test('a date is worded in the language of the interface', () => {
  expect(english.day('2027-01-07')).toBe('Thu, Jan 7');
  expect(spanish.day('2027-01-07')).toBe('jue. 7 ene.');
});

test('the greeting turns at noon and at six', () => {
  expect([at(11, 59), at(12), at(17, 59), at(18)].map(partOfDay)).toEqual([
    'morning',
    'afternoon',
    'afternoon',
    'evening',
  ]);
});
