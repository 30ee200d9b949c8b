import type {Locator} from '@playwright/test';
import {DAY} from '../../src/domain/time';
import {expect, test} from '../support/browser';
import {openThread} from '../support/browser/thread';
import {addMessageHistory} from '../support/messageHistory';

const scrollBackTo = (target: Locator) =>
  expect(async () => {
    await target.page().getByRole('list').hover();
    await target.page().mouse.wheel(0, -2000);
    await expect(target).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});

test('acceptance 11: a message sent offline reads queued, then sent once online', async ({
  page,
  office,
  driver,
  phone,
}) => {
  await phone.signIn(driver);
  const {field, button, bubble, send, edit} = await openThread(page);
  await expect(
    page.getByRole('heading', {name: 'No messages yet'}),
  ).toBeVisible();
  await phone.checkScreen('thread-empty');

  await phone.change({network: 'offline'});
  await send('One cannula was damaged.');
  await expect(bubble('One cannula was damaged.')).toContainText('· queued');
  await button('On my way').click();
  await button('Send').dblclick();
  await expect(field).toHaveValue('');

  await field.fill('Half a thought');
  await edit('On my way');
  await field.fill('On my way to stop 2');
  await expect(button(/^Edit message: One cannula/)).toBeDisabled();
  await phone.checkScreen('thread-editing');
  await button('Save changes').click();
  await expect(bubble('On my way to stop 2')).toContainText('edited · queued');
  await phone.checkScreen('thread-queued');

  await phone.restart();
  await openThread(page);
  await expect(field).toHaveValue('Half a thought');
  await expect(bubble('One cannula was damaged.')).toContainText('· queued');
  expect(await office.held.messages(driver)).toEqual([]);

  await phone.change({network: 'online'});
  await expect(bubble('One cannula was damaged.')).toContainText('· sent');
  await expect(bubble('On my way to stop 2')).toContainText('edited · sent');
  expect(await office.held.messages(driver)).toMatchObject([
    {text: 'One cannula was damaged.'},
    {text: 'On my way to stop 2'},
  ]);

  await office.markThreadRead(driver);
  await phone.push('messages');
  await expect(bubble('One cannula was damaged.')).toContainText('· read');
});

test('unread counts follow what the driver has seen, and history loads on scrolling back', async ({
  page,
  office,
  driver,
  phone,
}) => {
  const route = await office.addRoute(driver, {name: 'North loop', stops: 1});
  await addMessageHistory(office, driver, 60, {endingAt: Date.now() - 3 * DAY});
  await phone.signIn(driver);
  const tab = page.getByRole('tab', {name: 'Messages'});
  await expect(tab).toContainText('48');

  await tab.click();
  await office.sendMessage(driver, 'Stop 4 asked for a call.', route.id);
  await expect(
    page.getByRole('button', {
      name: /^North loop.*1 unread, Stop 4 asked for a call/,
    }),
  ).toBeVisible();
  await expect(tab).toContainText('49');
  await phone.checkScreen('threads');

  await phone.change({network: 'offline'});
  const {button, bubble} = await openThread(page);
  await expect(bubble('Message 60')).toBeInViewport();
  await scrollBackTo(page.getByText('Earlier messages need a connection.'));
  await phone.checkScreen('thread-history-offline');
  await phone.change({network: 'online'});
  await scrollBackTo(bubble('Message 1'));

  await office.sendMessage(driver, 'Are you free at noon?');
  await expect(button('1 unread')).toBeVisible();
  await phone.checkScreen('thread-history');
  await button('1 unread').click();
  await expect(bubble('Are you free at noon?')).toBeInViewport();
  await expect(bubble('Are you free at noon?').getByRole('heading')).toHaveText(
    'Today',
  );

  await button('Call dispatch').click();
  expect(JSON.stringify(await phone.events())).toContain('555-0100');
  await button('Back').click();
  await expect(tab).toHaveText(/^\D*1\D*$/);
});

test('the form takes 2,000 characters of markup, Arabic and emoji as text, and refuses one more', async ({
  page,
  office,
  driver,
  phone,
}) => {
  const longest =
    '<img src=x onerror="alert(1)"> {{text}} $t(common.back) البوابة مغلقة 🚚 '
      .repeat(25)
      .padEnd(2000, 'x');
  await phone.signIn(driver);
  const {field, button, bubble, send} = await openThread(page);

  await field.fill(' \n ');
  await expect(button('Send')).toBeDisabled();
  await field.fill(`${longest}!`);
  await expect(page.getByText('Too long by 1 character.')).toBeVisible();
  await expect(button('Send')).toBeDisabled();
  await phone.checkScreen('thread-too-long');

  await send(longest);
  await expect(bubble(longest)).toContainText('· sent');
  expect(await office.held.messages(driver)).toMatchObject([{text: longest}]);
  await button('Back').click();
  await expect(page.getByText(`You: ${longest}`)).toBeVisible();
});
