const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const isOurs = file =>
  file.startsWith(path.join(__dirname, path.sep)) &&
  !file.includes('node_modules');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules/ are above this folder.
  watchFolders: [path.resolve(__dirname, '..')],
  transformer: {
    // Metro would load a module only when one of its names is first used, so an outbox kind could
    // be unknown at launch. The app's own imports run in order, as in the tests; libraries stay lazy.
    getTransformOptions: async () => ({
      transform: {
        inlineRequires: {
          blockList: new Proxy({}, {has: (_, file) => isOurs(file)}),
        },
      },
    }),
  },
});
