import {boundsOf} from '@sailtrack/core/chart';
import {
  type Course,
  layoutAt,
  layoutBuoys,
  midpoint,
} from '@sailtrack/core/race';
import {useMemo} from 'react';
import {useText} from '../../locale/text';
import {useChartColors} from '../../theme/chartColors';
import type {MapLine, MapMarker, MarkerShape} from '../map';
import {type CoursePart, laidBuoys, partsOf} from './courseParts';
import {messages} from './messages';

const shapeOf = ({kind}: CoursePart, end: number): MarkerShape =>
  kind === 'mark' ? 'diamond' : end === 0 ? 'triangle' : 'square';

/** A course's lines and buoys for a chart. A buoy that is rounded again carries each of its numbers. */
export const usePartsDrawing = (parts: CoursePart[]) => {
  const text = useText();
  const colors = useChartColors();
  return useMemo(() => {
    const laid = parts.filter(part => laidBuoys(part).length > 0);
    const middles = laid
      .map(laidBuoys)
      .map(([a, b]) => (b ? midpoint(a, b) : a));
    const lines: MapLine[] = [
      {points: middles, color: colors.mark, width: 1, dash: 'dotted' as const},
      ...laid.map(part => ({
        points: laidBuoys(part),
        color: part.kind === 'mark' ? colors.mark : colors.startLine,
        dash: part.kind === 'start' ? undefined : ('dashed' as const),
        width: 2,
      })),
    ].filter(({points}) => points.length > 1);

    const markers = new Map<string, MapMarker>();
    parts.forEach((part, index) =>
      part.buoys.forEach((position, end) => {
        if (position) {
          const id = `${position.lat} ${position.lon}`;
          const name =
            part.kind === 'mark' ? `${index}` : text(messages[part.kind]);
          const isLabelled = end === part.buoys.length - 1;
          const label = [markers.get(id)?.label, isLabelled && name]
            .filter(Boolean)
            .join(', ');
          markers.set(id, {
            id,
            position,
            label,
            shape: shapeOf(part, end),
            color: colors.mark,
          });
        }
      }),
    );
    return {lines, markers: [...markers.values()]};
  }, [parts, text, colors]);
};

/** The course as it is to be sailed now, with a camera that shows it; `null` while nothing is laid. */
export const useCourseDrawing = (course: Course) => {
  const {parts, bounds} = useMemo(() => {
    const layout = layoutAt(course, Infinity);
    return {parts: partsOf(layout), bounds: boundsOf(layoutBuoys(layout))};
  }, [course]);
  return {...usePartsDrawing(parts), camera: bounds && {bounds}};
};
