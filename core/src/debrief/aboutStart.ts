import type {StartSummary} from '../analysis';
import {type Finding, say} from './finding';

/** GPS, and a line pinged with it, can't tell which side a boat is on when it is closer than this. */
const ON_LINE = {withinM: 2, withinS: 2};

export const wasOver = ({
  lineDistAtGunM,
}: Pick<StartSummary, 'lineDistAtGunM'>): boolean =>
  Math.round(-lineDistAtGunM) > ON_LINE.withinM;

export const aboutStart = (start: StartSummary): Finding[] => {
  const {lineDistAtGunM, speedAtGunKn: sogKn, secondsLate} = start;
  const distanceM = Math.abs(lineDistAtGunM);
  const seconds = secondsLate === null ? null : Math.round(secondsLate);
  if (wasOver(start)) {
    return say('startOver', {distanceM});
  }
  const crossing =
    lineDistAtGunM <= 0 || (seconds ?? Infinity) <= ON_LINE.withinS;
  if (crossing && Math.round(distanceM) <= ON_LINE.withinM) {
    return say('startOnTime', {sogKn});
  }
  return seconds
    ? say('startLate', {seconds, distanceM, sogKn})
    : say('startBehind', {distanceM});
};
