import {describe, expect, test} from 'vitest';
import {csvFile} from './files';
import {expectSamePlaces, fixes, readFixes, refusalOf} from './support';

const file = csvFile(fixes);
const european = file.replaceAll(',', ';').replaceAll('.', ',');
const withHeader = header => file.replace(/.*/, header);
const table = (header, rowOf) => [header, ...fixes.map(rowOf)].join('\n');
/** The file with each "2025-06-14T13:mm:ss.000Z" rewritten; $1 is "mm:ss". */
const withTimes = spelling =>
  file.replace(/2025-06-14T13:(.{5})\.000Z/g, spelling);

test.each(
  Object.entries({
    'semicolons and decimal commas': european,
    'quoted decimal commas': european
      .replace(/[^;\n]+/g, '"$&"')
      .replaceAll(';', ','),
    tabs: file.replaceAll(',', '\t'),
    'spaces after commas': file.replaceAll(',', ', '),
    'a byte order mark and Windows line ends': `\ufeff${file.replaceAll('\n', '\r\n')}`,
    'old Mac line ends': file.replaceAll('\n', '\r'),
    'UTF-16': Buffer.from(`\ufeff${file}`, 'utf16le'),
    'title rows': `sep=,\nClub race; day 2\n\n${file}`,
    'empty rows and a footer': `${file.replaceAll('\n', '\n,,,,\n\n')}Total,,,5,\n`,
    'a repeated header': file + file,
    capitals: file.toUpperCase(),
    'units in the header': withHeader(
      'Time (UTC),Lat [°],Long (deg),Speed (knots),Course (°T)',
    ),
    'a Polish header': withHeader('Czas,Szerokość,Długość,Prędkość (kn),COG'),
    'a time zone': withTimes('2025-06-14 08:$1-05:00'),
    'the day first': withTimes('14/06/2025 13:$1'),
    'the month first': withTimes('6/14/25 1:$1 PM'),
    'a dotted date': withTimes('14.06.2025 13:$1'),
    'a month’s name': withTimes('14-Jun-2025 13:$1 UTC'),
    'a date in words': withTimes('"Saturday, June 14, 2025 13:$1"'),
    'a date column': withTimes('2025/06/14,13:$1').replace(
      'timestamp',
      'Date,Time',
    ),
  }),
)('a table is the same with %s', async (_, saved) => {
  expect(await readFixes(saved)).toEqual(await readFixes(file));
});

test.each(
  Object.entries({
    'spreadsheet days': t => t / 86_400_000 + 25_569,
    'spreadsheet days in groups': t =>
      `"${(t / 86_400_000 + 25_569).toLocaleString('de', {maximumFractionDigits: 9})}"`,
    seconds: t => t / 1000,
    milliseconds: t => t,
    'milliseconds in groups': t => `"${t.toLocaleString('en')}"`,
    microseconds: t => `${t}000`,
    nanoseconds: t => `${t}000000`,
    'Windows file time': t => `${t + 11_644_473_600_000}0000`,
    'digits alone': t =>
      new Date(t).toISOString().replace(/\D/g, '').slice(0, 14),
  }),
)('times in %s', async (_, spell) => {
  expectSamePlaces(
    await readFixes(
      table('lon,lat,t', ({t, lat, lon}) => [lon, lat, spell(t)]),
    ),
  );
});

describe('positions', () => {
  const minutes = deg => `${Math.trunc(deg)}° ${((deg % 1) * 60).toFixed(5)}'`;
  const packed = deg =>
    (Math.trunc(deg) * 100 + (deg % 1) * 60).toFixed(5).padStart(10, '0');
  const seconds = deg =>
    `${Math.trunc(deg)}°${Math.trunc((deg % 1) * 60)}′${((deg * 3600) % 60).toFixed(3)}″`;

  test.each([
    ['time,lat,lon', ({t, lat, lon}) => [t, `${lat} N`, `W${-lon}`]],
    ['time,lat,lon', ({t, lat, lon}) => [t, minutes(lat), `-${minutes(-lon)}`]],
    [
      'time,lat,lon',
      ({t, lat, lon}) => [t, `${seconds(lat)}N`, `${seconds(-lon)}W`],
    ],
    ['time,lat,N/S,lon,E/W', ({t, lat, lon}) => [t, lat, 'N', -lon, 'W']],
    [
      'time,lat,lon',
      ({t, lat, lon}) => [t, `${packed(lat)}N`, `${packed(-lon)}W`],
    ],
    [
      'time,lat,N/S,lon,E/W',
      ({t, lat, lon}) => [t, packed(lat), 'N', packed(-lon), 'W'],
    ],
  ])('with hemispheres, minutes or seconds (%#)', async (header, rowOf) => {
    expectSamePlaces(await readFixes(table(header, rowOf)));
  });
});

test.each([
  ['Speed (km/h)', 10],
  ['speed_ms', 36],
  ['SOG - Speed over Ground', 18.52],
  ['Speed', null],
])('18.52 under “%s” is %o kn', async (name, sogKn) => {
  const [fix] = await readFixes(
    table(`time,lat,lon,${name}`, ({t, lat, lon}) => [t, lat, lon, 18.52])
      .split('\n', 3)
      .join('\n'),
  );
  expect(fix.sogKn).toBe(sogKn);
});

test('a later row settles whether the day or the month is first', async () => {
  const found = await readFixes(
    'time,lat,lon\n06/12/2025 23:59:59,38.6,-9.4\n06/13/2025 00:00:01,38.6,-9.4',
  );
  expect(found.map(({t}) => new Date(t).toISOString())).toEqual([
    '2025-06-12T23:59:59.000Z',
    '2025-06-13T00:00:01.000Z',
  ]);
});

describe('Expedition', () => {
  const days = t => t / 86_400_000 + 25_569;

  test('skips its version line, rows with no position and other boats', async () => {
    const log = table(
      '!Boat,Utc,BSP,Mk Lat,Mk Lon,Lat,Lon,GPS time\n!v11.15.0\n0,45822.5,,47.6,-3.5',
      ({t, lat, lon}) =>
        `1,${days(t)},5,,,${lat + 1e-4},${lon}\n0,${days(t)},5,47.6,-3.5,${lat},${lon},1`,
    );
    expectSamePlaces(await readFixes(log));
  });

  test('reads the numbered channels of version 12, whose header may change', async () => {
    const rows = fixes.map(
      ({t, lat, lon, sogKn}) =>
        `0,${days(t)},1,5,48,${lat},49,${lon},51,${sogKn}`,
    );
    const found = await readFixes(
      [
        '!Boat,Utc,BSP,Lat,Lon,SOG\n!boat,0,1,48,49,51\n!v12.7.16',
        ...rows.slice(0, 100),
        '!Boat,Utc,BSP,AWA,Lat,Lon,COG,SOG\n!boat,0,1,2,48,49,50,51',
        ...rows.slice(100),
      ].join('\n'),
    );
    expectSamePlaces(found);
    expect(found.map(fix => fix.sogKn)).toEqual(fixes.map(fix => fix.sogKn));
  });
});

test.each([
  [
    {code: 'ambiguousDate', value: '06/07/2025 13:00:00', row: 2},
    withTimes('06/07/2025 13:$1'),
  ],
  [
    {code: 'unreadableTime', value: '31/04/2025 13:00:00', row: 2},
    withTimes('31/04/2025 13:$1'),
  ],
  [
    {code: 'unreadableTime', value: '0', row: 2},
    table('time,lat,lon', ({lat, lon}, i) => [i, lat, lon]),
  ],
  [
    {code: 'unreadablePosition', value: '3839.3', row: 2},
    table('time,lat,lon', ({t}) => [t, 3839.3, 924.6]),
  ],
  [{code: 'noDates', value: '13:00:00', row: 2}, withTimes('13:$1')],
  [{code: 'roundedTimes'}, file.replace(/:\d\d\.000Z/g, '')],
  [{code: 'noTimes'}, withHeader('n,lat,lon,sog,cog')],
  [{code: 'noColumns'}, withHeader('a,b,c,d,e')],
  [
    {code: 'damaged', format: 'CSV'},
    file.replace('\n2025-06-14T13:02', '\n"2025-06-14T13:02'),
  ],
])('a table is refused with %o', async (refusal, saved) => {
  expect(await refusalOf(saved)).toEqual(refusal);
});
