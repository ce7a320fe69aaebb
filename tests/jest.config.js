const { projects } = require('../jest.config');

const [{ transform, transformIgnorePatterns }] = projects;

// The suites share one emulator project and clear it between tests, so they run one at a time.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/tests/backend', '<rootDir>/tests/rules'],
  transform,
  transformIgnorePatterns,
  setupFiles: ['<rootDir>/tests/backend/support/setUpBackendTests.ts'],
  maxWorkers: 1,
  testTimeout: 180_000,
};
