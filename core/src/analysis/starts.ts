import {bearingDeg} from '../geo';
import {rounded} from '../maths';
import {bowPosition, lineFrame, type LineFrame, type Start} from '../start';
import {isoTime, MINUTE_MS, SECOND_MS} from '../time';
import {
  courseAt,
  firstIndexFrom,
  type Fix,
  fixAt,
  positionAt,
  sliceTrack,
  type Stretch,
  type Track,
} from '../track';
import type {Timeline} from '../timeline';
import type {AnalysedSail, StartSummary} from './types';

/** By now even a boat that went back is on its way, which shows the side that the course is on. */
const ON_COURSE_MS = 3 * MINUTE_MS;
const EARLIEST_MS = 2 * MINUTE_MS;
const LATEST_MS = 10 * MINUTE_MS;
/** The ends of a line are pinged or placed on a map, and are seldom closer than this. */
const END_MARGIN_M = 25;
/** The next race's warning signal ends the one before. */
const WARNING_MS = 5 * MINUTE_MS;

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

/** The times at which the boat crossed onto the course side. */
const crossingsMs = (track: Track, frame: LineFrame): number[] =>
  track.flatMap(segment =>
    segment.t.slice(1).flatMap((toMs, i) => {
      const from = fixAt(segment, i);
      const crossing = frame.crossing(
        from,
        fixAt(segment, i + 1),
        END_MARGIN_M,
      );
      return crossing?.toCourseSide
        ? from.t + (toMs - from.t) * crossing.fraction
        : [];
    }),
  );

const headingAwayDeg = (track: Track, atGun: Fix): number | null => {
  const away = around(track, atGun.t + 1, atGun.t + ON_COURSE_MS).pop();
  return away ? bearingDeg(atGun, fixAt(away, away.t.length - 1)) : null;
};

const summarise = (
  track: Track,
  timeline: Timeline,
  {gunAt, line, bowOffsetM}: Start,
): StartSummary | null => {
  const gunMs = Date.parse(gunAt);
  const gpsNearGun = around(track, gunMs - EARLIEST_MS, gunMs + LATEST_MS);
  const nearGun = bowOffsetM ? bowTrack(gpsNearGun, bowOffsetM) : gpsNearGun;
  // A slow tracker may have no fix that near the gun.
  const atGun = positionAt(nearGun, gunMs) ?? positionAt(track, gunMs);
  if (!atGun) {
    return null;
  }
  const sailed = lineFrame(line, headingAwayDeg(track, atGun));
  const crossings = crossingsMs(nearGun, sailed);
  // A boat that never crossed shows nothing, and the committee boat is taken to be the starboard end.
  const distanceM = (crossings.length > 0 ? sailed : lineFrame(line)).distanceM(
    atGun,
  );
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
    speedAtGunKn: rounded(atGun.sogKn || (timeline.sogKn[sample] ?? 0), 2),
    secondsLate:
      crossedMs === undefined
        ? null
        : rounded((crossedMs - gunMs) / SECOND_MS, 1),
  };
};

/** In time order. A gun that went while nothing was being recorded has no summary. */
export const summariseStarts = (
  track: Track,
  timeline: Timeline,
  starts: Start[],
): StartSummary[] =>
  starts
    .flatMap(start => summarise(track, timeline, start) ?? [])
    .sort((a, b) => Date.parse(a.gunAt) - Date.parse(b.gunAt));

/** Each race of a recording: from its gun to the next warning signal, or to the end. */
export const racesOf = ({starts, endedAt}: AnalysedSail): Stretch[] =>
  starts.map(({gunAt}, i) => {
    if (i === starts.length - 1) {
      return {from: gunAt, to: endedAt};
    }
    const nextGunMs = Date.parse(starts[i + 1].gunAt);
    // After a general recall the next gun can follow sooner than a whole sequence.
    const followsSoon = nextGunMs - Date.parse(gunAt) <= 2 * WARNING_MS;
    return {
      from: gunAt,
      to: isoTime(nextGunMs - (followsSoon ? SECOND_MS : WARNING_MS)),
    };
  });
