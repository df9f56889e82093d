import {MPS_PER_KN} from '../geo';

/** Above a motorway's, so that a drive home survives to be recognised and trimmed. */
export const MAX_SPEED_MPS = 60;

const SPEED = {min: 0, max: MAX_SPEED_MPS / MPS_PER_KN, circular: false};
/** Degrees true. */
const DIRECTION = {min: 0, max: 360, circular: true};

/**
 * Every column that a segment can have, in the order in which they are stored, with the values
 * that can be true. Every fix has its `position`. The `receiver`'s columns are always there, with
 * `null` for unknown. An instrument's `channel` is there only in a segment that has a value for it.
 */
export const COLUMNS = {
  /** Epoch milliseconds. Later than this, ISO 8601 times no longer sort as text. */
  t: {kind: 'position', min: 0, max: Date.UTC(9999, 0), circular: false},
  lat: {kind: 'position', min: -90, max: 90, circular: false},
  lon: {kind: 'position', min: -180, max: 180, circular: true},
  sogKn: {kind: 'receiver', ...SPEED},
  cogDeg: {kind: 'receiver', ...DIRECTION},
  accuracyM: {kind: 'receiver', min: -Infinity, max: Infinity, circular: false},
  headingDeg: {kind: 'channel', ...DIRECTION},
  /** Positive with the starboard side down. */
  heelDeg: {kind: 'channel', min: -180, max: 180, circular: false},
  /** Through the water. */
  boatSpeedKn: {kind: 'channel', ...SPEED},
  /** The true wind. */
  windFromDeg: {kind: 'channel', ...DIRECTION},
  windKn: {kind: 'channel', ...SPEED},
} as const;

export type Column = keyof typeof COLUMNS;
type Kind = (typeof COLUMNS)[Column]['kind'];
export type ColumnOf<Wanted extends Kind> = {
  [Name in Column]: (typeof COLUMNS)[Name]['kind'] extends Wanted
    ? Name
    : never;
}[Column];
export type Channel = ColumnOf<'channel'>;

export const COLUMN_NAMES = Object.keys(COLUMNS) as Column[];

const columnsOf = <Wanted extends Kind>(...kinds: Wanted[]) =>
  COLUMN_NAMES.filter((name): name is ColumnOf<Wanted> =>
    kinds.some(kind => kind === COLUMNS[name].kind),
  );

export const CHANNELS = columnsOf('channel');
/** The columns whose values may be unknown. */
export const READINGS = columnsOf('receiver', 'channel');

/** `null` for a value that can't be true, such as the -1 with which phones say "unknown". */
export const knownReading = (
  name: (typeof READINGS)[number],
  value: number | null,
): number | null => {
  const {min, max, circular} = COLUMNS[name];
  if (value === null || !(value >= min && value <= max)) {
    return null;
  }
  return circular ? value % 360 : value;
};
