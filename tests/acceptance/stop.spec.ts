import {LIMITS} from '../../src/domain/limits';
import {expect, test} from '../support/browser';
import {backToTabs, button, chip, shown, tab} from '../support/browser/screens';

test('acceptance 4: En route and Arrived each change the stop, here and on the server', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const {stops} = await office.addRoute(driver);
  const held = () => office.held.stop(stops[0]);
  await phone.signIn(driver);
  await button(page, 'Open stop').click();
  await expect(chip(page, 'Pending')).toBeVisible();

  await button(page, 'En route').click();
  await expect(chip(page, 'En route')).toBeVisible();
  await expect.poll(held).toMatchObject({status: 'en_route', arrivedAt: null});

  const before = Date.now();
  await button(page, 'Arrived').click();
  await expect(chip(page, /^Arrived \d+:\d\d [AP]M$/)).toBeVisible();
  await expect.poll(held).toMatchObject({status: 'arrived'});
  expect((await held()).arrivedAt).toBeGreaterThanOrEqual(before);
  await expect(button(page, 'Complete')).toBeVisible();
  const felt = {type: 'haptic', detail: 'success'};
  expect(await phone.events()).toEqual([felt, felt]);
  await phone.checkScreen('stop-arrived');
});

test('acceptance 12: a queued change to a cancelled stop gives way to the server', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const {stops} = await office.addRoute(driver);
  await phone.signIn(driver);
  await button(page, 'Open stop').click();
  await phone.change({network: 'offline'});
  await button(page, 'Arrived').click();
  await expect(chip(page, /^Arrived/)).toBeVisible();
  // The toast must outlast this sheet, which goes with the arrival.
  await button(page, 'Cannot complete').click();
  await office.cancelStop(stops[0]);

  await phone.change({network: 'online'});

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Stop changed by dispatch.')).toBeVisible();
  await expect(chip(page, 'Cancelled')).toBeVisible();
  await expect(button(page, 'Complete')).toBeHidden();
  await phone.checkScreen('stop-cancelled');
  await backToTabs(page);
  await tab(page, 'Account').click();
  await expect(shown(page, '0 waiting to sync')).toBeVisible();
  expect(await office.held.stop(stops[0])).toMatchObject({
    status: 'cancelled',
    arrivedAt: null,
  });
});

test('a stop shows its order, opens maps and the dialler, and fails only with a reason', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const instructions = 'Use the side ramp. <b>Her daughter</b> will sign.';
  const items = [
    {name: 'Oxygen concentrator, 5 L', serial: 'OC5-20931', quantity: 1},
    {name: 'Nasal cannula, 7 ft', quantity: 4},
  ];
  const route = await office.addRoute(driver, {
    stops: [{taskType: 'fitting', instructions, items}],
  });
  const [stop] = route.stops;
  await phone.signIn(driver);
  await button(page, 'Open stop').click();
  for (const fact of [
    stop.address,
    stop.contactPhone,
    'Fitting',
    instructions,
    'Serial OC5-20931',
    '× 4',
  ]) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await phone.checkScreen('stop');
  await button(page, 'Navigate').click();
  await button(page, 'Call').click();
  expect(await phone.events()).toEqual([
    {type: 'navigate', detail: stop.address},
    {type: 'call', detail: stop.contactPhone},
  ]);

  await button(page, 'Arrived').click();
  await button(page, 'Cannot complete').click();
  await button(page, 'Mark as failed').click();
  await expect(shown(page, 'Choose a reason.')).toBeVisible();
  await page.getByRole('radio', {name: 'Other'}).click();
  await button(page, 'Mark as failed').click();
  await expect(shown(page, 'Tell dispatch what happened.')).toBeVisible();
  await phone.checkScreen('cannot-complete');
  await page.getByRole('textbox').fill(' The road is flooded. ');
  await button(page, 'Mark as failed').click();

  await expect(chip(page, /^Failed/)).toBeVisible();
  await expect
    .poll(() => office.held.stop(stop))
    .toMatchObject({
      status: 'failed',
      failReason: 'other',
      failNote: 'The road is flooded.',
    });
  await phone.checkScreen('stop-failed');
  await button(page, 'Return to Today').click();
  await expect(button(page, /1 failed Completed/)).toBeVisible();
  await phone.checkScreen('today-finished');
});

test('a note survives a restart half typed, and can be edited and deleted', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const field = page.getByRole('textbox', {name: 'Note'});
  const held = () => office.held.notes(driver);
  await office.addRoute(driver);
  await phone.signIn(driver);
  await button(page, 'Open stop').click();
  await button(page, 'Add note').click();
  await field.fill('x'.repeat(LIMITS.note + 2));
  await button(page, 'Save').click();
  await expect(shown(page, 'Too long by 2 characters.')).toBeVisible();
  await field.fill('Park behind');
  await phone.checkScreen('note');

  await phone.restart();
  await button(page, 'Open stop').click();
  await button(page, 'Finish your note').click();
  await expect(field).toHaveValue('Park behind');
  await button(page, 'Save').click();
  await expect.poll(held).toMatchObject([{text: 'Park behind'}]);

  await button(page, 'Edit note').click();
  await field.clear();
  await field.pressSequentially('Park in front');
  await button(page, 'Save').click();
  await expect.poll(held).toMatchObject([{text: 'Park in front'}]);
  await expect(shown(page, 'Park in front')).toBeVisible();
  await phone.checkScreen('stop-note');

  await button(page, 'Delete note').click();
  await phone.checkScreen('note-delete');
  await button(page, 'Delete').click();
  await expect(shown(page, /No notes yet/)).toBeVisible();
  await expect.poll(held).toMatchObject([{text: '', deleted: true}]);
});
