import type {Page} from '@playwright/test';
import {expect, test} from '../support/browser';
import {
  completeStop,
  fillPlainly,
  getSignature,
  openForm,
  receivedProof,
} from '../support/browser/completeStop';
import {backToTabs, button, shown, tab} from '../support/browser/screens';
import {shareLocation} from '../support/browser/sharing';
import {openThread} from '../support/browser/thread';
import {decrypt} from '../support/privacy/decrypt';
import {findLeaks} from '../support/privacy/findLeaks';
import {assignPrivateDay, PLACE, WORDS} from '../support/privacy/privateDay';
import {serverLog} from '../support/stack';

/** SQLite's file pool gives each file a random name, and a header that starts with its real one. */
const POOL_HEADER = 4096;

/** Every file in the page's private file system. */
async function privateFiles(page: Page) {
  const files = await page.evaluate(async () => {
    const found = [];
    const handles = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle.kind === 'directory') {
        handles.push(...(await Array.fromAsync(handle.values())));
      } else {
        const bytes = await (await handle.getFile()).arrayBuffer();
        found.push([handle.name, new Uint8Array(bytes)]);
      }
    }
    return found;
  });
  return Object.fromEntries(
    files.map(([name, bytes]) => [name, Buffer.from(bytes)]),
  );
}

function withoutPoolHeaders(files: Record<string, Buffer>) {
  return Object.fromEntries(
    Object.values(files)
      .map(file => [
        file.subarray(0, file.indexOf(0)).toString(),
        file.subarray(POOL_HEADER),
      ])
      .filter(([name]) => name),
  );
}

test('after a whole day, nothing that the browser build stores or logs is patient data in the clear', async ({
  page,
  context,
  office,
  driver,
  phone,
}) => {
  const logged: unknown[] = [];
  context.on('console', line =>
    logged.push(
      line.text(),
      ...line.args().map(value => value.jsonValue().catch(String)),
    ),
  );
  page.on('framenavigated', frame => logged.push(frame.url()));
  await assignPrivateDay(office, driver);
  await phone.signIn(driver);
  await shareLocation(page);

  const {field, bubble} = await openThread(page);
  await expect(bubble(WORDS.fromDispatch)).toBeVisible();
  await field.fill(WORDS.toDispatch);
  await button(page, /^Language/).click();
  await page.getByRole('radio', {name: 'Spanish'}).click();
  await button(page, 'Translate').click();
  await expect(page.getByText(`[es] ${WORDS.toDispatch}`)).toBeVisible();
  await phone.change({network: 'offline'});
  await button(page, 'Send').click();
  await expect(field).toHaveValue('');
  await field.fill(WORDS.halfTyped);
  await backToTabs(page);

  await phone.sendFix(PLACE);
  await tab(page, 'Today').click();
  await button(page, 'Open stop').click();
  await button(page, 'Add note').click();
  await page.getByRole('textbox', {name: 'Note'}).fill(WORDS.note);
  await button(page, 'Save').click();
  await button(page, 'Arrived').click();
  await completeStop(page, {photos: 1});
  await backToTabs(page);
  await openForm(page);
  await fillPlainly(page);
  await getSignature(page);

  /** From a page of the same origin with no app in it, so that no file changes meanwhile. */
  async function killAndCollect() {
    await page.route('/empty', route =>
      route.fulfill({contentType: 'text/html'}),
    );
    await page.goto('/empty');
    const {keychain, ...rest} = await page.evaluate(async () => ({
      keychain: {...localStorage},
      sessionStorage: JSON.stringify(sessionStorage),
      caches: await caches.keys(),
    }));
    expect(rest.caches).toEqual([]);
    const files = await privateFiles(page);
    const storage = JSON.stringify(
      await context.storageState({indexedDB: true}),
    );
    return {
      files,
      keychain,
      places: {...files, storage, sessionStorage: rest.sessionStorage},
    };
  }

  expect((await phone.stored()).temporaryFiles).toEqual([]);
  const unsent = await killAndCollect();
  await phone.restart();
  await phone.change({network: 'online'});
  const {signature, photos} = await receivedProof(office, driver);
  await tab(page, 'Account').click();
  await expect(shown(page, '0 waiting to sync')).toBeVisible();
  const sent = await killAndCollect();

  const secrets = {
    ...WORDS,
    place: String(PLACE.lat),
    signature: await office.held.bytes(driver, signature),
    photo: await office.held.bytes(driver, photos[0]),
  };
  const logs = async () => ({
    page: JSON.stringify(await Promise.all(logged)),
    server: await serverLog(),
  });
  for (const places of [unsent.places, sent.places, await logs()]) {
    expect(findLeaks(secrets, places)).toEqual({});
  }

  // The same search finds every one in the same files once it has the key, and in a careless log line.
  const decrypted = await decrypt(
    withoutPoolHeaders(unsent.files),
    unsent.keychain,
  );
  expect(Object.keys(findLeaks(secrets, {decrypted}))).toEqual(
    Object.keys(secrets),
  );
  await page.evaluate(name => console.debug({stop: {name}}), WORDS.patient);
  await expect
    .poll(async () => findLeaks(secrets, await logs()))
    .toEqual({patient: ['page']});
});
