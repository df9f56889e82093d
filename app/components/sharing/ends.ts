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
  outlineLines,
  sliceTrack,
  type Stretch,
  type Track,
} from '@sailtrack/core/track';
import partition from 'lodash/partition';
import {useEffect, useState} from 'react';
import {idFor} from '../../helpers/id';
import {loadTrack} from '../../services/library';
import {groundNear, guestZones, hiddenIfAdded} from '../../services/privacy';
import {selectMe} from '../../services/session';
import type {SailEntry} from '../../store/sails';
import {store} from '../../store/store';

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
}

const landfallsOf = async (track: Track) => {
  const last = track[track.length - 1];
  const ends = last ? [fixAt(track[0], 0), fixAt(last, last.t.length - 1)] : [];
  const stopovers = findStopovers(track);
  const groundAt = await groundNear([...ends, ...stopovers]);
  return [
    ...findLandfalls(track, groundAt),
    ...landfallsAt(stopovers, groundAt),
  ];
};

/** An outline has no times to judge by, so both its ends are in doubt. */
const outlineEnds = ({outline}: SailEntry): Landfall[] => {
  const points = outlineLines(outline).flat();
  return [
    {end: 'start', path: points.slice(0, 1)},
    {end: 'finish', path: points.slice(-1)},
  ];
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
  // One switch serves all the stops of a cruise, bar those at an end's own berth.
  const elsewhere = stopovers.filter(
    stopover => circlesFor(...open, stopover) > circlesFor(...open),
  );
  const groups = [
    ...(isOnePlace ? [open] : open.map(each => [each])),
    elsewhere,
  ];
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
      which: isOnePlace && landfalls === open ? 'both' : landfalls[0].end,
      landfalls,
    }));
};

export const findEnds = async (
  sail: Track | SailEntry,
  trim: Stretch | null,
): Promise<SailEnds> => {
  const whole = Array.isArray(sail)
    ? sail
    : await loadTrack(sail).catch(() => null);
  const track = whole && trim ? sliceTrack(whole, trim) : (whole ?? []);
  const landfalls = whole
    ? await landfallsOf(track)
    : outlineEnds(sail as SailEntry);
  const account = selectMe(store.getState()) ?? (await guestZones());
  return {exposed: exposedOf(landfalls, account), track, account};
};

/** The circles that hide these ends: as zones would be set, and as they would cut. */
export const coverOf = ({account}: SailEnds, ends: ExposedEnd[]) => {
  const zones = coverLandfalls(
    ends.flatMap(({landfalls}) => landfalls),
    allZones(account),
  );
  return {zones, hidden: hiddenIfAdded(account, zones)};
};

/** `undefined` until they are found. */
export const useFoundEnds = (search: Promise<SailEnds> | null) => {
  const [found, setFound] = useState<{
    search: unknown;
    ends?: SailEnds;
    error?: unknown;
  }>();
  useEffect(() => {
    let wanted = true;
    search?.then(
      ends => wanted && setFound({search, ends}),
      error => wanted && setFound({search, error}),
    );
    return () => void (wanted = false);
  }, [search]);
  return found?.search === search ? found : {ends: undefined, error: undefined};
};
