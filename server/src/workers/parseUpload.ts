import type {ApiErrorBody} from '@sailtrack/core/api/errors';
import {type SailUpload, sailUploadSchema} from '@sailtrack/core/api/sails';
import {MAX_SAIL_POINTS} from '@sailtrack/core/limits';
import {type Visit, visitsOf} from '@sailtrack/core/nearby';
import {COLUMN_NAMES, pointCount, type Track} from '@sailtrack/core/track';
import {z} from 'zod';
import {ApiError} from '../errors';
import {refuseLongLists} from '../longLists';
import {analysisText} from './analysisText';
import {checkTrack, tooManyPoints} from './checkTrack';
import {decodeJson, encodeJson} from './json';

/** An upload whose bulky parts are already in the form that they are stored in. */
export interface ParsedUpload {
  settings: Omit<SailUpload, 'track' | 'analysis'>;
  analysis: string | null;
  track: {bytes: Uint8Array; points: number};
  visits: Visit[];
}

const MAX_CONTAINERS = 1_000_000;
const MAX_VALUES = COLUMN_NAMES.length * MAX_SAIL_POINTS + MAX_CONTAINERS;
const [COMMA, BRACKET, BRACE, QUOTE] = Buffer.from(',[{"');

/** Parsed, a body of nothing but `{},` would take twenty times its size in memory. */
const checkWeight = (body: Uint8Array) => {
  let values = 0;
  let containers = 0;
  for (let i = 0; i < body.length; i++) {
    const byte = body[i];
    if (byte === COMMA) {
      values++;
    } else if (byte === BRACKET || byte === BRACE || byte === QUOTE) {
      containers++;
    }
  }
  if (values > MAX_VALUES || containers > MAX_CONTAINERS) {
    throw tooManyPoints();
  }
};

const parse = (body: Uint8Array): ParsedUpload => {
  if (body.length > MAX_CONTAINERS) {
    checkWeight(body);
  }
  const json = decodeJson(body);
  refuseLongLists(json);
  const {data, error} = sailUploadSchema.safeParse(json);
  if (error) {
    const [{path, message}] = error.issues;
    throw new ApiError(
      'invalid_request',
      `${z.core.toDotPath(path)} ${message}`,
    );
  }
  const {track: sent, analysis: report, ...settings} = data;
  const track = checkTrack(sent);
  return {
    settings,
    analysis: report ? analysisText(report) : null,
    track: {bytes: encodeJson(track), points: pointCount(track)},
    visits: visitsOf(track),
  };
};

/** Runs in a worker. A refusal is returned, since a thrown error loses its code between threads. */
export const parseUpload = (body: Uint8Array): ParsedUpload | ApiErrorBody => {
  try {
    return parse(body);
  } catch (error) {
    return error instanceof ApiError
      ? {code: error.code, message: error.message}
      : {code: 'invalid_request', message: 'The body is not usable JSON.'};
  }
};

/** For a track that was stored without them. */
export const findVisits = ({trackJson}: {trackJson: Uint8Array}) =>
  visitsOf(decodeJson<Track>(trackJson));
