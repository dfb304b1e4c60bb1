exports.getTransformOptions = async () => ({
  transform: {
    // Babel's CommonJS output is 300 kB of bytecode smaller: Expo's makes each export a getter.
    experimentalImportSupport: false,
    // A module is evaluated at its first use, so launch runs only Today's code.
    inlineRequires: true,
  },
});
