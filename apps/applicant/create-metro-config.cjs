const { getDefaultConfig } = require('expo/metro-config');

/** Shared with the development entry, so that both bundle the app alike. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.resolver.assetExts.push('woff2');
  // A module then runs when it is first used, so Welcome does not wait for other screens' code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
