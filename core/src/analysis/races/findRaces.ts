import {type Span, stepsIn, withoutStretches} from '../../timeline';
import type {Wind} from '../../wind';
import type {Sailing} from '../sailing';
import type {Race, SailEdits} from '../types';
import {type Beat, findBeats, MIN_WAIT_S} from './beats';
import {legsFrom} from './course';
import {isRace, isRehearsal, waitedFor} from './evidence';
import {type Course, finished} from './finish';
import {gunBefore} from './gun';
import {type Climbing, climbingIn, elapsedS} from './heights';
import {raceOver} from './kinds';
import {withoutLegHome} from './lastLeg';
import {roundingsOf} from './roundings';
import {type Scale, scaleAfter, scaleOf} from './scale';
import {markedSamples, unmarkedGuns, withToldGun} from './told';

interface Raced extends Course, Span {
  scale: Scale;
}

const racedFrom = (
  climbing: Climbing,
  beats: Beat[],
  scale: Scale,
  until: number,
): Raced => {
  const legs = legsFrom(climbing, beats, scale, until);
  const course = finished(climbing, legs, scale);
  const from = scale.gun;
  return {...course, scale, from, to: course.legs.at(-1)?.to ?? from};
};

/** Tries each beat as a race's first. */
const foundIn = (climbing: Climbing, beats: Beat[], span: Span): Raced[] => {
  const races: Raced[] = [];
  for (const beat of beats) {
    const earliest = races.at(-1)?.to ?? span.from;
    const gun =
      beat.from < earliest ? null : gunBefore(climbing, beat, earliest);
    if (gun !== null) {
      const scale = scaleOf(climbing, gun, beat);
      const raced =
        waitedFor(climbing, scale) &&
        racedFrom(climbing, beats, scale, span.to);
      if (raced && isRace(climbing, raced, scale, races.at(-1)?.scale)) {
        races.push(raced);
      }
    }
  }
  // A single lap before the day's first race of several was to look at the course.
  return races.slice(!races[0]?.laps && races[1]?.laps ? 1 : 0);
};

/** What follows an entered gun for longer than this was no recall or postponement. */
const RECALLED_S = 900;

/** A gun that was entered needs no evidence, and displaces what was found after it. */
const racedIn = (climbing: Climbing, span: Span, guns: number[]): Raced[] => {
  const beats = findBeats(climbing, span);
  const found = foundIn(climbing, beats, span);
  const late = stepsIn(climbing, MIN_WAIT_S);
  const entered = guns
    .map((gun, i) => {
      const next = found.find(({from}) => from > gun + late);
      const to = Math.min(guns[i + 1] ?? span.to, next?.from ?? span.to);
      return racedFrom(
        climbing,
        beats,
        scaleAfter(climbing, beats, {from: gun, to}),
        to,
      );
    })
    .filter(({legs}) => legs.length > 0);
  return [
    ...entered,
    ...found.filter(a => !entered.some(b => a.from < b.to && b.from < a.to)),
  ]
    .sort((a, b) => a.from - b.from)
    .filter(
      (race, i, all) =>
        (entered.includes(race) && elapsedS(climbing, race) > RECALLED_S) ||
        !isRehearsal(climbing, race, all[i + 1]),
    );
};

/** The races of a sail: as the sailor marked them, else from an entered gun, else from the track alone. */
export const findRaces = (
  sailing: Sailing,
  wind: Wind,
  {motoring = [], starts = [], markedRaces = []}: Partial<SailEdits>,
): Race[] => {
  const climbing = climbingIn(sailing, wind);
  const whole = {from: 0, to: sailing.t.length - 1};
  const guns = unmarkedGuns(sailing, starts, markedRaces);
  const unmarked = withoutStretches(
    sailing,
    [whole],
    [...motoring, ...markedRaces],
  )
    .flatMap(span =>
      racedIn(
        climbing,
        span,
        guns.filter(gun => span.from <= gun && gun < span.to),
      ),
    )
    .map((raced, _, day) => {
      const {legs, lastLegInDoubt} = withoutLegHome(climbing, raced, day);
      const samples = [
        raced.from,
        ...roundingsOf(climbing, legs, raced.scale),
        legs[legs.length - 1].to,
      ];
      return {...raceOver(climbing, samples), lastLegInDoubt};
    });
  const marked = markedSamples(sailing, markedRaces, starts).map(samples =>
    raceOver(climbing, samples),
  );
  return [...marked, ...unmarked]
    .map(race => withToldGun(race, sailing, starts, markedRaces))
    .sort((a, b) => a.from - b.from)
    .filter((race, i, all) => all.slice(0, i).every(({to}) => to <= race.from));
};
