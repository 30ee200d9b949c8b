import {hashBytes} from '../../src/domain/media';
import {expect, test} from '../support/browser';
import {
  completeStop,
  fillPlainly,
  getSignature,
  openForm,
  receivedProof,
  signaturePicture,
  submit,
} from '../support/browser/completeStop';
import {button, shown, tab} from '../support/browser/screens';

test('acceptance 5: Submit is blocked until a stop that needs a photo has one', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const {
    stops: [stop],
  } = await office.addRoute(driver, {stops: [{photoRequired: true}]});
  await phone.signIn(driver);
  await openForm(page);
  await phone.checkScreen('completion-empty');
  const noPhoto = page.getByText('At least one photo required.');

  await button(page, 'Submit').click();
  await expect(noPhoto).toBeVisible();
  await expect(
    page.getByText('Signer name must be 2–80 characters.'),
  ).toBeVisible();
  await expect(page.getByText('Signature must not be blank.')).toBeVisible();
  await phone.checkScreen('completion-problems');

  await fillPlainly(page);
  await getSignature(page);
  await button(page, 'Submit').click();
  await expect(noPhoto).toBeInViewport();
  await expect
    .poll(() => office.held.stop(stop))
    .toMatchObject({status: 'arrived'});
  expect(await office.held.completions(driver)).toEqual([]);
  expect(await office.held.media(driver)).toEqual([]);

  await phone.addPhotos(button(page, 'Camera'));
  await expect(noPhoto).toBeHidden();
  await submit(page);
  expect((await receivedProof(office, driver)).photos).toMatchObject([
    {origin: 'camera'},
  ]);
});

test('acceptance 6: a stop completed offline reaches the server with its signature and two photos', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const {
    name,
    stops: [stop],
  } = await office.addRoute(driver, {stops: 2});
  const stopRow = page
    .getByRole('button', {name: stop.recipientName})
    .filter({hasText: 'Completed'});
  const pending = page.getByText(/^\d+ waiting to sync/);
  await phone.signIn(driver);
  await button(page, 'Open stop').click();
  await button(page, 'Arrived').click();
  await expect
    .poll(() => office.held.stop(stop))
    .toMatchObject({status: 'arrived'});

  await phone.change({network: 'offline'});
  await completeStop(page, {photos: 2});
  await expect(page.getByRole('heading', {name})).toBeVisible();
  await stopRow.click();
  await phone.checkScreen('stop-with-proof');
  await button(page, 'View proof').click();
  await expect(page.getByText('Saved on this phone.')).toBeVisible();
  await expect(signaturePicture(page)).toBeVisible();
  await phone.checkScreen('proof-waiting');

  await phone.restart();
  await tab(page, 'Account').click();
  expect(parseInt(await pending.innerText(), 10)).toBeGreaterThanOrEqual(3);
  expect(await office.held.completions(driver)).toEqual([]);

  await phone.change({network: 'online'});
  await expect(pending).toHaveText('0 waiting to sync');
  const proof = await receivedProof(office, driver);
  expect(await office.held.stop(stop)).toMatchObject({
    status: 'completed',
    completionId: proof.id,
  });
  const signature = await office.held.bytes(driver, proof.signature);
  expect(signature.toString('latin1', 1, 4)).toBe('PNG');
  expect(proof.photos).toMatchObject([
    {origin: 'gallery'},
    {origin: 'gallery'},
  ]);
  for (const photo of proof.photos) {
    const bytes = await office.held.bytes(driver, photo);
    expect(hashBytes(bytes)).toBe(photo.sha256);
    expect(await phone.inspectImage(bytes)).toMatchObject({
      width: 1600,
      height: 1200,
    });
  }

  await tab(page, 'Today').click();
  await page.getByRole('button', {name}).click();
  await stopRow.click();
  await expect(shown(page, 'The office has it')).toBeVisible();
});

test('a plain delivery takes six taps from Arrived, and the signature', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const items = [
    {name: 'Folding walker', quantity: 1},
    {name: 'Glide caps', quantity: 2},
  ];
  await office.addRoute(driver, {stops: [{items}]});
  await phone.signIn(driver);
  await button(page, 'Open stop').click();
  await button(page, 'Arrived').click();
  const input = await page.evaluateHandle(() => {
    const counts = {taps: 0, keys: 0};
    addEventListener(
      'pointerdown',
      ({target}) =>
        (counts.taps += Number(
          !(target as Element).closest('[data-testid=signature-pad]'),
        )),
      true,
    );
    addEventListener('keydown', () => counts.keys++, true);
    return counts;
  });

  await completeStop(page);

  expect(await input.jsonValue()).toEqual({taps: 6, keys: 0});
  expect((await receivedProof(office, driver)).record).toMatchObject({
    items: [{actualQuantity: 1}, {actualQuantity: 2}],
    signer: {name: 'Margaret Ellison', role: 'patient'},
  });
});

test('the form comes back, signature included, after the app is killed with the camera open', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await office.addRoute(driver, {stops: 1});
  await phone.signIn(driver);
  await openForm(page);
  await fillPlainly(page);
  await getSignature(page);
  await page.getByLabel('Note (optional)').fill('Left by the side ramp');
  const drawn = await signaturePicture(page).getAttribute('src');
  await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Camera').click(),
  ]);

  await phone.restart();

  await expect(page.getByLabel('Signer name')).toHaveValue('Margaret Ellison');
  await expect(
    page.getByRole('checkbox', {name: 'Folding walker'}),
  ).toBeChecked();
  await expect(signaturePicture(page)).toBeVisible();
  await submit(page);
  const proof = await receivedProof(office, driver);
  const signature = await office.held.bytes(driver, proof.signature);
  expect(`data:image/png;base64,${signature.toString('base64')}`).toBe(drawn);
  expect(proof.note).toBe('Left by the side ramp');
});

test('in dark mode a signature is saved black on white, and a lone dot is blank', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await page.emulateMedia({colorScheme: 'dark'});
  await office.addRoute(driver, {stops: 1});
  await phone.signIn(driver);
  await openForm(page);
  await fillPlainly(page);
  await button(page, /^Get signature/).click();
  await phone.sign();
  await button(page, 'Clear signature').click();

  await phone.sign([[[0.5, 0.5]]]);
  await button(page, 'Done').click();
  await expect(page.getByText('Please sign in the box.')).toBeVisible();
  await phone.checkScreen('signing-blank');
  await button(page, 'Back').click();
  await button(page, 'Submit').click();
  await expect(page.getByText('Signature must not be blank.')).toBeVisible();

  await getSignature(page);
  await submit(page);
  const {signature} = await receivedProof(office, driver);
  const {dark, light} = await phone.inspectImage(
    await office.held.bytes(driver, signature),
  );
  expect(light).toBeGreaterThan(0.85);
  expect(dark).toBeGreaterThan(0.005);
});

test('a refused camera or gallery is explained, and photos can be viewed and removed', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await office.addRoute(driver, {stops: 1});
  await phone.signIn(driver);
  await openForm(page);
  await fillPlainly(page);
  await getSignature(page);

  await phone.change({answers: {camera: false}});
  await button(page, 'Camera').click();
  await expect(page.getByText('Camera access is off.')).toBeVisible();
  await button(page, 'Open settings').click();
  expect(await phone.events()).toContainEqual(
    expect.objectContaining({type: 'settings'}),
  );
  await phone.checkScreen('completion-camera-denied');
  await phone.addPhotos(button(page, 'Gallery'));
  await expect(button(page, 'Photo 1')).toBeVisible();

  await phone.change({granted: {camera: true}, galleryAllowed: false});
  await button(page, 'Gallery').click();
  await expect(page.getByText('Photo access is off.')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await phone.addPhotos(button(page, 'Camera'), [{orientation: 6}]);
  await expect(button(page, 'Photo 2')).toBeVisible();

  await button(page, 'Photo 1').click();
  await expect(page.getByRole('img', {name: 'Photo 1'})).toBeVisible();
  await expect(page.getByText('From the gallery', {exact: true})).toBeVisible();
  await phone.checkScreen('photo-viewer');
  await button(page, 'Remove photo').click();
  await submit(page);

  const {photos} = await receivedProof(office, driver);
  expect(photos).toMatchObject([{origin: 'camera'}]);
  expect(
    await phone.inspectImage(await office.held.bytes(driver, photos[0])),
  ).toMatchObject({width: 1200, height: 1600});
  expect((await phone.stored()).temporaryFiles).toEqual([]);
});
