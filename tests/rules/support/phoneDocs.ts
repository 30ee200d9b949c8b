import {Bytes, serverTimestamp} from 'firebase/firestore/lite';
import {DISPATCH_THREAD} from '../../../src/domain/message';
import {paths, type DriverCollection} from '../../../src/domain/paths';
import {but, type Doc, type Fields} from './case';
import {DRIVER} from './cast';
import {
  ITEM,
  LATER,
  NOON,
  ORDER,
  OWNED,
  stop,
  thread,
  TODAY,
} from './serverDocs';

// One of each write that the phone makes, all of them valid.

export const SERVER_TIME = serverTimestamp();
const SHA256 = 'ab'.repeat(32);
const FILE = {bytes: 900, sha256: SHA256};

export const PHOTO = {id: 'photo-1', ...FILE, origin: 'camera'};
export const PING = {
  routeId: 'route-1',
  lat: 41.88,
  lng: -87.63,
  accuracyM: 8.5,
  speedMps: 11.2,
  recordedAt: NOON.toMillis(),
};
export const RECORDED_ITEM = {
  ...ITEM,
  actualQuantity: 1,
  shortReason: null,
  shortNote: null,
  actualSerial: null,
  serialCheck: null,
  condition: null,
};

export function bytes(count: number): Bytes {
  return Bytes.fromUint8Array(new Uint8Array(count));
}

function received(path: string, fields: Fields): Doc {
  return {path, fields: {...OWNED, ...fields, receivedAt: SERVER_TIME}};
}

function own(collection: DriverCollection, id: string, fields: Fields): Doc {
  return received(paths.own(DRIVER, collection, id), fields);
}

const step = {epoch: 1, updatedAt: SERVER_TIME};
const closed = {...step, arrivedAt: NOON, completedAt: LATER};

export const TRIP_START = {...step, status: 'in_progress', startedAt: NOON};

/** What takes a pending stop to each status. */
export const PROGRESS = {
  en_route: {...step, status: 'en_route'},
  arrived: {...step, status: 'arrived', arrivedAt: NOON},
  completed: {...closed, status: 'completed', completionId: 'proof-1'},
  failed: {...closed, status: 'failed', failReason: 'not_home', failNote: null},
};

export const receipt = own('receipts', 'action-1', {type: 'stop_status'});

export const note = own('notes', 'note-1', {
  stopId: 'stop-1',
  text: 'Side door',
  deleted: false,
  createdAt: NOON,
  updatedAt: NOON,
});

export const completion = own('completions', 'proof-1', {
  stopId: 'stop-1',
  routeId: 'route-1',
  epoch: 1,
  record: {
    ...ORDER,
    organizationName: 'Harbor Medical',
    driverName: 'Dana',
    items: [RECORDED_ITEM],
    instruction: [],
    signer: {
      name: 'Ana Núñez',
      role: 'family',
      relationship: 'Daughter',
      reason: 'Asleep',
    },
    language: 'en',
    statement: 'I received the items listed.',
    localDate: TODAY,
    timeZone: 'America/Chicago',
    signedAt: NOON.toMillis(),
  },
  signature: {id: 'signature-1', ...FILE},
  photos: [PHOTO],
  note: 'Left in the hall',
  capturedAt: NOON,
  lat: 41.88,
  lng: -87.63,
  sha256: SHA256,
  sentAt: LATER,
});

export const manifest = own('media', 'photo-1', {
  stopId: 'stop-1',
  kind: 'photo',
  ...FILE,
  chunks: 1,
});

export const chunk = {
  path: `${paths.chunks(DRIVER, 'photo-1')}/0`,
  fields: {...OWNED, stopId: 'stop-1', data: bytes(FILE.bytes)},
};

export const message = own('messages', 'message-1', {
  threadId: DISPATCH_THREAD,
  senderId: DRIVER,
  senderRole: 'driver',
  text: 'Running late',
  originalText: null,
  translatedTo: null,
  translationDisclosed: false,
  createdAt: NOON,
  editedAt: null,
  changedAt: SERVER_TIME,
});

export const TRANSLATION = {
  text: 'Voy con retraso',
  originalText: 'Running late',
  translatedTo: 'es',
  translationDisclosed: true,
};
export const translatedMessage = but(message, TRANSLATION);
export const EDIT = {
  text: 'Ten minutes late',
  editedAt: LATER,
  changedAt: SERVER_TIME,
};

export const readMarker = {
  path: paths.own(DRIVER, 'readMarkers', DISPATCH_THREAD),
  fields: {...OWNED, readAt: NOON},
};

export const consent = received(paths.consent(DRIVER), {
  enabled: true,
  periodId: 'period-1',
  consentedAt: NOON,
  lastChangedAt: NOON,
});

export const sharingPeriod = own('sharingPeriods', 'period-1', {
  startedAt: NOON,
  endedAt: null,
});

export const position = received(paths.position(DRIVER), {
  ping: PING,
  expiresAt: LATER,
});

export const pingBatch = own('pingBatches', 'batch-1', {
  periodId: 'period-1',
  pings: [PING],
  expiresAt: LATER,
});

/** What the rules look up to accept the writes above. */
export const GROUNDS = [stop, thread, consent];

/** Without the document itself, so that writing it is a create. */
export function groundsFor({path}: Doc): Doc[] {
  return GROUNDS.filter(doc => doc.path !== path);
}
