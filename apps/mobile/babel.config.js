module.exports = {
  presets: ['babel-preset-expo'],
  // These shorten the header that Babel gives each of the bundle's 3,000 modules.
  assumptions: { enumerableModuleMeta: true, noIncompleteNsImportDetection: true },
};
