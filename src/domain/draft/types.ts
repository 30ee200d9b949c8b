import type {
  Completion,
  ItemCondition,
  ShortReason,
  SignedRecord,
  SignerRole,
} from '../completion';
import type {Language} from '../fields';
import type {MediaRef} from '../media';
import type {ChecklistPoint} from '../people';
import type {Stop} from '../stop';

/** What the driver has said about one item. */
export interface ItemAnswer {
  /** `null` until the driver says: an unchecked item is neither delivered nor refused. */
  quantity: number | null;
  shortReason: ShortReason | null;
  shortNote: string;
  /** The serial on the equipment. One that differs from the order is set only once confirmed. */
  serial: string | null;
  condition: ItemCondition | null;
}

export interface SignerAnswer {
  name: string;
  role: SignerRole;
  relationship: string;
  /** Why the patient is not signing. */
  reason: string;
}

/** The completion form, with its text as typed. */
export interface Form {
  /** By item id. */
  items: Record<string, ItemAnswer>;
  /** The ids of the checklist points that were covered. */
  instructed: string[];
  signer: SignerAnswer;
  /** The signer's language, which need not be the driver's. */
  language: Language;
  note: string;
}

export interface FormChange extends Partial<Omit<Form, 'items' | 'signer'>> {
  items?: Record<string, Partial<ItemAnswer>>;
  signer?: Partial<SignerAnswer>;
}

/** What the office supplies to the form. */
export interface Visit {
  stop: Stop;
  organizationName: string;
  driverName: string;
  /** Empty unless the stop is a fitting. */
  checklist: ChecklistPoint[];
}

export interface Signature {
  file: MediaRef;
  record: SignedRecord;
}

/** A signature with the answers that it vouches for. */
export interface SignedForm {
  visit: Visit;
  form: Form;
  signature: Signature;
}

export interface Draft {
  /** Becomes the completion's id. */
  id: string;
  visit: Visit;
  form: Form;
  photos: Completion['photos'];
  signature: Signature | null;
  /** What was last signed, until it is signed again, so that a slip of the thumb can be undone. */
  cleared: SignedForm | null;
}
