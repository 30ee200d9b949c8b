import fc from 'fast-check';
import type {Draft} from '../../../src/domain/draft/types';
import {paths} from '../../../src/domain/paths';
import {isClosed, type Stop} from '../../../src/domain/stop';
import type {Workspace} from '../../../src/services/workspace/types';
import {mediaBytes, signStop} from '../../support/completeStop';
import type {Move} from '../model/progress';
import {choice, inApp, pick, type Scene} from './command';

/** The larger travels in three chunks. */
const photoSize = fc.constantFrom(900, 900, 900, 200_000);

const moveOf = ({id, epoch}: Stop, status: Move['status']): Move => ({
  path: paths.stop(id),
  epoch,
  status,
});

function tap(
  {handset, model}: Scene,
  moves: Move[],
  save: () => Promise<void>,
) {
  return model.progress.tap(handset.seat(), moves, () => handset.attempt(save));
}

function advance(
  {day}: Workspace,
  scene: Scene,
  stop: Stop,
  status: 'en_route' | 'arrived',
) {
  const starts = day.state
    .get()
    .routes.filter(
      route => route.id === stop.routeId && route.status === 'assigned',
    )
    .map(({id, epoch}): Move => ({
      path: paths.route(id),
      epoch,
      status: 'in_progress',
    }));
  return tap(scene, [...starts, moveOf(stop, status)], () =>
    day.advance(stop.id, status),
  );
}

/** A form that a fault interrupted is begun again. */
async function sign(
  {proof}: Workspace,
  {handset, model}: Scene,
  stop: Stop,
  sizes: number[],
) {
  const signature = mediaBytes();
  const photos = sizes.slice(stop.photoRequired ? 0 : 1).map(mediaBytes);
  await handset.attempt(async () => {
    await proof.discard(stop.id);
    // The gallery may still hold what was offered to that form.
    await handset.phone.photos.pick('gallery', 0);
    const draft = await signStop(handset.phone, stop, {signature, photos});
    model.proofs.signed.set(draft.id, {draft, files: [signature, ...photos]});
  });
}

export function signedDrafts({proof}: Workspace, {model}: Scene) {
  return Object.values(proof.state.get().drafts)
    .map(({draft}) => draft)
    .filter(({id}) => model.proofs.signed.has(id));
}

export function submit({proof}: Workspace, scene: Scene, {visit}: Draft) {
  return tap(scene, [moveOf(visit.stop, 'completed')], () =>
    proof.submit(visit.stop.id),
  );
}

/** Takes the next few steps at one of the stops that the phone shows as unfinished. */
export const work = inApp(
  'work',
  {
    stop: choice,
    taps: fc.integer({min: 1, max: 4}),
    fails: fc.constantFrom(false, false, false, true),
    photos: fc.array(photoSize, {minLength: 1, maxLength: 2}),
  },
  async (args, workspace, scene) => {
    const {day} = workspace;
    const shown = (id: string) => day.state.get().stops[id];
    const unfinished = day.state
      .get()
      .routes.flatMap(route => route.stopIds)
      .filter(id => !isClosed(shown(id)));

    for (let taps = 0; taps < args.taps && scene.handset.isOpen(); taps++) {
      const stop = shown(pick(unfinished, args.stop));
      if (!stop || isClosed(stop)) {
        return;
      }
      const signed = signedDrafts(workspace, scene).find(
        ({visit}) => visit.stop.id === stop.id,
      );
      if (stop.status !== 'arrived') {
        const next = stop.status === 'pending' ? 'en_route' : 'arrived';
        await advance(workspace, scene, stop, next);
      } else if (signed) {
        await submit(workspace, scene, signed);
      } else if (args.fails) {
        await tap(scene, [moveOf(stop, 'failed')], () =>
          day.fail(stop.id, 'not_home', ''),
        );
      } else {
        await sign(workspace, scene, stop, args.photos);
      }
    }
  },
);

/** Its stop may have been cancelled, finished on the other phone or taken away by now. */
export const submitSigned = inApp(
  'submit',
  {draft: choice},
  (args, workspace, scene) => {
    const draft = pick(signedDrafts(workspace, scene), args.draft);
    return draft && submit(workspace, scene, draft);
  },
);
