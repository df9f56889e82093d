import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {writeGpx} from '@sailtrack/core/formats';
import {MAX_COMPARED_BOATS} from '@sailtrack/core/limits';
import {simulateRegatta} from '@sailtrack/core/simulator';
import {DAY_MS} from '@sailtrack/core/time';
import {shiftTrack} from '@sailtrack/core/track';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

describe.concurrent('sailtrack compare', () => {
  let folder: string;

  const compare = (...args: string[]) =>
    new Promise<{code: unknown; out: string; err: string}>(resolve => {
      execFile(
        process.execPath,
        [join(import.meta.dirname, '../bin/sailtrack.js'), 'compare', ...args],
        {cwd: folder},
        (error, out, err) => resolve({code: error?.code ?? 0, out, err}),
      );
    });

  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'sailtrack-'));
    const [ana, bruno] = (['left', 'right'] as const).map(
      side =>
        simulateRegatta({side, shiftDeg: 12, windFromDeg: 340, fixIntervalS: 2})
          .track,
    );
    const files = {
      'ana.gpx': ana,
      'bruno.gpx': [...shiftTrack(bruno, -DAY_MS), ...bruno],
      'later.gpx': shiftTrack(bruno, DAY_MS),
    };
    for (const [name, track] of Object.entries(files)) {
      writeFileSync(join(folder, name), writeGpx({title: name, track}));
    }
  });

  afterAll(() => rmSync(folder, {recursive: true}));

  test('says who gained where, from the outing that the files share', async () => {
    const {out} = await compare('ana.gpx', 'bruno.gpx', 'later.gpx');

    expect(out).toContain('later was not out at the same time as the others');
    expect(out).toMatch(/Race 1: 2 boats, the gun at about 14:1[12]/);
    expect(out).toMatch(
      /bruno gained \d+ s on the second beat: \d+ s by going right/,
    );
  });

  test('prints JSON, with each boat held against the first', async () => {
    const {out} = await compare(
      'ana.gpx',
      'bruno.gpx',
      '--wind',
      '345',
      '--json',
    );
    const {wind, windSeries, races} = JSON.parse(out);
    const [ana, bruno] = races[0].boats;

    expect(wind).toMatchObject({fromDeg: 345, source: 'entered', sure: true});
    expect(windSeries[0]).toEqual({
      t: '2025-06-14T13:00:00.000Z',
      fromDeg: 345,
    });
    expect(races[0].marks).toHaveLength(3);
    expect(bruno.file).toBe('bruno.gpx');
    expect(bruno.roundings).toHaveLength(3);
    expect(ana.legs[2].lossS).toEqual({
      total: 0,
      speed: 0,
      route: 0,
      manoeuvres: 0,
    });
    expect(bruno.legs[2].lossS.total).toBe(
      bruno.legs[2].durationS - ana.legs[2].durationS,
    );
    expect(Date.parse(bruno.finishAt)).toBeLessThan(Date.parse(ana.finishAt));
  });

  test.each([
    [['ana.gpx'], 'Name two track files'],
    [['ana.gpx', 'ana.gpx'], 'ana.gpx is named twice'],
    [['ana.gpx', 'lost.gpx'], 'lost.gpx: There is no such file'],
    [['ana.gpx', 'later.gpx'], 'not at the same time'],
    [['ana.gpx', 'bruno.gpx', '--against', 'chloe'], '--against takes'],
    [
      Array(MAX_COMPARED_BOATS + 1).fill('x'),
      `At most ${MAX_COMPARED_BOATS} boats`,
    ],
  ])('refuses in one line: %#', async (args, cause) => {
    const {code, out, err} = await compare(...args);

    expect([code, out]).toEqual([1, '']);
    expect(err.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
  });
});
