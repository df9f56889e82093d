import {readFileSync, writeFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {gzipSync} from 'node:zlib';
import babel from '@babel/core';
import {defineConfig} from 'vite';

const here = path => resolve(import.meta.dirname, path);

// Animations need the same Babel pass as on the phone.
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {
        include: /\.[jt]sx?$/,
        exclude:
          /node_modules\/(?!.*ReanimatedSwipeable|react-native-zoom-toolkit)/,
      },
      code: /react-native-reanimated|'worklet'/,
    },
    handler: (code, filename) =>
      babel.transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

// The server sends these in place of the originals.
const gzipped = {
  name: 'gzipped',
  writeBundle: ({dir}, bundle) =>
    Object.keys(bundle)
      .filter(name => /\.(m?js|css|ttf)$/.test(name))
      .map(name => resolve(dir, name))
      .forEach(file =>
        writeFileSync(`${file}.gz`, gzipSync(readFileSync(file))),
      ),
};

export default defineConfig({
  root: here('web'),
  base: '/app/',
  logLevel: 'error',
  plugins: [worklets, gzipped],
  define: {__DEV__: 'false', global: 'globalThis', 'process.env': '{}'},
  resolve: {
    extensions: [
      '.web.tsx',
      '.web.ts',
      '.web.js',
      '.tsx',
      '.ts',
      '.mjs',
      '.js',
      '.json',
    ],
    alias: [{find: /^react-native$/, replacement: here('web/reactNative.js')}],
  },
  worker: {format: 'es'},
  build: {
    outDir: here('../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {
      // React Native libraries ship JSX in .js files and import names that only a phone has.
      moduleTypes: {'.js': 'jsx'},
      shimMissingExports: true,
      // react-native-ui-lib tries for these, and does without them.
      external: ['postcss', 'react-native-svg/css'],
    },
  },
});
