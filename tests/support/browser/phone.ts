import {expect, type Locator, type Page} from '@playwright/test';
import type {PhoneControls} from '../../../dev/standIns/browser/phone';
import type {SettingsChange} from '../../../dev/standIns/deviceSettings';
import type {Path, Point} from '../../../dev/standIns/path';
import type {PushEvent} from '../../../src/services/ports/device';
import {mailedCode} from '../stack';
import {checkScreen, screenshot, settle} from './looks';
import {inspectImage, makePhoto, type PhotoOptions} from './photos';

/** Each point is a share of the pad's width and height. */
const SIGNATURE = [
  Array.from({length: 20}, (_, step) => [
    0.12 + step * 0.036 + 0.05 * Math.cos(step * 1.1),
    0.5 - (0.3 - step * 0.01) * Math.sin(step * 1.1),
  ]),
  [
    [0.15, 0.82],
    [0.85, 0.74],
  ],
];

/** The app in a page, and the hands and surroundings of its driver. */
export function createBrowserPhone(page: Page) {
  async function launch() {
    await page.goto('/app/');
    await page.waitForFunction(() => 'porchlight' in window);
    // A test supplies its own fixes.
    await page.evaluate(() =>
      window.porchlight.device.ports.location.loseSignal(),
    );
  }

  async function open() {
    if (page.url() === 'about:blank') {
      await launch();
    }
  }

  async function control<Given, Result>(
    act: (controls: PhoneControls, given: Given) => Result,
    given?: Given,
  ) {
    await open();
    const controls = await page.waitForFunction(() => window.porchlight);
    return controls.evaluate(act, given);
  }

  return {
    /** Launches the app unless it is running. */
    open,
    /** Kills the app and launches it again. */
    restart: launch,
    async signIn({email}: {email: string}) {
      await open();
      const address = page.locator('input[autocomplete=email]');
      await address.fill(email);
      await address.press('Enter');
      const code = page.locator('input[autocomplete=one-time-code]');
      await code.waitFor({state: 'attached'});
      await code.fill(await mailedCode(email));
      await expect(page.getByRole('tablist')).toBeVisible();
    },

    change: (change: SettingsChange) =>
      control(({device}, given) => device.change(given), change),
    expireSession: () => control(({expireSession}) => expireSession()),
    push: (topic: PushEvent['topic']) =>
      control(({device}, event) => device.ports.push.emit(event), {topic}),
    drive: (path: Path) =>
      control(({device}, given) => device.ports.location.drive(given), path),
    sendFix: (fix: Point) =>
      control(({device}, given) => device.ports.location.sendFix(given), fix),
    loseSignal: () => control(({device}) => device.ports.location.loseSignal()),
    locationMode: () => control(({device}) => device.ports.location.mode.get()),
    events: () => control(({device}) => device.events.get()),
    /** The names of everything that the app keeps on the phone. */
    stored: () =>
      control(async ({device, sql}) => ({
        databases: await sql.list(),
        temporaryFiles: device.ports.files.list(),
        secrets: Object.keys(localStorage).filter(name =>
          name.startsWith('keychain:'),
        ),
      })),

    async sign(strokes = SIGNATURE) {
      const pad = page.getByTestId('signature-pad');
      await pad.hover();
      await settle(page);
      const {x, y, width, height} = await pad.evaluate(element =>
        element.getBoundingClientRect().toJSON(),
      );
      const moveTo = ([across, down]: number[]) =>
        page.mouse.move(x + across * width, y + down * height);
      for (const [first, ...rest] of strokes) {
        await moveTo(first);
        await page.mouse.down();
        for (const point of rest) {
          await moveTo(point);
        }
        await page.mouse.up();
      }
    },
    /** Taps the camera or gallery button, and hands over one new photo for each entry. */
    async addPhotos(button: Locator, photos: PhotoOptions[] = [{}]) {
      const files = await Promise.all(
        photos.map(photo => makePhoto(page, photo)),
      );
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button.click(),
      ]);
      await chooser.setFiles(files);
    },
    async scan(barcode: string) {
      const view = page.getByLabel('Barcode in view');
      await view.fill(barcode);
      await view.press('Enter');
    },

    inspectImage: (bytes: Buffer) => inspectImage(page, bytes),
    checkScreen: (name: string) => checkScreen(page, name),
    screenshot: (name: string) => screenshot(page, name),
  };
}

export type BrowserPhone = ReturnType<typeof createBrowserPhone>;
