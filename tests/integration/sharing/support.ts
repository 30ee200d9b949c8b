import type {Path} from '../../../dev/standIns/path';
import {SECOND} from '../../../src/domain/time';
import {createVault} from '../../../src/services/session/vault';
import {createNodeSqlDriver} from '../../../dev/standIns/node/sqlDriver';
import type {Phone} from '../../support/phone';
import {startWorkday} from '../../support/workday';

const METERS_PER_DEGREE = 111_195;

/** A place this far north of the depot. */
export const north = (meters: number) => ({
  lat: 43 + meters / METERS_PER_DEGREE,
  lng: -89.4,
});

export const LONG_ROAD: Path = [north(0), north(100_000)];

export const sharingOn = (phone: Phone) => phone.workspace.tracking.state.get();

/** A workday with sharing on, which the server knows. No fix has come yet. */
export async function startSharing(
  ...options: Parameters<typeof startWorkday>
) {
  const workday = await startWorkday(...options);
  await workday.phone.workspace.tracking.agree();
  await workday.phone.quiet();
  return {...workday, gps: workday.phone.device.ports.location};
}

/** Lets seconds go by, each long enough for the server to answer. */
export async function pass(phone: Phone, seconds: number) {
  await phone.quiet();
  for (let second = 0; second < seconds; second++) {
    await phone.clock.advance(SECOND);
    await phone.quiet();
  }
}

/** One fix a second, each 100 m further on, so that each is a ping. */
export async function sendPings(phone: Phone, count: number, from = 0) {
  for (let index = 0; index < count; index++) {
    phone.device.ports.location.sendFix(north(100 * (from + index)));
    await pass(phone, 1);
  }
}

/** How many pings each batch held that the phone has tried to send. */
export function batchSizes(phone: Phone) {
  return phone.requests
    .flatMap(request => (request.op === 'commit' ? request.writes : []))
    .filter(write => write.path.includes('/pingBatches/'))
    .map(write => (write.fields.pings as unknown[]).length);
}

/** Pings on the phone's disk, by a second connection: those waiting for a batch, and the queued batches. */
export async function storedPings(phone: Phone) {
  const vault = createVault({
    ...phone.device.ports,
    sql: createNodeSqlDriver(phone.folder),
  });
  const database = await vault.open((await vault.drivers())[0]);
  const [counts] = await database.all(
    `SELECT (SELECT COUNT(*) FROM pings) AS pings,
      (SELECT COUNT(*) FROM actions WHERE type = 'ping_batch') AS batches`,
  );
  await database.close();
  return counts;
}
