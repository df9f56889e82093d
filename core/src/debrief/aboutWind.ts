import {type AnalysedSail, type Shift, windKnOver} from '../analysis';
import {bestOf} from '../maths';
import type {Wind} from '../wind';
import {type Finding, say} from './finding';
import {measureRaces} from './race/measureRaces';
import {windStory} from './windStory';

/** A track tells the wind to about this, so an estimate is given no finer. */
const ROUGH_DEG = 5;
/** Beyond what the estimate's own error at the two ends could make. */
const TREND_DEG = 15;
const WANDER_DEG = 20;
/** A trend accounts for most of how far the wind moved. */
const TREND_SHARE = 2 / 3;
/** Further than this, there is no telling which way round it went. */
const VARIABLE_DEG = 150;
/** It went to each side and back at least twice, by more than a helm wanders. */
const OSCILLATION = {deg: 4, swings: 4, shiftsEachWay: 2};
/** A change of breeze between the first and the last quarter that a sailor would feel. */
const BREEZE_CHANGE = {kn: 3, share: 0.3, overS: 30 * 60};

const roughly = (deg: number) => Math.round(deg / ROUGH_DEG) * ROUGH_DEG;

export const isEstimate = ({source}: Wind): boolean =>
  source === 'track' || source === 'fleet';

/** The one figure for the wind, wherever it is shown. */
export const statedWindDeg = (wind: Wind): number =>
  isEstimate(wind) ? roughly(wind.fromDeg) : wind.fromDeg;

const directionOf = (deltaDeg: number) => (deltaDeg < 0 ? 'left' : 'right');

const valuesOf = ({t, deltaDeg}: Pick<Shift, 't' | 'deltaDeg'>) => ({
  shiftAt: t,
  degrees: Math.abs(deltaDeg),
  direction: directionOf(deltaDeg),
});

/** A shift that a race's verdict may name can be too small, or too late in the day, to make a trend. */
const aboutLastingShift = (sail: AnalysedSail): Finding[] | null => {
  const {timeline, span} = sail;
  const shifts = measureRaces(sail)
    .flatMap(({legs}) => legs.flatMap(({beat}) => beat?.shift ?? []))
    .filter(({t}) => timeline.t[span.from] <= t && t <= timeline.t[span.to]);
  const biggest = bestOf(shifts, ({deltaDeg}) => Math.abs(deltaDeg));
  return biggest && say('windShifted', valuesOf(biggest));
};

const aboutTrend = (sail: AnalysedSail): Finding[] => {
  const story = windStory(sail);
  if (!story) {
    return [];
  }
  const rights = sail.shifts.filter(({deltaDeg}) => deltaDeg > 0).length;
  const oscillated =
    (story.swingDeg >= OSCILLATION.deg && story.swings >= OSCILLATION.swings) ||
    Math.min(rights, sail.shifts.length - rights) >= OSCILLATION.shiftsEachWay;
  const rangeDeg = story.rightDeg - story.leftDeg;
  if (rangeDeg > VARIABLE_DEG) {
    return say('windVariable');
  }
  const changeDeg = Math.abs(story.lastDeg - story.firstDeg);
  if (changeDeg >= Math.max(TREND_DEG, TREND_SHARE * rangeDeg)) {
    const [firstDeg, lastDeg] = [story.firstDeg, story.lastDeg].map(roughly);
    return say('windTrend', {
      degrees: Math.abs(lastDeg - firstDeg),
      direction: directionOf(lastDeg - firstDeg),
      firstDeg,
      lastDeg,
      oscillated,
    });
  }
  const [leftDeg, rightDeg] = [story.leftDeg, story.rightDeg].map(roughly);
  return rangeDeg >= WANDER_DEG
    ? say('windWandered', {leftDeg, rightDeg, oscillated})
    : (aboutLastingShift(sail) ?? say('windHeld', {oscillated}));
};

const aboutShifts = (shifts: Shift[]): Finding[] => {
  const biggest = bestOf(shifts, ({deltaDeg}) => Math.abs(deltaDeg));
  return biggest
    ? say('shift', {...valuesOf(biggest), effect: biggest.effect})
    : [];
};

const aboutBreeze = (sail: AnalysedSail): Finding[] => {
  const {windKn: meanWindKn, timeline, span, durationS} = sail;
  if (meanWindKn === null) {
    return [];
  }
  if (meanWindKn !== windKnOver(timeline, span)) {
    return say('breezeEntered', {meanWindKn});
  }
  const quarter = Math.floor((span.to - span.from) / 4);
  const [firstWindKn, lastWindKn] = [span.from, span.to - quarter].map(
    from => windKnOver(timeline, {from, to: from + quarter}) ?? NaN,
  );
  const changed =
    durationS >= BREEZE_CHANGE.overS &&
    Math.abs(lastWindKn - firstWindKn) >=
      Math.max(BREEZE_CHANGE.kn, BREEZE_CHANGE.share * meanWindKn);
  const built = lastWindKn > firstWindKn;
  return [
    ...say('breezeMeasured', {meanWindKn}),
    ...(changed ? say('breezeTrend', {built, firstWindKn, lastWindKn}) : []),
  ];
};

/** Where it came from and who says so, its trend before any one shift, its strength, and the current. */
export const aboutWind = (sail: AnalysedSail): Finding[] => {
  const {wind, shifts, current} = sail;
  const trend = aboutTrend(sail);
  return [
    ...(wind ? say(`wind.${wind.source}`, {fromDeg: statedWindDeg(wind)}) : []),
    ...trend,
    // Measured another way, the same shift would be given a second size.
    ...(trend[0]?.id === 'windShifted' ? [] : aboutShifts(shifts)),
    ...aboutBreeze(sail),
    ...(current
      ? say('current', {
          setKn: current.kn,
          towardsDeg: roughly(current.towardsDeg),
        })
      : []),
  ];
};
