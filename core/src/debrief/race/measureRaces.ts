import {
  type AnalysedSail,
  countsOf,
  type Manoeuvre,
  type Race,
  type RaceLeg,
} from '../../analysis';
import {MPS_PER_KN} from '../../geo';
import {median, sumOf} from '../../maths';
import {SECOND_MS} from '../../time';
import {chordM, type Timeline, withCrawl} from '../../timeline';
import {firstIndexFrom} from '../../track';
import {
  lastingShift,
  liftsAndHeaders,
  readingsOn,
  swungDegOf,
} from './beatWind';
import {findIncidents} from './incidents';
import {measureOverstanding} from './overstanding';
import {around, holds, overlap} from './pace';
import {measureRounding} from './rounding';
import {meanRightM, sideAt} from './sides';
import {measureStart} from './start';
import {AT_MARK_S, isFullTack, isTack, measureTurns, sampleOf} from './turns';
import type {BeatFigures, Loss, RaceFigures, RaceTurn} from './types';

const USUAL_TACKING_DEG = 90;
/** With fewer in a race, the whole day's tacks give the angle. */
const MIN_TACKS = 4;
/** A tack that is further from the usual angle was made in a shift, or beyond a layline. */
const LIKE_TACK_DEG = 10;
/** The same leg's ends are within this share of its length, on any lap. */
const SAME_MARK = 0.3;
/** A finish is seldom known exactly, and a boat that has finished stops and turns as it likes. */
const FINISHING_S = [-45, 0] as const;
/** Nor is a found gun, and before the real one boats stop and circle too. */
const STARTING_S = [0, 30] as const;
/** In a smaller loss the boat was still steered by the wind. */
const UPSET_S = 5;

/** Between the two close-hauled courses. */
const tackingDegOf = (
  manoeuvres: Manoeuvre[],
  least: number,
): number | null => {
  const tacks = manoeuvres.filter(isFullTack);
  const middleDeg = median(tacks.map(({angleDeg}) => angleDeg));
  const usual = tacks.filter(
    ({angleDeg}) => Math.abs(angleDeg - middleDeg) <= LIKE_TACK_DEG,
  );
  return tacks.length >= least
    ? sumOf(usual, ({angleDeg}) => angleDeg) / usual.length
    : null;
};

const measureBeat = (
  sail: AnalysedSail,
  leg: RaceLeg,
  next: RaceLeg | undefined,
  tacks: Manoeuvre[],
  taken: Loss[],
  {tackingDeg, swungDeg}: {tackingDeg: number; swungDeg: number},
): BeatFigures => {
  const {timeline} = sail;
  const edges = [
    leg.from,
    ...tacks.map(tack => sampleOf(timeline, tack)),
    leg.to,
  ];
  const boards = edges.slice(1).map((to, i) => ({from: edges[i], to}));

  const {overstoodM, overstanding} = measureOverstanding(
    timeline,
    boards,
    next,
    tackingDeg,
  );
  const free = overstanding && {
    from: sampleOf(timeline, overstanding.tack),
    to: leg.to,
  };
  const upsets = taken.filter(({lossS}) => lossS >= UPSET_S);
  const readings = readingsOn(
    sail,
    leg,
    boards,
    free ? [...upsets, free] : upsets,
    tackingDeg,
  );
  return {
    ...liftsAndHeaders(sail, readings, swungDeg - tackingDeg),
    overstoodM,
    overstanding,
    shift: lastingShift(sail, leg, readings),
  };
};

const otherLapOf = (
  timeline: Timeline,
  legs: RaceLeg[],
  index: number,
): number | null => {
  const leg = legs[index];
  const nearM = SAME_MARK * chordM(timeline, leg.from, leg.to);
  const laps = legs.flatMap((other, i) =>
    i !== index &&
    other.kind === leg.kind &&
    chordM(timeline, other.from, leg.from) < nearM &&
    chordM(timeline, other.to, leg.to) < nearM
      ? i
      : [],
  );
  return laps.filter(i => i < index).at(-1) ?? laps.at(0) ?? null;
};

/** `sail` has only this race's tacks and gybes. */
const measureRace = (sail: AnalysedSail, race: Race, dayTackingDeg: number) => {
  const {timeline} = sail;
  const tackingDeg = tackingDegOf(sail.manoeuvres, MIN_TACKS) ?? dayTackingDeg;
  const swungDeg = swungDegOf(sail, race) ?? tackingDeg;
  const start = measureStart(sail, race, tackingDeg);
  const finishing = around(timeline, race.to, FINISHING_S, race);
  const starting =
    race.source === 'track'
      ? around(timeline, race.from, STARTING_S, race)
      : (start.restart ?? {from: race.from, to: race.from});
  const turns = sail.manoeuvres.map(turn => sampleOf(timeline, turn));
  const incidents = findIncidents(timeline, race, race.legs, [
    ...turns,
    ...race.legs.slice(1).map(({from}) => from),
  ]).filter(
    incident => !overlap(incident, starting) && !overlap(incident, finishing),
  );
  const markOf = ({t}: Manoeuvre) =>
    race.roundings.findIndex(
      mark => Math.abs(mark.t - t) < AT_MARK_S * SECOND_MS,
    );
  const roundings = race.legs.slice(1).map((leg, i) => ({
    ...measureRounding(timeline, race.legs[i], leg, incidents, turns),
    ...countsOf(sail.manoeuvres.filter(turn => markOf(turn) === i)),
  }));
  const taken = [
    ...incidents,
    ...[
      start.restart,
      start.buildUp,
      ...roundings.map(({loss}) => loss),
    ].flatMap(loss => loss ?? []),
  ];

  const legs = race.legs.map((leg, index) => {
    const {kind, durationS} = leg;
    const manoeuvres = sail.manoeuvres.filter(
      ({t}) => t >= leg.t && t < timeline.t[leg.to],
    );
    const own = manoeuvres.filter(turn => markOf(turn) < 0);
    const straightM = chordM(timeline, leg.from, leg.to);
    return {
      ...leg,
      nth: race.legs.slice(0, index + 1).filter(one => one.kind === kind)
        .length,
      straightM,
      avgSogKn: leg.distanceM / durationS / MPS_PER_KN,
      vmgKn: straightM / durationS / MPS_PER_KN,
      side:
        kind === 'reach' ? null : sideAt(meanRightM(timeline, leg), straightM),
      ...countsOf(own),
      quickTacks: own.filter(one => one.kind === 'quickTack').length,
      turns: measureTurns(sail, leg, manoeuvres, [
        ...taken,
        starting,
        finishing,
      ]),
      incidents: incidents.filter(one =>
        holds({from: leg.from, to: leg.to - 1}, sampleOf(timeline, one)),
      ),
      beat:
        kind === 'beat'
          ? measureBeat(
              sail,
              leg,
              race.legs[index + 1],
              manoeuvres.filter(isTack),
              taken,
              {tackingDeg, swungDeg},
            )
          : null,
      otherLap: otherLapOf(timeline, race.legs, index),
    };
  });
  return {race, start, legs, roundings};
};

const measureDay = (sail: AnalysedSail): RaceFigures[] => {
  const turns = sail.manoeuvres.filter(({kind}) => kind !== 'turn');
  const timeline = withCrawl(sail.timeline, sail.races);
  const times = turns.map(({t}) => t);
  const tackingDeg = tackingDegOf(turns, 1) ?? USUAL_TACKING_DEG;
  const races = sail.races.map(race => {
    const manoeuvres = turns.slice(
      firstIndexFrom(times, race.gun.t),
      firstIndexFrom(times, race.finish.t),
    );
    return measureRace({...sail, timeline, manoeuvres}, race, tackingDeg);
  });
  const all = races.flatMap(({legs}) => legs.flatMap(leg => leg.turns));
  const [gybeS, tackS] = [false, true].map(
    tacks =>
      median(
        all.flatMap(({manoeuvre, lossS}) =>
          isTack(manoeuvre) === tacks ? (lossS ?? []) : [],
        ),
      ) ?? 0,
  );
  const costS = ({manoeuvre, lossS}: RaceTurn) =>
    lossS ?? (isTack(manoeuvre) ? tackS : gybeS);
  return races.map(({legs, ...race}) => ({
    ...race,
    legs: legs.map(leg => ({
      ...leg,
      // Ground gained in a turn came from a gust or a shift.
      turnsLossS: Math.max(0, Math.round(sumOf(leg.turns, costS))),
    })),
  }));
};

/** The verdicts and the wind's sentence both ask. */
const measured = new WeakMap<AnalysedSail, RaceFigures[]>();

/** The figures of each of `sail.races`. It takes the whole sail: a slice has lost the day's other tacks. */
export const measureRaces = (sail: AnalysedSail): RaceFigures[] => {
  const figures = measured.get(sail) ?? measureDay(sail);
  measured.set(sail, figures);
  return figures;
};
