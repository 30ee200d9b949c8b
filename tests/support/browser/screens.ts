import type {Locator, Page} from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', {name, exact: true});

export const tab = (page: Page, name: string) => page.getByRole('tab', {name});

/** Screens beneath the top one stay in the page, so this looks only where a driver can. */
export const shown = (page: Page, text: string | RegExp) =>
  page
    .getByText(text, {exact: true})
    .and(page.locator(':visible:not([aria-hidden=true] *)'));

/** A status chip's words, as opposed to the button that sets that status. */
export const chip = (page: Page, text: string | RegExp) =>
  shown(page, text).and(page.locator(':not([role=button] *)'));

/** The rows of a route whose stops came from `stopInput`. */
export const stopRows = (page: Page) => button(page, /Alder Lane/);

export async function backToTabs(page: Page) {
  while (!(await page.getByRole('tablist').isVisible())) {
    await button(page, 'Back').click();
  }
}
