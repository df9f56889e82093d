import type {RaceEvent} from '@sailtrack/core/api/events';
import type {FleetRace} from '@sailtrack/core/fleet';
import {median} from '@sailtrack/core/maths';
import {layoutAt, layoutBuoys} from '@sailtrack/core/race';
import {useMemo} from 'react';
import type {MapMarker} from '../../components/map';
import {partsOf} from '../../components/race/courseParts';
import {usePartsDrawing} from '../../components/race/useCourseDrawing';
import {useRaceDrawing} from '../../components/sails/useRaceDrawing';
import {useChartColors} from '../../theme/chartColors';

/** The fleet's race, as one boat's would be drawn. With no line, it starts in the middle of the boats. */
const asOneBoats = ({gunT, starters, marks, finish}: FleetRace) => {
  const races = starters.map(({race}) => race);
  const gun = {
    t: gunT,
    lat: median(races.map(race => race.gun.lat)),
    lon: median(races.map(race => race.gun.lon)),
  };
  return {
    ...(races.find(({line}) => line) ?? races[0]),
    gun,
    roundings: marks.map(mark => ({...gun, ...mark})),
    finish: {...gun, ...finish},
  };
};

/** The course as its committee laid it, or else as the fleet sailed it. */
export const useCourse = (race?: FleetRace, event?: RaceEvent) => {
  const {mark} = useChartColors();
  const laid = usePartsDrawing(
    useMemo(() => (event ? partsOf(layoutAt(event, Infinity)) : []), [event]),
  );
  const sailed = useRaceDrawing(
    useMemo(() => (race ? [asOneBoats(race)] : []), [race]),
  );
  return useMemo(() => {
    const isLaid = !!event?.marks.length || !race;
    const {lines, markers} = isLaid ? laid : sailed;
    // Where a mark lay before it was moved, or the two buoys of a gate.
    const buoys = isLaid
      ? event?.earlierLayouts.flatMap(layoutBuoys)
      : race.marks.flatMap(({gate}) => gate ?? []);
    const rings = (buoys ?? []).map((position, i): MapMarker => ({
      id: `ring ${i}`,
      position,
      color: mark,
      shape: 'ring',
      size: 8,
    }));
    return {lines, markers: [...rings, ...markers]};
  }, [event, race, laid, sailed, mark]);
};
