import {execSync} from 'node:child_process';
import type {LaunchOptions} from '@playwright/test';

/** The system's Chromium, or the browser that CHROMIUM_PATH names. */
export const launchOptions = (): LaunchOptions => ({
  executablePath:
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium', {encoding: 'utf8'}).trim(),
});

export const PHONE = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
  timezoneId: 'Europe/Lisbon',
};
