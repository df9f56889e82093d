import {MAX_SAIL_POINTS} from '@sailtrack/core/limits';
import {
  buildSegment,
  type Column,
  COLUMNS,
  pointCount,
  type Segment,
  type Track,
} from '@sailtrack/core/track';
import {ApiError} from '../errors';

export const tooManyPoints = () =>
  new ApiError(
    'too_many_points',
    `A sail may have up to ${MAX_SAIL_POINTS} points.`,
  );

const EXPECTED: Partial<Record<Column, string>> = {
  t: 'a time in epoch milliseconds, no earlier than the one before',
  lat: 'a latitude',
  lon: 'a longitude',
};

/** An implausible reading is no reason to refuse a sail: `cleanTrack` ignores it. */
const isReading = (value: unknown) => value === null || Number.isFinite(value);

const checkSegment = (sent: Partial<Segment> | null, index: number) => {
  const length = Array.isArray(sent?.t) ? sent.t.length : 0;
  return buildSegment(name => {
    const {kind, min, max} = COLUMNS[name];
    const values: unknown =
      sent?.[name] ?? (kind === 'receiver' ? Array(length).fill(null) : null);
    if (kind === 'channel' && values === null) {
      return undefined;
    }
    const refusal = (fault: string) =>
      new ApiError('invalid_track', `track[${index}].${name}${fault}.`);
    if (!Array.isArray(values) || values.length !== length) {
      throw refusal(' must be an array, as long as t');
    }
    const isInRange = (value: unknown, i: number) =>
      typeof value === 'number' &&
      value >= (name === 't' && i > 0 ? values[i - 1] : min) &&
      value <= max;
    const isRight = kind === 'position' ? isInRange : isReading;
    const bad = values.findIndex((value, i) => !isRight(value, i));
    if (bad >= 0) {
      throw refusal(`[${bad}] must be ${EXPECTED[name] ?? 'a number or null'}`);
    }
    return values;
  });
};

/** The track that a client sent, with nothing in it but the columns that a track can have. */
export const checkTrack = (sent: (Partial<Segment> | null)[]): Track => {
  const track = sent.map(checkSegment).filter(({t}) => t.length > 0);
  if (track.length === 0) {
    throw new ApiError('invalid_track', 'The track has no points.');
  }
  if (pointCount(track) > MAX_SAIL_POINTS) {
    throw tooManyPoints();
  }
  return track;
};
