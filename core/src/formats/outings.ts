import {MAX_TITLE_LENGTH} from '../limits';
import {DAY_MS, HOUR_MS} from '../time';
import {
  cleanTrack,
  firstIndexFrom,
  pickFixes,
  type Segment,
  sliceSegment,
} from '../track';
import {TrackFileError} from './errors';
import type {Log, Part} from './log';
import {withCredibleMotion} from './motion';
import type {Outing} from './types';

/** A stop this long ends an outing, and so does a shorter one that lasts past midnight. */
const DAY_STOP_MS = 9 * HOUR_MS;
const NIGHT_STOP_MS = 5 * HOUR_MS;
/** Fewer timed points than this, in a mostly untimed file, are a scrap and not the track. */
const SCRAP_POINTS = 100;
/** One huge title may stand over thousands of outings. */
const MAX_RAW_TITLE_LENGTH = 10 * MAX_TITLE_LENGTH;

const lastT = ({t}: Segment) => t[t.length - 1];

const inTimeOrder = (segment: Segment): Segment => {
  const {t} = segment;
  return t.every((time, i) => i === 0 || time >= t[i - 1])
    ? segment
    : pickFixes(
        segment,
        t.map((_, i) => i).sort((a, b) => t[a] - t[b] || a - b),
      );
};

/** Clean segments in time order. Where several cover the same time, the first counts. */
const cleanParts = (parts: Part[]): Part[] => {
  let endMs = -Infinity;
  return parts
    .flatMap(({title, segment}) =>
      cleanTrack([inTimeOrder(segment)]).map(piece => ({
        title,
        segment: piece,
      })),
    )
    .sort((a, b) => a.segment.t[0] - b.segment.t[0])
    .flatMap(({title, segment}) => {
      const fresh =
        segment.t[0] > endMs
          ? [segment]
          : cleanTrack([
              sliceSegment(
                segment,
                firstIndexFrom(segment.t, endMs + 1),
                Infinity,
              ),
            ]);
      endMs = Math.max(endMs, lastT(segment));
      return fresh.map(piece => ({title, segment: piece}));
    });
};

const isNewOuting = (before: Segment, after: Segment): boolean => {
  // Midnight by the sun, since files don't carry the sailor's time zone.
  const dayOf = (t: number) => Math.floor(t / DAY_MS + after.lon[0] / 360);
  const overnight = dayOf(after.t[0]) > dayOf(lastT(before));
  return (
    after.t[0] - lastT(before) >= (overnight ? NIGHT_STOP_MS : DAY_STOP_MS)
  );
};

const tidyTitle = (title: string | null): string | null =>
  title
    ?.slice(0, MAX_RAW_TITLE_LENGTH)
    // Control characters too, which a terminal would obey.
    .replace(/(?:\s|[^ -~\u00a0-\uffff])+/g, ' ')
    .trim()
    .slice(0, MAX_TITLE_LENGTH)
    // The cut may have split an emoji.
    .replace(/[\ud800-\udbff]$/, '') || null;

const checkTimes = ({points, timed, wrongYear}: Log): void => {
  if (points === 0) {
    throw new TrackFileError('noPositions');
  }
  if (timed >= SCRAP_POINTS || timed >= points / 4) {
    return;
  }
  if (wrongYear !== null) {
    throw new TrackFileError('wrongTimes', {year: wrongYear});
  }
  throw timed === 0
    ? new TrackFileError('noTimes')
    : new TrackFileError('fewTimes', {timed, points});
};

/** The sails in a log, earliest first: at least one, or an error that says why there is none. */
export const outingsOf = (log: Log, fileTitle: string | null): Outing[] => {
  checkTimes(log);
  const outings: Outing[] = [];
  cleanParts(log.parts).forEach(({title, segment}, i, parts) => {
    if (i === 0 || isNewOuting(parts[i - 1].segment, segment)) {
      outings.push({
        title: tidyTitle(title) ?? tidyTitle(fileTitle),
        track: [],
        starts: [],
      });
    }
    outings[outings.length - 1].track.push(withCredibleMotion(segment));
  });
  const sails = outings.filter(({track}) => track.some(({t}) => t.length > 1));
  if (sails.length === 0) {
    throw new TrackFileError('tooShort');
  }
  return sails.map(({title, track}) => ({
    title,
    track,
    starts: log.starts.filter(({gunAt}) => {
      const gunMs = Date.parse(gunAt);
      return gunMs >= track[0].t[0] && gunMs <= lastT(track[track.length - 1]);
    }),
  }));
};
