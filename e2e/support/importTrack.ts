import type {Page} from '@playwright/test';
import {writeGpx} from '@sailtrack/core/formats';
import type {Track} from '@sailtrack/core/track';
import {button, topBar} from './app';

export const importFile = async (
  page: Page,
  name: string,
  buffer: Buffer,
): Promise<void> => {
  const chooser = page.waitForEvent('filechooser');
  await button(topBar(page), 'Import a track').click();
  await (
    await chooser
  ).setFiles({name, mimeType: 'application/octet-stream', buffer});
};

/** From the Sail tab to the imported sail's own screen. */
export const importTrack = async (
  page: Page,
  track: Track,
  title: string,
): Promise<void> => {
  await importFile(page, 'track.gpx', Buffer.from(writeGpx({title, track})));
  await page.getByRole('slider').waitFor();
};
