import {VISIBILITIES, type Visibility} from '../limits';

export const widerThan = (visibility: Visibility): Visibility[] =>
  VISIBILITIES.slice(0, VISIBILITIES.indexOf(visibility));

/** Who sees a post: those whom its author chose, if they also see its sail. */
export const narrowerOf = (
  chosen: Visibility = 'public',
  ofSail: Visibility = 'public',
): Visibility => (widerThan(ofSail).includes(chosen) ? ofSail : chosen);
