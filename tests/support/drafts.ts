import {editDraft, newDraft, visitTo} from '../../src/domain/draft/draft';
import {checkAll} from '../../src/domain/draft/items';
import {addSignature, termsOf} from '../../src/domain/draft/signing';
import type {Draft, FormChange, SignedForm} from '../../src/domain/draft/types';
import type {Driver, Organization} from '../../src/domain/people';
import {NO_PROGRESS, type Stop} from '../../src/domain/stop';

export const OXYGEN = {
  id: 'oxygen',
  name: 'Oxygen concentrator',
  serial: 'OC5-20931',
  hcpcs: 'E1390',
  quantity: 1,
};
export const CANNULA = {
  id: 'cannula',
  name: 'Nasal cannula',
  serial: null,
  hcpcs: null,
  quantity: 4,
};

const FILE = {id: 'file', bytes: 10, sha256: 'a'.repeat(64)};
export const PHOTO = {...FILE, id: 'photo', origin: 'camera' as const};

const PROFILE = {
  driver: {displayName: 'Dana Reyes'} as Driver,
  organization: {
    name: 'Lakeside Home Medical',
    fittingChecklist: [
      {id: 'use', en: 'How to use it', es: 'Cómo usarlo'},
      {id: 'care', en: 'How to clean it', es: 'Cómo limpiarlo'},
    ],
  } as Organization,
};

export function visitWith(changes: Partial<Stop> = {}) {
  const stop: Stop = {
    ...NO_PROGRESS,
    id: 'stop',
    orgId: 'org',
    driverId: 'driver',
    routeId: 'route',
    date: '2027-01-07',
    open: true,
    epoch: 0,
    holders: ['driver'],
    orderRef: 'SO-1',
    sequence: 1,
    recipientName: 'Ruth Ellison',
    contactPhone: null,
    address: '418 Alder Lane',
    lat: 43,
    lng: -89,
    windowStart: 0,
    windowEnd: 1,
    taskType: 'delivery',
    photoRequired: false,
    instructions: '',
    items: [OXYGEN, CANNULA],
    status: 'arrived',
    arrivedAt: 1,
    updatedAt: 1,
    ...changes,
  };
  return visitTo(stop, PROFILE);
}

export const emptyDraft = (stop?: Partial<Stop>) =>
  newDraft('draft', visitWith(stop), 'en');

/** Everything checked off and the patient named, then `change`. */
export function filledDraft(change: FormChange = {}, stop?: Partial<Stop>) {
  const draft = emptyDraft(stop);
  const signer = {name: draft.visit.stop.recipientName};
  return editDraft(editDraft(draft, {...checkAll(draft), signer}), change);
}

export function signedForm(draft: Draft): SignedForm {
  const record = {
    ...termsOf(draft),
    signedAt: 2,
    localDate: '2027-01-07',
    timeZone: 'America/Chicago',
  };
  return {
    visit: draft.visit,
    form: draft.form,
    signature: {file: FILE, record},
  };
}

export const signed = (draft: Draft) => addSignature(draft, signedForm(draft));
