import {distanceM} from '../../geo';
import {median} from '../../maths';
import {endMsOf, fixAt, pointCount, positionAt, type Track} from '../../track';
import {TrackFileError} from '../errors';
import {MAX_BOATS, type Source} from '../log';

const SAMPLES = 20;
/** Two tracks closer than this are copies of one. */
const SAME_BOAT_M = 5;

/** Whether two tracks are in different places at the same time. */
const areTwoBoats = (a: Track, b: Track): boolean => {
  const [sparse, dense] = pointCount(a) < pointCount(b) ? [a, b] : [b, a];
  const stride = Math.ceil(pointCount(sparse) / SAMPLES);
  const apartM: number[] = [];
  let seen = 0;
  for (const segment of sparse) {
    for (let i = 0; i < segment.t.length; i++) {
      const other = seen++ % stride === 0 && positionAt(dense, segment.t[i]);
      if (other) {
        apartM.push(distanceM(fixAt(segment, i), other));
      }
    }
  }
  return apartM.length > 0 && median(apartM) > SAME_BOAT_M;
};

/** Sorts clean sources into boats. Tracks that follow each other are one boat's, unless the file says otherwise. */
export const boatsOf = <Item extends Source>(sources: Item[]): Item[][] => {
  // `latest` is the source that ends last.
  const boats: {sources: Item[]; latest: Item}[] = [];
  const startMsOf = ({track}: Item) => track[0].t[0];
  for (const source of [...sources].sort(
    (a, b) => startMsOf(a) - startMsOf(b),
  )) {
    const fits = ({latest}: (typeof boats)[number]) =>
      source.isBoat || latest.isBoat
        ? source.name === latest.name
        : startMsOf(source) > endMsOf(latest.track) ||
          !areTwoBoats(source.track, latest.track);
    const boat =
      boats.find(other => other.latest.name === source.name && fits(other)) ??
      boats.find(fits);
    if (boat) {
      boat.sources.push(source);
      if (endMsOf(source.track) > endMsOf(boat.latest.track)) {
        boat.latest = source;
      }
    } else if (boats.push({sources: [source], latest: source}) > MAX_BOATS) {
      throw new TrackFileError('tooManyBoats', {maxBoats: MAX_BOATS});
    }
  }
  return boats.map(boat => boat.sources);
};
