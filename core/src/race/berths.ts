import type {GroundAt} from '../chart';
import {destination, distanceM, type LatLon, type Line} from '../geo';
import {type Circle, crossesHidden, isHidden, USUAL_RADIUS_M} from '../privacy';
import {ALONGSIDE_M, INSHORE_M, mayBeByLand, NO_CHART} from '../privacy/shore';
import {liesAtFirst, type Lying, MOORED, SLOW_KN, TIED} from '../privacy/spots';
import {STAY} from '../privacy/stopovers';
import {SECOND_MS} from '../time';
import {buoysOf, endsOf, type Layout, layoutBuoys, midpoint} from './course';
import type {RaceFix} from './hop';

// What a racing boat's phone may send. A position cannot be taken back from those who watch, so
// the way into a harbour is held back before anyone can know that it is one.

/** A boat that is tied up reads less than this. */
const STILL_KN = 1;
/** Twice the distance at which a rounding counts. */
const AT_BUOY_M = 200;
/** By way of a corner, a beat is √2 times its leg. Overstanding adds the rest. */
const DETOUR = {share: Math.SQRT2, plusM: 400};
/** A boat in a race drifts further than this, unless it is flat calm. */
const LONG_MOORED: Lying = {...MOORED, forS: 300};
/** An hour of positions. */
const MAX_HELD = 720;

export interface Waters {
  layout: Layout;
  groundAt?: GroundAt;
  /** The sailor's own. The server cuts what is sent from inside them. */
  zones: readonly Circle[];
  hasRoomForZone: boolean;
}

export interface Clearance {
  /** Oldest first: any that were held back come before the new one. */
  send: RaceFix[];
  /** The boat lies here, which is to be hidden before anything more is sent. */
  berth?: LatLon;
  /** The latest berth was a calm: the boat has raced on. */
  wasBecalmed?: boolean;
}

const isAtStart = (place: LatLon, startLine?: Line | null) =>
  endsOf(startLine ?? null).some(end => distanceM(end, place) < INSHORE_M);

/**
 * For where a boat joins or leaves a race, when one fix is all there is. A boat that moves near the
 * start line is racing, however close the shore: on a small lake the chart has land everywhere.
 */
export const mayBeAtBerth = (
  fix: LatLon & {sogKn: number | null},
  startLine?: Line | null,
  groundAt = NO_CHART,
): boolean => {
  const kn = fix.sogKn ?? 0;
  return kn < STILL_KN
    ? mayBeByLand(fix, INSHORE_M, groundAt)
    : kn < SLOW_KN &&
        !isAtStart(fix, startLine) &&
        mayBeByLand(fix, ALONGSIDE_M, groundAt);
};

/** Whether a position is one that the standings may need. */
export const isPassingBuoy = (fix: RaceFix, layout: Layout) => {
  const round = [{center: fix, radiusM: AT_BUOY_M}];
  return (
    (fix.sogKn ?? STILL_KN) >= STILL_KN &&
    (layout.marks.flatMap(buoysOf).some(buoy => isHidden(buoy, round)) ||
      [layout.startLine, layout.finishLine].some(
        line => line && crossesHidden(line.pin, line.boat, round),
      ))
  );
};

/** Whether racing could bring a boat here. With no start line, the course begins where it joined. */
const isOnCourse = (place: LatLon, layout: Layout, joinedAt: LatLon) => {
  const {startLine, marks, finishLine} = layout;
  const middle = (line: Line | null) =>
    line ? [midpoint(line.pin, line.boat)] : [];
  return (
    marks.length === 0 ||
    isAtStart(place, startLine) ||
    [
      middle(startLine)[0] ?? joinedAt,
      ...marks,
      ...middle(finishLine ?? startLine),
    ].some((to, i, points) => {
      const from = points[i - 1] ?? to;
      return (
        distanceM(from, place) + distanceM(place, to) <=
        distanceM(from, to) * DETOUR.share + DETOUR.plusM
      );
    })
  );
};

/** A mooring may lie at the very edge of the inshore waters, so the way in begins before them. */
const isOrStandsInshore = (fix: RaceFix, groundAt: GroundAt) => {
  const aheadM = (fix.sogKn ?? 0) < STILL_KN ? 0 : USUAL_RADIUS_M;
  return [fix, destination(fix, fix.cogDeg ?? 0, aheadM)].some(place =>
    mayBeByLand(place, INSHORE_M, groundAt),
  );
};

/** `recent` is newest first. On the course, only a boat beside a shore that the chart has right is believed at once. */
const liesInshore = (
  recent: RaceFix[],
  onCourse: boolean,
  {layout, groundAt = NO_CHART}: Waters,
) => {
  const [here] = recent;
  const isAlongside = () =>
    !isAtStart(here, layout.startLine) &&
    layoutBuoys(layout).some(buoy => (groundAt(buoy) ?? 'land') !== 'land') &&
    mayBeByLand(here, ALONGSIDE_M, groundAt);
  return (
    [TIED, MOORED].some(lying => liesAtFirst(recent, lying)) &&
    mayBeByLand(here, INSHORE_M, groundAt) &&
    (!onCourse || liesAtFirst(recent, LONG_MOORED) || isAlongside())
  );
};

/** Takes each of a boat's positions in turn, and says what may go out. */
export const watchForBerths = () => {
  let joinedAt: LatLon | undefined;
  let recent: RaceFix[] = [];
  let held: RaceFix[] = [];
  /** The caller has seen to these, if only by the sailor's choosing to show one. */
  const berths: Circle[] = [];
  /** Until the boat is seen to be afloat again, the phone may be in a pocket ashore. */
  let landing: {at: RaceFix; lastT: number; mayBeCalm: boolean} | undefined;

  const land = (at: RaceFix, mayBeCalm: boolean): Clearance => {
    landing = {at, lastT: at.t, mayBeCalm};
    berths.push({center: at, radiusM: USUAL_RADIUS_M});
    held = [];
    return {send: [], berth: {lat: at.lat, lon: at.lon}};
  };

  const sailOn = () => {
    const wasBecalmed =
      landing?.mayBeCalm &&
      landing.lastT - landing.at.t < STAY.forS * SECOND_MS;
    landing = undefined;
    if (wasBecalmed) {
      berths.pop();
    }
    return wasBecalmed;
  };

  /** What is far enough astern gives no berth away. A walk is never far enough. */
  const holdBack = (fix: RaceFix, groundAt: GroundAt): Clearance => {
    const isAfloat = (groundAt(fix) ?? 'land') !== 'land';
    if (isAfloat || !landing) {
      held = [...held.slice(1 - MAX_HELD), fix];
    }
    const astern = isAfloat
      ? held.findIndex(each => distanceM(each, fix) < INSHORE_M)
      : 0;
    return {send: held.splice(0, astern)};
  };

  const next = (fix: RaceFix, waters: Waters): Clearance => {
    const {layout, groundAt = NO_CHART, zones, hasRoomForZone} = waters;
    const isFirst = !joinedAt;
    joinedAt ??= fix;
    recent = [
      fix,
      ...recent.filter(({t}) => fix.t - t <= 2 * LONG_MOORED.forS * SECOND_MS),
    ];
    if (landing && distanceM(landing.at, fix) <= STAY.withinM) {
      landing.lastT = fix.t;
    }
    if (isHidden(fix, zones) || isHidden(fix, berths)) {
      return {send: [...held.splice(0), fix]};
    }
    const onCourse = isOnCourse(fix, layout, joinedAt);
    if (isFirst && mayBeAtBerth(fix, layout.startLine, groundAt)) {
      return land(fix, false);
    }
    if (liesInshore(recent, onCourse, waters)) {
      return land(fix, onCourse && !landing);
    }
    // With no room for a zone, nothing could hide the way in afterwards.
    const isRacing =
      (onCourse && hasRoomForZone && !landing) ||
      isPassingBuoy(fix, layout) ||
      !isOrStandsInshore(fix, groundAt);
    return isRacing
      ? {send: [...held.splice(0), fix], wasBecalmed: sailOn()}
      : holdBack(fix, groundAt);
  };

  /** The berth to hide, if the boat stops sending before it has lain long enough to tell. */
  const leave = ({layout, groundAt, zones}: Waters) => {
    const [last] = recent;
    const wasShown =
      last &&
      !landing &&
      held.length === 0 &&
      !isHidden(last, [...zones, ...berths]);
    return wasShown && mayBeAtBerth(last, layout.startLine, groundAt)
      ? land(last, false).berth
      : undefined;
  };

  return {next, leave};
};
