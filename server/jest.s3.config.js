const { projects, testTimeout } = require('../jest.config');

const { transform, transformIgnorePatterns } = projects.find(
  (project) => project.displayName === 'node',
);

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/server'],
  testMatch: ['**/*.s3.test.ts'],
  testTimeout,
  transform,
  transformIgnorePatterns,
};
