module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // The indexes of these libraries import hundreds of modules that the app never uses. Jest would
    // transform each of them for both platforms, and load it again for every test file.
    test: {
      include: /node_modules.(@react-navigation|react-native-(calendars|reanimated))/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  },
};
