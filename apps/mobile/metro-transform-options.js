// With inline requires a module is evaluated at its first use, so launch runs only Today's code.
exports.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
