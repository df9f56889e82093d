import type {Sail, SailSummary} from '@sailtrack/core/api/sails';
import type {Post, Profile} from '@sailtrack/core/api/social';
import {
  bearingDeg,
  destination,
  distanceM,
  type LatLon,
  type Line,
} from '@sailtrack/core/geo';
import {hiddenCircles} from '@sailtrack/core/privacy';
import {outlineLines, type Segment} from '@sailtrack/core/track';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {segmentThrough, straightRun} from '../../core/src/privacy/testing';
import {firstZone} from '../src/accounts/zones';
import {registerBoat} from './support/boats';
import {type Account, ok} from './support/client';
import {follow, publish} from './support/posts';
import {uploadSail} from './support/sails';
import {serverForTests} from './support/server';
import {
  CASCAIS,
  fitCircleCenter,
  leaving,
  linesOf,
  nearestApproachM,
  seenBy,
} from './support/zones';

const server = serverForTests();
const START_MS = Date.UTC(2026, 5, 1, 10);
const iso = (ms: number) => new Date(ms).toISOString();

let ana: Account;
let viewer: Account;

beforeAll(async () => {
  [ana, viewer] = await Promise.all([server.signUp('Ana'), server.signUp()]);
  await follow(viewer, ana);
  // The one random thing here that no seed fixes. This offset leaves the least cover, to the south.
  const zone = JSON.stringify({
    ...firstZone(),
    privacyOffset: {eastM: 0, northM: 149.9},
  });
  await server.db
    .updateTable('users')
    .set({zone})
    .where('id', '=', ana.id)
    .execute();
});

const setZone = (
  sailor: Account,
  privacyCenter: LatLon | null,
  privacyRadiusM: number,
) => ok(sailor.patch('/me', {privacyCenter, privacyRadiusM}));

/** Posts a sail, reads every reply that could tell the viewer of it, and deletes it again. */
const repliesAbout = async (sailor: Account, fields: object) => {
  const sailId = await uploadSail(sailor, fields);
  const postId = await publish(sailor, {sailId});
  const paths = [
    `/sails/${sailId}`,
    `/posts/${postId}`,
    '/feed',
    `/users?q=${sailor.displayName}`,
    ...['', '/sails', '/posts', '/boats', '/followers', '/following'].map(
      list => `/users/${sailor.id}${list}`,
    ),
  ];
  const replies = await Promise.all(paths.map(path => ok(viewer.get(path))));
  await ok(sailor.delete(`/sails/${sailId}`));
  const text = JSON.stringify(replies)
    .replaceAll(sailId, 'sail')
    .replaceAll(postId, 'post')
    .replaceAll((replies[1] as Post).createdAt, 'posted');
  return JSON.parse(text) as [Sail, Post, unknown, unknown, Profile];
};

/** Every line and lone position in a reply, wherever it stands. */
const linesIn = (value: unknown): LatLon[][] => {
  if (!value || typeof value !== 'object') {
    return [];
  }
  if ('lat' in value) {
    return Array.isArray(value.lat)
      ? linesOf([value as Segment])
      : [[value as LatLon]];
  }
  const {outline, pin, boat, ...rest} = value as Partial<Line & SailSummary>;
  return [
    ...outlineLines(outline ?? []),
    ...(pin && boat ? [[pin, boat]] : []),
    ...Object.values(rest).flatMap(linesIn),
  ];
};

interface Scene {
  center: LatLon;
  radiusM: number;
  stepM: number;
  /** Each a bearing, and a percentage of the radius. */
  stops: [number, number][];
}

const STEPS_M = [15, 60, 200, 900];

/** Legs between random spots in and round a zone: leaving, returning and passing through. */
const scenes = fc.record<Scene>({
  center: fc.constantFrom(
    CASCAIS,
    {lat: 70, lon: 19},
    {lat: -16.8, lon: 179.998},
    {lat: 70.1, lon: -179.999},
  ),
  radiusM: fc.integer({min: 200, max: 2000}),
  stepM: fc.constantFrom(...STEPS_M),
  stops: fc.array(fc.tuple(fc.nat(359), fc.nat(400)), {
    minLength: 2,
    maxLength: 6,
  }),
});

const sailOf = ({center, radiusM, stepM, stops}: Scene) => {
  const spots = stops.map(([deg, percent]) =>
    destination(center, deg, (radiusM * percent) / 100),
  );
  const positions = spots
    .slice(1)
    .flatMap((to, i) =>
      straightRun(
        spots[i],
        bearingDeg(spots[i], to),
        distanceM(spots[i], to),
        stepM,
      ),
    );
  const stepMs = (stepM / 3) * 1000;
  const endMs = START_MS + positions.length * stepMs;
  return {
    track: [segmentThrough(positions, START_MS, stepMs)],
    motoring: [{from: iso(START_MS), to: iso((START_MS + endMs) / 2)}],
    starts: [
      {
        gunAt: iso((START_MS + endMs) / 2),
        line: {pin: spots[0], boat: spots[1]},
      },
    ],
    analysis: {shifts: spots},
  };
};

test('no reply holds a position or a line inside the circle', async () => {
  let pointsSeen = 0;
  await fc.assert(
    fc.asyncProperty(scenes, async scene => {
      await setZone(ana, scene.center, scene.radiusM);
      const lines = linesIn(await repliesAbout(ana, sailOf(scene)));
      pointsSeen += lines.flat().length;
      // An outline is rounded to about a metre.
      expect(nearestApproachM(lines, scene.center)).toBeGreaterThan(
        scene.radiusM - 1,
      );
    }),
    {seed: 5, numRuns: 40},
  );
  expect(pointsSeen).toBeGreaterThan(5000);
});

test('two sails that differ only inside the circle give identical replies', async () => {
  await fc.assert(
    fc.asyncProperty(scenes, fc.nat(359), async (scene, deg) => {
      const {center, radiusM} = scene;
      await setZone(ana, center, radiusM);
      const sail = sailOf({...scene, stops: [[deg, 30], ...scene.stops]});
      const [{t}] = sail.track;
      const otherBerth = destination(center, deg + 90, radiusM * 0.8);
      const moved = linesOf(sail.track)[0].map(position =>
        distanceM(position, center) < radiusM ? otherBerth : position,
      );
      const dawdle = straightRun(center, deg, radiusM * 0.9, radiusM / 10);
      const dawdleFromMs = START_MS - dawdle.length * 1000;
      const other = {
        ...sail,
        track: [
          segmentThrough(dawdle, dawdleFromMs),
          {...segmentThrough(moved), t},
        ],
        motoring: [{...sail.motoring[0], from: iso(dawdleFromMs)}],
        analysis: {tacks: 99},
      };
      expect(await repliesAbout(ana, other)).toEqual(
        await repliesAbout(ana, sail),
      );
    }),
    {seed: 6, numRuns: 20},
  );
});

test('trimmed points, and where the trim falls, reach no one else', async () => {
  await setZone(ana, null, 500);
  const sailed = straightRun(CASCAIS, 180, 2000, 30);
  const drive = straightRun(sailed.at(-1)!, 90, 9000, 200);
  const endMs = START_MS + (sailed.length - 1) * 10_000;
  const trimmed = {
    track: [segmentThrough([...sailed, ...drive], START_MS, 10_000)],
    trim: {from: iso(0), to: iso(endMs + 500)},
  };
  expect(await repliesAbout(ana, trimmed)).toEqual(
    await repliesAbout(ana, {
      track: [segmentThrough(sailed, START_MS, 10_000)],
    }),
  );
});

test('a sail wholly inside names its owner, and shows no track and no figures', async () => {
  await setZone(ana, CASCAIS, 500);
  const [sail, post, , , profile] = await repliesAbout(ana, {
    track: leaving(CASCAIS, {courseDeg: 0, forM: 450, stepM: 3}),
  });
  const nothing = {
    startedAt: null,
    distanceNm: null,
    maxSogKn: null,
    outline: null,
  };
  expect(sail).toMatchObject({
    ...nothing,
    track: [],
    owner: {id: ana.id, displayName: 'Ana', photoUrl: null},
  });
  expect(post.sail).toMatchObject(nothing);
  expect(profile.season).toMatchObject({sails: 0, distanceNm: 0, hours: 0});
});

test('a crew member’s post is cut by the boat owner’s zone, as it is now', async () => {
  const crew = await server.signUp('Crew');
  await setZone(ana, null, 500);
  const sailId = await uploadSail(crew, {
    boatId: await registerBoat(ana, crew),
    track: leaving(CASCAIS, {courseDeg: 0, forM: 3000, stepM: 3}),
  });
  const postId = await publish(crew, {sailId});
  const nearestM = async () =>
    nearestApproachM(
      linesIn(await ok(viewer.get(`/posts/${postId}`))),
      CASCAIS,
    );

  expect(await nearestM()).toBeLessThan(1);
  await setZone(ana, CASCAIS, 800);
  expect(await nearestM()).toBeGreaterThan(800);
});

test('a circle fitted to the cut ends of 30 sails misses the centre, and no edit of the zone moves it', async () => {
  const sailor = await server.signUp();
  const sailIds = await Promise.all(
    Array.from({length: 30}, (_, i) =>
      uploadSail(sailor, {
        track: leaving(CASCAIS, {courseDeg: i * 12, forM: 1400, stepM: 2}),
      }),
    ),
  );
  const fit = async (radiusM: number) => {
    await setZone(sailor, CASCAIS, radiusM);
    const seen = await Promise.all(sailIds.map(id => seenBy(viewer, id)));
    return fitCircleCenter(seen.map(lines => lines[0][0]));
  };

  const first = await fit(500);
  const [hidden] = hiddenCircles(await ok(sailor.get('/me')));
  // The fit is sound: it finds the circle that did the cutting.
  expect(distanceM(first, hidden.center)).toBeLessThan(2);
  expect(distanceM(first, CASCAIS)).toBeGreaterThan(48);

  await setZone(sailor, null, 500);
  expect(await fit(500)).toEqual(first);
  expect(distanceM(await fit(1000), first)).toBeLessThan(2);
});
