import {CHANNELS, type Fix} from '../../track';
import {blankFix, type Log, newSource} from '../log';
import {knotsOf, numberOf, orNull} from '../numbers';
import type {XmlDialect} from './dialect';

const OWN_FIELDS = new Map(CHANNELS.map(name => [name.toLowerCase(), name]));

/** GPX 1.0 has speed and course; in 1.1 each maker puts them in an extension of its own. */
const readField = (fix: Fix, name: string, text: string): void => {
  switch (name) {
    case 'speed':
    case 'navionics_speed':
      fix.sogKn = knotsOf(numberOf(text));
      break;
    case 'course':
    case 'bearing':
      fix.cogDeg = orNull(numberOf(text));
      break;
    case 'hacc':
    case 'accuracy':
    case 'accuracy_horizontal':
    case 'navionics_haccuracy':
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
  return {
    format: 'GPX',
    plans: ['rtept', 'wpt'],
    open: (name, attributes) => {
      if (name === 'trkpt') {
        // The point before may have lost its end tag.
        if (fix) {
          log.add(fix);
        }
        fix = blankFix();
        fix.lat = numberOf(attributes.lat);
        fix.lon = numberOf(attributes.lon);
      } else if (name === 'trkseg') {
        log.endSegment();
      } else if (name === 'trk') {
        log.source = newSource({title: fileTitle});
        fix = null;
      }
    },
    close: (name, text, parent) => {
      if (fix && name === 'trkpt') {
        log.add(fix);
        fix = null;
      } else if (fix && name === 'time') {
        // A second time is a later point's, whose start tag was lost.
        fix.t ||= log.readTime(text);
      } else if (fix) {
        readField(fix, name, text);
      } else if (name === 'name' && parent === 'trk') {
        log.source.title = log.source.name = text;
      } else if (
        name === 'name' &&
        (parent === 'metadata' || parent === 'gpx')
      ) {
        fileTitle = text;
      }
    },
  };
};
