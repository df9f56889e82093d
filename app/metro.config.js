const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// device/ stays lazy, so that Facebook's library never starts for a sailor who does not choose it.
const loadsInOrder = file =>
  !/^(\.\.|node_modules|device)[\\/]/.test(path.relative(__dirname, file));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules/ are above this folder.
  watchFolders: [path.resolve(__dirname, '..')],
  transformer: {
    // Metro would load a module only when one of its names is first used, so an outbox kind could
    // be unknown at launch. The app's own imports run in order, as in the tests; libraries stay lazy.
    getTransformOptions: async () => ({
      transform: {
        inlineRequires: {
          blockList: new Proxy({}, {has: (_, file) => loadsInOrder(file)}),
        },
      },
    }),
  },
});
