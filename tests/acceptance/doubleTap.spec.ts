import type {Locator} from '@playwright/test';
import {MINUTE} from '../../src/domain/time';
import {expect, test} from '../support/browser';
import {backToTabs, button, chip, shown, tab} from '../support/browser/screens';

test('the second tap of a double tap misses the button that takes the first one’s place', async ({
  page,
  phone,
  office,
  driver,
}) => {
  /** Time stands still between the taps, and the second waits until the screen has moved on. */
  async function doubleTap(name: string, outcome: Locator) {
    await button(page, name).hover();
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + MINUTE);
    for (let taps = 0; taps < 2; taps++) {
      await page.mouse.down();
      await page.mouse.up();
      await expect(outcome).toBeVisible();
    }
    await page.clock.resume();
  }
  await office.addRoute(driver);
  await page.clock.install();
  await phone.signIn(driver);
  await button(page, /3 stops/).click();
  await phone.change({network: 'offline'});

  await doubleTap('Start trip', button(page, 'Go to stop 1'));
  await doubleTap('Go to stop 1', chip(page, 'Pending'));
  await button(page, 'Add note').click();
  await page.getByRole('textbox').fill('Ring twice');
  await doubleTap('Save', button(page, 'Edit note'));
  await doubleTap('Arrived', button(page, 'Complete'));
  await expect(page.getByRole('dialog')).toBeHidden();

  await backToTabs(page);
  await tab(page, 'Account').click();
  await button(page, 'Sign out').click();
  await doubleTap('Discard unsent work', shown(page, 'Discard unsent work?'));
  await button(page, 'Stay signed in').click();
  await expect(shown(page, '3 waiting to sync')).toBeVisible();
});
