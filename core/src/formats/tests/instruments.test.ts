import {describe, expect, test} from 'vitest';
import {fitFile, nmeaFile, nmeaSentence, vkxFile, vkxRow} from './files';
import {
  expectSamePlaces,
  fixes,
  read,
  readFixes,
  refusalOf,
  segmentLengths,
  shifted,
} from './support';

describe('FIT', () => {
  test('stopping the timer breaks the line', async () => {
    expect(
      await segmentLengths(
        fitFile([fixes.slice(0, 100), fixes.slice(110, 200)]),
      ),
    ).toEqual([[100, 90]]);
  });

  test('a file too large to hold whole is refused', async () => {
    expect(
      await refusalOf(Buffer.concat([fitFile([fixes])], 30_000_001)),
    ).toEqual({code: 'tooLarge', maxMb: 30});
  });

  test('a file that ends early keeps its whole records', async () => {
    for (let sizeBytes = 500; sizeBytes < 516; sizeBytes++) {
      const found = await readFixes(fitFile([fixes]).subarray(0, sizeBytes));
      expect(found.length).toBeGreaterThan(29);
      expectSamePlaces(found, fixes.slice(0, found.length));
    }
  });

  test('a wrong header is damage', async () => {
    expect(await refusalOf(fitFile([fixes]).with(0, 99))).toEqual({
      code: 'damaged',
      format: 'FIT',
    });
  });
});

describe('VKX', () => {
  const ping = (end, {lat, lon}) =>
    vkxRow(0x05, 17, fixes[0].t, view => {
      view.setUint8(9, end);
      view.setFloat32(10, lat, true);
      view.setFloat32(14, lon, true);
    });
  const timer = (event, index) =>
    vkxRow(0x04, 13, fixes[index].t, view => view.setUint8(9, event));
  const near = ({lat, lon}) => ({
    lat: expect.closeTo(lat, 4),
    lon: expect.closeTo(lon, 4),
  });
  const [pin, boat, movedPin] = [fixes[0], fixes[60], fixes[120]];

  test('each gun is a start, with the line as last pinged', async () => {
    const [{starts}] = await read(
      vkxFile(fixes, {
        10: [ping(0, pin), ping(1, boat), timer(1, 10)],
        60: [timer(3, 60)],
        120: [timer(4, 120), ping(0, movedPin)],
        180: [timer(3, 180)],
      }),
    );
    expect(starts).toEqual([
      {
        gunAt: '2025-06-14T13:01:00.000Z',
        line: {pin: near(pin), boat: near(boat)},
      },
      {
        gunAt: '2025-06-14T13:03:00.000Z',
        line: {pin: near(movedPin), boat: near(boat)},
      },
    ]);
  });

  test.each([
    ['out of range', {lat: -(2 ** 31), lon: 2 ** 31}],
    ['in another bay', {lat: 39.4, lon: -0.3}],
  ])('a line %s leaves the gun alone', async (_, end) => {
    const [{starts}] = await read(
      vkxFile(fixes, {60: [ping(0, end), ping(1, boat), timer(3, 60)]}),
    );
    expect(starts).toEqual([{gunAt: '2025-06-14T13:01:00.000Z'}]);
  });

  test('half a last row is dropped, and an unknown row is damage', async () => {
    expectSamePlaces(
      await readFixes(vkxFile(fixes).subarray(0, -10)),
      fixes.slice(0, -1),
    );
    expect(await refusalOf(vkxFile(fixes, {5: [Uint8Array.of(0x77)]}))).toEqual(
      {code: 'damaged', format: 'VKX'},
    );
  });
});

describe('NMEA', () => {
  const log = (...bodies) => bodies.map(nmeaSentence).join('');
  const gga = time =>
    `GPGGA,${time},3351.600,S,15112.600,E,1,08,0.9,5.4,M,46.9,M,,`;

  test('skips corrupt, cut and void sentences, and a logger’s prefixes', async () => {
    const file =
      nmeaFile(fixes.slice(0, 1)) +
      nmeaFile(fixes.slice(1, 2)).replace(',A,38', ',A,39') +
      nmeaFile(fixes.slice(2, 3)).replace(/,,,A\*.*/, '') +
      log('GPRMC,130003,V,3839.300,N,00924.600,W,,,140625,,,N') +
      nmeaFile(fixes.slice(4)).replaceAll('$', '1749906000;N;$');
    expectSamePlaces(await readFixes(file), fixes.toSpliced(1, 3));
  });

  test('reads a log with no checksums', async () => {
    expectSamePlaces(await readFixes(nmeaFile(fixes).replace(/\*../g, '')));
  });

  test('keeps fractions of a second, and an empty course is unknown', async () => {
    const fast = fixes
      .slice(0, 3)
      .map((fix, i) => ({...fix, t: fixes[0].t + 125 * i, cogDeg: null}));
    expect(await readFixes(nmeaFile(fast))).toMatchObject(
      fast.map(({t}) => ({t, cogDeg: null})),
    );
  });

  test('without RMC, takes the date from ZDA, across midnight', async () => {
    const file = log(
      'GPZDA,235958,31,12,2024,00,00',
      gga('235959'),
      'GPGLL,3351.600,S,15112.601,E,000001,A,A',
    );
    expect(await readFixes(file)).toMatchObject([
      {
        t: Date.parse('2024-12-31T23:59:59Z'),
        lat: expect.closeTo(-33.86, 6),
        lon: expect.closeTo(151.21, 6),
      },
      {t: Date.parse('2025-01-01T00:00:01Z')},
    ]);
  });

  test('GGA stands in before the first RMC, after the last and in between', async () => {
    const late = shifted(fixes, 11 * 3_600_000 - 20_000);
    const file = late.map((fix, i) => {
      const rmc = nmeaFile([fix], []);
      const [, time, , ...position] = rmc.split(',', 7);
      const hasRmc = (i >= 50 && i < 100) || (i >= 150 && i < 200);
      return (
        log(`GPGGA,${time},${position},1,08,0.9,5.4,M,,,,`) +
        (hasRmc ? rmc : '')
      );
    });
    const found = await readFixes(file.join(''));
    expectSamePlaces(found, late);
    expect(found.filter(fix => fix.sogKn !== null)).toHaveLength(100);
  });

  test('says when there is no date, or no position', async () => {
    expect(await refusalOf(log(gga('120000'), gga('120001')))).toEqual({
      code: 'noDates',
    });
    expect(await refusalOf(log('IIMWV,042,R,09.1,N,A'))).toEqual({
      code: 'noPositions',
    });
  });
});
