import {MINUTE_MS, SECOND_MS} from '../time';
import {COLUMNS, knownReading, READINGS} from './columns';
import {BREAK_MS, createFixFilter, isPlainlySound} from './fixFilter';
import {buildSegment, fixAt, pickFixes} from './segment';
import type {Segment, Track} from './types';

/** "About once a minute", with room for a tracker's uneven clock. */
const SLOW_TRACKER_MS = 40 * SECOND_MS;
const MISSED_REPORTS_PER_BREAK = 12;
const INTERVAL_SAMPLES = 101;
/** No logger but a slow tracker is silent for this long out of habit. */
export const MAX_SILENCE_MS = 30 * MINUTE_MS;
/** A gap is plainly a dropout when this many intervals on each side of it are far shorter. */
const STEADY_INTERVALS = 30;

/** The gap that is a dropout, and not this tracker's usual silence. */
const breakMsOf = (times: number[], dropoutMs: number): number => {
  const stride = Math.ceil(times.length / INTERVAL_SAMPLES);
  const intervalsMs: number[] = [];
  for (let i = 1; i < times.length; i += stride) {
    if (times[i] > times[i - 1]) {
      intervalsMs.push(times[i] - times[i - 1]);
    }
  }
  intervalsMs.sort((a, b) => a - b);
  const usualMs = intervalsMs[Math.floor((intervalsMs.length - 1) / 2)];
  return usualMs >= SLOW_TRACKER_MS
    ? Math.max(usualMs * MISSED_REPORTS_PER_BREAK, dropoutMs)
    : dropoutMs;
};

/**
 * Breaks a line at the gaps that no habit explains. Taking fixes away never adds such a gap, so a
 * trimmed or cut part of a clean track keeps every mile that it had in the whole.
 */
const brokenAtDropouts = (line: number[], t: number[]): number[][] => {
  const gapMs = (i: number) => t[line[i]] - t[line[i - 1]];
  const isDropout = (gap: number) => {
    for (let i = gap - STEADY_INTERVALS; i <= gap + STEADY_INTERVALS; i++) {
      if (i !== gap && !(gapMs(i) * MISSED_REPORTS_PER_BREAK <= gapMs(gap))) {
        return false;
      }
    }
    return true;
  };
  const starts = [0];
  for (let i = 1; i < line.length; i++) {
    if (t[line[i]] - t[line[i - 1]] >= BREAK_MS && isDropout(i)) {
      starts.push(i);
    }
  }
  return starts.map((start, i) => line.slice(start, starts[i + 1]));
};

/** The indexes of the fixes to keep, a list for each unbroken line. */
const findLines = (
  segment: Segment,
  afterMs: number,
  breakMs: number,
): number[][] => {
  const judge = createFixFilter({
    breakMs,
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

const cleanSegment = (
  segment: Segment,
  afterMs: number,
  dropoutMs: number,
): Track => {
  if (isPlainlySound(segment, afterMs)) {
    return [segment];
  }
  const breakMs = breakMsOf(segment.t, dropoutMs);
  const lines = findLines(segment, afterMs, breakMs).flatMap(line =>
    brokenAtDropouts(line, segment.t),
  );
  if (lines[0]?.length === segment.t.length) {
    return [segment];
  }
  return lines.flatMap(line => {
    const piece = pickFixes(segment, line);
    // A slow tracker's piece may report faster than the whole did, and have gaps of its own.
    return breakMsOf(piece.t, dropoutMs) < breakMs
      ? cleanSegment(piece, afterMs, dropoutMs)
      : [piece];
  });
};

const areAllKnown = (values: (number | null)[], min: number, max: number) => {
  for (let i = 0; i < values.length; i++) {
    const value = values[i] ?? 0;
    if (!(value >= min && value < max)) {
      return false;
    }
  }
  return true;
};

const withKnownReadings = (segment: Segment): Segment =>
  READINGS.reduce((known, name) => {
    const values = segment[name];
    return !values || areAllKnown(values, COLUMNS[name].min, COLUMNS[name].max)
      ? known
      : buildSegment(column =>
          column === name
            ? values.map(value => knownReading(name, value))
            : known[column],
        );
  }, segment);

/**
 * Drops inaccurate, impossible, repeated and late fixes, and breaks the line at gaps and jumps.
 * It never moves a fix or joins segments, and leaves a clean track as it is.
 *
 * Only the recorder and the file reader know what silence is a dropout, and they say so. Everyone
 * after them takes their segments as given, so that owner, server and followers count the same miles.
 */
export const cleanTrack = (track: Track, dropoutMs = MAX_SILENCE_MS): Track => {
  const cleaned: Track = [];
  let endMs = -1;
  for (const segment of track) {
    for (const piece of cleanSegment(segment, endMs, dropoutMs)) {
      cleaned.push(withKnownReadings(piece));
      endMs = piece.t[piece.t.length - 1];
    }
  }
  return cleaned;
};
