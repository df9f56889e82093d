import type {Line} from '../geo';
import {rounded} from '../maths';
import {bowPosition, type LineFrame, lineFrame, type Start} from '../start';
import {isoTime, MINUTE_MS, SECOND_MS} from '../time';
import {speedAt, type Timeline} from '../timeline';
import {
  courseAt,
  firstIndexFrom,
  fixAt,
  positionAt,
  sliceTrack,
  type Track,
} from '../track';
import type {StartSummary} from './types';

/** A boat that has started keeps going away from the line; one that dips it or goes back does not. */
const LEAVING = {forMs: MINUTE_MS, stepMs: 10 * SECOND_MS, clearM: 20};
/** A crossing before this is far more often part of the wait for the gun than a start. */
const JUMPED_MS = 30 * SECOND_MS;
const EARLIEST_MS = 2 * MINUTE_MS;
const LATEST_MS = 10 * MINUTE_MS;
/** The ends of a line are pinged or placed on a map, and are seldom closer than this. */
const END_MARGIN_M = 25;

const around = (track: Track, fromMs: number, toMs: number): Track =>
  sliceTrack(track, {from: isoTime(fromMs), to: isoTime(toMs)});

/** The way that the bow went, `offsetM` ahead of the GPS. */
const bowTrack = (track: Track, offsetM: number): Track =>
  track.map(segment => {
    const bows = segment.t.map((_, i) => {
      const fix = fixAt(segment, i);
      return bowPosition({...fix, cogDeg: courseAt([segment], fix)}, offsetM);
    });
    return {
      ...segment,
      lat: bows.map(({lat}) => lat),
      lon: bows.map(({lon}) => lon),
    };
  });

interface TimedCrossing {
  t: number;
  toCourseSide: boolean;
}

const crossingsOf = (track: Track, frame: LineFrame): TimedCrossing[] =>
  track.flatMap(segment =>
    segment.t.slice(1).flatMap((toMs, i) => {
      const from = fixAt(segment, i);
      const crossing = frame.crossing(
        from,
        fixAt(segment, i + 1),
        END_MARGIN_M,
      );
      return crossing
        ? {...crossing, t: from.t + (toMs - from.t) * crossing.fraction}
        : [];
    }),
  );

/**
 * The course is on the side to which the boat first crossed and sailed away: later she may be
 * anywhere. If she never did, the committee boat is taken to be the starboard end.
 */
const frameAsSailed = (track: Track, line: Line, gunMs: number): LineFrame => {
  const usual = lineFrame(line);
  const leftAfter = ({t, toCourseSide}: TimedCrossing) => {
    const clearM: number[] = [];
    const untilMs = Math.max(t, gunMs) + LEAVING.forMs;
    for (let ms = t + LEAVING.stepMs; ms <= untilMs; ms += LEAVING.stepMs) {
      const position = positionAt(track, ms);
      if (position) {
        clearM.push(usual.toPoint(position).y * (toCourseSide ? 1 : -1));
      }
    }
    const lastM = clearM.at(-1) ?? 0;
    return (
      Math.min(...clearM) > 0 &&
      lastM >= Math.max(LEAVING.clearM, Math.max(...clearM) - LEAVING.clearM)
    );
  };
  const departures = crossingsOf(track, usual).filter(leftAfter);
  const start =
    departures.find(({t}) => t >= gunMs - JUMPED_MS) ?? departures.at(-1);
  return start?.toCourseSide === false
    ? lineFrame(line, usual.courseDeg + 180)
    : usual;
};

const summarise = (
  track: Track,
  timeline: Timeline,
  {gunAt, line, bowOffsetM}: Start,
): StartSummary | null => {
  if (!line) {
    return null;
  }
  const gunMs = Date.parse(gunAt);
  const gpsNearGun = around(track, gunMs - EARLIEST_MS, gunMs + LATEST_MS);
  const nearGun = bowOffsetM ? bowTrack(gpsNearGun, bowOffsetM) : gpsNearGun;
  // A slow tracker may have no fix that near the gun.
  const atGun = positionAt(nearGun, gunMs) ?? positionAt(track, gunMs);
  if (!atGun) {
    return null;
  }
  const frame = frameAsSailed(nearGun, line, gunMs);
  const distanceM = frame.distanceM(atGun);
  const crossings = crossingsOf(nearGun, frame)
    .filter(({toCourseSide}) => toCourseSide)
    .map(({t}) => t);
  const next = firstIndexFrom(crossings, gunMs);
  const crossedMs: number | undefined =
    crossings[distanceM < 0 ? next - 1 : next];
  const sample = Math.min(
    firstIndexFrom(timeline.t, gunMs - SECOND_MS),
    timeline.t.length - 1,
  );
  return {
    gunAt: isoTime(gunMs),
    lineDistAtGunM: rounded(distanceM, 1),
    speedAtGunKn: rounded(atGun.sogKn || speedAt(timeline, sample), 2),
    secondsLate:
      crossedMs === undefined
        ? null
        : rounded((crossedMs - gunMs) / SECOND_MS, 1),
  };
};

/** In time order, each once. A gun with no line, or that went while nothing was being recorded, has no summary. */
export const summariseStarts = (
  track: Track,
  timeline: Timeline,
  starts: Start[],
): StartSummary[] =>
  starts
    .flatMap(start => summarise(track, timeline, start) ?? [])
    .sort((a, b) => Date.parse(a.gunAt) - Date.parse(b.gunAt))
    .filter(({gunAt}, i, all) => gunAt !== all[i - 1]?.gunAt);
