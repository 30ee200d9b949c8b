import {expect, test} from '../support/browser';
import {backToTabs, button, shown, tab} from '../support/browser/screens';

const NOTHING_STORED = {databases: [], temporaryFiles: [], secrets: []};

test.describe('with an arrival saved offline', () => {
  test.beforeEach(async ({page, phone, office, driver}) => {
    await office.addRoute(driver, {stops: 1});
    await phone.signIn(driver);
    await button(page, 'Open stop').click();
    await phone.change({network: 'offline'});
    await button(page, 'Arrived').click();
    await expect(button(page, 'Complete')).toBeVisible();
    await backToTabs(page);
    await tab(page, 'Account').click();
    await expect(shown(page, '2 waiting to sync')).toBeVisible();
  });

  async function statusAt({held}) {
    const [route] = await held.routes();
    return (await held.stops(route))[0].status;
  }

  test('signing out sends the work first, and waits until it can', async ({
    page,
    phone,
    office,
  }) => {
    await phone.checkScreen('account-offline');
    await button(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText('2 status updates');
    await button(page, 'Sync and sign out').click();
    await expect(page.getByRole('alert')).toHaveText(/still signed in/);
    await phone.checkScreen('sign-out-unsent');

    // Joined to a network, but with the office out of reach until the tap.
    await page.route(/:commit/, request => request.abort());
    await Promise.all([
      page.waitForEvent('requestfailed', request =>
        request.url().includes(':commit'),
      ),
      phone.change({network: 'online'}),
    ]);
    await page.unroute(/:commit/);
    await button(page.getByRole('dialog'), /sign out/i).click();

    await expect(button(page, 'Continue')).toBeVisible();
    expect(await statusAt(office)).toBe('arrived');
    await expect.poll(phone.stored).toEqual(NOTHING_STORED);
  });

  test('discarding the work takes a second, separate choice', async ({
    page,
    phone,
    office,
    driver,
  }) => {
    await button(page, 'Sign out').click();
    await button(page, 'Discard unsent work').click();
    await expect(shown(page, 'Discard unsent work?')).toBeVisible();
    await phone.checkScreen('sign-out-discard');
    await button(page, 'Discard and sign out').click();
    await expect.poll(phone.stored).toEqual(NOTHING_STORED);

    await phone.change({network: 'online'});
    await phone.signIn(driver);
    await expect(shown(page, 'Next stop · 1 of 1')).toBeVisible();
    expect(await statusAt(office)).toBe('pending');
  });

  test('a database that will not open is tried again, with the work still in it', async ({
    page,
    phone,
    office,
    driver,
  }) => {
    const slot = `keychain:database-key.${driver.id}`;
    const key = await page.evaluate(name => localStorage[name], slot);
    const putKey = (value: string) =>
      page.evaluate(item => localStorage.setItem(...item), [
        slot,
        value,
      ] as const);
    await putKey('0'.repeat(key.length));
    await phone.restart();
    await expect(
      shown(page, 'Porchlight could not open its data'),
    ).toBeVisible();
    await expect(button(page, 'Start over')).toBeHidden();
    await button(page, 'Try again').click();
    await button(page, 'Start over').click();
    await phone.checkScreen('recovery-erase');
    await button(page, 'Keep the data').click();
    await phone.checkScreen('recovery');

    await putKey(key);
    await phone.change({network: 'online'});
    await button(page, 'Try again').click();

    await expect(shown(page, 'Current stop · 1 of 1')).toBeVisible();
    await expect.poll(() => statusAt(office)).toBe('arrived');
  });

  test('the work is sent even while a render error has stopped the screens', async ({
    page,
    phone,
    office,
  }) => {
    const mend = await page.evaluateHandle(() => {
      const {appInfo} = window.porchlight.device.ports;
      const working = {...appInfo};
      Object.assign(appInfo, {uses24HourClock: null});
      return () => {
        Object.assign(appInfo, working);
      };
    });
    await phone.change({network: 'online'});

    await expect(shown(page, 'This screen stopped working')).toBeVisible();
    await expect.poll(() => statusAt(office)).toBe('arrived');
    await phone.checkScreen('recovery-render');
    await mend.evaluate(run => run());
    await button(page, 'Try again').click();
    await expect(shown(page, 'Current stop · 1 of 1')).toBeVisible();
  });
});

test('the language follows the driver, and both it and the appearance can be changed for good', async ({
  page,
  phone,
  office,
}) => {
  const heading = page.getByRole('heading', {name: /Dana/});
  await phone.signIn(await office.addDriver({locale: 'es-MX'}));
  await expect(shown(page, 'No hay rutas asignadas.')).toBeVisible();
  await expect(heading).toHaveCSS('color', 'rgb(15, 23, 42)');
  await tab(page, 'Cuenta').click();
  await phone.checkScreen('account-spanish');

  await button(page, 'Idioma Español').click();
  await phone.checkScreen('language');
  await page.getByRole('radio', {name: 'English'}).click();
  await button(page, 'Appearance System').click();
  await phone.checkScreen('appearance');
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expect(button(page, 'Appearance Dark')).toBeVisible();
  await phone.checkScreen('account-dark');

  await phone.restart();
  await expect(shown(page, 'No routes assigned.')).toBeVisible();
  await expect(heading).toHaveCSS('color', 'rgb(255, 255, 255)');
});

test('the app switcher sees only the mark, even over an open sheet', async ({
  page,
  phone,
  office,
  driver,
}) => {
  async function snapshot() {
    await phone.change({visibility: 'inactive'});
    await expect(
      page.getByRole('img', {name: 'Porchlight'}).last(),
    ).toBeVisible();
    const picture = await page.screenshot({animations: 'disabled'});
    await phone.change({visibility: 'active'});
    return picture;
  }
  await office.addRoute(driver);
  const signedOut = await snapshot();

  await phone.signIn(driver);
  await button(page, 'Open stop').click();
  expect(signedOut.equals(await snapshot())).toBe(true);
  await button(page, 'Add note').click();
  await page.getByRole('textbox').fill('Key under the mat');
  expect(signedOut.equals(await snapshot())).toBe(true);
  await expect(page.getByRole('textbox')).toHaveValue('Key under the mat');
});
