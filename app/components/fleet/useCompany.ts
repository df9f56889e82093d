import type {AnalysedSail} from '@sailtrack/core/analysis';
import type {Fleet} from '@sailtrack/core/fleet';
import {isSameStart} from '@sailtrack/core/start';
import {isoTime} from '@sailtrack/core/time';
import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import uniqBy from 'lodash/uniqBy';
import {useEffect, useMemo, useRef} from 'react';
import {selectFleetDays, useFleet} from '../../services/fleet';
import type {SailEntry} from '../../store/sails';
import {useNearbySailsQuery} from '../../store/socialApi';
import {useStoreState} from '../../store/store';
import {useEntries} from './useEntries';

/** What a fleet adds to a sail. The sail's own wind and races stand, unless its wind was in doubt. */
const withFleet = (own: AnalysedSail | null, id?: string, fleet?: Fleet) => {
  const boat = fleet?.boats.find(each => each.id === id);
  if (!own || !fleet?.wind?.sure || !boat || boat.clockShiftMs !== 0) {
    return {analysed: own, inFleet: undefined};
  }
  const analysed = own.wind ? own : boat.sail;
  const inFleet = analysed.races.map(({gun, legs}) => {
    const race = fleet.races.find(({gunT}) =>
      isSameStart(isoTime(gunT), gun.t),
    );
    const starter = race?.starters.find(each => each.boat === boat);
    // Places and sides go by the leg, so both must have found the same ones.
    return starter?.finished &&
      isEqual(map(starter.race.legs, 'kind'), map(legs, 'kind'))
      ? starter.standing
      : null;
  });
  return {analysed, inFleet};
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

  const wouldLearn = !!own && (!own.wind || own.races.length > 0);
  const {entries, reload} = useEntries(wouldLearn ? sailIds : undefined);
  // The list is checked on each return, and changes with any track in it, as when a zone is added.
  const listed = useRef(nearby);
  useEffect(() => {
    if (listed.current && listed.current !== nearby) {
      reload();
    }
    listed.current = nearby;
  }, [nearby, reload]);
  const {fleet} = useFleet(entries);

  return {
    company: sailIds && {sailIds, names: map(uniqBy(others, 'boat'), 'name')},
    ...useMemo(() => withFleet(own, id, fleet), [own, id, fleet]),
  };
};
