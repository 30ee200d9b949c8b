import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import type {Page} from '@playwright/test';
import {HOST, stackPorts, webPorts} from '../../dev/stack/addresses';
import {requireFreePorts} from '../../dev/stack/prerequisites';
import {expect, test} from '../support/browser';
import {completeStop} from '../support/browser/completeStop';
import {button} from '../support/browser/screens';
import {TIME_ZONE} from '../support/morning';

/** Its ports lie just above those of the stack that the other tests share. */
const SHIFT = 2;
const address = `http://${HOST}:${webPorts.dev + SHIFT}`;
const env = {
  ...process.env,
  TZ: TIME_ZONE,
  PORCHLIGHT_PORT_OFFSET: `${Number(process.env.PORCHLIGHT_PORT_OFFSET ?? 0) + SHIFT}`,
};
const RUN_DEV = ['run', '-s', 'dev'];

const card = (page: Page, name: string) => page.getByRole('region', {name});
const inFrame = (page: Page) => page.frameLocator('iframe').locator('body');
const stopLine = (page: Page, name: string) =>
  page.getByRole('listitem', {name});

async function signInFromMail(page: Page) {
  const app = inFrame(page);
  await app.getByLabel('Work email').fill('disabled@example.com');
  await button(app, 'Continue').click();
  await expect(app).toContainText('No active driver account');
  await app.getByLabel('Work email').fill('driver@example.com');
  await button(app, 'Continue').click();
  const code = await card(page, 'Mail').getByRole('strong').innerText();
  expect(await (await page.request.get('/dev/mail')).json()).toEqual([
    {
      to: 'driver@example.com',
      subject: expect.any(String),
      text: expect.stringContaining(code),
    },
  ]);
  await app.getByLabel('Sign-in code').fill(code);
  await expect(app).toContainText('Margaret Ellison');
}

async function deliverOffline(page: Page) {
  await button(page, 'Offline').click();
  await page.getByRole('link', {name: 'Open the app alone'}).click();
  await button(page, 'Open stop').click();
  await button(page, 'Arrived').click();
  await completeStop(page, {photos: 2});

  await page.goto('/');
  await expect(button(page, 'Offline')).toHaveAttribute('aria-pressed', 'true');
  await expect(stopLine(page, 'Margaret Ellison')).toContainText('pending');
  await button(page, 'Online').click();
  await expect(stopLine(page, 'Margaret Ellison')).toContainText('completed');
  await expect(card(page, 'Proof')).toContainText('verified');
  const pictures = card(page, 'Proof').getByRole('img');
  await expect(pictures).toHaveCount(3);
  await expect(pictures.last()).toHaveJSProperty('naturalWidth', 1600);
}

async function actAsDispatch(page: Page) {
  const harold = stopLine(page, 'Harold Okafor');
  await button(harold, 'Cancel').click();
  await expect(harold).toContainText('cancelled');
  await button(harold, 'Reopen').click();
  await harold.getByLabel('Reassign').selectOption('South loop');
  await expect(harold).toBeHidden();
  const route = page.getByRole('article', {name: 'North loop'});
  await button(route, 'Add a stop').click();
  await expect(route.getByRole('listitem')).toHaveCount(6);

  await page.getByLabel('Route name').fill('Evening run');
  await button(page, 'Save route').click();
  await expect(inFrame(page)).toContainText('Evening run');

  await page.getByLabel('Message to the driver').fill('Call when <free>');
  await button(page, 'Send').click();
  await inFrame(page).getByRole('tab', {name: 'Messages'}).click();
  await expect(inFrame(page)).toContainText('Call when <free>');

  await button(page, 'Expire it').click();
  await expect(inFrame(page).getByLabel('Work email')).toBeVisible();
}

async function withdrawPermission(page: Page) {
  const app = inFrame(page);
  await app.getByRole('tab', {name: 'Account'}).click();
  await app.getByRole('switch').click();
  await button(app, 'Agree').click();
  await expect(card(page, 'On the server')).toContainText('Position');
  await button(
    page.getByRole('group', {name: 'Background location'}),
    'Deny',
  ).click();
  await expect(app).toContainText('Only while the app is open');
}

async function comeFromAnEarlierRun(page: Page) {
  await button(page, 'Offline').click();
  await page.evaluate(() => localStorage.setItem('device:run', 'earlier'));
  await page.goto('/app');
  await expect(page.getByLabel('Work email')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(
    await page.evaluate(async () => ({
      databases: await window.porchlight.sql.list(),
      network: window.porchlight.device.settings.get().network,
    })),
  ).toEqual({databases: [], network: 'online'});
}

// Vite serves each module by itself, which is slow on a busy machine.
test.use({
  baseURL: address,
  viewport: {width: 1440, height: 900},
  actionTimeout: 120_000,
});

test('npm run dev serves a seeded day and its panel, refuses a busy port, and stops on Ctrl-C', async ({
  page,
}) => {
  test.slow();
  const dev = spawn('npm', RUN_DEV, {
    env,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(dev, 'close');
  try {
    await new Promise((ready, failed) => {
      createInterface(dev.stdout).on(
        'line',
        line => line.includes(address) && ready(line),
      );
      ended.then(() => failed(new Error('npm run dev ended by itself')));
    });

    expect(spawnSync('npm', RUN_DEV, {env, encoding: 'utf8'})).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Port \d+ \(web\) is in use\..*\n$/),
    });

    await page.goto('/');
    await signInFromMail(page);
    await deliverOffline(page);
    await withdrawPermission(page);
    await actAsDispatch(page);
    await comeFromAnEarlierRun(page);
  } finally {
    if (dev.exitCode === null) {
      process.kill(-Number(dev.pid), 'SIGINT');
    }
    await ended;
  }

  const ports = Object.entries({...stackPorts, web: webPorts.dev}).map(
    ([name, port]) => [name, port + SHIFT],
  );
  await expect(
    requireFreePorts(Object.fromEntries(ports)),
  ).resolves.toBeUndefined();
});
