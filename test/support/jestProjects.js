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

const transpile = (packages, platform) => ({
  // The package exports only an `import` condition, which Jest's CommonJS resolver does not match.
  moduleNameMapper: { '^@neaps/tide-predictor$': '<rootDir>/node_modules/@neaps/tide-predictor' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${packages.join('|')})/)`,
    '/node_modules/@react-native/babel-preset/',
  ],
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        plugins: ['@babel/plugin-transform-dynamic-import'],
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
});

exports.plainNode = {
  rootDir,
  testEnvironment: 'node',
  // Looking up a global is slow in Jest's sandbox, and the simulations do it millions of times.
  sandboxInjectedGlobals: ['Array', 'Infinity', 'JSON', 'Math', 'Number', 'Object'],
  ...transpile(ES_MODULES, 'ios'),
};

exports.phoneProject = (platform, folders) => ({
  rootDir,

  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: folders.map((folder) => `<rootDir>/test/${folder}/**/*.test.{ts,tsx}`),
  ...transpile([...ES_MODULES, ...PHONE_MODULES], platform),
});
