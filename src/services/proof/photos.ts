import {Mutex} from 'async-mutex';
import {LIMITS} from '../../domain/limits';
import type {PhotoOrigin} from '../../domain/media';
import {loadSetting} from '../database/setting';
import type {Ports} from '../ports';
import type {Core} from '../workspace/types';
import type {DraftStore} from './draftStore';
import {newMedia, type NewMedia} from './mediaRows';
import type {PhotoProblem, ProofService} from './types';

const THUMBNAIL = {longEdge: 320, quality: 60};

interface PhotoIntake extends Pick<
  ProofService,
  'addPhotos' | 'takeInterrupted'
> {
  /** Resolves once every photo already chosen is stored, or has failed. */
  settled(): Promise<void>;
}

/** A file that will not go now is swept at the next launch. */
async function removeAll({files}: Ports, uris: string[]): Promise<void> {
  await Promise.allSettled(uris.map(uri => files.remove(uri)));
}

async function compress(
  ports: Ports,
  uri: string,
): Promise<NewMedia | PhotoProblem> {
  const made: string[] = [];
  try {
    const photo = await ports.photos.resize(
      uri,
      LIMITS.photoLongEdge,
      LIMITS.photoQuality,
    );
    made.push(photo.uri);
    const thumbnail = await ports.photos.resize(
      photo.uri,
      THUMBNAIL.longEdge,
      THUMBNAIL.quality,
    );
    made.push(thumbnail.uri);
    const data = await ports.files.read(photo.uri);
    if (data.length >= LIMITS.mediaBytes) {
      return 'tooLarge';
    }
    return data.length > 0
      ? newMedia(data, await ports.files.read(thumbnail.uri))
      : 'unreadable';
  } catch {
    return 'unreadable';
  } finally {
    await removeAll(ports, made);
  }
}

/** Takes photos from the camera or the gallery into a draft. */
export async function loadPhotoIntake(
  {ports, database}: Core,
  drafts: DraftStore,
): Promise<PhotoIntake> {
  // Android may kill the app while the camera is open, so the next launch needs to know which form to bring back.
  const pickingFor = await loadSetting<string | null>(
    database,
    'pickingPhotosFor',
    null,
  );
  const setPickingFor = (stopId: string | null): Promise<void> =>
    database.transaction(tx => pickingFor.save(tx, stopId));
  // If this cannot be saved, the form merely opens once more.
  const endPicking = (): Promise<void> =>
    setPickingFor(null).catch(() => undefined);
  let interrupted = pickingFor.get();
  // One photo at a time keeps only one in memory.
  const importing = new Mutex();
  const roomIn = (stopId: string): number =>
    LIMITS.photos - (drafts.find(stopId)?.photos.length ?? 0);

  async function importAll(
    stopId: string,
    origin: PhotoOrigin,
    uris: string[],
  ): Promise<PhotoProblem | null> {
    let problem: PhotoProblem | null = null;
    try {
      for (const [index, uri] of uris.entries()) {
        drafts.setImporting(
          stopId,
          Math.min(uris.length - index, roomIn(stopId)),
        );
        const media =
          roomIn(stopId) > 0 ? await compress(ports, uri) : 'tooMany';
        if (typeof media === 'string') {
          problem = media;
        } else {
          await drafts.attach(stopId, media, draft => ({
            ...draft,
            photos: [...draft.photos, {...media.file, origin}],
          }));
        }
      }
      return problem;
    } finally {
      drafts.setImporting(stopId, 0);
      await removeAll(ports, uris);
    }
  }

  async function pick(
    origin: PhotoOrigin,
    limit: number,
  ): Promise<string[] | PhotoProblem> {
    try {
      const allowed =
        origin === 'gallery' || (await ports.permissions.request('camera'));
      return allowed ? await ports.photos.pick(origin, limit) : 'denied';
    } catch {
      return 'unavailable';
    } finally {
      endPicking();
    }
  }

  return {
    async addPhotos(stopId, origin) {
      if (roomIn(stopId) === 0) {
        return 'tooMany';
      }
      await drafts.revise(stopId, draft => draft);
      await setPickingFor(stopId);
      const picked = await pick(origin, Math.max(roomIn(stopId), 1));
      return typeof picked === 'string'
        ? picked
        : importing.runExclusive(() => importAll(stopId, origin, picked));
    },
    takeInterrupted() {
      const stopId = interrupted;
      if (stopId === null) {
        return null;
      }
      interrupted = null;
      endPicking();
      return drafts.find(stopId) ? stopId : null;
    },
    settled: () => importing.runExclusive(() => undefined),
  };
}
