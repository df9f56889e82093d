import {describe, expect, test} from 'vitest';
import {MPS_PER_KN, RAD_PER_DEG, wrap180} from '../../geo';
import {isoTime} from '../../time';
import {eastAt, fixesAlong} from '../../track/testing';
import {fitFileWith, nmeaFile, nmeaSentence, vkxFile, vkxRow} from './files';
import {readFixes} from './support';

// Off Auckland in June 2025, where the variation is about 20° east.
const AUCKLAND = {lat: -36.8, lon: 174.8};
const VARIATION_DEG = 20.3;
/** Due east at 6 kn. */
const fixes = fixesAlong(eastAt(6), 600, {
  origin: AUCKLAND,
  reportsSpeed: true,
});

/** With 8 kn from the north, the wind aboard is 10 kn at 53.13° to port. */
const TRUTH = {
  headingDeg: 90,
  heelDeg: 12,
  boatSpeedKn: 6,
  windFromDeg: 0,
  windKn: 8,
};

const expectTruth = async (file, truth: object = TRUTH) => {
  const fix = (await readFixes(file))[300];
  for (const [name, value] of Object.entries(TRUTH)) {
    const error = name in truth ? wrap180(fix[name] - value) : (fix[name] ?? 0);
    expect(Math.abs(error), name).toBeLessThan(
      name.endsWith('Kn') ? 0.02 : 0.5,
    );
  }
};

const table = (header, cells, cogDeg = 90) =>
  [
    `time,lat,lon,sog,cog,${header}`,
    ...fixes.map(({t, lat, lon}) => [isoTime(t), lat, lon, 6, cogDeg, cells]),
  ].join('\n');

describe('a table', () => {
  const magnetic = deg => (deg - VARIATION_DEG + 360) % 360;

  test.each([
    ['HDG,Heel,BSP,TWD,TWS', [90, 12, 6, 0, 8]],
    [
      'heading_deg,heel_deg,boat_speed_kn,wind_from_deg,wind_kn',
      [90, 12, 6, 0, 8],
    ],
    [
      'HDT - Heading True,Roll,STW,TWD - True Wind Direction,TWS - True Wind Speed',
      [90, 12, 6, 360, 8],
    ],
    ['hdg_true,heel,stw,TWA,TWS', [90, 12, 6, -90, 8]],
    ['hdg_true,heel,stw,AWA,AWS', [90, 12, 6, 306.87, 10]],
    [
      'Heading (rad),Heel (rad),STW (m/s),AWA (rad),AWS (km/h)',
      [Math.PI / 2, 0.2094, 3.087, -0.9273, 18.52],
    ],
    [
      'Heading (°M),Heel,BSP,TWD (°M),TWS',
      [magnetic(90), 12, 6, magnetic(0), 8],
    ],
    ['HDM,Heel,BSP,TWA,TWS', [magnetic(90), 12, 6, 270, 8]],
    ['HDM,Heel,BSP,TWD,TWS', [magnetic(90), 12, 6, magnetic(0), 8]],
    ['HDG,Heel,BSP,TWD,TWS', [magnetic(90), 12, 6, magnetic(0), 8]],
    ['HDG,Heel,BSP,TWD (true),TWS', [magnetic(90), 12, 6, 0, 8]],
  ])('with %s as %j', (header, cells) => expectTruth(table(header, cells)));

  test('that is magnetic throughout is made true throughout', async () => {
    const file = table('TWD,TWS', [magnetic(0), 8], magnetic(90));
    await expectTruth(file, {windFromDeg: 0, windKn: 8});
    expect((await readFixes(file))[0].cogDeg).toBeCloseTo(90, 0);
  });

  test('with no compass or log, goes by the course and speed over the ground', () =>
    expectTruth(table('AWA,AWS', [-53.13, 10]), {windFromDeg: 0, windKn: 8}));

  test('with a fouled log, goes by the speed over the ground', async () => {
    const [fix] = await readFixes(table('BSP,AWA,AWS', [0, -53.13, 10]));
    expect(fix.windKn).toBeCloseTo(8, 1);
  });

  test('gives no wind from a speed that may be the apparent one', () =>
    expectTruth(table('Wind angle,Wind speed (kn)', [-53, 10]), {}));

  test('keeps a true heading on one course, where a current may set her', async () => {
    const [fix] = await readFixes(table('HDT', [70]));
    expect(fix.headingDeg).toBe(70);
  });
});

test('a heading that is called true, but is out by the variation on every course, is magnetic', async () => {
  const circle = fixesAlong(
    atS => ({x: 300 * Math.cos(atS / 100), y: 300 * Math.sin(atS / 100)}),
    700,
    {origin: AUCKLAND, reportsSpeed: true},
  );
  const found = await readFixes(
    [
      'time,lat,lon,hdg_true',
      ...circle.map(({t, lat, lon, cogDeg}) => [
        t,
        lat,
        lon,
        cogDeg! - VARIATION_DEG,
      ]),
    ].join('\n'),
  );
  expect(found[100].headingDeg).toBeCloseTo(circle[100].cogDeg!, 0);
});

describe('NMEA', () => {
  const log = (...bodies) =>
    fixes
      .map(fix => bodies.map(nmeaSentence).join('') + nmeaFile([fix], []))
      .join('');
  const heel = 'IIXDR,A,3.0,D,PTCH,A,12.0,D,ROLL';

  test.each([
    ['HEHDT,90.0,T', 'IIVHW,,,,,6.0,N,,', 'WIMWD,0.0,T,339.7,M,8.0,N,4.1,M'],
    ['HCHDG,71.7,2.0,W,,', 'IIVHW,,,,,,N,11.11,K', 'WIMWV,270,T,4.116,M,A'],
    ['HCHDM,69.7,M', 'IIVHW,0,T,0,M,6.0,N,,', 'WIMWV,306.87,R,10,N,A'],
    [
      'IIVHW,69.7,T,69.7,M,6.0,N,,',
      'IIVWR,53.13,L,10,N,,,,',
      'WIMWV,10,T,30,N,V',
    ],
    ['IIVHW,90,T,69.7,M,6.0,N,,', 'IIVWT,90,L,8,N,,,,', 'IIDPT,7.5,0'],
    ['IIVHW,,,69.7,M,6.0,N,,', 'WIMWD,,T,339.7,M,,N,4.116,M', 'IIDPT,7.5,0'],
  ])('%s %s %s', (...bodies) => expectTruth(log(heel, ...bodies)));

  test('a reading stands for five seconds', async () => {
    const found = await readFixes(nmeaSentence(heel) + nmeaFile(fixes, []));
    expect(found.slice(4, 8).map(fix => fix.heelDeg)).toEqual([
      12,
      12,
      null,
      null,
    ]);
  });
});

test('VKX gives heading and heel from its orientation, and the true wind from a sensor', () => {
  const sensor = (key, a, b) =>
    vkxRow(key, 16, fixes[299].t, view => {
      view.setFloat32(9, a, true);
      view.setFloat32(13, b, true);
    });
  const [yaw, roll] = [45 * RAD_PER_DEG, 6 * RAD_PER_DEG];
  const {cos, sin} = Math;
  return expectTruth(
    vkxFile(
      fixes,
      {
        299: [
          sensor(0x0a, 306.87, 10 * MPS_PER_KN),
          sensor(0x0b, 6 * MPS_PER_KN, 0),
        ],
      },
      [
        cos(roll) * cos(yaw),
        sin(roll) * cos(yaw),
        sin(roll) * sin(yaw),
        cos(roll) * sin(yaw),
      ],
    ),
  );
});

test('FIT gives the fields that a watch’s app describes', () =>
  expectTruth(
    fitFileWith(fixes, [
      ['Heading', 'deg', 90],
      ['Heel', '°', 12],
      ['Boat Speed', 'kts', 6],
      ['TWD', 'deg', 0],
      ['TWS', 'm/s', 8 * MPS_PER_KN],
    ]),
  ));
