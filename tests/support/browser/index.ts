import {test as base, expect} from '@playwright/test';
import type {Driver} from '../../../src/domain/people';
import {TIME_ZONE} from '../morning';
import {createOffice, type Office} from '../office';
import {createBrowserPhone, type BrowserPhone} from './phone';

/** A status bar with a notch, and a home bar. */
const INSETS = {top: 47, bottom: 34};

export const test = base.extend<{
  office: Office;
  driver: Driver;
  phone: BrowserPhone;
}>({
  timezoneId: TIME_ZONE,
  office: async ({timezoneId}, provide) =>
    provide(await createOffice({timeZone: timezoneId})),
  driver: async ({office}, provide) => provide(await office.addDriver()),
  phone: ({page}, provide) => provide(createBrowserPhone(page)),
  async page({page, context}, provide) {
    const errors: string[] = [];
    context.on('weberror', thrown =>
      errors.push(thrown.error().stack || thrown.error().message),
    );
    const chromium = await context.newCDPSession(page);
    await chromium.send('Emulation.setSafeAreaInsetsOverride', {
      insets: INSETS,
    });
    await provide(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

export {expect};
