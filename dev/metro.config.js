const { getDefaultConfig } = require('expo/metro-config');

const { getTransformOptions } = require('../apps/mobile/metro-transform-options');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = getTransformOptions;
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
