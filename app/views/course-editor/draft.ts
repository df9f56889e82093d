import type {LatLon} from '@sailtrack/core/geo';
import type {CoursePart} from '../../components/race/courseParts';

/** Which buoy of which part. */
export type Slot = [part: number, end: number];

export interface Draft {
  parts: CoursePart[];
  /** The buoy that the next tap places. */
  slot: Slot | null;
}

/** The first gap in a part that is under way. A line that has not been begun is not waited for. */
const nextGap = (parts: CoursePart[]): Slot | null => {
  const part = parts.findIndex(
    ({kind, buoys}) =>
      buoys.includes(null) && (kind === 'mark' || buoys.some(Boolean)),
  );
  return part < 0 ? null : [part, parts[part].buoys.indexOf(null)];
};

const draftOf = (parts: CoursePart[]): Draft => ({parts, slot: nextGap(parts)});

export const firstDraft = (parts: CoursePart[]): Draft => ({
  parts,
  slot: parts.some(({buoys}) => buoys.some(Boolean)) ? null : [0, 0],
});

/** A buoy that the course uses twice is one buoy, so it moves everywhere. */
export const placed = ({parts, slot}: Draft, {lat, lon}: LatLon): Draft => {
  if (!slot) {
    return {parts, slot};
  }
  const old = parts[slot[0]].buoys[slot[1]];
  const isMoved = (buoy: LatLon | null, [part, end]: Slot) =>
    old
      ? buoy?.lat === old.lat && buoy.lon === old.lon
      : part === slot[0] && end === slot[1];
  return draftOf(
    parts.map(({kind, buoys}, part) => ({
      kind,
      buoys: buoys.map((buoy, end) =>
        isMoved(buoy, [part, end]) ? {lat, lon} : buoy,
      ),
    })),
  );
};

export const withMark = ({parts}: Draft, buoys: CoursePart['buoys']): Draft =>
  draftOf([...parts.slice(0, -1), {kind: 'mark', buoys}, ...parts.slice(-1)]);

/** A mark goes; a line is only emptied. */
export const without = ({parts}: Draft, index: number): Draft =>
  draftOf(
    parts.flatMap((part, i) => {
      if (i !== index) {
        return part;
      }
      return part.kind === 'mark' ? [] : {...part, buoys: [null, null]};
    }),
  );

export const withMarkEarlier = ({parts}: Draft, index: number): Draft =>
  draftOf([
    ...parts.slice(0, index - 1),
    parts[index],
    parts[index - 1],
    ...parts.slice(index + 1),
  ]);
