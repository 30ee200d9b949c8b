import stableStringify from 'fast-json-stable-stringify';
import type {SignedRecord} from '../completion';
import {recordItem} from './items';
import {composeStatement} from './statement';
import {tidyLine} from '../tidy';
import type {Draft, Signature, SignedForm} from './types';

/** Everything that a signature vouches for, apart from when it was made. */
export type Terms = Omit<SignedRecord, 'localDate' | 'timeZone' | 'signedAt'>;

export function termsOf(draft: Draft): Terms {
  const {stop, organizationName, driverName, checklist} = draft.visit;
  const {signer, language, instructed} = draft.form;
  const forPatient = signer.role !== 'patient';
  const facts = {
    organizationName,
    driverName,
    orderRef: stop.orderRef,
    recipientName: stop.recipientName,
    address: stop.address,
    taskType: stop.taskType,
    items: stop.items.map(item => recordItem(draft, item)),
    instruction: checklist.map(point => ({
      id: point.id,
      text: point[language],
      given: instructed.includes(point.id),
    })),
    signer: {
      name: tidyLine(signer.name),
      role: signer.role,
      relationship: (forPatient && tidyLine(signer.relationship)) || null,
      reason: (forPatient && tidyLine(signer.reason)) || null,
    },
    language,
  };
  return {...facts, statement: composeStatement(facts)};
}

export function vouchesFor({record}: Signature, draft: Draft): boolean {
  return (
    stableStringify({...record, ...termsOf(draft)}) === stableStringify(record)
  );
}

/** If the form changed while the signature was being stored, it arrives already cleared. */
export function addSignature(draft: Draft, signed: SignedForm): Draft {
  return vouchesFor(signed.signature, draft)
    ? {...draft, signature: signed.signature, cleared: null}
    : {...draft, signature: null, cleared: signed};
}

/** A cleared signature counts too: it can be brought back, and may be the only one there will be. */
export function lastSignature({signature, cleared}: Draft): Signature | null {
  return signature ?? cleared?.signature ?? null;
}

/** The signer's own change of mind, which the driver cannot undo. */
export function eraseSignature(draft: Draft): Draft {
  return {...draft, signature: null, cleared: null};
}

export function clearSignature(draft: Draft): Draft {
  const {visit, form, signature} = draft;
  return signature
    ? {...draft, signature: null, cleared: {visit, form, signature}}
    : draft;
}

/** Brings back a cleared signature, and the answers that it vouched for. */
export function restoreSignature(draft: Draft): Draft {
  const {cleared} = draft;
  return cleared
    ? {
        ...draft,
        ...cleared,
        form: {...cleared.form, note: draft.form.note},
        cleared: null,
      }
    : draft;
}

/** In layout points. Small enough for an "X" from someone who can hardly write. */
const SMALLEST_STROKE = 12;

function spread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Dots, such as a thumb leaves while the phone changes hands, are not a signature. */
export function isBlank(strokes: {x: number; y: number}[][]): boolean {
  return strokes.every(
    points =>
      Math.max(spread(points.map(({x}) => x)), spread(points.map(({y}) => y))) <
      SMALLEST_STROKE,
  );
}
