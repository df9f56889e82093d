import {MAX_SAIL_POINTS} from '@sailtrack/core/limits';
import {pointCount, type Segment, type Track} from '@sailtrack/core/track';
import {ApiError} from '../http/errors';

/** Past it, ISO 8601 times no longer sort as text. */
const LAST_TIME_MS = Date.UTC(9999, 0);

export const tooManyPoints = () =>
  new ApiError(
    'too_many_points',
    `A sail may have up to ${MAX_SAIL_POINTS} points.`,
  );

const isWithin = (value: unknown, min: number, max: number) =>
  typeof value === 'number' && value >= min && value <= max;

const isReading = (value: unknown) => value === null || Number.isFinite(value);

type Rule = (value: unknown, index: number, all: number[]) => boolean;

/** An implausible speed or course is no reason to refuse a sail: `cleanTrack` ignores it. */
const RULES: Record<keyof Segment, [Rule, string]> = {
  t: [
    (t, i, all) => isWithin(t, i > 0 ? all[i - 1] : 0, LAST_TIME_MS),
    'a time in epoch milliseconds, no earlier than the one before',
  ],
  lat: [lat => isWithin(lat, -90, 90), 'a latitude'],
  lon: [lon => isWithin(lon, -180, 180), 'a longitude'],
  sogKn: [isReading, 'a number or null'],
  cogDeg: [isReading, 'a number or null'],
  accuracyM: [isReading, 'a number or null'],
};

const checkSegment = (sent: Partial<Segment> | null, index: number) => {
  const length = Array.isArray(sent?.t) ? sent.t.length : 0;
  const columns = Object.entries(RULES).map(([field, [rule, expected]]) => {
    const given = sent?.[field as keyof Segment];
    const values =
      rule === isReading ? (given ?? Array(length).fill(null)) : given;
    const name = `track[${index}].${field}`;
    if (!Array.isArray(values) || values.length !== length) {
      throw new ApiError(
        'invalid_track',
        `${name} must be an array, as long as t.`,
      );
    }
    const bad = values.findIndex((value, i) => !rule(value, i, values));
    if (bad >= 0) {
      throw new ApiError(
        'invalid_track',
        `${name}[${bad}] must be ${expected}.`,
      );
    }
    return [field, values];
  });
  return Object.fromEntries(columns) as Segment;
};

/** The track that a client sent, with nothing in it but its six columns. */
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
