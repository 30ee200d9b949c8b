import path from 'node:path';
import {chromium} from '@playwright/test';
import {ROOT, runCommand} from '../../dev/stack/lifetime';
import {ensureStack} from '../../dev/stack/stack';
import config from '../../playwright.config';
import {settle} from '../support/browser/looks';
import {served} from '../support/browser/serve';
import {createOffice} from '../support/office';
import {tour} from './tour';

/** A zone where it is now between ten and eleven in the morning. Its sign is the reverse of its offset's. */
function midMorningZone() {
  const behind = ((new Date().getUTCHours() + 2) % 24) - 12;
  return `Etc/GMT${behind < 0 ? '' : '+'}${behind}`;
}

runCommand(async defer => {
  await Promise.all([ensureStack(defer), served]);
  const {launchOptions, baseURL, locale} = config.use;
  const browser = await chromium.launch(launchOptions);
  defer(() => browser.close());
  const timeZone = midMorningZone();
  const page = await browser.newPage({
    baseURL,
    locale,
    timezoneId: timeZone,
    viewport: {width: 390, height: 780},
    deviceScaleFactor: 1.5,
  });

  for await (const name of tour(page, await createOffice({timeZone}))) {
    const file = `docs/images/${name}.png`;
    await settle(page);
    await page.screenshot({path: path.join(ROOT, file)});
    console.log(file);
  }
  return 0;
});
