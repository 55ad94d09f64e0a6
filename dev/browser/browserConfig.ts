import type {LaunchOptions, PlaywrightTestConfig} from '@playwright/test';
import {spawnSync} from 'node:child_process';
import path from 'node:path';

export const PHONE_VIEWPORT = {width: 390, height: 844};

/** Selects `CHROMIUM_PATH`, then `chromium` on `PATH`, then Google Chrome. */
function selectBrowser(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    spawnSync('which', ['chromium'], {encoding: 'utf8'}).stdout?.trim();
  return executablePath ? {executablePath} : {channel: 'chrome'};
}

/** The Playwright settings that the browser tests and the screenshots share. */
export const browserConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'servePreview.ts'),
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIR ?? path.resolve('out/browser'),
  reporter: 'list',
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: selectBrowser(),
  },
};
