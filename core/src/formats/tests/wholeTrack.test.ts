import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {destination} from '../../geo';
import {HOUR_MS, isoTime} from '../../time';
import {cleanTrack, type Fix, sliceSegment, trackTotals} from '../../track';
import {eastAt, fixesAlong, nmOf} from '../../track/testing';
import {csvFile, fitFile, fixesOf, gpxFile, gpxPoint, kmlFile} from './files';
import {
  expectSamePlaces,
  fixes,
  read,
  readFixes,
  segmentLengths,
  shifted,
} from './support';

const hour = fixesAlong(eastAt(5), 3600);
const moved = (fix, courseDeg, metres) => ({
  ...fix,
  ...destination(fix, courseDeg, metres),
});
const totalsOf = async (list: Fix[]) =>
  trackTotals((await read(csvFile(list)))[0].track)!;

/** The hour's fixes at these intervals, over and over. */
const every = (intervalsS: number[]) => {
  const kept: Fix[] = [];
  for (
    let s = 0;
    s < hour.length;
    s += intervalsS[kept.length % intervalsS.length]
  ) {
    kept.push(hour[s]);
  }
  return kept;
};

describe('a logger’s habit', () => {
  test.each([
    [[5, 5, 65, 10, 5, 20, 62]],
    [[...Array(20).fill(1), 80, 85]],
    [[3, 3, 3, 3, 3, 3, 240]],
  ])('is no dropout, in the whole or in any part: %j', async intervalsS => {
    const list = every(intervalsS);
    const [{track}] = await read(csvFile(list));
    expect(track.map(({t}) => t.length)).toEqual([list.length]);
    const forS = (list.at(-1)!.t - list[0].t) / 1000;
    expect(trackTotals(track)!.distanceNm).toBeCloseTo(nmOf(5, forS), 2);
    fc.assert(
      fc.property(fc.nat(list.length - 2), fc.nat(100), (from, count) => {
        const part = [sliceSegment(track[0], from, from + count + 2)];
        expect(cleanTrack(part)).toEqual(part);
      }),
      {seed: 1},
    );
  });

  test('does not cover a far longer silence', async () => {
    const list = every([5, 5, 65]).toSpliced(40, 20);
    expect((await segmentLengths(csvFile(list)))[0]).toHaveLength(2);
  });

  test('is not made by a few dropouts', async () => {
    const list = hour
      .toSpliced(2000, 300)
      .toSpliced(1000, 90)
      .toSpliced(990, 1)
      .toSpliced(900, 80);
    expect((await segmentLengths(csvFile(list)))[0]).toHaveLength(4);
  });
});

describe('bad fixes at sparse intervals', () => {
  const cases = [2, 5, 20, 60].flatMap(everyS =>
    [25, 100, 2500].flatMap(offM =>
      [0, 90, 270].map(towardsDeg => ({everyS, offM, towardsDeg})),
    ),
  );

  test.each(cases)(
    'set no top speed: %o',
    async ({everyS, offM, towardsDeg}) => {
      const list = every([everyS]);
      for (const at of [0, 1, 30, list.length - 1]) {
        const {maxSogKn} = await totalsOf(
          list.with(at, moved(list[at], towardsDeg, offM)),
        );
        expect(maxSogKn, `fix ${at}`).toBeLessThan(6.5);
        expect(maxSogKn).toBeGreaterThan(4.9);
      }
    },
  );

  test.each([[[0]], [[30]], [[30, 31]], [[30, 31, 32]], [[60]]])(
    'add no distance: %j',
    async bad => {
      const list = every([60]);
      const found = await readFixes(
        csvFile(
          list.map((fix, i) => (bad.includes(i) ? moved(fix, 0, 1000) : fix)),
        ),
      );
      expectSamePlaces(
        found,
        list.filter((_, i) => !bad.includes(i)),
      );
    },
  );

  test('a rider who reaches out and back between two fixes loses none', async () => {
    const reaches = fixesAlong(
      atS => ({x: Math.abs((atS % 60) - 30) * 10, y: atS / 10}),
      900,
      {everyS: 30},
    );
    expect(await readFixes(csvFile(reaches))).toHaveLength(reaches.length);
  });
});

describe('several boats', () => {
  const rival = shifted(fixes, 1000).map(fix => moved(fix, 90, 40));
  const trk = (name, list) =>
    `<trk><name>${name}</name><trkseg>${list.map(gpxPoint).join('')}</trkseg></trk>`;
  const gpx = (...tracks) => `<gpx>${tracks.join('')}</gpx>`;
  const row = (name, {t, lat, lon}) => [name, isoTime(t), lat, lon];

  test.each(
    Object.entries({
      'GPX tracks': gpx(trk('Ana', fixes), trk('Bora', rival)),
      'a table’s boat column': [
        'Boat,time,lat,lon',
        ...fixes.flatMap((fix, i) => [
          row(i < 50 ? 'Ana' : 'ANA ', fix),
          row('Bora', rival[i]),
        ]),
      ].join('\n'),
      'KML folders': kmlFile({Ana: fixes, Bora: rival}),
    }),
  )('in %s are a sail each', async (_, file) => {
    const outings = await read(file);
    expect(outings.map(({boat}) => boat)).toEqual(['Ana', 'Bora']);
    expectSamePlaces(fixesOf(outings[0].track));
    expectSamePlaces(fixesOf(outings[1].track), rival);
  });

  test('keep their own second races', async () => {
    const outings = await read(
      gpx(
        trk('Ana', fixes),
        trk('Bora', rival),
        trk('Bora', shifted(rival, HOUR_MS - 5000)),
        trk('Ana', shifted(fixes, HOUR_MS)),
      ),
    );
    expect(outings.map(({track}) => track.map(({lon}) => lon[0]))).toEqual(
      [fixes, rival].map(([{lon}]) => [lon, lon]),
    );
  });

  test('a copy of a track, or its sequel, is no second boat', async () => {
    const file = gpx(
      trk('Log', fixes),
      trk('Saved', fixes),
      trk('Later', shifted(fixes, HOUR_MS)),
    );
    expect(await segmentLengths(file)).toEqual([[fixes.length, fixes.length]]);
    expect((await read(file))[0].boat).toBeNull();
  });
});

test.each(['</trkseg><trkseg>', '</trkseg></trk><trk><trkseg>'])(
  'points parted by %s are one line',
  async between => {
    const file = gpxFile(fixes).replaceAll('</trkpt>', `$&${between}`);
    expect(await segmentLengths(file)).toEqual([[fixes.length]]);
  },
);

test('a chained FIT file gives every part, though the last ends early', async () => {
  const parts = [fixes.slice(0, 100), fixes.slice(100, 200), fixes.slice(200)];
  const chain = Buffer.concat(parts.map(part => fitFile([part])));
  expectSamePlaces(await readFixes(chain.subarray(0, -5)));
});
