import {SaxesParser} from 'saxes';
import {TrackFileError} from './errors';
import {gpxDialect} from './gpx';
import type {Log} from './log';
import {tcxDialect} from './tcx';
import type {Reader, XmlDialect} from './types';

const DIALECTS = new Map([
  ['gpx', gpxDialect],
  ['trainingcenterdatabase', tcxDialect],
]);
const MAX_FAULTS = 1000;
const MAX_DEPTH = 100;
const MAX_CACHED_NAMES = 1000;
const BARE_AMPERSAND = /&(?!#?\w{1,10};)/g;
const CUT_ENTITY = /&#?\w{0,10}$/;

/**
 * Reads GPX or TCX, as the root element says. The parser expands no declared entity and fetches
 * nothing. Small faults, such as a bare & or a file that ends early, cost no points.
 */
export const createXmlReader = (log: Log): Reader<string> => {
  const parser = new SaxesParser({position: false, xmlns: false});
  const names = new Map<string, string>();
  const path: string[] = [];
  let dialect: XmlDialect | undefined;
  let text = '';
  let held = '';
  let faults = 0;

  const damaged = () =>
    dialect
      ? new TrackFileError('damaged', {format: dialect.format})
      : new TrackFileError('unknownFormat');

  const plainName = (name: string): string => {
    let plain = names.get(name);
    if (plain === undefined) {
      plain = name.slice(name.indexOf(':') + 1).toLowerCase();
      if (names.size < MAX_CACHED_NAMES) {
        names.set(name, plain);
      }
    }
    return plain;
  };

  const addText = (more: string) => {
    text += more;
  };
  parser.on('text', addText);
  // Bare ampersands are escaped below, which CDATA must not show.
  parser.on('cdata', more => addText(more.replace(/&amp;/g, '&')));
  parser.on('opentag', tag => {
    const name = plainName(tag.name);
    dialect ??= DIALECTS.get(name)?.(log);
    if (!dialect || path.push(name) > MAX_DEPTH) {
      throw damaged();
    }
    text = '';
    dialect.open(name, tag.attributes);
  });
  parser.on('closetag', () => {
    dialect?.close(path.pop() ?? '', text, path[path.length - 1]);
    text = '';
  });
  parser.on('error', () => {
    if (++faults > MAX_FAULTS) {
      throw damaged();
    }
  });

  return {
    write: chunk => {
      const whole = held + chunk;
      held = CUT_ENTITY.exec(whole.slice(-12))?.[0] ?? '';
      parser.write(
        whole
          .slice(0, whole.length - held.length)
          .replace(BARE_AMPERSAND, '&amp;'),
      );
    },
    end: () => {
      parser.close();
      if (!dialect || (faults > 0 && log.points === 0)) {
        throw damaged();
      }
      if (log.points === 0 && dialect.hasPlan()) {
        throw new TrackFileError('routeOnly');
      }
    },
  };
};
