const { plainNode } = require('../support/jestProjects');

module.exports = {
  ...plainNode,
  testTimeout: 180_000,
  testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
};
