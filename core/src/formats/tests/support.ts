import {expect} from 'vitest';
import {beatSteps, simulateSail} from '../../simulator';
import type {Fix} from '../../track';
import {readTrackFile, TrackFileError} from '..';
import {chunksOf, fixesOf} from './files';

type File = string | Uint8Array;

/** Five minutes off Cascais, from 13:00 UTC on 14 June 2025. */
export const {track} = simulateSail({script: beatSteps(2, 100)});
export const fixes = fixesOf(track);

export const bytesOf = (file: File) =>
  typeof file === 'string' ? new TextEncoder().encode(file) : file;

export const read = (file: File, chunkBytes = 65_536) =>
  readTrackFile(chunksOf(bytesOf(file), chunkBytes), {maxBytes: 1e9});

export const readFixes = async (file: File) =>
  fixesOf((await read(file))[0].track);

export const segmentLengths = async (file: File) =>
  (await read(file)).map(outing => outing.track.map(({t}) => t.length));

export const refusalOf = async (file: File) => {
  const error = await read(file).catch(thrown => thrown);
  expect(error).toBeInstanceOf(TrackFileError);
  return {code: error.code, ...error.values};
};

export const expectSamePlaces = (found: Fix[], wanted = fixes) =>
  expect(found).toMatchObject(
    wanted.map(({t, lat, lon}) => ({
      t,
      lat: expect.closeTo(lat, 5),
      lon: expect.closeTo(lon, 5),
    })),
  );

export const shifted = (list: Fix[], byMs: number) =>
  list.map(fix => ({...fix, t: fix.t + byMs}));
