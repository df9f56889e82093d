import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {isBuiltin} from 'node:module';
import {join} from 'node:path';
import {describe, expect, test} from 'vitest';
import {PACKAGE_ROOT} from '../src/paths';

const read = (path: string) => readFileSync(join(PACKAGE_ROOT, path), 'utf8');

/** Pinned, but never imported: later versions bring in a package that needs Node 22. */
const PINS = ['light-my-request'];

const packedFiles = (): string[] => {
  const [{files}]: [{files: {path: string}[]}] = JSON.parse(
    execFileSync('npm', ['pack', '--dry-run', '--json'], {
      cwd: PACKAGE_ROOT,
      env: {...process.env, SAILTRACK_SKIP_BUILD: '1'},
      stdio: 'pipe',
      encoding: 'utf8',
    }),
  );
  return files.map(({path}) => path);
};

/** Named in an `import`, or looked up by `resolve`. */
const packagesUsedBy = (code: string) =>
  [
    ...code.matchAll(
      /(?:^import (?:[^;]*? from )?|\b(?:import|resolve)\(\s*)"((?:@[\w-]+\/)?\w[\w:-]*)[^"]*"/gm,
    ),
  ]
    .map(([, name]) => name)
    .filter(name => !isBuiltin(name));

describe('the package, once built', () => {
  test('holds what an install runs and nothing else, and depends on just what that imports', () => {
    const {dependencies, bin} = JSON.parse(read('package.json'));
    const files = packedFiles();
    const bundles = files.filter(path => /^dist\/[^/]+\.js$/.test(path));
    const used = new Set(bundles.map(read).flatMap(packagesUsedBy));

    expect(bundles).toEqual(
      expect.arrayContaining(['dist/cli.js', 'dist/tasks.js']),
    );
    expect(files).toContain('dist/web/index.html');
    expect(
      files
        .filter(
          path => !bundles.includes(path) && !path.startsWith('dist/web/'),
        )
        .sort(),
    ).toEqual([
      'README.md',
      'package.json',
      bin.sailtrack,
      'server/chart/world-z8.pmtiles',
    ]);
    expect(files.filter(path => path.endsWith('.map'))).toEqual([]);
    expect([...used, ...PINS].sort()).toEqual(Object.keys(dependencies).sort());
    expect([...used].filter(name => name.includes('react'))).toEqual([]);
  });

  test('has a lock file that names no registry', () => {
    expect(read('package-lock.json')).not.toMatch(/"resolved": "\w+:/);
  });
});
