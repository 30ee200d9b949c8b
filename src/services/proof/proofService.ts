import {Mutex} from 'async-mutex';
import {toByteArray} from 'base64-js';
import {signedRecordSchema} from '../../domain/completion';
import {
  editDraft,
  newDraft,
  sealDraft,
  visitTo,
} from '../../domain/draft/draft';
import {findSigningProblems} from '../../domain/draft/problems';
import {
  addSignature,
  clearSignature,
  eraseSignature,
  isBlank,
  lastSignature,
  restoreSignature,
  termsOf,
} from '../../domain/draft/signing';
import {mediaRefSchema} from '../../domain/media';
import {dateInZone} from '../../domain/time';
import {newId} from '../../lib/newId';
import {createSignal} from '../../lib/signal';
import type {DayService} from '../day/types';
import type {Core} from '../workspace/types';
import {loadDraftStore} from './draftStore';
import {newMedia} from './mediaRows';
import {loadPhotoIntake} from './photos';
import {followStops} from './retention';
import {loadSubmissions} from './submissions';
import type {
  Ink,
  OpenDraft,
  ProofService,
  ProofState,
  SignedDraft,
} from './types';
import {createViewing} from './viewing';

function listSigned(drafts: Record<string, OpenDraft>): SignedDraft[] {
  return Object.entries(drafts).flatMap(([stopId, {draft}]) => {
    const record = lastSignature(draft)?.record;
    return record
      ? [
          {
            stopId,
            recipientName: record.recipientName,
            signedAt: record.signedAt,
          },
        ]
      : [];
  });
}

export async function createProofService(
  core: Core,
  day: DayService,
  position: () => {lat: number; lng: number} | null,
): Promise<ProofService> {
  const {database, identity, profile} = core;
  const {clock} = core.ports;
  const drafts = await loadDraftStore(database);
  const submissions = await loadSubmissions(core);
  const photos = await loadPhotoIntake(core, drafts);
  followStops(core, day, drafts, submissions);

  const snapshot = (): ProofState => ({
    drafts: drafts.byStop.get(),
    signedDrafts: listSigned(drafts.byStop.get()),
    progress: submissions.progress.get(),
  });
  const state = createSignal(snapshot());
  [drafts.byStop, submissions.progress].forEach(signal =>
    core.onClose(signal.subscribe(() => state.set(snapshot()))),
  );

  // Clear must take effect after the stroke before it, which may still be on its way to disk.
  const pad = new Mutex();

  async function sign(stopId: string, ink: Ink): Promise<boolean> {
    const draft = drafts.find(stopId);
    if (!draft || findSigningProblems(draft).length > 0) {
      throw new Error('The completion form is not ready to be signed');
    }
    if (isBlank(ink.strokes)) {
      return false;
    }
    const [signedAt, timeZone] = [clock.now(), clock.timeZone()];
    const record = signedRecordSchema.parse({
      ...termsOf(draft),
      signedAt,
      timeZone,
      localDate: dateInZone(signedAt, timeZone),
    });
    const media = newMedia(toByteArray(ink.pngBase64), null);
    const file = mediaRefSchema.parse(media.file);
    await pad.runExclusive(() =>
      drafts.attach(stopId, media, latest =>
        addSignature(latest, {
          visit: draft.visit,
          form: draft.form,
          signature: {file, record},
        }),
      ),
    );
    return true;
  }

  async function submit(stopId: string): Promise<void> {
    await photos.settled();
    await database.transaction(async tx => {
      const draft = drafts.find(stopId);
      if (draft) {
        const capturedAt = clock.now();
        const {lat, lng} = position() ?? {lat: null, lng: null};
        await submissions.add(
          tx,
          sealDraft(draft, {...identity, capturedAt, lat, lng}),
        );
        await day.complete(tx, draft.visit.stop, draft.id, capturedAt);
        await drafts.release(tx, draft);
      }
    });
  }

  return {
    state,
    sign,
    submit,
    begin(stopId, language) {
      const stop = day.state.get().stops[stopId];
      if (stop?.status === 'arrived' && !drafts.find(stopId)) {
        drafts.hold(newDraft(newId(), visitTo(stop, profile.get()), language));
      }
    },
    edit: (stopId, change) =>
      drafts.revise(stopId, draft => editDraft(draft, change)),
    eraseSignature: stopId =>
      pad.runExclusive(() => drafts.revise(stopId, eraseSignature)),
    clearSignature: stopId => drafts.revise(stopId, clearSignature),
    restoreSignature: stopId => drafts.revise(stopId, restoreSignature),
    addPhotos: photos.addPhotos,
    takeInterrupted: photos.takeInterrupted,
    removePhoto: (stopId, photoId) =>
      drafts.revise(stopId, draft => ({
        ...draft,
        photos: draft.photos.filter(({id}) => id !== photoId),
      })),
    discard: stopId =>
      database.transaction(tx =>
        drafts.discard(tx, draft => draft.visit.stop.id === stopId),
      ),
    ...createViewing(core),
  };
}
