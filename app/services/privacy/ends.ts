import type {GroundAt} from '@sailtrack/core/chart';
import {
  allZones,
  coverLandfalls,
  findLandfalls,
  findStopovers,
  type Landfall,
  landfallsAt,
  type ZoneSettings,
} from '@sailtrack/core/privacy';
import {
  fixAt,
  sliceTrack,
  type Stretch,
  type Track,
} from '@sailtrack/core/track';
import partition from 'lodash/partition';
import {idFor} from '../../helpers/id';
import type {SailEntry} from '../../store/sails';
import {loadTrack} from '../library';
import {groundNear} from './ground';
import {hiddenIfAdded, myZoneSettings} from './offsets';

/** A place where a sail begins, ends or stops that is not open water, and that no zone hides. */
export interface ExposedEnd {
  /** Of this end of this sail for this sailor. It tells nothing of the place. */
  id: string;
  which: Landfall['end'] | 'both';
  landfalls: Landfall[];
}

export interface SailEnds {
  exposed: ExposedEnd[];
  /** Within its trim. Empty if it is only on the server, out of reach. */
  track: Track;
  account: ZoneSettings;
  /** With the track or the chart out of reach, there may be more. */
  needsCheck: boolean;
}

/** What to do about a place that only the chart can judge, if that is out of reach: hide it, or look again. */
type Deadline = 'now' | 'later';

const landfallsOf = async (track: Track, deadline: Deadline) => {
  const last = track[track.length - 1];
  const ends = last ? [fixAt(track[0], 0), fixAt(last, last.t.length - 1)] : [];
  const stopovers = findStopovers(track);
  const places = [...ends, ...stopovers.map(({path}) => path[0])];
  const chart = await groundNear(places);
  const needsCheck = deadline === 'later' && !places.every(chart);
  const groundAt: GroundAt = needsCheck ? at => chart(at) ?? 'sea' : chart;
  return {
    landfalls: [
      ...findLandfalls(track, groundAt),
      ...landfallsAt(stopovers, groundAt),
    ],
    needsCheck,
  };
};

const exposedOf = (all: Landfall[], account: ZoneSettings): ExposedEnd[] => {
  const circlesFor = (...some: Landfall[]) =>
    coverLandfalls(some, allZones(account)).length;
  const [stopovers, open] = partition(
    all.filter(landfall => circlesFor(landfall) > 0),
    ({end}) => end === 'stopover',
  );
  const isOnePlace =
    open.length > 1 &&
    circlesFor(...open) === Math.max(...open.map(each => circlesFor(each)));
  const ends = isOnePlace ? [open] : open.map(each => [each]);
  // A stop at an end's own berth goes with that end. One switch serves all the others of a cruise.
  const groups = [...ends, []].map((landfalls, i) => [
    ...landfalls,
    ...stopovers.filter(stopover => {
      const own = ends.findIndex(
        end => circlesFor(...end, stopover) === circlesFor(...end),
      );
      return i === (own < 0 ? ends.length : own);
    }),
  ]);
  return groups
    .filter(({length}) => length > 0)
    .map(landfalls => ({
      id: idFor(
        JSON.stringify([
          landfalls[0].end,
          landfalls[0].path.at(-1),
          account.privacyOffset,
        ]),
      ),
      which: isOnePlace && landfalls === groups[0] ? 'both' : landfalls[0].end,
      landfalls,
    }));
};

export const findEnds = async (
  sail: Track | SailEntry,
  trim: Stretch | null,
  deadline: Deadline,
): Promise<SailEnds> => {
  const whole = Array.isArray(sail)
    ? sail
    : await loadTrack(sail).catch(() => null);
  const track = whole && trim ? sliceTrack(whole, trim) : (whole ?? []);
  const {landfalls, needsCheck} = await landfallsOf(track, deadline);
  const account = await myZoneSettings();
  const exposed = exposedOf(landfalls, account);
  return {exposed, track, account, needsCheck: needsCheck || !whole};
};

/** The circles that hide these ends: as zones would be set, and as they would cut. */
export const coverOf = ({account}: SailEnds, ends: ExposedEnd[]) => {
  const zones = coverLandfalls(
    ends.flatMap(({landfalls}) => landfalls),
    allZones(account),
  );
  return {zones, hidden: hiddenIfAdded(account, zones)};
};
