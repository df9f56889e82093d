// Makes the README's picture from the demo: `npm run screenshots`.
import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import {chromium, type Page} from '@playwright/test';
import sharp from 'sharp';
import build from '../e2e/support/build';
import {launchOptions, PHONE} from '../e2e/support/chromium';
import {startServer} from '../e2e/support/server';
import {createGuide} from '../e2e/tour/guide';
import {raceMinutes, signInAsAna} from '../e2e/tour/route';

const PICTURE = 'docs/images/screens.png';
const {width, height} = PHONE.viewport;
const BEZEL = 8;
const GAP = 20;
/** The chart says nothing when its last tile is drawn. */
const DRAWING_MS = 4000;

const takeShots = async (page: Page) => {
  const shots: Record<string, Buffer> = {};
  const guide = await createGuide(page, {
    night: false,
    visit: async ({screen}) => {
      await page.waitForTimeout(DRAWING_MS);
      shots[screen] = await page.screenshot();
    },
  });
  const {gps, find, tab, tap, stop, back} = guide;
  await page.goto('/app/');
  await tap('I understand');
  await signInAsAna(guide);

  await page.getByRole('button', {name: 'Two laps off Cascais'}).click();
  await page.getByRole('button', {name: 'sailed here too'}).waitFor();
  await page
    .getByRole('slider', {name: 'Time'})
    .click({position: {x: 190, y: 24}});
  await stop('SailDetail');
  shots.verdict = shots.SailDetail;
  await page
    .getByRole('heading', {name: 'Start', exact: true})
    .evaluate(heading => {
      // Clear of the chips, which stay at the top.
      heading.style.scrollMarginTop = '64px';
      heading.scrollIntoView();
    });
  await stop('SailDetail');
  await back();

  await tab('Feed');
  await stop('Feed');

  await tab('Sail');
  await tap('Record');
  await gps.play(raceMinutes(0, 18));
  await stop('Record');

  await tab('Profile');
  await tap('Settings');
  await find('radio', 'On').click();
  await tab('Chart');
  await gps.play(raceMinutes(18, 19));
  await stop('Chart');

  return [
    shots.Record,
    shots.verdict,
    shots.SailDetail,
    shots.Feed,
    shots.Chart,
  ];
};

/** Side by side, each in a phone's black edge, which also shows on a dark page. */
const inARow = (shots: Buffer[]) => {
  const step = width + 2 * BEZEL + GAP;
  const phones = shots.map(
    (_, i) =>
      `<rect x="${i * step + 1}" y="1" width="${width + 2 * BEZEL - 2}" height="${height + 2 * BEZEL - 2}" rx="22" stroke="#505C69" stroke-width="2"/>`,
  );
  return sharp(
    Buffer.from(
      `<svg width="${shots.length * step - GAP}" height="${height + 2 * BEZEL}">${phones.join('')}</svg>`,
    ),
  ).composite(
    shots.map((input, i) => ({input, left: i * step + BEZEL, top: BEZEL})),
  );
};

build();
const demo = await startServer(['--demo']);
const browser = await chromium.launch(launchOptions());
try {
  const page = await browser.newPage({...PHONE, baseURL: demo.url});
  mkdirSync(dirname(PICTURE), {recursive: true});
  const {size} = await inARow(await takeShots(page))
    .png({palette: true, effort: 10})
    .toFile(PICTURE);
  console.log(`${PICTURE}: ${Math.round(size / 1000)} kB`);
} finally {
  await browser.close();
  await demo.stop();
}
