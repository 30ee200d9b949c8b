import path from 'node:path';
import {chromium} from '@playwright/test';
import {ROOT, runCommand} from '../../dev/stack/lifetime';
import {ensureStack} from '../../dev/stack/stack';
import config from '../../playwright.config';
import {settle} from '../support/browser/looks';
import {served} from '../support/browser/serve';
import {TIME_ZONE} from '../support/morning';
import {createOffice} from '../support/office';
import {tour} from './tour';

runCommand(async defer => {
  await Promise.all([ensureStack(defer), served]);
  const {launchOptions, baseURL, locale} = config.use;
  const browser = await chromium.launch(launchOptions);
  defer(() => browser.close());
  const page = await browser.newPage({
    baseURL,
    locale,
    timezoneId: TIME_ZONE,
    viewport: {width: 390, height: 780},
    deviceScaleFactor: 1.5,
  });

  for await (const name of tour(page, await createOffice())) {
    const file = `docs/images/${name}.png`;
    await settle(page);
    await page.screenshot({path: path.join(ROOT, file)});
    console.log(file);
  }
  return 0;
});
