/** @type {import('jest').Config} */
module.exports = {
  displayName: 'contract',
  rootDir: '../..',
  roots: ['<rootDir>/test/contract'],
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!@formatjs/)'],
  testTimeout: 60_000,
};
