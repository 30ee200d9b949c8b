import type {Page} from '@playwright/test';

export interface PhotoOptions {
  /** As the sensor stored it. */
  width?: number;
  height?: number;
  /** The EXIF tag: 1 is upright, and 6 is a phone held in portrait. */
  orientation?: number;
}

function exifSegment(orientation: number) {
  // APP1 and its length, "Exif", a big-endian TIFF header, and one directory entry.
  const head = 'ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001';
  return Buffer.from(
    `${head} 000${orientation}0000 00000000`.replaceAll(' ', ''),
    'hex',
  );
}

/** Runs in the page: a parcel at a door, with grain so that it compresses as a photograph does. */
function paint({width, height}: {width: number; height: number}) {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  const hue = Math.random() * 360;
  const shapes = [
    [`hsl(${hue} 20% 82%)`, 0, 0, 1, 1],
    ['#8d8577', 0, 0.82, 1, 0.18],
    ['#fafafa', 0.33, 0.08, 0.34, 0.74],
    [`hsl(${hue} 45% 32%)`, 0.35, 0.11, 0.3, 0.71],
    ['#e5c158', 0.61, 0.44, 0.015, 0.07],
    ['#c49a62', 0.52, 0.66, 0.24, 0.25],
    ['#e9d9b8', 0.625, 0.66, 0.03, 0.25],
  ] as const;
  for (const [colour, x, y, across, down] of shapes) {
    pen.fillStyle = colour;
    pen.fillRect(x * width, y * height, across * width, down * height);
  }
  const picture = pen.getImageData(0, 0, width, height);
  for (let green = 1; green < picture.data.length; green += 4) {
    picture.data[green] += Math.random() * 40 - 20;
  }
  pen.putImageData(picture, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
}

/** A JPEG as a camera would save it, ready for a file chooser. No two are alike. */
export async function makePhoto(
  page: Page,
  {width = 2400, height = 1800, orientation = 1}: PhotoOptions = {},
) {
  const jpeg = Buffer.from(
    await page.evaluate(paint, {width, height}),
    'base64',
  );
  return {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.concat([
      jpeg.subarray(0, 2),
      exifSegment(orientation),
      jpeg.subarray(2),
    ]),
  };
}

/** Decodes an image. `dark` and `light` are the shares of its pixels that are opaque and nearly black or white. */
export function inspectImage(page: Page, bytes: Buffer) {
  return page.evaluate(async base64 => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const {width, height} = image;
    const pen = new OffscreenCanvas(width, height).getContext(
      '2d',
    ) as OffscreenCanvasRenderingContext2D;
    pen.drawImage(image, 0, 0);
    const {data} = pen.getImageData(0, 0, width, height);
    let [dark, light] = [0, 0];
    for (let at = 0; at < data.length; at += 4) {
      const grey =
        data[at + 3] === 255
          ? (data[at] + data[at + 1] + data[at + 2]) / 3
          : NaN;
      dark += Number(grey < 32);
      light += Number(grey > 223);
    }
    return {
      width,
      height,
      dark: dark / (width * height),
      light: light / (width * height),
    };
  }, bytes.toString('base64'));
}
