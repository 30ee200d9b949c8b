import {defineConfig} from '@playwright/test';
import {addresses, webPorts} from './dev/stack/addresses';
import {findChromium} from './dev/stack/prerequisites';

// The time limits guard against hangs, and leave room for a busy machine.
export default defineConfig({
  testDir: 'tests/acceptance',
  outputDir: `test-results/${webPorts.acceptance}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 240_000,
  expect: {timeout: 30_000},
  use: {
    baseURL: addresses.acceptance,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: 'node --import tsx tests/support/browser/serve.ts',
    url: `${addresses.acceptance}/app/`,
    timeout: 300_000,
  },
});
