import {expect, type Locator, type Page} from '@playwright/test';
import type {Driver} from '../../../src/domain/people';
import type {Office} from '../office';
import {createBrowserPhone} from './phone';
import {button} from './screens';

export const choice = (within: Page | Locator, name: string) =>
  within.getByRole('radio', {name, exact: true});

/** From Today: opens the next stop, arrives and opens its form. */
export async function openForm(page: Page) {
  for (const name of ['Open stop', 'Arrived', 'Complete']) {
    await button(page, name).click();
  }
}

/** Everything was delivered, and the patient signs. */
export async function fillPlainly(page: Page) {
  await button(page, 'Check all').click();
  await button(page, /^Use /).click();
}

/** From a filled-in form to the same form, signed. */
export async function getSignature(page: Page) {
  await button(page, /^Get signature/).click();
  await createBrowserPhone(page).sign();
  await button(page, 'Done').click();
  await expect(signaturePicture(page)).toBeVisible();
}

export const signaturePicture = (page: Page) =>
  page.getByRole('img', {name: /^Signature of/});

/** From the detail of an arrived delivery or fitting to Route detail. */
export async function completeStop(page: Page, {photos = 0} = {}) {
  await button(page, 'Complete').click();
  await fillPlainly(page);
  await getSignature(page);
  if (photos > 0) {
    await createBrowserPhone(page).addPhotos(
      button(page, 'Gallery'),
      Array(photos).fill({}),
    );
    await expect(button(page, `Photo ${photos}`)).toBeVisible();
  }
  await submit(page);
}

export async function submit(page: Page) {
  await button(page, 'Submit').click();
  await expect(page.getByText('Complete stop')).toHaveCount(0);
}

/** Waits until the server holds exactly one completion from this driver. */
export async function receivedProof(office: Office, driver: Driver) {
  await expect.poll(() => office.held.completions(driver)).toHaveLength(1);
  return (await office.held.completions(driver))[0];
}
