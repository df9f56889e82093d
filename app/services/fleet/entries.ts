import type {FleetEntry} from '@sailtrack/core/fleet';
import {endMsOf, sliceTrack} from '@sailtrack/core/track';
import mergeWith from 'lodash/mergeWith';
import sortBy from 'lodash/sortBy';
import type {Source} from './sources';

export interface Entry extends FleetEntry {
  isMine: boolean;
}

export const trimmed = (source: Source): Source => {
  const {track, edits} = source;
  return edits.trim
    ? {
        ...source,
        track: sliceTrack(track, edits.trim),
        edits: {...edits, trim: null},
      }
    : source;
};

const joined = (earlier: Source, later: Source): Source => ({
  ...earlier,
  track: [...earlier.track, ...later.track],
  edits: mergeWith({...earlier.edits}, later.edits, (first, second) =>
    Array.isArray(first) ? first.concat(second ?? []) : (first ?? second),
  ),
});

/** One for each boat, mine first. A sailor who recorded each race apart is still one boat. */
export const entriesOf = (sources: Source[], myName: string): Entry[] => {
  const boats: Source[] = [];
  const afloat = sources.map(trimmed).filter(({track}) => track.length > 0);
  for (const source of sortBy(afloat, ({track}) => track[0].t[0])) {
    const same = boats.findIndex(
      ({owner, track}) =>
        owner === source.owner && endMsOf(track) < source.track[0].t[0],
    );
    if (same < 0) {
      boats.push(source);
    } else {
      boats[same] = joined(boats[same], source);
    }
  }
  // Several of my own that were out together go by their titles.
  const isOneMine = boats.filter(({isMine}) => isMine).length === 1;
  return sortBy(boats, [({isMine}) => !isMine, 'name']).map(boat =>
    boat.isMine && isOneMine ? {...boat, name: myName} : boat,
  );
};
