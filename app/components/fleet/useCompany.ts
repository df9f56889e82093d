import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {RaceInFleet} from '@sailtrack/core/debrief';
import {type Fleet, MIN_FLEET} from '@sailtrack/core/fleet';
import {isSameStart} from '@sailtrack/core/start';
import {isoTime} from '@sailtrack/core/time';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';
import {useEffect, useMemo, useRef} from 'react';
import {useIsMetered} from '../../device/network';
import {selectFleetDays, useFleet} from '../../services/fleet';
import type {SailEntry} from '../../store/sails';
import {useNearbySailsQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {useEntries} from './useEntries';

/** Tracks that are fetched unasked. */
const MAX_ON_MOBILE_DATA = 8;

/** What the other boats tell of a sail's races, by race. */
export interface FleetNews {
  standings?: (RaceInFleet | null)[];
  /** The fleet sailed this race too, but round other legs. */
  otherCourse?: boolean[];
  /** How many boats are still being compared, if they may change the verdict. */
  comparing?: number;
}

/** What a fleet adds to a sail. The sail's own wind and races stand, unless its wind was in doubt. */
const withFleet = (own: AnalysedSail | null, id?: string, fleet?: Fleet) => {
  const boat = fleet?.boats.find(each => each.id === id);
  if (!own || !fleet?.wind?.sure || !boat || boat.clockShiftMs !== 0) {
    return {analysed: own};
  }
  const analysed = own.wind ? own : boat.sail;
  const starters = analysed.races.map(({gun}) =>
    fleet.races
      .find(({gunT}) => isSameStart(isoTime(gunT), gun.t))
      ?.starters.find(each => each.boat === boat && each.finished),
  );
  const otherCourse = starters.map(
    (starter, i) =>
      !!starter &&
      !isEqual(
        map(starter.race.legs, 'kind'),
        map(analysed.races[i].legs, 'kind'),
      ),
  );
  // Places and sides go by the leg, so both must have found the same ones.
  const standings = starters.map((starter, i) =>
    starter && !otherCourse[i] ? starter.standing : null,
  );
  return {analysed, standings, otherCourse};
};

/** Who sailed with a sail of mine, and the sail as it reads once their tracks are here. */
export const useCompany = (
  entry: SailEntry | null,
  own: AnalysedSail | null,
) => {
  const id = entry?.id;
  const imported = useStoreState(
    state =>
      selectFleetDays(state).find(({mine}) => mine.some(sail => sail.id === id))
        ?.boats,
  );
  const nearby = useNearbySailsQuery(id ?? '', {skip: !entry?.uploaded})
    .currentData?.items;
  const others = [
    ...(nearby ?? []).map(sail => ({
      id: sail.id,
      boat: sail.userId,
      name: sail.owner.displayName,
    })),
    ...(imported ?? []).map(boat => ({...boat, boat: boat.name})),
  ];
  const sailIds =
    id && others.length > 0 ? [id, ...map(others, 'id')] : undefined;

  // All or none, since places among some of the boats would not be those of Compare.
  const isDear = useIsMetered() && (nearby?.length ?? 0) > MAX_ON_MOBILE_DATA;
  const wouldLearn = !!own && !isDear && (!own.wind || own.races.length > 0);
  const {entries, reload} = useEntries(wouldLearn ? sailIds : undefined);
  // The list is checked on each return, and changes with any track in it, as when a zone is added.
  const listed = useRef(nearby);
  useEffect(() => {
    if (listed.current && listed.current !== nearby) {
      reload();
    }
    listed.current = nearby;
  }, [nearby, reload]);
  const {fleet, error} = useFleet(entries);
  const {analysed, ...told} = useMemo(
    () => withFleet(own, id, fleet),
    [own, id, fleet],
  );
  const names = map(uniqBy(others, 'boat'), 'name');
  const boats = names.length + 1;
  const isAwaited = wouldLearn && boats >= MIN_FLEET && !fleet && !error;
  const news: FleetNews = {...told, comparing: isAwaited ? boats : undefined};

  return {company: sailIds && {sailIds, names}, analysed, news};
};
