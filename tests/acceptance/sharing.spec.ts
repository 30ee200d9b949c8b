import type {Page} from '@playwright/test';
import type {Path} from '../../dev/standIns/path';
import {MINUTE, SECOND} from '../../src/domain/time';
import {expect, test} from '../support/browser';
import {backToTabs, button, shown, tab} from '../support/browser/screens';
import {shareLocation, sharingSwitch} from '../support/browser/sharing';

const ROAD: Path = [
  {lat: 43.072, lng: -89.399},
  {lat: 43.2, lng: -89.399},
];

const consentHeading = (page: Page) =>
  page.getByRole('heading', {name: 'Share your location with dispatch?'});

test('acceptance 7: agreeing and denying background permission shows "permission missing" with Open settings', async ({
  page,
  office,
  driver,
  phone,
}) => {
  const asked = async () =>
    (await phone.events())
      .filter(({type}) => type === 'prompt')
      .map(({detail}) => detail);
  await phone.change({answers: {backgroundLocation: false}});
  await phone.signIn(driver);
  await phone.drive(ROAD);
  await tab(page, 'Account').click();
  await expect(shown(page, 'Off')).toBeVisible();

  await sharingSwitch(page).click();
  await expect(consentHeading(page)).toBeVisible();
  await expect(
    shown(page, /dispatch staff at Lakeside Home Medical/),
  ).toBeVisible();
  await phone.checkScreen('consent');
  await button(page, 'Not now').click();
  await expect(sharingSwitch(page)).not.toBeChecked();
  expect(await asked()).toEqual([]);

  await sharingSwitch(page).click();
  await button(page, 'Agree').click();
  await expect(shown(page, 'Off · permission missing')).toBeVisible();
  await expect(sharingSwitch(page)).not.toBeChecked();
  expect(await asked()).toEqual(['location', 'backgroundLocation']);
  await phone.checkScreen('sharing-permission-missing');

  await button(page, 'Open settings').click();
  expect((await phone.events()).at(-1)).toMatchObject({type: 'settings'});
  expect(await phone.locationMode()).toBeNull();
  expect(await office.held.consent(driver)).toBeNull();
  expect(await office.held.pings(driver)).toEqual([]);
});

test('acceptance 8: two minutes of driving with the app in the background bring the server at least 3 pings', async ({
  page,
  office,
  driver,
  phone,
}) => {
  await page.clock.install();
  await phone.signIn(driver);
  await shareLocation(page);

  await expect(shown(page, '0 waiting to sync')).toBeVisible();
  await page.clock.pauseAt(Date.now() + MINUTE);
  await phone.change({visibility: 'background'});
  await phone.drive(ROAD);
  const places = async () =>
    new Set((await office.held.pings(driver)).map(({lat}) => lat)).size;
  let seen = 0;
  for (const seconds of [0, 30, 30, 30, 30]) {
    await page.clock.runFor(seconds * SECOND);
    // The clock waits for each batch, which would otherwise time out in flight.
    await expect.poll(places).toBeGreaterThan(seen);
    await expect(page.getByText('On · last sent just now')).toBeAttached();
    seen = await places();
  }

  expect(seen).toBeGreaterThanOrEqual(3);
  expect(await phone.locationMode()).toBe('background');

  await page.clock.resume();
  await phone.change({visibility: 'active'});
  await expect(shown(page, /^On · last sent/)).toBeVisible();
  await phone.checkScreen('sharing-on');
});

test('acceptance 9: signing out stops the pings and clears the local data', async ({
  page,
  office,
  driver,
  phone,
}) => {
  await office.addRoute(driver);
  await page.clock.install();
  await phone.signIn(driver);
  await shareLocation(page);
  await phone.drive(ROAD);
  await expect(shown(page, /^On · last sent/)).toBeVisible();
  expect((await phone.stored()).databases).toHaveLength(1);

  await button(page, 'Sign out').click();
  await phone.checkScreen('sign-out');
  await button(page.getByRole('dialog'), 'Sign out').click();

  await expect(page.getByRole('textbox', {name: 'Work email'})).toBeVisible();
  expect(await phone.locationMode()).toBeNull();
  await expect
    .poll(phone.stored)
    .toEqual({databases: [], temporaryFiles: [], secrets: []});
  await expect
    .poll(() => office.held.consent(driver))
    .toMatchObject({enabled: false});
  expect(await office.held.position(driver)).toBeNull();

  const sent = await office.held.pings(driver);
  expect(sent).not.toEqual([]);
  await phone.sendFix(ROAD[1]);
  await page.clock.runFor(2 * MINUTE);
  expect(await office.held.pings(driver)).toEqual(sent);
  expect((await phone.stored()).databases).toEqual([]);
});

test('Today and the map show sharing, and the last stop offers to end it', async ({
  page,
  office,
  driver,
  phone,
}) => {
  const notice = shown(page, 'Sharing your location with dispatch');
  const marker = page.getByRole('img', {name: 'Your position'});
  await office.addRoute(driver, {name: 'North loop', stops: 1});
  await phone.signIn(driver);
  await shareLocation(page);
  await phone.drive([ROAD[0]]);
  await tab(page, 'Today').click();
  await expect(notice).toBeVisible();
  await phone.checkScreen('today-sharing');

  await button(page, /North loop/).click();
  await expect(marker).toBeVisible();
  for (const name of [/Alder Lane/, 'Arrived', 'Cannot complete']) {
    await button(page, name).click();
  }
  await page.getByRole('radio', {name: 'Not home'}).click();
  await button(page, 'Mark as failed').click();
  await expect(
    page.getByRole('heading', {name: 'No more stops today'}),
  ).toBeVisible();
  await phone.checkScreen('sharing-day-done');
  await button(page, 'Turn off sharing').click();

  await expect
    .poll(() => office.held.consent(driver))
    .toMatchObject({enabled: false});
  await backToTabs(page);
  await expect(notice).toBeHidden();
  await button(page, /North loop/).click();
  await expect(button(page, /Alder Lane/)).toBeVisible();
  await expect(marker).toBeHidden();
});

test('whatever keeps dispatch from seeing the driver is explained', async ({
  page,
  office,
  driver,
  phone,
}) => {
  async function changeInSettings(change) {
    await phone.change({...change, visibility: 'background'});
    await phone.change({visibility: 'active'});
  }
  await office.addRoute(driver);
  await page.clock.install();
  await phone.signIn(driver);
  await shareLocation(page);
  await phone.sendFix(ROAD[0]);
  await expect(shown(page, /^On · last sent/)).toBeVisible();

  await page.clock.fastForward(2 * MINUTE);
  await expect(shown(page, /^No location since \d+:\d\d [AP]M/)).toBeVisible();
  await phone.checkScreen('sharing-stalled');
  await phone.drive(ROAD);

  await changeInSettings({
    granted: {backgroundLocation: false},
    preciseLocation: false,
  });
  await expect(shown(page, 'Only while the app is open')).toBeVisible();
  await expect(shown(page, 'Approximate location only')).toBeVisible();
  await expect(sharingSwitch(page)).toBeChecked();
  await phone.checkScreen('sharing-limited');

  await tab(page, 'Today').click();
  await changeInSettings({locationServices: false});
  await expect(shown(page, 'Location services are off')).toBeVisible();
  await phone.checkScreen('today-services-off');
  await button(page, 'Details').click();
  await expect(button(page, 'Open settings')).toBeVisible();
  await tab(page, 'Today').click();

  await changeInSettings({locationServices: true, granted: {location: false}});
  const stopped = shown(page, /^Its permission was removed/);
  await expect(stopped).toBeVisible();
  await expect
    .poll(() => office.held.consent(driver))
    .toMatchObject({enabled: false});
  await phone.checkScreen('today-sharing-stopped');
  await button(page, 'Dismiss').click();
  await expect(stopped).toBeHidden();
});
