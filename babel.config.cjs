// Only Jest reads this file. Metro applies the preset by default.
module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Jest then compiles and loads only the parts of a library that a test uses. Expo's packages
      // are left out, because they rely on the side effects of their imports.
      test: /node_modules\/(?!expo)/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
