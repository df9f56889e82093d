import {ApiError} from '../errors';
import {MB} from '../memory';

export const MAX_ANALYSIS_BYTES = 8 * MB;

const stringify = (analysis: object) => {
  try {
    return JSON.stringify(analysis);
  } catch {
    throw new ApiError('invalid_request', 'The analysis is nested too deeply.');
  }
};

/** The owner's analysis, in the form that it is kept in. */
export const analysisText = (analysis: object) => {
  const text = stringify(analysis);
  if (text.length > MAX_ANALYSIS_BYTES) {
    throw new ApiError('too_large', 'The analysis is too large.');
  }
  return text;
};
