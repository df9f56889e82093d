import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {MAX_SAIL_POINTS} from '../../limits';
import {DAY_MS, HOUR_MS} from '../../time';
import {readTrackFile, trackFingerprint} from '..';
import {Log} from '../log';
import {chunksOf, DEVICE_FILES, gpxFile} from './files';
import {
  bytesOf,
  expectSamePlaces,
  fixes,
  read,
  readFixes,
  refusalOf,
  segmentLengths,
  shifted,
  track,
} from './support';

describe.each(Object.entries(DEVICE_FILES))('%s', (_, write) => {
  test('gives the sail, with its speeds', async () => {
    const found = await readFixes(write(fixes));
    expectSamePlaces(found);
    expect(found.map(fix => fix.sogKn)).toEqual(
      fixes.map(fix => expect.closeTo(fix.sogKn!, 2)),
    );
  });

  test('gives the same wherever the chunks are cut', async () => {
    const file = write([
      ...fixes,
      ...shifted(fixes, HOUR_MS),
      ...shifted(fixes, 2 * HOUR_MS),
      ...shifted(fixes, 3 * HOUR_MS),
    ]);
    const whole = await read(file, 1e9);
    for (const chunkBytes of [7, 61, 4099]) {
      expect(await read(file, chunkBytes)).toEqual(whole);
    }
  });

  test('reads any part of the world', async () => {
    const degrees = max =>
      fc.integer({min: -max * 100, max: max * 100}).map(n => n / 100);
    await fc.assert(
      fc.asyncProperty(degrees(85), degrees(179), async (lat, lon) => {
        const moved = fixes
          .slice(0, 5)
          .map((fix, i) => ({...fix, lat: lat + (i + 1) * 1e-5, lon}));
        expectSamePlaces(await readFixes(write(moved)), moved);
      }),
      {seed: 1, numRuns: 30},
    );
  });
});

describe('outings', () => {
  test.each([
    ['the next day', DAY_MS, 2],
    ['after a long lunch', 6 * HOUR_MS, 1],
    ['late that night', 10 * HOUR_MS, 2],
  ])('sailing again %s', async (_, laterMs, count) => {
    expect(
      await read(gpxFile([...fixes, ...shifted(fixes, laterMs)])),
    ).toHaveLength(count);
  });

  test('a passage through midnight is one outing', async () => {
    const file = gpxFile(shifted(fixes, 11 * HOUR_MS - 60_000));
    expect(await segmentLengths(file)).toEqual([[fixes.length]]);
  });

  test('points out of order are sorted', async () => {
    expectSamePlaces(await readFixes(gpxFile(fixes.toReversed())));
  });

  test('the title is the track’s, or else the file’s', async () => {
    const titleOf = async name =>
      (
        await readTrackFile([bytesOf(gpxFile(fixes, name))], {
          name: 'Sunday.gpx',
          maxBytes: 1e6,
        })
      )[0].title;
    expect(await titleOf('\n Round the\tisland ')).toBe('Round the island');
    expect(await titleOf('')).toBe('Sunday');
    expect(await titleOf(`a${'🌊'.repeat(99)}`)).toBe(`a${'🌊'.repeat(59)}`);
  });
});

test.each([
  ['sogKn', 'knots for m/s', fix => fix.sogKn * 1.944],
  ['sogKn', 'zeros', () => 0],
  ['cogDeg', 'reversed', fix => (fix.cogDeg + 180) % 360],
])('%s is dropped when the positions belie it: %s', async (field, _, wrong) => {
  const found = await readFixes(
    gpxFile(fixes.map(fix => ({...fix, [field]: wrong(fix)}))),
  );
  expect(found).toEqual(
    (await readFixes(gpxFile(fixes))).map(fix => ({...fix, [field]: null})),
  );
});

test('a sail has one fingerprint in every format, and a boat alongside has another', async () => {
  const fingerprintOf = async file =>
    trackFingerprint((await read(file))[0].track);
  for (const write of Object.values(DEVICE_FILES)) {
    expect(await fingerprintOf(write(fixes))).toBe(trackFingerprint(track));
  }
  const alongside = fixes.map(fix => ({...fix, lat: fix.lat + 1e-4}));
  expect(await fingerprintOf(gpxFile(alongside))).not.toBe(
    trackFingerprint(track),
  );
});

test.each([
  ['empty', ''],
  ['empty', '\r\n '],
  ['unknownFormat', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16)],
  ['unknownFormat', '<html><body/></html>'],
  ['unknownFormat', '{"lat": 1,\n"lon": 2,\n"time": 3}'],
  ['unknownFormat', 'Dear skipper'],
  ['tooShort', gpxFile(fixes.slice(0, 1))],
])('refuses as %s (%#)', async (code, file) => {
  expect(await refusalOf(file)).toEqual({code});
});

describe('limits', () => {
  const chunks = chunksOf(bytesOf(gpxFile(fixes)), 10_000);

  test('a file over the limit is refused unread, or as soon as that shows', async () => {
    for (const [sizeBytes, unread] of [
      [20_001, chunks.length],
      [0, chunks.length - 3],
    ]) {
      const source = chunks.values();
      await expect(
        readTrackFile(source, {sizeBytes, maxBytes: 20_000}),
      ).rejects.toMatchObject({
        code: 'tooLarge',
        values: {maxMb: 0.02},
      });
      expect([...source]).toHaveLength(unread);
    }
  });

  test('too many points are refused as they come', () => {
    const log = new Log();
    log.points = MAX_SAIL_POINTS - 1;
    log.add(fixes[0]);
    expect(() => log.add(fixes[1])).toThrow('tooManyPoints');
  });

  test('progress follows the chunks', async () => {
    const shares: number[] = [];
    await readTrackFile(chunks, {
      sizeBytes: 50_000,
      maxBytes: 1e6,
      onProgress: share => shares.push(share),
    });
    expect(shares.slice(0, 3)).toEqual([0.2, 0.4, 0.6]);
  });
});
