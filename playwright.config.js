const { availableParallelism } = require('node:os');
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./scripts/findChromium');

const port = Number(process.env.PREVIEW_PORT ?? 8090);
// More browsers would only wait for the longest test.
const workerCount = Math.min(availableParallelism(), 4);

const origin = `http://localhost:${port}`;
// A quote draws its pictures in the background, which would take every core in software GL.
const LOW_PICTURE_QUALITY = { name: 'fakes.graphics', value: JSON.stringify({ mode: 'low' }) };

const LONG_SPECS = /\b(apartment|mainJob|present|wholeJobs)\.spec\.js$/;

const DISABLED_CHROMIUM_FEATURES = [
  // Chromium would load two hidden address bar pages for each test, at over a second of CPU time.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, so it repeats the entries that stop background requests
  // and those that keep navigation and input deterministic.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

module.exports = defineConfig({
  testDir: 'test/e2e',
  timeout: 300000,
  expect: { timeout: 30000 },
  workers: workerCount,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: origin,
    storageState: { cookies: [], origins: [{ origin, localStorage: [LOW_PICTURE_QUALITY] }] },
    viewport: { width: 360, height: 740 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        `--disable-features=${DISABLED_CHROMIUM_FEATURES}`,
        // Each page would optimise SQLite's WebAssembly again, which takes longer than it saves.
        '--js-flags=--no-wasm-tier-up --no-wasm-dynamic-tiering',
      ],
    },
  },
  // The long tests start first, so that no core waits for one at the end.
  projects: [
    { name: 'long', testMatch: LONG_SPECS },
    // These open no quote, and restoring a storage state costs each test another page.
    { name: 'short', testIgnore: LONG_SPECS, use: { storageState: { cookies: [], origins: [] } } },
  ],
  webServer: {
    command: `npm run export -- --max-workers ${workerCount} && npm run serve -- --port ${port}`,
    cwd: 'dev',
    port,
    timeout: 900000,
  },
});
