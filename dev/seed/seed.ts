import * as operations from '../../functions/operations';
import {dateInZone, DAY, HOUR} from '../../src/domain/time';
import {systemClock} from '../../src/lib/systemClock';
import {COLLEAGUE, LOGINS, SEEDED_ORGANIZATION} from './logins';
import {drawStops, startOfWork} from './stops';

/** A supplier in this computer's time zone, at the start of a day that is running a little late. */
export async function seed(
  server: operations.Server,
): Promise<operations.Desk> {
  const {id, timeZone} = await operations.createOrganization(server, {
    id: SEEDED_ORGANIZATION,
    name: 'Lakeside Home Medical',
    timeZone: systemClock.timeZone(),
    dispatchPhone: '(608) 555-0100',
    features: {translation: true},
  });
  const desk = operations.operatorDesk(server, id);

  for (const {email, displayName} of [...Object.values(LOGINS), COLLEAGUE]) {
    await operations.addDriver(desk, {email, displayName});
  }
  await operations.disableDriver(desk, {email: LOGINS.disabled.email});

  const now = Date.now();
  function plan(
    name: string,
    driverEmail: string,
    daysAhead: number,
    stops: number,
  ): Promise<operations.RouteReport> {
    const date = dateInZone(now + daysAhead * DAY, timeZone);
    const from = daysAhead === 0 ? now - HOUR : startOfWork(date);
    return operations.saveRoute(desk, {
      name,
      date,
      driverEmail,
      stops: drawStops(stops, from),
    });
  }
  const {driverId, routeId} = await plan(
    'North loop',
    LOGINS.driver.email,
    0,
    6,
  );
  await plan('Eastside', LOGINS.driver.email, 1, 3);
  await plan('Southwest', LOGINS.driver.email, 2, 2);
  await plan('South loop', COLLEAGUE.email, 0, 1);

  await operations.sendMessage(desk, {
    driverId,
    text: 'Van 4 is loaded and fueled. The keys are at the front desk.',
  });
  await operations.sendMessage(desk, {
    driverId,
    threadId: routeId,
    text: 'Stop 1 knows that you are running late. No need to call ahead.',
  });
  return desk;
}
