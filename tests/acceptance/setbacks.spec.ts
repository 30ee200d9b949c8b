import {MAX_ATTEMPTS} from '../../src/services/sync/backoff';
import {expect, test} from '../support/browser';
import {fillPlainly, openForm} from '../support/browser/completeStop';
import {backToTabs, button, shown, tab} from '../support/browser/screens';
import {openThread} from '../support/browser/thread';

test('a message that the server refuses ten times is flagged on Account, and Retry sends it', async ({
  page,
  phone,
  driver,
}) => {
  const retry = button(page, 'Retry: Message');
  let refusals = 0;
  await phone.signIn(driver);
  const thread = await openThread(page);
  await page.route(/:commit/, request => {
    refusals++;
    return request.fulfill({status: 500, json: {error: {status: 'INTERNAL'}}});
  });
  await thread.send('The gate is locked');
  await backToTabs(page);
  await tab(page, 'Account').click();

  while (refusals < MAX_ATTEMPTS) {
    await expect(retry).toBeHidden();
    await button(page, 'Sync now').click();
    await expect(button(page, 'Sync now')).not.toHaveAttribute(
      'aria-busy',
      'true',
    );
  }
  await expect(tab(page, 'Account, 1 not sent')).toBeVisible();
  await phone.checkScreen('account-failed');
  await openThread(page);
  await expect(thread.bubble('The gate is locked')).toContainText('not sent');
  await phone.checkScreen('thread-failed');

  await backToTabs(page);
  await tab(page, 'Account').click();
  await page.unroute(/:commit/);
  await retry.click();
  await expect(shown(page, '0 waiting to sync')).toBeVisible();
});

test('each open screen says so when dispatch takes a route away, changes an order or cancels it', async ({
  page,
  phone,
  office,
  driver,
}) => {
  async function explains(screen: string, text: string) {
    await expect(shown(page, text)).toBeVisible();
    await phone.checkScreen(screen);
    await button(page, 'Back').click();
  }
  const colleague = await office.addDriver();
  const {input, stops} = await office.addRoute(driver, {stops: 1});
  const giveTo = ({email}) => office.saveRoute({...input, driverEmail: email});
  await phone.signIn(driver);
  await button(page, /1 stop/).click();
  await button(page, 'Message dispatch').click();

  await giveTo(colleague);
  await explains('thread-gone', 'This conversation is no longer on this phone');
  await explains('route-gone', 'This route has left your list');

  await giveTo(driver);
  await openForm(page);
  await fillPlainly(page);
  await button(page, /^Get signature/).click();

  await office.saveRoute({
    ...input,
    stops: [{...input.stops[0], items: [{name: 'Cane', quantity: 1}]}],
  });
  await explains('signing-changed', 'This order has changed');
  await office.cancelStop(stops[0]);
  await explains('completion-closed', 'This stop is no longer open');
});
