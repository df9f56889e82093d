import {cpSync, readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {cellsFolder} from '../src/chart/cellFiles';
import {run} from '../src/commands/chart';
import {featuresOf, fetchLayers, makeCell, tileOf} from './support/chart';
import {startServer, type TestServer} from './support/server';

const BAY = {lat: 38.6855, lon: -9.393};

let server: TestServer;
let folder: string;

beforeEach(async () => {
  server = await startServer();
  folder = server.config.dataDir;
});

afterEach(async () => {
  vi.unstubAllEnvs();
  vi.restoreAllMocks();
  await server.remove();
});

const add = (path: string) => run(['add', path, '--data', folder]);

const shown = async (position = BAY, z = 14) => {
  const {sea, ...layers} = await fetchLayers(server, tileOf(position, z));
  expect(sea).toBeDefined();
  return Object.fromEntries(
    Object.entries(layers).map(([name, layer]) => [
      name,
      featuresOf(layer).map(({properties}) => ({...properties})),
    ]),
  );
};

const EXPECTED = {
  depthArea: [{depthM: 2}],
  contour: [{depthM: 5}],
  sounding: [
    {depthM: 4.3, label: '4.3'},
    {depthM: 33.8, label: '33'},
  ],
  buoy: [{colour: 'green', label: 'G'}],
  light: [{label: 'Fl(2) G 6s'}],
};

it('shows an added cell at once, and once only when it is added again', async () => {
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const cell = makeCell(folder, BAY);
  expect(await shown()).toEqual({});

  await add(cell);
  await add(cell);

  expect(printed.mock.calls[0][0]).toContain('Added XX5TEST1, edition 3');
  expect(await shown()).toEqual(EXPECTED);
  expect(await shown({lat: 38.6, lon: -9.393})).toEqual({});
  expect(await shown(BAY, 9)).not.toHaveProperty('depthArea');
});

it('opens a cell as version 1 stored it', async () => {
  cpSync(join(import.meta.dirname, 'samples/chart-v1'), cellsFolder(folder), {
    recursive: true,
  });
  expect(await shown()).toEqual(EXPECTED);
});

it('names the cause when it cannot add a file, and stores nothing', async () => {
  const text = join(folder, 'NOTES.000');
  const geoJson = join(folder, 'POINT.000');
  writeFileSync(text, 'Bring more biscuits.');
  writeFileSync(geoJson, '{"type": "Point", "coordinates": [0, 0]}');

  await expect(add(join(folder, 'GONE.000'))).rejects.toThrow(
    'There is no file',
  );
  await expect(add(text)).rejects.toThrow('is not an S-57 base cell');
  await expect(add(geoJson)).rejects.toThrow('is not an S-57 base cell');
  await expect(run([])).rejects.toThrow('sailtrack chart add CELL.000');
  vi.stubEnv('PATH', folder);
  await expect(add(text)).rejects.toThrow('needs ogr2ogr, from GDAL');
  expect(readdirSync(folder)).not.toContain('chart');
});
