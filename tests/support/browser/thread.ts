import type {Page} from '@playwright/test';
import {button as buttonIn, tab} from './screens';

/** Opens a thread from the Messages tab, and names the parts of its screen. */
export async function openThread(page: Page, title = 'Dispatch') {
  await tab(page, 'Messages').click();
  const button = (name: string | RegExp) => buttonIn(page, name);
  await button(new RegExp(`^${title},`)).click();
  const field = page.getByRole('textbox', {name: 'Message'});
  return {
    button,
    field,
    bubble: (text: string) =>
      page
        .getByRole('listitem')
        .filter({has: page.getByText(text, {exact: true})}),
    edit: (text: string) => button(`Edit message: ${text}`).click(),
    async send(text: string) {
      await field.fill(text);
      await button('Send').click();
      await button('On my way').waitFor();
    },
  };
}
