import type {Route} from '../../src/domain/route';
import type {Stop} from '../../src/domain/stop';
import type {Workspace} from '../../src/services/workspace/types';
import type {Scene} from './commands/command';
import {readThread} from './commands/writing';

const textsOf = (rows: {id: string; text: string}[]) =>
  rows.map(({id, text}) => `${id}: ${text}`).sort();

/** After a sync, the phone shows exactly what the server holds for its driver. */
export async function checkAgreement(
  workspace: Workspace,
  {handset, model: {board, report}, world: {office}}: Scene,
) {
  const driver = handset.holder();
  const {routes, stops} = await board.read();
  const day = workspace.day.state.get();
  const agree = (what: string, shown: unknown, held: unknown) =>
    report.compare('disagreement', `${what} on ${handset.name}`, shown, held);
  const ifDue = (row: Route | Stop) =>
    row.driverId === driver.id && (row.open || row.date >= day.today)
      ? row
      : undefined;

  for (const route of routes) {
    const shown = day.routes.find(({id}) => id === route.id);
    agree('a route', shown, ifDue(route));
  }

  const notes = await office.held.notes(driver);
  for (const stop of stops) {
    agree('a stop', day.stops[stop.id], ifDue(stop));
    agree(
      'notes',
      textsOf(workspace.notes.byStop.get()[stop.id] ?? []),
      textsOf(
        notes.filter(note => note.stopId === ifDue(stop)?.id && !note.deleted),
      ),
    );
  }

  const messages = await office.held.messages(driver);
  for (const {id} of workspace.messages.state.get().threads) {
    agree(
      'a thread',
      textsOf(await readThread(workspace, id)),
      textsOf(messages.filter(({threadId}) => threadId === id)),
    );
  }
}
