import {inspect} from 'node:util';
import {Timestamp} from 'firebase/firestore/lite';
import {signerRole} from '../../../src/domain/completion';
import {LANGUAGES} from '../../../src/domain/fields';
import {mediaKind} from '../../../src/domain/media';
import {taskType} from '../../../src/domain/stop';
import {
  allows,
  but,
  collectionOf,
  named,
  refuses,
  set,
  type Case,
  type Doc,
} from '../support/case';
import {COLLEAGUE, DISPATCHER, OTHER_ORG} from '../support/cast';
import * as phone from '../support/phoneDocs';
import {LATER, NOON} from '../support/serverDocs';

type Values = Record<string, unknown[]>;

/** Values to try, one at a time, in a document that is otherwise valid. */
interface Variations {
  doc: Doc;
  good?: Values;
  bad: Values;
  badNames?: string[];
}

const BAD_ID = ['two words'];
const NOT_TIME = [NOON.toMillis()];
const PHONE_TIME = [NOON];
const BAD_HASH = ['ab', 'AB'.repeat(32)];
const NOT_TEXT = [['a', 'b']];
const NOT_LIST = ['a'];
const EXTRA = [true];

const TABLE: Variations[] = [
  {
    doc: phone.receipt,
    good: {
      type: [
        'route_start',
        'note',
        'media',
        'completion',
        'message',
        'message_edit',
        'read_marker',
        'consent',
        'ping_batch',
      ],
    },
    bad: {type: ['refund'], receivedAt: PHONE_TIME},
    badNames: [...BAD_ID, 'a'.repeat(129)],
  },
  {
    doc: phone.note,
    good: {deleted: [true]},
    bad: {
      text: NOT_TEXT,
      deleted: ['no'],
      createdAt: NOT_TIME,
      updatedAt: NOT_TIME,
      receivedAt: PHONE_TIME,
    },
  },
  {
    doc: phone.completion,
    good: {
      epoch: [0],
      note: [null],
      lat: [null, -90, 90],
      lng: [null, -180, 180],
      'record.taskType': taskType.options,
      'record.language': [...LANGUAGES],
      'record.signer.role': signerRole.options,
      'record.signer.relationship': [null],
      'record.signer.reason': [null],
    },
    bad: {
      routeId: BAD_ID,
      epoch: [-1, 1.5],
      capturedAt: NOT_TIME,
      sentAt: NOT_TIME,
      receivedAt: PHONE_TIME,
      lat: [-90.1, 90.1, '41', NaN],
      lng: [-180.1, 180.1],
      sha256: BAD_HASH,
      photos: NOT_LIST,
      'signature.id': BAD_ID,
      'signature.sha256': BAD_HASH,
      'signature.extra': EXTRA,
      'record.extra': EXTRA,
      'record.taskType': ['repair'],
      'record.items': NOT_LIST,
      'record.language': ['fr'],
      'record.localDate': ['3/2/2026'],
      'record.signedAt': [NOON],
      'record.signer.role': ['driver'],
      'record.signer.extra': EXTRA,
    },
  },
  {
    doc: phone.manifest,
    good: {kind: mediaKind.options},
    bad: {
      kind: ['video'],
      bytes: [1.5],
      sha256: BAD_HASH,
      receivedAt: PHONE_TIME,
    },
  },
  {doc: phone.chunk, bad: {data: ['text']}, badNames: ['-1', '01', 'first']},
  {
    doc: phone.message,
    good: {editedAt: [LATER]},
    bad: {
      threadId: ['unknown', 'dispatch/'],
      senderId: [DISPATCHER],
      senderRole: ['dispatch'],
      originalText: ['Hello'],
      translatedTo: ['es'],
      translationDisclosed: [true],
      createdAt: NOT_TIME,
      editedAt: NOT_TIME,
      receivedAt: PHONE_TIME,
      changedAt: PHONE_TIME,
    },
  },
  {doc: phone.readMarker, bad: {readAt: NOT_TIME}},
  {
    doc: phone.consent,
    good: {enabled: [false]},
    bad: {
      enabled: ['yes'],
      periodId: BAD_ID,
      consentedAt: [null],
      lastChangedAt: NOT_TIME,
      receivedAt: PHONE_TIME,
    },
    badNames: [COLLEAGUE],
  },
  {
    doc: phone.sharingPeriod,
    good: {endedAt: [LATER]},
    bad: {startedAt: NOT_TIME, endedAt: NOT_TIME, receivedAt: PHONE_TIME},
  },
  {
    doc: phone.position,
    good: {
      ping: [null],
      'ping.routeId': [null],
      'ping.lng': [-180],
      'ping.accuracyM': [0],
      'ping.speedMps': [null, 0],
    },
    bad: {
      receivedAt: PHONE_TIME,
      expiresAt: NOT_TIME,
      'ping.extra': EXTRA,
      'ping.routeId': BAD_ID,
      'ping.lat': [90.1],
      'ping.lng': [180.1],
      'ping.accuracyM': [-1, '8'],
      'ping.speedMps': [-1],
      'ping.recordedAt': [NOON],
    },
    badNames: [COLLEAGUE],
  },
  {
    doc: phone.pingBatch,
    bad: {pings: NOT_LIST, expiresAt: NOT_TIME, receivedAt: PHONE_TIME},
  },
];

function casesFor({
  doc,
  good = {},
  bad,
  badNames = BAD_ID,
}: Variations): Case[] {
  const name = collectionOf(doc);
  const given = phone.groundsFor(doc);
  const each = (verdict: typeof allows, values: Values): Case[] =>
    Object.entries(values).flatMap(([field, tried]) =>
      tried.map(value =>
        verdict(
          `${name} with ${field} ${value instanceof Timestamp ? "at the phone's time" : inspect(value)}`,
          set(but(doc, {[field]: value})),
          given,
        ),
      ),
    );
  return [
    ...each(allows, good),
    ...each(refuses, {
      ...bad,
      orgId: [OTHER_ORG],
      driverId: [COLLEAGUE],
      extra: EXTRA,
    }),
    ...Object.keys(doc.fields).map(field =>
      refuses(
        `${name} without ${field}`,
        set(but(doc, {[field]: undefined})),
        given,
      ),
    ),
    ...badNames.map(id =>
      refuses(
        `${name} with the id ${inspect(id, {maxStringLength: 12})}`,
        set(named(doc, id)),
        given,
      ),
    ),
  ];
}

export const fields = TABLE.flatMap(casesFor);
