import {defineConfig} from '@playwright/test';
import {findChromium} from './test/e2e/support/findChromium';

export default defineConfig({
  globalSetup: './test/e2e/support/startServers.ts',
  // Video decoding and SQLite in WebAssembly need a core to themselves.
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 30_000},
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 60_000,
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  projects: [
    {name: 'e2e', testDir: 'test/e2e'},
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: {deviceScaleFactor: 1.5},
    },
  ],
});
