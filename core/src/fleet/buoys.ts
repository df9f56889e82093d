import type {AnalysedSail} from '../analysis';
import type {Point} from '../geo';
import {bestOf, median, sumOf} from '../maths';
import {stepsIn} from '../timeline';
import {apartM, commonest, type Corner, middleOf, pointOf} from './corners';

/** Any closer, and two buoys can't be told from one. */
const NARROWEST_GATE_M = 20;
/** Of the boats, at least this share takes the less popular buoy of a gate. */
const MIN_GATE_SHARE = 0.1;
/** A rounding's turn is read this long before and after it. */
const ROUNDING_S = 16;
/** A boat's own reading of a rounding is out by less than this. */
const MISREAD_S = 90;
/** A degree of altered course speaks for a buoy as much as passing this much nearer does. */
const ALTERING = {overS: 40, metresADeg: 3};
/** From this many boats, the middle of their corners is the buoy. */
export const ENOUGH_CORNERS = 5;
/** The shares of the last leg's time by which boats may have run on past the finish. */
const RUN_ON = [0.05, 0.1, 0.15, 0.2, 0.25, 0.3];
/** A finishing line squeezes the fleet to this share of its width further on. */
const SQUEEZE = 0.7;
/** A fleet in line astern still seems this wide, and its width changes by chance. */
const NOISE_WIDTH_M = 4;

/** Where a boat came nearest to a point, round about her corner. */
const passOf = ({sail, sample}: Corner, point: Point) => {
  const {x, y} = sail.timeline;
  const steps = stepsIn(sail.timeline, MISREAD_S);
  const last = Math.min(x.length - 1, sample + steps);
  let [nearest, least] = [sample, Infinity];
  for (let i = Math.max(0, sample - steps); i <= last; i++) {
    const squared = (x[i] - point.x) ** 2 + (y[i] - point.y) ** 2;
    if (squared < least) {
      nearest = i;
      least = squared;
    }
  }
  return {sample: nearest, missM: Math.sqrt(least)};
};

/** How far from the buoys the boats typically passed. */
export const spreadM = (corners: Corner[], buoys: Point[]): number =>
  median(
    corners.map(at => Math.min(...buoys.map(buoy => passOf(at, buoy).missM))),
  );

/** How far a boat bore away or headed up at a sample. A tack or a gybe is neither. */
const alteredDeg = ({timeline}: AnalysedSail, sample: number): number => {
  const {anglesDeg} = timeline;
  const steps = stepsIn(timeline, ALTERING.overS);
  let sumDeg = 0;
  for (let i = 1; i <= steps; i++) {
    sumDeg +=
      Math.abs(anglesDeg[sample + i]) - Math.abs(anglesDeg[sample - i]) || 0;
  }
  return Math.abs(sumDeg) / steps;
};

/** Of a few boats, one may have misread the rounding. The buoy is at the corner where they all passed near and altered course. */
const buoyOf = (corners: Corner[]): Point =>
  corners.length >= ENOUGH_CORNERS
    ? middleOf(corners)
    : bestOf(corners, at =>
        sumOf(corners, other => {
          const {sample, missM} = passOf(other, at);
          return ALTERING.metresADeg * alteredDeg(other.sail, sample) - missM;
        }),
      )!;

const turnsToPort = ({sail: {timeline}, sample}: Corner): boolean => {
  const steps = stepsIn(timeline, ROUNDING_S);
  const {courseDeg} = timeline;
  return courseDeg[sample + steps] < courseDeg[sample - steps];
};

/** Only where the course doubles back can there be a gate. */
const doublesBack = ({before, after}: Corner) =>
  before === 'beat' ? after === 'run' : before === 'run' && after !== null;

/** Where the boats turned: one buoy, or a gate's two, which they round in opposite directions. */
export const buoysOf = (corners: Corner[]): Point[] => {
  const sides = [true, false].map(toPort =>
    corners.filter(corner => turnsToPort(corner) === toPort),
  );
  if (
    commonest(corners.map(doublesBack)) &&
    sides.every(({length}) => length >= MIN_GATE_SHARE * corners.length)
  ) {
    const buoys = sides.map(buoyOf);
    const leastM = Math.max(NARROWEST_GATE_M, 2 * spreadM(corners, buoys));
    if (apartM(buoys[0], buoys[1]) > leastM) {
      return buoys;
    }
  }
  return [buoyOf(corners)];
};

/** Boats run on past the finish before they slow, so it is where the fleet was narrowest, if it clearly narrowed. */
export const finishOf = (corners: Corner[]): Point => {
  const stopped = middleOf(corners);
  if (corners.length < ENOUGH_CORNERS) {
    return stopped;
  }
  const places = RUN_ON.map(share =>
    middleOf(
      corners.map(({sail, sample, legFrom}) =>
        pointOf(sail, Math.round(sample - share * (sample - legFrom))),
      ),
    ),
  );
  const widthsM = places.map(place => spreadM(corners, [place]));
  const neck = widthsM.indexOf(Math.min(...widthsM));
  // A fleet that is still narrowing at the last of them is only fanning out from the mark before.
  return neck < places.length - 1 &&
    Math.max(widthsM[neck], NOISE_WIDTH_M) <
      SQUEEZE * spreadM(corners, [stopped])
    ? places[neck]
    : stopped;
};
