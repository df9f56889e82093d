import {MPS_PER_KN} from '../geo';
import {isoTime} from '../time';
import {
  type Channel,
  CHANNELS,
  type Fix,
  fixAt,
  type Segment,
  type Track,
} from '../track';

const HEAD = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sailtrack" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2" xmlns:sailtrack="urn:sailtrack:gpx:1">`;
/** What XML 1.0 can't hold, even escaped. */
const FORBIDDEN = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const escaped = (text: string): string =>
  text
    .replace(FORBIDDEN, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');

/** XML's decimals have no exponent, which `String` gives to small numbers. */
const decimal = (value: number, digits: number): string =>
  value.toFixed(digits).replace(/\.?0+$/, '');

const element = (name: string, content: string): string =>
  content && `<${name}>${content}</${name}>`;

const figure = (name: string, value: number | null, digits: number): string =>
  value === null ? '' : element(name, decimal(value, digits));

const pointOf = (fix: Fix, channels: Channel[]): string => {
  const {t, lat, lon, sogKn, cogDeg, accuracyM} = fix;
  const motion =
    figure('gpxtpx:speed', sogKn && sogKn * MPS_PER_KN, 4) +
    figure('gpxtpx:course', cogDeg, 3);
  const extensions =
    element('gpxtpx:TrackPointExtension', motion) +
    figure('sailtrack:accuracy', accuracyM, 2) +
    channels
      .map(name => figure(`sailtrack:${name}`, fix[name] ?? null, 3))
      .join('');
  // GPX's longitudes stop short of 180.
  const east = decimal(lon, 9).replace(/^180$/, '-180');
  return `<trkpt lat="${decimal(lat, 9)}" lon="${east}"><time>${isoTime(t)}</time>${element('extensions', extensions)}</trkpt>\n`;
};

const segmentOf = (segment: Segment): string => {
  const channels = CHANNELS.filter(name => segment[name]);
  return `<trkseg>\n${segment.t.map((_, i) => pointOf(fixAt(segment, i), channels)).join('')}</trkseg>\n`;
};

/** GPX 1.1, with speed and course in Garmin's extension, which most programs read, and the rest in ours. */
export const writeGpx = ({
  title,
  track,
}: {
  title: string;
  track: Track;
}): string =>
  `${HEAD}\n<trk>\n${element('name', escaped(title))}<type>sailing</type>\n${track.map(segmentOf).join('')}</trk>\n</gpx>\n`;
