// Checks the Android and iOS builds as far as can be done without either SDK.
import {execFileSync} from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {checkAndroid} from './android';
import {checkIos} from './ios';
import {checkBundled, checkLinking, type Linked} from './linking';
import {openProject, unless} from './project';

const ROOT = join(import.meta.dirname, '../..');
const APP = join(ROOT, 'app');
const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const CAN_RUN_HERMESC =
  process.platform === 'darwin' ||
  (process.platform === 'linux' && process.arch === 'x64');

const project = openProject(APP);
const output = mkdtempSync(join(tmpdir(), 'sailtrack-native-'));

const run = (command: string, ...args: string[]) =>
  execFileSync(command, args, {
    cwd: APP,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

const reactNative = (...args: string[]) =>
  run(
    process.execPath,
    join(ROOT, 'node_modules/react-native/cli.js'),
    ...args,
  );

const step = (name: string, check: () => string[]) => {
  const startMs = Date.now();
  let problems;
  try {
    problems = check();
  } catch (error) {
    const {signal} = error as {signal?: string};
    problems = [signal ? `It crashed with ${signal}.` : String(error)];
  }
  const seconds = Math.round((Date.now() - startMs) / 1000);
  console.log(`${problems.length > 0 ? '✗' : '✓'} ${name} (${seconds} s)`);
  for (const problem of problems) {
    console.log(`    ${problem}`);
    process.exitCode = 1;
  }
};

let linked: Linked = {};

const autolink = () => {
  linked = JSON.parse(reactNative('config')).dependencies;
  return checkLinking(project, linked);
};

/** Codegen exits with 0 even when it fails, so look for what it should have written. */
const generate = () => {
  const folder = join(output, 'codegen');
  reactNative('codegen', '--platform', 'all', '--outputPath', folder);
  const written = readdirSync(folder, {recursive: true}).join('\n');
  return Object.keys(linked).flatMap(name => {
    const spec = JSON.parse(
      project.read(`../node_modules/${name}/package.json`),
    ).codegenConfig;
    return unless(
      !spec || spec.includesGeneratedCode || written.includes(spec.name),
      `Codegen wrote nothing for ${name}.`,
    );
  });
};

const bundle = (platform: string, file: string) => {
  const map = `${file}.map`;
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${join(output, platform)}`,
  );
  return checkBundled(
    project,
    linked,
    JSON.parse(readFileSync(map, 'utf8')).sources,
  );
};

const compile = (file: string) => {
  run(HERMESC, '-w', '-O', '-emit-binary', '-out', `${file}.hbc`, file);
  return unless(statSync(`${file}.hbc`).size > 0, 'hermesc wrote nothing.');
};

step('Android project', () => checkAndroid(project));
step('iOS project', () => checkIos(project));
step('autolinking', autolink);
step('codegen', generate);
for (const platform of ['android', 'ios']) {
  const file = join(output, `${platform}.bundle`);
  step(`${platform} bundle`, () => bundle(platform, file));
  if (CAN_RUN_HERMESC) {
    step(`${platform} bytecode`, () => compile(file));
  } else {
    console.log(
      `- ${platform} bytecode: not checked, as hermesc is not built for this machine`,
    );
  }
}
rmSync(output, {recursive: true});
