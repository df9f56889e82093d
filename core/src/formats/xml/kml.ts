import type {Fix} from '../../track';
import {blankFix, type Log, newSource} from '../log';
import {numberOf} from '../numbers';
import type {XmlDialect} from './dialect';

/** Longitude comes first. `gx:coord` parts the numbers with spaces, `coordinates` with commas. */
const fixOf = (coordinates: string, t: number): Fix => {
  const [lon, lat] = coordinates.trim().split(/[\s,]+/, 2);
  return {...blankFix(), t, lat: numberOf(lat), lon: numberOf(lon)};
};

/** A track is a `gx:Track`, or a folder with a placemark for each fix, as TracTrac writes it. */
export const kmlDialect = (log: Log): XmlDialect => {
  const folders = [newSource()];
  let title: string | null = null;
  let hasTracks = false;
  let times: number[] = [];
  let places: string[] = [];

  const addFixes = (source = log.source) => {
    places.forEach((place, i) => log.add(fixOf(place, times[i]), source));
    times = [];
    places = [];
  };

  const closeName = (text: string, parent: string | undefined) => {
    if (parent === 'document') {
      title ??= text;
    } else if (parent === 'folder') {
      folders[folders.length - 1].name = text;
    } else if (parent === 'placemark') {
      log.source.name = text;
    }
  };

  return {
    format: 'KML',
    plans: ['point'],
    open: name => {
      if (name === 'folder') {
        folders.push(newSource({title}));
      } else if (name === 'placemark') {
        log.source = newSource({title});
      } else if (name === 'track') {
        hasTracks = true;
        log.endSegment();
      }
      if (name === 'placemark' || name === 'track') {
        times = [];
        places = [];
      }
    },
    close: (name, text, parent) => {
      if (name === 'when' || (name === 'begin' && times.length === 0)) {
        times.push(log.readTime(text));
      } else if (
        name === 'coord' ||
        (name === 'coordinates' && parent === 'point')
      ) {
        places.push(text);
      } else if (name === 'coordinates' && parent === 'linestring') {
        // Its first point stands for a line that has no times.
        log.add(fixOf(text, NaN));
      } else if (name === 'track') {
        addFixes();
      } else if (name === 'placemark' && times.length > 0 && !hasTracks) {
        // Beside a track, a placemark with a time is a photo or a lap.
        const folder = folders[folders.length - 1];
        folder.title ??= title;
        addFixes(folder);
      } else if (name === 'folder') {
        folders.pop();
      } else if (name === 'name') {
        closeName(text, parent);
      }
    },
  };
};
