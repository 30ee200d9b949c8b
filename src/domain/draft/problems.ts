import {
  completionSchema,
  signedRecordSchema,
  type RecordedItem,
} from '../completion';
import {LIMITS} from '../limits';
import {tidyText} from '../tidy';
import {answerFor, isNothingDone} from './items';
import {termsOf} from './signing';
import type {Draft} from './types';

/** Each problem, with the part of the form that shows it. */
const SECTIONS = {
  unanswered: 'items',
  shortReason: 'items',
  shortNote: 'items',
  condition: 'items',
  nothingDone: 'items',
  signerName: 'signer',
  relationship: 'signer',
  signerReason: 'signer',
  signature: 'signer',
  photo: 'attachments',
  note: 'attachments',
} as const;

export type ProblemCode = keyof typeof SECTIONS;
export type FormSection = (typeof SECTIONS)[ProblemCode];

interface Problem {
  code: ProblemCode;
  section: FormSection;
  itemId: string | null;
}

function failing(
  checks: Partial<Record<ProblemCode, boolean>>,
  itemId: string | null = null,
): Problem[] {
  return (Object.keys(checks) as ProblemCode[])
    .filter(code => checks[code])
    .map(code => ({code, section: SECTIONS[code], itemId}));
}

/** Typed words that are missing though `needed`, or too long to record. */
function isUnusable(words: string | null, needed: boolean): boolean {
  return words === null ? needed : words.length > LIMITS.reason;
}

function itemProblems(draft: Draft, item: RecordedItem): Problem[] {
  const unanswered = answerFor(draft, item).quantity === null;
  return failing(
    {
      unanswered,
      shortReason:
        !unanswered &&
        item.actualQuantity < item.quantity &&
        item.shortReason === null,
      shortNote:
        !unanswered && isUnusable(item.shortNote, item.shortReason === 'other'),
      condition:
        draft.visit.stop.taskType === 'pickup' &&
        item.actualQuantity > 0 &&
        item.condition === null,
    },
    item.id,
  );
}

/** What must be settled before the phone is handed over, in the form's order. */
export function findSigningProblems(draft: Draft): Problem[] {
  const {items, signer} = termsOf(draft);
  const nothingDone = isNothingDone(draft);
  return [
    ...(nothingDone ? [] : items.flatMap(item => itemProblems(draft, item))),
    ...failing({
      nothingDone,
      signerName: !signedRecordSchema.shape.signer.shape.name.safeParse(
        signer.name,
      ).success,
      relationship: isUnusable(signer.relationship, signer.role === 'other'),
      signerReason: isUnusable(signer.reason, signer.role !== 'patient'),
    }),
  ];
}

/** What blocks Submit, in the form's order. */
export function findProblems(draft: Draft): Problem[] {
  return [
    ...findSigningProblems(draft),
    ...failing({
      signature: draft.signature === null,
      photo: draft.visit.stop.photoRequired && draft.photos.length === 0,
      note: !completionSchema.shape.note.safeParse(
        tidyText(draft.form.note) || null,
      ).success,
    }),
  ];
}
