module.exports = {
  dependencies: {
    // react-native-ui-lib asks for it, but no part that the app uses calls it, and it is written
    // for React Native's former architecture.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
