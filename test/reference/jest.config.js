const { plainNode } = require('../support/jestProjects');

if (!process.env.REFERENCE_DATA_DIR) {
  throw new Error('Set REFERENCE_DATA_DIR to the folder of reference data (see docs/testing.md).');
}

module.exports = {
  ...plainNode,
  testTimeout: 180_000,
  testMatch: ['<rootDir>/test/reference/**/*.test.ts'],
};
