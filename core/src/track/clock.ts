import {isoTime, timeZoneAt} from '../time';
import type {Stretch, Track} from './types';

/** All that a sailor can mark on a track by its time. */
interface Timed {
  trim?: Stretch | null;
  motoring?: Stretch[];
  starts?: {gunAt: string}[];
  markedRaces?: (Stretch & {roundings: string[]})[];
}

export const shiftTrack = (track: Track, byMs: number): Track =>
  byMs === 0
    ? track
    : track.map(segment => ({...segment, t: segment.t.map(t => t + byMs)}));

/** Moves whichever of the trim, the motoring, the starts and the marked races there are. */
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
  const {trim, motoring, starts, markedRaces} = edits;
  return {
    ...edits,
    ...(trim && {trim: movedStretch(trim)}),
    ...(motoring && {motoring: motoring.map(movedStretch)}),
    ...(starts && {
      starts: starts.map(start => ({...start, gunAt: moved(start.gunAt)})),
    }),
    ...(markedRaces && {
      markedRaces: markedRaces.map(race => ({
        ...race,
        ...movedStretch(race),
        roundings: race.roundings.map(moved),
      })),
    }),
  };
};

/** A sail's track and marks are stored on its device's clock. These are the same on the corrected one. */
export const onTrueClock = <Edits extends Timed & {clockShiftMs?: number}>(
  track: Track,
  edits: Edits,
) => {
  const byMs = edits.clockShiftMs ?? 0;
  return {track: shiftTrack(track, byMs), edits: shiftEdits(edits, byMs)};
};

/** The zone where a track begins. */
export const timeZoneOfTrack = (track: Track): string | undefined => {
  const first = track.find(({t}) => t.length > 0);
  return first && timeZoneAt({lat: first.lat[0], lon: first.lon[0]});
};
