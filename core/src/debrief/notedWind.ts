import {analyseSail, type SailEdits} from '../analysis';
import {wrap180} from '../geo';
import {HOUR_MS} from '../time';
import type {Track} from '../track';
import {windStory} from './windStory';

/** Time to rig and launch. An older figure is another sail's. */
const FRESH_MS = 2 * HOUR_MS;
/** One figure serves for a sail whose wind kept within this of it. */
const HELD_DEG = 20;
/** Further from the track's wind than this, the sailor is correcting it. */
const AGREES_DEG = 45;

/**
 * What a wind noted on the water says of a sail. It is the sail's wind, unless the track bears it
 * out and then shows the wind moving on: held all day, it would turn later tacks into reaches.
 */
export const editsFromNotedWind = (
  track: Track,
  {t, fromDeg}: {t: number; fromDeg: number},
): Partial<SailEdits> => {
  if (t < track[0].t[0] - FRESH_MS || t > track.at(-1)!.t.at(-1)!) {
    return {};
  }
  const answer = {windAnswerDeg: fromDeg};
  const sail = analyseSail(track, answer);
  const story = sail && windStory(sail);
  const offDeg = (deg: number) => Math.abs(wrap180(deg - fromDeg));
  const movedOn =
    story &&
    offDeg(sail.wind!.fromDegAt(t)) <= AGREES_DEG &&
    story.rightDeg - story.leftDeg > HELD_DEG;
  return movedOn ? answer : {windFromDeg: fromDeg};
};
