import {randomUUID} from 'node:crypto';
import {holdingsOf, type Named} from '../../dev/office/holdings';
import {emulatedServer} from '../../dev/office/server';
import * as operations from '../../functions/operations';
import type {Driver} from '../../src/domain/people';
import {dateInZone, HOUR} from '../../src/domain/time';
import {TIME_ZONE} from './morning';

const RECIPIENTS = [
  'Margaret Ellison',
  'Harold Okafor',
  'Lucía Fernández',
  'Walter Brandt',
  'Priya Raman',
];

export const unique = (prefix: string) =>
  `${prefix}-${randomUUID().slice(0, 8)}`;

/** A plain delivery of one item, whose window is open. */
export function stopInput(
  changes: Partial<operations.StopInput> = {},
  index = 0,
): operations.StopInput {
  return {
    orderRef: unique('SO'),
    recipientName: RECIPIENTS[index] ?? `Recipient ${index + 1}`,
    contactPhone: '(608) 555-0142',
    address: `${1200 + index * 18} Alder Lane, Madison, WI 53704`,
    lat: 43.07 + (index % 7) * 0.006,
    lng: -89.4 + index * 0.004,
    windowStart: Date.now(),
    windowEnd: Date.now() + 2 * HOUR,
    taskType: 'delivery',
    items: [{name: 'Folding walker', quantity: 1}],
    ...changes,
  };
}

export interface RouteOptions {
  name?: string;
  /** Today in the organization's time zone by default. */
  date?: string;
  /** How many plain stops, or how each differs from a plain one. */
  stops?: number | Partial<operations.StopInput>[];
}

/** A new organization, so that tests share the emulators and never each other's data. */
export async function createOffice(
  settings: Partial<operations.NewOrganization> = {},
  server = emulatedServer(),
) {
  const organization = await operations.createOrganization(server, {
    id: unique('org'),
    name: 'Lakeside Home Medical',
    timeZone: TIME_ZONE,
    dispatchPhone: '(608) 555-0100',
    features: {translation: true},
    ...settings,
  });
  const desk = operations.operatorDesk(server, organization.id);
  const held = holdingsOf(desk);
  let routesMade = 0;

  /** To edit a route, save a changed copy of its `input`. */
  async function saveRoute(input: operations.RouteInput) {
    const {routeId: id} = await operations.saveRoute(desk, input);
    return {...(await held.route({id})), stops: await held.stops({id}), input};
  }

  return {
    organization,
    desk,
    held,
    saveRoute,
    addDriver: (profile: Partial<operations.NewDriver> = {}) =>
      operations.addDriver(desk, {
        email: `${unique('driver')}@example.com`,
        displayName: 'Dana Reyes',
        ...profile,
      }),
    addRoute(driver: Driver, {stops = 3, ...route}: RouteOptions = {}) {
      const each = typeof stops === 'number' ? Array(stops).fill({}) : stops;
      return saveRoute({
        name: `Route ${++routesMade}`,
        date: dateInZone(Date.now(), organization.timeZone),
        driverEmail: driver.email,
        stops: each.map(stopInput),
        ...route,
      });
    },
    cancelStop: (stop: Named) => operations.cancelStop(desk, {stopId: stop.id}),
    reopenStop: (stop: Named) => operations.reopenStop(desk, {stopId: stop.id}),
    reassignStop: (stop: Named, route: Named) =>
      operations.reassignStop(desk, {stopId: stop.id, routeId: route.id}),
    /** A route's thread has the route's id. The default is the dispatch thread. */
    sendMessage: (driver: Named, text: string, threadId?: string) =>
      operations.sendMessage(desk, {driverId: driver.id, text, threadId}),
    markThreadRead: (driver: Named, threadId?: string) =>
      operations.markThreadRead(desk, {driverId: driver.id, threadId}),
    disableDriver: ({email}: Driver) => operations.disableDriver(desk, {email}),
    enableDriver: ({email}: Driver) => operations.enableDriver(desk, {email}),
  };
}

export type Office = Awaited<ReturnType<typeof createOffice>>;
