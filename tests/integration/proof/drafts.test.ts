import {LIMITS} from '../../../src/domain/limits';
import {hashBytes} from '../../../src/domain/media';
import {inkOf, mediaBytes, signStop} from '../../support/completeStop';
import {eventually} from '../../support/phone';
import {proofState, startInspectedDay} from './support';

async function signedForm() {
  const day = await startInspectedDay({stops: 1});
  const [{id}] = day.stops;
  const draft = await signStop(day.phone, {id});
  await day.phone.drained();
  return {
    ...day,
    id,
    draft,
    proof: day.phone.workspace.proof,
    open: () => proofState(day.phone).drafts[id],
  };
}

test('a signed form survives a kill, and holds back a sign-out', async () => {
  const {phone, id, draft, open} = await signedForm();
  await phone.restart();
  expect(open().draft).toEqual(draft);
  expect(proofState(phone).signedDrafts).toMatchObject([{stopId: id}]);
  expect(await phone.session.signOut({discard: false})).toBe(false);
});

test('on a full disk every step fails with the form still filled in, and Submit works once there is room', async () => {
  const {office, driver, phone, proof, id, draft, open} = await signedForm();
  phone.disk.full = true;

  await expect(proof.edit(id, {note: 'Side ramp'})).rejects.toThrow('full');
  await expect(proof.sign(id, inkOf())).rejects.toThrow('full');
  await expect(proof.addPhotos(id, 'camera')).rejects.toThrow('full');
  await expect(proof.submit(id)).rejects.toThrow('full');
  expect(open()).toMatchObject({
    unsaved: true,
    draft: {signature: draft.signature, form: {note: 'Side ramp'}},
  });
  expect(phone.workspace.day.state.get().stops[id].status).toBe('arrived');
  expect(phone.workspace.sync.status.get().pending).toBe(0);

  phone.disk.full = false;
  await proof.submit(id);
  await phone.drained();
  expect(await office.held.completions(driver)).toMatchObject([
    {note: 'Side ramp', signature: draft.signature?.file},
  ]);
});

test('a kill in the middle of Submit leaves the signed form, and nothing queued', async () => {
  const {phone, proof, id, draft, open, stored} = await signedForm();
  await new Promise<void>(killed => {
    phone.disk.onStatement = sql =>
      sql.startsWith('DELETE FROM drafts') && killed(phone.kill());
    proof.submit(id);
  });
  phone.disk.onStatement = undefined;

  await phone.restart();
  expect(open().draft).toEqual(draft);
  expect(await stored()).toEqual({drafts: 1, completions: 0, media: 1});
  expect(phone.workspace.sync.status.get().pending).toBe(0);
});

test('a double tap on Submit sends one completion', async () => {
  const {office, driver, phone, proof, id} = await signedForm();
  await Promise.all([proof.submit(id), proof.submit(id)]);
  await phone.drained();
  expect(await office.held.completions(driver)).toMatchObject([
    {stopId: id, lat: null, lng: null},
  ]);
});

test('each stroke replaces the stored signature, and Clear right after one leaves none', async () => {
  const {proof, id, open, stored} = await signedForm();
  const last = mediaBytes();
  await Promise.all([proof.sign(id, inkOf()), proof.sign(id, inkOf(last))]);
  expect(open().draft.signature?.file.sha256).toBe(hashBytes(last));
  expect(await stored()).toMatchObject({media: 1});

  await Promise.all([proof.sign(id, inkOf()), proof.eraseSignature(id)]);
  expect(open().draft).toMatchObject({signature: null, cleared: null});
  expect(await stored()).toMatchObject({media: 0});
});

test('a signature cleared by a slip can be brought back after a restart, and sent', async () => {
  const {office, driver, phone, proof, id, draft} = await signedForm();
  await proof.edit(id, {signer: {role: 'family'}});
  await phone.restart();

  await phone.workspace.proof.restoreSignature(id);
  await phone.workspace.proof.submit(id);
  await phone.drained();
  const [{signature}] = await office.held.completions(driver);
  expect(hashBytes(await office.held.bytes(driver, signature))).toBe(
    draft.signature?.file.sha256,
  );
});

describe('photos', () => {
  test.each([
    ['unreadable', 0],
    ['tooLarge', LIMITS.mediaBytes],
  ])(
    'one that is %s is reported, and the others are kept',
    async (problem, size) => {
      const {phone, proof, id, open} = await signedForm();
      phone.photos.offer([mediaBytes(size), mediaBytes(500)]);
      expect(await proof.addPhotos(id, 'gallery')).toBe(problem);
      expect(open().draft.photos).toMatchObject([{bytes: 500}]);
      expect(phone.device.ports.files.list()).toEqual([]);
    },
  );

  test('an eleventh is refused, and a removed one leaves the phone', async () => {
    const {phone, proof, id, draft, open, stored} = await signedForm();
    phone.photos.offer(Array(10).fill(mediaBytes()));
    expect(await proof.addPhotos(id, 'gallery')).toBeNull();
    expect(await proof.addPhotos(id, 'camera')).toBe('tooMany');

    await proof.removePhoto(id, open().draft.photos[0].id);
    expect(open().draft.signature).toEqual(draft.signature);
    expect(await stored()).toMatchObject({media: 9 + 1});
  });

  test('a form is not reopened at launch once its camera has closed', async () => {
    const {phone, proof, id} = await signedForm();
    phone.photos.offer([mediaBytes()]);
    await proof.addPhotos(id, 'camera');
    await phone.restart();
    expect(phone.workspace.proof.takeInterrupted()).toBeNull();
  });
});

test('an unsigned form follows an order that dispatch edits', async () => {
  const {office, route, proof, id, open} = await signedForm();
  await proof.eraseSignature(id);
  const items = [{name: 'Rollator', quantity: 2}];
  await office.saveRoute({
    ...route.input,
    stops: [{...route.input.stops[0], items}],
  });

  await eventually(() =>
    expect(open().draft.visit.stop.items).toMatchObject(items),
  );
  await expect(proof.sign(id, inkOf())).rejects.toThrow('not ready');
});
