import type {Span} from '../../timeline';
import type {Beat} from './beats';
import {type Climbing, gainM} from './heights';
import {offWindLegs} from './offWind';
import type {Scale} from './scale';

export interface SailedLeg extends Span {
  isBeat: boolean;
}

/** Of the course's size. A lower beat is part of the milling about, or the last few lengths to a finish. */
const MIN_BEAT = 0.4;

/** Leg after leg from the gun, until the boat stops racing or `until` comes. */
export const legsFrom = (
  climbing: Climbing,
  beats: Beat[],
  scale: Scale,
  until: number,
): SailedLeg[] => {
  const legs: SailedLeg[] = [];
  const at = () => legs.at(-1)?.to ?? scale.gun;
  const racesOnTo = (to: number) => {
    const leewardMarks = legs
      .slice(1)
      .filter(leg => leg.isBeat)
      .slice(-1)
      .map(({from}) => from);
    const {ends, stops} = offWindLegs(
      climbing,
      {from: at(), to},
      scale,
      leewardMarks,
    );
    ends.forEach(end => legs.push({from: at(), to: end, isBeat: false}));
    return !stops;
  };
  for (const beat of beats) {
    const [from, to] = [Math.max(beat.from, at()), Math.min(beat.to, until)];
    if (from >= to || gainM(climbing, {from, to}) < MIN_BEAT * scale.sizeM) {
      continue;
    }
    if (!racesOnTo(from)) {
      return legs;
    }
    const last = legs.at(-1);
    if (last) {
      last.to = last.isBeat ? to : from;
    }
    if (!last?.isBeat) {
      legs.push({from: at(), to, isBeat: true});
    }
  }
  racesOnTo(until);
  return legs;
};
