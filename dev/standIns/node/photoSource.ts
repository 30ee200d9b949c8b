import type {PhotoSource} from '../../../src/services/ports/media';
import type {MemoryFiles} from '../temporaryFiles';
import {LIMITS} from '../../../src/domain/limits';

interface ScriptedPhotos extends PhotoSource {
  /** Sets what the next `pick` returns. With nothing set, the driver backs out. */
  offer(photos: Uint8Array[] | 'denied'): void;
}

/**
 * Node has no image codec, so any bytes pass for a photo. At the app's full size they come through
 * unchanged, and a test can follow them to the server. A smaller size keeps a share of them, by area.
 */
export function createScriptedPhotos(files: MemoryFiles): ScriptedPhotos {
  const offers: (Uint8Array[] | 'denied')[] = [];
  return {
    offer(photos) {
      offers.push(photos);
    },
    async pick(_origin, limit) {
      const offer = offers.shift() ?? [];
      return offer === 'denied' ? offer : offer.slice(0, limit).map(files.add);
    },
    async resize(uri, longEdge) {
      const data = await files.read(uri);
      const share = (longEdge / LIMITS.photoLongEdge) ** 2;
      return {
        uri: files.add(data.subarray(0, Math.ceil(data.length * share))),
        width: longEdge,
        height: Math.round(longEdge * 0.75),
      };
    },
  };
}
