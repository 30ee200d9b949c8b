import {
  collectionOf,
  named,
  openTo,
  parentOf,
  set,
  update,
  type Case,
  type Doc,
  type Fields,
} from '../support/case';
import {IN_ORG, OF_DRIVER, type Who} from '../support/cast';
import * as phone from '../support/phoneDocs';
import * as server from '../support/serverDocs';

/** Who may do what with one collection. What is not listed is open to nobody. */
interface Access {
  doc: Doc;
  get?: Who[];
  list?: Who[];
  /** Who may list it across drivers. */
  group?: Who[];
  create?: Who[];
  /** A change that the owner may make. */
  change?: Fields;
}

const OWNER: Who[] = ['owner'];
const DISPATCH: Who[] = ['dispatch'];
const BOTH = [...OWNER, ...DISPATCH];
const shared = {get: BOTH, list: BOTH};
const fromPhone = {...shared, create: OWNER};

const TABLE: Access[] = [
  {doc: server.organization, get: [...BOTH, 'anotherDriver']},
  {
    doc: server.driver,
    get: [...BOTH, 'disabledOwner', 'movedOwner'],
    list: DISPATCH,
  },
  {doc: server.auditEntry, get: DISPATCH, list: DISPATCH},
  {doc: server.review, get: DISPATCH, list: DISPATCH},
  {doc: server.thread, ...shared, group: DISPATCH},
  {doc: server.route, ...shared, change: phone.TRIP_START},
  {doc: server.stop, ...shared, change: phone.PROGRESS.arrived},
  ...[server.dispatcher, ...server.secrets].map(doc => ({doc})),
  {doc: phone.receipt, get: OWNER, create: OWNER},
  {doc: phone.note, ...fromPhone, group: DISPATCH, change: phone.note.fields},
  {doc: phone.message, ...fromPhone, group: DISPATCH, change: phone.EDIT},
  {doc: phone.readMarker, ...fromPhone, change: {readAt: server.LATER}},
  {doc: phone.completion, ...fromPhone, group: DISPATCH},
  {doc: phone.manifest, ...fromPhone},
  {doc: phone.chunk, ...fromPhone},
  {
    doc: phone.consent,
    ...fromPhone,
    list: DISPATCH,
    change: phone.consent.fields,
  },
  {
    doc: phone.sharingPeriod,
    ...fromPhone,
    change: {endedAt: server.LATER, receivedAt: phone.SERVER_TIME},
  },
  {doc: phone.position, ...fromPhone, list: [], change: phone.position.fields},
  {doc: phone.pingBatch, ...fromPhone},
];

function casesFor({
  doc,
  get = [],
  list = [],
  group = [],
  create = [],
  change,
}: Access): Case[] {
  const collection = parentOf(doc.path);
  const name = collectionOf(doc);
  const where = [IN_ORG, OF_DRIVER].filter(([field]) => field in doc.fields);
  const absent = phone.groundsFor(doc);
  const present = [...absent, doc];
  const isAccount = server.staff.includes(doc);
  return [
    openTo(get, `${name}: get`, {get: doc.path}, present),
    openTo(list, `${name}: list`, {list: {collection, where}}, present),
    openTo(
      group,
      `${name}: list as a group`,
      {list: {collection: name, group: true, where}},
      present,
    ),
    openTo(
      create,
      `${name}: create`,
      set(isAccount ? named(doc, 'new') : doc),
      absent,
    ),
    openTo(
      change ? OWNER : [],
      `${name}: update`,
      update(doc, change ?? doc.fields),
      present,
    ),
    openTo(
      [],
      `${name}: delete`,
      {commit: [{...doc, mode: 'delete'}]},
      present,
    ),
  ];
}

export const access = TABLE.flatMap(casesFor);

/** One document of every collection. */
export const STORED = TABLE.map(({doc}) => doc);
