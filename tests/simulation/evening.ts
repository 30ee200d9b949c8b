import {checkAgreement} from './agreement';
import type {Scene} from './commands/command';
import {signedDrafts, submit} from './commands/visits';
import type {Model} from './model/model';
import {seatOf} from './model/seat';
import {nameIn} from './model/texts';
import type {World} from './world/world';

/** The driver submits what is signed. The queue must then empty with no further help. */
async function drain(scene: Scene) {
  const {handset, model, world} = scene;
  const workspace = await handset.open();
  const {status} = workspace.sync;
  for (const draft of signedDrafts(workspace, scene)) {
    await submit(workspace, scene, draft);
  }
  // The rest were interrupted.
  for (const stopId of Object.keys(workspace.proof.state.get().drafts)) {
    await workspace.proof.discard(stopId);
  }
  if (!(await world.runUntil(() => status.get().pending === 0))) {
    model.report.violate('stuck', [handset.seat(), status.get()]);
  }
  model.glance();
}

async function sync({handset, model, world}: Scene) {
  const workspace = await handset.open();
  let done = false;
  workspace.sync.syncNow().then(() => (done = true));
  if (!(await world.runUntil(() => done))) {
    model.report.violate('stuck', `Sync now on ${handset.seat()}`);
  }
  return workspace;
}

async function checkServer(model: Model, {drivers, office: {held}}: World) {
  for (const driver of drivers) {
    await model.proofs.check(driver);
    model.sharing.check(await held.pings(driver));
    model.notes.check(
      driver.id,
      (await held.notes(driver)).map(({id, text}) => ({name: id, text})),
    );
    model.messages.check(
      driver.id,
      (await held.messages(driver))
        .filter(({senderRole}) => senderRole === 'driver')
        .map(({text}) => ({name: nameIn(text), text})),
    );
  }
}

/** The faults end, each driver returns to each phone that they used, and the books are checked. */
export async function endDay(model: Model, world: World) {
  const scenes = world.handsets.map(handset => ({handset, model, world}));
  for (const {radio, diskTraps} of world.handsets) {
    radio.traps.length = diskTraps.length = 0;
  }
  world.recover();

  for (const scene of scenes) {
    const {handset} = scene;
    if (handset.isExpired()) {
      await sync(scene);
    }
    await drain(scene);
    const other = world.drivers.find(driver => driver !== handset.holder());
    if (model.seats.has(seatOf(handset.name, other.id))) {
      await checkAgreement(await sync(scene), scene);
      if (!(await handset.handTo(other))) {
        model.report.violate('stuck', `${handset.seat()} cannot sign out`);
      }
      await drain(scene);
    }
  }

  await world.traffic.release();
  for (const scene of scenes) {
    await checkAgreement(await sync(scene), scene);
  }
  await checkServer(model, world);
}
