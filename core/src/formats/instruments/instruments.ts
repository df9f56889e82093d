import {directionDeg, type LatLon, RAD_PER_DEG, wrap360} from '../../geo';
import {DAY_MS, SECOND_MS} from '../../time';
import type {Channel, Fix} from '../../track';
import {thousandths} from '../numbers';
import {variationDeg} from './variation';

/** What instruments report. The wind's angles are from the bow, positive to starboard. */
export type Quantity =
  | Channel
  | 'magneticHeadingDeg'
  | 'magneticWindFromDeg'
  | 'trueAngleDeg'
  | 'apparentAngleDeg'
  | 'apparentKn';

/** Instruments report at their own pace, so a value stands for the fixes of this long. */
const FRESH_MS = 5 * SECOND_MS;
/** Any slower, and the course over the ground says nothing of where the bow points. */
const MIN_STEERAGE_KN = 1.5;
/** A paddle wheel that shows less than this share of the speed over the ground is fouled. */
const MIN_LOG_SHARE = 1 / 3;
/** Over this many degrees of latitude or longitude, the variation hardly changes. */
const SAME_VARIATION_DEG = 0.5;

/** Keeps one boat's latest readings, and turns them into the channels of her next fix. */
export const createInstruments = () => {
  // A reading's time is that of the first fix after it.
  const latest: Partial<Record<Quantity, {value: number; t: number | null}>> =
    {};
  let hasReadings = false;
  let variation: (LatLon & {t: number; deg: number}) | undefined;
  let nowMs = NaN;

  /** `NaN` is no reading. */
  const report = (quantity: Quantity, value: number): void => {
    if (Number.isFinite(value)) {
      latest[quantity] = {value, t: null};
      hasReadings = true;
    }
  };

  const read = (quantity: Quantity): number | undefined => {
    const reading = latest[quantity];
    return reading && Math.abs(nowMs - (reading.t ??= nowMs)) <= FRESH_MS
      ? reading.value
      : undefined;
  };

  const madeTrue = (magneticDeg: number | undefined, fix: Fix) => {
    if (magneticDeg === undefined) {
      return undefined;
    }
    const {t, lat, lon} = fix;
    if (
      !variation ||
      Math.abs(t - variation.t) > DAY_MS ||
      Math.abs(lat - variation.lat) > SAME_VARIATION_DEG ||
      Math.abs(lon - variation.lon) > SAME_VARIATION_DEG
    ) {
      variation = {t, lat, lon, deg: variationDeg(fix, t)};
    }
    return magneticDeg + variation.deg;
  };

  /** The apparent wind, less the wind of the boat's own way. */
  const fromApparent = (speedKn: number) => {
    const angle = (read('apparentAngleDeg') ?? NaN) * RAD_PER_DEG;
    const kn = read('apparentKn') ?? NaN;
    const abeamKn = kn * Math.sin(angle);
    const aheadKn = kn * Math.cos(angle) - speedKn;
    return {
      angleDeg: directionDeg(abeamKn, aheadKn),
      kn: Math.sqrt(abeamKn * abeamKn + aheadKn * aheadKn),
    };
  };

  /** Every reading is read, wanted or not, so that it ages. */
  const addTo = (fix: Fix): void => {
    if (!hasReadings || Number.isNaN(fix.t + fix.lat + fix.lon)) {
      return;
    }
    nowMs = fix.t;
    const sogKn = fix.sogKn ?? NaN;
    const boatSpeedKn = read('boatSpeedKn') ?? NaN;
    const compassDeg = madeTrue(read('magneticHeadingDeg'), fix);
    const headingDeg = read('headingDeg') ?? compassDeg;
    const bowDeg =
      headingDeg ?? (sogKn >= MIN_STEERAGE_KN ? (fix.cogDeg ?? NaN) : NaN);
    const isLogSound = boatSpeedKn >= (sogKn || 0) * MIN_LOG_SHARE;
    const worked = fromApparent(isLogSound ? boatSpeedKn : sogKn);
    const angleDeg = read('trueAngleDeg') ?? worked.angleDeg;
    const compassWindDeg = madeTrue(read('magneticWindFromDeg'), fix);
    const windDeg = read('windFromDeg') ?? compassWindDeg ?? bowDeg + angleDeg;

    fix.headingDeg = thousandths(wrap360(headingDeg ?? NaN));
    fix.heelDeg = thousandths(read('heelDeg') ?? NaN);
    fix.boatSpeedKn = thousandths(boatSpeedKn);
    fix.windFromDeg = thousandths(wrap360(windDeg));
    fix.windKn = thousandths(read('windKn') ?? worked.kn);
  };

  return {report, addTo};
};

export type Instruments = ReturnType<typeof createInstruments>;
