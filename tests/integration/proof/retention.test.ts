import {paths} from '../../../src/domain/paths';
import {DAY} from '../../../src/domain/time';
import {completeStop, mediaBytes, signStop} from '../../support/completeStop';
import {createPhone, eventually} from '../../support/phone';
import {never} from '../../support/phone/link';
import {chunkIn, proofState, startInspectedDay} from './support';

const NOTHING = {drafts: 0, completions: 0, media: 0};
const asJpegUri = (bytes: Uint8Array) =>
  `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;

test('received proof can be viewed offline, and leaves the phone with its route', async () => {
  const {
    office,
    route,
    stops: [stop],
    phone,
    stored,
  } = await startInspectedDay({stops: 1});
  const {proof, day} = phone.workspace;
  const photo = mediaBytes();
  const {id, photos} = await completeStop(phone, stop, {photos: [photo]});
  await phone.drained();
  phone.setNetwork('offline');
  expect(await proof.loadCompletion(id)).toMatchObject({photos});
  expect(await proof.loadImage(photos[0], 'photo')).toBe(asJpegUri(photo));

  await eventually(async () =>
    expect(await office.held.route(route)).toMatchObject({open: false}),
  );
  await phone.clock.advance(2 * DAY);
  phone.setNetwork('online');
  await day.refresh();
  await eventually(async () => expect(await stored()).toEqual(NOTHING));
});

test('proof for a stop that has left the phone stays until the server has it', async () => {
  const {
    office,
    driver,
    stops: [stop],
    phone,
    stored,
  } = await startInspectedDay({stops: 2});
  const mend = phone.intercept((request, send) =>
    chunkIn(request) ? never() : send(),
  );
  await completeStop(phone, stop, {photos: [mediaBytes()]});
  await office.reassignStop(
    stop,
    await office.addRoute(await office.addDriver(), {stops: 1}),
  );
  await phone.workspace.day.refresh();
  await phone.restart();
  await phone.quiet();
  expect(await stored()).toEqual({drafts: 0, completions: 1, media: 2});

  mend();
  await phone.restart();
  await eventually(async () => expect(await stored()).toEqual(NOTHING));
  expect(await office.held.completions(driver)).toHaveLength(1);
});

test('an unsigned form and its photos leave the phone with their stop', async () => {
  const {
    office,
    stops: [stop],
    phone,
    stored,
  } = await startInspectedDay({stops: 2});
  await signStop(phone, stop, {photos: [mediaBytes()]});
  await phone.workspace.proof.eraseSignature(stop.id);
  expect(await stored()).toMatchObject({drafts: 1, media: 1});

  await office.reassignStop(
    stop,
    await office.addRoute(await office.addDriver(), {stops: 1}),
  );
  await eventually(async () => expect(await stored()).toEqual(NOTHING));
});

test('a disabled account loses its received proof and keeps what is signed and unsent', async () => {
  const {office, driver, stops, phone, stored} = await startInspectedDay({
    stops: 3,
  });
  await completeStop(phone, stops[0]);
  await phone.drained();
  phone.setNetwork('offline');
  await completeStop(phone, stops[1]);
  await signStop(phone, stops[2]);
  await office.disableDriver(driver);
  phone.setNetwork('online');
  await eventually(() =>
    expect(phone.session.state.get()).toMatchObject({ended: 'disabled'}),
  );

  await office.enableDriver(driver);
  await phone.signIn(driver);
  await phone.drained();
  expect(proofState(phone).progress[stops[0].id]).toBeUndefined();
  expect(proofState(phone).signedDrafts).toMatchObject([{stopId: stops[2].id}]);
  expect(await stored()).toMatchObject({drafts: 1});
  expect(await office.held.completions(driver)).toHaveLength(2);
});

test("the driver's next phone reads proof from the server, and refuses a damaged picture", async () => {
  const {
    office,
    driver,
    stops: [stop],
    phone,
  } = await startInspectedDay({stops: 1});
  const photo = mediaBytes(200_000);
  const {id, photos} = await completeStop(phone, stop, {photos: [photo]});
  await phone.drained();

  const {proof} = await (await createPhone()).signIn(driver);
  expect(await proof.loadCompletion(id)).toEqual(
    await phone.workspace.proof.loadCompletion(id),
  );
  expect(await proof.loadThumbnail(photos[0].id)).toBeNull();
  expect(await proof.loadImage(photos[0], 'photo')).toBe(asJpegUri(photo));

  await office.desk.db
    .doc(`${paths.chunks(driver.id, photos[0].id)}/1`)
    .delete();
  await expect(proof.loadImage(photos[0], 'photo')).rejects.toThrow('hash');
});
