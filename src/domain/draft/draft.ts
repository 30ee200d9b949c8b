import stableStringify from 'fast-json-stable-stringify';
import {completionSchema, hashCompletion, type Completion} from '../completion';
import type {Language} from '../fields';
import type {Driver, Organization} from '../people';
import {isSameOrder, type Stop} from '../stop';
import {answerFor, NO_ANSWER} from './items';
import {findProblems} from './problems';
import {clearSignature, vouchesFor} from './signing';
import {tidyText} from '../tidy';
import type {Draft, FormChange, Visit} from './types';

export function visitTo(
  stop: Stop,
  {driver, organization}: {driver: Driver; organization: Organization},
): Visit {
  return {
    stop,
    organizationName: organization.name,
    driverName: driver.displayName,
    checklist: stop.taskType === 'fitting' ? organization.fittingChecklist : [],
  };
}

export function newDraft(id: string, visit: Visit, language: Language): Draft {
  return {
    id,
    visit,
    form: {
      items: {},
      instructed: [],
      signer: {name: '', role: 'patient', relationship: '', reason: ''},
      language,
      note: '',
    },
    photos: [],
    signature: null,
    cleared: null,
  };
}

/** Changing anything that the signer saw clears the signature. */
export function editDraft(draft: Draft, change: FormChange): Draft {
  const {form, signature, visit} = draft;
  const items = {...form.items};
  for (const [id, answer] of Object.entries(change.items ?? {})) {
    items[id] = {...NO_ANSWER, ...items[id], ...answer};
  }
  // The patient's name must not end up under someone else's signature.
  const handedOn =
    form.signer.role === 'patient' &&
    (change.signer?.role ?? 'patient') !== 'patient';
  const name =
    handedOn && form.signer.name === visit.stop.recipientName
      ? ''
      : form.signer.name;
  const edited = {
    ...draft,
    form: {
      ...form,
      ...change,
      items,
      signer: {...form.signer, name, ...change.signer},
    },
  };
  return signature && !vouchesFor(signature, edited)
    ? {...clearSignature(draft), form: edited.form}
    : edited;
}

/** An unsigned draft takes on dispatch's edits, and asks again about each item that changed. A signed one keeps its copy. */
export function followVisit(draft: Draft, visit: Visit): Draft {
  if (
    draft.signature ||
    stableStringify(visit) === stableStringify(draft.visit)
  ) {
    return draft;
  }
  const known = new Set(
    draft.visit.stop.items.map(item => stableStringify(item)),
  );
  const unchanged = visit.stop.items.filter(item =>
    known.has(stableStringify(item)),
  );
  const items = Object.fromEntries(
    unchanged.map(item => [item.id, answerFor(draft, item)]),
  );
  return {...draft, visit, form: {...draft.form, items}};
}

/** Submitting an `edited` draft still completes its stop. A `withdrawn` one only sends the proof. */
export type Standing = 'current' | 'edited' | 'withdrawn';

/** How a draft stands to `stop`, the phone's present copy. */
export function standingOf({visit}: Draft, stop: Stop | undefined): Standing {
  if (stop?.status !== 'arrived' || stop.epoch !== visit.stop.epoch) {
    return 'withdrawn';
  }
  return isSameOrder(stop, visit.stop) ? 'current' : 'edited';
}

/** Throws unless the draft is signed and has no problems. */
export function sealDraft(
  draft: Draft,
  stamp: Pick<Completion, 'orgId' | 'driverId' | 'capturedAt' | 'lat' | 'lng'>,
): Completion {
  if (!draft.signature || findProblems(draft).length > 0) {
    throw new Error('The completion form is not finished');
  }
  const {stop} = draft.visit;
  const content = {
    ...stamp,
    id: draft.id,
    stopId: stop.id,
    routeId: stop.routeId,
    epoch: stop.epoch,
    record: draft.signature.record,
    signature: draft.signature.file,
    photos: draft.photos,
    note: tidyText(draft.form.note) || null,
  };
  return completionSchema.parse({...content, sha256: hashCompletion(content)});
}
