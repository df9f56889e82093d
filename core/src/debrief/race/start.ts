import type {AnalysedSail, Race} from '../../analysis';
import {
  cosDeg,
  distanceM,
  type Line,
  MPS_PER_KN,
  planeAt,
  RAD_PER_DEG,
} from '../../geo';
import {clamp} from '../../maths';
import {favouredEnd, lineFrame} from '../../start';
import {SECOND_MS} from '../../time';
import {courseOver, secondsIn, stepsIn} from '../../timeline';
import {positionAt} from '../../track';
import {wasOver} from '../aboutStart';
import {around, dipAround, holds, usualKn} from './pace';
import {sampleOf} from './turns';
import type {LineBias, Loss, StartFigures} from './types';

const PRE_START_S = [-120, 0] as const;
const SETTLED_S = [20, 180] as const;
const BUILD_UP_S = [0, 90] as const;
const RESTART_S = [0, 180] as const;
/** The wind at the line is not known better than this. */
const SQUARE_WITHIN_DEG = 5;

const biasOf = (
  {timeline, wind}: AnalysedSail,
  line: Line,
  crossed: number,
  vmgKn: number,
): LineBias => {
  const windDeg = wind!.fromDegAt(timeline.t[crossed]);
  const {end, advantageM} = favouredEnd(line, windDeg);
  const lengthM = distanceM(line.pin, line.boat);
  if (
    !end ||
    advantageM < lengthM * Math.sin(SQUARE_WITHIN_DEG * RAD_PER_DEG)
  ) {
    return {end: null, advantageM: 0, gaveAwayM: 0, gaveAwayS: 0};
  }
  const plane = planeAt(line[end]);
  const other = plane.toPoint(line[end === 'pin' ? 'boat' : 'pin']);
  const boat = plane.toPoint(positionAt(timeline.track, timeline.t[crossed])!);
  const along = (boat.x * other.x + boat.y * other.y) / lengthM ** 2;
  const gaveAwayM = advantageM * clamp(along, 0, 1);
  return {
    end,
    advantageM,
    gaveAwayM,
    gaveAwayS: Math.round(gaveAwayM / (vmgKn * MPS_PER_KN)),
  };
};

/** From the gun until the boat was last behind the line. */
const restartOf = (
  {timeline}: AnalysedSail,
  race: Race,
  line: Line,
): Loss | null => {
  const frame = lineFrame(line, courseOver(timeline, race.legs[0]));
  const {from, to} = around(timeline, race.from, RESTART_S, race.legs[0]);
  for (let i = to; i > from; i--) {
    if (frame.distanceM(positionAt(timeline.track, timeline.t[i])!) > 0) {
      return {from, to: i, lossS: secondsIn(timeline, {from, to: i})};
    }
  }
  return null;
};

export const measureStart = (
  sail: AnalysedSail,
  race: Race,
  tackingDeg: number,
): StartFigures => {
  const {timeline} = sail;
  const {
    line,
    gun,
    legs: [first],
  } = race;
  const summary = sail.starts.find(
    ({gunAt}) =>
      Math.abs(Date.parse(gunAt) - gun.t) <= timeline.stepS * SECOND_MS,
  );
  const restart =
    line && summary && wasOver(summary) ? restartOf(sail, race, line) : null;
  const lateS = summary?.secondsLate ?? 0;
  const crossed = Math.min(
    restart?.to ?? race.from + (lateS > 0 ? stepsIn(timeline, lateS) : 0),
    first.to,
  );
  const settled = around(timeline, crossed, SETTLED_S, first);
  const fullSpeedKn = usualKn(
    timeline,
    settled.from < settled.to ? settled : first,
  );
  const {isClear, ...buildUp} = dipAround(
    timeline,
    crossed,
    fullSpeedKn,
    around(timeline, crossed, BUILD_UP_S, first),
  );
  return {
    ...around(
      timeline,
      race.from,
      PRE_START_S,
      timeline.segments.find(segment => holds(segment, race.from))!,
    ),
    speedAtGunKn:
      summary?.speedAtGunKn ?? timeline.sogKn[sampleOf(timeline, gun)],
    fullSpeedKn,
    lineDistAtGunM: summary?.lineDistAtGunM ?? null,
    secondsLate: summary?.secondsLate ?? null,
    restart,
    buildUp: race.source === 'entered' && isClear ? buildUp : null,
    bias:
      line && first.kind === 'beat'
        ? biasOf(sail, line, crossed, fullSpeedKn * cosDeg(tackingDeg / 2))
        : null,
  };
};
