import type {PhotoOrigin} from '../../../src/domain/media';
import type {PhotoSource} from '../../../src/services/ports/media';
import type {Device} from '../device';

async function chooseFiles(
  origin: PhotoOrigin,
  limit: number,
): Promise<File[]> {
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, {
    type: 'file',
    accept: 'image/*',
    hidden: true,
    multiple: origin === 'gallery' && limit > 1,
  });
  await new Promise(closed => {
    input.onchange = input.oncancel = closed;
    input.click();
  });
  input.remove();
  return [...(input.files ?? [])].slice(0, limit);
}

/** A file chooser serves as both the camera and the gallery. */
export function createPhotoSource({
  settings,
  ports: {files},
}: Device): PhotoSource {
  const keep = async (blob: Blob): Promise<string> =>
    files.add(new Uint8Array(await blob.arrayBuffer()));

  return {
    async pick(origin, limit) {
      const {granted, galleryAllowed} = settings.get();
      const allowed = origin === 'camera' ? granted.camera : galleryAllowed;
      return allowed
        ? Promise.all((await chooseFiles(origin, limit)).map(keep))
        : 'denied';
    },
    async resize(uri, longEdge, quality) {
      const original = new Blob([(await files.read(uri)).slice()]);
      const image = await createImageBitmap(original, {
        imageOrientation: 'from-image',
      });
      const scale = Math.min(1, longEdge / Math.max(image.width, image.height));
      const width = Math.max(1, Math.round(image.width * scale));
      const height = Math.max(1, Math.round(image.height * scale));

      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext(
        '2d',
      ) as OffscreenCanvasRenderingContext2D;
      // JPEG would turn a transparent ground black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
      image.close();
      const jpeg = await canvas.convertToBlob({
        type: 'image/jpeg',
        quality: quality / 100,
      });
      return {uri: await keep(jpeg), width, height};
    },
  };
}
