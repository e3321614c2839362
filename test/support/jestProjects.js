const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');

/** Packages that ship only ES modules, which Jest has to transpile. */
const ES_MODULES = [
  'uuid',
  'suncalc',
  'd3-.*',
  'internmap',
  'geojson-vt',
  'react-error-boundary',
  '@mapbox',
  'pbf',
  'p-queue',
  'p-timeout',
  '@exodus',
  '@neaps',
];
const PHONE_MODULES = [
  '.*react-native.*',
  '.*expo.*',
  '@rnmapbox',
  '@gorhom',
  'nanoid',
  'standard-navigation',
];

/** Transpiles the project's own files and `packages` with `babelOptions`. */
const createTransformConfig = (packages, babelOptions) => ({
  rootDir,
  // The package exports only an `import` condition, which Jest's CommonJS resolver does not match.
  moduleNameMapper: { '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${packages.join('|')})/)`,
    '/node_modules/@react-native/babel-preset/',
  ],
  transform: { '\\.m?[jt]sx?$': ['babel-jest', babelOptions] },
});

exports.plainNode = {
  testEnvironment: 'node',
  // Looking up a global is slow in Jest's sandbox, and the simulations do it millions of times.
  sandboxInjectedGlobals: ['Array', 'Infinity', 'JSON', 'Math', 'Number', 'Object'],
  // Node runs all other syntax as it is, and much faster than Expo's preset would leave it.
  ...createTransformConfig(ES_MODULES, {
    presets: ['@babel/preset-typescript'],
    plugins: [
      '@babel/plugin-transform-dynamic-import',
      '@babel/plugin-transform-export-namespace-from',
      '@babel/plugin-transform-modules-commonjs',
    ],
  }),
};

exports.phoneProject = (platform, directories) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.{ts,tsx}`),
  ...createTransformConfig([...ES_MODULES, ...PHONE_MODULES], {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  }),
});
