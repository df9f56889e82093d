import {METRES_PER_MILE, METRES_PER_NM, MPS_PER_KN} from '../../geo';
import type {Instruments} from '../instruments/instruments';
import {numberOf} from '../numbers';

const KNOTS_PER: Partial<Record<string, number>> = {
  N: 1,
  M: 1 / MPS_PER_KN,
  K: 1000 / METRES_PER_NM,
  S: METRES_PER_MILE / METRES_PER_NM,
};

/** The first speed among the pairs of a value and its unit, from `at` on. */
const speedKn = (fields: string[], at: number): number => {
  let kn = NaN;
  for (let i = at; i < fields.length && Number.isNaN(kn); i += 2) {
    kn = numberOf(fields[i]) * (KNOTS_PER[fields[i + 1]] ?? NaN);
  }
  return kn;
};

/** A value and the side that it is on. */
const signed = (fields: string[], at: number, negative: string): number =>
  numberOf(fields[at]) * (fields[at + 1] === negative ? -1 : 1);

type Sentence = (fields: string[], report: Instruments['report']) => void;

/**
 * What each instrument's sentence reports; field 0 is its name. A variation that a sentence states
 * is passed over, since it is so often unset: the model's is used for every magnetic direction.
 */
export const INSTRUMENT_SENTENCES: Record<string, Sentence> = {
  HDT: (fields, report) => report('headingDeg', numberOf(fields[1])),
  HDM: (fields, report) => report('magneticHeadingDeg', numberOf(fields[1])),
  HDG: (fields, report) => {
    const deviationDeg = signed(fields, 2, 'W') || 0;
    report('magneticHeadingDeg', numberOf(fields[1]) + deviationDeg);
  },
  VHW: (fields, report) => {
    // A log with no compass behind it sends zeros, and one with no variation the same twice.
    const [trueDeg, magneticDeg] = [numberOf(fields[1]), numberOf(fields[3])];
    report('headingDeg', (trueDeg !== magneticDeg && trueDeg) || NaN);
    report('magneticHeadingDeg', magneticDeg || NaN);
    report('boatSpeedKn', speedKn(fields, 5));
  },
  MWV: (fields, report) => {
    const isTrue = fields[2] === 'T';
    if (fields[5] !== 'V') {
      report(isTrue ? 'trueAngleDeg' : 'apparentAngleDeg', numberOf(fields[1]));
      report(isTrue ? 'windKn' : 'apparentKn', speedKn(fields, 3));
    }
  },
  MWD: (fields, report) => {
    report('windFromDeg', numberOf(fields[1]));
    report('magneticWindFromDeg', numberOf(fields[3]));
    report('windKn', speedKn(fields, 5));
  },
  VWR: (fields, report) => {
    report('apparentAngleDeg', signed(fields, 1, 'L'));
    report('apparentKn', speedKn(fields, 3));
  },
  VWT: (fields, report) => {
    report('trueAngleDeg', signed(fields, 1, 'L'));
    report('windKn', speedKn(fields, 3));
  },
  // Any number of transducers, each as its kind, value, unit and name.
  XDR: (fields, report) => {
    const name = fields.findIndex(field =>
      /^(?:M5_)?(?:HEEL|ROLL)$/.test(field),
    );
    if (fields[name - 1] === 'D') {
      report('heelDeg', numberOf(fields[name - 2]));
    }
  },
};
