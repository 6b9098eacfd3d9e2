import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const PORT = 8082;
const SMALL = { width: 375, height: 667 };
const LARGE = { width: 430, height: 932 };

/** Each variant checks every screen state and saves it under `screenshots/<name>/`. */
const VARIANTS = [
  { name: 'small-light-en', viewport: SMALL, colorScheme: 'light', locale: 'en-GB' },
  { name: 'small-dark-zh', viewport: SMALL, colorScheme: 'dark', locale: 'zh-CN' },
  { name: 'large-dark-en', viewport: LARGE, colorScheme: 'dark', locale: 'en-GB' },
  { name: 'large-light-zh', viewport: LARGE, colorScheme: 'light', locale: 'zh-CN' },
  { name: 'large-light-en', viewport: LARGE, colorScheme: 'light', locale: 'en-GB' },
  { name: 'small-big-text', viewport: SMALL, colorScheme: 'light', locale: 'en-GB' },
] as const;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run export:dev && http-server dev/dist -a 127.0.0.1 -p ${PORT} --silent`,
    port: PORT,
    timeout: 600_000,
  },
  projects: [
    { name: 'gestures', testIgnore: 'states.test.ts', use: { viewport: LARGE, locale: 'en-GB' } },
    ...VARIANTS.map(({ name, ...use }) => ({
      name: `states-${name}`,
      testMatch: 'states.test.ts',
      // Reduced motion skips the swipe hint, and shows that sheets still open under it.
      use: { ...use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' as const } },
      metadata: { outputName: name, fontScale: name === 'small-big-text' ? 1.35 : 1 },
    })),
  ],
});
