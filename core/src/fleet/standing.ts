import {median, quantile, spreadOf, sumOf} from '../maths';
import type {CourseSide, FleetRace, Passage, Starter} from './types';

/** With fewer boats there is no fleet to stand in, only rivals. */
export const MIN_FLEET = 6;

export interface SidePaid {
  side: CourseSide;
  /** By the third of the fleet that went furthest that way, on the third that went furthest the other. */
  gainS: number;
}

/** A boat's race against the whole fleet's. */
export interface Standing {
  boats: number;
  /** At each mark that she rounded, then at the finish. Boats that can't be parted share a place. */
  places: number[];
  /** At the gun, behind the front row. */
  startBehindS: number;
  startKn: number;
  fleetStartKn: number;
  /** `lostS` is what her own side cost her, and 0 if she went the right way. */
  legs: {paid: SidePaid | null; lostS: number}[];
}

/** A few boats are over early, so the front row is not the very first. */
const FRONT_ROW_SHARE = 0.2;
/** A side paid if it won by this many standard errors, this many seconds and this share of the leg. */
const CLEARLY = {errors: 3, seconds: 5, share: 0.02};
/** The fleet must have spread over this share of the leg's length. */
const MIN_SPLIT_SHARE = 0.1;

const meanOf = (values: number[]) => sumOf(values, v => v) / values.length;

const sidePaid = ({starters, middle, legs}: FleetRace, leg: number) => {
  const boats = starters
    .filter(({passages}) => passages[leg])
    .sort((a, b) => a.passages[leg].rightShare - b.passages[leg].rightShare);
  if (legs[leg] === 'reach' || boats.length < MIN_FLEET) {
    return null;
  }
  const third = Math.round(boats.length / 3);
  const wings = [boats.slice(0, third), boats.slice(-third)];
  const [leftShare, rightShare] = wings.map(wing =>
    meanOf(wing.map(({passages}) => passages[leg].rightShare)),
  );
  const usualS = middle.passages[leg].durationS;
  const timeS = ({passages}: Starter) =>
    passages[leg].durationS - passages[leg].behindS;
  // The fast boats may all have gone one way, so each is also held against her pace on the other legs.
  const otherLegsS = (passages: Passage[]) =>
    sumOf(passages, ({durationS}) => durationS) - passages[leg].durationS;
  const handicappedS = (boat: Starter) =>
    timeS(boat) *
    (otherLegsS(middle.passages.slice(0, boat.passages.length)) /
      otherLegsS(boat.passages) || 1);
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
    gainS >= Math.max(CLEARLY.seconds, CLEARLY.share * usualS);
  const [wrong, right] =
    sign > 0 ? [leftShare, rightShare] : [rightShare, leftShare];
  return isClear
    ? {
        paid: {
          side: sign > 0 ? 'right' : 'left',
          gainS: Math.round(gainS),
        } as const,
        isWrong: (share: number) => (share - (wrong + right) / 2) * sign < 0,
        costS: (share: number) =>
          gainS * Math.min(1, (share - right) / (wrong - right)),
      }
    : null;
};

/** `null` with fewer than six boats. */
export const standingOf = (race: FleetRace, boat: Starter): Standing | null => {
  const {starters} = race;
  if (starters.length < MIN_FLEET) {
    return null;
  }
  const startKn = ({boat: {sail}, race: {from}}: Starter) =>
    sail.timeline.sogKn[from];
  const frontRowS = quantile(
    starters.map(({passages}) => passages[0].behindS),
    FRONT_ROW_SHARE,
  );
  return {
    boats: starters.length,
    places: boat.passages.map(
      ({endT}, leg) =>
        1 + starters.filter(({passages}) => passages[leg]?.endT < endT).length,
    ),
    startBehindS: Math.max(0, Math.round(boat.passages[0].behindS - frontRowS)),
    startKn: startKn(boat),
    fleetStartKn: median(starters.map(startKn)),
    legs: boat.passages.map(({rightShare}, leg) => {
      const side = sidePaid(race, leg);
      return {
        paid: side?.paid ?? null,
        lostS: side?.isWrong(rightShare)
          ? Math.round(side.costS(rightShare))
          : 0,
      };
    }),
  };
};
