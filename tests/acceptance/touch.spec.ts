import type {Locator} from '@playwright/test';
import {expect, test} from '../support/browser';
import {
  fillPlainly,
  openForm,
  signaturePicture,
} from '../support/browser/completeStop';
import {button} from '../support/browser/screens';

test.use({hasTouch: true, isMobile: true});

/** A quick finger, through points that are measured from the element's corner. */
async function swipe(element: Locator, points: number[][]) {
  await element.hover();
  const corner = await element.evaluate(each =>
    each.getBoundingClientRect().toJSON(),
  );
  const screen = await element.page().context().newCDPSession(element.page());
  const began = Date.now();
  const touch = (type, frame: number, touchPoints) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp: (began + frame * 16) / 1000,
    });
  for (const [frame, [x, y]] of points.entries()) {
    await touch(frame === 0 ? 'touchStart' : 'touchMove', frame, [
      {x: corner.x + x, y: corner.y + y},
    ]);
  }
  await touch('touchEnd', points.length, []);
}

test.beforeEach(async ({phone, office, driver}) => {
  await office.addRoute(driver);
  await phone.signIn(driver);
});

test('the first tap after a quick signature counts', async ({page}) => {
  await openForm(page);
  await fillPlainly(page);
  await button(page, /^Get signature/).click();

  await swipe(
    page.getByTestId('signature-pad'),
    Array.from({length: 8}, (_, step) => [
      20 + step * 40,
      80 + 40 * Math.sin(step),
    ]),
  );
  await button(page, 'Done').tap();

  await expect(signaturePicture(page)).toBeVisible();
});

test('a list of stops dragged right to the top offers the map again', async ({
  page,
}) => {
  await button(page, /3 stops/).click();

  await swipe(
    button(page, 'Show full list'),
    Array.from({length: 16}, (_, step) => [200, 200 - step * 30]),
  );
  await button(page, 'Show map').click();

  await expect(button(page, 'Show full list')).toBeVisible();
});
