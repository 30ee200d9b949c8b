import path from 'node:path';
import {expect, type Page} from '@playwright/test';
import {accessProblems} from './access';

const LOOKS = [
  {width: 320, height: 568, colorScheme: 'light'},
  {width: 390, height: 844, colorScheme: 'light'},
  {width: 430, height: 932, colorScheme: 'dark'},
] as const;

/** Waits until transitions end. A screen that never rests, as under a pulsing skeleton, is taken as it is. */
export function settle(page: Page) {
  return page.evaluate(async () => {
    let stillFrames = 0;
    const observer = new MutationObserver(() => (stillFrames = 0));
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    for (
      let frames = 0;
      stillFrames < 8 && frames < 120;
      frames++, stillFrames++
    ) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
    const ending = document
      .getAnimations()
      .filter(({effect}) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({finished}) => finished));
  });
}

/** Saves the screen on a small, a middling and a large dark phone, when `SCREENSHOTS` names a folder. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS;
  const viewport = page.viewportSize();
  if (!folder || !viewport) {
    return;
  }
  const wasDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const show = async ({
    colorScheme,
    ...size
  }: typeof viewport & {colorScheme: 'light' | 'dark'}) => {
    await page.setViewportSize(size);
    await page.emulateMedia({colorScheme});
    await settle(page);
  };
  for (const look of LOOKS) {
    await show(look);
    await page.screenshot({
      path: path.join(folder, `${name}.${look.width}.png`),
    });
  }
  await show({...viewport, colorScheme: wasDark ? 'dark' : 'light'});
}

/** Fails the test, without ending it, if the screen is not accessible. Also takes its screenshots. */
export async function checkScreen(page: Page, name: string) {
  await settle(page);
  expect
    .soft(await accessProblems(page), `access problems on ${name}`)
    .toEqual([]);
  await screenshot(page, name);
}
