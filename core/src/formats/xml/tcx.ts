import type {Fix} from '../../track';
import {blankFix, type Log, newSource} from '../log';
import {knotsOf, numberOf} from '../numbers';
import type {XmlDialect} from './dialect';

const readField = (fix: Fix, name: string, text: string): void => {
  switch (name) {
    case 'latitudedegrees':
      fix.lat = numberOf(text);
      break;
    case 'longitudedegrees':
      fix.lon = numberOf(text);
      break;
    case 'speed':
      fix.sogKn = knotsOf(numberOf(text));
  }
};

export const tcxDialect = (log: Log): XmlDialect => {
  let fix: Fix | null = null;
  let tracksInLap = 0;
  return {
    format: 'TCX',
    plans: ['coursepoint'],
    open: name => {
      if (name === 'trackpoint') {
        fix = blankFix();
      } else if (name === 'activity' || name === 'course') {
        log.source = newSource();
      } else if (name === 'lap') {
        tracksInLap = 0;
      } else if (name === 'track' && ++tracksInLap > 1) {
        // A new lap carries the line on; a second track within one lap follows a pause.
        log.endSegment();
      }
    },
    close: (name, text, parent) => {
      if (fix && name === 'trackpoint') {
        log.add(fix);
        fix = null;
      } else if (fix && name === 'time') {
        fix.t = log.readTime(text);
      } else if (fix) {
        readField(fix, name, text);
      } else if (name === 'name' && parent === 'course') {
        log.source.title = log.source.name = text;
      }
    },
  };
};
