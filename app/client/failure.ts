import type {ErrorCode} from '@sailtrack/core/api/errors';

export type FailureCode =
  | ErrorCode
  /** No reply at all. */
  | 'unreachable'
  /** A reply that is not our server's word, such as a Wi-Fi login page. */
  | 'unconfirmed'
  | 'disk_full'
  | 'newer_data'
  | 'file_missing'
  | 'empty_track'
  | 'no_room_to_hide'
  | 'unknown';

/** Plain data, fit for the store and for files. */
export interface Failure {
  code: FailureCode;
  /** Only where our own server answered. */
  status: number | null;
}

export class FailureError extends Error implements Failure {
  constructor(
    readonly code: FailureCode,
    readonly status: number | null = null,
  ) {
    super(code);
  }
}

export const failureOf = (error: unknown): Failure => {
  const {code = 'unknown', status = null} = Object(error) as Partial<Failure>;
  return {code, status};
};

/** The server understood and said no, so asking again would change nothing. */
export const isRefusal = ({status}: Failure) =>
  status !== null && status < 500 && ![401, 408, 429].includes(status);

/** The server says that it is not there, or not for this sailor to see. */
export const isGone = (error: unknown) =>
  [403, 404, 410].includes(failureOf(error).status ?? 0);

/** For a change that has lost its point when what it changes is gone. */
export const unlessGone = (error: unknown) => {
  if (!isGone(error)) {
    throw error;
  }
};
