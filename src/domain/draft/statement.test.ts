import {emptyDraft, filledDraft} from '../../../tests/support/drafts';
import type {TaskType} from '../stop';
import {termsOf} from './signing';
import type {FormChange} from './types';

test.each<[TaskType, FormChange, string]>([
  ['delivery', {}, 'I received this equipment.'],
  ['delivery', {instructed: ['use', 'care']}, 'I received this equipment.'],
  ['fitting', {}, 'I received this equipment.'],
  [
    'fitting',
    {instructed: ['use']},
    'I received this equipment and was instructed only on the points listed.',
  ],
  [
    'fitting',
    {instructed: ['use', 'care']},
    'I received this equipment and was shown how to use it safely.',
  ],
  ['pickup', {}, 'I returned this equipment.'],
  [
    'delivery',
    {items: {cannula: {quantity: 3}}},
    'I received this equipment. This covers only the quantities shown, which are less than the order.',
  ],
  [
    'pickup',
    {language: 'es', signer: {role: 'family'}},
    'Devolví este equipo. Firmo en nombre del paciente.',
  ],
])(
  'a %s with %j claims only what was recorded',
  (taskType, change, statement) => {
    expect(termsOf(filledDraft(change, {taskType})).statement).toBe(statement);
  },
);

test('a fitting starts with no instruction point checked', () => {
  expect(
    termsOf(emptyDraft({taskType: 'fitting'})).instruction.map(
      point => point.given,
    ),
  ).toEqual([false, false]);
});

test("instruction points are recorded in the signer's language", () => {
  const draft = filledDraft(
    {language: 'es', instructed: ['care']},
    {taskType: 'fitting'},
  );
  expect(termsOf(draft).instruction).toEqual([
    {id: 'use', text: 'Cómo usarlo', given: false},
    {id: 'care', text: 'Cómo limpiarlo', given: true},
  ]);
});
