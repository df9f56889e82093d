import type {RaceLegKind} from '../analysis';
import {HOUR_MS} from '../time';
import {lossesTo, type RoutePart, totalLoss} from './losses';
import type {LineUp} from './sideBySide';
import type {FleetFinding, FleetTextId} from './texts';
import type {Fleet, FleetRace, Named, Passage, Rival, Starter} from './types';

/** Roundings are timed to a sample of the track, and the boats are a length or two apart. */
const LEVEL_S = 2;
/** A boat this near the front row is in it. */
const FRONT_ROW_S = 4;
/** Within this share of a leg's length from the straight line, a boat took neither side. */
const MIDDLE_SHARE = 0.05;

const say = (
  id: FleetTextId,
  values: FleetFinding['values'] = {},
  phrases?: FleetFinding['phrases'],
): FleetFinding => ({id, values, phrases});

/** Who is left out and whose clock was moved, or why there is nothing to compare. */
export const aboutFleet = (fleet: Fleet): FleetFinding[] => {
  const {boats, leftOut, wind, races} = fleet;
  const absent = leftOut
    .filter(({why}) => boats.length > 0 || why === 'noPositions')
    .map(({name, why}) => say(why, {name}));
  if (boats.length === 0) {
    const apart = leftOut.filter(({why}) => why !== 'noPositions');
    const wereNear = apart.some(({why}) => why === 'otherTime');
    return apart.length > 1
      ? [...absent, say(wereNear ? 'neverTogether' : 'neverNear')]
      : absent;
  }
  const clocks = boats
    .filter(({clockShiftMs}) => clockShiftMs !== 0)
    .map(({name, clockShiftMs}) =>
      say('clockOut', {
        name,
        hours: Math.abs(clockShiftMs) / HOUR_MS,
        ahead: clockShiftMs < 0,
      }),
    );
  if (!wind?.sure) {
    return [...absent, ...clocks, say(wind ? 'twoWinds' : 'noWind')];
  }
  const raced = races.some(({starters}) => starters.length > 1);
  return [...absent, ...clocks, ...(raced ? [] : [say('noRace')])];
};

const onLeg = ({legs}: FleetRace, leg: number): FleetFinding => {
  const count = (kinds: RaceLegKind[]) =>
    kinds.filter(kind => kind === legs[leg]).length;
  const number = count(legs) > 1 ? count(legs.slice(0, leg + 1)) : 0;
  return say(`on.${legs[leg]}`, {number});
};

const sideTaken = ({rightShare}: Passage, other: Passage) => {
  const way = Math.sign(rightShare - other.rightShare);
  if (way * rightShare <= MIDDLE_SHARE) {
    return 'middle';
  }
  return way > 0 ? 'right' : 'left';
};

/** What one boat lost to another, in phrases. */
interface Account {
  totalS: number;
  where: FleetFinding;
  parts: {lossS: number; phrase: FleetFinding}[];
}

const part = (id: FleetTextId, lossS: number, values = {}) => ({
  lossS,
  phrase: say(id, {...values, seconds: Math.abs(lossS), won: lossS < 0}),
});

const routePart = (
  {reason, lossS}: RoutePart,
  kind: RaceLegKind,
  side: string,
) => {
  if (reason !== 'side') {
    return part(`by.${reason}`, lossS, {
      higher: lossS < 0 === (kind === 'beat'),
    });
  }
  if (kind === 'reach') {
    return part('by.route', lossS);
  }
  const isRunSide = kind === 'run' && side !== 'middle';
  return part(isRunSide ? 'by.runSide' : 'by.side', lossS, {side});
};

/** For each leg that both completed, and then for all of them. */
const accountsOf = (race: FleetRace, boat: Rival, rival: Rival): Account[] => {
  const losses = lossesTo(boat, rival);
  const whole = totalLoss(losses);
  const startS =
    losses.at(0)?.route.find(({reason}) => reason === 'start')?.lossS ?? 0;
  return [
    ...losses.map(({lossS, route, isExplained}, leg) => {
      const [own, other] = [boat.passages[leg], rival.passages[leg]];
      const kind = race.legs[leg];
      return {
        totalS: lossS.total,
        where: onLeg(race, leg),
        parts: !isExplained
          ? [part('by.unknown', lossS.total)]
          : [
              ...route.map(one => routePart(one, kind, sideTaken(own, other))),
              part('by.manoeuvres', lossS.manoeuvres, {
                kind: own.hadIncident || other.hadIncident ? 'any' : kind,
              }),
              part('by.speed', lossS.speed),
            ],
      };
    }),
    {
      totalS: whole.total,
      where: say('on.race'),
      parts: losses.some(({isExplained}) => !isExplained)
        ? [part('by.unknown', whole.total)]
        : [
            part('by.start', startS),
            part('by.wholeRoute', whole.route - startS),
            part('by.manoeuvres', whole.manoeuvres, {kind: 'any'}),
            part('by.speed', whole.speed),
          ],
    },
  ];
};

const sentenceOf = (
  name: string,
  account: Account,
  id: 'gained' | 'gainedOnFleet',
): FleetFinding => {
  const {totalS, where} = account;
  if (Math.abs(totalS) <= LEVEL_S) {
    return say('level', {}, {where: [where]});
  }
  const [parts, against] = [1, -1].map(sign =>
    account.parts
      .filter(({lossS}) => sign * lossS * totalS > 0)
      .sort((a, b) => Math.abs(b.lossS) - Math.abs(a.lossS))
      .map(({phrase}) => phrase),
  );
  return say(
    against.length > 0 ? `${id}But` : id,
    {name, seconds: Math.abs(totalS), won: totalS < 0},
    {where: [where], parts, against},
  );
};

/** One sentence for each leg that both completed, and what the whole race came to. Of two boats, each names the one that gained. */
export const aboutGains = (race: FleetRace, boat: Starter, rival: Rival) => {
  const theirs = accountsOf(race, rival, boat);
  const legs = accountsOf(race, boat, rival).map((own, i) => {
    if (!rival.boat) {
      return sentenceOf(boat.boat.name, own, 'gainedOnFleet');
    }
    return own.totalS < 0
      ? sentenceOf(boat.boat.name, own, 'gained')
      : sentenceOf(rival.boat.name, theirs[i], 'gained');
  });
  const whole = legs.pop()!;
  const unfinished = [boat, rival].flatMap(({boat: named, passages}) =>
    named && passages.length === legs.length && legs.length < race.legs.length
      ? say('unfinished', {name: named.name, mark: legs.length})
      : [],
  );
  const doubt = boat.passages[legs.length]?.isInDoubt
    ? [say('lastLegInDoubt')]
    : [];
  return {
    legs,
    overall: unfinished.length > 0 ? unfinished : [whole, ...doubt],
  };
};

/** A boat's start, her places and the sides that paid. Nothing with fewer than six boats. */
export const aboutStanding = (
  race: FleetRace,
  boat: Starter,
): FleetFinding[] => {
  const {standing} = boat;
  if (!standing) {
    return [];
  }
  const {boats, places, startBehindS: seconds, legs} = standing;
  const atMarks = places.slice(0, race.marks.length);
  return [
    ...(seconds === null
      ? []
      : [
          say(seconds > FRONT_ROW_S ? 'startBehind' : 'startFront', {
            seconds,
            sogKn: standing.startKn,
            fleetKn: standing.fleetStartKn,
          }),
        ]),
    ...(atMarks.length > 0
      ? [say('places', {boats, places: atMarks.join(' → ')})]
      : []),
    ...(boat.finished ? [say('finishPlace', {place: places.at(-1)!})] : []),
    ...legs.flatMap(({paid}, leg) =>
      paid
        ? say(
            'sidePaid',
            {side: paid.side, seconds: paid.gainS, kind: race.legs[leg]},
            {where: [onLeg(race, leg)]},
          )
        : [],
    ),
  ];
};

/** `lineUp` is of `a` against `b`. Downwind it names the boat that sailed lower, which is the aim there. */
export const aboutLineUp = (
  a: Named,
  b: Named,
  lineUp: LineUp,
): FleetFinding => {
  const {pointOfSail, durationS, fasterKn, higherDeg} = lineUp;
  const way = pointOfSail === 'downwind' ? 'lower' : 'higher';
  const speed = fasterKn
    ? say('lineUp.faster', {
        name: (fasterKn > 0 ? a : b).name,
        byKn: Math.abs(fasterKn),
      })
    : say('lineUp.sameSpeed');
  const height = higherDeg
    ? say(`lineUp.${way}`, {
        name: (higherDeg > 0 === (way === 'higher') ? a : b).name,
        degrees: Math.abs(higherDeg),
      })
    : say('lineUp.sameHeight');
  return say('lineUp', {pointOfSail, durationS}, {parts: [speed, height]});
};
