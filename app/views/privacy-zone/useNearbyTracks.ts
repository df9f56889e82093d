import {distanceM, type LatLon} from '@sailtrack/core/geo';
import {cutTrack} from '@sailtrack/core/privacy';
import {outlineLines, type Track} from '@sailtrack/core/track';
import {useEffect, useMemo, useState} from 'react';
import {thinned} from '../../components/sharing/cutLines';
import {loadTrack, useMySails} from '../../services/library';
import type {SailEntry} from '../../store/sails';

const DRAWN_SAILS = 6;
const NEAR_M = 5000;

const passesNear = ({outline}: SailEntry, center: LatLon) =>
  outlineLines(outline).some(line =>
    line.some(position => distanceM(position, center) < NEAR_M),
  );

/** My latest sails round this centre, or anywhere while there is none. */
export const useNearbyTracks = (center: LatLon | null): Track[] => {
  const {sails} = useMySails();
  const [loaded, setLoaded] = useState<Record<string, Track>>({});
  const nearby = useMemo(
    () =>
      sails
        .filter(sail => !sail.sample && (!center || passesNear(sail, center)))
        .slice(0, DRAWN_SAILS),
    [center, sails],
  );

  const next = nearby.find(({id}) => !loaded[id]);
  useEffect(() => {
    if (next) {
      void loadTrack(next)
        .then(
          track => thinned(cutTrack(track, [], next.trim)),
          // A track that is only on the server, out of reach, is left out of the picture.
          () => [],
        )
        .then(track => setLoaded(former => ({...former, [next.id]: track})));
    }
  }, [next]);

  return useMemo(
    () => nearby.map(({id}) => loaded[id] ?? []),
    [loaded, nearby],
  );
};
