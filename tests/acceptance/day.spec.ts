import {DateTime} from 'luxon';
import {LIMITS} from '../../src/domain/limits';
import {paths} from '../../src/domain/paths';
import {DAY, HOUR} from '../../src/domain/time';
import {expect, test} from '../support/browser';
import {button, shown, stopRows} from '../support/browser/screens';
import {stopInput} from '../support/office';

test('acceptance 3: a refresh brings a new route, with its stops in sequence', async ({
  page,
  phone,
  office,
  driver,
}) => {
  // With live updates left hanging, only the refresh can bring the route.
  await page.route(/\/Listen\//, () => {});
  await phone.signIn(driver);
  await expect(shown(page, 'No routes assigned.')).toBeVisible();
  const route = await office.addRoute(driver, {
    name: 'North loop',
    stops: [
      {sequence: 3, recipientName: 'Ada Brandt'},
      {sequence: 1, recipientName: 'Omar Haddad'},
      {sequence: 10, recipientName: 'Bea Novak'},
      {sequence: 2, recipientName: 'Zoe Lindqvist'},
    ],
  });

  await button(page, 'Refresh').click();
  await button(page, /North loop 4 stops · 0 completed Assigned/).click();

  const inOrder = ['Omar Haddad', 'Zoe Lindqvist', 'Ada Brandt', 'Bea Novak'];
  await expect(stopRows(page)).toHaveText(inOrder.map(name => RegExp(name)));
  const held = await office.held.stops(route);
  expect(held.map(stop => stop.recipientName)).toEqual(inOrder);
  await phone.checkScreen('route');

  await button(page, 'Start trip').click();
  await expect(button(page, 'Go to stop 1')).toBeVisible();
  await expect
    .poll(() => office.held.route(route))
    .toMatchObject({status: 'in_progress'});
  await button(page, 'Map pin 2, Pending').click();
  await expect(page.getByRole('heading', {name: 'Stop 2 of 4'})).toBeVisible();
});

test.describe('in Los Angeles', () => {
  const zone = 'America/Los_Angeles';
  test.use({timezoneId: zone});

  test('today’s route is still today’s at 6 pm, when UTC has moved on', async ({
    page,
    phone,
    office,
    driver,
  }) => {
    const evening = DateTime.now().setZone(zone).set({hour: 18, minute: 0});
    const at = (hour: number) => evening.set({hour}).toMillis();
    await office.addRoute(driver, {
      name: 'Evening run',
      date: evening.toISODate(),
      stops: [
        {windowStart: at(16), windowEnd: at(17)},
        {windowStart: at(19), windowEnd: at(20)},
      ],
    });
    const tomorrow = evening.plus({days: 1});
    await office.addRoute(driver, {
      name: 'Valley',
      date: tomorrow.toISODate(),
      stops: [{windowStart: at(9) + DAY, windowEnd: at(10) + DAY}],
    });
    await page.clock.install({time: at(18)});

    await phone.signIn(driver);

    await expect(shown(page, 'Good evening, Dana')).toBeVisible();
    await expect(shown(page, evening.toFormat('EEE, MMM d'))).toBeVisible();
    await expect(shown(page, 'To go').locator('..')).toHaveText('2To go');
    await expect(shown(page, '4:00–5:00 PM · Delivery')).toBeVisible();
    await expect(button(page, /\d stop/)).toHaveText([
      RegExp(`^${evening.toFormat('dMMM')}Evening run`),
      RegExp(`^${tomorrow.toFormat('dMMM')}Valley`),
    ]);
    await phone.checkScreen('today');
    await button(page, /Evening run/).click();
    await expect(stopRows(page)).toHaveText([/Overdue$/, /Pending$/]);

    // An office in UTC would date this one tomorrow.
    await office.addRoute(driver, {
      date: tomorrow.toISODate(),
      stops: [{windowStart: at(21), windowEnd: at(22)}],
    });
    await button(page, 'Back').click();
    await expect(shown(page, 'To go').locator('..')).toHaveText('3To go');
  });
});

test('a cold start with no signal and a stale token opens on the saved route', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await office.addRoute(driver, {name: 'North loop'});
  await phone.signIn(driver);
  await expect(button(page, /North loop 3 stops/)).toBeVisible();

  await phone.change({network: 'offline'});
  await page.clock.install({time: Date.now() + 2 * HOUR});
  await phone.restart();

  await expect(shown(page, /^Offline\. Last synced .*\d:\d\d/)).toBeVisible();
  await button(page, 'Refresh').click();
  await expect(page.getByRole('alert')).toHaveText(/Could not refresh/);
  await phone.checkScreen('today-offline');
  await button(page, /North loop 3 stops/).click();
  await expect(stopRows(page)).toHaveCount(3);
});

test('the driver sees what dispatch added, cancelled and took away', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const route = await office.addRoute(driver);
  const elsewhere = await office.addRoute(await office.addDriver());
  await phone.signIn(driver);
  await button(page, 'Open stop').click();

  await office.saveRoute({
    ...route.input,
    stops: [...route.input.stops, stopInput({}, 3)],
  });
  await office.cancelStop(route.stops[1]);
  await office.reassignStop(route.stops[0], elsewhere);

  await expect(shown(page, 'This stop has left your route')).toBeVisible();
  await phone.checkScreen('stop-gone');
  await button(page, 'Return to Today').click();
  const changes = shown(page, /New stop: Walter Brandt/);
  await expect(changes).toContainText('Cancelled: Harold Okafor');
  await expect(changes).toContainText('Taken off your route: Margaret Ellison');
  await phone.checkScreen('today-changes');
  await button(page, 'Got it').click();
  await expect(changes).toBeHidden();

  // Stop 1 has gone, and the others keep the numbers that dispatch knows them by.
  await expect(shown(page, 'Next stop · 2 of 3')).toBeVisible();
  await button(page, 'Open stop').click();
  await expect(shown(page, 'Stop 3')).toBeVisible();
  await expect(shown(page, '2 of 3 · Route 1')).toBeVisible();
});

test('Today shows the rest of the day when one stop cannot be read, and says so', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const {stops} = await office.addRoute(driver);
  await office.desk.db.doc(paths.stop(stops[0].id)).update({lat: 'north'});

  await phone.signIn(driver);

  await expect(shown(page, stops[1].recipientName)).toBeVisible();
  await expect(shown(page, /could not be read/)).toBeVisible();
  await phone.checkScreen('today-incomplete');
});

test('the longest route draws only the rows near the screen, and scrolls to its end', async ({
  page,
  phone,
  office,
  driver,
}) => {
  await office.addRoute(driver, {stops: LIMITS.stopsPerRoute});
  await phone.signIn(driver);
  await button(page, /200 stops/).click();
  await button(page, 'Show full list').click();
  await expect(button(page, 'Show map')).toBeVisible();

  await stopRows(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(button(page, /Recipient 200 /)).toBeInViewport({timeout: 100});
  }).toPass({intervals: [0]});

  expect(await stopRows(page).count()).toBeLessThan(LIMITS.stopsPerRoute / 2);
});
