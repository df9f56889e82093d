import type {AnalysedSail} from '../analysis';
import {sumOf} from '../maths';
import {secondsIn, withoutStretches} from '../timeline';
import {aboutGybes, aboutTacks} from './aboutManoeuvres';
import {aboutSides} from './aboutSides';
import {aboutStart} from './aboutStart';
import {aboutWind} from './aboutWind';
import {type SailFigures, sailFigures} from './figures';
import {type Finding, say} from './finding';

/** What a sail means. Sentences quote `figures`, and so do the tables beside them. */
export interface Debrief {
  figures: SailFigures;
  /** What a coach would say first. */
  sailing: Finding[];
  wind: Finding[];
  /** How to read the table of port against starboard. */
  sides: Finding[];
}

/** Plainer facts fill a debrief up to this. */
const FULL_DEBRIEF = 5;
const MIN_SAIL_NM = 0.05;
/** In less time, even a boat under way may not get that far. */
const MIN_REST_S = 180;
/** A tack must hold 30 s, so sparser fixes can hide a pair of them. */
const SPARSE_FIX_S = 40;

const aboutFixes = ({durationS, points}: AnalysedSail): Finding[] => {
  const fixEveryS = durationS / (points - 1);
  return fixEveryS >= SPARSE_FIX_S
    ? say('sparse', {minutes: Math.round(fixEveryS / 60)})
    : [];
};

const aboutMotoring = ({timeline, span, motoring}: AnalysedSail): Finding[] => {
  const sailedS = sumOf(withoutStretches(timeline, [span], motoring), part =>
    secondsIn(timeline, part),
  );
  const durationS = secondsIn(timeline, span) - sailedS;
  if (durationS <= 0) {
    return [];
  }
  return sailedS > 0 ? say('motored', {durationS}) : say('allMotored');
};

const aboutAngle = ({tackingAngleDeg, both}: SailFigures): Finding[] =>
  tackingAngleDeg !== null && both.upwind
    ? say('tackingAngle', {degrees: tackingAngleDeg, vmgKn: both.upwind.vmgKn})
    : [];

const aboutSailing = (
  sail: AnalysedSail,
  figures: SailFigures,
  sides: Finding[],
): Finding[] => {
  const {distanceNm, durationS, maxSogKn, starts, candidates} = sail;
  if (distanceNm < MIN_SAIL_NM) {
    return say(durationS < MIN_REST_S ? 'tooShort' : 'atRest');
  }
  const motoring = aboutMotoring(sail);
  if (motoring[0]?.id === 'allMotored') {
    return motoring;
  }
  const distance = say('distance', {distanceNm, maxSogKn});
  // Of several starts none speaks for the day: each race has its own debrief.
  const start = starts.length === 1 ? aboutStart(starts[0]) : [];
  const caveats = [...aboutFixes(sail), ...motoring];
  if (!sail.wind) {
    const why = say(candidates.length > 0 ? 'twoWinds' : 'noBeat');
    return [...distance, ...start, ...caveats, ...why];
  }
  const turns = [aboutTacks(sail, figures), aboutGybes(figures)];
  // A rider who mostly gybes hears of that first.
  const gybesMostly = sail.gybes > 2 * sail.tacks;
  const first = [
    ...(gybesMostly ? turns.reverse() : turns).flat(),
    ...start,
    ...sides.filter(({id}) => id === 'fasterSide'),
  ];
  const {all} = figures.both;
  const plainer = [
    ...aboutAngle(figures),
    ...distance,
    ...(all ? say('average', {sogKn: all.avgSogKn}) : []),
  ];
  const room = FULL_DEBRIEF - first.length - caveats.length;
  return [...first, ...plainer.slice(0, Math.max(0, room)), ...caveats];
};

export const debriefOf = (sail: AnalysedSail): Debrief => {
  const figures = sailFigures(sail);
  const sides = aboutSides(sail, figures);
  return {
    figures,
    sailing: aboutSailing(sail, figures, sides),
    wind: aboutWind(sail),
    sides: sides.filter(({id}) => id !== 'fasterSide'),
  };
};
