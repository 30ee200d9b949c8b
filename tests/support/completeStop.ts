import assert from 'node:assert';
import {randomBytes} from 'node:crypto';
import {checkAll} from '../../src/domain/draft/items';
import type {FormChange} from '../../src/domain/draft/types';
import type {Ink} from '../../src/services/proof/types';
import type {Phone} from './phone';

/** Stands for a photo or a PNG: nothing in Node decodes one, and random bytes compress no better. */
export const mediaBytes = (size = 2000) => new Uint8Array(randomBytes(size));

export const inkOf = (png: Uint8Array = mediaBytes()): Ink => ({
  pngBase64: Buffer.from(png).toString('base64'),
  strokes: [
    [
      {x: 20, y: 60},
      {x: 220, y: 90},
    ],
  ],
});

interface ProofOptions {
  /** One small photo by default, where the stop needs one. */
  photos?: Uint8Array[];
  /** The PNG. */
  signature?: Uint8Array;
  /** How the form differs from a full delivery that the patient signs for. */
  form?: FormChange;
}

/** Arrives, fills in the form and signs it. Resolves the draft, whose id its completion will have. */
export async function signStop(
  phone: Phone,
  {id}: {id: string},
  options: ProofOptions = {},
) {
  const {day, proof} = phone.workspace;
  const draft = () =>
    proof.state.get().drafts[id]?.draft ?? assert.fail('No draft is open');
  await day.advance(id, 'arrived');
  proof.begin(id, 'en');
  const {items, recipientName, photoRequired} = draft().visit.stop;
  const {photos = photoRequired ? [mediaBytes()] : [], form = {}} = options;
  await Promise.all([
    proof.edit(id, {...checkAll(draft()), signer: {name: recipientName}}),
    proof.edit(id, {
      items: Object.fromEntries(
        items.map(item => [item.id, {condition: 'good'}]),
      ),
    }),
    proof.edit(id, form),
  ]);
  await proof.sign(id, inkOf(options.signature));
  if (photos.length > 0) {
    phone.photos.offer(photos);
    await proof.addPhotos(id, 'gallery');
  }
  return draft();
}

/** Signs and submits, without waiting for the network. */
export async function completeStop(
  phone: Phone,
  stop: {id: string},
  options?: ProofOptions,
) {
  const draft = await signStop(phone, stop, options);
  await phone.workspace.proof.submit(stop.id);
  return draft;
}
