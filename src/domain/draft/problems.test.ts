import {
  emptyDraft,
  filledDraft,
  PHOTO,
  signed,
} from '../../../tests/support/drafts';
import {findProblems, findSigningProblems} from './problems';
import type {Draft} from './types';

const blocksSigning = (draft: Draft) =>
  findSigningProblems(draft).map(({code, itemId}) =>
    itemId ? `${code} ${itemId}` : code,
  );
const blocksSubmit = (draft: Draft) =>
  findProblems(draft).map(({code}) => code);

describe('before signing', () => {
  test('each unchecked item is asked about', () => {
    expect(blocksSigning(emptyDraft())).toEqual([
      'unanswered oxygen',
      'unanswered cannula',
      'signerName',
    ]);
  });

  test('a skipped serial check and skipped instruction block nothing', () => {
    expect(blocksSigning(filledDraft({}, {taskType: 'fitting'}))).toEqual([]);
  });

  test.each([
    [{quantity: 3}, ['shortReason cannula']],
    [{quantity: 0}, ['shortReason cannula']],
    [{quantity: 3, shortReason: 'damaged'}, []],
    [
      {quantity: 3, shortReason: 'other', shortNote: ' '},
      ['shortNote cannula'],
    ],
    [
      {quantity: 3, shortReason: 'other', shortNote: 'x'.repeat(201)},
      ['shortNote cannula'],
    ],
    [{quantity: 3, shortReason: 'other', shortNote: 'Wet box'}, []],
  ] as const)('a shortfall needs its reason (%#)', (cannula, expected) => {
    expect(blocksSigning(filledDraft({items: {cannula}}))).toEqual(expected);
  });

  test('when nothing was delivered there is nothing to sign', () => {
    const draft = filledDraft({
      items: {oxygen: {quantity: 0}, cannula: {quantity: 0}},
    });
    expect(blocksSigning(draft)).toEqual(['nothingDone']);
  });

  test('a pickup needs the condition of what was collected, and of nothing else', () => {
    const draft = filledDraft(
      {items: {cannula: {quantity: 0, shortReason: 'missing'}}},
      {taskType: 'pickup'},
    );
    expect(blocksSigning(draft)).toEqual(['condition oxygen']);
  });

  test.each([
    ['  J ', false],
    ['Jo', true],
    [` ${'n'.repeat(80)} `, true],
    ['n'.repeat(81), false],
  ])(
    'a signer name has 2 to 80 characters, stray spaces aside (%#)',
    (name, valid) => {
      expect(blocksSigning(filledDraft({signer: {name}}))).toEqual(
        valid ? [] : ['signerName'],
      );
    },
  );

  test.each([
    [{role: 'family'}, ['signerReason']],
    [{role: 'caregiver', reason: 'Asleep'}, []],
    [{role: 'other', reason: 'Asleep'}, ['relationship']],
    [{role: 'other', reason: 'Asleep', relationship: 'neighbor'}, []],
    [
      {role: 'family', reason: 'x'.repeat(201), relationship: 'x'.repeat(201)},
      ['relationship', 'signerReason'],
    ],
  ] as const)(
    'anyone but the patient says who they are and why they sign (%#)',
    (signer, expected) => {
      expect(
        blocksSigning(filledDraft({signer: {...signer, name: 'Mara Ellison'}})),
      ).toEqual(expected);
    },
  );
});

describe('before Submit', () => {
  test('the form must be signed', () => {
    expect(blocksSubmit(filledDraft())).toEqual(['signature']);
    expect(blocksSubmit(signed(filledDraft()))).toEqual([]);
  });

  test('a stop that needs a photo must have one', () => {
    const draft = signed(filledDraft({}, {photoRequired: true}));
    expect(blocksSubmit(draft)).toEqual(['photo']);
    expect(blocksSubmit({...draft, photos: [PHOTO]})).toEqual([]);
  });

  test('the note has at most 1,000 characters', () => {
    expect(blocksSubmit(signed(filledDraft({note: 'n'.repeat(1000)})))).toEqual(
      [],
    );
    expect(blocksSubmit(signed(filledDraft({note: 'n'.repeat(1001)})))).toEqual(
      ['note'],
    );
  });
});
