import type {RaceLegKind} from '../analysis';
import {median, quantile, ramp, spreadOf, sumOf} from '../maths';
import {SECOND_MS} from '../time';
import {speedAt} from '../timeline';
import {firstIndexFrom} from '../track';
import type {Passage, Rival, Standing, Starter} from './types';

/** With fewer boats there is no fleet to stand in, only rivals. */
export const MIN_FLEET = 6;

/** A few boats are over early, so the front row is not the very first. */
const FRONT_ROW_SHARE = 0.2;
/** A recording that began later missed the start. */
const AT_GUN_MS = 10 * SECOND_MS;
/** A side paid if it won by this many standard errors, this many seconds and this share of the leg. */
const CLEARLY = {errors: 3, seconds: 5, share: 0.02};
/** The fleet must have spread over this share of the leg's length. */
const MIN_SPLIT_SHARE = 0.1;

/** Holds the third of the fleet that went furthest right against the third that went furthest left. */
const sidePaid = (starters: Rival[], middle: Rival, leg: number) => {
  const boats = starters
    .map(({passages}) => passages)
    .filter(passages => passages[leg])
    .sort((a, b) => a[leg].rightShare - b[leg].rightShare);
  if (boats.length < MIN_FLEET) {
    return null;
  }
  const third = Math.round(boats.length / 3);
  const wings = [boats.slice(0, third), boats.slice(-third)];
  const [leftShare, rightShare] = wings.map(
    wing => sumOf(wing, passages => passages[leg].rightShare) / third,
  );
  const timeS = (passages: Passage[]) =>
    passages[leg].durationS - passages[leg].behindS;
  const otherLegsS = (passages: Passage[]) =>
    sumOf(passages, ({durationS}) => durationS) - passages[leg].durationS;
  // The fast boats may all have gone one way, so each is also held against her pace on the other legs.
  const handicappedS = (passages: Passage[]) =>
    timeS(passages) *
    (otherLegsS(middle.passages.slice(0, passages.length)) /
      otherLegsS(passages) || 1);
  const [raw, fair] = [timeS, handicappedS].map(measure => {
    const [left, right] = wings.map(wing => spreadOf(wing.map(measure)));
    return {
      rightGainS: left.mean - right.mean,
      errorS: Math.hypot(left.deviation, right.deviation) / Math.sqrt(third),
    };
  });
  const sign = Math.sign(raw.rightGainS);
  const gainS = Math.min(sign * raw.rightGainS, sign * fair.rightGainS);
  // The spread of a few boats is itself a guess, so they must be further apart.
  const errors = CLEARLY.errors * (1 + 1 / (third - 1));
  const isClear =
    rightShare - leftShare >= MIN_SPLIT_SHARE &&
    gainS >= errors * Math.min(raw.errorS, fair.errorS) &&
    gainS >= CLEARLY.seconds &&
    gainS >= CLEARLY.share * middle.passages[leg].durationS;
  const [paidShare, otherShare] =
    sign > 0 ? [rightShare, leftShare] : [leftShare, rightShare];
  return isClear
    ? {
        paid: {
          side: sign > 0 ? 'right' : 'left',
          gainS: Math.round(gainS),
        } as const,
        lostS: (share: number) => {
          const wrong = ramp(share, paidShare, otherShare);
          return wrong > 1 / 2 ? Math.round(gainS * wrong) : 0;
        },
      }
    : null;
};

/** From positions, since a boat that sits on the line is at rest to the timeline, and has no speed there. */
const gunKn = ({
  boat: {
    sail: {timeline},
  },
  race: {from},
}: Starter) => speedAt(timeline, from);

/** One for each starter, or none with fewer than six. */
export const standingsOf = (
  starters: Starter[],
  middle: Rival,
  legs: RaceLegKind[],
): Standing[] => {
  if (starters.length < MIN_FLEET) {
    return [];
  }
  const startsKn = starters.map(gunKn);
  const fleetStartKn = median(startsKn);
  const frontRowS = quantile(
    starters.map(({passages}) => passages[0].behindS),
    FRONT_ROW_SHARE,
  );
  const sides = legs.map((kind, leg) =>
    kind === 'reach' ? null : sidePaid(starters, middle, leg),
  );
  const times = legs.map((_, leg) =>
    Float64Array.from(
      starters.flatMap(({passages}) => passages[leg]?.endT ?? []),
    ).sort(),
  );
  return starters.map(({passages, race, boat}, i) => ({
    boats: starters.length,
    places: passages.map(({endT}, leg) => 1 + firstIndexFrom(times[leg], endT)),
    startBehindS:
      boat.sail.timeline.t[race.from] - race.gun.t <= AT_GUN_MS
        ? Math.max(0, Math.round(passages[0].behindS - frontRowS))
        : null,
    startKn: startsKn[i],
    fleetStartKn,
    legs: passages.map(({rightShare}, leg) => ({
      paid: sides[leg]?.paid ?? null,
      lostS: sides[leg]?.lostS(rightShare) ?? 0,
    })),
  }));
};
