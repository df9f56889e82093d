import {
  METRES_PER_MILE,
  METRES_PER_NM,
  MPS_PER_KN,
  RAD_PER_DEG,
} from '../../geo';
import {foldName} from '../../text';
import type {Quantity} from './instruments';

const MAX_NAME_LENGTH = 50;

/** A column's name as bare letters and digits. Of Sailmon's "SOG - Speed over Ground", the words. */
export const plainName = (name: string): string =>
  name.length > MAX_NAME_LENGTH
    ? ''
    : foldName(
        name.replace(
          /^\s*[a-z]{3}(?: - | +(?=(?:speed|course) over|heading|true wind|apparent wind))/i,
          '',
        ),
      ).replace(/[^a-z\d]/g, '');

/** Each unit's spellings, and what one of it is in ours. */
type Units = [string, number][];

export const SPEED_UNITS: Units = [
  ['kn|kts?|knots', 1],
  ['ms|mps', 1 / MPS_PER_KN],
  ['kmh|kph', 1000 / METRES_PER_NM],
  ['mph', METRES_PER_MILE / METRES_PER_NM],
];
const SPEED: Units = [['', 1], ...SPEED_UNITS];
const ANGLE: Units = [
  ['|deg|degrees', 1],
  ['rad|radians', 1 / RAD_PER_DEG],
];

const HEADING = 'hdg|heading';
const WIND_FROM = 'twd|(?:true)?wind(?:dir|direction|from)';
const MAGNETIC = '(?:deg)?(?:m|mag|magnetic)';
const TRUE = '(?:deg)?(?:t|true)';

/** Where several columns give one quantity, the first of these wins. */
const NAMES: [Quantity, string, Units, 'unstatedNorth'?][] = [
  ['headingDeg', `hdt|trueheading|(?:${HEADING})${TRUE}`, ANGLE],
  [
    'magneticHeadingDeg',
    `hdm|mag(?:netic)?heading|(?:${HEADING})${MAGNETIC}`,
    ANGLE,
  ],
  ['headingDeg', HEADING, ANGLE, 'unstatedNorth'],
  ['heelDeg', '(?:heel|roll)(?:angle)?', ANGLE],
  ['boatSpeedKn', 'bspd?|stw|speedthroughwater|waterspeed', SPEED],
  ['boatSpeedKn', 'boatspeed', SPEED],
  ['windFromDeg', `(?:${WIND_FROM})${TRUE}`, ANGLE],
  ['magneticWindFromDeg', `(?:${WIND_FROM})${MAGNETIC}`, ANGLE],
  ['windFromDeg', WIND_FROM, ANGLE, 'unstatedNorth'],
  ['windKn', 'tws|truewindspeed|windspeedtrue', SPEED],
  ['windKn', 'wind(?:speed)?', SPEED_UNITS],
  ['trueAngleDeg', 'twa|truewindangle|windangletrue', ANGLE],
  ['apparentAngleDeg', 'awa|apparentwindangle|windangleapparent', ANGLE],
  ['apparentKn', 'aws|apparentwindspeed|windspeedapparent', SPEED],
];

const PATTERNS = NAMES.flatMap(([quantity, names, units, north]) =>
  units.map(([unit, scale]) => ({
    quantity,
    pattern: new RegExp(`^(?:${names})(?:${unit})$`),
    scale,
    statesNorth: !north,
  })),
);

export interface NorthClaim {
  quantity: Quantity;
  /** False for a heading or a wind that could be true or magnetic. */
  statesNorth: boolean;
}

export interface InstrumentField extends NorthClaim {
  /** Its place among the names. */
  index: number;
  scale: number;
}

/** The instruments among a table's columns or a FIT file's fields, given by `plainName`. */
export const findInstruments = (names: string[]): InstrumentField[] => {
  const found = new Map<string, InstrumentField>();
  for (const {pattern, ...field} of PATTERNS) {
    const index = names.findIndex(name => pattern.test(name));
    const subject = field.quantity.replace('magnetic', '').toLowerCase();
    if (index >= 0 && !found.has(subject)) {
      found.set(subject, {...field, index});
    }
  }
  // With no direction beside it, a bare "wind speed" may well be the apparent one.
  const windName = names[found.get('windkn')?.index ?? -1];
  if (!found.has('windfromdeg') && !/tws|true/.test(windName)) {
    found.delete('windkn');
  }
  return [...found.values()];
};
