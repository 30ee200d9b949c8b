import type {Page} from '@playwright/test';
import {RESEND_AFTER} from '../../src/domain/signIn';
import {expect, test} from '../support/browser';
import {button, shown} from '../support/browser/screens';
import {unique} from '../support/office';
import {mailedCode, mailTo} from '../support/stack';

const NO_ACCOUNT = 'No active driver account. Contact your dispatch office.';

async function continueWith(page: Page, email: string) {
  await page.getByRole('textbox', {name: 'Work email'}).fill(email);
  await button(page, 'Continue').click();
}

test('acceptance 1: an unknown email is turned away, with no way to sign up', async ({
  page,
  phone,
  office,
}) => {
  const email = `${unique('stranger')}@example.com`;
  await phone.open();
  await expect(
    shown(page, 'Accounts are issued by your organization.'),
  ).toBeVisible();
  await phone.checkScreen('sign-in');

  await continueWith(page, email);

  await expect(page.getByRole('alert')).toHaveText(NO_ACCOUNT);
  await expect(page.getByRole('button')).toHaveText(['Continue']);
  await expect(page.getByRole('link')).toHaveCount(0);
  await expect(office.desk.auth.getUserByEmail(email)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect(await mailTo(email)).toEqual([]);
  await phone.checkScreen('sign-in-refused');
});

test('acceptance 2: a driver with no routes is told so', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await office.addRoute(await office.addDriver());

  await phone.signIn(driver);

  await expect(shown(page, 'No routes assigned.')).toBeVisible();
  const routes = await office.held.routes();
  expect(routes.filter(route => route.driverId === driver.id)).toEqual([]);
  const account = await office.desk.auth.getUser(driver.id);
  expect(account.metadata.lastSignInTime).toBeTruthy();
  await phone.checkScreen('today-empty');
});

test('each slip on the way in gets its own message, and a pasted code works', async ({
  page,
  phone,
  driver,
}) => {
  const alert = page.getByRole('alert');
  const code = page.getByRole('textbox', {name: 'Sign-in code'});
  await page.clock.install();
  await phone.change({network: 'offline'});

  await continueWith(page, 'dana');
  await expect(alert).toHaveText(/whole email address/);
  await continueWith(page, ` ${driver.email.toUpperCase()} `);
  await expect(alert).toHaveText(/Check your connection/);
  await phone.change({network: 'online'});
  await button(page, 'Continue').click();
  await expect(shown(page, /Send a new code in \d+ s/)).toBeVisible();

  await code.pressSequentially('12');
  await phone.checkScreen('code');
  await button(page, 'Sign in').click();
  await expect(alert).toHaveText('Enter just the 6 digits from the email.');
  const first = await mailedCode(driver.email);
  await code.fill(first === '000000' ? '111111' : '000000');
  await expect(alert).toHaveText(/You have 4 tries left/);
  await expect(code).toHaveValue('');
  await phone.checkScreen('code-refused');

  await page.clock.fastForward(RESEND_AFTER);
  await button(page, 'Send a new code').click();
  await expect(shown(page, 'A new code is on its way.')).toBeVisible();
  await code.pressSequentially('7');
  await page.keyboard.insertText(
    `${await mailedCode(driver.email)} lasts 10 minutes`,
  );
  await expect(page.getByRole('heading', {name: /Dana/})).toBeVisible();
});

test('a driver whose session ends is told why', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await phone.signIn(driver);
  await phone.expireSession();
  await phone.restart();
  await expect(page.getByRole('alert')).toHaveText(/Your session expired/);
  await phone.checkScreen('sign-in-expired');

  await phone.signIn(driver);
  await office.disableDriver(driver);
  await phone.push('routes');
  await expect(page.getByRole('alert')).toHaveText(/Your account was disabled/);
  await continueWith(page, driver.email);
  await expect(shown(page, NO_ACCOUNT)).toBeVisible();
});
