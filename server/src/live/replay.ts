import {setImmediate} from 'node:timers/promises';
import type {RaceReplay, ReplayBoat} from '@sailtrack/core/api/live';
import {type Circle, cutTrack, simplifyVisible} from '@sailtrack/core/privacy';
import {isoTime} from '@sailtrack/core/time';
import {
  appendFix,
  BREAK_MS,
  emptySegment,
  pointCount,
  type Segment,
  type Track,
} from '@sailtrack/core/track';
import {circlesAgainst, type RaceViewer, raceViewer, seesBoat} from '../access';
import type {Db} from '../database';
import {toResult} from '../events/results';
import {loadPositions, type StoredPosition} from './positions';
import type {Race, RacingBoat} from './race';

/** 100 boats for four hours, whole. Longer races are thinned to what a phone can hold. */
const MAX_REPLAY_POINTS = 300_000;

interface Piece {
  track: Track;
  circles: Circle[];
}

/** A gap or another phone ends a segment, so each is cut by one set of circles. */
const visiblePieces = (
  viewer: RaceViewer,
  boat: RacingBoat,
  positions: StoredPosition[],
): Piece[] => {
  const runs: {segment: Segment; circles: Circle[] | null}[] = [];
  positions.forEach((position, i) => {
    const previous = positions[i - 1];
    const continues =
      previous?.senderId === position.senderId &&
      position.t - previous.t < BREAK_MS;
    if (!continues) {
      runs.push({
        segment: emptySegment(),
        circles: circlesAgainst(viewer, boat, position),
      });
    }
    appendFix(runs[runs.length - 1].segment, {...position, accuracyM: null});
  });
  return runs.flatMap(({segment, circles}) =>
    circles ? {track: cutTrack([segment], circles), circles} : [],
  );
};

const thinned = (pieces: Piece[], share: number): Track =>
  pieces.flatMap(({track, circles}) =>
    share < 1
      ? simplifyVisible(track, Math.ceil(pointCount(track) * share), circles)
      : track,
  );

/** Bounded by visible fixes: the time from the first hidden one would measure the way to the berth. */
const privateSpans = (positions: StoredPosition[], track: Track) => {
  if (track.length === 0) {
    return [{from: null, to: null}];
  }
  const visible = new Set(track.flatMap(({t}) => t));
  const spans: ReplayBoat['privateSpans'] = [];
  positions.forEach(({t}, i) => {
    const previousT = positions[i - 1]?.t ?? null;
    const wasVisible = previousT === null || visible.has(previousT);
    if (wasVisible && !visible.has(t)) {
      spans.push({from: previousT, to: null});
    } else if (!wasVisible && visible.has(t)) {
      spans[spans.length - 1].to = t;
    }
  });
  return spans;
};

export const loadReplay = async (
  db: Db,
  viewerId: string,
  race: Race,
  maxPoints = MAX_REPLAY_POINTS,
): Promise<RaceReplay> => {
  const viewer = await raceViewer(db, viewerId);
  const boats: ReplayBoat[] = [];
  const fleet = race.boats.filter(boat => seesBoat(viewer, boat, race.event));
  for (const boat of fleet) {
    const {boatId, sailNumber, progress} = boat;
    const positions = await loadPositions(
      db,
      race.event.id,
      boatId,
      0,
      boat.lastT,
    );
    const pieces = visiblePieces(viewer, boat, positions);
    const visible = pieces.flatMap(({track}) => track);
    boats.push({
      boatId,
      sailNumber,
      track: thinned(pieces, maxPoints / fleet.length / pointCount(visible)),
      roundedAt: progress.roundedAt.map(isoTime),
      finishedAt:
        progress.finishedAt === null ? null : isoTime(progress.finishedAt),
      retired: !!boat.retired,
      privateSpans: privateSpans(positions, visible),
    });
    // SQLite answers without yielding, and a big fleet must not hold up live ones.
    await setImmediate();
  }
  return {
    event: race.event,
    boats,
    results: race.results?.map(row => toResult(row, viewer)) ?? null,
  };
};
