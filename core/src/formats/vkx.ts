import {distanceM, type LatLon, MPS_PER_KN, RAD_PER_DEG, wrap360} from '../geo';
import {isoTime} from '../time';
import {joinBytes} from './bytes';
import {TrackFileError} from './errors';
import {createInstruments} from './instruments/instruments';
import type {Log} from './log';
import {knotsOf, thousandths} from './numbers';
import {isBelievable} from './times';
import type {Reader} from './types';

// Vakaros's format (github.com/vakaros/vkx): little-endian rows of a key byte and a fixed payload.
const PAGE_HEADER = 0xff;
const POSITION = 0x02;
const TIMER = 0x04;
const LINE_END = 0x05;
const APPARENT_WIND = 0x0a;
const WATER_SPEED = 0x0b;
const RACE_START = 3;
const TIME_BYTES = 8;
const PAYLOAD_BYTES = new Map([
  [PAGE_HEADER, 7],
  [POSITION, 44],
  [TIMER, 13],
  [LINE_END, 17],
  [0xfe, 2],
  [0x01, 32],
  [0x03, 20],
  [0x06, 18],
  [0x07, 12],
  [0x08, 13],
  [APPARENT_WIND, 16],
  [WATER_SPEED, 16],
  [0x0c, 12],
  [0x0e, 16],
  [0x0f, 16],
  [0x10, 12],
  [0x20, 13],
  [0x21, 52],
]);
/** A line's end further than this from the boat at the gun is another day's, or not set. */
const MAX_LINE_AWAY_M = 5000;

/** FF FE begins UTF-16 text, and FF D8 a photo; a page header has a small version number. */
export const isVkx = (head: Uint8Array): boolean =>
  head[0] === PAGE_HEADER && head[1] < 0x80;

export const createVkxReader = (log: Log): Reader<Uint8Array> => {
  const {report, addTo} = createInstruments();
  log.northClaims = [{quantity: 'headingDeg', statesNorth: true}];
  let rest = new Uint8Array(0);
  let boatAt: LatLon | undefined;
  // The pin, then the boat end, as last pinged.
  const ends: (LatLon | undefined)[] = [];

  const isNear = (end: LatLon | undefined): end is LatLon =>
    !!end &&
    !!boatAt &&
    Math.abs(end.lat) <= 90 &&
    Math.abs(end.lon) <= 180 &&
    distanceM(end, boatAt) <= MAX_LINE_AWAY_M;

  const addStart = (t: number) => {
    const [pin, boat] = ends;
    const hasLine = isNear(pin) && isNear(boat) && distanceM(pin, boat) > 0;
    if (isBelievable(t)) {
      log.starts.push({gunAt: isoTime(t), ...(hasLine && {line: {pin, boat}})});
    }
  };

  /** A unit quaternion, from true north, east and down to the boat. */
  const readOrientation = (view: DataView, at: number) => {
    const w = view.getFloat32(at, true);
    const x = view.getFloat32(at + 4, true);
    const y = view.getFloat32(at + 8, true);
    const z = view.getFloat32(at + 12, true);
    if (Math.abs(w * w + x * x + y * y + z * z - 1) < 0.1) {
      const yaw = Math.atan2(2 * (w * z + x * y), 1 - 2 * (y * y + z * z));
      const roll = Math.atan2(2 * (w * x + y * z), 1 - 2 * (x * x + y * y));
      report('headingDeg', yaw / RAD_PER_DEG);
      report('heelDeg', roll / RAD_PER_DEG);
    }
  };

  const readRow = (key: number, view: DataView, at: number) => {
    const t = view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;
    if (key === POSITION) {
      const fix = {
        t,
        lat: view.getInt32(at + 8, true) / 1e7,
        lon: view.getInt32(at + 12, true) / 1e7,
        sogKn: knotsOf(view.getFloat32(at + 16, true)),
        cogDeg: thousandths(
          wrap360(view.getFloat32(at + 20, true) / RAD_PER_DEG),
        ),
        accuracyM: null,
      };
      readOrientation(view, at + 28);
      addTo(fix);
      log.add(fix);
      boatAt = fix;
    } else if (key === LINE_END) {
      ends[view.getUint8(at + 8)] = {
        lat: view.getFloat32(at + 9, true),
        lon: view.getFloat32(at + 13, true),
      };
    } else if (key === APPARENT_WIND) {
      report('apparentAngleDeg', view.getFloat32(at + 8, true));
      report('apparentKn', view.getFloat32(at + 12, true) / MPS_PER_KN);
    } else if (key === WATER_SPEED) {
      report('boatSpeedKn', view.getFloat32(at + 8, true) / MPS_PER_KN);
    } else if (key === TIMER && view.getUint8(at + 8) === RACE_START) {
      addStart(t);
    }
  };

  return {
    write: chunk => {
      const bytes = joinBytes([rest, chunk]);
      const view = new DataView(bytes.buffer);
      let at = 0;
      while (at < bytes.length) {
        const key = bytes[at];
        const size = PAYLOAD_BYTES.get(key);
        if (size === undefined) {
          throw new TrackFileError('damaged', {format: 'VKX'});
        }
        if (at + size >= bytes.length) {
          break;
        }
        if (size > TIME_BYTES) {
          readRow(key, view, at + 1);
        }
        at += 1 + size;
      }
      rest = bytes.subarray(at);
    },
    // Half a row at the end is a unit switched off while writing.
    end: () => {},
  };
};
