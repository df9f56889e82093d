import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {resolve} from 'node:path';
import {promisify} from 'node:util';
import {boundsOf} from '@sailtrack/core/chart';
import type {Feature, Geometry} from 'geojson';
import {z} from 'zod';
import type {Cell} from './cellFiles';
import {positionsOf} from './positions';
import {type Attributes, drawnFeatures} from './s57Features';

/** A cell is at most 5 MB, and some 15 MB as GeoJSON. */
const MAX_OUTPUT_BYTES = 400e6;

const identitySchema = z.object({
  DSID_DSNM: z.string().regex(/^\w+\.000$/),
  DSID_EDTN: z.string(),
  DSID_UPDN: z.string(),
  DSID_INTU: z.int().min(1).max(6),
});

const notACell = (path: string) =>
  new Error(
    `${path} is not an S-57 base cell. Give the .000 file; encrypted S-63 cells cannot be read.`,
  );

const convert = async (path: string) => {
  const {stdout} = await promisify(execFile)(
    'ogr2ogr',
    ['-f', 'GeoJSONSeq', '/vsistdout/', resolve(path)],
    {
      maxBuffer: MAX_OUTPUT_BYTES,
      env: {
        ...process.env,
        OGR_S57_OPTIONS:
          'SPLIT_MULTIPOINT=ON,ADD_SOUNDG_DEPTH=ON,UPDATES=APPLY',
      },
    },
  ).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT'
      ? new Error(
          'Reading S-57 needs ogr2ogr, from GDAL. Install it with "apt install gdal-bin" or "brew install gdal".',
        )
      : notACell(path);
  });
  return stdout
    .split('\n')
    .filter(Boolean)
    .map((line): Feature<Geometry | null, Attributes> => JSON.parse(line));
};

/** Reads a base cell, with the updates (.001, .002, …) that lie beside it. */
export const readS57 = async (path: string): Promise<Cell> => {
  if (!existsSync(path)) {
    throw new Error(`There is no file ${path}.`);
  }
  const objects = await convert(path);
  const {data: identity} = identitySchema.safeParse(objects[0]?.properties);
  if (!identity) {
    throw notACell(path);
  }
  const features = objects.flatMap(drawnFeatures);
  const bounds = boundsOf(
    features
      .flatMap(({geometry}) => positionsOf(geometry))
      .map(([lon, lat]) => ({lat, lon})),
  );
  if (!bounds) {
    throw new Error(`${path} holds no depths, buoys, lights or coastline.`);
  }
  return {
    header: {
      version: 1,
      name: identity.DSID_DSNM.slice(0, -'.000'.length),
      edition: identity.DSID_EDTN,
      update: identity.DSID_UPDN,
      purpose: identity.DSID_INTU,
      bounds,
    },
    features,
  };
};
