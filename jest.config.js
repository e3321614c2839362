const { phoneProject, plainNode } = require('./test/support/jestProjects');

module.exports = {
  testTimeout: 120_000,
  projects: [
    { ...plainNode, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.ts'] },
    phoneProject('ios', ['native', 'screens']),
    phoneProject('android', ['native']),
  ],
};
