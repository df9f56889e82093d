import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {startServer} from './support/server';
import {expect, test as base} from './support/test';
import {takeTour} from './tour/route';
import {screenfuls} from './tour/screenfuls';

/** A browser talks only to the server that it came from. */
const PHONE_ONLY = ['ServerAddress'];
const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Out of 255. */
const NOTICEABLE = 8;

const test = base.extend({
  baseURL: async ({}, provide) => {
    const demo = await startServer(['--demo']);
    await provide(demo.url);
    await demo.stop();
  },
});
test.describe.configure({timeout: 600_000});

/** Read as text, since importing the list would import React Native. */
const listedScreens = () => {
  const source = readFileSync(
    join(import.meta.dirname, '../app/shell/screens.ts'),
    'utf8',
  );
  return source.match(/(?<=^ {2})\w+(?=: \{\s*view:)/gm)!;
};

/** Axe judges the contrast only of what is scrolled into view. */
const accessFaults = async (page: Page) => {
  // Sending axe to the page takes longer than running it, so it is sent once.
  const axeSource = (await page.evaluate(() => 'axe' in window))
    ? ';'
    : undefined;
  const {violations} = await new AxeBuilder({page, axeSource})
    .options({resultTypes: ['violations']})
    .withTags(WCAG)
    .exclude('.covered')
    // There are no frames, for which the other mode opens a page of its own each time.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${failureSummary}\n${html}`),
  );
};

const greenOrBlue = async (png: Buffer) => {
  const {channels} = await sharp(png).stats();
  return Math.max(channels[1].max, channels[2].max);
};

test('every screen is on the tour, and meets WCAG AA by day', async ({
  page,
}) => {
  const seen = new Set(PHONE_ONLY);
  await takeTour(page, {
    night: false,
    visit: async ({screen, name}) => {
      seen.add(screen);
      const faults = await screenfuls(page, () => accessFaults(page));
      expect.soft(faults.flat(), name).toEqual([]);
    },
  });
  expect([...seen].sort()).toEqual(listedScreens().sort());
});

test('at night every screen meets WCAG AA, and has no green or blue', async ({
  page,
}) => {
  await takeTour(page, {
    night: true,
    visit: async ({screen, name}) => {
      const levels = await screenfuls(page, async () => {
        expect.soft(await accessFaults(page), name).toEqual([]);
        return greenOrBlue(await page.screenshot());
      });
      // Only a photo that the sailor has uncovered keeps its colours.
      expect
        .soft(Math.max(...levels) > NOTICEABLE, `${name}: ${levels}`)
        .toBe(screen === 'PhotoViewer');
    },
  });
});
