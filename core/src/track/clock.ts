import {isoTime} from '../time';
import type {Stretch, Track} from './types';

/** All that a sailor can mark on a track by its time. */
interface Timed {
  trim?: Stretch | null;
  motoring?: Stretch[];
  starts?: {gunAt: string}[];
}

export const shiftTrack = (track: Track, byMs: number): Track =>
  byMs === 0
    ? track
    : track.map(segment => ({...segment, t: segment.t.map(t => t + byMs)}));

/** Moves whichever of the trim, the motoring and the starts there are. */
export const shiftEdits = <Edits extends Timed>(
  edits: Edits,
  byMs: number,
): Edits => {
  if (byMs === 0) {
    return edits;
  }
  const moved = (time: string) => isoTime(Date.parse(time) + byMs);
  const movedStretch = ({from, to}: Stretch) => ({
    from: moved(from),
    to: moved(to),
  });
  const {trim, motoring, starts} = edits;
  return {
    ...edits,
    ...(trim && {trim: movedStretch(trim)}),
    ...(motoring && {motoring: motoring.map(movedStretch)}),
    ...(starts && {
      starts: starts.map(start => ({...start, gunAt: moved(start.gunAt)})),
    }),
  };
};
