const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@formatjs',
  'lucide-react-native',
  'supercluster',
  'kdbush',
  'robust-predicates',
];

function createProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev/fake-api'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

module.exports = {
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    createProject('ios', [
      '<rootDir>/{src,dev}/**/*.test.{ts,tsx}',
      '<rootDir>/test/app-config.test.ts',
      '<rootDir>/test/{screens,uploads}/**/*.test.{ts,tsx}',
    ]),
    // What differs by platform: the native adapters, and the map screen as a whole.
    createProject('android', [
      '<rootDir>/src/platform/native/**/*.test.{ts,tsx}',
      '<rootDir>/test/screens/map*.test.tsx',
    ]),
  ],
};
