import type {Fix} from '../track';
import {blankFix, type Log} from './log';
import {knotsOf, numberOf} from './numbers';
import {writtenTimeMs} from './times';
import type {XmlDialect} from './types';

const readField = (fix: Fix, name: string, text: string): void => {
  switch (name) {
    case 'time':
      fix.t = writtenTimeMs(text.trim());
      break;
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
  let hasPlan = false;
  return {
    format: 'TCX',
    hasPlan: () => hasPlan,
    open: name => {
      if (name === 'trackpoint') {
        fix = blankFix();
      } else if (name === 'activity' || name === 'course') {
        log.endSegment();
        log.title = null;
      } else if (name === 'lap') {
        tracksInLap = 0;
      } else if (name === 'track' && ++tracksInLap > 1) {
        // A new lap carries the line on; a second track within one lap follows a pause.
        log.endSegment();
      } else if (name === 'coursepoint') {
        hasPlan = true;
      }
    },
    close: (name, text, parent) => {
      if (fix && name === 'trackpoint') {
        log.add(fix);
        fix = null;
      } else if (fix) {
        readField(fix, name, text);
      } else if (name === 'name' && parent === 'course') {
        log.title = text;
      }
    },
  };
};
