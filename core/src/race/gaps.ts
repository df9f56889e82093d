import {distanceM, type LatLon} from '../geo';
import {type Layout, nextTarget} from './course';

/** To the finish, by way of each mark that is still to be rounded. */
export const courseLeftM = (
  layout: Layout,
  marksRounded: number,
  position: LatLon,
): number => {
  let leftM = 0;
  let from = position;
  for (let mark = marksRounded; mark <= layout.marks.length; mark++) {
    const target = nextTarget(layout, mark) ?? from;
    leftM += distanceM(from, target);
    from = target;
  }
  return leftM;
};
