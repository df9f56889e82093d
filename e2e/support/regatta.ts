import type {Locator} from '@playwright/test';
import {writeGpx} from '@sailtrack/core/formats';
import {type Regatta, simulateRegatta} from '@sailtrack/core/simulator';

/** One boat's track of a race that all boats from here share. */
export const racedTrack = (sailor: number, options?: Regatta) =>
  simulateRegatta({
    boat: 'dinghy',
    seed: 3,
    fixIntervalS: 2,
    sailor,
    ...options,
  }).track;

export const trackFile = (
  name: string,
  ...boat: Parameters<typeof racedTrack>
) => ({
  name: `${name}.gpx`,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(writeGpx({title: 'Race', track: racedTrack(...boat)})),
});

/** Taps a button that opens the file picker, and picks these. */
export const pickFiles = async (
  button: Locator,
  files: ReturnType<typeof trackFile>[],
) => {
  const chooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await chooser).setFiles(files);
};
