import type {Page} from '@playwright/test';
import {expect, test} from '../support/browser';
import {button, tab} from '../support/browser/screens';

/** Every file in the browser's private file system, joined. */
function storedFiles(page: Page) {
  return page.evaluate(async () => {
    const pending: FileSystemHandle[] = [
      await navigator.storage.getDirectory(),
    ];
    let content = '';
    for (const handle of pending) {
      if (handle instanceof FileSystemDirectoryHandle) {
        pending.push(...(await Array.fromAsync(handle.values())));
      } else if (handle instanceof FileSystemFileHandle) {
        content += await (await handle.getFile()).text();
      }
    }
    return content;
  });
}

test('the browser keeps its database encrypted, and opens it in one tab at a time', async ({
  page,
  context,
  phone,
  office,
  driver,
}) => {
  await office.addRoute(driver);
  await phone.signIn(driver);
  await expect(page.getByText('Margaret Ellison')).toBeVisible();
  await phone.change({network: 'offline'});

  const stored = await storedFiles(page);
  expect(stored.length).toBeGreaterThan(50_000);
  expect(
    stored.match(/Margaret|Alder Lane|SQLite format|CREATE TABLE/)?.[0],
  ).toBeUndefined();

  const second = await context.newPage();
  await second.goto('/app/');
  await expect(second.getByRole('alert')).toContainText('open in another tab');
  await page.close();
  await expect(second.getByText('Margaret Ellison')).toBeVisible();
});

test("the app follows the browser's own offline state", async ({
  page,
  context,
  phone,
  office,
  driver,
}) => {
  const {stops} = await office.addRoute(driver);
  await phone.signIn(driver);
  await button(page, 'Open stop').click();

  await context.setOffline(true);
  await button(page, 'Arrived').click();
  await button(page, 'Back').click();
  await expect(page.getByText(/offline/i).first()).toBeVisible();
  await tab(page, 'Account').click();
  await expect(page.getByText(/^[1-9] waiting to sync/)).toBeVisible();
  expect(await office.held.stop(stops[0])).toMatchObject({status: 'pending'});

  await context.setOffline(false);
  await expect(page.getByText('0 waiting to sync')).toBeVisible();
  expect(await office.held.stop(stops[0])).toMatchObject({status: 'arrived'});
});
