import {readdirSync, readFileSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';

const root = join(import.meta.dirname, '..');
const {dependencies} = JSON.parse(readFileSync(join(root, 'package.json')));

const {metafile} = await build({
  absWorkingDir: root,
  entryPoints: {cli: 'server/src/cli.ts', tasks: 'server/src/workers/tasks.ts'},
  outdir: 'dist',
  bundle: true,
  // Each command is a chunk of its own, so `analyse` starts without loading the server.
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  // Bundled CommonJS packages still `require` Node's built-ins.
  banner: {
    js: "import {createRequire as requireFrom} from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  metafile: true,
});

for (const file of readdirSync(join(root, 'dist'))) {
  if (file.endsWith('.js') && !metafile.outputs[`dist/${file}`]) {
    rmSync(join(root, 'dist', file));
  }
}
