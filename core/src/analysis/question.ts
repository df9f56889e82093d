import {median, sumOf} from '../maths';
import type {AnalysedSail, PointOfSail} from './types';

/** What is known beside the track. It never enters an analysis, which others must be able to repeat. */
export interface WindHints {
  /** As the sailor typed it. */
  boatClass?: string;
  /** A few recent sails of the same boat. */
  otherDays?: AnalysedSail[];
}

export interface WindChoice {
  fromDeg: number;
  /** What to store as `windAnswerDeg`. Others get it, so it says no more than a glance at a flag would. */
  answerDeg: number;
}

export interface WindQuestion {
  /** Two, the likelier first. */
  choices: WindChoice[];
  /** Whether the hints point clearly to the first. */
  favoured: boolean;
}

const COMPASS_POINT_DEG = 45;
/** Riders of these turn downwind far more often than they tack. */
const BOARDS = /wing|kite|surf|iq ?foil|rs:?x|techno|slalom/i;
/** How much a boat's habits differ from one day to the next. */
const SPREAD = {tackShare: 0.3, angleDeg: 12, speedRatio: 0.15};
/** Odds of about 7 to 1. */
const CLEAR_LEAD = 2;

const meanKn = ({legs}: AnalysedSail, wanted: PointOfSail) => {
  const on = legs.filter(({pointOfSail}) => pointOfSail === wanted);
  return (
    sumOf(on, leg => leg.avgSogKn * leg.durationS) /
    sumOf(on, leg => leg.durationS)
  );
};

/** Each is `NaN` or missing where the sail doesn't show it. */
const habitsOf = (sail: AnalysedSail): typeof SPREAD => ({
  tackShare: sail.tacks / (sail.tacks + sail.gybes),
  angleDeg: median(
    sail.manoeuvres
      .filter(({kind}) => kind === 'tack')
      .map(({angleDeg}) => angleDeg),
  ),
  speedRatio: meanKn(sail, 'downwind') / meanKn(sail, 'upwind'),
});

/** The question to put to the sailor where two winds fit the track; otherwise `null`. */
export const windQuestion = (
  {candidates}: AnalysedSail,
  {boatClass = '', otherDays = []}: WindHints = {},
): WindQuestion | null => {
  if (candidates.length === 0) {
    return null;
  }
  const usual: Partial<typeof SPREAD>[] = otherDays
    .filter(({wind}) => wind)
    .map(habitsOf);
  if (BOARDS.test(boatClass)) {
    usual.push({tackShare: 0});
  }
  const [first, second] = candidates.map(habitsOf);
  // A log-likelihood ratio, over the habits that both readings and the other days show.
  const lead = sumOf(Object.keys(SPREAD) as (keyof typeof SPREAD)[], habit => {
    const expected = median(
      usual.map(day => day[habit] ?? NaN).filter(Number.isFinite),
    );
    const misfit = (habits: typeof SPREAD) =>
      ((habits[habit] - expected) / SPREAD[habit]) ** 2 / 2;
    return misfit(second) - misfit(first) || 0;
  });
  const choices = candidates.map(({wind}) => ({
    fromDeg: wind!.fromDeg,
    answerDeg:
      (Math.round(wind!.fromDeg / COMPASS_POINT_DEG) * COMPASS_POINT_DEG) % 360,
  }));
  return {
    choices: lead <= -CLEAR_LEAD ? choices.reverse() : choices,
    favoured: Math.abs(lead) >= CLEAR_LEAD,
  };
};
