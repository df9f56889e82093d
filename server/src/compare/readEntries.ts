import {parse} from 'node:path';
import type {FleetEntry} from '@sailtrack/core/fleet';
import type {Outing} from '@sailtrack/core/formats';
import {MAX_COMPARED_BOATS} from '@sailtrack/core/limits';
import {bestOf, sumOf} from '@sailtrack/core/maths';
import {readOutings} from '../analyse/readOutings';

const checkCount = (boats: number) => {
  if (boats > MAX_COMPARED_BOATS) {
    throw new Error(`At most ${MAX_COMPARED_BOATS} boats can be compared.`);
  }
};

const overlapMs = ({track: a}: Outing, {track: b}: Outing) =>
  Math.max(
    0,
    Math.min(a.at(-1)!.t.at(-1)!, b.at(-1)!.t.at(-1)!) -
      Math.max(a[0].t[0], b[0].t[0]),
  );

/** A boat for each file, or for each boat in a file. Of a boat's outings it takes the one most shared with the others. */
export const readEntries = async (paths: string[]) => {
  checkCount(paths.length);
  const boats: {id: string; name: string; outings: Outing[]}[] = [];
  const notes: string[] = [];
  const stems = paths.map(path => parse(path).name);
  for (const [i, path] of paths.entries()) {
    if (paths.indexOf(path) !== i) {
      throw new Error(`${path} is named twice.`);
    }
    const {outings, skipped} = await readOutings(path);
    const isUnique = stems.indexOf(stems[i]) === stems.lastIndexOf(stems[i]);
    notes.push(...skipped);
    for (const boat of new Set(outings.map(outing => outing.boat))) {
      boats.push({
        id: boat === null ? path : `${path}#${boat}`,
        name: boat ?? (isUnique ? stems[i] : path),
        outings: outings.filter(outing => outing.boat === boat),
      });
    }
    checkCount(boats.length);
  }
  const all = boats.flatMap(({outings}) => outings);
  const entries = boats.map(({outings, ...named}): FleetEntry => {
    // Its own length counts too, which picks the longest where none is shared.
    const {track, starts} = bestOf(outings, outing =>
      sumOf(
        all,
        other => overlapMs(outing, other) / (other === outing ? 100 : 1),
      ),
    )!;
    return {...named, track, edits: {starts}};
  });
  return {entries, notes};
};
