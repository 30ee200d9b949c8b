import type {SqlConnection} from '../../../src/services/ports/storage';
import type {RouteOptions} from '../../support/office';
import type {Phone} from '../../support/phone';
import type {Request} from '../../support/phone/link';
import {startWorkday} from '../../support/workday';

/** The path of the chunk that a request writes, if it writes one. */
export const chunkIn = (request: Request) =>
  request.op === 'commit'
    ? request.writes.find(({path}) => path.includes('/chunks/'))?.path
    : undefined;

export const proofState = (phone: Phone) => phone.workspace.proof.state.get();

/** A workday whose test can count what the phone's database holds. */
export async function startInspectedDay(route: RouteOptions) {
  let connection: SqlConnection;
  const day = await startWorkday(route, {
    customize: ({sql}) => ({
      sql: {
        ...sql,
        open: async (...args) => (connection = await sql.open(...args)),
      },
    }),
  });
  const counts = ['drafts', 'completions', 'media'].map(
    table => `(SELECT count(*) FROM ${table}) AS ${table}`,
  );
  return {
    ...day,
    stored: async () => (await connection.execute(`SELECT ${counts}`, []))[0],
  };
}
