import {createSelector} from '@reduxjs/toolkit';
import type {SailSummary} from '@sailtrack/core/api/sails';
import {boundsOf} from '@sailtrack/core/chart';
import {HOUR_MS} from '@sailtrack/core/time';
import {outlineLines} from '@sailtrack/core/track';
import sortBy from 'lodash/sortBy';
import type {OtherBoat} from '../../store/otherBoats';
import type {SailEntry} from '../../store/sails';
import {selectMySails, selectOtherBoats} from '../library';

/** Imported boats that were on one water on one day, with my own sails there. */
export interface FleetDay {
  /** By name. There is at least one. */
  boats: OtherBoat[];
  mine: SailEntry[];
}

type Outing = Pick<SailSummary, 'startedAt' | 'endedAt' | 'outline'>;

/** Less than a night between two days' racing, and enough that a boat with a wrong clock is still met. */
const SAME_DAY_MS = 8 * HOUR_MS;
/** About 500 m. */
const SAME_WATER_DEG = 0.005;

const isSameDay = (a: Outing, b: Outing) =>
  Date.parse(a.startedAt) - Date.parse(b.endedAt) < SAME_DAY_MS &&
  Date.parse(b.startedAt) - Date.parse(a.endedAt) < SAME_DAY_MS;

const isSameWater = (...outings: [Outing, Outing]) => {
  const [a, b] = outings.map(({outline}) =>
    boundsOf(outlineLines(outline).flat()),
  );
  return (
    !!a &&
    !!b &&
    Math.max(
      a.south - b.north,
      b.south - a.north,
      a.west - b.east,
      b.west - a.east,
    ) < SAME_WATER_DEG
  );
};

const sailedWith = (boats: Outing[], outing: Outing) =>
  boats.some(boat => isSameDay(boat, outing) && isSameWater(boat, outing));

const selectBoatsByDay = createSelector([selectOtherBoats], boats => {
  const days: OtherBoat[][] = [];
  for (const boat of sortBy(boats, 'startedAt')) {
    const day = days.find(each => sailedWith(each, boat));
    if (day) {
      day.push(boat);
    } else {
      days.unshift([boat]);
    }
  }
  return days.map(day => sortBy(day, 'name'));
});

/** Newest first. */
export const selectFleetDays = createSelector(
  [selectBoatsByDay, selectMySails],
  (days, sails): FleetDay[] =>
    days.map(boats => ({
      boats,
      mine: sails.filter(sail => sailedWith(boats, sail)),
    })),
);

export const sailIdsOf = ({boats, mine}: FleetDay) =>
  [...mine, ...boats].map(({id}) => id);
