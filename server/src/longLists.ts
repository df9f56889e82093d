import {MAX_EVENT_BOATS} from '@sailtrack/core/limits';
import {ApiError} from './errors';

/** The longest list that any body has: a race's results. */
const MAX_LIST_LENGTH = MAX_EVENT_BOATS;

/**
 * zod reports every bad item of a list before it looks at the list's length, and the reports on a
 * few megabytes of `{},` fill gigabytes. A track is checked by a loop that stops at the first fault.
 */
export const refuseLongLists = (body: unknown) => {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    return;
  }
  for (const [field, value] of Object.entries(body)) {
    if (
      Array.isArray(value) &&
      value.length > MAX_LIST_LENGTH &&
      field !== 'track'
    ) {
      throw new ApiError(
        'invalid_request',
        `A list may have up to ${MAX_LIST_LENGTH} items.`,
      );
    }
  }
};
