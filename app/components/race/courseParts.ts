import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {MIN_LINE_LENGTH_M} from '@sailtrack/core/limits';
import {buoysOf, endsOf, gateBetween, type Layout} from '@sailtrack/core/race';

/** A course as a list in sailing order. While it is being laid, a buoy may be missing. */
export interface CoursePart {
  kind: 'start' | 'mark' | 'finish';
  /** Pin and committee boat for a line, two for a gate, one for a plain mark. */
  buoys: (LatLon | null)[];
}

export const partsOf = ({
  startLine,
  marks,
  finishLine,
}: Layout): CoursePart[] => [
  {kind: 'start', buoys: startLine ? endsOf(startLine) : [null, null]},
  ...marks.map((mark): CoursePart => ({kind: 'mark', buoys: buoysOf(mark)})),
  {kind: 'finish', buoys: finishLine ? endsOf(finishLine) : [null, null]},
];

export const laidBuoys = ({buoys}: CoursePart): LatLon[] =>
  buoys.filter(buoy => buoy !== null);

/** A line may be left out, but not half laid or with both ends in one place. */
export const isComplete = (part: CoursePart): boolean => {
  const [first, second] = laidBuoys(part);
  if (!first) {
    return part.kind !== 'mark';
  }
  return (
    part.buoys.length === 1 ||
    (!!second && distanceM(first, second) >= MIN_LINE_LENGTH_M)
  );
};

const lineOf = (part: CoursePart) => {
  const [pin, boat] = laidBuoys(part);
  return boat ? {pin, boat} : null;
};

/** Of parts that are all complete. */
export const layoutOf = (parts: CoursePart[]): Layout => ({
  startLine: lineOf(parts[0]),
  marks: parts
    .slice(1, -1)
    .map(laidBuoys)
    .map(([first, second]) => (second ? gateBetween(first, second) : first)),
  finishLine: lineOf(parts[parts.length - 1]),
});
