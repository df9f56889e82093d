import {distanceM} from '../../geo';
import {median} from '../../maths';
import {
  endMsOf,
  firstIndexFrom,
  fixAt,
  pointCount,
  positionAt,
} from '../../track';
import {TrackFileError} from '../errors';
import {MAX_BOATS, type Source} from '../log';

const SAMPLES = 20;
/** Two tracks closer than this are copies of one. */
const SAME_BOAT_M = 5;

/** A source, with what comparing it many times needs. */
const measured = <Item extends Source>(source: Item) => ({
  source,
  points: pointCount(source.track),
  startMs: source.track[0].t[0],
  endMs: endMsOf(source.track),
  segmentEndsMs: source.track.map(segment => endMsOf([segment])),
});
type Measured = ReturnType<typeof measured>;

/** Whether two tracks are in different places at the same time. */
const areTwoBoats = (a: Measured, b: Measured): boolean => {
  const [sparse, dense] = a.points < b.points ? [a, b] : [b, a];
  const stride = Math.ceil(sparse.points / SAMPLES);
  const apartM: number[] = [];
  let seen = 0;
  for (const segment of sparse.source.track) {
    for (let i = 0; i < segment.t.length; i++) {
      if (seen++ % stride === 0) {
        const at = firstIndexFrom(dense.segmentEndsMs, segment.t[i]);
        const other = positionAt(
          dense.source.track.slice(at, at + 1),
          segment.t[i],
        );
        if (other) {
          apartM.push(distanceM(fixAt(segment, i), other));
        }
      }
    }
  }
  return apartM.length > 0 && median(apartM) > SAME_BOAT_M;
};

const mayBeOneBoat = (earlier: Measured, later: Measured): boolean =>
  earlier.source.isBoat || later.source.isBoat
    ? earlier.source.name === later.source.name
    : later.startMs > earlier.endMs || !areTwoBoats(earlier, later);

/** Sorts clean sources into boats. Tracks that follow each other are one boat's, unless the file says otherwise. */
export const boatsOf = <Item extends Source>(sources: Item[]): Item[][] => {
  // `latest` is the source that ends last.
  const boats: {sources: Item[]; latest: Measured}[] = [];
  for (const next of sources
    .map(measured)
    .sort((a, b) => a.startMs - b.startMs)) {
    const {source} = next;
    const boat =
      boats.find(
        ({latest}) =>
          latest.source.name === source.name && mayBeOneBoat(latest, next),
      ) ?? boats.find(({latest}) => mayBeOneBoat(latest, next));
    if (boat) {
      boat.sources.push(source);
      boat.latest = next.endMs > boat.latest.endMs ? next : boat.latest;
    } else if (boats.push({sources: [source], latest: next}) > MAX_BOATS) {
      throw new TrackFileError('tooManyBoats', {maxBoats: MAX_BOATS});
    }
  }
  return boats.map(boat => boat.sources);
};
