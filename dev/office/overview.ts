import {listDrivers, type Desk} from '../../functions/operations';
import type {ReceivedCompletion} from '../../src/domain/completion';
import type {Consent, Ping} from '../../src/domain/location';
import type {Message, Thread} from '../../src/domain/message';
import type {Note} from '../../src/domain/note';
import type {Driver} from '../../src/domain/people';
import type {Review} from '../../src/domain/review';
import type {Route} from '../../src/domain/route';
import type {Stop} from '../../src/domain/stop';
import {holdingsOf} from './holdings';

/** What the dev panel shows: the organization's routes, and one driver's own documents. */
export interface Overview {
  drivers: Driver[];
  routes: (Route & {stops: Stop[]})[];
  reviews: Review[];
  driver: Driver;
  threads: Thread[];
  messages: Message[];
  notes: Note[];
  completions: ReceivedCompletion[];
  consent: Consent | null;
  position: Ping | null;
  pingCount: number;
}

export async function overview(desk: Desk, email: string): Promise<Overview> {
  const held = holdingsOf(desk);
  const drivers = await listDrivers(desk);
  const driver = drivers.find(each => each.email === email);
  if (!driver) {
    throw new Error(`There is no driver ${email}.`);
  }
  const routes = await held.routes();
  return {
    drivers,
    routes: await Promise.all(
      routes.map(async route => ({...route, stops: await held.stops(route)})),
    ),
    reviews: await held.reviews(),
    driver,
    threads: await held.threads(driver),
    messages: await held.messages(driver),
    notes: await held.notes(driver),
    completions: await held.completions(driver),
    consent: await held.consent(driver),
    position: await held.position(driver),
    pingCount: (await held.pings(driver)).length,
  };
}
