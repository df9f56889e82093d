import {CHANNELS, type Fix} from '../track';
import {blankFix, type Log} from './log';
import {knotsOf, numberOf, orNull} from './numbers';
import {writtenTimeMs} from './times';
import type {XmlDialect} from './types';

const OWN_FIELDS = new Map(CHANNELS.map(name => [name.toLowerCase(), name]));

/** GPX 1.0 has speed and course; in 1.1 each maker puts them in an extension of its own. */
const readField = (fix: Fix, name: string, text: string): void => {
  switch (name) {
    case 'time':
      fix.t = writtenTimeMs(text.trim());
      break;
    case 'speed':
      fix.sogKn = knotsOf(numberOf(text));
      break;
    case 'course':
    case 'bearing':
      fix.cogDeg = orNull(numberOf(text));
      break;
    case 'hacc':
    case 'accuracy':
    case 'accuracy_horizontal':
      fix.accuracyM = orNull(numberOf(text));
      break;
    default: {
      const channel = OWN_FIELDS.get(name);
      if (channel) {
        fix[channel] = orNull(numberOf(text));
      }
    }
  }
};

export const gpxDialect = (log: Log): XmlDialect => {
  let fix: Fix | null = null;
  let fileTitle: string | null = null;
  let hasPlan = false;
  return {
    format: 'GPX',
    hasPlan: () => hasPlan,
    open: (name, attributes) => {
      if (name === 'trkpt') {
        fix = blankFix();
        fix.lat = numberOf(attributes.lat);
        fix.lon = numberOf(attributes.lon);
      } else if (name === 'trkseg') {
        log.endSegment();
      } else if (name === 'trk') {
        log.endSegment();
        log.title = fileTitle;
      } else if (name === 'rtept' || name === 'wpt') {
        hasPlan = true;
      }
    },
    close: (name, text, parent) => {
      if (fix && name === 'trkpt') {
        log.add(fix);
        fix = null;
      } else if (fix) {
        readField(fix, name, text);
      } else if (name === 'name' && parent === 'trk') {
        log.title = text;
      } else if (
        name === 'name' &&
        (parent === 'metadata' || parent === 'gpx')
      ) {
        fileTitle = text;
      }
    },
  };
};
