import {measureRaces} from '../debrief';
import {type LatLon, planeAt, type Point} from '../geo';
import {rounded} from '../maths';
import type {Wind} from '../wind';
import {pointOf} from './corners';
import {centreOf, type Course} from './following';
import {type Entrant, type Heat, heatsOf} from './heats';
import {type Ladder, middleOfFleet, passageOf, progressDeg} from './passages';
import {standingsOf} from './standing';
import {inTurn, type Pauses} from './steps';
import {turnCostsOf} from './turnCosts';
import type {FleetBoat, FleetRace, Starter} from './types';

const laddersOf = ({gunT, start, waypoints}: Course, wind: Wind): Ladder[] =>
  waypoints.map((waypoint, i) => {
    const before = i > 0 ? waypoints[i - 1] : null;
    const midMs = gunT + (waypoint.elapsedMs + (before?.elapsedMs ?? 0)) / 2;
    const upDeg = progressDeg(
      before ? centreOf(before) : start,
      centreOf(waypoint),
      wind.fromDegAt(midMs),
    );
    return {upDeg, line: before ? null : start};
  });

const raceOf = ({course, source}: Heat, starters: Starter[]): FleetRace => {
  const {gunT, waypoints} = course;
  // The frame's metres are true along a track, so positions are taken from a place on one.
  const [{boat, race}] = starters;
  const origin = pointOf(boat.sail, race.from);
  const positionOf = ({x, y}: Point): LatLon => {
    const {lat, lon} = planeAt(race.gun).toLatLon({
      x: x - origin.x,
      y: y - origin.y,
    });
    return {lat: rounded(lat, 6), lon: rounded(lon, 6)};
  };
  const legs = waypoints.map(({kind}) => kind);
  const middle = middleOfFleet(starters, gunT);
  standingsOf(starters, middle, legs).forEach((standing, i) => {
    starters[i].standing = standing;
  });
  return {
    gunT,
    source,
    legs,
    marks: waypoints.slice(0, -1).map(mark => {
      const [a, b] = mark.buoys.map(positionOf);
      return {...positionOf(centreOf(mark)), gate: b ? [a, b] : null};
    }),
    finish: positionOf(centreOf(waypoints.at(-1)!)),
    starters,
    middle,
  };
};

/** The fleet's races. Each boat's sail is given them in place of its own. */
export function* racesOf(
  entrants: (Entrant & {boat: FleetBoat})[],
  wind: Wind,
): Pauses<FleetRace[]> {
  const heats = (yield* heatsOf(entrants)).map(heat => ({
    ...heat,
    ladders: laddersOf(heat.course, wind),
    starters: [] as Starter[],
  }));
  const days = yield* inTurn(entrants, ({boat, sail}) => {
    const sailed = heats.filter(({races}) => races.has(sail));
    sail.races = sailed.map(({races}) => races.get(sail)!);
    return {boat, sailed, figures: measureRaces(sail)};
  });
  const turnCosts = turnCostsOf(
    days.map(({figures}) =>
      figures.flatMap(({legs}) => legs.flatMap(({turns}) => turns)),
    ),
  );
  yield* inTurn(days, ({boat, sailed, figures}, day) =>
    figures.forEach(({race, legs}, i) => {
      const {ladders, starters} = sailed[i];
      starters.push({
        boat,
        race,
        finished: legs.length === ladders.length,
        passages: legs.map((leg, at) =>
          passageOf(boat.sail, leg, ladders[at], turnCosts[day]),
        ),
        standing: null,
      });
    }),
  );
  return yield* inTurn(heats, heat => raceOf(heat, heat.starters));
}
