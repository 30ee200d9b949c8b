import {randomBytes} from 'node:crypto';
import {hashCompletion} from '../../../src/domain/completion';
import {hashBytes} from '../../../src/domain/media';
import {paths} from '../../../src/domain/paths';
import {dateInZone, toStored} from '../../../src/domain/time';
import {TIME_ZONE} from '../../support/morning';
import {unique} from '../../support/office';

/** More than ten, so that their names sort differently as text and as numbers. */
const CHUNKS = 12;

function addFile(db, batch, {orgId, driverId}) {
  const id = unique('file');
  const parts = Array.from({length: CHUNKS}, () => randomBytes(32));
  parts.forEach((data, index) =>
    batch.set(db.doc(`${paths.chunks(driverId, id)}/${index}`), {
      orgId,
      driverId,
      data,
    }),
  );
  const data = Buffer.concat(parts);
  return {id, bytes: data.length, sha256: hashBytes(Uint8Array.from(data))};
}

/**
 * Stores a sound completion of the stop, with a signature and a photo. `item` and `record` change it
 * before it is hashed, and `tamper` after.
 */
export async function storeProof(
  {desk: {db}},
  stop,
  {at = Date.now(), item = {}, record = {}, tamper = {}} = {},
) {
  const {
    orgId,
    driverId,
    routeId,
    epoch,
    orderRef,
    recipientName,
    address,
    taskType,
  } = stop;
  const batch = db.batch();
  const unremarkable = {
    shortReason: null,
    shortNote: null,
    actualSerial: null,
    serialCheck: null,
    condition: null,
  };
  const content = {
    ...{id: unique('proof'), orgId, driverId, stopId: stop.id, routeId, epoch},
    record: {
      ...{orderRef, recipientName, address, taskType},
      organizationName: 'Lakeside Home Medical',
      driverName: 'Dana Reyes',
      items: stop.items.map(ordered => ({
        ...ordered,
        ...unremarkable,
        actualQuantity: ordered.quantity,
        ...item,
      })),
      instruction: [],
      signer: {
        name: recipientName,
        role: 'patient',
        relationship: null,
        reason: null,
      },
      language: 'en',
      statement: 'I received this equipment.',
      localDate: dateInZone(at, TIME_ZONE),
      timeZone: TIME_ZONE,
      signedAt: at,
      ...record,
    },
    signature: addFile(db, batch, stop),
    photos: [{...addFile(db, batch, stop), origin: 'camera'}],
    ...{note: null, capturedAt: at, lat: null, lng: null},
  };
  const {id, ...fields} = {
    ...content,
    sha256: hashCompletion(content),
    sentAt: Date.now(),
    receivedAt: Date.now(),
    ...tamper,
  };
  const ref = db.doc(paths.own(driverId, 'completions', id));
  await batch.set(ref, toStored(fields)).commit();
  return {...content, ref, key: {driverId, completionId: id}};
}
