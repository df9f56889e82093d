import {gzipSync, strToU8, zipSync} from 'fflate';
import {FitBaseType, FitEncoder} from 'fit-file-parser/encoder';
import {MPS_PER_KN, RAD_PER_DEG} from '../../geo';
import {isoTime} from '../../time';
import {type Fix, fixAt, type Track} from '../../track';
import {joinBytes} from '../bytes';

// Files as devices write them, for tests and benchmarks.

export const fixesOf = (track: Track): Fix[] =>
  track.flatMap(segment => segment.t.map((_, i) => fixAt(segment, i)));

export const chunksOf = (bytes: Uint8Array, size: number): Uint8Array[] =>
  Array.from({length: Math.ceil(bytes.length / size)}, (_, i) =>
    bytes.subarray(i * size, (i + 1) * size),
  );

const iso = ({t}: Fix) => isoTime(t);
const mps = ({sogKn}: Fix) => (sogKn ?? 0) * MPS_PER_KN;

export const gpxPoint = (fix: Fix): string =>
  `<trkpt lat="${fix.lat}" lon="${fix.lon}"><ele>0.4</ele><time>${iso(fix)}</time><course>${fix.cogDeg}</course><speed>${mps(fix).toFixed(3)}</speed></trkpt>`;

export const gpxFile = (fixes: Fix[], name = 'Club race'): string =>
  `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.0" creator="A logger" xmlns="http://www.topografix.com/GPX/1/0">
<trk><name>${name}</name><trkseg>
${fixes.map(gpxPoint).join('\n')}
</trkseg></trk>
</gpx>
`;

const tcxPoint = (fix: Fix) =>
  `<Trackpoint><Time>${iso(fix)}</Time><Position><LatitudeDegrees>${fix.lat}</LatitudeDegrees><LongitudeDegrees>${fix.lon}</LongitudeDegrees></Position><Extensions><ns3:TPX><ns3:Speed>${mps(fix).toFixed(3)}</ns3:Speed></ns3:TPX></Extensions></Trackpoint>`;

/** Laps hold tracks, which hold fixes. */
export const tcxFile = (laps: Fix[][][]): string =>
  `<?xml version="1.0"?>
<TrainingCenterDatabase xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2"><Activities><Activity Sport="Other">
${laps
  .map(tracks =>
    tracks.map(fixes => `<Track>\n${fixes.map(tcxPoint).join('\n')}\n</Track>`),
  )
  .map(tracks => `<Lap>${tracks.join('')}</Lap>`)
  .join('\n')}
</Activity></Activities></TrainingCenterDatabase>`;

/** A folder for each boat and a placemark for each fix, as TracTrac writes it. */
export const kmlFile = (boats: Record<string, Fix[]>): string =>
  `<kml><Document><name>Race 4</name>${Object.entries(boats)
    .map(
      ([name, fixes]) =>
        `<Folder><name>${name}</name>${fixes.map(fix => `<Placemark><name>${iso(fix)}</name><TimeStamp><when>${iso(fix)}</when></TimeStamp><Point><coordinates>${fix.lon},${fix.lat},0</coordinates></Point></Placemark>`).join('')}</Folder>`,
    )
    .join('')}</Document></kml>`;

export const csvFile = (fixes: Fix[]): string =>
  [
    'timestamp,latitude,longitude,sog_kts,cog',
    ...fixes.map(fix =>
      [iso(fix), fix.lat, fix.lon, fix.sogKn, fix.cogDeg].join(),
    ),
    '',
  ].join('\n');

export const nmeaSentence = (body: string): string => {
  // eslint-disable-next-line no-bitwise
  const sum = [...body].reduce((xor, char) => xor ^ char.charCodeAt(0), 0);
  return `$${body}*${sum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
};

const nmeaDegrees = (deg: number, digits: number, hemispheres: string) => {
  const whole = Math.floor(Math.abs(deg));
  const minutes = (Math.abs(deg) - whole) * 60;
  return `${(whole * 100 + minutes).toFixed(5).padStart(digits + 8, '0')},${hemispheres[deg < 0 ? 1 : 0]}`;
};

export const nmeaFile = (
  fixes: Fix[],
  after = ['IIMWV,042,R,09.1,N,A'],
): string =>
  fixes
    .map(fix => {
      const [, year, month, day, time] =
        /^..(..)-(..)-(..)T(.+)Z/.exec(iso(fix)) ?? [];
      const position = `${nmeaDegrees(fix.lat, 2, 'NS')},${nmeaDegrees(fix.lon, 3, 'EW')}`;
      return (
        nmeaSentence(
          `GPRMC,${time.replace(/:/g, '')},A,${position},${fix.sogKn ?? ''},${fix.cogDeg ?? ''},${day}${month}${year},,,A`,
        ) + after.map(nmeaSentence).join('')
      );
    })
    .join('');

/** The timer stops after each run of fixes. */
export const fitFile = (runs: Fix[][]): Uint8Array => {
  const {Enum, Sint32, Uint16, Uint32} = FitBaseType;
  const [EVENT, RECORD, TIMER, STOP_ALL] = [21, 20, 0, 4];
  const field = (
    number: number,
    baseType: number,
    size: number,
    value: number,
  ) => ({
    number,
    baseType,
    size,
    value: Math.round(value),
  });
  const stamp = ({t}: Fix) =>
    field(253, Uint32, 4, FitEncoder.toFitTimestamp(new Date(t)));
  const encoder = new FitEncoder();
  for (const fixes of runs) {
    for (const fix of fixes) {
      encoder.writeMessage(RECORD, [
        stamp(fix),
        field(0, Sint32, 4, (fix.lat / 180) * 2 ** 31),
        field(1, Sint32, 4, (fix.lon / 180) * 2 ** 31),
        field(6, Uint16, 2, mps(fix) * 1000),
      ]);
    }
    encoder.writeMessage(EVENT, [
      stamp(fixes[fixes.length - 1]),
      field(0, Enum, 1, TIMER),
      field(1, Enum, 1, STOP_ALL),
    ]);
  }
  return encoder.close();
};

/** With fields of an app's own, each as its name, its unit and its value in every record. */
export const fitFileWith = (
  fixes: Fix[],
  own: [string, string, number][],
): Uint8Array => {
  const {Float32, Sint32, String: Text, Uint8, Uint32} = FitBaseType;
  const [RECORD, DESCRIPTION, DEFINES_OWN_FIELDS, LOCAL] = [20, 206, 0x60, 9];
  const encoder = new FitEncoder();
  own.forEach(([name, unit], i) =>
    encoder.writeMessage(DESCRIPTION, [
      ...[0, i, Float32].map((value, number) => ({
        number,
        baseType: Uint8,
        size: 1,
        value,
      })),
      ...Object.entries({3: name, 8: unit}).map(([number, text]) => {
        const value = FitEncoder.string(text);
        return {number: +number, baseType: Text, size: value.length, value};
      }),
    ]),
  );
  // The encoder can't write such records. With no size in its header, a file is read to its end.
  return joinBytes([
    encoder.close().subarray(0, -2).fill(0, 4, 8),
    Uint8Array.of(DEFINES_OWN_FIELDS + LOCAL, 0, 0, RECORD, 0),
    Uint8Array.of(3, 253, 4, Uint32, 0, 4, Sint32, 1, 4, Sint32),
    Uint8Array.of(own.length, ...own.flatMap((_, i) => [i, 4, 0])),
    ...fixes.flatMap(({t, lat, lon}) => [
      Uint8Array.of(LOCAL),
      new Uint8Array(
        Int32Array.of(
          FitEncoder.toFitTimestamp(new Date(t)),
          (lat / 180) * 2 ** 31,
          (lon / 180) * 2 ** 31,
        ).buffer,
      ),
      new Uint8Array(Float32Array.from(own, ([, , value]) => value).buffer),
    ]),
  ]);
};

/** `fill` writes what follows the key and the time, from byte 9 on. */
export const vkxRow = (
  key: number,
  payloadBytes: number,
  t: number,
  fill: (view: DataView) => void,
): Uint8Array => {
  const view = new DataView(new ArrayBuffer(1 + payloadBytes));
  view.setUint8(0, key);
  view.setBigUint64(1, BigInt(t), true);
  fill(view);
  return new Uint8Array(view.buffer);
};

/** `rowsAfter` adds rows after the fix with that index. */
export const vkxFile = (
  fixes: Fix[],
  rowsAfter: Record<number, Uint8Array[]> = {},
  orientation: number[] = [],
): Uint8Array =>
  joinBytes([
    Uint8Array.of(0xff, 5, 0, 0, 0, 0, 0, 0),
    ...fixes.flatMap((fix, i) => [
      vkxRow(0x02, 44, fix.t, view => {
        view.setInt32(9, Math.round(fix.lat * 1e7), true);
        view.setInt32(13, Math.round(fix.lon * 1e7), true);
        view.setFloat32(17, mps(fix), true);
        view.setFloat32(21, (fix.cogDeg ?? 0) * RAD_PER_DEG, true);
        orientation.forEach((part, p) =>
          view.setFloat32(29 + 4 * p, part, true),
        );
      }),
      ...(rowsAfter[i] ?? []),
    ]),
  ]);

export const DEVICE_FILES: Record<
  string,
  (fixes: Fix[]) => string | Uint8Array
> = {
  GPX: gpxFile,
  TCX: fixes => tcxFile([[fixes]]),
  FIT: fixes => fitFile([fixes]),
  VKX: vkxFile,
  CSV: csvFile,
  NMEA: nmeaFile,
  'gzipped GPX': fixes => gzipSync(strToU8(gpxFile(fixes)), {mtime: 0}),
  'zipped CSV': fixes =>
    zipSync({log: strToU8(csvFile(fixes))}, {mtime: '2025-06-14'}),
};
