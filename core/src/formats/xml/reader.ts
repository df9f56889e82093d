import {SaxesParser} from 'saxes';
import {TrackFileError} from '../errors';
import type {Log} from '../log';
import type {Reader} from '../types';
import type {XmlDialect} from './dialect';
import {gpxDialect} from './gpx';
import {kmlDialect} from './kml';
import {tcxDialect} from './tcx';

const DIALECTS = new Map([
  ['gpx', gpxDialect],
  ['kml', kmlDialect],
  ['trainingcenterdatabase', tcxDialect],
]);
/** A logger that restarts into its unfinished file goes a few levels deeper each time. */
const MAX_DEPTH = 500;
const MAX_CACHED_NAMES = 1000;
/** A bare ampersand, or chance markup in garbage, would have the parser swallow what follows. */
const STRAY_MARK = /&(?!#?\w{1,10};)|<\?|<!(?!--|\[CDATA\[|DOCTYPE)/g;
const CUT_MARK = /(?:&#?\w{0,10}|<(?:!.{0,6})?)$/;

/** Carries on past every fault, without the cost of describing it. */
class ForgivingParser extends SaxesParser {
  override fail() {
    return this;
  }
}

/**
 * Reads GPX, KML or TCX, as the root element says. The parser expands no declared entity and
 * fetches nothing. It forgives faults, so a damaged stretch costs only its own points.
 */
export const createXmlReader = (log: Log): Reader<string> => {
  const names = new Map<string, string>();
  const path: string[] = [];
  let dialect: XmlDialect | undefined;
  let text = '';
  let held = '';
  let hasPlan = false;

  const damaged = () =>
    dialect
      ? new TrackFileError('damaged', {format: dialect.format})
      : new TrackFileError('unknownFormat');

  const plainName = (name: string): string => {
    let plain = names.get(name);
    if (plain === undefined) {
      plain = name.slice(name.indexOf(':') + 1).toLowerCase();
      hasPlan ||= !!dialect?.plans.includes(plain);
      if (names.size < MAX_CACHED_NAMES) {
        names.set(name, plain);
      }
    }
    return plain;
  };

  const parser = new ForgivingParser({position: false, fragment: true});
  const addText = (more: string) => {
    text += more;
  };
  parser.on('text', addText);
  // Stray marks are escaped below, which CDATA must not show.
  parser.on('cdata', more =>
    addText(more.replace(/&lt;/g, '<').replace(/&amp;/g, '&')),
  );
  parser.on('opentag', tag => {
    const name = plainName(tag.name);
    dialect ??= DIALECTS.get(name)?.(log);
    if (!dialect || path.push(name) > MAX_DEPTH) {
      throw damaged();
    }
    text = '';
    dialect.open(name, tag.attributes as Record<string, string>);
  });
  parser.on('closetag', () => {
    dialect?.close(path.pop() ?? '', text, path[path.length - 1]);
    text = '';
  });

  return {
    write: chunk => {
      const whole = held + chunk;
      held = CUT_MARK.exec(whole.slice(-12))?.[0] ?? '';
      parser.write(
        whole
          .slice(0, whole.length - held.length)
          .replace(STRAY_MARK, mark =>
            mark === '&' ? '&amp;' : `&lt;${mark[1]}`,
          ),
      );
    },
    end: () => {
      if (!dialect || (path.length > 0 && log.points === 0)) {
        throw damaged();
      }
      if (log.points === 0 && hasPlan) {
        throw new TrackFileError('routeOnly');
      }
    },
  };
};
