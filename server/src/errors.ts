import type {ErrorCode} from '@sailtrack/core/api/errors';

/** A refusal. Its code decides the HTTP status. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** What the caller may not see is refused in the same words as what does not exist. */
export const notFound = () => new ApiError('not_found', 'Not found.');

export const orNotFound = <Found>(found: Found | null | undefined): Found => {
  if (found === undefined || found === null) {
    throw notFound();
  }
  return found;
};

/** For `.catch`: what does not exist is no failure. */
export const unlessGone = (error: unknown): undefined => {
  if (!(error instanceof ApiError && error.code === 'not_found')) {
    throw error;
  }
};
