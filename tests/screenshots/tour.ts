import type {Page} from '@playwright/test';
import {drawStops} from '../../dev/seed/stops';
import {choice, fillPlainly, submit} from '../support/browser/completeStop';
import {createBrowserPhone} from '../support/browser/phone';
import {backToTabs, button, shown, tab} from '../support/browser/screens';
import {shareLocation} from '../support/browser/sharing';
import {openThread} from '../support/browser/thread';
import type {Office} from '../support/office';

/** Makes a first delivery with no signal, and pauses wherever the manual has a picture. */
export async function* tour(page: Page, office: Office) {
  const phone = createBrowserPhone(page);
  const driver = await office.addDriver();
  const route = await office.addRoute(driver, {
    name: 'North loop',
    stops: drawStops(6, Date.now()),
  });
  await office.sendMessage(
    driver,
    'Stop 2 asked for a call before you arrive.',
    route.id,
  );
  await phone.signIn(driver);

  const thread = await openThread(page, 'North loop');
  await thread.send('Will do. I am at the first stop now.');
  await shown(page, /· sent/).waitFor();
  await backToTabs(page);
  await tab(page, 'Today').click();
  await button(page, 'Open stop').click();
  await button(page, 'Arrived').click();
  await button(page, 'Complete').waitFor();
  yield 'stop';

  await phone.change({network: 'offline'});
  await button(page, 'Complete').click();
  await fillPlainly(page);
  await button(page, /^Check serial/).click();
  await phone.scan(route.stops[0].items[0].serial);
  await button(page, /^One fewer/).click();
  await choice(page, 'Damaged').click();
  yield 'completion';

  await button(page, /^Get signature/).click();
  await phone.sign();
  yield 'signing';

  await button(page, 'Done').click();
  await submit(page);
  await page.getByRole('alert').waitFor({state: 'hidden'});
  yield 'route';

  await backToTabs(page);
  yield 'today';

  await page.emulateMedia({colorScheme: 'dark'});
  await openThread(page, 'North loop');
  await thread.send('One cannula was damaged. Please send another.');
  yield 'thread';

  await backToTabs(page);
  await shareLocation(page);
  yield 'account';
}
