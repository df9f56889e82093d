module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // For react-intl and zod, whose published code uses syntax that the preset leaves alone.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
