const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// On two cores, Metro's default is a single worker.
config.maxWorkers = Math.max(2, config.maxWorkers);

// A module is evaluated when it is first used, so start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
