// Knip loads app.config.ts, which throws in a release configuration without its required variables.
process.env.LUBBERLINE_BUILD = 'development';

module.exports = {
  entry: [
    'plugins/*.ts',
    '**/metro.config.js',
    'dev/index.tsx',
    'dev/phone/index.ts',
    'dev/bench/{suites,workloads}/*.ts',
    'test/native/*.bench.tsx',
    'test/screenshots/states/*.ts',
  ],
  // System packages that .ci/run installs.
  ignoreBinaries: ['codes_info', 'grib_filter', 'grib_set', 'nginx', 'xmllint'],
};
