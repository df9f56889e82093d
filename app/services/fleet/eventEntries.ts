import type {RaceReplay} from '@sailtrack/core/api/live';
import type {EventSail} from '@sailtrack/core/api/nearby';
import {withEventStart} from '@sailtrack/core/race';
import {isoTime, MINUTE_MS} from '@sailtrack/core/time';
import {endMsOf, sliceTrack} from '@sailtrack/core/track';
import max from 'lodash/max';
import unionBy from 'lodash/unionBy';
import {trimmed} from './entries';
import type {Source} from './sources';

/** Of a saved sail, this much is kept before the gun and after the last live position. */
const MARGIN_MS = 10 * MINUTE_MS;

/** Each boat has its saved sail where the viewer may see one of this race, or else its live positions; never some of each. */
export const eventEntries = (
  {event, boats}: RaceReplay,
  sails: EventSail[],
  sources: Source[],
) => {
  const liveEndMs = max(
    boats.flatMap(({track}) => (track.length > 0 ? endMsOf(track) : [])),
  );
  const saved = sails.flatMap(({id, boatId, sailNumber, owner}) => {
    const source = sources.find(each => each.id === id);
    if (!source?.track.length || !boatId) {
      return [];
    }
    const {track, edits} = trimmed(source);
    const raced = sliceTrack(track, {
      from: isoTime(Date.parse(event.startsAt) - MARGIN_MS),
      to: isoTime((liveEndMs ?? endMsOf(source.track)) + MARGIN_MS),
    });
    return {
      id: boatId,
      name: sailNumber || owner.displayName,
      track: raced,
      edits,
    };
  });
  const live = boats.map(({boatId, sailNumber, track}) => ({
    id: boatId,
    name: sailNumber,
    track,
    edits: {starts: []},
  }));
  return unionBy(
    [...saved, ...live].filter(({track}) => track.length > 0),
    'id',
  ).map(boat => ({
    ...boat,
    edits: {
      ...boat.edits,
      starts: withEventStart(boat.edits.starts, event, boat.track),
    },
  }));
};
