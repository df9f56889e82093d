import type {Span} from '../../timeline';
import type {Beat} from './beats';
import {type Climbing, gainM} from './heights';
import {offWindLegs} from './offWind';
import {roundingBetween, type SailedLeg} from './roundings';
import type {Scale} from './scale';
import {straightOver} from './straights';

/** Of the course's size. A lower beat is part of the milling about, or the last few lengths to a finish. */
const MIN_BEAT = 0.4;
/** Of the speed on the first beat. At less VMG the boat is only working her way back to the line. */
const MIN_VMG = 0.28;

const LAYLINE = {mostDeg: 86, mostShare: 0.45, orS: 130};

/** A short close reach at the end of a beat is the way in from beyond the layline. */
const isLayline = (
  climbing: Climbing,
  beat: Span,
  to: number,
  {sizeM}: Scale,
) => {
  const from = roundingBetween(climbing, beat, {from: beat.to, to});
  const {offWindDeg, lengthM, durationS} = straightOver(climbing, {from, to});
  return (
    offWindDeg < LAYLINE.mostDeg &&
    (lengthM < LAYLINE.mostShare * sizeM || durationS < LAYLINE.orS)
  );
};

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
    for (const end of ends) {
      const last = legs.at(-1);
      if (last?.isBeat && isLayline(climbing, last, end, scale)) {
        last.to = end;
      } else {
        legs.push({from: at(), to: end, isBeat: false});
      }
    }
    return !stops;
  };
  for (const beat of beats) {
    const [from, to] = [Math.max(beat.from, at()), Math.min(beat.to, until)];
    if (
      from >= to ||
      gainM(climbing, {from, to}) < MIN_BEAT * scale.sizeM ||
      beat.vmgMps < MIN_VMG * scale.sogMps
    ) {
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
