import {execFile} from 'node:child_process';
import {mkdtempSync, rmSync, truncateSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {analyseSail, reportOf} from '@sailtrack/core/analysis';
import {writeGpx} from '@sailtrack/core/formats';
import {MAX_TRACK_FILE_BYTES} from '@sailtrack/core/limits';
import {
  beatSteps,
  runSteps,
  simulateRegatta,
  simulateSail,
} from '@sailtrack/core/simulator';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

const SERVER = join(import.meta.dirname, '..');

const beat = (tacks: number, startedAt?: string) =>
  simulateSail({script: beatSteps(tacks), wind: {fromDeg: 225}, startedAt})
    .track;

describe('sailtrack analyse', () => {
  let folder: string;

  const analyse = (...args: string[]) =>
    new Promise<{code: unknown; out: string; err: string}>(resolve => {
      execFile(
        process.execPath,
        [join(SERVER, 'bin/sailtrack.js'), 'analyse', ...args],
        {cwd: folder, env: {...process.env, TZ: 'Europe/Madrid'}},
        (error, out, err) => resolve({code: error?.code ?? 0, out, err}),
      );
    });

  beforeAll(() => {
    folder = mkdtempSync(join(tmpdir(), 'sailtrack-'));
    const days = [
      [2, 14],
      [6, 15],
      [3, 16],
    ].flatMap(([tacks, day]) => beat(tacks, `2025-06-${day}T13:00:00Z`));
    const reach = simulateSail({script: [{windAngleDeg: 90, forS: 600}]}).track;
    const files = {
      'beat.gpx': writeGpx({title: 'Evening \u009b beat', track: beat(4)}),
      'week.gpx': writeGpx({title: 'Regatta', track: days}),
      'races.gpx': writeGpx({
        title: 'Races',
        track: simulateRegatta({
          races: 2,
          faults: ['penaltyTurn'],
          faultyRace: 1,
        }).track,
      }),
      'reach.gpx': writeGpx({title: 'Reach', track: reach}),
      'run.gpx': writeGpx({
        title: 'Run',
        track: simulateSail({boat: 'skiff', script: runSteps(6, 120, 'skiff')})
          .track,
      }),
      'route.gpx': '<gpx><rte><rtept lat="38.6" lon="-9.4"/></rte></gpx>',
      'dates.csv': 'time,lat,lon\n06/07/2025 13:00:00,38.6,-9.4\n',
      'local.gpx': writeGpx({title: 'Local', track: beat(1)}).replaceAll(
        '.000Z',
        '',
      ),
      'old.gpx': writeGpx({
        title: 'Old',
        track: beat(1, '2005-10-29T13:00:00Z'),
      }),
      'unset.gpx': writeGpx({
        title: 'Unset',
        track: beat(4, '1989-12-31T00:05:00Z'),
      }),
      'huge.gpx': '',
    };
    for (const [name, text] of Object.entries(files)) {
      writeFileSync(join(folder, name), text);
    }
    truncateSync(join(folder, 'huge.gpx'), MAX_TRACK_FILE_BYTES + 1);
  });

  afterAll(() => rmSync(folder, {recursive: true}));

  test('gives the app’s analysis as JSON', async () => {
    const {code, out, err} = await analyse('beat.gpx', '--json');
    expect({code, err}).toEqual({code: 0, err: ''});
    expect(JSON.parse(out)).toMatchObject(
      JSON.parse(JSON.stringify(reportOf(analyseSail(beat(4))!))),
    );
    expect(JSON.parse(out).analysis).toMatchObject({
      tacks: 4,
      wind: {source: 'track'},
      start: null,
    });
  });

  test('gives it in sailor’s words, in the time of the place', async () => {
    const {out} = await analyse('beat.gpx');
    expect(out).toMatch(/^Evening beat\n14 Jun 2025, 14:00:00 WEST, 10 min\n/);
    expect(out).toMatch(
      /^Wind from about 22[05]°, estimated from the track\.$/m,
    );
    expect(out).toMatch(/^4 tacks, costing about \d+ m each on average\.$/m);
    expect(out).toMatch(/^upwind on port +4 min +\d\.\d kn +\d\.\d kn +4\d°$/m);
  });

  test('gives each race’s verdict and legs before the day’s findings', async () => {
    const {out} = await analyse('races.gpx');
    expect(out).toMatch(
      /^Race 1: gun at about 14:1\d, \d+ min\nNo costly mistake/m,
    );
    expect(out).toMatch(
      /^1\. .*enalty turns? on beat 1 cost about \d+ s\.\nWent well\. .+\nTo practise\. /m,
    );
    expect(out.match(/^(beat|run) \d|^The whole day/gm)?.join()).toBe(
      'beat 1,run 1,beat 2,run 2,'.repeat(2) + 'The whole day',
    );
    const {verdicts} = JSON.parse((await analyse('races.gpx', '--json')).out);
    expect(verdicts).toMatchObject([
      {costs: []},
      {costs: [{topic: 'penalty'}]},
    ]);
  });

  test('asks for the wind when the track can’t tell, and takes it', async () => {
    expect((await analyse('reach.gpx')).out).toContain('--wind DEG');
    const {out} = await analyse('reach.gpx', '--wind', '360', '--json');
    expect(JSON.parse(out).analysis.wind).toMatchObject({
      fromDeg: 0,
      source: 'entered',
    });
  });

  test('states neither of two winds that fit, until told which', async () => {
    const {out} = await analyse('run.gpx');
    expect(out).toContain('roughly 000° or 180°? Say with --wind-near DEG.');
    expect(out).not.toMatch(/Wind from|\d (tack|gybe)|upwind/);
    expect((await analyse('run.gpx', '--wind-near', '0')).out).toMatch(
      /^6 gybes/m,
    );
  });

  test('of several outings takes the longest, or the one asked for, and says so', async () => {
    expect((await analyse('week.gpx')).out).toMatch(
      /^This is outing 2 of 3, the longest\.[^]*6 tacks/,
    );
    const {out, err} = await analyse('week.gpx', '--sail', '3', '--json');
    expect(JSON.parse(out)).toMatchObject({
      sail: 3,
      sails: 3,
      analysis: {tacks: 3},
    });
    expect(err).toMatch(/^This is outing 3 of 3\./);
  });

  test.each([
    [['local.gpx'], '2025-06-14T13:00', /taken as UTC.*--clock local/],
    [['local.gpx', '--clock', 'local'], '2025-06-14T12:00', /^$/],
    [['local.gpx', '--clock', '-03:30'], '2025-06-14T16:30', /^$/],
    [['old.gpx'], '2005-10-29T13:00', /2025-06-14, use --clock rollover/],
    [['old.gpx', '--clock', 'rollover'], '2025-06-14T13:00', /^$/],
    [['old.gpx', '--clock', '2024-08-01T10:15'], '2024-08-01T09:15', /^$/],
  ])('with %o the sail begins at %s', async (args, start, note) => {
    const {out, err} = await analyse(...args, '--json');
    expect(JSON.parse(out).startedAt).toBe(`${start}:00.000Z`);
    expect(err).toMatch(note);
  });

  test('a clock that was never set gives no date', async () => {
    const {out} = await analyse('unset.gpx');
    expect(out).toContain('Date unknown, 10 min');
    expect(out).not.toContain('1989');
  });

  test.each([
    [['beat.gpx', '--clock', 'summer'], '--clock takes utc, local'],
    [['route.gpx'], 'route.gpx: The file holds only a planned route'],
    [
      ['dates.csv'],
      '“06/07/2025 13:00:00” in row 2 could have the day or the month first',
    ],
    [['huge.gpx'], 'larger than the limit of 200 MB'],
    [['missing.gpx'], 'There is no such file'],
    [['.'], 'This is a folder'],
    [[], 'Name one track file'],
    [['beat.gpx', '--wind', '-10'], '0 to 360'],
    [['beat.gpx', '--wind', 'SW'], '0 to 360'],
    [['week.gpx', '--sail', '4'], 'from 1 to 3'],
  ])('refuses %o in one line', async (args, cause) => {
    const {code, out, err} = await analyse(...args, '--json');
    expect({code, out}).toEqual({code: 1, out: ''});
    expect(err.split('\n')).toEqual([expect.stringContaining(cause), '']);
  });
});
