const { availableParallelism } = require('node:os');

const { phoneProject, plainNode } = require('./test/support/jestProjects');

module.exports = {
  testTimeout: 120_000,
  // On two cores, Jest's default is a single worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  projects: [
    { ...plainNode, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    phoneProject('ios', ['native', 'screens']),
    phoneProject('android', ['native']),
    require('./test/startup/jestProject'),
  ],
};
