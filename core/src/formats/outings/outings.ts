import {DAY_MS, HOUR_MS} from '../../time';
import {endMsOf, type Segment} from '../../track';
import {withClockChecked, withoutClockChange} from '../clock';
import {TrackFileError} from '../errors';
import type {Log, Source} from '../log';
import {tidyName} from '../tidyName';
import type {Outing} from '../types';
import {boatsOf} from './boats';
import {withCredibleMotion, withTrueNorth} from './credibility';
import {withTrueSegments} from './habit';
import {linesOf, withoutOverlaps} from './lines';

/** A stop this long ends an outing, and so does a shorter one that lasts past midnight. */
const DAY_STOP_MS = 9 * HOUR_MS;
const NIGHT_STOP_MS = 5 * HOUR_MS;

type CleanSource = Source & {log: Log};

const isNewOuting = (before: Segment, after: Segment): boolean => {
  // Midnight by the sun, which needs no time zone.
  const dayOf = (t: number) => Math.floor(t / DAY_MS + after.lon[0] / 360);
  const stoppedMs = endMsOf([before]);
  const overnight = dayOf(after.t[0]) > dayOf(stoppedMs);
  return after.t[0] - stoppedMs >= (overnight ? NIGHT_STOP_MS : DAY_STOP_MS);
};

const fileTitleOf = ({fileName}: Log) =>
  tidyName(fileName?.replace(/\.\w+$/, ''));

const cleanSourcesOf = (log: Log): CleanSource[] => {
  const {sources, northClaims: fields} = log;
  // A logger may even begin a track at every fix.
  const segments = sources.flatMap(({track}) => track);
  const isScattered =
    sources.every(({isBoat, track}) => !isBoat && track.length === 1) &&
    withTrueSegments(segments) !== segments;
  return (isScattered ? [{...sources[0], track: segments}] : sources).flatMap(
    source => {
      const lines = linesOf(
        log.zoned === false
          ? withoutClockChange(source.track, NIGHT_STOP_MS)
          : source.track,
      );
      if (!lines.some(({t}) => t.length > 1)) {
        return [];
      }
      const track = fields ? withTrueNorth(lines, fields) : lines;
      return {...source, log, track};
    },
  );
};

const boatsOutings = (sources: CleanSource[], number: number) => {
  const outings: (Outing & {log: Log})[] = [];
  const parts = withoutOverlaps(
    sources.flatMap(source => source.track.map(segment => ({source, segment}))),
  );
  parts.forEach(({source: {title, name, log}, segment}, i) => {
    if (i === 0 || isNewOuting(parts[i - 1].segment, segment)) {
      outings.push({
        title: tidyName(title) ?? fileTitleOf(log),
        boat: tidyName(name) ?? `${number}`,
        track: [],
        starts: [],
        clockDoubt: null,
        log,
      });
    }
    outings[outings.length - 1].track.push(withCredibleMotion(segment));
  });
  const starts = [...new Set(sources.map(({log}) => log))].flatMap(
    log => log.starts,
  );
  return outings
    .filter(({track}) => track.some(({t}) => t.length > 1))
    .map(({log, ...outing}) => {
      const {track} = outing;
      outing.starts = starts.filter(({gunAt}) => {
        const gunMs = Date.parse(gunAt);
        return gunMs >= track[0].t[0] && gunMs <= endMsOf(track);
      });
      return withClockChecked(outing, log.zoned ?? true);
    });
};

/** The sails in some logs, earliest first: at least one, or an error that says why there is none. */
export const outingsOf = (logs: Log[]): Outing[] => {
  const boats = boatsOf(logs.flatMap(cleanSourcesOf));
  const outings = boats
    .flatMap((sources, i) => boatsOutings(sources, i + 1))
    .sort((a, b) => a.track[0].t[0] - b.track[0].t[0]);
  if (outings.length === 0) {
    throw new TrackFileError('tooShort');
  }
  // A boat is named if the file lists boats, or if another was out at the same time.
  const listsBoats = boats.length > 1 && boats.some(([{isBoat}]) => isBoat);
  let busyUntilMs = 0;
  return outings.map((outing, i) => {
    const {track} = outing;
    const inCompany =
      track[0].t[0] <= busyUntilMs ||
      outings[i + 1]?.track[0].t[0] <= endMsOf(track);
    busyUntilMs = Math.max(busyUntilMs, endMsOf(track));
    return listsBoats || inCompany ? outing : {...outing, boat: null};
  });
};
