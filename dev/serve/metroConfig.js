const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const phone = require('../../metro.config');

/** Metro's settings for an Expo project root inside dev/. */
module.exports = function metroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Without this, Metro does not see app/ and src/.
  config.watchFolders = [path.resolve(__dirname, '../..')];
  config.resolver.assetExts = config.resolver.assetExts.filter((ext) => ext !== 'yaml');
  config.resolver.sourceExts.push('yaml');
  config.transformer.babelTransformerPath = require.resolve('../scenarios/yamlTransformer');
  config.transformer.getTransformOptions = phone.transformer.getTransformOptions;
  return config;
};
