const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder is served as an asset.
config.resolver.assetExts.push('wasm');
// With inline requires a module is evaluated at its first use, so start-up evaluates only what Today needs.
// A module that must run earlier needs a side-effect import.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
