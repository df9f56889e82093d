import {
  findInstruments,
  type InstrumentField,
  plainName,
  SPEED_UNITS,
} from '../instruments/names';

/** Where each value is in a row; -1 for one that the table lacks. */
export interface Columns {
  time: number;
  /** Set where the date has a column of its own. */
  date: number;
  lat: number;
  lon: number;
  northSouth: number;
  eastWest: number;
  speed: number;
  knotsPerUnit: number;
  course: number;
  accuracy: number;
  boat: number;
  instruments: InstrumentField[];
  /** The header says that the times are in UTC. */
  isUtc: boolean;
}

const named = (names: string, suffixes: string) =>
  new RegExp(
    `^(?:gps|gnss|position|pos|location)?(?:${names})(?:${suffixes})*$`,
  );

const DEGREES = 'degrees|deg|decimal|dd|wgs84|true|[netyx]';
const TIME_UNITS = 'utc|gmt|iso|8601|unix|epoch|[mun]?s|sec|seconds|millis|z';
const TIME_OF_DAY = 'time|hora|heure|ora|czas|zeit|uhrzeit';
const DATE = 'date|data|fecha|datum';

const LAT = named(
  'lat|latitude?|latitudine|szerokosc(?:geograficzna)?|breitengrad',
  DEGREES,
);
const LON = named(
  'lon|lng|long|longitude?|longitudine|dlugosc(?:geograficzna)?|langengrad',
  DEGREES,
);
const DATES = named(`(?:utc)?(?:${DATE})`, TIME_UNITS);
/** The likeliest to hold a full time in UTC come first. */
const TIMES = [
  named(
    `utc(?:date)?(?:time)?(?:stamp)?|isodatetime|(?:${TIME_OF_DAY})utc`,
    TIME_UNITS,
  ),
  named(
    `(?:unix|epoch)?timestamp|(?:${DATE})(?:and|et|[eiy])?(?:${TIME_OF_DAY})`,
    TIME_UNITS,
  ),
  named('(?:unix|epoch)(?:time)?|(?:recorded|created)at', TIME_UNITS),
  named(`${TIME_OF_DAY}|ts?|localtime`, TIME_UNITS),
  DATES,
];
const SPEED = 'sog|speedoverground|speed|velocidade?|vitesse|velocita|predkosc';
/** A bare "speed" could be in any unit, so it is left for the positions to give. */
const SPEEDS: [RegExp, number][] = [
  [named('sog|speedoverground', ''), 1],
  ...SPEED_UNITS.map(([unit, knots]): [RegExp, number] => [
    named(`(?:${SPEED})(?:${unit})`, ''),
    knots,
  ]),
];
const COURSES = [
  named('cog|courseoverground', DEGREES),
  named('course', DEGREES),
];
const ACCURACY = named('(?:horizontal)?accuracy|hacc', 'm');
const BOAT =
  /^(?:(?:boat|yacht|vessel|competitor|team|sailor|tracker|device)(?:name|id)?|sail(?:no|nr|number)|mmsi|barco|bateau|barca|lodz|jacht|boot)$/;

/** The columns that `row` names, if it is a header with a position in it. */
export const findColumns = (row: string[]): Columns | null => {
  const names = row.map(plainName);
  const find = (...patterns: RegExp[]) =>
    patterns
      .map(pattern => names.findIndex(name => pattern.test(name)))
      .find(index => index >= 0) ?? -1;
  const lat = find(LAT);
  const lon = find(LON);
  if (lat < 0 || lon < 0) {
    return null;
  }
  const speed = SPEEDS.find(([pattern]) => find(pattern) >= 0);
  const time = find(...TIMES);
  return {
    time,
    date: find(DATES),
    lat,
    lon,
    northSouth: find(/^(?:ns|lat(?:itude)?(?:ref|dir|hemisphere))$/),
    eastWest: find(/^(?:ew|lon(?:gitude)?(?:ref|dir|hemisphere))$/),
    speed: speed ? find(speed[0]) : -1,
    knotsPerUnit: speed?.[1] ?? 1,
    course: find(...COURSES),
    accuracy: find(ACCURACY),
    boat: find(BOAT),
    instruments: findInstruments(names),
    isUtc: /utc|gmt|z$/.test(names[time]),
  };
};
