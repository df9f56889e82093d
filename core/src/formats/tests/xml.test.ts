import fc from 'fast-check';
import {SaxesParser} from 'saxes';
import {describe, expect, test} from 'vitest';
import {segmentOf, withInstruments} from '../../track/testing';
import {writeGpx} from '..';
import {fixesOf, gpxFile, gpxPoint, tcxFile} from './files';
import {
  expectSamePlaces,
  fixes,
  read,
  readFixes,
  refusalOf,
  segmentLengths,
} from './support';

const file = gpxFile(fixes, 'Régate à Tromsø');

describe('GPX', () => {
  test.each(
    Object.entries({
      'with a byte order mark': `\ufeff${file}`,
      'in UTF-16': Buffer.from(`\ufeff${file}`, 'utf16le'),
      'in Latin-1': Buffer.from(file.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
      'with Windows line ends': file.replaceAll('\n', '\r\n'),
      'after blank lines': `\n\n${file}`,
      'with prefixes': file.replace(/<(\/?)(?=[a-z])/g, '<$1ns2:'),
      'with CDATA and comments': file.replace(
        'Régate',
        '<![CDATA[Régate]]><!-- <name> -->',
      ),
      'with decimal commas': file.replace(
        /(?<=(?:lat="|lon="|speed>|course>)-?\d+)\./g,
        ',',
      ),
      'with local times': file.replace(/T13(.*?)Z/g, 'T15$1+0200'),
      'cut short': file.slice(0, file.indexOf('</trkseg>')) + '<trkpt lat="3',
    }),
  )('is the same %s', async (_, saved) => {
    expect(await read(saved)).toEqual(await read(file));
  });

  test.each(
    Object.entries({
      'lost end tags': '~qq|zz',
      'a stray end tag': '</name></desc>',
      'a block of zeros': '\0'.repeat(4096),
      'chance markup': '<?x <b c="<!-',
      'a restart into the same file': file.slice(0, file.indexOf('<trkpt')),
    }),
  )('%s in the middle cost only the points there', async (_, garbage) => {
    const isIntact = ({t}) => t < fixes[100].t || t > fixes[103].t;
    const at = file.indexOf(gpxPoint(fixes[100]));
    for (const offset of [3, 20, 75, 100]) {
      const found = await readFixes(
        file.slice(0, at + offset) +
          garbage +
          file.slice(file.indexOf(gpxPoint(fixes[102]))),
      );
      expectSamePlaces(found.filter(isIntact), fixes.filter(isIntact));
    }
  });

  test('two documents in one file are both read', async () => {
    expectSamePlaces(
      await readFixes(gpxFile(fixes.slice(0, 99)) + gpxFile(fixes.slice(99))),
    );
  });

  test('Navionics’ own speed and accuracy count', async () => {
    const found = await readFixes(
      file.replace(
        /<speed>(.*?)<\/speed>/g,
        '<extensions><navionics_speed>$1</navionics_speed><navionics_haccuracy>7</navionics_haccuracy></extensions>',
      ),
    );
    expect(found).toEqual(
      (await readFixes(file)).map(fix => ({...fix, accuracyM: 7})),
    );
  });

  test('a bare ampersand costs nothing', async () => {
    const [outing] = await read(
      gpxFile(fixes, 'Tom & Jo &amp; <![CDATA[Al & Di]]>'),
    );
    expect(outing.title).toBe('Tom & Jo & Al & Di');
    expectSamePlaces(fixesOf(outing.track));
  });

  test('declared entities are not expanded', async () => {
    const doctype =
      '<!DOCTYPE gpx [<!ENTITY a "tack"><!ENTITY b "&a;&a;&a;">]>';
    const [{title}] = await read(
      gpxFile(fixes, '&b;').replace('<gpx', `${doctype}<gpx`),
    );
    expect(title).toBe('&b;');
  });

  test('segments stay apart, in time order, and overlaps count once', async () => {
    const segments = [
      [200, 300],
      [0, 100],
      [50, 150],
      [60, 70],
      [0, 0],
    ].map(
      span =>
        `<trkseg>${fixes
          .slice(...span)
          .map(gpxPoint)
          .join('')}</trkseg>`,
    );
    expect(
      await segmentLengths(`<gpx><trk>${segments.join('')}</trk></gpx>`),
    ).toEqual([[100, 50, 100]]);
  });

  test.each([
    [{code: 'noTimes'}, file.replace(/<time>.*?<\/time>/g, '')],
    [
      {code: 'fewTimes', timed: 10, points: fixes.length},
      file.replace(/<time>(?!.{14}00:0).*?<\/time>/g, ''),
    ],
    [{code: 'wrongTimes', year: 1901}, file.replaceAll('>2025-', '>1901-')],
    [{code: 'routeOnly'}, file.replaceAll('trk', 'rte')],
    [{code: 'noPositions'}, '<gpx/>'],
    [{code: 'damaged', format: 'GPX'}, file.slice(0, 150)],
    [{code: 'damaged', format: 'GPX'}, `<gpx>${'<a>'.repeat(1000)}`],
  ])('is refused with %o', async (refusal, saved) => {
    expect(await refusalOf(saved)).toEqual(refusal);
  });
});

describe('KML', () => {
  const mark =
    '<Placemark><name>Pin</name><Point><coordinates>-9.4,38.6</coordinates></Point></Placemark>';

  test('a gx:Track is read, without the placemarks beside it', async () => {
    const whens = fixes.map(
      ({t}) => `<when>${new Date(t).toISOString()}</when>`,
    );
    const coords = fixes.map(
      ({lat, lon}) => `<gx:coord>${lon} ${lat} 0</gx:coord>`,
    );
    const outings = await read(
      `<kml><Document><name>Race 4</name>${mark}<Placemark><TimeStamp>${whens[9]}</TimeStamp><gx:Track>${whens.join('')}${coords.join('')}</gx:Track></Placemark></Document></kml>`,
    );
    expect(outings).toMatchObject([{title: 'Race 4'}]);
    expectSamePlaces(fixesOf(outings[0].track));
  });

  test('places alone are a plan, and a line has no times', async () => {
    expect(await refusalOf(`<kml>${mark}</kml>`)).toEqual({code: 'routeOnly'});
    const line = mark.replaceAll('Point', 'LineString');
    expect(await refusalOf(`<kml>${line}</kml>`)).toEqual({code: 'noTimes'});
  });
});

test('in TCX, laps carry the line on and a pause breaks it', async () => {
  const laps = [
    [fixes.slice(0, 101)],
    [fixes.slice(100, 150), fixes.slice(160, 200)],
  ];
  expect(await segmentLengths(tcxFile(laps))).toEqual([[150, 40]]);
});

describe('writeGpx', () => {
  test('reads back to the same sail', async () => {
    const unknown = fixes
      .slice(110)
      .map(fix => ({...fix, sogKn: null, cogDeg: null, accuracyM: null}));
    const track = [
      ...withInstruments([segmentOf(fixes.slice(0, 100))]),
      segmentOf(unknown),
    ];
    expect(await read(writeGpx({title: 'Race 1', track}))).toEqual([
      {title: 'Race 1', boat: null, track, starts: [], clockDoubt: null},
    ]);
  });

  test('writes numbers as the schema allows them', async () => {
    const edge = [1e-7, 2e-7].map((lat, i) => ({
      ...fixes[i],
      lat,
      lon: 180,
      sogKn: 0,
      cogDeg: 100,
    }));
    const gpx = writeGpx({title: '', track: [segmentOf(edge)]});
    expect(gpx).toContain('<trkpt lat="0.0000001" lon="-180">');
    expect(await readFixes(gpx)).toMatchObject([
      {sogKn: 0, cogDeg: 100},
      {lat: 2e-7},
    ]);
  });

  test('puts each element where GPX 1.1 allows it, and anything else under extensions', () => {
    const parser = new SaxesParser({xmlns: true});
    const open: string[] = [];
    const paths = new Set();
    parser.on('opentag', ({uri, local}) => {
      open.push(uri === 'http://www.topografix.com/GPX/1/1' ? local : '*');
      paths.add(open.join('/'));
    });
    parser.on('closetag', () => open.pop());
    const gpx = writeGpx({title: 'Race 1', track: [segmentOf(fixes)]});
    parser.write(gpx).close();

    expect(gpx).toMatch(/<gpx version="1.1" creator="\w+"/);
    // In the order of the schema's sequences.
    expect([...paths]).toEqual([
      'gpx',
      'gpx/trk',
      'gpx/trk/name',
      'gpx/trk/type',
      'gpx/trk/trkseg',
      'gpx/trk/trkseg/trkpt',
      'gpx/trk/trkseg/trkpt/time',
      'gpx/trk/trkseg/trkpt/extensions',
      'gpx/trk/trkseg/trkpt/extensions/*',
      'gpx/trk/trkseg/trkpt/extensions/*/*',
    ]);
  });

  test('any title stays text in well-formed XML', () => {
    const pieces = fc.constantFrom(
      '</name>',
      '<![CDATA[',
      ']]>',
      '&amp;',
      '"',
      '\0',
      '\ud83c',
      '\uffff',
      '$&',
      'é🌊',
    );
    fc.assert(
      fc.property(fc.string({unit: pieces, minLength: 1}), title => {
        const parser = new SaxesParser({xmlns: true});
        const texts: string[] = [];
        parser.on('text', text => texts.push(text));
        parser.write(writeGpx({title, track: []})).close();
        expect(texts.join('').trim()).toBe(
          `${title.replace(/[\0\ud83c\uffff]/gu, '')}sailing`,
        );
      }),
      {seed: 1},
    );
  });
});
