import type {Proof, ProofFile} from '../../functions/operations';
import type {
  ReceivedCompletion,
  SignedRecord,
} from '../../src/domain/completion';
import {chunk} from '../../src/lib/chunk';
import {INK, Sheet, type Picture} from './sheet';
import {
  describeRemarks,
  describeSerial,
  describeSigner,
  describeTime,
  FLAGS,
} from './wording';

const ITEM_SHARES = [0.27, 0.09, 0.24, 0.11, 0.12, 0.17];
const HEIGHTS = {signature: 90, photo: 180};

function facts(sheet: Sheet, entries: Record<string, string | null>): void {
  for (const [label, text] of Object.entries(entries)) {
    if (text !== null) {
      sheet.row([
        {text: label, share: 0.22, color: INK.muted},
        {text, share: 0.78},
      ]);
    }
  }
}

function pictureOf(
  {data, intact, sha256}: ProofFile,
  name: string,
  failed: Buffer[],
): Picture {
  const fault = !intact
    ? ': DAMAGED, so not shown'
    : failed.includes(data)
      ? ': not a readable picture'
      : '';
  return {
    data: fault ? null : data,
    caption: `${name}${fault}. SHA-256:\n${sha256}`,
  };
}

function drawItems(sheet: Sheet, {items, taskType}: SignedRecord): void {
  const row = (texts: string[], color?: string): void => {
    sheet.row(
      texts.map((text, index) => ({
        text,
        color,
        size: 8.5,
        share: ITEM_SHARES[index],
      })),
    );
    sheet.rule();
  };
  sheet.heading('Equipment');
  row(
    [
      'Item',
      'HCPCS',
      'Serial',
      'Ordered',
      taskType === 'pickup' ? 'Collected' : 'Delivered',
      'Remarks',
    ],
    INK.muted,
  );
  for (const item of items) {
    row([
      item.name,
      item.hcpcs ?? '',
      describeSerial(item),
      `${item.quantity}`,
      `${item.actualQuantity}`,
      describeRemarks(item),
    ]);
  }
}

function drawRecord(sheet: Sheet, record: SignedRecord): void {
  const {signer, instruction} = record;
  sheet.heading('Visit');
  facts(sheet, {
    Patient: record.recipientName,
    Address: record.address,
    Date: record.localDate,
    Order: `${record.orderRef} (${record.taskType})`,
    Driver: record.driverName,
  });
  drawItems(sheet, record);
  if (instruction.length > 0) {
    sheet.heading('Instruction');
    instruction.forEach(({given, text}) =>
      facts(sheet, {[given ? 'Given' : 'Not given']: text}),
    );
  }
  sheet.heading('Signature', HEIGHTS.signature + 130);
  facts(sheet, {
    Statement: record.statement,
    'Signed by': signer.name,
    'Signed as': describeSigner(signer),
    'Why not the patient': signer.reason,
    Signed: describeTime(record.signedAt, record.timeZone),
  });
}

function drawTrail(
  sheet: Sheet,
  {record: {timeZone}, ...completion}: ReceivedCompletion,
): void {
  sheet.heading('Record', 70);
  facts(sheet, {
    'Driver’s note': completion.note,
    Position:
      completion.lat === null
        ? null
        : `${completion.lat.toFixed(5)}, ${completion.lng?.toFixed(5)}`,
    Submitted: describeTime(completion.capturedAt, timeZone),
    Received: describeTime(completion.receivedAt, timeZone),
    'SHA-256': completion.sha256,
  });
}

export function renderProof(
  proof: Proof,
  failed: Buffer[] = [],
): Promise<Buffer> {
  const {completion, files, review, unreadable} = proof;
  const title = !completion
    ? 'Unreadable proof'
    : completion.record.taskType === 'pickup'
      ? 'Pickup slip'
      : 'Proof of delivery';
  const sheet = new Sheet(title);
  sheet.row([{text: title, size: 20, bold: true, color: INK.brand}]);
  sheet.row([
    {text: completion?.record.organizationName ?? review.orgId, size: 11},
  ]);

  sheet.heading('Review');
  review.flags.forEach(flag =>
    sheet.row([{text: FLAGS[flag], color: INK.danger}]),
  );
  if (!review.flagged) {
    sheet.row([
      {text: 'No flags. The record and its pictures match their hashes.'},
    ]);
  }

  if (completion) {
    drawRecord(sheet, completion.record);
  } else {
    sheet.row([{text: unreadable ?? '', size: 7}]);
  }
  sheet.pictures(
    files
      .filter(({kind}) => kind === 'signature')
      .map(file => pictureOf(file, 'Signature', failed)),
    HEIGHTS.signature,
  );
  if (completion) {
    drawTrail(sheet, completion);
  }

  const photos = files
    .filter(({kind}) => kind === 'photo')
    .map((file, index) =>
      pictureOf(
        file,
        `Photo ${index + 1}, from the ${file.origin ?? 'phone'}`,
        failed,
      ),
    );
  if (photos.length > 0) {
    sheet.heading('Photos', HEIGHTS.photo + 40);
    chunk(photos, 2).forEach(pair => sheet.pictures(pair, HEIGHTS.photo));
  }
  return sheet.failedPictures.length > 0
    ? renderProof(proof, [...failed, ...sheet.failedPictures])
    : sheet.finish(`${title} ${review.completionId}`);
}
