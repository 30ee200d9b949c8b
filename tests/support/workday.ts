import {createOffice, type RouteOptions} from './office';
import {createPhone, type PhoneOptions} from './phone';

/** A new organization, and a driver signed in on a phone that has loaded their one route. */
export async function startWorkday(
  routeOptions: RouteOptions = {},
  phoneOptions: PhoneOptions = {},
) {
  const office = await createOffice();
  const driver = await office.addDriver();
  const route = await office.addRoute(driver, routeOptions);
  const phone = await createPhone(phoneOptions);
  await phone.signIn(driver);
  return {office, driver, route, stops: route.stops, phone};
}
