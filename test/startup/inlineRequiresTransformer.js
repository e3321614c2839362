const { relative } = require('node:path');

const babelJest = require('babel-jest');
const { inlineRequiresPlugin } = require('metro-transform-plugins');

const APP_MODULE_PATTERN = /^(index|src|app)\b/;

/** Metro evaluates these where they are imported. */
const ignoredRequires = ['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-native'];

/** babel-jest, then for the app's modules Metro's inline-requires pass, if metro.config.js enables it. */
exports.createTransformer = async (babelOptions) => {
  const { transform } = await require('../../metro.config').transformer.getTransformOptions();
  const firstPass = babelJest.createTransformer(babelOptions);
  if (!transform.inlineRequires) return firstPass;

  const secondPass = babelJest.createTransformer({
    plugins: [[inlineRequiresPlugin, { ignoredRequires }]],
  });
  return {
    getCacheKey: (...args) => firstPass.getCacheKey(...args) + secondPass.getCacheKey(...args),
    process(source, filename, options) {
      const result = firstPass.process(source, filename, options);
      const isAppModule = APP_MODULE_PATTERN.test(relative(options.config.rootDir, filename));
      return isAppModule ? secondPass.process(result.code, filename, options) : result;
    },
  };
};
