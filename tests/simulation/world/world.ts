import {dateInZone, MINUTE, SECOND} from '../../../src/domain/time';
import {NINE_AM, TIME_ZONE} from '../../support/morning';
import {createOffice} from '../../support/office';
import type {Interceptor} from '../../support/phone/link';
import {createModel} from '../model/model';
import type {Report} from '../report';
import {createHandset} from './handset';
import type {Project} from './project';
import {createTraffic} from './traffic';

/** Outlasts the longest deadline followed by the longest backoff. */
const PATIENCE = 15 * MINUTE;
const TICK = 4 * SECOND;

/** Two drivers, three routes, and two phones that both start with the first driver. */
export async function createWorld(
  project: Project,
  report: Report,
  tamper?: Interceptor,
) {
  const date = dateInZone(NINE_AM, TIME_ZONE);
  const office = await createOffice({}, project.server);
  const drivers = [await office.addDriver(), await office.addDriver()];
  const routes = [
    await office.addRoute(drivers[0], {
      date,
      stops: [{}, {taskType: 'fitting'}, {}, {taskType: 'pickup'}],
    }),
    await office.addRoute(drivers[0], {date, stops: 1}),
    await office.addRoute(drivers[1], {date, stops: 2}),
  ];
  const model = await createModel(office, report);
  const traffic = createTraffic(report);
  const handsets = await Promise.all(
    ['phone 1', 'phone 2'].map(name =>
      createHandset(name, drivers[0], {project, traffic, model}),
    ),
  );
  if (tamper) {
    handsets.forEach(({phone}) => phone.intercept(tamper));
  }

  /** Carries requests until no phone has another. */
  async function flow() {
    do {
      await traffic.carry();
      await Promise.all(handsets.map(handset => handset.settle()));
    } while (!traffic.isIdle());
  }

  async function wait(ms: number) {
    for (const {phone, settle} of handsets) {
      await phone.clock.advance(ms);
      await settle();
    }
  }

  return {
    model,
    real: {
      office,
      drivers,
      routes,
      traffic,
      handsets,
      flow,
      wait,
      recover() {
        for (const {phone, radio} of handsets) {
          phone.disk.full = false;
          radio.cover('online');
        }
      },
      /** Lets traffic and time go on. Resolves false if `isDone` never holds. */
      async runUntil(isDone: () => boolean) {
        await flow();
        for (let waited = 0; waited < PATIENCE && !isDone(); waited += TICK) {
          await wait(TICK);
          await flow();
        }
        return isDone();
      },
      async close() {
        await Promise.all(handsets.map(({phone}) => phone.close()));
        await project.clear();
      },
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>['real'];
