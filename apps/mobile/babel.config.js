module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // hpke uses `static {}` and zod `export * as`. The worklets plugin must be last.
  plugins: [
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
