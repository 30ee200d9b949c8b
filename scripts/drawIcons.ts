import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {findChromium} from '../dev/stack/prerequisites';
import {THEMES} from '../src/constant/palette';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Porchlight/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
/** As the app's first screen draws it, so that the launch screen gives way unseen. */
const LAUNCH_MARK = 72;
const NAVY = `background: ${THEMES.light.colors.navy}`;

interface Picture {
  path: string;
  pixels: number;
  /** The mark's width as a share of the picture's. */
  share: number;
  /** CSS for what lies behind the mark. Transparent without it. */
  ground?: string;
}

const PICTURES: Picture[] = [
  {
    path: `${IOS}/AppIcon.appiconset/icon.png`,
    pixels: 1024,
    share: 0.58,
    ground: NAVY,
  },
  ...[2, 3].map(scale => ({
    path: `${IOS}/Mark.imageset/mark-${scale}x.png`,
    pixels: LAUNCH_MARK * scale,
    share: 1,
  })),
  ...Object.entries(DENSITIES).flatMap(([density, scale]) => [
    {
      path: `${ANDROID}/mipmap-${density}/ic_launcher.png`,
      pixels: 48 * scale,
      share: 0.58,
      ground: `${NAVY}; border-radius: 20%`,
    },
    // A launcher may crop this to a circle 66 of its 108 across.
    {
      path: `${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`,
      pixels: 108 * scale,
      share: 0.38,
    },
    {
      path: `${ANDROID}/drawable-${density}/ic_notification.png`,
      pixels: 24 * scale,
      share: 0.92,
    },
    {
      path: `${ANDROID}/drawable-${density}/mark.png`,
      pixels: LAUNCH_MARK * scale,
      share: 1,
    },
  ]),
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage();
  for (const {path, pixels, share, ground = ''} of PICTURES) {
    await page.setViewportSize({width: pixels, height: pixels});
    await page.setContent(`
      <style>
        body {margin: 0}
        div {height: 100vh; display: grid; place-items: center; ${ground}}
        svg {width: ${share * 100}vw}
      </style>
      <div>${mark}</div>`);
    // The App Store refuses an icon with an alpha channel.
    await page.screenshot({path, omitBackground: ground !== NAVY});
  }
  await browser.close();
  console.log(`Drew ${PICTURES.length} pictures.`);
}

drawIcons();
