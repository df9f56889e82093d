const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules/ are above this folder.
  watchFolders: [path.resolve(__dirname, '..')],
});
