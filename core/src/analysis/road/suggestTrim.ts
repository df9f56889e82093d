import {bestOf, sumOf} from '../../maths';
import {isoTime} from '../../time';
import {cleanTrack, type Stretch, type Track} from '../../track';
import {
  chordM,
  type Motion,
  motionOf,
  overlapOf,
  secondsIn,
  type Span,
} from '../motion';
import {
  BEYOND_SAIL_KN,
  findJourneys,
  type Journey,
  MIN_JOURNEY_M,
  type Piece,
  piecesIn,
  piecesUnderWay,
  topKnOf,
} from './journeys';

type End = keyof Span;

/** Few foilers hold more, and every main road does: 78 km/h. */
const MAIN_ROAD_KN = 42;
/** More time under way than this is a sail, and not a walk or a crawl through a car park. */
const SURE_SAIL_S = 600;
const SHORTEST_SAIL_S = 120;
/** The slow first or last streets, between the boat and the open road. */
const MAX_CRAWL_S = 300;

const underWayS = (motion: Motion, span: Span): number =>
  sumOf(motion.spells, spell =>
    Math.max(0, secondsIn(motion, overlapOf(spell, span))),
  );

/** From the first to the last time afloat between the journeys. */
const sailBetween = (motion: Motion, journeys: Journey[]): Span | null => {
  const gaps = [...journeys, null].map((next, i) => ({
    from: journeys[i - 1]?.to ?? 0,
    to: next?.from ?? motion.t.length - 1,
  }));
  const sure = gaps.filter(gap => underWayS(motion, gap) >= SURE_SAIL_S);
  if (sure.length > 0) {
    return {from: sure[0].from, to: sure[sure.length - 1].to};
  }
  const longest = bestOf(gaps, gap => underWayS(motion, gap));
  return longest && underWayS(motion, longest) >= SHORTEST_SAIL_S
    ? longest
    : null;
};

/** The stop nearest to this end of the sail, where the sailor changed between boat and car. */
const landingAt = (motion: Motion, sail: Span, end: End): number | null => {
  const stops = motion.spells
    .map(spell => spell[end])
    .filter(i => i >= sail.from && i <= sail.to);
  const stop = bestOf(stops, i => -Math.abs(i - sail[end]));
  if (stop === null) {
    return null;
  }
  const crawl = {
    from: Math.min(stop, sail[end]),
    to: Math.max(stop, sail[end]),
  };
  return underWayS(motion, crawl) <=
    Math.min(MAX_CRAWL_S, underWayS(motion, sail) / 2)
    ? stop
    : null;
};

/** Where to cut off the journeys beyond one end of the sail; `null` if a boat could have made them. */
const cutAt = (
  motion: Motion,
  afloat: Piece[],
  sail: Span,
  end: End,
  journeys: Journey[],
): number | null => {
  const outermost = bestOf(journeys, journey =>
    Math.abs(journey[end] - sail[end]),
  );
  if (!outermost) {
    return null;
  }
  const roadKn = Math.max(...journeys.map(({topKn}) => topKn));
  const landing = landingAt(motion, sail, end);
  // A fast last leg comes back to where the boat has been; a road leads away.
  const leadsAway = afloat.every(
    ({from}) => chordM(motion, from, outermost[end]) > MIN_JOURNEY_M / 2,
  );
  const isUnlikeTheBoat =
    roadKn > 2 * topKnOf(afloat) || sumOf(journeys, ({halts}) => halts) >= 2;
  const isRoad =
    roadKn > BEYOND_SAIL_KN ||
    (leadsAway &&
      isUnlikeTheBoat &&
      (landing !== null || roadKn > MAIN_ROAD_KN));
  return isRoad ? (landing ?? sail[end]) : null;
};

/** The part to keep of a recording that began or ended on the road; `null` if it did neither. */
export const suggestTrim = (recorded: Track): Stretch | null => {
  const track = cleanTrack(recorded);
  const motion = motionOf(track);
  const pieces = piecesUnderWay(motion);
  const journeys = findJourneys(motion, pieces);
  const sail = sailBetween(motion, journeys);
  if (!sail) {
    return null;
  }
  const afloat = piecesIn(pieces, sail);
  const from = cutAt(
    motion,
    afloat,
    sail,
    'from',
    journeys.filter(journey => journey.to <= sail.from),
  );
  const to = cutAt(
    motion,
    afloat,
    sail,
    'to',
    journeys.filter(journey => journey.from >= sail.to),
  );
  if (from === null && to === null) {
    return null;
  }
  const lastTimes = track[track.length - 1].t;
  return {
    from: isoTime(from === null ? track[0].t[0] : motion.t[from]),
    to: isoTime(to === null ? lastTimes[lastTimes.length - 1] : motion.t[to]),
  };
};
