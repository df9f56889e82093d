import type {RaceEvent} from '@sailtrack/core/api/events';
import type {
  Fleet,
  FleetBoat,
  FleetRace,
  Rival,
  Starter,
} from '@sailtrack/core/fleet';
import {MIN_FLEET, orderAt} from '@sailtrack/core/fleet';
import {distanceToMarkM} from '@sailtrack/core/race';
import {isSameStart} from '@sailtrack/core/start';
import {MINUTE_MS, SECOND_MS} from '@sailtrack/core/time';
import type {Track} from '@sailtrack/core/track';
import {recordedOf} from '../../components/replay/usePlayback';
import type {Entry} from '../../services/fleet';
import type {TimeRange} from '../../ui/charts/playhead';

export const MIDDLE = 'middle';

/** What the sailor has picked. Whatever is missing, or not in this race, is chosen for them. */
export interface Picks {
  /** `null` for the whole day. */
  race?: number | null;
  boatId?: string;
  rivalId?: string;
}

export interface Pair {
  boat: FleetBoat;
  /** `null` for the middle of the fleet. */
  rival: FleetBoat | null;
}

/** The pair in a race. */
export interface Duel {
  race: FleetRace;
  boat: Starter;
  rival: Rival;
}

/** The part of the day and the two boats that the screen is about. */
export interface Scene {
  /** Those that several boats sailed. */
  races: FleetRace[];
  raceIndex: number | null;
  range: TimeRange;
  boats: {id: string; name: string; track: Track}[];
  /** Those that can be compared. */
  choices: FleetBoat[];
  hasMiddle: boolean;
  pair: Pair | null;
  duel: Duel | null;
  /** What each of the race's marks is called. */
  markNumbers: number[];
}

const SAME_MARK_M = 150;
const BEFORE_GUN_MS = MINUTE_MS;
const AFTER_FINISH_MS = 10 * SECOND_MS;

const rangeOfRace = ({gunT, starters}: FleetRace): TimeRange => ({
  fromMs: gunT - BEFORE_GUN_MS,
  toMs: Math.max(...starters.map(({race}) => race.finish.t)) + AFTER_FINISH_MS,
});

/** An event is one race, whatever else its tracks hold. */
const racesOf = ({wind, races}: Fleet, event?: RaceEvent) =>
  races.filter(
    ({starters, gunT}) =>
      wind?.sure &&
      starters.length > 1 &&
      (!event || isSameStart(event.startsAt, gunT)),
  );

/** A committee also counts marks that the tracks don't show, such as an offset. */
const markNumbersOf = ({marks}: FleetRace, event?: RaceEvent) => {
  let number = 0;
  return marks.map(found => {
    const laid = event?.marks.findIndex(
      (mark, index) =>
        index >= number && distanceToMarkM(found, mark) < SAME_MARK_M,
    );
    return (number = Math.max(number, laid ?? 0) + 1);
  });
};

const duelIn = (race: FleetRace, {boatId, rivalId}: Picks): Duel => {
  const {starters, middle} = race;
  const boat = starters.find(each => each.boat.id === boatId) ?? starters[0];
  const picked = starters.find(
    each => each !== boat && each.boat.id === rivalId,
  );
  if (picked) {
    return {race, boat, rival: picked};
  }
  // A boat that finished in the very middle would be compared with herself.
  const isMiddle = boat.passages.at(-1)?.endT === middle.passages.at(-1)?.endT;
  if (
    rivalId === MIDDLE
      ? starters.length > 2
      : starters.length >= MIN_FLEET && !isMiddle
  ) {
    return {race, boat, rival: middle};
  }
  // The boat to beat is the one that finished just ahead.
  const order = orderAt(race, Infinity);
  return {race, boat, rival: order[order.indexOf(boat) - 1] ?? order[1]};
};

const pairAmong = (boats: FleetBoat[], {boatId, rivalId}: Picks) => {
  const boat = boats.find(({id}) => id === boatId) ?? boats[0];
  const others = boats.filter(other => other !== boat);
  const rival = others.find(({id}) => id === rivalId) ?? others[0];
  return rival ? {boat, rival} : null;
};

/** In an event every boat is drawn, even one that can't be compared, and from its first position to its last. */
export const sceneOf = (
  fleet: Fleet,
  entries: Entry[],
  picks: Picks,
  event?: RaceEvent,
): Scene => {
  const races = racesOf(fleet, event);
  const firstOfMine = races.findIndex(({starters}) =>
    starters.some(({boat}) => boat.id === entries[0].id),
  );
  const wanted =
    picks.race === undefined ? Math.max(0, firstOfMine) : picks.race;
  const race = wanted === null ? undefined : races[wanted];
  const duel = race ? duelIn(race, picks) : null;

  const compared = new Map(fleet.boats.map(({id, sail}) => [id, sail.track]));
  const boats = entries
    .filter(({id}) => event || compared.size === 0 || compared.has(id))
    .map(({id, name, track}) => ({id, name, track: compared.get(id) ?? track}));
  return {
    races,
    raceIndex: race ? wanted : null,
    range:
      race && !event
        ? rangeOfRace(race)
        : recordedOf(boats.flatMap(({track}) => track)).range,
    boats,
    choices: race?.starters.map(({boat}) => boat) ?? fleet.boats,
    hasMiddle: !!race && race.starters.length > 2,
    pair: duel
      ? {boat: duel.boat.boat, rival: duel.rival.boat}
      : pairAmong(fleet.boats, picks),
    duel,
    markNumbers: race ? markNumbersOf(race, event) : [],
  };
};
