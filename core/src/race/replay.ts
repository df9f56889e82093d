import {type Fix, fixAt, positionAt, type Track} from '../track';
import type {Course} from './course';
import {rank, type Standing} from './standings';

/** A boat's race. Its track may have parts cut out; its roundings and finish are whole. */
interface RacedBoat {
  boatId: string;
  track: Track;
  roundedAt: string[];
  finishedAt: string | null;
  retired: boolean;
}

/** Where the track has the boat at `t` or, in a break, where it was last seen. */
const lastSeen = (track: Track, t: number): Fix | null => {
  const segment = track.filter(({t: times}) => times[0] <= t).pop();
  return segment
    ? (positionAt([segment], t) ?? fixAt(segment, segment.t.length - 1))
    : null;
};

/** The standings at a moment of a replay. */
export const standingsAt = (
  course: Course,
  boats: readonly RacedBoat[],
  t: number,
): Standing[] =>
  rank(
    course,
    boats.map(({boatId, track, roundedAt, finishedAt, retired}) => {
      const finishT = finishedAt ? Date.parse(finishedAt) : null;
      const lastT = track[track.length - 1]?.t.slice(-1)[0] ?? 0;
      return {
        boatId,
        roundedAt: roundedAt.map(Date.parse).filter(at => at <= t),
        finishedAt: finishT !== null && finishT <= t ? finishT : null,
        retired: retired && t >= lastT,
        seen: lastSeen(track, t),
      };
    }),
    t,
  );
