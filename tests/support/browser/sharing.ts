import {expect, type Page} from '@playwright/test';
import {button, tab} from './screens';

export const sharingSwitch = (page: Page) =>
  page.getByRole('switch', {name: 'Location sharing'});

/** From any tab to Account, agreeing to share on the way. */
export async function shareLocation(page: Page) {
  await tab(page, 'Account').click();
  await sharingSwitch(page).click();
  await button(page, 'Agree').click();
  await expect(sharingSwitch(page)).toBeChecked();
}
