import type {RaceLeg} from '../../analysis';
import {chordM, type Timeline} from '../../timeline';
import type {CourseSide} from './types';

/** As a share of the leg's length. A boat that goes out to a corner averages a quarter. */
const MIDDLE_WITHIN = 0.07;
const SAMPLES = 24;

/** How far the boat was to the right of the straight line between the marks, looking upwind. */
export const rightOfRhumbM = (
  timeline: Timeline,
  leg: RaceLeg,
  sample: number,
): number => {
  const {x, y} = timeline;
  const {from, to} = leg;
  const rightM =
    ((x[sample] - x[from]) * (y[to] - y[from]) -
      (y[sample] - y[from]) * (x[to] - x[from])) /
    (chordM(timeline, from, to) || 1);
  return leg.kind === 'run' ? -rightM : rightM;
};

export const sideAt = (rightM: number, legM: number): CourseSide | 'middle' =>
  Math.abs(rightM) < MIDDLE_WITHIN * legM
    ? 'middle'
    : rightM > 0
      ? 'right'
      : 'left';

/** Over the whole leg. */
export const meanRightM = (timeline: Timeline, leg: RaceLeg): number => {
  let sumM = 0;
  for (let i = 0.5; i < SAMPLES; i++) {
    const sample = leg.from + Math.round(((leg.to - leg.from) * i) / SAMPLES);
    sumM += rightOfRhumbM(timeline, leg, sample);
  }
  return sumM / SAMPLES;
};
