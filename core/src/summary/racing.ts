import {type AnalysedSail, type Side, stretchOf} from '../analysis';
import type {Racing} from '../api/sails';
import {debriefRaces, type Finding, type Verdict} from '../debrief';
import {bestOf} from '../maths';
import {type Circle, simplifyVisible} from '../privacy';
import {
  firstIndexFrom,
  outlineOf,
  sliceSegment,
  sliceTrack,
  type Track,
} from '../track';

/** Enough for every tack of a two-lap race. */
const RACE_POINTS = 70;

/** A tile is seen by friends, so it leads with what went well, unless that is only the fastest leg. */
const bestLineOf = ({wentWell, costs}: Verdict): Finding =>
  (wentWell.topic === 'speed' ? (costs[0] ?? wentWell) : wentWell).finding;

const partsBySide = (track: Track, {legs}: AnalysedSail) => {
  const parts: Record<Side, Track> = {port: [], starboard: []};
  const startsMs = legs.map(({t}) => t);
  for (const segment of track) {
    const sides = segment.t.slice(1).map((toMs, i) => {
      const middleMs = (segment.t[i] + toMs) / 2;
      return legs[Math.max(0, firstIndexFrom(startsMs, middleMs) - 1)].side;
    });
    let from = 0;
    sides.forEach((side, i) => {
      if (side !== sides[i + 1]) {
        parts[side].push(sliceSegment(segment, from, i + 2));
        from = i + 1;
      }
    });
  }
  return parts;
};

export const racingOf = (
  sail: AnalysedSail,
  circles: readonly Circle[],
): Racing | null => {
  const longest = bestOf(debriefRaces(sail), ({race}) => race.to - race.from);
  if (!longest || sail.legs.length === 0) {
    return null;
  }
  const raced = sliceTrack(sail.track, stretchOf(sail.timeline, longest.race));
  const {port, starboard} = partsBySide(
    simplifyVisible(raced, RACE_POINTS, circles),
    sail,
  );
  return {
    races: sail.races.length,
    port: outlineOf(port),
    starboard: outlineOf(starboard),
    line: bestLineOf(longest.verdict),
  };
};
