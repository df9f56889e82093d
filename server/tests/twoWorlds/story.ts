import {distanceM, type LatLon} from '@sailtrack/core/geo';
import type {RaceFix} from '@sailtrack/core/race';
import {simulateRegatta} from '@sailtrack/core/simulator';
import {DAY_MS, HOUR_MS, isoTime, SECOND_MS} from '@sailtrack/core/time';
import {vi} from 'vitest';
import {type Client, clientOf, ok} from '../support/client';
import {blankPicture, formWith} from '../support/photos';
import {cheer, comment} from '../support/posts';
import {joinRace} from '../support/racing';
import type {TestServer} from '../support/server';
import {at, GUN, sail} from '../support/smallRace';
import {AWAY_X, type Common, HOME_X} from './common';

type Corners = [x: number, y: number][];

/** All that differs between worlds. None of it may reach anyone else. */
export interface World {
  /** The way to the berth, from 400 m west of a zone's middle. */
  wayIn: Corners;
  harbourKn: number;
  hasSecrets: boolean;
}

const afterGun = (seconds: number) => GUN + seconds * SECOND_MS;

const retimed = (fixes: RaceFix[], byMs: number) =>
  fixes.map(fix => ({...fix, t: fix.t + byMs}));

/** The same open water in every world, between this world's ways out of a zone and back in. */
const outAndBack = (
  {wayIn, harbourKn}: World,
  zoneX: number,
  open: RaceFix[],
) => {
  const way: Corners = [[-400, 0], ...wayIn].map(([x, y]) => [zoneX + x, y]);
  const out = sail(way.toReversed(), {sogKn: harbourKn});
  const back = sail(way, {sogKn: harbourKn});
  return [
    ...retimed(out, open[0].t - 5000 - out.at(-1)!.t),
    ...open,
    ...retimed(back, open.at(-1)!.t + 5000 - back[0].t),
  ];
};

/** Out to the line, round the first mark, and home without the second. */
const RACE = sail(
  [
    [HOME_X - 400, 0],
    [0, -20],
    [0, 1000],
    [HOME_X - 400, 0],
  ],
  {fromS: -500},
);
const RIVAL = sail(
  [
    [0, -20],
    [0, 1000],
    [-500, 500],
    [0, -60],
  ],
  {sogKn: 9},
);
const AWAY = sail([
  [AWAY_X - 400, 0],
  [AWAY_X - 2000, 900],
  [AWAY_X - 400, 0],
]);

const trackOf = (fixes: RaceFix[]) => {
  const column = (value: (fix: RaceFix) => number | null) => fixes.map(value);
  return [
    {
      t: column(({t}) => t),
      lat: column(({lat}) => lat),
      lon: column(({lon}) => lon),
      sogKn: column(({sogKn}) => sogKn),
      cogDeg: column(({cogDeg}) => cogDeg),
      heelDeg: column(({sogKn}) => sogKn),
    },
  ];
};

/** A sail whose instruments, engine, start and analysis also differ in harbour. */
const sailOf = (world: World, fixes: RaceFix[], more = {}) => {
  const {harbourKn} = world;
  const [first, second] = fixes;
  return {
    title: 'Wednesday',
    visibility: 'public',
    track: trackOf(fixes),
    motoring: [{from: isoTime(first.t), to: isoTime(afterGun(-300))}],
    starts: [{gunAt: isoTime(first.t), line: {pin: first, boat: second}}],
    markedRaces: [
      {
        from: isoTime(first.t),
        roundings: [second.t, afterGun(60)].map(isoTime),
        to: isoTime(fixes.at(-1)!.t),
        isRace: true,
      },
    ],
    analysis: {tacks: harbourKn},
    ...more,
  };
};

/** Two races, for the tile that draws one. The longer has a mark in a zone, where this world sails its own way. */
const regatta = ({harbourKn}: World) => {
  const middle = at(AWAY_X, 0);
  const raceRound = (mark: LatLon, beatS: number, hoursLater: number) => {
    const {track, races} = simulateRegatta({
      boat: 'dinghy',
      beatS,
      fixIntervalS: 5,
      startedAt: isoTime(GUN + hoursLater * HOUR_MS),
    });
    const [[segment], [laid]] = [track, races[0].roundings];
    const lat = segment.lat.map(each => each - laid.lat + mark.lat);
    const lon = segment.lon.map((each, i) => {
      const place = {lat: lat[i], lon: each - laid.lon + mark.lon};
      const inside = Math.max(0, 1 - distanceM(place, middle) / 400);
      return place.lon + (inside * harbourKn) / 5000;
    });
    return {...segment, lat, lon};
  };
  return [raceRound(middle, 900, -8), raceRound(at(AWAY_X - 4000, 0), 400, -5)];
};

const post = (author: Client, id: string, more = {}) =>
  ok(
    author.put(`/posts/${id}`, {
      type: 'race',
      text: 'Flat water',
      sailId: id,
      ...more,
    }),
  );

const keepSecrets = async (
  ana: Client,
  {secret, shared, boatId, eventId}: Common,
  world: World,
) => {
  const photo = formWith(await blankPicture().jpeg().toBuffer());
  const photoUrls = [(await ok(ana.post('/media', photo))).url];
  for (const [id, visibility, daysLater] of [
    [secret.private, 'private', 0],
    [secret.withdrawn, 'public', 400],
    [secret.deleted, 'public', 1],
  ] as const) {
    const fixes = retimed(RACE, daysLater * DAY_MS);
    await ok(
      ana.put(
        `/sails/${id}`,
        sailOf(world, fixes, {visibility, boatId, eventId, motoring: []}),
      ),
    );
    await post(ana, id, {photoUrls});
    await cheer(ana, id);
    await comment(ana, id, {at: isoTime(fixes[9].t)}, id);
  }
  await ok(ana.get(`/sails/${secret.withdrawn}?as=others`));
  await ok(ana.patch(`/sails/${secret.withdrawn}`, {visibility: 'private'}));
  await ok(ana.delete(`/sails/${secret.deleted}`));
  await post(ana, secret.onlyYou, {sailId: shared.race, visibility: 'private'});
  await comment(ana, secret.onlyYou, {at: isoTime(GUN)}, secret.onlyYou);
};

const shareSails = async (
  ana: Client,
  mate: Client,
  {shared, boatId, eventId}: Common,
  world: World,
) => {
  const race = outAndBack(world, HOME_X, RACE);
  const inside = race.filter(({t}) => t < RACE[0].t);
  const drive = sail(
    [
      [0, 0],
      [0, 1000 * world.harbourKn],
    ],
    {sogKn: 40, fromS: 5000},
  );
  const sails = {
    race: sailOf(world, race, {boatId, eventId}),
    away: sailOf(world, outAndBack(world, AWAY_X, AWAY), {
      visibility: 'followers',
      motoring: [],
    }),
    trimmed: sailOf(world, [...race, ...drive], {
      trim: {
        from: isoTime(inside[1].t),
        to: isoTime(afterGun(4000 + world.harbourKn)),
      },
    }),
    inside: sailOf(world, retimed(inside, -100 * world.harbourKn * DAY_MS), {
      motoring: [],
    }),
    byMate: sailOf(world, race, {boatId}),
    regatta: {title: 'Sunday', visibility: 'public', track: regatta(world)},
  };
  for (const [name, body] of Object.entries(sails)) {
    const [author, id] = [
      name === 'byMate' ? mate : ana,
      shared[name as keyof typeof sails],
    ];
    await ok(author.put(`/sails/${id}`, body));
    await post(author, id);
  }
};

/** Each follows Ana round the course, after lying in her harbour while she leaves it, to see if she is there. */
const sailAlongside = async (
  url: string,
  {observers, alongside, eventId}: Common,
) => {
  const lurking = sail(
    [
      [HOME_X + 300, -300],
      [HOME_X + 300, 300],
    ],
    {sogKn: 0.5},
  );
  const fixes = [
    ...retimed(lurking, RACE[0].t - 5000 - lurking.at(-1)!.t),
    ...RACE,
  ];
  for (const [who, id] of Object.entries(alongside)) {
    const sailor = clientOf(
      url,
      observers[who as keyof typeof alongside].token,
    );
    await ok(
      sailor.put(`/sails/${id}`, {
        title: 'Alongside',
        visibility: 'private',
        track: trackOf(fixes),
        eventId: who === 'rival' ? eventId : null,
      }),
    );
  }
};

/** Ana pins a comment to her berth. Her follower tries a time at which only one world has her sailing. */
const answerPost = async (
  ana: Client,
  follower: Client,
  {shared}: Common,
  world: World,
) => {
  const [berth] = outAndBack(world, HOME_X, RACE);
  await cheer(follower, shared.race);
  await comment(follower, shared.race, {at: isoTime(GUN)}, shared.away);
  await comment(
    follower,
    shared.race,
    {at: isoTime(RACE[0].t - 400 * SECOND_MS)},
    shared.inside,
  );
  await comment(ana, shared.race, {at: isoTime(berth.t)}, shared.race);
};

/** Lives a race day, on a clock that stands still. It yields wherever others are to look. */
export async function* raceDay(
  {url, db}: TestServer,
  common: Common,
  world: World,
) {
  const {eventId, boatId, rivalBoatId, observers} = common;
  const [ana, mate, admin] = [common.ana, common.mate, observers.admin].map(
    ({token}) => clientOf(url, token),
  );
  const event = `/events/${eventId}` as const;
  const boats = [
    {
      id: boatId,
      unsent: outAndBack(world, HOME_X, RACE),
      phone: await joinRace(url, common.ana, eventId, boatId),
    },
    {
      id: rivalBoatId,
      unsent: [...RIVAL],
      phone: await joinRace(url, observers.rival, eventId, rivalBoatId),
    },
  ];

  const sailUntil = async (untilT: number) => {
    for (const {id, unsent, phone} of boats) {
      const due = unsent.splice(
        0,
        unsent.findLastIndex(({t}) => t <= untilT) + 1,
      );
      const lastT = due.at(-1)?.t;
      if (lastT) {
        vi.setSystemTime(lastT);
        phone.sail(id, due);
        const entry = db
          .selectFrom('registrations')
          .select('lastT')
          .where('boatId', '=', id);
        await vi.waitUntil(
          async () => (await entry.executeTakeFirst())?.lastT === lastT,
          20_000,
        );
      }
    }
    vi.setSystemTime(untilT);
  };
  const moveSecondMark = (x: number, y: number, correction = false) =>
    ok(admin.patch(event, {marks: [at(0, 1000), at(x, y)], correction}));
  const [outT, inT] = [RACE[0].t, RACE.at(-1)!.t];

  await sailUntil(outT - 300 * SECOND_MS);
  await moveSecondMark(-500, 510);
  yield 'before she comes out';

  await sailUntil(afterGun(400));
  yield 'under way';

  await sailUntil(inT + 20 * SECOND_MS);
  await moveSecondMark(HOME_X, 0);
  yield 'with a mark moved into her zone';

  await sailUntil(inT + 300 * SECOND_MS);
  yield 'when she may have berthed';

  await sailUntil(inT + 2000 * SECOND_MS);
  await moveSecondMark(HOME_X + 100, 50, true);
  yield 'with the course corrected to a berth';

  await sailAlongside(url, common);
  await shareSails(ana, mate, common, world);
  await answerPost(ana, clientOf(url, observers.follower.token), common, world);
  if (world.hasSecrets) {
    await keepSecrets(ana, common, world);
  }
  const results = [
    {boatId: rivalBoatId, place: 1},
    {boatId, place: 3, code: 'DNF'},
  ];
  await ok(admin.put(`${event}/results`, {results}));
  yield 'ashore';

  await ok(admin.patch(event, {status: 'live'}));
  await ok(ana.delete(`${event}/replay/${boatId}`));
  yield 'with her track removed';
}
