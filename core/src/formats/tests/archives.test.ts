import {gzipSync, zipSync} from 'fflate';
import {expect, test} from 'vitest';
import {DAY_MS} from '../../time';
import {readTrackFile, type Refusal} from '..';
import {chunksOf, csvFile, fitFile, gpxFile, kmlFile} from './files';
import {
  bytesOf,
  expectSamePlaces,
  fixes,
  read,
  readFixes,
  refusalOf,
  shifted,
} from './support';

const zip = (files: Record<string, string | Uint8Array>) =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).map(([name, file]) => [name, bytesOf(file)]),
    ),
  );
const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16);

test('a KMZ is read, whatever else it holds', async () => {
  const kmz = zip({
    'files/': '',
    'files/icon.jpg': PHOTO,
    'doc.kml': kmlFile({Ana: fixes}),
  });
  expectSamePlaces(await readFixes(kmz));
});

test('a bulk export gives every sail, and names the track that it could not use', async () => {
  const skipped: Refusal[] = [];
  const file = zip({
    'activities.csv': 'id,name\n1,Sunday\n2,Monday\n',
    'activities/Monday.fit.gz': gzipSync(fitFile([shifted(fixes, DAY_MS)])),
    'activities/Sunday.csv': csvFile(fixes),
    '__MACOSX/._Sunday.csv': csvFile(shifted(fixes, 5 * DAY_MS)),
    'routes/Plan.gpx': gpxFile(fixes).replaceAll('trk', 'rte'),
  });
  const outings = await readTrackFile(chunksOf(file, 999), {
    maxBytes: 1e6,
    onSkipped: refusal => skipped.push(refusal),
  });
  expect(outings.map(({title}) => title)).toEqual(['Sunday', 'Monday']);
  expect(skipped).toMatchObject([
    {fileName: 'Plan.gpx', error: {code: 'routeOnly'}},
  ]);
});

test('a day that a logger split into files is one sail', async () => {
  const file = zip({
    '2.csv': csvFile(fixes.slice(100)),
    '1.csv': csvFile(fixes.slice(0, 100)),
  });
  expect(await read(file)).toHaveLength(1);
  expectSamePlaces(await readFixes(file));
});

test('a download that broke off keeps its points', async () => {
  const file = gzipSync(bytesOf(gpxFile(fixes)));
  const found = await readFixes(file.subarray(0, file.length / 2));
  expect(found.length).toBeGreaterThan(100);
  expectSamePlaces(found, fixes.slice(0, found.length));
});

test.each([
  ['gzip', gzipSync],
  ['zip', bytes => zip({'a.jpg': bytes})],
])('a %s that unpacks past the limit is refused', async (_, pack) => {
  const file = pack(bytesOf(`<gpx>${' '.repeat(2e6)}`));
  await expect(readTrackFile([file], {maxBytes: 1e6})).rejects.toMatchObject({
    code: 'unpacksTooLarge',
    values: {maxMb: 1},
  });
});

test.each([
  [{code: 'noTrackInArchive'}, zip({'a.jpg': PHOTO})],
  [
    {code: 'noTrackInArchive'},
    zip({'a.zip': zip({'b.zip': zip({'c.gpx': gpxFile(fixes)})})}),
  ],
  [{code: 'noTimes'}, zip({'a.jpg': PHOTO, 'b.csv': 'lat,lon\n1,2\n'})],
  [{code: 'spreadsheet'}, zip({'[Content_Types].xml': '<Types/>'})],
  [
    {code: 'damaged', format: 'gzip'},
    gzipSync(bytesOf(gpxFile(fixes))).fill(255, 10, 40),
  ],
])('an archive is refused with %o (%#)', async (refusal, file) => {
  expect(await refusalOf(file)).toEqual(refusal);
});
