import type {Page} from '@playwright/test';
import {updateOrganization} from '../../functions/operations';
import {expect, test} from '../support/browser';
import {openThread} from '../support/browser/thread';
import {unique} from '../support/office';
import {spoilTranslation, translationRequests} from '../support/translation';

const notice = (page: Page) =>
  page.getByText(
    'Message text and selected language will be sent to an external AI translation service.',
    {exact: true},
  );

async function chooseLanguage(page: Page, name: string) {
  await page.getByRole('button', {name: /^Language/}).click();
  await page.getByRole('radio', {name}).click();
}

test('acceptance 10: the notice shows before a translation and again on editing, and the tag shows the original', async ({
  page,
  office,
  driver,
  phone,
}) => {
  const text = `Gate ${unique('B')} is locked`;
  const spanish = `[es] ${text}`;
  const route = await office.addRoute(driver, {name: 'North loop', stops: 1});
  await office.sendMessage(
    driver,
    'Stop 4 asked for a call before you arrive.',
    route.id,
  );
  await phone.signIn(driver);
  const {field, button, bubble, edit} = await openThread(page, 'North loop');

  await field.fill(text);
  await expect(notice(page)).toBeHidden();
  await chooseLanguage(page, 'Spanish');
  await expect(notice(page)).toBeVisible();
  await phone.checkScreen('translation-notice');
  expect(await translationRequests(text)).toEqual([]);

  await button('Translate').dblclick();
  await expect(page.getByText(spanish)).toBeVisible();
  await expect(notice(page)).toBeVisible();
  await phone.checkScreen('translation-preview');
  expect(await office.held.messages(driver)).toHaveLength(1);

  await button('Send').click();
  await expect(bubble(spanish)).toContainText('· sent');
  await expect(bubble(text)).toBeHidden();
  await button('Translated').click();
  await expect(bubble(text)).toBeVisible();
  const sent = async () => (await office.held.messages(driver)).slice(1);
  expect(await sent()).toMatchObject([
    {
      threadId: route.id,
      text: spanish,
      originalText: text,
      translatedTo: 'es',
      translationDisclosed: true,
    },
  ]);

  await expect(notice(page)).toBeHidden();
  await edit(spanish);
  await expect(notice(page)).toBeVisible();
  await expect(field).toHaveValue(text);
  await phone.checkScreen('translation-edit');
  await field.fill('The gate is open');
  await button('Translate').click();
  await expect(page.getByText('[es] The gate is open')).toBeVisible();
  await button('Save changes').click();
  await expect(bubble('[es] The gate is open')).toContainText('edited · sent');
  expect(await sent()).toMatchObject([
    {text: '[es] The gate is open', originalText: 'The gate is open'},
  ]);

  await edit('[es] The gate is open');
  await field.fill('I am inside');
  await button('Save changes').click();
  await expect(bubble('I am inside')).toContainText('edited · sent');
  await expect(button('Translated')).toBeHidden();
  expect(await sent()).toMatchObject([
    {text: 'I am inside', originalText: null, translatedTo: null},
  ]);
  expect(await translationRequests(text)).toHaveLength(1);
});

test('a translation that fails, takes 10 seconds or is offline keeps the original', async ({
  page,
  office,
  driver,
  phone,
}) => {
  const text = `Gate ${unique('B')} is locked`;
  const unavailable = page.getByText('Translation unavailable.');
  await page.clock.install();
  await phone.signIn(driver);
  const {field, button, bubble} = await openThread(page);
  await field.fill(text);
  await button('Translate').click();
  await phone.checkScreen('translation-languages');
  await page.getByRole('radio', {name: 'Haitian Creole'}).click();

  await spoilTranslation(text, 'server_error');
  await button('Translate').click();
  await expect(unavailable).toBeVisible();

  await spoilTranslation(text, 'silent');
  await button('Translate').click();
  await expect(unavailable).toBeHidden();
  await expect.poll(() => translationRequests(text)).toHaveLength(2);
  await page.clock.fastForward(10_000);
  await expect(unavailable).toBeVisible();

  await phone.change({network: 'offline'});
  await button('Translate').click();
  await expect(unavailable).toContainText('You are offline.');
  await expect(field).toHaveValue(text);
  await phone.checkScreen('translation-unavailable');

  await button('Send').click();
  await phone.change({network: 'online'});
  await expect(bubble(text)).toContainText('· sent');
  expect(await office.held.messages(driver)).toMatchObject([
    {text, translatedTo: null},
  ]);
  expect(await translationRequests(text)).toHaveLength(2);
});

test('a received message is translated behind the same notice, until the organization switches translation off', async ({
  page,
  office,
  driver,
  phone,
}) => {
  const text = `Use la puerta ${unique('B')}`;
  await office.sendMessage(driver, text);
  await phone.signIn(driver);
  const {field, button, bubble} = await openThread(page);

  await button(`Translate message: ${text}`).click();
  await expect(notice(page)).toBeVisible();
  await phone.checkScreen('translation-received');
  expect(await translationRequests(text)).toEqual([]);
  await button('Translate').click();
  await button('Translated').click();
  await expect(bubble(text)).toContainText(`[en] ${text}`);
  expect(await office.held.messages(driver)).toMatchObject([
    {text, translatedTo: null},
  ]);

  await updateOrganization(office.desk, {features: {translation: false}});
  await phone.restart();
  await openThread(page);
  await expect(bubble(`[en] ${text}`)).toBeVisible();
  await field.fill('Thanks');
  await expect(page.getByRole('button', {name: /^Translate\b/})).toHaveCount(0);
});
