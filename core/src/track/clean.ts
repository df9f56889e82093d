import {MPS_PER_KN} from '../geo';
import {SECOND_MS} from '../time';
import {BREAK_MS, createGate, isPlainlySound, MAX_SPEED_MPS} from './gate';
import {fixAt, pickFixes} from './segment';
import type {Segment, Track} from './types';

const MAX_SOG_KN = MAX_SPEED_MPS / MPS_PER_KN;
/** "About once a minute", with room for a tracker's uneven clock. */
const SLOW_TRACKER_MS = 40 * SECOND_MS;
const MISSED_REPORTS_PER_BREAK = 12;
const INTERVAL_SAMPLES = 101;

export const knownSogKn = (kn: number | null): number | null =>
  kn !== null && kn >= 0 && kn <= MAX_SOG_KN ? kn : null;

export const knownCogDeg = (deg: number | null): number | null =>
  deg !== null && deg >= 0 && deg <= 360 ? deg % 360 : null;

/** The gap that is a dropout, and not this tracker's usual silence. */
const breakMsOf = (times: number[]): number => {
  const stride = Math.ceil(times.length / INTERVAL_SAMPLES);
  const intervalsMs = [];
  for (let i = 1; i < times.length; i += stride) {
    if (times[i] > times[i - 1]) {
      intervalsMs.push(times[i] - times[i - 1]);
    }
  }
  intervalsMs.sort((a, b) => a - b);
  const usualMs = intervalsMs[Math.floor((intervalsMs.length - 1) / 2)];
  return usualMs >= SLOW_TRACKER_MS
    ? usualMs * MISSED_REPORTS_PER_BREAK
    : BREAK_MS;
};

/** The indexes of the fixes to keep, a list for each unbroken line. */
const findLines = (segment: Segment, afterMs: number): number[][] => {
  const judge = createGate({
    breakMs: breakMsOf(segment.t),
    patienceMs: BREAK_MS,
    afterMs,
  });
  const lines: number[][] = [];
  let line: number[] = [];
  let strays: number[] = [];
  for (let i = 0; i < segment.t.length; i++) {
    const verdict = judge(fixAt(segment, i));
    if (verdict === 'joins') {
      line.push(i);
    } else if (verdict === 'strays') {
      strays = [i];
    } else if (verdict === 'followsStray') {
      strays.push(i);
    } else if (verdict !== 'unusable') {
      if (verdict === 'replaces') {
        lines.pop();
      }
      line = verdict === 'starts' ? [i] : [...strays, i];
      lines.push(line);
    }
  }
  // A fix cut off on both sides draws nothing, and is most often a stale position.
  return lines.length > 1 ? lines.filter(({length}) => length > 1) : lines;
};

const cleanSegment = (segment: Segment, afterMs: number): Track => {
  if (isPlainlySound(segment, afterMs)) {
    return [segment];
  }
  const lines = findLines(segment, afterMs);
  if (lines[0]?.length === segment.t.length) {
    return [segment];
  }
  return lines.flatMap(line => {
    const piece = pickFixes(segment, line);
    // A slow tracker's piece may report faster than the whole did, and have gaps of its own.
    return breakMsOf(piece.t) < breakMsOf(segment.t)
      ? cleanSegment(piece, afterMs)
      : [piece];
  });
};

const withKnownMotion = (segment: Segment): Segment => {
  const {sogKn, cogDeg} = segment;
  for (let i = 0; i < sogKn.length; i++) {
    const kn = sogKn[i] ?? 0;
    const deg = cogDeg[i] ?? 0;
    if (!(kn >= 0 && kn <= MAX_SOG_KN && deg >= 0 && deg < 360)) {
      return {
        ...segment,
        sogKn: sogKn.map(knownSogKn),
        cogDeg: cogDeg.map(knownCogDeg),
      };
    }
  }
  return segment;
};

/**
 * Drops inaccurate, impossible, repeated and late fixes, and breaks the line at gaps and jumps.
 * It never moves a fix or joins segments, and leaves a clean track as it is.
 */
export const cleanTrack = (track: Track): Track => {
  const cleaned: Track = [];
  let endMs = -1;
  for (const segment of track) {
    for (const piece of cleanSegment(segment, endMs)) {
      cleaned.push(withKnownMotion(piece));
      endMs = piece.t[piece.t.length - 1];
    }
  }
  return cleaned;
};
