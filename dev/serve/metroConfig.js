const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const phone = require('../../metro.config');

const REPOSITORY = path.resolve(__dirname, '../..');

/** What tests and exports write, which must not set off a refresh. */
const OUTPUT = new RegExp(
  `^${REPOSITORY.replace(/\W/g, '\\$&')}.(build|test-results|dev.(.*\\W)?dist)\\b`,
);

/** Metro's settings for an Expo project root inside dev/. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // On two cores, Metro's default is a single worker.
  config.maxWorkers = Math.max(2, config.maxWorkers);
  // Without this, Metro does not see app/ and src/.
  config.watchFolders = [REPOSITORY];
  // Nor can it serve a lazy bundle from there, so the development server sends one whole bundle.
  const rewrite = config.server.rewriteRequestUrl;
  config.server.rewriteRequestUrl = (url) => rewrite(url).replace('lazy=true', 'lazy=false');
  config.resolver.blockList = [config.resolver.blockList, OUTPUT].flat();
  config.resolver.assetExts = config.resolver.assetExts.filter((ext) => ext !== 'yaml');
  config.resolver.sourceExts.push('yaml');
  config.transformer.babelTransformerPath = require.resolve('../scenarios/yamlTransformer');
  config.transformer.getTransformOptions = phone.transformer.getTransformOptions;
  return config;
};
