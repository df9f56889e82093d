import {bestOf, sumOf} from '../../maths';
import {isoTime} from '../../time';
import {
  chordM,
  overlapOf,
  secondsIn,
  type Span,
  type Timeline,
  timelineOf,
} from '../../timeline';
import {cleanTrack, type Stretch, type Track} from '../../track';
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

const underWayS = (timeline: Timeline, span: Span): number =>
  sumOf(timeline.spells, spell =>
    Math.max(0, secondsIn(timeline, overlapOf(spell, span))),
  );

/** From the first to the last time afloat between the journeys. */
const sailBetween = (timeline: Timeline, journeys: Journey[]): Span | null => {
  const gaps = [...journeys, null].map((next, i) => ({
    from: journeys[i - 1]?.to ?? 0,
    to: next?.from ?? timeline.t.length - 1,
  }));
  const sure = gaps.filter(gap => underWayS(timeline, gap) >= SURE_SAIL_S);
  if (sure.length > 0) {
    return {from: sure[0].from, to: sure[sure.length - 1].to};
  }
  const longest = bestOf(gaps, gap => underWayS(timeline, gap));
  return longest && underWayS(timeline, longest) >= SHORTEST_SAIL_S
    ? longest
    : null;
};

/** The stop nearest to this end of the sail, where the sailor changed between boat and car. */
const landingAt = (timeline: Timeline, sail: Span, end: End): number | null => {
  const stops = timeline.spells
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
  return underWayS(timeline, crawl) <=
    Math.min(MAX_CRAWL_S, underWayS(timeline, sail) / 2)
    ? stop
    : null;
};

/** Where to cut off the journeys beyond one end of the sail; `null` if a boat could have made them. */
const cutAt = (
  timeline: Timeline,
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
  const landing = landingAt(timeline, sail, end);
  // A fast last leg comes back to where the boat has been; a road leads away.
  const leadsAway = afloat.every(
    ({from}) => chordM(timeline, from, outermost[end]) > MIN_JOURNEY_M / 2,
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
  const timeline = timelineOf(track);
  const pieces = piecesUnderWay(timeline);
  const journeys = findJourneys(timeline, pieces);
  const sail = sailBetween(timeline, journeys);
  if (!sail) {
    return null;
  }
  const afloat = piecesIn(pieces, sail);
  const from = cutAt(
    timeline,
    afloat,
    sail,
    'from',
    journeys.filter(journey => journey.to <= sail.from),
  );
  const to = cutAt(
    timeline,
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
    from: isoTime(from === null ? track[0].t[0] : timeline.t[from]),
    to: isoTime(to === null ? lastTimes[lastTimes.length - 1] : timeline.t[to]),
  };
};
