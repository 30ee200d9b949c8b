import type {Locator} from '@playwright/test';
import {expect, test} from '../support/browser';
import {choice} from '../support/browser/completeStop';
import {button} from '../support/browser/screens';

const MOST_TABS = 40;

test.use({contextOptions: {reducedMotion: 'reduce'}});

test('a stop can be worked from a keyboard, and with reduced motion a long order turns its pages at once', async ({
  page,
  phone,
  office,
  driver,
}) => {
  const focused = page.locator(':focus');

  async function press(key: string, control: Locator) {
    await control.waitFor();
    for (
      let tabs = 0;
      tabs < MOST_TABS && (await control.and(focused).count()) === 0;
      tabs++
    ) {
      await page.keyboard.press('Tab');
      expect(
        await page.locator('[aria-hidden=true] :focus').allTextContents(),
        'focus on a screen that is covered',
      ).toEqual([]);
    }
    await expect(control).toBeFocused();
    await page.keyboard.press(key);
  }

  const items = Array.from({length: 9}, (_, index) => ({
    name: `Part ${index + 1}`,
    quantity: 1,
  }));
  await office.addRoute(driver, {stops: [{items}]});
  await phone.signIn(driver);
  await press('Enter', button(page, 'Open stop'));
  await press('Space', button(page, 'Arrived'));

  await press('Enter', button(page, 'Cannot complete'));
  await press('Space', choice(page, 'Refused'));
  await expect(choice(page, 'Refused')).toBeChecked();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Cannot complete')).toBeFocused();

  await press('Enter', button(page, 'Complete'));
  const first = page.getByRole('checkbox', {name: 'Part 1'});
  await press('Space', first);
  await expect(first).toBeChecked();
  await press('Enter', button(page, 'Check all'));
  await press('Enter', button(page, /^Use /));
  await press('Enter', button(page, /^Get signature/));

  const signer = page.getByText('Margaret Ellison, patient');
  const top = async () => (await signer.boundingBox())?.y;
  await expect(signer).not.toBeInViewport();
  await press('Enter', button(page, 'Read on'));
  const landed = await top();
  await expect(button(page, 'Read on')).toBeHidden();
  await expect(signer).toBeInViewport();
  expect(await top()).toBe(landed);
});
