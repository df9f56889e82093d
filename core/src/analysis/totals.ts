import {isoTime} from '../time';
import {
  sliceTrack,
  type Stretch,
  type Totals,
  type Track,
  trackTotals,
} from '../track';

/** The top speed is under sail, unless all of the track was under engine or on tow. */
export const sailTotals = (
  track: Track,
  motoring: Stretch[],
): Totals | null => {
  const totals = trackTotals(track);
  if (!totals || motoring.length === 0) {
    return totals;
  }
  const sailed = motoring.reduce(
    (kept, {from, to}) => [
      ...sliceTrack(kept, {
        from: totals.startedAt,
        to: isoTime(Date.parse(from) - 1),
      }),
      ...sliceTrack(kept, {
        from: isoTime(Date.parse(to) + 1),
        to: totals.endedAt,
      }),
    ],
    track,
  );
  return {...totals, maxSogKn: (trackTotals(sailed) ?? totals).maxSogKn};
};
