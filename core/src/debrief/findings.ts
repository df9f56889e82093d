import type {AnalysedSail, Shift, StartSummary} from '../analysis';
import {bestOf} from '../maths';
import {type ManoeuvreFigures, type SailFigures, sailFigures} from './figures';
import type {FindingId} from './findingTexts';

/** One sentence: `FINDING_TEXTS[id]`, filled with `values`. */
interface Finding {
  id: FindingId;
  values: Record<string, number | string>;
}

const MAX_FINDINGS = 5;
const MIN_SAIL_NM = 0.05;
/** In less time, even a boat under way may not get that far. */
const MIN_REST_S = 180;
/** A tack must hold 30 s, so sparser fixes can hide a pair of them. */
const SPARSE_FIX_S = 40;
/** GPS can't tell smaller losses, or smaller differences between them, from none. */
const NOTABLE_LOSS_M = 2;
const NOTABLE_GAIN_KN = 0.1;
/** With less time on a side, one gust decides the comparison. */
const MIN_SIDE_S = 120;

const say = (id: FindingId, values: Finding['values'] = {}): Finding[] => [
  {id, values},
];

/** An average speaks for them all only if at least half were measured. */
const fairLossM = ({count, measured, avgLossM}: ManoeuvreFigures) =>
  measured * 2 >= count ? avgLossM : null;

const aboutTacks = ({tacks, quickTacks}: SailFigures): Finding[] => {
  const {count, worst} = tacks;
  const lossM = fairLossM(tacks);
  const quick =
    quickTacks > count ? say('quickTacks', {count: quickTacks}) : [];
  if (count === 0) {
    return quickTacks > 0 ? quick : say('noTacks');
  }
  if (lossM === null || lossM < NOTABLE_LOSS_M) {
    return [...say(lossM === null ? 'tacks' : 'tacksFree', {count}), ...quick];
  }
  return [
    ...say('tacksCost', {count, lossM}),
    ...(worst && worst.lossM - lossM >= NOTABLE_LOSS_M
      ? say('worstTack', {turnAt: worst.t, lossM: worst.lossM})
      : []),
    ...quick,
  ];
};

const aboutGybes = ({gybes}: SailFigures): Finding[] => {
  const {count} = gybes;
  const lossM = fairLossM(gybes) ?? 0;
  if (count === 0) {
    return [];
  }
  return lossM < NOTABLE_LOSS_M
    ? say('gybes', {count})
    : say('gybesCost', {count, lossM});
};

const aboutSides = ({
  port: {upwind: port},
  starboard: {upwind: starboard},
}: SailFigures): Finding[] => {
  if (
    !port ||
    !starboard ||
    Math.min(port.durationS, starboard.durationS) < MIN_SIDE_S
  ) {
    return [];
  }
  const gainKn = starboard.avgSogKn - port.avgSogKn;
  return Math.abs(gainKn) < NOTABLE_GAIN_KN
    ? say('evenSides', {sogKn: port.avgSogKn + gainKn / 2})
    : say('fasterSide', {
        side: gainKn > 0 ? 'starboard' : 'port',
        gainKn: Math.abs(gainKn),
      });
};

const aboutStart = ({
  lineDistAtGunM,
  speedAtGunKn: sogKn,
  secondsLate,
}: StartSummary): Finding[] => {
  const distanceM = Math.abs(lineDistAtGunM);
  if (lineDistAtGunM <= -1) {
    return say('startOver', {distanceM});
  }
  if (secondsLate === null) {
    return say('startBehind', {distanceM});
  }
  return secondsLate < 1
    ? say('startOnTime', {sogKn})
    : say('startLate', {seconds: Math.round(secondsLate), distanceM, sogKn});
};

const aboutShifts = (shifts: Shift[]): Finding[] => {
  const biggest = bestOf(shifts, ({deltaDeg}) => Math.abs(deltaDeg));
  return biggest
    ? say('shift', {
        shiftAt: biggest.t,
        degrees: Math.abs(biggest.deltaDeg),
        direction: biggest.deltaDeg < 0 ? 'left' : 'right',
        effect: biggest.effect,
      })
    : [];
};

const aboutAngle = ({
  tackingAngleDeg,
  both: {upwind},
}: SailFigures): Finding[] =>
  tackingAngleDeg !== null && upwind
    ? say('tackingAngle', {degrees: tackingAngleDeg, vmgKn: upwind.vmgKn})
    : [];

/** What a coach would say first, in three to five sentences; in one, where there was no sailing. */
export const findings = (sail: AnalysedSail): Finding[] => {
  const {distanceNm, durationS, maxSogKn, points} = sail;
  if (distanceNm < MIN_SAIL_NM) {
    return say(durationS < MIN_REST_S ? 'tooShort' : 'atRest');
  }
  const distance = say('distance', {distanceNm, maxSogKn});
  const fixEveryS = durationS / (points - 1);
  const sparse =
    fixEveryS >= SPARSE_FIX_S
      ? say('sparse', {minutes: Math.round(fixEveryS / 60)})
      : [];
  // Of several starts none speaks for the day: each race has its own findings.
  const start = sail.starts.length === 1 ? aboutStart(sail.starts[0]) : [];
  if (!sail.wind) {
    return [...distance, ...sparse, ...start, ...say('noBeat')];
  }
  const figures = sailFigures(sail);
  return [
    ...aboutTacks(figures),
    ...sparse,
    ...aboutSides(figures),
    ...start,
    ...aboutShifts(sail.shifts),
    ...aboutAngle(figures),
    ...aboutGybes(figures),
    ...distance,
    ...(figures.both.all
      ? say('average', {sogKn: figures.both.all.avgSogKn})
      : []),
  ].slice(0, MAX_FINDINGS);
};

export interface FindingFormats {
  metres: (metres: number) => string;
  nauticalMiles: (nm: number) => string;
  knots: (kn: number) => string;
  time: (ms: number) => string;
}

/** A finding's values as its text wants them, in the reader's own units and clock. */
export const findingValues = (
  {values}: Finding,
  formats: FindingFormats,
): Finding['values'] => {
  const show = (name: string, value: number | string) => {
    if (typeof value === 'string') {
      return value;
    }
    if (name.endsWith('At')) {
      return formats.time(value);
    }
    if (name.endsWith('Kn')) {
      return formats.knots(value);
    }
    if (name.endsWith('Nm')) {
      return formats.nauticalMiles(value);
    }
    return name.endsWith('M') ? formats.metres(value) : value;
  };
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, show(name, value)]),
  );
};
